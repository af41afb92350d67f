import type { LatLon } from '../../../geo/coordinates';
import { useFeatures, useStored } from '../../../useFeatures';
import type { WalkRef } from '../../fog/fog';

const LISTED_STREETS = 30;

export function useStreetsShown() {
  const { isShown } = useFeatures().streets;
  return !!useStored({ key: ['streetsShown'], topics: ['streetsShown', 'areas'], read: isShown })
    .data;
}

export function useHome(enabled = true) {
  return useStored({ key: ['home'], topics: ['home'], read: useFeatures().streets.home, enabled });
}

/** Null without a home, or without the area around it. */
export function useHomeGoal(home: LatLon | null | undefined) {
  const { streets } = useFeatures();
  return useStored({
    key: ['aroundHome', home?.lat, home?.lon],
    topics: ['streets', 'areas'],
    read: async () => (home ? streets.aroundHome(home) : null),
  });
}

export function useNearestStreets(point: LatLon) {
  const { streets } = useFeatures();
  return useStored({
    key: ['nearestStreets', point.lat, point.lon],
    topics: ['streets'],
    read: () => streets.nearestUnfinished(point, LISTED_STREETS),
  });
}

export function useBlockedStreets() {
  const { blocked } = useFeatures().streets;
  return useStored({ key: ['blockedStreets'], topics: ['streets'], read: blocked }).data ?? [];
}

export function useFinishedStreets(walk: WalkRef) {
  const { streets } = useFeatures();
  const read = () => streets.finishedBy(walk);
  return useStored({ key: ['finishedStreets', walk.id], topics: ['streets'], read }).data ?? [];
}

export function useUnmatchedWalks() {
  const read = useFeatures().streets.unmatchedWalks;
  return (
    useStored({ key: ['unmatchedWalks'], topics: ['unmatchedWalks', 'areas'], read }).data ?? 0
  );
}
