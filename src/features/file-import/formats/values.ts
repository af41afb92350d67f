import { MINUTE_MS } from '../../../time/localDate';

/** The XML reader adds the line's number. */
export class BadValue extends Error {
  constructor(text: string, expected: string) {
    super(`“${text.trim().slice(0, 40)}” is not ${expected}`);
  }
}

// An iPhone set to a 12-hour clock slips its word for a.m. or p.m. into careless apps' times.
const TIME =
  /^(\d{4})-(\d\d)-(\d\d)[T ](上午|下午|午前|午後|오전|오후)?\s?(\d\d?)[:.](\d\d)(?:[:.](\d\d(?:[.,]\d+)?))?\s?([ap]\.?\s?m\.?)?\s?(?:Z|UTC|([+-])(\d\d):?(\d\d)?)?$/i;

/** Epoch milliseconds, or NaN for no text. A time with no zone is UTC, as GPX prescribes. */
export function readTime(text = ''): number {
  // Nearly every file uses one of the two forms that all engines must parse alike.
  if ((text.length === 20 || text.length === 24) && text[10] === 'T' && text.endsWith('Z')) {
    const t = Date.parse(text);
    if (!Number.isNaN(t)) return t;
  }
  if (text.trim() === '') return NaN;
  const [
    ,
    year,
    month,
    day,
    before,
    hour,
    minute,
    second = '0',
    after,
    sign,
    zoneHour,
    zoneMinute,
  ] = TIME.exec(text.trim()) ?? [];
  const half = before ?? after;
  const hours = half ? (Number(hour) % 12) + (/^p|下|後|후/i.test(half) ? 12 : 0) : Number(hour);
  const east = (sign === '-' ? -1 : 1) * (Number(zoneHour ?? 0) * 60 + Number(zoneMinute ?? 0));
  const midnight = Date.parse(`${year}-${month}-${day}T00:00:00Z`);
  const seconds = Number(second.replace(',', '.'));
  if (Number.isNaN(midnight) || !(hours <= 24 && Number(minute) < 60 && seconds < 61))
    throw new BadValue(text, 'a time such as 2025-06-01T09:30:00Z');
  return midnight + (hours * 60 + Number(minute) - east) * MINUTE_MS + Math.round(seconds * 1000);
}

/** NaN where there is no number. Exporters that follow the phone's language write a comma. */
export function readNumber(text = ''): number {
  const value = Number(text);
  if (value) return value;
  return text.trim() === '' ? NaN : Number(text.replace(',', '.'));
}

/** Unlike an altitude, a position that can't be read must not be passed over in silence. */
export function readDegrees(text = ''): number {
  const degrees = readNumber(text);
  if (Number.isNaN(degrees) && !/^\s*(nan|null)?\s*$/i.test(text))
    throw new BadValue(text, 'a latitude or longitude such as 52.5163');
  return degrees;
}
