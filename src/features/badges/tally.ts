import { addDays, localTime, type LocalDate } from '../../time/localDate';
import type { Walk } from '../walks/walk';
import { BADGES, type BadgeCode } from './badgeTable';
import { NO_FIGURES, type Figures } from './figures';

export const TALLIED_FIELDS = [
  'id',
  'startedAt',
  'endedAt',
  'utcOffsetMin',
  'localDate',
  'distanceM',
  'newGroundM',
  'newCells',
  'regionKey',
] as const;
export type TalliedWalk = Pick<Walk, (typeof TALLIED_FIELDS)[number]>;

/** More towns and days than any badge asks for, and few enough that the tally stays small. */
const REMEMBERED = 64;

export interface Award {
  earnedAt: number;
  walkId: string;
}

/** What the walks add up to, oldest first, so that a new walk needs no look at the others. */
export interface Tally {
  /** The rules that it was counted under. A release that changes them counts afresh. */
  rules: string;
  last: Pick<Walk, 'id' | 'startedAt'>;
  figures: Figures;
  townKeys: string[];
  /** In order. A flight west can put a later walk on an earlier date. */
  latestDates: LocalDate[];
  awards: Partial<Record<BadgeCode, Award>>;
}

export const EMPTY_TALLY: Tally = {
  rules: BADGES.map(({ code, needs }) => [code, ...Object.values(needs)]).join(),
  last: { id: '', startedAt: Number.MIN_SAFE_INTEGER },
  figures: NO_FIGURES,
  townKeys: [],
  latestDates: [],
  awards: {},
};

/** The days in a row that end on the latest date. */
function streakOf(dates: readonly LocalDate[]): number {
  const last = dates.at(-1);
  if (!last) return 0;
  // The dates are distinct, so a run is unbroken if its first day lies exactly that far back.
  let [known, most] = [1, dates.length];
  while (known < most) {
    const days = Math.ceil((known + most) / 2);
    if (dates.at(-days) === addDays(last, 1 - days)) known = days;
    else most = days - 1;
  }
  return known;
}

/** A streak is alive until a whole day has gone by without a walk. */
export function currentStreak({ latestDates }: Tally, today: LocalDate): number {
  return (latestDates.at(-1) ?? '') >= addDays(today, -1) ? streakOf(latestDates) : 0;
}

const including = (list: string[], item: string | null) =>
  item === null || list.includes(item) ? list : [...list, item].sort().slice(-REMEMBERED);

export function withWalk(tally: Tally, walk: TalliedWalk): Tally {
  const townKeys = including(tally.townKeys, walk.regionKey);
  const latestDates = including(tally.latestDates, walk.localDate);
  const hour = localTime(walk.startedAt, walk.utcOffsetMin).getUTCHours();
  const before = tally.figures;
  const figures: Figures = {
    walks: before.walks + 1,
    dawnWalks: before.dawnWalks + Number(hour >= 4 && hour < 6),
    totalM: before.totalM + walk.distanceM,
    newGroundM: before.newGroundM + walk.newGroundM,
    longestM: Math.max(before.longestM, walk.distanceM),
    mostNewCells: Math.max(before.mostNewCells, walk.newCells),
    longestStreak: Math.max(before.longestStreak, streakOf(latestDates)),
    towns: townKeys.length,
  };

  const awards = { ...tally.awards };
  for (const { code, needs } of BADGES) {
    if ('figure' in needs && figures[needs.figure] >= needs.goal)
      awards[code] ??= { earnedAt: walk.endedAt, walkId: walk.id };
  }
  const last = { id: walk.id, startedAt: walk.startedAt };
  return { rules: tally.rules, last, figures, townKeys, latestDates, awards };
}
