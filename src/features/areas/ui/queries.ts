import type { LatLon } from '../../../geo/coordinates';
import { useFeatures, useStored } from '../../../useFeatures';

const topics = ['areas'];

export function useAreas() {
  return useStored({ key: ['areas'], topics, read: useFeatures().areas.list });
}

export function useAreaAt(point: LatLon, enabled = true) {
  const { areas } = useFeatures();
  return useStored({
    key: ['areaAt', point.lat.toFixed(3), point.lon.toFixed(3)],
    topics,
    read: () => areas.at(point),
    enabled,
    keepPrevious: true,
  });
}

/** The area whose download is running, has failed, or was cut off by a kill. */
export function useUnfinishedArea() {
  return useStored({ key: ['unfinishedArea'], topics, read: useFeatures().areas.unfinished }).data;
}
