import { MINUTE_MS, type LocalDate } from '../time/localDate';

type Units = 'km' | 'mi';

export const MILE_M = 1609.344;
const FOOT_M = 0.3048;
const ACRE_M2 = 4046.856;

// Making a formatter is slow on Hermes, so each is made once, when first needed.
function once<T>(make: () => T): () => T {
  let made: T | undefined;
  return () => (made ??= make());
}

const wholeNumber = once(() => new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 }));
const calendar = (options: Intl.DateTimeFormatOptions) =>
  once(() => new Intl.DateTimeFormat('en-US', { ...options, timeZone: 'UTC' }));
// No locale, so that the phone's 12- or 24-hour clock is followed.
const timeOfDay = once(
  () => new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' }),
);

const dateStyles = {
  weekday: calendar({ weekday: 'short' }),
  day: calendar({ weekday: 'short', month: 'short', day: 'numeric' }),
  medium: calendar({ month: 'short', day: 'numeric', year: 'numeric' }),
  full: calendar({ weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' }),
  month: calendar({ month: 'long', year: 'numeric' }),
};

export const formatCount = (count: number) => wholeNumber().format(count);

/** Such as "1 walk" or "1,200 walks". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

function threeFigures(value: number): string {
  return value >= 99.95 ? formatCount(value) : value.toFixed(value >= 9.995 ? 1 : 2);
}

export function formatDistance(metres: number, units: Units): string {
  if (units === 'mi')
    return metres < MILE_M / 10
      ? `${Math.round(metres / FOOT_M)} ft`
      : `${threeFigures(metres / MILE_M)} mi`;
  return metres < 999.5 ? `${Math.round(metres)} m` : `${threeFigures(metres / 1000)} km`;
}

export function formatArea(m2: number, units: Units): string {
  if (units === 'mi') {
    const miles = m2 / MILE_M ** 2;
    return miles < 0.1 ? `${(m2 / ACRE_M2).toFixed(1)} acres` : `${threeFigures(miles)} mi²`;
  }
  return m2 < 99_950
    ? `${formatCount(Math.round(m2 / 100) * 100)} m²`
    : `${threeFigures(m2 / 1e6)} km²`;
}

/** A stopwatch's reading, such as "7:05" or "1:02:09". */
export function formatStopwatch(seconds: number): string {
  const whole = Math.floor(seconds);
  const two = (part: number) => String(part).padStart(2, '0');
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  return `${hours ? `${hours}:${two(minutes)}` : minutes}:${two(whole % 60)}`;
}

/** Such as "45 s", "24 min" or "1 h 5 min". */
export function formatDuration(seconds: number): string {
  if (seconds < 59.5) return `${Math.round(seconds)} s`;
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return `${minutes} min`;
  return `${formatCount(Math.floor(minutes / 60))} h${minutes % 60 ? ` ${minutes % 60} min` : ''}`;
}

/** Minutes a kilometre or a mile. */
export function formatPace(metres: number, seconds: number, units: Units): string {
  return metres < 50 ? '–' : formatStopwatch((seconds / metres) * (units === 'mi' ? MILE_M : 1000));
}

export function formatDate(date: LocalDate, style: keyof typeof dateStyles): string {
  return dateStyles[style]().format(Date.parse(date));
}

export function formatTime(t: number, utcOffsetMin: number): string {
  return timeOfDay().format(t + utcOffsetMin * MINUTE_MS);
}
