import { ask } from '../../../design/overlays';
import { useAction } from '../../../design/useAction';
import { formatDistance, formatDuration } from '../../../text/format';
import { useFeatures } from '../../../useFeatures';
import { durationS, SHORTEST_WALK_M, shortness } from '../activeWalk';

const DISCARD = { value: 'discard', label: 'Discard', look: 'danger' } as const;
const KEEP_WALKING = 'Keep walking';

/** Finish, with the questions that may come before it. */
export function useFinish() {
  const { recorder, clock, settings, haptics } = useFeatures();

  function askWhereToEnd(stoppedAt: number) {
    return ask({
      title: 'Forgot to finish?',
      message: `You stopped moving ${formatDuration((clock.now() - stoppedAt) / 1000)} ago.`,
      choices: [
        { value: true, label: 'End where I stopped' },
        { value: false, label: 'End now', look: 'tinted' },
      ],
      cancel: KEEP_WALKING,
    });
  }

  function askAboutShortWalk(reason: NonNullable<ReturnType<typeof shortness>>) {
    const least = formatDistance(SHORTEST_WALK_M, settings.get().units);
    return reason === 'too-short'
      ? ask({
          title: 'Discard this short walk?',
          message: `A walk is saved once it lasts a minute and covers ${least}.`,
          choices: [DISCARD],
          cancel: KEEP_WALKING,
        })
      : ask({
          title: 'Hardly any distance was measured',
          message: `This walk measures under ${least}. The GPS signal may have been poor.`,
          choices: [{ value: 'save', label: 'Save anyway' }, DISCARD],
          cancel: KEEP_WALKING,
        });
  }

  return useAction(async () => {
    const walk = await recorder.caughtUp();
    if (!walk) return;
    const { stoppedAt } = walk;
    const endWhereStopped = stoppedAt !== null && (await askWhereToEnd(stoppedAt));
    if (endWhereStopped === null) return;

    const short = shortness({ distanceM: walk.distanceM, durationS: durationS(walk, clock.now()) });
    const answer = short ? await askAboutShortWalk(short) : 'save';
    // The watch may have ended this walk, and begun another, while the question was open.
    if (recorder.active.get()?.id !== walk.id) return;
    if (answer === 'discard') await recorder.discard();
    if (answer === 'save') {
      await recorder.finish({ endWhereStopped });
      haptics.success();
    }
  });
}
