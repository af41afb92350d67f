import { useFeatures, useStored } from '../../../useFeatures';
import { useToday } from '../../shell/ui/useToday';
import { aYearBefore, walksAYearBefore } from '../onThisDay';

export function useYearAgo() {
  const { walks } = useFeatures();
  const today = useToday();
  const read = () => walksAYearBefore(walks, today);
  const query = useStored({ key: ['walks', 'a year before', today], topics: ['walks'], read });
  return { dates: aYearBefore(today), query };
}
