import { getDistance } from 'geolib';
import type { Transaction } from '../../db/database';
import { wrapLon, type Bounds, type LatLon } from '../../geo/coordinates';
import type { Fix } from '../../geo/route';
import { boxAround, greatCircleM } from '../../geo/sphere';
import type { Background } from '../../live/background';
import { EVERY_TOPIC } from '../../live/changes';
import { createPacer } from '../../live/job';
import { createLive, type Live } from '../../live/live';
import { createMemo } from '../../live/memo';
import { createQueue } from '../../live/queue';
import { createSignal, type Signal } from '../../live/signal';
import type { Haptics } from '../../services/system';
import type { Pro } from '../pro/pro';
import type { Recorder } from '../recording/recorder';
import type { Whereabouts } from '../recording/whereabouts';
import type { Eraser } from '../settings/eraser';
import type { WalkStore } from '../walks/walkStore';
import { createCollection, type Collected, type CollectionDeps } from './collection';
import { COLLECT_M, createPlaceSet, NEARBY_M, SAME_PLACE_M, type Discovery } from './place';
import { createPlaceCache, LOOKUP_M, type Lookup, type PlaceCacheDeps } from './placeCache';

/** A little more than the collecting distance, to rule most places out without trigonometry. */
const COLLECT_DEG = 0.0004;
const VICINITY_STEP_M = 50;

interface Deps extends CollectionDeps, PlaceCacheDeps {
  pro: Pro;
  recorder: Recorder;
  walks: WalkStore;
  whereabouts: Whereabouts;
  haptics: Haptics;
  background: Background;
  eraser: Eraser;
}

export const distanceM = (a: LatLon, b: LatLon) => getDistance(a, b, 0.1);

export function byNearness<P extends LatLon>(places: readonly P[], point: LatLon) {
  return places
    .map((place) => ({ ...place, distanceM: distanceM(point, place) }))
    .sort((a, b) => a.distanceM - b.distanceM);
}

function boundsAround(point: LatLon, radiusM: number): Bounds {
  const [west, south, east, north] = boxAround(point, radiusM);
  return { south, north, west: wrapLon(west), east: east > 180 ? east - 360 : east };
}

/** Finds places near the walker and collects those reached. Its topic is 'discoveries'. */
export function createDiscoveries(deps: Deps) {
  const { pro, recorder, walks, whereabouts, haptics, background, eraser, changes } = deps;
  const { foreground } = deps.lifecycle;
  const { add, ...collection } = createCollection(deps);
  const cache = createPlaceCache(deps);
  const inTurn = createQueue();
  const vicinity = createLive<LatLon | null>(null);
  const reached = createSignal<Discovery>();
  let marked = createMemo<Lookup, Discovery[]>(1);
  /** In a pocket a batch of fixes may cost only one transaction, so these go with the next batch. */
  const unsaved = new Map<string, Collected>();

  async function addUnsaved(tx: Transaction) {
    for (const discovery of unsaved.values()) {
      await add(tx, discovery);
      tx.afterCommit(() => unsaved.delete(discovery.id));
    }
  }

  async function saveUnlessPocketed() {
    if (unsaved.size > 0 && (foreground.get() || recorder.active.get()?.state !== 'recording'))
      await deps.db.transaction(addUnsaved);
  }

  async function markCollected({ centre, places, fetchedAt }: Lookup): Promise<Discovery[]> {
    const bounds = boundsAround(centre, LOOKUP_M + SAME_PLACE_M.trail);
    const collected = createPlaceSet([...unsaved.values(), ...(await collection.within(bounds))]);
    const waiting = { fetchedAt, collectedAt: null, collectedWalkId: null };
    return [...new Set(places.map((place) => collected.find(place) ?? { ...place, ...waiting }))];
  }

  async function around(point: LatLon) {
    const lookup = await cache.around(point);
    return marked(lookup, () => markCollected(lookup));
  }

  async function collectAlong(walkId: string, fixes: readonly Fix[], pace?: () => Promise<void>) {
    let latest: Collected | undefined;
    for (const fix of fixes) {
      await pace?.();
      for (const place of await around(fix)) {
        if (Math.abs(place.lat - fix.lat) > COLLECT_DEG || place.collectedAt !== null) continue;
        if (distanceM(fix, place) > COLLECT_M) continue;
        latest = { ...place, collectedAt: fix.t, collectedWalkId: walkId };
        unsaved.set(place.id, latest);
        marked = createMemo(1);
      }
    }
    if (latest) await saveUnlessPocketed();
    return latest;
  }

  recorder.moved.subscribe(({ walkId, fixes }) => {
    if (!pro.isActive()) return;
    background.run(async () => {
      const latest = await inTurn(() => collectAlong(walkId, fixes));
      if (!latest) return;
      haptics.success();
      if (foreground.get()) reached.emit(latest);
    });
  });

  // The watch sends its route afterwards, and a kill may come between a fix and its collection.
  walks.events.subscribe((event) => {
    if (event.type === 'deleted' || event.walk.source === 'imported' || !pro.isActive()) return;
    if (event.cause === 'edited' || event.cause === 'merged') return;
    const fixes = event.track.lines.flat();
    background.run(() => inTurn(() => collectAlong(event.walk.id, fixes, createPacer())));
  });

  const saveSoon = () => unsaved.size > 0 && background.run(() => inTurn(saveUnlessPocketed));
  recorder.onSave(addUnsaved);
  foreground.subscribe(saveSoon);
  recorder.active.subscribe(saveSoon);

  let walkId: string | undefined;
  recorder.active.subscribe((walk) => {
    if (!walk || walk.id === walkId) return;
    walkId = walk.id;
    cache.release();
    changes.emit('discoveries');
  });

  whereabouts.position.subscribe((position) => {
    const last = vicinity.get();
    if (position && last && greatCircleM(last, position) < VICINITY_STEP_M) return;
    vicinity.set(position && { lat: position.lat, lon: position.lon });
  });

  changes.subscribe((topic) => {
    if (topic === 'discoveries') marked = createMemo(1);
    if (topic === 'areas' || topic === EVERY_TOPIC) void inTurn(async () => cache.release());
  });
  eraser.register({ stop: () => inTurn(async () => unsaved.clear()) });

  return {
    collection,
    coverage: cache.coverage,
    /** The walker's position in steps of 50 m, so that lists aren't read again at every fix. */
    vicinity: vicinity as Live<LatLon | null>,
    /** Collected just now, while the app is on screen. */
    reached: reached as Signal<Discovery>,
    /** Within 2 km, nearest first. Nothing without Pro. */
    async near(point: LatLon): Promise<Discovery[]> {
      if (!pro.isActive()) return [];
      const places = byNearness(await inTurn(() => around(point)), point);
      return places.filter((place) => place.distanceM <= NEARBY_M);
    },
    /** Free to all, so that nobody pays for an empty list. */
    async countNear(point: LatLon) {
      const { places } = await inTurn(() => cache.around(point));
      return places.filter((place) => distanceM(point, place) <= NEARBY_M).length;
    },
  };
}
