import type { TimeRange } from '../../../geo/route';
import type { Chunks } from './chunks';
import { blankPoint, buildRecording, type Point, type Recording } from './recording';
import { Unreadable } from './unreadable';
import { BadValue, readDegrees, readNumber, readTime } from './values';
import { readXml, type XmlFormat } from './xml';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

function readSpan({ from = '', to = '' }: Record<string, string>): TimeRange {
  const span = { startedAt: readTime(from), endedAt: readTime(to) };
  if (!(span.startedAt <= span.endedAt)) throw new BadValue(to, `a time after ${from}`);
  return span;
}

function readWhole(text: string | undefined, least: number, most: number) {
  const value = readNumber(text);
  return Number.isInteger(value) && value >= least && value <= most ? value : undefined;
}

/** GPX 1.0 and 1.1. `walk`, `cut`, `segment` and `cutpt` are this app's own extension. */
export function gpxFormat(found: (recording: Recording) => void): XmlFormat {
  let track = buildRecording();
  let point: Point | null = null;
  let span: TimeRange | undefined;
  let fileTitle: string | null = null;
  let fileActivity: string | null = null;

  function closeInPoint(point: Point, name: string, text: string, parent: string) {
    switch (name) {
      case 'ele':
        return void (point.altitudeM = readNumber(text));
      case 'time':
        if (parent === 'trkpt' || parent === 'cutpt') point.t = readTime(text);
        return;
      case 'hr':
      case 'heartrate':
        return void (point.bpm = readNumber(text));
      // Not `hdop`: some apps put metres in it, and others the ratio that it is meant for.
      case 'hAcc':
      case 'accuracy':
      case 'accuracy_horizontal':
        return void (point.accuracyM = readNumber(text));
    }
  }

  return {
    open(name, attributes) {
      if (point) return;
      const { recording } = track;
      if (name === 'trkpt' || name === 'cutpt') {
        point = blankPoint();
        point.lat = readDegrees(attributes.lat);
        point.lon = readDegrees(attributes.lon);
      } else if (name === 'trk' || name === 'rte') {
        track = buildRecording();
        track.recording.planned = name === 'rte';
      } else if (name === 'walk' && UUID.test(attributes.id ?? '')) {
        recording.exported = {
          id: attributes.id!,
          steps: readWhole(attributes.steps, 0, 10_000_000),
          utcOffsetMin: readWhole(attributes.utcOffsetMin, -12 * 60, 14 * 60),
          countVehicle: attributes.countVehicle === 'true',
          cuts: [],
        };
      } else if (name === 'cut') recording.exported?.cuts?.push(readSpan(attributes));
      else if (name === 'segment' && recording.exported) span = readSpan(attributes);
    },

    close(name, text, parent) {
      if (point) {
        if (name !== 'trkpt' && name !== 'cutpt') return closeInPoint(point, name, text, parent);
        track.add(point);
        point = null;
        return;
      }
      const { recording } = track;
      const ofTrack = parent === 'trk' || parent === 'rte';
      if (name === 'name' && ofTrack) recording.title = text.trim() || null;
      else if (name === 'name' && parent === 'metadata') fileTitle = text.trim() || null;
      else if (name === 'type' && ofTrack) recording.activity = text.trim() || null;
      // OsmAnd states the activity once, among the file's metadata.
      else if (name === 'activity') fileActivity = text.trim() || null;
      else if (name === 'trkseg') {
        track.endSegment(span);
        span = undefined;
      } else if (name === 'trk' || name === 'rte') {
        track.endSegment();
        recording.title ??= fileTitle;
        recording.activity ??= fileActivity;
        found(recording);
      }
    },
  };
}

/** Every track and planned route of one GPX file, in file order. */
export async function readGpx(chunks: Chunks): Promise<Recording[]> {
  const recordings: Recording[] = [];
  const formatFor = (root: string) => {
    if (root !== 'gpx') throw new Unreadable('This is not a GPX file.');
    return gpxFormat((recording) => recordings.push(recording));
  };
  await readXml(chunks, formatFor, async () => undefined);
  return recordings;
}
