import { strToU8 } from 'fflate';
import { readMark, writeMark } from '../../db/marks';
import { Cancelled } from '../../live/job';
import type { CloudEntry, CloudStore } from '../../services/cloudStore';
import type { Sql } from '../../services/sql';
import { eraMarkKey, eraOf } from './cloudKeys';
import type { Cloud } from './exchange';

export const MEMBERSHIP_MARK = 'cloud';

/** The iCloud copy that this phone's data belongs with. Null until the first sync. */
export interface Membership {
  account: string;
  era: number;
  lastSyncAt: number | null;
  /** The user deleted that copy, and iCloud is yet to hear of it, or to hear all of it. */
  erasure?: 'due' | 'begun';
}

export const readMembership = (sql: Sql) => readMark<Membership>(sql, MEMBERSHIP_MARK);

export async function saveMembership<T extends Membership | null>(sql: Sql, membership: T) {
  await writeMark(sql, MEMBERSHIP_MARK, membership);
  return membership;
}

/** The cloud for one sync, which ends at once if it is cancelled or the account changes under it. */
export function cloudOf(store: CloudStore, account: string, signal: AbortSignal): Cloud {
  async function check() {
    if ((await store.account()) !== account) throw new Error('The iCloud account has changed.');
    if (signal.aborted) throw new Cancelled();
  }
  const call = <T>(task: () => Promise<T>) =>
    new Promise<T>((resolve, reject) => {
      const abort = () => reject(new Cancelled());
      signal.addEventListener('abort', abort);
      void check()
        .then(task)
        .then((result) => check().then(() => result))
        .then(resolve, reject)
        .finally(() => signal.removeEventListener('abort', abort));
    });
  return {
    list: () => call(() => store.list()),
    read: (key) => call(() => store.read(key)),
    write: (key, bytes) => call(() => store.write(key, bytes)),
    remove: (key) => call(() => store.remove(key)),
  };
}

/**
 * Settles which era this phone is in, and clears away earlier ones, including what a phone that was
 * offline adds to them later. Null if another phone has deleted the copy since this one joined it.
 */
export async function enterEra(
  sql: Sql,
  cloud: Cloud,
  { account, listing, now }: { account: string; listing: readonly CloudEntry[]; now: number },
): Promise<Membership | null> {
  const latest = listing.reduce((era, { key }) => Math.max(era, eraOf(key) ?? 0), 0);
  let member =
    (await readMembership(sql)) ??
    (await saveMembership<Membership>(sql, { account, era: latest, lastSyncAt: null }));
  if (member.erasure === 'due') {
    const era = Math.max(Math.round(now), latest + 1, member.era + 1);
    member = await saveMembership<Membership>(sql, { ...member, era, erasure: 'begun' });
  }
  const { erasure, ...settled } = member;
  const { era } = member;

  if (latest < era) await cloud.write(eraMarkKey(era), strToU8(String(era)));
  for (const { key } of listing) if ((eraOf(key) ?? era) < era) await cloud.remove(key);
  if (erasure) await saveMembership(sql, settled);
  return latest > era ? null : settled;
}
