import { router } from 'expo-router';
import { Row } from '../../../design/Row';
import { Section } from '../../../design/Section';
import { useFeatures, useLive } from '../../../useFeatures';
import { ExportAllRow } from '../../file-export/ui/ExportAllRow';
import type { Stage } from '../fileImport';

const DETAILS: Record<Stage['name'], string> = {
  idle: 'GPX, TCX, FIT, Strava, Fog of World',
  reading: 'Reading files…',
  preview: 'Waiting for you to choose',
  saving: 'Importing…',
  saved: 'See what was imported',
  undoing: 'Undoing an import…',
};

export function FileSettings() {
  const stage = useLive(useFeatures().fileImport.stage);
  return (
    <Section title="Files">
      <Row
        icon="download"
        title="Import from files"
        detail={DETAILS[stage.name]}
        onPress={() => router.push('/import')}
      />
      <ExportAllRow />
    </Section>
  );
}
