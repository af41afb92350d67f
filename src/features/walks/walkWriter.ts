import type { Transaction } from '../../db/database';
import { createHooks } from '../../db/hooks';
import { boundsOf } from '../../geo/coordinates';
import { trackOf } from '../../geo/filter/filter';
import { packRoute } from '../../geo/packedRoute';
import { spanOf, type Route, type Track } from '../../geo/route';
import { thumbnailOf } from '../../geo/thumbnail';
import { createSignal } from '../../live/signal';
import { localDate } from '../../time/localDate';
import type { Towns } from '../towns/towns';
import { createNewGroundUpdates, type NewGroundDeps } from './newGroundUpdates';
import type { Walk } from './walk';
import { putWalk, readRoute, updateWalk } from './walkRows';

/** `merged` came from iCloud or a backup, or is the app's own tidying. */
export type WalkCause = 'recorded' | 'imported' | 'edited' | 'merged';

export type WalkEvent =
  | { type: 'added' | 'reshaped'; cause: WalkCause; walk: Walk; track: Track }
  | { type: 'deleted'; cause: WalkCause; walk: Walk };

/** A new walk, before anyone has named, cut or measured it. */
export const UNTOUCHED = {
  title: null,
  steps: 0,
  cuts: [],
  countVehicle: false,
  weatherId: null,
  healthSampleId: null,
  avgHr: null,
  zoneSeconds: [0, 0, 0, 0, 0],
} satisfies Partial<Walk>;

/** All of a walk that doesn't follow from its route. */
export type WalkFacts = Pick<
  Walk,
  keyof typeof UNTOUCHED | 'id' | 'source' | 'utcOffsetMin' | 'importId' | 'createdAt' | 'updatedAt'
>;

export interface WriterDeps extends NewGroundDeps {
  towns: Towns;
}

export type WalkWriter = ReturnType<typeof createWalkWriter>;

/** The one path from a route to its figures and fog, whether recorded, imported or merged. */
export function createWalkWriter(deps: WriterDeps) {
  const { changes, towns, fog } = deps;
  const { remeasureNewGround, onNewGround } = createNewGroundUpdates(deps);
  const events = createSignal<WalkEvent>();
  const writeHooks = createHooks<WalkEvent>();

  const notify = (tx: Transaction) => tx.afterCommit(() => changes.emit('walks'));

  async function announce(tx: Transaction, event: WalkEvent) {
    notify(tx);
    tx.afterCommit(() => events.emit(event));
    await writeHooks.run(tx, event);
  }

  async function update(tx: Transaction, id: string, fields: Partial<Walk>) {
    await updateWalk(tx, id, fields);
    notify(tx);
  }

  async function measure(tx: Transaction, facts: WalkFacts, route: Route) {
    const track = trackOf(route, facts);
    const { lines, ...figures } = track;
    const span = spanOf(route);
    const ref = { id: facts.id, startedAt: span.startedAt };
    const start = lines[0]?.[0];
    const region = start ? (await towns.at(start)).region : null;
    if (region) await towns.remember(tx, region);

    const { newGroundM, newCells, affected } = await fog.putWalk(tx, ref, lines);
    const walk: Walk = {
      ...facts,
      ...span,
      ...figures,
      newGroundM,
      newCells,
      state: 'finished',
      localDate: localDate(span.startedAt, facts.utcOffsetMin),
      regionKey: region?.key ?? null,
      bounds: boundsOf(lines.flat()),
      thumbnail: thumbnailOf(lines),
    };
    await putWalk(tx, walk);
    await remeasureNewGround(tx, affected);
    return { walk, track };
  }

  const putRoute = (tx: Transaction, id: string, route: Route) =>
    tx.run('REPLACE INTO routes (walkId, packed) VALUES (?, ?)', [id, packRoute(route)]);

  return {
    events,
    onWrite: writeHooks.add,
    onNewGround,
    update,
    remeasureNewGround,
    async add(tx: Transaction, facts: WalkFacts, route: Route, cause: WalkCause) {
      await putRoute(tx, facts.id, route);
      await announce(tx, { type: 'added', cause, ...(await measure(tx, facts, route)) });
    },
    async reshape(tx: Transaction, facts: WalkFacts, cause: WalkCause, newRoute?: Route) {
      if (newRoute) await putRoute(tx, facts.id, newRoute);
      const route = newRoute ?? (await readRoute(tx, facts.id));
      await announce(tx, { type: 'reshaped', cause, ...(await measure(tx, facts, route)) });
    },
    async remove(tx: Transaction, walk: Walk, cause: WalkCause) {
      await tx.run('DELETE FROM walks WHERE id = ?', [walk.id]);
      await tx.run('DELETE FROM routes WHERE walkId = ?', [walk.id]);
      await remeasureNewGround(tx, await fog.remove(tx, walk.id));
      await announce(tx, { type: 'deleted', cause, walk });
    },
  };
}
