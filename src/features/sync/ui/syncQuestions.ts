import { ask } from '../../../design/overlays';
import type { PauseCause, Sync, SyncOutcome } from '../sync';

const QUESTIONS: Partial<Record<PauseCause, (sync: Sync) => Promise<void>>> = {
  async 'other-account'(sync) {
    const agreed = await ask({
      title: 'Sync with this iCloud account?',
      message:
        'Every walk on this phone is copied to the account that is signed in now, and any walks already there are added to this phone.',
      choices: [{ value: true, label: 'Sync with this account' }],
      cancel: 'Not now',
    });
    if (agreed) await sync.rejoin();
  },
  async 'erased-elsewhere'(sync) {
    const answer = await ask({
      title: 'Keep the walks on this phone?',
      message:
        'All data was deleted on another device, along with the iCloud copy. If you keep what is here, it goes back to iCloud and your other devices. Deleting can’t be undone.',
      choices: [
        { value: 'keep', label: 'Keep and sync again' },
        { value: 'delete', label: 'Delete here too', look: 'danger' },
      ],
      cancel: 'Not now',
    });
    if (answer) await (answer === 'keep' ? sync.rejoin() : sync.followErasure());
  },
};

/** What the user has to answer before sync can go on, if anything. */
export const questionFor = (outcome: SyncOutcome | null) =>
  outcome && 'paused' in outcome ? QUESTIONS[outcome.paused] : undefined;
