import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { strToU8, zipSync, zlibSync, type ZipOptions } from 'fflate';
import { FitBaseType, FitEncoder } from 'fit-file-parser/encoder';
import { getFitSportId } from 'fit-file-parser/profile';
import type { Fix, TimeRange } from '../../src/geo/route';

/** What another app recorded. Time between two segments is a pause. */
export interface SampleTrack {
  segments: readonly (readonly Fix[])[];
  name?: string;
  type?: string;
  bpm?: number;
}

const iso = (t: number) => new Date(t).toISOString();
const tag = (name: string, content: string | number | null | undefined) =>
  content == null || content === '' ? '' : `<${name}>${content}</${name}>`;
const each = <T>(items: readonly T[], write: (item: T) => string) => items.map(write).join('\n');

/** Laid out as Garmin Connect and Strava do it. */
export function gpxText(...tracks: SampleTrack[]): string {
  const point = (
    fix: Fix,
    bpm?: number,
  ) => `   <trkpt lat="${fix.lat.toFixed(7)}" lon="${fix.lon.toFixed(7)}">
    ${tag('ele', fix.altitudeM?.toFixed(1))}
    <time>${iso(fix.t)}</time>
    ${tag('extensions', tag('gpxtpx:TrackPointExtension', tag('gpxtpx:hr', bpm)))}
   </trkpt>`;
  const track = ({
    segments,
    name,
    type,
    bpm,
  }: SampleTrack) => ` <trk>${tag('name', name)}${tag('type', type)}
${each(segments, (fixes) => `  <trkseg>\n${each(fixes, (fix) => point(fix, bpm))}\n  </trkseg>`)}
 </trk>`;
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Sample" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">
${each(tracks, track)}
</gpx>
`;
}

export function tcxText({ segments, name, type = 'Other', bpm }: SampleTrack): string {
  const point = ({ t, lat, lon, altitudeM }: Fix) =>
    `<Trackpoint><Time>${iso(t)}</Time><Position>${tag('LatitudeDegrees', lat.toFixed(7))}${tag('LongitudeDegrees', lon.toFixed(7))}</Position>${tag('AltitudeMeters', altitudeM)}${tag('HeartRateBpm', tag('Value', bpm))}</Trackpoint>`;
  return `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2">
<Activities><Activity Sport="${type}"><Lap>
${each(segments, (fixes) => tag('Track', each(fixes, point)))}
</Lap>${tag('Notes', name)}<Creator><Name>Sample watch</Name></Creator></Activity></Activities>
</TrainingCenterDatabase>
`;
}

const FIT = {
  fileId: 0,
  session: 18,
  record: 20,
  event: 21,
  activityFile: 4,
  courseFile: 6,
  start: 0,
  stopAll: 4,
};

export function fitBytes(
  { segments, type = 'walking', bpm = 255 }: SampleTrack,
  { course = false } = {},
): Uint8Array {
  const field = (size: number, baseType: FitBaseType) => (number: number, value: number) => ({
    number,
    size,
    baseType,
    value,
  });
  const [choice, byte, signed] = [
    field(1, FitBaseType.Enum),
    field(1, FitBaseType.Uint8),
    field(4, FitBaseType.Sint32),
  ];
  const time = (t: number, number = 253) =>
    field(4, FitBaseType.Uint32)(number, FitEncoder.toFitTimestamp(new Date(t)));
  const angle = (number: number, degrees: number) =>
    signed(number, Math.round((degrees / 180) * 2 ** 31));

  const fit = new FitEncoder();
  fit.writeMessage(FIT.fileId, [choice(0, course ? FIT.courseFile : FIT.activityFile)]);
  for (const fixes of segments) {
    fit.writeMessage(FIT.event, [time(fixes[0]!.t), choice(0, 0), choice(1, FIT.start)]);
    for (const { t, lat, lon } of fixes)
      fit.writeMessage(FIT.record, [time(t), angle(0, lat), angle(1, lon), byte(3, bpm)]);
    fit.writeMessage(FIT.event, [time(fixes.at(-1)!.t), choice(0, 0), choice(1, FIT.stopAll)]);
  }
  fit.writeMessage(FIT.session, [time(segments[0]![0]!.t, 2), choice(5, getFitSportId(type) ?? 0)]);
  return fit.close();
}

export function zipBytes(
  entries: Record<string, string | Uint8Array>,
  options?: ZipOptions,
): Uint8Array {
  const asBytes = Object.entries(entries).map(([path, content]) => [
    path,
    typeof content === 'string' ? strToU8(content) : content,
  ]);
  return zipSync(Object.fromEntries(asBytes), { mtime: '2026-01-01T12:00', ...options });
}

const healthDate = (t: number) =>
  `${iso(t + 3_600_000)
    .slice(0, 19)
    .replace('T', ' ')} +0100`;
const healthSpan = ({ startedAt, endedAt }: TimeRange) =>
  `creationDate="${healthDate(endedAt)}" startDate="${healthDate(startedAt)}" endDate="${healthDate(endedAt)}"`;

export const HEALTH_START = `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE HealthData [
<!-- HealthKit Export Version: 14 -->
<!ELEMENT HealthData (ExportDate,Me,(Record|Correlation|Workout|ActivitySummary)*)>
]>
<HealthData locale="en_US">
`;
export const HEALTH_END = '</HealthData>\n';

export const healthRecord = (type: string, t: number, value: number) =>
  ` <Record type="HKQuantityTypeIdentifier${type}" sourceName="Sam’s Apple Watch" sourceVersion="11.2" device="&lt;&lt;HKDevice: 0x${(t % 0xfffffff).toString(16)}&gt;, name:Apple Watch, manufacturer:Apple Inc., model:Watch, hardware:Watch7,2, software:11.2&gt;" unit="count" ${healthSpan({ startedAt: t, endedAt: t })} value="${value}"/>\n`;

export const healthEvent = (type: string, t: number) =>
  `<WorkoutEvent type="HKWorkoutEventType${type}" date="${healthDate(t)}"/>`;

export const healthWorkout = (
  type: string,
  span: TimeRange,
  routeFiles: readonly string[],
  more = '',
) =>
  ` <Workout workoutActivityType="HKWorkoutActivityType${type}" ${healthSpan(span)}>${more}
${each(routeFiles, (name) => `  <WorkoutRoute><FileReference path="/workout-routes/${name}"/></WorkoutRoute>`)}
 </Workout>\n`;

/** Fog of World's tiles, by name, for visited pixels given as zoom-22 `[x, y]`. */
export function fogOfWorldTiles(
  pixels: Iterable<readonly [number, number]>,
): Record<string, Uint8Array> {
  const tiles = new Map<number, Map<number, Uint8Array>>();
  for (const [x, y] of pixels) {
    const [tile, place] = [(y >> 13) * 512 + (x >> 13), ((y >> 6) & 127) * 128 + ((x >> 6) & 127)];
    if (!tiles.has(tile)) tiles.set(tile, new Map());
    const blocks = tiles.get(tile)!;
    if (!blocks.has(place)) blocks.set(place, new Uint8Array(515));
    blocks.get(place)![(y & 63) * 8 + ((x & 63) >> 3)]! |= 0x80 >> (x & 7);
  }
  const spell = (digits: string, letters: string) =>
    [...digits].map((digit) => letters[Number(digit)]).join('');
  return Object.fromEntries(
    [...tiles].map(([tile, blocks]) => {
      const bytes = new Uint8Array(32_768 + blocks.size * 515);
      [...blocks].forEach(([place, block], index) => {
        new DataView(bytes.buffer).setUint16(2 * place, index + 1, true);
        bytes.set(block, 32_768 + index * 515);
      });
      const id = String(tile);
      const name =
        bytesToHex(md5(strToU8(id))).slice(0, 4) +
        spell(id, 'olhwjsktri') +
        spell(id.slice(-2), 'eizxdwknmo');
      return [name, zlibSync(bytes)];
    }),
  );
}
