import type { Transaction } from '../../db/database';
import type { Route, TimeRange, Track } from '../../geo/route';
import type { Signal } from '../../live/signal';
import type { Sql } from '../../services/sql';
import type { DateRange } from '../../time/localDate';
import type { IncomingWalk, Walk, WalkMeasures } from './walk';

/** `merged` came from iCloud or a backup. */
export type WalkCause = 'recorded' | 'imported' | 'edited' | 'merged';

export type WalkEvent =
  | { type: 'added' | 'reshaped'; cause: WalkCause; walk: Walk; track: Track }
  | { type: 'deleted'; cause: WalkCause; walk: Walk };

/** `known` has this id; `duplicate` overlaps a stored walk in time and place. */
export type Refusal = 'known' | 'duplicate' | 'deleted' | 'no-route';

export type AddResult = { added: Walk } | { refused: Refusal };

export interface AddOptions {
  /** Only an explicit re-import or restore brings a deleted walk back. */
  revive?: boolean;
  /** Saves what came with the walk, such as heart rate, in the walk's own transaction. */
  alongside?: (tx: Transaction, walk: Walk) => Promise<void>;
}

/** The one writer of finished walks. Its topic is 'walks'. */
export interface WalkStore {
  get(id: string, sql?: Sql): Promise<Walk | null>;
  /** Newest first. `before` is the last walk of the previous page. */
  list(query?: {
    dates?: DateRange;
    importId?: string;
    before?: Pick<Walk, 'id' | 'startedAt'>;
    limit?: number;
  }): Promise<Walk[]>;
  totals(
    dates?: DateRange,
  ): Promise<{ walks: number; distanceM: number; durationS: number; newGroundM: number }>;
  route(id: string, sql?: Sql): Promise<Route>;
  track(id: string, sql?: Sql): Promise<Track>;

  /** Why `add` would refuse the walk, without changing anything. */
  refusal(walk: IncomingWalk): Promise<Refusal | null>;
  add(walk: IncomingWalk, options?: AddOptions): Promise<AddResult>;
  /** For a route that the watch completes after Finish. The walk's times follow it. */
  replaceRoute(id: string, route: Route): Promise<void>;
  rename(id: string, title: string | null): Promise<void>;
  setCuts(id: string, cuts: TimeRange[]): Promise<void>;
  setCountVehicle(id: string, count: boolean): Promise<void>;
  setMeasures(tx: Transaction, id: string, measures: Partial<WalkMeasures>): Promise<void>;
  /** For the walks that `fog.putLayer` or `fog.remove` named. */
  remeasureNewGround(tx: Transaction, ids: readonly string[]): Promise<void>;
  delete(id: string): Promise<void>;

  /** Runs inside the transaction of each change, for rows that must commit with it. */
  onWrite(hook: (tx: Transaction, event: WalkEvent) => Promise<void>): void;
  /** The same events, once committed. */
  events: Signal<WalkEvent>;
}

export function createWalkStore(_deps: object) {
  return {} as WalkStore;
}
