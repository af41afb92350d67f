import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import type { Live } from '../../../live/live';
import { useFeatures, useLive } from '../../../useFeatures';

const REDRAW_GAP_MS = 250;

/**
 * Follows a value that is costly to draw: only on the screen in front, and a few times a second.
 * While it keeps changing, the gap between redraws doubles up to `longestGapMs`.
 */
export function useShown<T>(live: Live<T>, longestGapMs = REDRAW_GAP_MS): T {
  const inFront = [useIsFocused(), useLive(useFeatures().lifecycle.foreground)].every(Boolean);
  const [shown, setShown] = useState(live.get);

  useEffect(() => {
    if (!inFront) return;
    let rest: ReturnType<typeof setTimeout> | undefined;
    let [gapMs, restedAt] = [REDRAW_GAP_MS, -Infinity];
    function show() {
      if (rest) return;
      const keepsChanging = performance.now() - restedAt < longestGapMs;
      gapMs = keepsChanging ? Math.min(2 * gapMs, longestGapMs) : REDRAW_GAP_MS;
      const value = live.get();
      setShown(value);
      rest = setTimeout(() => {
        rest = undefined;
        restedAt = performance.now();
        if (live.get() !== value) show();
      }, gapMs);
    }
    setShown(live.get());
    const stop = live.subscribe(show);
    return () => {
      stop();
      clearTimeout(rest);
    };
  }, [live, inFront, longestGapMs]);

  return shown;
}
