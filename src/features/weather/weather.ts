import type { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { first, type Database, type Transaction } from '../../db/database';
import type { Ledger } from '../../db/ledger';
import { stableId } from '../../db/stableId';
import type { LatLon } from '../../geo/coordinates';
import type { Background } from '../../live/background';
import type { Changes } from '../../live/changes';
import { createBackoff, createChore } from '../../live/chore';
import { createLive, type Live } from '../../live/live';
import { createSignal, type Signal } from '../../live/signal';
import type { Sql } from '../../services/sql';
import type { Clock, Lifecycle, Network } from '../../services/system';
import {
  CONDITIONS,
  type WeatherProvider,
  type WeatherReading,
} from '../../services/weatherProvider';
import { HOUR_MS } from '../../time/localDate';
import type { Eraser } from '../settings/eraser';
import type { WalkStore } from '../walks/walkStore';
import { roughMidpoint } from './midpoint';

const KIND = 'weather';
const PROVIDER_KEY = 'weather-provider';
const RETRY_FOR_MS = 48 * HOUR_MS;

const recordSchema = z.object({
  tempC: z.number(),
  condition: z.enum(CONDITIONS),
  precipMm: z.number(),
  fetchedAt: z.int(),
  origin: z.enum(['provider', 'import']),
});

export type WeatherRecord = z.infer<typeof recordSchema>;

/** The one writer of the `weather` table. Its topic is 'weather'. */
export interface Weather {
  /** For a reading that came with an imported walk. */
  save(tx: Transaction, walkId: string, reading: WeatherReading): Promise<void>;
  of(walkId: string): Promise<WeatherReading | null>;
  status(walkId: string): Promise<WeatherRecord | 'due' | 'unavailable'>;
  /** Whether what is due has to wait, because the phone is offline or the provider failed. */
  stalled: Live<boolean>;
  arrived: Signal<{ walkId: string; reading: WeatherReading }>;
}

interface Deps {
  db: Database;
  ledger: Ledger;
  changes: Changes;
  background: Background;
  eraser: Eraser;
  queryClient: QueryClient;
  clock: Clock;
  network: Network;
  lifecycle: Lifecycle;
  walks: WalkStore;
  weatherProvider?: WeatherProvider;
}

const readingOf = ({ tempC, condition, precipMm }: WeatherReading) => ({
  tempC,
  condition,
  precipMm,
});

const recordOf = (sql: Sql, walkId: string) =>
  first<WeatherRecord>(
    sql,
    'SELECT tempC, condition, precipMm, fetchedAt, origin FROM weather WHERE walkId = ?',
    [walkId],
  );

export function createWeather(deps: Deps): Weather {
  const { db, ledger, changes, queryClient, clock, network, walks, weatherProvider } = deps;
  const arrived = createSignal<{ walkId: string; reading: WeatherReading }>();
  const stalled = createLive(false);

  /** Resolves with whether the walk was still waiting. */
  async function stopWaiting(tx: Transaction, walkId: string) {
    tx.afterCommit(() => changes.emit('weather'));
    return (await tx.run('DELETE FROM weatherDue WHERE walkId = ?', [walkId])).changes > 0;
  }

  async function put(tx: Transaction, walkId: string, record: WeatherRecord) {
    const { tempC, condition, precipMm, fetchedAt, origin } = record;
    const weatherId = stableId(`weather:${walkId}`);
    const row = [walkId, weatherId, tempC, condition, precipMm, fetchedAt, origin];
    await tx.run('REPLACE INTO weather VALUES (?, ?, ?, ?, ?, ?, ?)', row);
    await stopWaiting(tx, walkId);
    await walks.setMeasures(tx, walkId, { weatherId });
    tx.afterCommit(() => arrived.emit({ walkId, reading: readingOf(record) }));
  }

  async function observe(tx: Transaction, walkId: string, found: Omit<WeatherRecord, 'fetchedAt'>) {
    await put(tx, walkId, { ...found, fetchedAt: clock.now() });
    await ledger.observed(tx, KIND, walkId);
  }

  async function ask(provider: WeatherProvider, walkId: string, point: LatLon, t: number) {
    const reading = await queryClient.fetchQuery({
      queryKey: [PROVIDER_KEY, point, t],
      queryFn: () => provider.weatherAt(point, t),
      // A connection that has only just returned often drops its first request.
      retry: 1,
      retryDelay: 250,
    });
    await db.transaction(async (tx) => {
      // The walk may have been deleted while the provider answered.
      if ((await stopWaiting(tx, walkId)) && reading)
        await observe(tx, walkId, { ...reading, origin: 'provider' });
    });
  }

  const fetchDue = createChore(deps.background, async () => {
    const due = await db.all<LatLon & { walkId: string; t: number; giveUpAt: number }>(
      'SELECT * FROM weatherDue ORDER BY t DESC',
    );
    let left = 0;
    for (const { walkId, lat, lon, t, giveUpAt } of due) {
      if (!weatherProvider || giveUpAt <= clock.now())
        await db.transaction((tx) => stopWaiting(tx, walkId));
      else if (!network.online.get()) left++;
      else await ask(weatherProvider, walkId, { lat, lon }, t).catch(() => left++);
    }
    stalled.set(left > 0);
    if (left > 0) backoff.failed();
    else backoff.reset();
  });
  const backoff = createBackoff(clock, fetchDue.nudge);

  function tryNow(possible = true) {
    if (!possible) return;
    backoff.reset();
    fetchDue.nudge();
  }
  network.online.subscribe(tryNow);
  deps.lifecycle.foreground.subscribe(tryNow);
  tryNow();

  walks.onWrite(async (tx, event) => {
    const { id, endedAt } = event.walk;
    if (event.type === 'deleted') {
      await tx.run('DELETE FROM weather WHERE walkId = ?', [id]);
      await stopWaiting(tx, id);
      return ledger.dropped(tx, KIND, id);
    }
    // A merged walk gets its weather from the phone that recorded it.
    const giveUpAt = endedAt + RETRY_FOR_MS;
    if (!weatherProvider || event.cause === 'merged' || giveUpAt <= clock.now()) return;
    if (await recordOf(tx, id)) return;
    const midpoint = roughMidpoint(event.track);
    if (!midpoint) return;
    const { lat, lon, t } = midpoint;
    await tx.run('REPLACE INTO weatherDue VALUES (?, ?, ?, ?, ?)', [id, lat, lon, t, giveUpAt]);
    tx.afterCommit(tryNow);
  });

  ledger.register({
    name: KIND,
    schema: recordSchema,
    walkIdOf: (walkId) => walkId,
    async read(sql, walkId) {
      const value = await recordOf(sql, walkId);
      return value && { value };
    },
    async write(tx, walkId, body) {
      if (body) await put(tx, walkId, body.value);
    },
  });
  deps.eraser.register({ forget: () => queryClient.removeQueries({ queryKey: [PROVIDER_KEY] }) });

  return {
    arrived,
    stalled,
    save: (tx, walkId, reading) => observe(tx, walkId, { ...reading, origin: 'import' }),
    async of(walkId) {
      const record = await recordOf(db, walkId);
      return record && readingOf(record);
    },
    async status(walkId) {
      const due = await first(db, 'SELECT 1 FROM weatherDue WHERE walkId = ? AND giveUpAt > ?', [
        walkId,
        clock.now(),
      ]);
      return (await recordOf(db, walkId)) ?? (due ? 'due' : 'unavailable');
    },
  };
}
