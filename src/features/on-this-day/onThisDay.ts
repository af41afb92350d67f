import { addDays, type DateRange, type LocalDate } from '../../time/localDate';
import type { WalkStore } from '../walks/walkStore';

/** A leap day is remembered on the 28th, and itself looks back at the 28th. */
export function aYearBefore(today: LocalDate): DateRange {
  const lastYear = Number(today.slice(0, 4)) - 1;
  const day = today.slice(5);
  if (day === '02-28' || day === '02-29')
    return { from: `${lastYear}-02-28`, to: addDays(`${lastYear}-03-01`, -1) };
  return { from: `${lastYear}-${day}`, to: `${lastYear}-${day}` };
}

/** In the order in which they were walked. */
export async function walksAYearBefore(walks: WalkStore, today: LocalDate) {
  return (await walks.list({ dates: aYearBefore(today) })).reverse();
}
