import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import type { Features } from './createFeatures';
import type { Live } from './live/live';
import type { Views } from './services/views';

export const FeaturesContext = createContext<(Features & Views) | null>(null);

export function useFeatures() {
  const features = useContext(FeaturesContext);
  if (!features) throw new Error('Screens must be rendered by start().');
  return features;
}

/** Follows a live value, except in the background, where a fix must cause no drawing. */
export function useLive<T>(live: Live<T>): T {
  const { foreground } = useFeatures().lifecycle;
  const subscribe = useCallback(
    (render: () => void) => {
      const renderIfSeen = () => foreground.get() && render();
      const stops = [live.subscribe(renderIfSeen), foreground.subscribe(render)];
      return () => stops.forEach((stop) => stop());
    },
    [live, foreground],
  );
  return useSyncExternalStore(subscribe, live.get);
}

interface StoredQuery<T> {
  key: readonly unknown[];
  /** The stores whose changes outdate the result. */
  topics: readonly string[];
  read: () => Promise<T>;
  enabled?: boolean;
  /** Shows the last key's result while the next loads, as when the map moves. */
  keepPrevious?: boolean;
}

export function useStored<T>({ key, topics, read, enabled, keepPrevious }: StoredQuery<T>) {
  return useQuery({
    queryKey: key,
    queryFn: read,
    meta: { topics },
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    // Such keys seldom come round again, and a minute of panning would hold hundreds of lists.
    gcTime: keepPrevious ? 0 : undefined,
  });
}
