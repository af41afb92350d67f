import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import type { Live } from '../../../live/live';
import { useFeatures, useLive } from '../../../useFeatures';

const REDRAW_GAP_MS = 250;

/** Follows a value that is costly to draw: only on the screen in front, and a few times a second. */
export function useShown<T>(live: Live<T>): T {
  const inFront = [useIsFocused(), useLive(useFeatures().lifecycle.foreground)].every(Boolean);
  const [shown, setShown] = useState(live.get);

  useEffect(() => {
    if (!inFront) return;
    let rest: ReturnType<typeof setTimeout> | undefined;
    function show() {
      if (rest) return;
      const value = live.get();
      setShown(value);
      rest = setTimeout(() => {
        rest = undefined;
        if (live.get() !== value) show();
      }, REDRAW_GAP_MS);
    }
    setShown(live.get());
    const stop = live.subscribe(show);
    return () => {
      stop();
      clearTimeout(rest);
    };
  }, [live, inFront]);

  return shown;
}
