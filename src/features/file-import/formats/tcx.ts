import { blankPoint, buildRecording, type Point, type Recording } from './recording';
import { readDegrees, readNumber, readTime } from './values';
import type { XmlFormat } from './xml';

function closeInPoint(point: Point, name: string, text: string, parent: string) {
  if (name === 'Time') point.t = readTime(text);
  else if (name === 'LatitudeDegrees') point.lat = readDegrees(text);
  else if (name === 'LongitudeDegrees') point.lon = readDegrees(text);
  else if (name === 'AltitudeMeters') point.altitudeM = readNumber(text);
  else if (name === 'Value' && parent === 'HeartRateBpm') point.bpm = readNumber(text);
}

const isRecording = (name: string) => name === 'Activity' || name === 'Course';

export function tcxFormat(found: (recording: Recording) => void): XmlFormat {
  let activity = buildRecording();
  let point: Point | null = null;
  let tracksInLap = 0;

  return {
    open(name, attributes) {
      if (point) return;
      if (name === 'Trackpoint') point = blankPoint();
      else if (name === 'Lap') tracksInLap = 0;
      // A new lap goes straight on. A second track within one lap follows a pause.
      else if (name === 'Track' && ++tracksInLap > 1) activity.endSegment();
      else if (isRecording(name)) {
        activity = buildRecording();
        activity.recording.planned = name === 'Course';
        activity.recording.activity = attributes.Sport ?? null;
      }
    },

    close(name, text, parent) {
      if (point) {
        if (name !== 'Trackpoint') return closeInPoint(point, name, text, parent);
        activity.add(point);
        point = null;
      } else if ((name === 'Name' || name === 'Notes') && isRecording(parent)) {
        // An activity has no name, so apps that give it one write it as its notes.
        activity.recording.title ??= text.trim().split('\n')[0] || null;
      } else if (isRecording(name)) {
        activity.endSegment();
        found(activity.recording);
      }
    },
  };
}
