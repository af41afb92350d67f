import { z } from 'zod';
import { first, type Database, type Transaction } from '../../db/database';
import type { Ledger } from '../../db/ledger';
import type { Background } from '../../live/background';
import { createChore } from '../../live/chore';
import { createPacer } from '../../live/job';
import type { HeartRateSample } from '../../services/healthStore';
import type { Sql } from '../../services/sql';
import { withoutGaps } from '../../time/ranges';
import type { Settings } from '../settings/settings';
import type { Walk } from '../walks/walk';
import type { WalkStore } from '../walks/walkStore';
import { packSeries, tidySeries, unpackSeries } from './series';
import { measureZones } from './zones';

export type { HeartRateSample };

const KIND = 'heartRate';

/** The one writer of heart-rate series, and of each walk's average and zones. */
export interface HeartRate {
  /** Adds to a finished walk's series, by time, and updates its average and zones. */
  save(tx: Transaction, walkId: string, samples: readonly HeartRateSample[]): Promise<void>;
  series(walkId: string): Promise<HeartRateSample[]>;
}

interface Deps {
  db: Database;
  ledger: Ledger;
  background: Background;
  settings: Settings;
  walks: WalkStore;
}

export function createHeartRate({ db, ledger, background, settings, walks }: Deps): HeartRate {
  async function packed(sql: Sql, walkId: string) {
    const statement = 'SELECT series FROM heartRates WHERE walkId = ?';
    return (await first<{ series: Uint8Array }>(sql, statement, [walkId]))?.series;
  }

  async function seriesOf(sql: Sql, walkId: string) {
    const bytes = await packed(sql, walkId);
    return bytes ? unpackSeries(bytes) : [];
  }

  async function put(
    tx: Transaction,
    { id: walkId, cuts }: Walk,
    series: readonly HeartRateSample[],
  ) {
    const { maxHr } = settings.get();
    await tx.run(
      `INSERT INTO heartRates VALUES (?1, ?2, ?3)
       ON CONFLICT DO UPDATE SET zonedForMaxHr = ?2, series = ?3`,
      [walkId, maxHr, packSeries(series)],
    );
    const stretches = withoutGaps(await walks.route(walkId, tx), cuts);
    await walks.setMeasures(tx, walkId, measureZones(series, stretches, maxHr));
  }

  async function extend(tx: Transaction, walkId: string, samples: readonly HeartRateSample[]) {
    const walk = await walks.get(walkId, tx);
    if (!walk) return false;
    const stored = await seriesOf(tx, walkId);
    const series = tidySeries([...samples, ...stored]);
    const grew = series.length > stored.length;
    if (grew) await put(tx, walk, series);
    return grew;
  }

  async function remeasure(tx: Transaction, walkId: string) {
    const series = await seriesOf(tx, walkId);
    const walk = series.length > 0 && (await walks.get(walkId, tx));
    if (walk) await put(tx, walk, series);
  }

  const rezone = createChore(background, async () => {
    // Two comparisons, unlike `!=`, use the index.
    const stale = await db.all<{ walkId: string }>(
      'SELECT walkId FROM heartRates WHERE zonedForMaxHr < ?1 OR zonedForMaxHr > ?1',
      [settings.get().maxHr],
    );
    const pace = createPacer();
    for (const { walkId } of stale.reverse()) {
      await db.transaction((tx) => remeasure(tx, walkId));
      await pace();
    }
  });
  settings.subscribe(rezone.nudge);
  rezone.nudge();

  walks.onWrite(async (tx, { type, walk }) => {
    if (type === 'reshaped') await remeasure(tx, walk.id);
    if (type !== 'deleted') return;
    await tx.run('DELETE FROM heartRates WHERE walkId = ?', [walk.id]);
    await ledger.dropped(tx, KIND, walk.id);
  });

  ledger.register({
    name: KIND,
    schema: z.object({}),
    backupOnly: true,
    walkIdOf: (walkId) => walkId,
    async read(sql, walkId) {
      const bytes = await packed(sql, walkId);
      return bytes ? { value: {}, bytes } : null;
    },
    async write(tx, walkId, body) {
      if (body?.bytes) await extend(tx, walkId, unpackSeries(body.bytes));
    },
  });

  return {
    async save(tx, walkId, samples) {
      if (samples.length > 0 && (await extend(tx, walkId, samples)))
        await ledger.observed(tx, KIND, walkId);
    },
    series: (walkId) => seriesOf(db, walkId),
  };
}
