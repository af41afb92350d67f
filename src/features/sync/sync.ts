import type { Background } from '../../live/background';
import { createBackoff, createChore } from '../../live/chore';
import { createJob, type JobState, type Work } from '../../live/job';
import { createLive, type Live } from '../../live/live';
import type { CloudStore } from '../../services/cloudStore';
import type { Clock, Lifecycle, Network, System } from '../../services/system';
import type { Eraser } from '../settings/eraser';
import type { Settings } from '../settings/settings';
import { forgetFile, knownFiles } from './cloudFiles';
import { exchange, type Backlog } from './exchange';
import {
  cloudOf,
  enterEra,
  MEMBERSHIP_MARK,
  readMembership,
  saveMembership,
  type Membership,
} from './membership';
import type { MergeDeps } from './merge';

/** Long enough for a walk and its steps, weather and badges to go up in one file. */
const GATHER_MS = 1500;

/** The last two wait for the user's answer. */
export type PauseCause =
  'signed-out' | 'offline' | 'storage-full' | 'other-account' | 'erased-elsewhere';

export type SyncOutcome = { paused: PauseCause } | { failed: unknown } | { backlog: Backlog };

export interface Sync {
  /** False where there is no iCloud. */
  available: boolean;
  /** How the last sync ended. Null before the first, and while sync is off. */
  outcome: Live<SyncOutcome | null>;
  progress: Live<JobState<unknown>>;
  lastSyncAt: Live<number | null>;
  setEnabled(on: boolean): Promise<void>;
  /** Resolves after a sync that began no earlier than this call. Faults show in `outcome`. */
  now(): Promise<void>;
  /** Answers either question by merging this phone's data with whatever iCloud holds now. */
  rejoin(): Promise<void>;
  /** Answers `erased-elsewhere` by deleting all data here too. Sync stays on. */
  followErasure(): Promise<void>;
  hasCloudCopy(): Promise<boolean>;
  /** "Delete all data" with the iCloud copy, which goes as soon as iCloud can be reached. */
  eraseEverywhere(): Promise<void>;
}

interface Deps extends MergeDeps {
  cloudStore?: CloudStore;
  settings: Settings;
  eraser: Eraser;
  background: Background;
  clock: Clock;
  network: Network;
  lifecycle: Lifecycle;
  system: System;
}

export function createSync(deps: Deps): Sync {
  const { db, ledger, cloudStore, settings, eraser, background, clock, network, lifecycle } = deps;
  const outcome = createLive<SyncOutcome | null>(null);
  const lastSyncAt = createLive<number | null>(null);
  const job = createJob<SyncOutcome | null>();
  /** During an erasure that sync outlasts. Not the setting, which a kill would leave off. */
  let halted = false;
  const enabled = () => settings.get().syncEnabled && !halted;
  let stopGathering: (() => void) | null = null;

  async function visit(work: Work): Promise<SyncOutcome | null> {
    const known = await readMembership(db);
    lastSyncAt.set(known?.lastSyncAt ?? null);
    if (!cloudStore || !(enabled() || known?.erasure)) return null;

    const account = await cloudStore.account();
    if (account === null) return { paused: 'signed-out' };
    if (known && known.account !== account) return { paused: 'other-account' };
    if (!network.online.get()) return { paused: 'offline' };

    const cloud = cloudOf(cloudStore, account, work.signal);
    const listing = await cloud.list();
    const member = await enterEra(db, cloud, { account, listing, now: clock.now() });
    if (!enabled()) return null;
    if (!member) return { paused: 'erased-elsewhere' };

    const backlog = await exchange(deps, { cloud, era: member.era, listing, work });
    if (backlog.noRoom > 0) return { paused: 'storage-full' };
    if (backlog.uploading + backlog.unread === 0) {
      const saved = await saveMembership(db, { ...member, lastSyncAt: clock.now() });
      lastSyncAt.set(saved.lastSyncAt);
    }
    return { backlog };
  }

  const chore = createChore(background, async () => {
    stopGathering?.();
    stopGathering = null;
    const end = await job.run(visit);
    const result =
      end.status === 'done' ? end.result : end.status === 'failed' ? { failed: end.error } : null;
    outcome.set(enabled() ? result : null);
    const worthRetrying =
      result && ('failed' in result || ('backlog' in result && result.backlog.unread > 0));
    if (worthRetrying) backoff.failed();
    else backoff.reset();
  });
  const backoff = createBackoff(clock, chore.nudge);

  function soon() {
    stopGathering ??= clock.after(GATHER_MS, chore.nudge);
  }

  async function stop() {
    await job.cancel();
    outcome.set(null);
  }

  async function setEnabled(on: boolean) {
    settings.update({ syncEnabled: on });
    if (on) chore.nudge();
    else await stop();
  }

  async function eraseAndGoOn(membership: Membership | null) {
    halted = true;
    try {
      await eraser.eraseAll((tx) => saveMembership(tx, membership));
    } finally {
      halted = false;
      chore.nudge();
    }
  }

  if (cloudStore) {
    ledger.changed.subscribe(() => enabled() && soon());
    cloudStore.changed.subscribe(soon);
    network.online.subscribe(chore.nudge);
    // On leaving too, since a suspended app's timer never fires.
    lifecycle.foreground.subscribe((onScreen) => (onScreen || stopGathering) && chore.nudge());
    chore.nudge();
  }
  // Sync stops, or the iCloud copy would come straight back. That copy can still be deleted later.
  eraser.register({
    stop: () => (halted ? stop() : setEnabled(false)),
    sparedMark: MEMBERSHIP_MARK,
  });

  return {
    available: cloudStore !== undefined,
    outcome,
    progress: job.state,
    lastSyncAt,
    setEnabled,
    now: chore.run,
    async rejoin() {
      await job.cancel();
      await db.transaction(async (tx) => {
        for (const { key } of await knownFiles(tx)) await forgetFile(tx, key);
        await saveMembership(tx, null);
      });
      outcome.set(null);
      chore.nudge();
    },
    followErasure: () => eraseAndGoOn(null),
    hasCloudCopy: async () => (await readMembership(db)) !== null,
    async eraseEverywhere() {
      const member = await readMembership(db);
      await eraseAndGoOn(member && { ...member, lastSyncAt: null, erasure: 'due' });
    },
  };
}
