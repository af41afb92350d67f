import type { Database, Transaction } from '../../db/database';
import type { Hook } from '../../db/hooks';
import { isDeleted, type Ledger } from '../../db/ledger';
import { trackOf } from '../../geo/filter/filter';
import { storedRoute } from '../../geo/packedRoute';
import { firstFix, spanOf, type Route, type TimeRange, type Track } from '../../geo/route';
import type { Background } from '../../live/background';
import { createPacer } from '../../live/job';
import type { Signal } from '../../live/signal';
import type { Sql } from '../../services/sql';
import type { Clock } from '../../services/system';
import { utcOffsetMin, type DateRange } from '../../time/localDate';
import { duplicatesOf } from './duplicates';
import { spareIdsOf } from './spareWalks';
import type { IncomingWalk, Walk, WalkMeasures } from './walk';
import {
  createWalkRecords,
  fieldKind,
  SYNCED_FIELDS,
  WALK_KIND,
  type SyncedField,
} from './walkRecords';
import {
  listWalks,
  readRoute,
  readWalk,
  totalWalks,
  walkOfOlderFilter,
  type WalkQuery,
  type WalkTotals,
} from './walkRows';
import { createWalkWriter, UNTOUCHED, type WalkEvent, type WriterDeps } from './walkWriter';

/** `known` has this id; `duplicate` overlaps a stored walk in time and place. */
export type Refusal = 'known' | 'duplicate' | 'deleted' | 'no-route';

type AddResult = { added: Walk } | { refused: Refusal };

interface AddOptions {
  /** Only an explicit re-import or restore brings a deleted walk back. */
  revive?: boolean;
  /** Saves what came with the walk, such as heart rate, in the walk's own transaction. */
  alongside?: (tx: Transaction, walk: Walk) => Promise<void>;
}

/** The one writer of finished walks. Its topic is 'walks'. */
export interface WalkStore {
  get(id: string, sql?: Sql): Promise<Walk | null>;
  /** Newest first. */
  list(query?: WalkQuery): Promise<Walk[]>;
  totals(dates?: DateRange): Promise<WalkTotals>;
  route(id: string, sql?: Sql): Promise<Route>;
  track(id: string, sql?: Sql): Promise<Track>;

  /** Why `add` would refuse the walk, without changing anything. */
  refusal(walk: IncomingWalk, options?: Pick<AddOptions, 'revive'>): Promise<Refusal | null>;
  add(walk: IncomingWalk, options?: AddOptions): Promise<AddResult>;
  /** For the recorder's Finish, which is never refused. */
  addRecorded(tx: Transaction, walk: IncomingWalk): Promise<Walk>;
  /** For a route that the watch completes after Finish. The walk's times follow it. */
  replaceRoute(id: string, route: Route): Promise<void>;
  rename(id: string, title: string | null): Promise<void>;
  setCuts(id: string, cuts: TimeRange[]): Promise<void>;
  setCountVehicle(id: string, count: boolean): Promise<void>;
  setMeasures(tx: Transaction, id: string, measures: Partial<WalkMeasures>): Promise<void>;
  /** For the walks that `fog.putLayer` or `fog.remove` named. */
  remeasureNewGround(tx: Transaction, ids: readonly string[]): Promise<void>;
  /** Its spare copies go too, unless `alone`: undoing an import brings back the copy that it hid. */
  delete(id: string, options?: { alone: boolean }): Promise<void>;

  /** Runs inside the transaction of each change, for rows that must commit with it. */
  onWrite(hook: Hook<WalkEvent>): void;
  /** Likewise, for a walk whose new ground changed because another walk or a layer did. */
  onNewGround(hook: Hook<Walk>): void;
  /** The events of `onWrite`, once committed. */
  events: Signal<WalkEvent>;
}

interface Deps extends WriterDeps {
  db: Database;
  ledger: Ledger;
  clock: Clock;
  background: Background;
}

const differ = (a: unknown, b: unknown) => JSON.stringify(a) !== JSON.stringify(b);

export function createWalkStore(deps: Deps): WalkStore {
  const { db, ledger, clock, towns, background } = deps;
  const writer = createWalkWriter(deps);
  const { applyField, applyDeletion, sortSpares } = createWalkRecords(ledger, writer);

  async function refusal(sql: Sql, { id, source }: IncomingWalk, route: Route, revive = false) {
    const listed = await ledger.versionOf(sql, WALK_KIND, id);
    if (listed && !isDeleted(listed)) return 'known';
    if (listed && !revive) return 'deleted';
    // A walk that the user took with the watch is theirs to keep, even if GPS failed it.
    if (route.every(({ fixes }) => fixes.length === 0 && source !== 'watch')) return 'no-route';
    return (await duplicatesOf(sql, id, route)).length > 0 ? 'duplicate' : null;
  }

  async function offsetAtStart(route: Route) {
    const start = firstFix(route);
    const timeZone = start ? (await towns.at(start)).region.timeZone : clock.timeZone();
    return utcOffsetMin(timeZone, spanOf(route).startedAt);
  }

  async function insert(tx: Transaction, incoming: IncomingWalk, route: Route): Promise<Walk> {
    const { id, source } = incoming;
    const createdAt = Math.round(clock.now());
    const facts = {
      ...UNTOUCHED,
      id,
      source,
      title: incoming.title ?? null,
      steps: Math.round(incoming.steps ?? 0),
      cuts: incoming.cuts ?? [],
      countVehicle: incoming.countVehicle ?? false,
      healthSampleId: incoming.healthSampleId ?? null,
      importId: incoming.importId ?? null,
      utcOffsetMin: incoming.utcOffsetMin ?? (await offsetAtStart(route)),
      createdAt,
      updatedAt: createdAt,
    };
    const imported = source === 'imported' || Boolean(facts.healthSampleId ?? facts.importId);

    if (isDeleted(await ledger.versionOf(tx, WALK_KIND, id)))
      await ledger.nextLife(tx, WALK_KIND, id);
    // A recording must outrank the copy of it that another device reads back from Health.
    await ledger[imported ? 'observed' : 'edited'](tx, WALK_KIND, id);
    for (const field of SYNCED_FIELDS)
      if (differ(facts[field], UNTOUCHED[field])) await ledger.observed(tx, fieldKind(field), id);
    await writer.add(tx, facts, route, imported ? 'imported' : 'recorded');
    return (await readWalk(tx, id))!;
  }

  /** Does nothing to a walk that was deleted meanwhile. */
  const change = (id: string, work: (tx: Transaction, walk: Walk) => Promise<void>) =>
    db.transaction(async (tx) => {
      const walk = await readWalk(tx, id);
      if (walk) await work(tx, walk);
    });

  const edit = <Field extends SyncedField>(id: string, field: Field, value: Walk[Field]) =>
    change(id, async (tx, walk) => {
      if (!differ(walk[field], value)) return;
      await ledger.edited(tx, fieldKind(field), id);
      await applyField(tx, walk, { field, value, cause: 'edited' });
    });

  background.run(async () => {
    const pace = createPacer();
    for (let old; (old = await walkOfOlderFilter(db)); await pace())
      await change(old.id, (tx, walk) => writer.reshape(tx, walk, 'merged'));
  });

  return {
    get: (id, sql = db) => readWalk(sql, id),
    list: (query = {}) => listWalks(db, query),
    totals: (dates) => totalWalks(db, dates),
    route: (id, sql = db) => readRoute(sql, id),
    track: async (id, sql = db) =>
      trackOf(await readRoute(sql, id), (await readWalk(sql, id)) ?? {}),

    refusal: (incoming, { revive } = {}) =>
      refusal(db, incoming, storedRoute(incoming.route), revive),
    add: (incoming, { revive, alongside } = {}) =>
      db.transaction(async (tx) => {
        const route = storedRoute(incoming.route);
        const refused = await refusal(tx, incoming, route, revive);
        if (refused) return { refused };
        const added = await insert(tx, incoming, route);
        await alongside?.(tx, added);
        await sortSpares(tx, added);
        return { added: (alongside && (await readWalk(tx, added.id))) ?? added };
      }),
    async addRecorded(tx, incoming) {
      const known = await readWalk(tx, incoming.id);
      if (known) return known;
      // Its workout may have come from Health first, and been set aside.
      await applyDeletion(tx, incoming.id, 'merged');
      const walk = await insert(tx, incoming, storedRoute(incoming.route));
      await sortSpares(tx, walk);
      return (await readWalk(tx, walk.id)) ?? walk;
    },
    replaceRoute: (id, route) =>
      change(id, async (tx, walk) => {
        const stored = storedRoute(route);
        if (stored.length === 0 || !differ(stored, await readRoute(tx, id))) return;
        await ledger.edited(tx, WALK_KIND, id);
        await writer.reshape(tx, walk, 'recorded', stored);
        for (const span of [walk, spanOf(stored)]) await sortSpares(tx, span);
      }),
    rename: (id, title) => edit(id, 'title', title),
    setCuts: (id, cuts) =>
      edit(
        id,
        'cuts',
        cuts.map(({ startedAt, endedAt }) => ({ startedAt, endedAt })),
      ),
    setCountVehicle: (id, count) => edit(id, 'countVehicle', count),
    async setMeasures(tx, id, measures) {
      const walk = await readWalk(tx, id);
      if (!walk) return;
      const measured = { ...walk, ...measures };
      if (!differ(walk, measured)) return;
      for (const field of SYNCED_FIELDS)
        if (differ(walk[field], measured[field])) await ledger.observed(tx, fieldKind(field), id);
      await writer.update(tx, id, measures);
    },
    remeasureNewGround: writer.remeasureNewGround,
    delete: (id, options) =>
      change(id, async (tx, walk) => {
        const spareIds = options?.alone ? [] : await spareIdsOf(tx, walk);
        for (const copyId of [...spareIds, id]) {
          await ledger.nextLife(tx, WALK_KIND, copyId);
          await applyDeletion(tx, copyId, 'edited');
        }
      }),

    onWrite: writer.onWrite,
    onNewGround: writer.onNewGround,
    events: writer.events,
  };
}
