import { counted, formatCount } from '../../text/format';
import type { Refusal } from '../walks/walkStore';

export type Outcome = 'imported' | 'unreadable' | Refusal;

export interface ImportReport {
  /** The user asked for this import, and so hears of it even if it found nothing. */
  requested: boolean;
  counts: Partial<Record<Outcome, number>>;
}

const SKIP_REASONS: Record<Exclude<Outcome, 'imported'>, string> = {
  known: 'already on your map',
  duplicate: 'recorded twice',
  deleted: 'that you deleted',
  'no-route': 'with no route',
  unreadable: 'that couldn’t be read',
};

export const HOW_TO_ALLOW =
  'In the Health app, tap your picture, then Apps, then Walk Map, and turn everything on.';

export const isNews = ({ requested, counts }: ImportReport) =>
  requested || !!counts.imported || !!counts.unreadable;

export function describeImport({ counts }: ImportReport): { title: string; message?: string } {
  const skipped = Object.entries(SKIP_REASONS).flatMap(([outcome, reason]) => {
    const count = counts[outcome as Outcome];
    return count ? [`${formatCount(count)} ${reason}`] : [];
  });
  if (!counts.imported && skipped.length === 0)
    return { title: 'No walks found', message: `Expected some? ${HOW_TO_ALLOW}` };
  // Routes have a switch of their own in Health, and refused ones look like none.
  if (!counts.imported && skipped.length === 1 && counts['no-route'])
    return {
      title: 'No routes found',
      message: `Skipped ${skipped[0]}. Expected some? ${HOW_TO_ALLOW} Then tap Re-import history in Settings.`,
    };
  return {
    title: counts.imported ? `Imported ${counted(counts.imported, 'walk')}` : 'No new walks',
    message: skipped.length > 0 ? `Skipped ${skipped.join(', ')}.` : undefined,
  };
}
