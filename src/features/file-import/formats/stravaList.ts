import Papa from 'papaparse';
import type { Recording } from './recording';
import { notUtf8 } from './unreadable';

export type StravaList = Map<string, Pick<Recording, 'title' | 'activity'>>;

const ROWS_AT_ONCE = 200;
const ENGLISH_HEADING = /^activity.(id|name|type)$/i;

/** How one file names another, whatever folder, letter case or packing it has since been given. */
export const fileKey = (path: string) =>
  path.trim().normalize().toLowerCase().split(/[/\\]/).at(-1)!.replace(/\.gz$/, '');

/** A few rows at a time: ten years of activities would hold the screen still. */
async function forEachRow(text: string, pace: () => Promise<void>, see: (row: string[]) => void) {
  const { delimiter, linebreak } = Papa.parse(text, { preview: 10, skipEmptyLines: 'greedy' }).meta;
  const newline = linebreak as Papa.ParseConfig['newline'];
  for (let rest = text; rest !== ''; await pace()) {
    const { data, meta } = Papa.parse<string[]>(rest, {
      delimiter,
      newline,
      preview: ROWS_AT_ONCE,
      fastMode: false,
    });
    data.forEach(see);
    rest = meta.truncated ? rest.slice(meta.cursor) : '';
  }
}

/** The names and types in a bulk export's activities.csv, by the `fileKey` of each activity. */
export async function readStravaList(
  bytes: Uint8Array,
  pace: () => Promise<void>,
): Promise<StravaList> {
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw notUtf8(bytes);
  }
  const list: StravaList = new Map();
  // The headings are in the account's language, but Strava keeps the columns in these places.
  let [titleColumn, typeColumn] = [2, 3];
  await forEachRow(text, pace, (row) => {
    const cells = row.map((cell) => cell.trim());
    const file = cells.findLast((cell) => /^activities[/\\]\S+$/i.test(cell));
    if (file) {
      list.set(fileKey(file), {
        title: cells[titleColumn] || null,
        activity: cells[typeColumn] || null,
      });
    } else if (list.size === 0 && cells.some((cell) => ENGLISH_HEADING.test(cell))) {
      titleColumn = cells.findIndex((cell) => /^activity.name$/i.test(cell));
      typeColumn = cells.findIndex((cell) => /^activity.type$/i.test(cell));
    }
  });
  return list;
}
