import { router } from 'expo-router';
import { ask, showSheet } from '../../../design/overlays';
import { Row } from '../../../design/Row';
import { goBack } from '../../../design/Screen';
import { Section } from '../../../design/Section';
import { useAction } from '../../../design/useAction';
import { useFeatures } from '../../../useFeatures';
import { ExportWalkRow } from '../../file-export/ui/ExportWalkRow';
import { useWorkoutRemoval } from '../../health/ui/useWorkoutRemoval';
import type { Walk } from '../walk';
import { RenameForm } from './RenameForm';

export function WalkActions({ walk }: { walk: Walk }) {
  const { walks } = useFeatures();
  const removeWorkout = useWorkoutRemoval(walk);

  const remove = useAction(async () => {
    const choice = await ask({
      title: 'Delete this walk?',
      message: 'The fog returns wherever no other walk has cleared it.',
      choices: removeWorkout
        ? [
            { value: 'both', label: 'Delete here and in Health', look: 'danger' },
            { value: 'walk', label: 'Delete, but keep in Health', look: 'danger' },
          ]
        : [{ value: 'walk', label: 'Delete walk', look: 'danger' }],
    });
    if (!choice) return;
    if (choice === 'both') await removeWorkout?.();
    await walks.delete(walk.id);
    goBack();
  });

  const rename = () =>
    void showSheet('Rename walk', (close) => <RenameForm walk={walk} close={() => close()} />, {
      form: true,
    });

  return (
    <Section>
      <Row icon="pencil" title="Rename" onPress={rename} />
      <Row
        icon="scissors"
        title="Trim or cut"
        onPress={() => router.push(`/walk/${walk.id}/mend`)}
      />
      <ExportWalkRow walk={walk} />
      <Row icon="trash" tone="danger" title="Delete" onPress={remove.run} trailing={null} />
    </Section>
  );
}
