import { first, type Database } from '../../db/database';
import type { Sql } from '../../services/sql';
import type { Press, Recording } from './messages';

/** Enough for a watch that was out of range while the phone went on to other walks. */
const PRESSES_PUBLISHED = 5;

/** What the two devices must agree on. It outlasts its walk, to turn late messages away. */
export interface SharedWalk {
  id: string;
  /** Null for a walk that the phone started, and until the watch's `start` has arrived. */
  watchStartedAt: number | null;
  /** On either device. Start counts as `resume`. */
  lastPress: Press['type'];
  pressedAt: number;
  onPhone: 'never' | 'active' | 'ended';
}

export type SharedWalks = ReturnType<typeof createSharedWalks>;

export function createSharedWalks(db: Database) {
  /** The latest press wins, so neither order nor repeats matter. */
  const press = (sql: Sql, { walkId, type, t }: Press) =>
    sql.run(
      `INSERT INTO sharedWalks (id, lastPress, pressedAt) VALUES (?1, ?2, ?3)
       ON CONFLICT DO UPDATE SET lastPress = ?2, pressedAt = ?3
       WHERE onPhone != 'ended' AND (?3 > pressedAt OR (?3 = pressedAt AND ?2 = 'stop'))`,
      [walkId, type, t],
    );

  return {
    get: (id: string) => first<SharedWalk>(db, 'SELECT * FROM sharedWalks WHERE id = ?', [id]),
    activeOnPhone: () =>
      first<SharedWalk>(db, `SELECT * FROM sharedWalks WHERE onPhone = 'active'`),
    onWatchAlone: () =>
      first<SharedWalk & { watchStartedAt: number }>(
        db,
        `SELECT * FROM sharedWalks
         WHERE onPhone = 'never' AND lastPress IN ('pause', 'resume') AND watchStartedAt NOT NULL
         ORDER BY watchStartedAt DESC LIMIT 1`,
      ),
    latestPresses: () =>
      db.all<Press>(
        `SELECT lastPress AS type, id AS walkId, pressedAt AS t FROM sharedWalks
         ORDER BY pressedAt DESC LIMIT ${PRESSES_PUBLISHED}`,
      ),

    press: (pressed: Press) => press(db, pressed),
    startOnWatch: (walkId: string, t: number) =>
      db.transaction(async (tx) => {
        await press(tx, { type: 'resume', walkId, t });
        await tx.run('UPDATE sharedWalks SET watchStartedAt = ? WHERE id = ?', [t, walkId]);
      }),
    openOnPhone: (walkId: string, t: number) =>
      db.transaction(async (tx) => {
        await press(tx, { type: 'resume', walkId, t });
        await tx.run(`UPDATE sharedWalks SET onPhone = 'active' WHERE id = ?`, [walkId]);
      }),
    endOnPhone: (walkId: string, t: number) =>
      db.run(
        `UPDATE sharedWalks SET onPhone = 'ended', lastPress = 'stop', pressedAt = ? WHERE id = ?`,
        [t, walkId],
      ),

    /** A recording says all that its lost or late `stop` would have. */
    addRecording: (recording: Recording) =>
      db.transaction(async (tx) => {
        await press(tx, { ...recording, type: 'stop' });
        await tx.run(
          `INSERT OR IGNORE INTO watchRecordings
           SELECT id, ? FROM sharedWalks WHERE id = ? AND NOT isHandedOver`,
          [JSON.stringify(recording), recording.walkId],
        );
      }),
    async recordings() {
      const rows = await db.all<{ json: string }>('SELECT json FROM watchRecordings');
      return rows.map(({ json }) => JSON.parse(json) as Recording);
    },
    async closeRecording(sql: Sql, walkId: string) {
      await sql.run('DELETE FROM watchRecordings WHERE walkId = ?', [walkId]);
      await sql.run('UPDATE sharedWalks SET isHandedOver = 1 WHERE id = ?', [walkId]);
    },
  };
}
