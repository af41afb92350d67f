import { useState } from 'react';
import { Button } from '../../../design/Button';
import { Row } from '../../../design/Row';
import { Section } from '../../../design/Section';
import { counted, formatDistance } from '../../../text/format';
import { useFeatures, useLive } from '../../../useFeatures';
import type { Walk } from '../../walks/walk';
import { useFinishedStreets } from './queries';

const SHOWN_AT_FIRST = 4;

export function FinishedStreets({ walk }: { walk: Walk }) {
  const { units } = useLive(useFeatures().settings);
  const finished = useFinishedStreets(walk);
  const [opened, setOpened] = useState(false);
  if (finished.length === 0) return null;
  const whole = opened || finished.length <= SHOWN_AT_FIRST + 1;
  return (
    <Section title={`${counted(finished.length, 'street')} finished`}>
      {(whole ? finished : finished.slice(0, SHOWN_AT_FIRST)).map(({ street, name, lengthM }) => (
        <Row key={street} icon="check" title={name} value={formatDistance(lengthM, units)} />
      ))}
      {!whole && (
        <Button
          label={`Show all ${finished.length}`}
          look="plain"
          small
          onPress={() => setOpened(true)}
        />
      )}
    </Section>
  );
}
