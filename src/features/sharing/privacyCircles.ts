import { computeDestinationPoint } from 'geolib';
import { z } from 'zod';
import { first, type Database, type Transaction } from '../../db/database';
import type { Ledger } from '../../db/ledger';
import type { LatLon } from '../../geo/coordinates';
import { pointSchema } from '../../geo/pointSchema';
import { boxAround, greatCircleM } from '../../geo/sphere';
import type { Clock, System } from '../../services/system';

const KIND = 'privacyCircle';
const MAX_SHIFT_M = 100;
/** The shift, and room for GPS to put the same doorstep somewhere else on another day. */
const SAME_PLACE_M = MAX_SHIFT_M + 50;

const circleSchema = pointSchema.extend({ createdAt: z.int() });

type Circle = z.infer<typeof circleSchema>;

interface Deps {
  db: Database;
  ledger: Ledger;
  clock: Clock;
  system: System;
}

/** A place keeps its circle for good: circles drawn afresh would average out to the doorstep. */
export function createPrivacyCircles({ db, ledger, clock, system }: Deps) {
  async function save(tx: Transaction, id: string, { lat, lon, createdAt }: Circle) {
    await tx.run('REPLACE INTO privacyCircles VALUES (?, ?, ?, ?)', [id, lat, lon, createdAt]);
  }

  ledger.register({
    name: KIND,
    schema: circleSchema,
    async read(sql, id) {
      const value = await first<Circle>(
        sql,
        'SELECT lat, lon, createdAt FROM privacyCircles WHERE id = ?',
        [id],
      );
      return value && { value };
    },
    async write(tx, id, body) {
      if (body) await save(tx, id, body.value);
    },
  });

  const covers = (centre: LatLon, place: LatLon) => greatCircleM(centre, place) <= SAME_PLACE_M;

  async function circleFor(tx: Transaction, place: LatLon): Promise<LatLon> {
    const [, south, , north] = boxAround(place, SAME_PLACE_M);
    // Oldest first, so that two phones which each made one agree once they have synced.
    const nearby = await tx.all<LatLon>(
      'SELECT lat, lon FROM privacyCircles WHERE lat BETWEEN ? AND ? ORDER BY createdAt, id',
      [south, north],
    );
    const stored = nearby.find((centre) => covers(centre, place));
    if (stored) return stored;

    const { latitude: lat, longitude: lon } = computeDestinationPoint(
      { latitude: place.lat, longitude: place.lon },
      MAX_SHIFT_M * Math.sqrt(Math.random()),
      360 * Math.random(),
    );
    const id = system.randomUuid();
    await save(tx, id, { lat, lon, createdAt: clock.now() });
    await ledger.observed(tx, KIND, id);
    return { lat, lon };
  }

  /** The centres of the circles that hide these places, each once. */
  return (places: readonly LatLon[]) =>
    db.transaction(async (tx) => {
      const centres: LatLon[] = [];
      for (const place of places)
        if (!centres.some((centre) => covers(centre, place)))
          centres.push(await circleFor(tx, place));
      return centres;
    });
}
