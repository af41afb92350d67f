import { countGraphemes } from 'unicode-segmenter/grapheme';
import type { LatLon } from '../../geo/coordinates';

export const TITLE_MAX = 60;
export const NOTE_MAX = 500;

export interface Spot extends LatLon {
  id: string;
  walkId: string | null;
  title: string;
  note: string | null;
  /** The name of the app's own copy, which outlives the photo in the library. */
  photoRef: string | null;
  createdAt: number;
}

/** What the editor holds. */
export interface SpotDraft extends LatLon {
  title: string;
  note: string;
  photoUri: string | null;
  /** The walk during which a new spot was begun. */
  begunOn?: string;
}

/** Characters as a reader counts them: a flag or a family emoji is one. */
export const lengthOf = (text: string) => countGraphemes(text.trim());

export function problemsWith({ title, note }: Pick<SpotDraft, 'title' | 'note'>) {
  const tooLong = (field: string, text: string, max: number) =>
    lengthOf(text) > max ? `A ${field} can have at most ${max} characters.` : null;
  return {
    title: title.trim() ? tooLong('title', title, TITLE_MAX) : 'Give this spot a title.',
    note: tooLong('note', note, NOTE_MAX),
  };
}
