import { useDeferredValue } from 'react';
import { JobProgress } from '../../../design/Progress';
import { Screen } from '../../../design/Screen';
import { Section } from '../../../design/Section';
import { Empty } from '../../../design/States';
import { useFeatures, useLive } from '../../../useFeatures';
import { useShown } from '../../map/ui/useShown';
import { ChooseScreen } from './ChooseScreen';
import { OutcomeScreen } from './OutcomeScreen';
import { PreviewScreen } from './PreviewScreen';

const WORK = {
  reading: { icon: 'file', title: 'Looking for walks', label: 'Reading files' },
  saving: { icon: 'sparkle', title: 'Clearing the fog', label: 'Importing' },
  undoing: { icon: 'undo', title: 'Taking it back', label: 'Undoing' },
} as const;

function Progress({ label }: { label: string }) {
  const { fileImport } = useFeatures();
  const state = useShown(fileImport.progress);
  const progress = state.status === 'running' ? state : { done: 0, total: null };
  return <JobProgress label={label} progress={progress} onCancel={fileImport.cancel} />;
}

export function ImportScreen() {
  // Deferred, so that React builds each stage's screen in slices.
  const stage = useDeferredValue(useLive(useFeatures().fileImport.stage));
  if (stage.name === 'idle') return <ChooseScreen />;
  if (stage.name === 'preview') return <PreviewScreen preview={stage.preview} />;
  if (stage.name === 'saved') return <OutcomeScreen outcome={stage.outcome} />;
  const { icon, title, label } = WORK[stage.name];
  return (
    <Screen
      title="Import"
      footer={
        <Section padded>
          <Progress label={label} />
        </Section>
      }
    >
      <Empty icon={icon} title={title} message="You can use the rest of the app meanwhile." />
    </Screen>
  );
}
