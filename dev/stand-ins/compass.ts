import { createLive } from '../../src/live/live';
import type { Compass } from '../../src/services/compass';
import type { World } from './world';

export function compassStandIn({ body }: World) {
  /** How far the phone is turned from the direction of travel. */
  const turnDeg = createLive(0);
  const watch: Compass['watch'] = (listener) => {
    const report = () => listener((body.get().headingDeg + turnDeg.get()) % 360);
    const stops = [body.subscribe(report), turnDeg.subscribe(report)];
    report();
    return () => stops.forEach((stop) => stop());
  };
  return { watch, turnDeg };
}
