import { z } from 'zod';
import type { TimeRange } from '../../../geo/route';
import { CONDITIONS } from '../../../services/weatherProvider';
import { formatCount } from '../../../text/format';
import { blankPoint, type buildRecording } from './recording';
import { Unreadable } from './unreadable';
import { BadValue, readNumber, readTime } from './values';

/** Far more than anyone would make by hand. Each one slows every later measurement of the walk. */
const MAX_CUTS = 1000;

const walkSchema = z.object({
  id: z.string().regex(/^[\w-]{1,64}$/),
  title: z
    .string()
    .transform((json) => JSON.parse(json) as unknown)
    .pipe(z.string().nullable()),
  steps: z.coerce.number(),
  utcOffsetMin: z.coerce
    .number()
    .int()
    .min(-12 * 60)
    .max(14 * 60),
  countVehicle: z.stringbool(),
});

const weatherSchema = z.object({
  tempC: z.coerce.number(),
  condition: z.enum(CONDITIONS).catch('other'),
  precipMm: z.coerce.number(),
});

function read<T>(schema: z.ZodType<T>, name: string, attributes: Record<string, string>): T {
  try {
    return schema.parse({ ...attributes });
  } catch {
    throw new BadValue(name, 'as this app exports it');
  }
}

export function readSpan({ from = '', to = '' }: Record<string, string>): TimeRange {
  const span = { startedAt: readTime(from), endedAt: readTime(to) };
  if (!(span.startedAt > 0 && span.startedAt <= span.endedAt))
    throw new BadValue(to, 'a time after its start');
  return span;
}

/** The children of a track's `<wtm:walk>`, and that element itself. `gpxLines` writes them. */
export function readOwnElement(
  track: ReturnType<typeof buildRecording>,
  name: string,
  attributes: Record<string, string>,
) {
  const { recording } = track;
  if (name === 'walk' && 'countVehicle' in attributes) {
    const { steps, ...exported } = read(walkSchema, name, attributes);
    Object.assign(recording, { steps, exported: { ...exported, cuts: [] } });
  }
  if (!recording.exported) return;
  if (name === 'weather') recording.weather = read(weatherSchema, name, attributes);
  else if (name === 'pulse')
    track.add({ ...blankPoint(), t: readTime(attributes.time), bpm: readNumber(attributes.bpm) });
  else if (name === 'cut' && recording.exported.cuts.push(readSpan(attributes)) > MAX_CUTS)
    throw new Unreadable(`A walk has more than the limit of ${formatCount(MAX_CUTS)} cuts.`);
}
