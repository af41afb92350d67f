import { counted } from '../../../text/format';
import { useFeatures, useLive, useStored } from '../../../useFeatures';
import { useShown } from '../../map/ui/useShown';
import { useIsPro } from '../../pro/ui/useIsPro';

export const topics = ['discoveries', 'areas'];

export const useVicinity = () => useShown(useFeatures().discoveries.vicinity);

export const useNearbyRadius = () =>
  useLive(useFeatures().settings).units === 'km' ? '2 km' : '1¼ mi';

export function useNearby() {
  const { discoveries } = useFeatures();
  const point = useVicinity();
  return useStored({
    key: ['discoveries', 'near', useIsPro() && point],
    topics,
    keepPrevious: true,
    read: async () => (point ? discoveries.near(point) : []),
  });
}

export function useCollectedCount() {
  const read = useFeatures().discoveries.collection.count;
  return useStored({ key: ['discoveries', 'count'], topics, read });
}

export function useCountNear() {
  const { discoveries } = useFeatures();
  const point = useVicinity();
  return useStored({
    key: ['discoveries', 'count near', point],
    topics,
    keepPrevious: true,
    read: async () => point && discoveries.countNear(point),
  });
}

/** Such as "39 places within 2 km of you". */
export function usePlacesNearYou(): string {
  const { data: count, isError } = useCountNear();
  const radius = useNearbyRadius();
  const locating = useLive(useFeatures().whereabouts.access) === 'granted';
  if (count != null)
    return `${count > 0 ? counted(count, 'place') : 'No places yet'} within ${radius} of you`;
  if (isError) return 'The places near you couldn’t be counted';
  return locating ? 'Finding places near you…' : 'Turn on location to count places near you';
}
