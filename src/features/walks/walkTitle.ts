import { localTime } from '../../time/localDate';
import type { Walk } from './walk';

export const MAX_TITLE_LENGTH = 200;

/** The user's title, or one from the time of day where the walk started. */
export function walkTitle(walk: Pick<Walk, 'title' | 'startedAt' | 'utcOffsetMin'>): string {
  if (walk.title) return walk.title;
  const hour = localTime(walk.startedAt, walk.utcOffsetMin).getUTCHours();
  if (hour < 5 || hour >= 22) return 'Night walk';
  if (hour < 12) return 'Morning walk';
  return hour < 17 ? 'Afternoon walk' : 'Evening walk';
}
