import { useEffect, useEffectEvent } from 'react';
import { ask } from '../../../design/overlays';
import { useAction } from '../../../design/useAction';
import { formatDistance, formatDuration } from '../../../text/format';
import { useFeatures, useLive } from '../../../useFeatures';
import type { ShortWalk } from '../handover';

/** Nothing is discarded unasked, so a short walk that ended on the watch is confirmed here. */
export function WatchPrompts() {
  const { watch, recorder, settings } = useFeatures();
  const shortWalk = useLive(watch.shortWalk);

  const confirm = useAction(async ({ walkId, distanceM, durationS, canGoOn }: ShortWalk) => {
    const distance = formatDistance(distanceM, settings.get().units);
    const answer = await ask({
      title: 'Discard this short walk?',
      message: `You ended it on your watch. It covered ${distance} in ${formatDuration(durationS)}.`,
      choices: [
        canGoOn
          ? { value: 'go-on', label: 'Keep walking' }
          : { value: 'save', label: 'Save anyway' },
        { value: 'discard', label: 'Discard', look: 'danger' },
      ],
      cancel: 'Decide later',
    });
    if (answer === 'go-on') await recorder.resume();
    else if (answer) await watch.decide(walkId, answer);
  });

  const open = useEffectEvent(confirm.run);
  useEffect(() => {
    if (shortWalk) open(shortWalk);
  }, [shortWalk]);
  return null;
}
