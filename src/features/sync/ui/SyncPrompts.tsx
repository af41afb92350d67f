import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { openSheet } from '../../../design/overlays';
import { useAction } from '../../../design/useAction';
import { useFeatures, useLive } from '../../../useFeatures';
import { questionFor } from './syncQuestions';

/** Puts sync's question on the Map once a launch, since Settings may go unvisited for months. */
export function SyncPrompts() {
  const { sync } = useFeatures();
  const question = questionFor(useLive(sync.outcome));
  const sheet = useLive(openSheet);
  const onMap = usePathname() === '/';
  const asked = useRef(false);
  const { run } = useAction(async () => question?.(sync));

  useEffect(() => {
    if (!question || !onMap || sheet || asked.current) return;
    asked.current = true;
    run();
  }, [question, onMap, sheet, run]);
  return null;
}
