import type { ZodType } from 'zod';
import { createSignal } from '../live/signal';
import type { Sql } from '../services/sql';
import type { Clock } from '../services/system';
import { first, type Transaction } from './database';

export interface RecordBody<Value> {
  value: Value;
  /** A route, a photo or other bulk. */
  bytes?: Uint8Array;
}

/** How sync and backup read and write one kind of the user's data. Its store registers it. */
export interface RecordKind<Value> {
  /** Stored in iCloud and in backups. A value of a new shape needs a new name. */
  name: string;
  schema: ZodType<Value>;
  /** Health data may go into a backup file, but not into iCloud. Its `write` must only add. */
  backupOnly?: boolean;
  /** For a record that exists only as long as a walk does. It is written only after that walk. */
  walkIdOf?(id: string, value: Value): string;
  /** For a field of the walk itself, which a spare copy keeps. */
  staysWithSpare?: boolean;
  /** Null for a record that the user deleted. Gives back exactly what `write` was given. */
  read(sql: Sql, id: string): Promise<RecordBody<Value> | null>;
  /** Stores a record that won a merge, and notifies. The merge keeps the ledger itself. */
  write(tx: Transaction, id: string, body: RecordBody<Value> | null): Promise<void>;
}

/** Of two versions the greater wins, comparing these in order. */
export interface Version {
  /** How often a walk was deleted or brought back, so it is odd for a deleted one. Otherwise 0. */
  life: number;
  /** The user's last edit, or 0 if there was none. */
  updatedAt: number;
  /** How often the app has measured the record since. */
  revision: number;
}

export const isDeleted = (version: Version | null) => (version?.life ?? 0) % 2 === 1;

export type Ledger = ReturnType<typeof createLedger>;

/** Lists every record that syncs or is backed up, with its version, in the order they changed. */
export function createLedger(clock: Clock) {
  const kinds = new Map<string, RecordKind<unknown>>();
  const changed = createSignal();

  const versionOf = (sql: Sql, kind: string, id: string) =>
    first<Version>(sql, 'SELECT life, updatedAt, revision FROM ledger WHERE kind = ? AND id = ?', [
      kind,
      id,
    ]);

  /**
   * `version` is SQL for the new life, updatedAt and revision. It may use the old ones, which are 0
   * for a new record, and `values` from ?5 on. One statement, because each is a trip to another thread.
   */
  async function put(
    tx: Transaction,
    { kind, id, cloudKey = null }: { kind: string; id: string; cloudKey?: string | null },
    version: string,
    values: number[] = [],
  ) {
    const needsSending = cloudKey === null && !kinds.get(kind)?.backupOnly;
    await tx.run(
      `REPLACE INTO ledger (kind, id, sent, cloudKey, life, updatedAt, revision)
       SELECT ?1, ?2, ?3, coalesce(?4, cloudKey), ${version} FROM (
         SELECT max(cloudKey) AS cloudKey, coalesce(max(life), 0) AS life,
           coalesce(max(updatedAt), 0) AS updatedAt, coalesce(max(revision), 0) AS revision
         FROM ledger WHERE kind = ?1 AND id = ?2)`,
      [kind, id, Number(!needsSending), cloudKey, ...values],
    );
    if (needsSending) tx.afterCommit(changed.emit);
  }

  return {
    kinds,
    /** There is something new for iCloud. */
    changed,
    versionOf,
    /** `cloudKey` names the cloud file that this very version came from. */
    list: (
      tx: Transaction,
      { kind, id, life, updatedAt, revision }: Version & { kind: string; id: string },
      cloudKey: string | null = null,
    ) => put(tx, { kind, id, cloudKey }, '?5, ?6, ?7', [life, updatedAt, revision]),
    register<Value>(kind: RecordKind<Value>) {
      kinds.set(kind.name, kind);
    },
    /** The user made, changed or deleted the record, which outranks what came before. */
    edited: (tx: Transaction, kind: string, id: string) =>
      put(tx, { kind, id }, 'life, max(?5, updatedAt + 1), 0', [Math.round(clock.now())]),
    /** The app measured or imported the record, which never outranks an edit. */
    observed: (tx: Transaction, kind: string, id: string) =>
      put(tx, { kind, id }, 'life, updatedAt, revision + 1'),
    /** The user deleted the walk or brought it back, which outranks any edit, whatever the clocks. */
    nextLife: (tx: Transaction, kind: string, id: string) =>
      put(tx, { kind, id }, 'life + 1, ?5, 0', [Math.round(clock.now())]),
    /** The record went with its walk, whose own deletion tells the other devices. */
    async dropped(tx: Transaction, kind: string, id: string) {
      await tx.run('DELETE FROM ledger WHERE kind = ? AND id = ?', [kind, id]);
    },
  };
}
