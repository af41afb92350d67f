import { useIsFocused } from 'expo-router';
import { dateIn } from '../../../time/localDate';
import { useFeatures, useLive } from '../../../useFeatures';

/** Read again whenever the app or the screen comes to the front. */
export function useToday() {
  const { clock, lifecycle } = useFeatures();
  useLive(lifecycle.foreground);
  useIsFocused();
  return dateIn(clock.timeZone(), clock.now());
}
