import { getFitSportName } from 'fit-file-parser/profile';
import { LIMITS } from '../limits';
import { TIMESTAMP, type FitFormat } from './fitMessages';
import {
  buildRecording,
  pausesBetween,
  tooManyPoints,
  type Point,
  type Recording,
  type TimerEvent,
} from './recording';
import { damaged } from './unreadable';

// Numbers from the FIT profile: each message's own, those of its fields, and some of their values.
const FILE_ID = { message: 0, type: 0, course: 6 };
const SPORT = { message: 12, sport: 0, subSport: 1, virtual: 58 };
const SESSION = { message: 18, startTime: 2, sport: 5, subSport: 6, cycles: 10 };
const RECORD = { message: 20, lat: 0, lon: 1, altitude: 2, bpm: 3, accuracy: 31, longAltitude: 78 };
const EVENT = { message: 21, event: 0, type: 1, timer: 0, start: 0, stops: [1, 4, 8, 9] };

const MOST_SESSIONS = 200;
const EPOCH = Date.UTC(1989, 11, 31);
/** Smaller values count the seconds since the device was switched on. */
const EARLIEST_TIMESTAMP = 0x10000000;
const DEGREES_PER_UNIT = 180 / 2 ** 31;

interface Contents {
  points: Point[];
  timer: TimerEvent[];
  sessions: { startedAt: number; activity: string | null; cycles: number }[];
  activity?: string | null;
  planned?: boolean;
}

const timeOf = (seconds: number) => (seconds >= EARLIEST_TIMESTAMP ? EPOCH + seconds * 1000 : NaN);
const activityOf = (sport: number, subSport: number) =>
  subSport === SPORT.virtual ? 'virtual' : getFitSportName(sport);

function recordingsIn({ points, timer, sessions, activity = null, planned = false }: Contents) {
  const pauses = pausesBetween(timer);
  // A watch whose battery ran out wrote no session; a triathlon has one for each sport.
  if (sessions.length === 0) sessions.push({ startedAt: NaN, activity, cycles: NaN });
  return sessions.map((session, index): Recording => {
    const from = index === 0 ? -Infinity : session.startedAt;
    const until = sessions[index + 1]?.startedAt || Infinity;
    const built = buildRecording();
    built.addAround(
      pauses,
      sessions.length > 1 ? points.filter(({ t }) => t >= from && t < until) : points,
    );
    const countsStrides = /^(walk|hik|runn)ing$/.test(session.activity ?? '');
    return {
      ...built.recording,
      activity: session.activity ?? activity,
      planned,
      steps: countsStrides && session.cycles > 0 ? session.cycles * 2 : undefined,
    };
  });
}

export function fitFormat(found: (recording: Recording) => void): FitFormat {
  let file: Contents = { points: [], timer: [], sessions: [] };
  let chained = false;
  return {
    message(type, field) {
      if (type === RECORD.message) {
        file.points.push({
          t: timeOf(field(TIMESTAMP)),
          lat: field(RECORD.lat) * DEGREES_PER_UNIT,
          lon: field(RECORD.lon) * DEGREES_PER_UNIT,
          accuracyM: field(RECORD.accuracy),
          altitudeM: (field(RECORD.longAltitude) || field(RECORD.altitude)) / 5 - 500,
          bpm: field(RECORD.bpm),
        });
      } else if (type === EVENT.message && field(EVENT.event) === EVENT.timer) {
        const running = field(EVENT.type) === EVENT.start;
        if (running || EVENT.stops.includes(field(EVENT.type)))
          file.timer.push({ t: timeOf(field(TIMESTAMP)), running });
      } else if (type === SESSION.message) {
        if (file.sessions.length === MOST_SESSIONS)
          throw damaged('it lists more sessions than any watch writes');
        file.sessions.push({
          startedAt: timeOf(field(SESSION.startTime)),
          activity: activityOf(field(SESSION.sport), field(SESSION.subSport)),
          cycles: field(SESSION.cycles),
        });
      } else if (type === SPORT.message)
        file.activity ??= activityOf(field(SPORT.sport), field(SPORT.subSport));
      else if (type === FILE_ID.message) file.planned = field(FILE_ID.type) === FILE_ID.course;
      if (Math.max(file.points.length, file.timer.length) > LIMITS.pointsInWalk)
        throw tooManyPoints();
    },

    end() {
      // A chest strap's data is chained on as further files with no route of their own.
      for (const recording of recordingsIn(file))
        if (!chained || recording.route.length > 0) found(recording);
      file = { points: [], timer: [], sessions: [] };
      chained = true;
    },
  };
}
