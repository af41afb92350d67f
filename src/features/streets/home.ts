import type { Database, Transaction } from '../../db/database';
import type { Ledger } from '../../db/ledger';
import { readMark, writeMark } from '../../db/marks';
import type { LatLon } from '../../geo/coordinates';
import { latToY, lonToX } from '../../geo/mercator';
import { pointSchema } from '../../geo/pointSchema';
import type { Changes } from '../../live/changes';
import type { WalkStore } from '../walks/walkStore';

const HOME = 'home';
/** Starts are counted in squares of this grid, some 50 m wide. */
const DOORSTEPS_ACROSS = 2 ** 19;
const NEIGHBOURS = [-1, 0, 1].flatMap((y) => [-1, 0, 1].map((x) => y * DOORSTEPS_ACROSS + x));

export interface Home extends LatLon {
  /** Whether the user put it there. */
  chosen: boolean;
}

export interface HomeDeps {
  db: Database;
  changes: Changes;
  ledger: Ledger;
  walks: Pick<WalkStore, 'onWrite'>;
}

const doorstepOf = ({ lat, lon }: LatLon) =>
  Math.floor(latToY(lat) * DOORSTEPS_ACROSS) * DOORSTEPS_ACROSS +
  Math.floor(lonToX(lon) * DOORSTEPS_ACROSS);

/** Its topic is 'home'. */
export function createHome({ db, changes, ledger, walks }: HomeDeps) {
  walks.onWrite(async (tx, event) => {
    const { id, startedAt } = event.walk;
    const start = event.type === 'deleted' ? null : event.track.lines[0]?.[0];
    if (start) {
      await tx.run(
        'REPLACE INTO walkStarts (walkId, doorstep, startedAt, lat, lon) VALUES (?, ?, ?, ?, ?)',
        [id, doorstepOf(start), startedAt, start.lat, start.lon],
      );
    } else {
      await tx.run('DELETE FROM walkStarts WHERE walkId = ?', [id]);
    }
    tx.afterCommit(() => changes.emit(HOME));
  });

  async function write(tx: Transaction, point: LatLon | null) {
    await writeMark(tx, HOME, point);
    tx.afterCommit(() => changes.emit(HOME));
  }

  ledger.register<LatLon>({
    name: HOME,
    schema: pointSchema,
    read: (sql) => readMark<LatLon>(sql, HOME).then((value) => value && { value }),
    write: (tx, _id, body) => write(tx, body?.value ?? null),
  });

  /** The earliest start in the busiest square: an average would move the goal with every walk. */
  async function whereMostWalksStart(): Promise<LatLon | null> {
    const squares = await db.all<LatLon & { doorstep: number; walks: number }>(
      `SELECT doorstep, count(*) AS walks, min(startedAt) AS since, lat, lon
       FROM walkStarts GROUP BY doorstep ORDER BY walks DESC, since`,
    );
    const counts = new Map(squares.map((square) => [square.doorstep, square.walks]));
    // GPS scatters the starts at one door over neighbouring squares.
    const around = squares.map(({ doorstep }) =>
      NEIGHBOURS.reduce((sum, step) => sum + (counts.get(doorstep + step) ?? 0), 0),
    );
    const middle = squares[around.indexOf(around.reduce((a, b) => Math.max(a, b), 0))];
    const busiest =
      middle && squares.find(({ doorstep }) => NEIGHBOURS.includes(doorstep - middle.doorstep));
    return busiest ? { lat: busiest.lat, lon: busiest.lon } : null;
  }

  return {
    async home(): Promise<Home | null> {
      const chosen = await readMark<LatLon>(db, HOME);
      const point = chosen ?? (await whereMostWalksStart());
      return point && { ...point, chosen: !!chosen };
    },
    /** Null goes back to where most walks start. */
    moveHome: (point: LatLon | null) =>
      db.transaction(async (tx) => {
        await write(tx, point && pointSchema.parse(point));
        await ledger.edited(tx, HOME, HOME);
      }),
  };
}
