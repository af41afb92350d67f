import { startTransition, useEffect, useMemo, useState, type ComponentProps } from 'react';
import type { MapMarker } from '../../../services/mapView';
import { stepTowards } from '../pinSteps';
import { FogMap } from './FogMap';

const STEP_MS = 16;

interface Props extends Omit<ComponentProps<typeof FogMap>, 'markers'> {
  pins: readonly MapMarker[];
  walker: readonly MapMarker[];
}

/** Mounts pins a few at a time, because a screenful at once would hold the thread. */
export function PinnedMap({ pins, walker, ...map }: Props) {
  const [shown, setShown] = useState<readonly MapMarker[]>([]);
  useEffect(() => {
    if (shown === pins) return;
    // As a transition, so that a step never shares a render with the fog.
    const step = () => startTransition(() => setShown(stepTowards(shown, pins)));
    const timer = setTimeout(step, STEP_MS);
    return () => clearTimeout(timer);
  }, [shown, pins]);
  const markers = useMemo(() => [...shown, ...walker], [shown, walker]);
  return <FogMap {...map} markers={markers} />;
}
