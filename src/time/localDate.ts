import type { Clock } from '../services/system';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A calendar day as `YYYY-MM-DD`, so that dates sort and compare as text. */
export type LocalDate = string;

/** Both ends are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

const wallClocks = new Map<string, Intl.DateTimeFormat>();

/** Minutes east of UTC in an IANA time zone at a moment. */
export function utcOffsetMin(timeZone: string, t: number): number {
  let wallClock = wallClocks.get(timeZone);
  if (!wallClock) {
    const n = 'numeric';
    wallClock = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: n,
      month: n,
      day: n,
      hour: n,
      minute: n,
    });
    wallClocks.set(timeZone, wallClock);
  }
  // Hermes has only part of Intl, so the offset is read off the plain wall-clock text.
  const [month = 1, day, year = 1970, hour = 0, minute] = (
    wallClock.format(t).match(/\d+/g) ?? []
  ).map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE_MS - Math.floor(t / MINUTE_MS);
}

/** A date whose UTC fields read as the local clock did. */
export const localTime = (t: number, offsetMin: number) => new Date(t + offsetMin * MINUTE_MS);

export function localDate(t: number, offsetMin: number): LocalDate {
  return localTime(t, offsetMin).toISOString().slice(0, 10);
}

export function dateIn(timeZone: string, t: number): LocalDate {
  return localDate(t, utcOffsetMin(timeZone, t));
}

export const todayOn = (clock: Clock) => dateIn(clock.timeZone(), clock.now());

export function addDays(date: LocalDate, days: number): LocalDate {
  return localDate(Date.parse(date) + days * DAY_MS, 0);
}

export type Period = 'week' | 'month' | 'year';

/** The week (from Monday), month or year that holds a date. */
export function periodAround(date: LocalDate, period: Period): DateRange {
  const day = new Date(date);
  const [year, month] = [day.getUTCFullYear(), day.getUTCMonth()];
  switch (period) {
    case 'week': {
      const from = addDays(date, -((day.getUTCDay() + 6) % 7));
      return { from, to: addDays(from, 6) };
    }
    case 'month':
      return {
        from: localDate(Date.UTC(year, month, 1), 0),
        to: localDate(Date.UTC(year, month + 1, 0), 0),
      };
    case 'year':
      return { from: `${year}-01-01`, to: `${year}-12-31` };
  }
}
