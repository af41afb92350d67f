import type { Background } from '../../live/background';
import { createQueue } from '../../live/queue';
import type { Notice, Notifier } from '../../services/notifier';
import type { Clock, Lifecycle } from '../../services/system';
import { MINUTE_MS } from '../../time/localDate';
import type { ActiveWalk } from './activeWalk';
import type { Recorder } from './recorder';

const ID = 'forgotten-finish';
const STILL_MIN = 20;

const WORDS = {
  recording: {
    title: 'Still walking?',
    body: `You haven’t walked for ${STILL_MIN} minutes. Finish now, and the walk can end where you stopped.`,
  },
  paused: {
    title: 'Your walk is still paused',
    body: 'Resume it, or finish it to save battery.',
  },
};

interface Deps {
  recorder: Recorder;
  notifier: Notifier;
  clock: Clock;
  lifecycle: Lifecycle;
  background: Background;
}

function noticeFor({ activeAt, state }: ActiveWalk): Notice {
  // Whole minutes, so that it moves once a minute and not with every fix.
  return { id: ID, at: (Math.ceil(activeAt / MINUTE_MS) + STILL_MIN) * MINUTE_MS, ...WORDS[state] };
}

/**
 * Keeps a notification scheduled ahead, and puts it off while the walker moves. It therefore comes
 * even when a phone lying indoors gets no fix and runs no code.
 */
export function connectFinishReminder({ recorder, notifier, clock, lifecycle, background }: Deps) {
  const inTurn = createQueue();
  let scheduled: Notice | null | undefined;
  let asked = false;

  async function replace(notice: Notice | null) {
    if (!notice) return notifier.cancel(ID);
    if (!asked && lifecycle.foreground.get()) {
      asked = true;
      await notifier.requestPermission();
    }
    if (notice === scheduled && notice.at > clock.now()) await notifier.schedule(notice);
  }

  function follow(walk: ActiveWalk | null) {
    const notice = walk && noticeFor(walk);
    const same = notice?.at === scheduled?.at && notice?.title === scheduled?.title;
    if (same && scheduled !== undefined) return;
    scheduled = notice;
    background.run(() => inTurn(() => replace(notice)));
  }

  recorder.active.subscribe(follow);
  background.run(() => recorder.ready.then(() => follow(recorder.active.get())));
}
