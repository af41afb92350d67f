import type { Fix, Track } from '../../geo/route';
import { greatCircleM } from '../../geo/sphere';

const toHundredths = (degrees: number) => Math.round(degrees * 100) / 100;

/** Where and when half the distance was done. A provider learns the place only to about 1 km. */
export function roughMidpoint({ lines }: Pick<Track, 'lines'>) {
  const reached: { fix: Fix; metres: number }[] = [];
  let metres = 0;
  for (const line of lines) {
    for (const [index, fix] of line.entries()) {
      metres += greatCircleM(line[index - 1] ?? fix, fix);
      reached.push({ fix, metres });
    }
  }
  const fix = reached.find((step) => step.metres >= metres / 2)?.fix;
  return fix ? { lat: toHundredths(fix.lat), lon: toHundredths(fix.lon), t: fix.t } : null;
}
