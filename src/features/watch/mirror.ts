import type { Clock } from '../../services/system';
import type { WatchLink } from '../../services/watchLink';
import { durationS, lastPressAt, shortness, type ActiveWalk } from '../recording/activeWalk';
import type { Recorder } from '../recording/recorder';
import type { WalkStore } from '../walks/walkStore';
import type { SharedWalk, SharedWalks } from './sharedWalks';

interface Deps {
  clock: Clock;
  recorder: Recorder;
  walks: WalkStore;
  watchLink: WatchLink;
  shared: SharedWalks;
}

/** Keeps the phone's recorder and the shared record of presses in step, in both directions. */
export function createMirror({ clock, recorder, walks, watchLink, shared }: Deps) {
  /** The walk as it was restored or last steered. Any change from that is the user's press. */
  let seen: ActiveWalk | null = null;

  async function notePhonePresses() {
    const walk = recorder.active.get();
    const open = await shared.activeOnPhone();

    if (open && open.id !== walk?.id) {
      // "End where I stopped" cuts the watch's route too. A pause that a kill left must not.
      const finished = seen?.state === 'recording' ? await walks.get(open.id) : null;
      await shared.endOnPhone(open.id, finished?.endedAt ?? Math.round(clock.now()));
    }
    if (walk && walk.id !== open?.id && (walk.source === 'watch' || watchLink.isInstalled()))
      await shared.openOnPhone(walk.id, walk.startedAt);
    if (walk && walk.id === open?.id && walk.id === seen?.id && walk.state !== seen.state) {
      await shared.press({
        type: walk.state === 'paused' ? 'pause' : 'resume',
        walkId: walk.id,
        // It must outrank the press before it, even if the watch's clock runs ahead.
        t: Math.max(lastPressAt(walk), open.pressedAt + 1),
      });
    }
    seen = walk;
  }

  async function steer(work: Promise<unknown>) {
    await work;
    seen = recorder.active.get();
    await notePhonePresses();
  }

  async function obey({ lastPress, pressedAt }: SharedWalk, walk: ActiveWalk) {
    if (lastPress === 'resume') {
      if (walk.state === 'paused' && pressedAt > lastPressAt(walk))
        await steer(recorder.resume(pressedAt));
      return;
    }
    // Any other walk waits for the watch's recording, which may hold all of its route.
    const standsAlone =
      walk.source !== 'watch' && !shortness({ ...walk, durationS: durationS(walk, pressedAt) });
    if (lastPress === 'stop' && standsAlone) await steer(recorder.finish({ at: pressedAt }));
    else if (walk.state === 'recording') await steer(recorder.pause(pressedAt));
  }

  return {
    notePhonePresses,

    async followWatch() {
      const unseen = recorder.active.get() ? null : await shared.onWatchAlone();
      if (unseen)
        await steer(recorder.start({ id: unseen.id, source: 'watch', at: unseen.watchStartedAt }));
      const agreed = seen && (await shared.get(seen.id));
      const walk = recorder.active.get();
      // If the user has pressed something meanwhile, the next round notes that first.
      if (agreed && walk?.id === agreed.id && walk.state === seen?.state) await obey(agreed, walk);
    },

    /** A reading proves that the watch kept recording through a kill that paused the phone. */
    async wakeIfRestored(walk: ActiveWalk, readAt: number) {
      if (walk.state !== 'paused' || readAt <= lastPressAt(walk)) return;
      await notePhonePresses();
      if ((await shared.get(walk.id))?.lastPress === 'resume')
        await steer(recorder.resume(lastPressAt(walk)));
    },
  };
}
