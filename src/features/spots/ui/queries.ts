import { useFeatures, useStored } from '../../../useFeatures';
import type { Spot } from '../spot';

export const topics = ['spots'];

export function useSpotCount() {
  return useStored({ key: ['spots', 'count'], topics, read: useFeatures().spots.count });
}

export function useSpot(id: string) {
  const { spots } = useFeatures();
  return useStored({ key: ['spots', 'one', id], topics, read: () => spots.open(id) });
}

export function usePhotoUri(spot: Spot) {
  const { spots } = useFeatures();
  return useStored({
    key: ['spot photo', spot.photoRef],
    topics: [],
    read: () => spots.photoUri(spot),
  }).data;
}
