import { uncut } from '../geo/filter/filter';
import type { TimeRange } from '../geo/route';

const lasts = ({ startedAt, endedAt }: TimeRange) => endedAt > startedAt;

export const lengthMs = (ranges: readonly TimeRange[]) =>
  ranges.reduce((sum, { startedAt, endedAt }) => sum + endedAt - startedAt, 0);

/** What is left of the ranges outside every gap. */
export const withoutGaps = (ranges: readonly TimeRange[], gaps: readonly TimeRange[]) =>
  ranges.flatMap((range) => uncut(range, gaps.filter(lasts))).filter(lasts);
