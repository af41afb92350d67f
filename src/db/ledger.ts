import type { ZodType } from 'zod';
import { createSignal } from '../live/signal';
import type { Sql } from '../services/sql';
import type { Clock } from '../services/system';
import type { Transaction } from './database';

export interface RecordBody<Value> {
  value: Value;
  /** A route, a photo or other bulk. */
  bytes?: Uint8Array;
}

/** How sync and backup read and write one kind of the user's data. Its store registers it. */
export interface RecordKind<Value> {
  name: string;
  schema: ZodType<Value>;
  /** Health data may go into a backup file, but not into iCloud. */
  backupOnly?: boolean;
  /** For a record that exists only as long as a walk does. It may arrive before that walk. */
  walkIdOf?(id: string, value: Value): string;
  /** Null for a record that the user deleted. */
  read(sql: Sql, id: string): Promise<RecordBody<Value> | null>;
  /** Stores a record that won a merge, and notifies. The merge keeps the ledger itself. */
  write(tx: Transaction, id: string, body: RecordBody<Value> | null): Promise<void>;
}

export type Ledger = ReturnType<typeof createLedger>;

/** Lists every record that syncs or is backed up, with its stamp, in the order they changed. */
export function createLedger(clock: Clock) {
  const kinds = new Map<string, RecordKind<unknown>>();
  const changed = createSignal();

  async function list(tx: Transaction, kind: string, id: string, atLeast: number, step: number) {
    await tx.run(
      `REPLACE INTO ledger (kind, id, updatedAt) VALUES (?1, ?2,
         max(?3, coalesce((SELECT updatedAt + ?4 FROM ledger WHERE kind = ?1 AND id = ?2), 0)))`,
      [kind, id, atLeast, step],
    );
    tx.afterCommit(changed.emit);
  }

  return {
    kinds,
    changed,
    register<Value>(kind: RecordKind<Value>) {
      kinds.set(kind.name, kind);
    },
    /** The user made, changed or deleted the record, which outranks what came before. */
    edited: (tx: Transaction, kind: string, id: string) => list(tx, kind, id, clock.now(), 1),
    /** The app measured or imported the record, which never outranks an edit. */
    observed: (tx: Transaction, kind: string, id: string) => list(tx, kind, id, 0, 0),
    /** The record went with its walk, whose own deletion tells the other devices. */
    async dropped(tx: Transaction, kind: string, id: string) {
      await tx.run('DELETE FROM ledger WHERE kind = ? AND id = ?', [kind, id]);
    },
  };
}
