import { useEffect, useReducer, type CSSProperties } from 'react';
import { palettes } from '../../../src/design/palette';
import { useSimulator } from '../simulator/simulator';

/** The watch and the card are dark whatever the phone's appearance. */
export const colors = palettes.dark;

export const figure = (fontSize: number, color = colors.text): CSSProperties => ({
  font: `${fontSize}px/1.15 Rounded, sans-serif`,
  fontVariantNumeric: 'tabular-nums',
  whiteSpace: 'nowrap',
  color,
});

/** Both run their own clocks between messages. */
export function useTickingNow(): number {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, 500);
    return () => clearInterval(timer);
  }, []);
  return useSimulator().clock.now();
}
