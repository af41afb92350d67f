import FitParser from 'fit-file-parser';
import { buildRecording, pausesBetween, type Point, type Recording } from './recording';
import { damaged, truncated } from './unreadable';

type Fit = Awaited<ReturnType<FitParser['parseAsync']>>;

const MOST_SESSIONS = 200;
/** Earlier values count the seconds since the device was switched on. */
const EARLIEST_TIME = Date.UTC(1989, 11, 31) + 0x10000000 * 1000;

// The library's types say text where it gives dates, and a device may give any field any type.
const timeOf = (value: unknown) =>
  value instanceof Date && value.getTime() >= EARLIEST_TIME ? value.getTime() : NaN;
const numberOf = (value: unknown) => (typeof value === 'number' ? value : NaN);

function recordingsIn({ records = [], sessions = [], events = [], sports, file_ids }: Fit) {
  const points = records.map((record): Point => ({
    t: timeOf(record.timestamp),
    lat: numberOf(record.position_lat),
    lon: numberOf(record.position_long),
    accuracyM: numberOf(record.gps_accuracy),
    altitudeM: numberOf(record.enhanced_altitude ?? record.altitude),
    bpm: numberOf(record.heart_rate),
  }));
  const pauses = pausesBetween(
    events
      .filter(({ event, event_type }) => event === 'timer' && /^st(art|op)/.test(`${event_type}`))
      .map((event) => ({ t: timeOf(event.timestamp), running: event.event_type === 'start' })),
  );

  if (sessions.length > MOST_SESSIONS)
    throw damaged('it lists more sessions than any watch writes');
  // A watch whose battery ran out wrote no session; a triathlon has one for each sport.
  return (sessions.length > 0 ? sessions : [undefined]).map((session, index): Recording => {
    const from = index === 0 ? -Infinity : timeOf(session?.start_time);
    const until = timeOf(sessions[index + 1]?.start_time) || Infinity;
    const activity = String(session?.sport ?? sports?.[0]?.sport ?? '') || null;
    const strides = numberOf(session?.total_cycles);
    const built = buildRecording();
    built.addAround(
      pauses,
      sessions.length > 1 ? points.filter(({ t }) => t >= from && t < until) : points,
    );
    return {
      ...built.recording,
      activity,
      planned: file_ids?.[0]?.type === 'course',
      steps: /^(walk|hik|runn)ing$/.test(`${activity}`) && strides > 0 ? strides * 2 : undefined,
    };
  });
}

export async function readFit(bytes: Uint8Array): Promise<Recording[]> {
  const chain = await new FitParser({ force: false })
    .parseFilesAsync(bytes.slice().buffer)
    .catch(({ message }: Error) => {
      if (/exceeds input|CRC missing|to small/.test(message)) throw truncated();
      throw damaged(/CRC/.test(message) ? 'its checksum is wrong' : 'it is not valid FIT');
    });
  const recordings = chain.flatMap(recordingsIn);
  // A chest strap's data is chained on as further files with no route of their own.
  return recordings.filter(({ route }, index) => index === 0 || route.length > 0);
}
