import type { TimeRange } from '../../../geo/route';
import type { Chunks } from './chunks';
import { readOwnElement, readSpan } from './ownExtension';
import { blankPoint, buildRecording, type Point, type Recording } from './recording';
import { Unreadable } from './unreadable';
import { readDegrees, readNumber, readTime } from './values';
import { readXml, type XmlFormat } from './xml';

/** GPX 1.0 and 1.1. A `cutpt` is a point that this app's export keeps out of other apps' sight. */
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
      if (name === 'trkpt' || name === 'cutpt') {
        point = blankPoint();
        point.lat = readDegrees(attributes.lat);
        point.lon = readDegrees(attributes.lon);
      } else if (name === 'trk' || name === 'rte') {
        track = buildRecording();
        track.recording.planned = name === 'rte';
      } else if (name === 'segment' && track.recording.exported) span = readSpan(attributes);
      else readOwnElement(track, name, attributes);
    },

    close(name, text, parent) {
      if (point) {
        if (name !== 'trkpt' && name !== 'cutpt') return closeInPoint(point, name, text, parent);
        // An export of this app lists the exact series apart, and only echoes it on the points.
        if (track.recording.exported) point.bpm = NaN;
        track.add(point);
        point = null;
        return;
      }
      const { recording } = track;
      const ofTrack = parent === 'trk' || parent === 'rte';
      if (name === 'name' && ofTrack) recording.title = text.trim() || null;
      else if (name === 'name' && (parent === 'metadata' || parent === 'gpx'))
        fileTitle = text.trim() || null;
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
  await readXml(chunks, formatFor);
  return recordings;
}
