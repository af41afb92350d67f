import { formatDate } from '../../../text/format';
import { dateIn } from '../../../time/localDate';
import { useFeatures } from '../../../useFeatures';

/** Names the day of a moment, such as "Jan 7, 2027". */
export function useDayOf() {
  const { clock } = useFeatures();
  return (t: number) => formatDate(dateIn(clock.timeZone(), t), 'medium');
}
