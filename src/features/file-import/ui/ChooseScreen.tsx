import { Button } from '../../../design/Button';
import { Row } from '../../../design/Row';
import { Screen } from '../../../design/Screen';
import { Section } from '../../../design/Section';
import { Empty, Loaded } from '../../../design/States';
import { Text } from '../../../design/Text';
import { useAction } from '../../../design/useAction';
import { counted, formatArea } from '../../../text/format';
import { useFeatures, useLive, useStored } from '../../../useFeatures';
import { useDayOf } from '../../shell/ui/useDayOf';
import type { PastImport } from '../importStore';
import { FailureBanner } from './FailureBanner';
import { ShortList } from './ShortList';
import { useUndo } from './useUndo';

function PastImportRow({ id, name, importedAt, walks, areaM2 }: PastImport) {
  const { units } = useLive(useFeatures().settings);
  const dayOf = useDayOf();
  const undo = useUndo();
  const amount = walks > 0 ? counted(walks, 'walk') : formatArea(areaM2, units);
  return (
    <Row
      icon={walks > 0 ? 'route' : 'layers'}
      title={name}
      detail={`${amount} · ${dayOf(importedAt)}`}
      trailing={
        <Text variant="label" color="danger">
          {walks > 0 ? 'Undo' : 'Remove'}
        </Text>
      }
      onPress={() => undo.run({ importIds: [id], walks })}
    />
  );
}

export function ChooseScreen() {
  const { fileImport } = useFeatures();
  const past = useStored({ key: ['imports'], topics: ['imports', 'walks'], read: fileImport.list });
  const pick = useAction(fileImport.pick);
  return (
    <Screen
      title="Import"
      footer={<Button label="Choose files" icon="file" busy={pick.busy} onPress={pick.run} />}
    >
      <FailureBanner />
      <Loaded query={past}>
        {(imports) =>
          imports.length === 0 ? (
            <Empty
              icon="download"
              title="Bring your history"
              message="You see what was found before anything is added."
            />
          ) : (
            <Section title="Earlier imports">
              <ShortList
                items={imports}
                row={(item) => <PastImportRow key={item.id} {...item} />}
              />
            </Section>
          )
        }
      </Loaded>
      <Section
        title="What you can import"
        footnote="Files are read on this phone and sent nowhere."
      >
        <Row
          icon="file"
          tone="info"
          title="GPX, TCX and FIT"
          detail="From any app or watch, loose or zipped"
        />
        <Row icon="archive" tone="info" title="Strava" detail="The zip of your whole account" />
        <Row
          icon="heart"
          tone="info"
          title="Apple Health"
          detail="The zip from Export All Health Data"
        />
        <Row
          icon="layers"
          tone="info"
          title="Fog of World"
          detail="A snapshot, or a zip of its Sync folder"
        />
      </Section>
    </Screen>
  );
}
