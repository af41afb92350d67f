import { useFeatures, useStored } from '../../../useFeatures';
import { useToday } from '../../shell/ui/useToday';

export function useBadges() {
  const { badges } = useFeatures();
  // A streak's progress depends on the day.
  return useStored({ key: ['badges', useToday()], topics: ['badges'], read: badges.all });
}
