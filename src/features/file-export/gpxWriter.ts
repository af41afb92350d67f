import { uncut } from '../../geo/filter/filter';
import type { Fix, Route, Segment, TimeRange } from '../../geo/route';
import type { WeatherReading } from '../../services/weatherProvider';
import type { HeartRateSample } from '../heart-rate/heartRate';
import type { Walk } from '../walks/walk';

export interface WalkContents {
  walk: Pick<Walk, 'id' | 'title' | 'steps' | 'utcOffsetMin' | 'cuts' | 'countVehicle'>;
  route: Route;
  heartRate: readonly HeartRateSample[];
  weather: WeatherReading | null;
}

const HEADER = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Walk Tracking Map" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1" xmlns:wtm="urn:walk-tracking-map:gpx:1">`;
const PULSE_LASTS_MS = 15_000;
// eslint-disable-next-line no-control-regex -- XML has no way to write these
const NOT_XML = /[^\x09\x0a\x0d\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

const iso = (t: number) => new Date(t).toISOString();
const span = ({ startedAt, endedAt }: TimeRange) => `from="${iso(startedAt)}" to="${iso(endedAt)}"`;
const escaped = (text: string) =>
  text.replace(NOT_XML, ' ').replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`);
const element = (name: string, content: string | number | null | undefined) =>
  content == null || content === '' ? '' : `<${name}>${content}</${name}>`;

/** JSON carries the spaces and control characters that a reader would lose from `<name>`. */
const exactTitle = (title: string | null) =>
  escaped(
    JSON.stringify(title).replace(NOT_XML, (unit) => `\\u${unit.charCodeAt(0).toString(16)}`),
  );

const place = ({ lat, lon }: Fix) => `lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}"`;

function trackPoint(fix: Fix, bpm: number | undefined): string {
  const extensions =
    element('gpxtpx:TrackPointExtension', element('gpxtpx:hr', bpm)) +
    element('wtm:accuracy', fix.accuracyM);
  return `<trkpt ${place(fix)}>${element('ele', fix.altitudeM)}<time>${iso(fix.t)}</time>${element('extensions', extensions)}</trkpt>`;
}

const cutPoint = (fix: Fix) =>
  `<wtm:cutpt ${place(fix)}>${element('wtm:ele', fix.altitudeM)}<wtm:time>${iso(fix.t)}</wtm:time>${element('wtm:accuracy', fix.accuracyM)}</wtm:cutpt>`;

/** Gives the pulse at each of a rising series of times. */
function pulseReader(samples: readonly HeartRateSample[]) {
  let index = -1;
  return (t: number) => {
    while ((samples[index + 1]?.t ?? Infinity) <= t) index++;
    const sample = samples[index];
    return sample && t - sample.t <= PULSE_LASTS_MS ? sample.bpm : undefined;
  };
}

/** A segment as runs of kept fixes, each with the cut ones that follow it. */
function piecesOf(segment: Segment, cuts: readonly TimeRange[]) {
  const ranges = uncut(segment, cuts);
  const pieces: { range?: TimeRange; kept: Fix[]; cut: Fix[] }[] = [{ kept: [], cut: [] }];
  for (const fix of segment.fixes) {
    const range = ranges.find(({ startedAt, endedAt }) => fix.t >= startedAt && fix.t <= endedAt);
    if (range && (pieces.at(-1)!.range ??= range) !== range)
      pieces.push({ range, kept: [], cut: [] });
    pieces.at(-1)![range ? 'kept' : 'cut'].push(fix);
  }
  return pieces;
}

/** For a file that may go to someone else: what was cut is often the way home. */
export function withoutCutFixes(contents: WalkContents): WalkContents {
  const route = contents.route.map((segment) => ({
    ...segment,
    fixes: piecesOf(segment, contents.walk.cuts).flatMap(({ kept }) => kept),
  }));
  return { ...contents, route };
}

/**
 * GPX 1.1, line by line. Other apps see the mended walk, with a `<trkseg>` for each stretch between
 * pauses and cuts. The `wtm` extension holds the rest, so that importing it restores the walk.
 */
export function* gpxLines({ walk, route, heartRate, weather }: WalkContents): Generator<string> {
  const { id, title, steps, utcOffsetMin, countVehicle, cuts } = walk;
  yield HEADER;
  yield `<trk>${element('name', escaped(title ?? ''))}<type>walking</type><extensions>`;
  yield `<wtm:walk id="${escaped(id)}" title="${exactTitle(title)}" steps="${steps}" utcOffsetMin="${utcOffsetMin}" countVehicle="${countVehicle}">`;
  if (weather)
    yield `<wtm:weather tempC="${weather.tempC}" condition="${weather.condition}" precipMm="${weather.precipMm}"/>`;
  for (const cut of cuts) yield `<wtm:cut ${span(cut)}/>`;
  for (const { t, bpm } of heartRate) yield `<wtm:pulse time="${iso(t)}" bpm="${bpm}"/>`;
  yield '</wtm:walk></extensions>';

  const pulseAt = pulseReader(heartRate);
  for (const segment of route) {
    for (const { kept, cut } of piecesOf(segment, cuts)) {
      yield '<trkseg>';
      for (const fix of kept) yield trackPoint(fix, pulseAt(fix.t));
      yield `<extensions><wtm:segment ${span(segment)}/>`;
      for (const fix of cut) yield cutPoint(fix);
      yield '</extensions></trkseg>';
    }
  }
  yield '</trk></gpx>';
}
