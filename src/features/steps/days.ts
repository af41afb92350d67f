import type { TimeRange } from '../../geo/route';
import {
  addDays,
  dateIn,
  DAY_MS,
  MINUTE_MS,
  utcOffsetMin,
  type LocalDate,
} from '../../time/localDate';

export interface Day extends TimeRange {
  date: LocalDate;
}

/** Where clocks change at midnight, a day has no 00:00 or has it twice. */
function startOf(date: LocalDate, timeZone: string): number {
  const midnightUtc = Date.parse(date);
  const candidates = [-DAY_MS, DAY_MS].map(
    (aside) => midnightUtc - utcOffsetMin(timeZone, midnightUtc + aside) * MINUTE_MS,
  );
  return Math.min(...candidates.filter((t) => dateIn(timeZone, t) >= date));
}

/** The seven days that end with today, where the phone is now. Each ends as the next starts. */
export function lastSevenDays(now: number, timeZone: string): Day[] {
  const today = dateIn(timeZone, now);
  return [-6, -5, -4, -3, -2, -1, 0].map((offset) => {
    const date = addDays(today, offset);
    return {
      date,
      startedAt: startOf(date, timeZone),
      endedAt: startOf(addDays(date, 1), timeZone),
    };
  });
}
