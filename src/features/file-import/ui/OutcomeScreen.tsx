import { useEffect } from 'react';
import { Button } from '../../../design/Button';
import { goBack, Screen } from '../../../design/Screen';
import { Empty } from '../../../design/States';
import { counted, formatArea, formatDistance } from '../../../text/format';
import { useFeatures, useLive } from '../../../useFeatures';
import { showOnMap } from '../../map/ui/showOnMap';
import type { Outcome } from '../fileImport';
import { FailureBanner } from './FailureBanner';
import { SkippedFiles } from './SkippedFiles';
import { useUndo } from './useUndo';

function headline({ walks, layerM2 }: Outcome): string {
  if (walks > 0) return `${counted(walks, 'walk')} imported`;
  return layerM2 > 0 ? 'Cleared ground imported' : 'Nothing was imported';
}

export function OutcomeScreen({ outcome }: { outcome: Outcome }) {
  const { fileImport, settings } = useFeatures();
  const { units } = useLive(settings);
  const undo = useUndo();
  const { walks, distanceM, layerM2, bounds, complete } = outcome;
  const facts = [
    walks > 0 && `That is ${formatDistance(distanceM, units)} on foot.`,
    layerM2 > 0 && `Fog of World adds ${formatArea(layerM2, units)}.`,
    !complete && 'It stopped early: choose the same files again for the rest.',
  ];
  // Once seen, however the user leaves, the outcome gives way to the list of imports.
  useEffect(() => fileImport.dismissOutcome, [fileImport]);

  return (
    <Screen
      title="Import"
      footer={
        <>
          {bounds && (
            <Button label="Show on map" icon="map" onPress={() => showOnMap({ sight: bounds })} />
          )}
          <Button
            label="Done"
            look={bounds ? 'plain' : 'primary'}
            small={!!bounds}
            onPress={goBack}
          />
        </>
      }
    >
      <FailureBanner />
      <Empty
        icon={complete ? 'check' : 'pause'}
        title={headline(outcome)}
        message={facts.filter(Boolean).join(' ')}
      >
        {(walks > 0 || layerM2 > 0) && (
          <Button
            label="Undo import"
            icon="undo"
            look="neutral"
            small
            onPress={() => undo.run(outcome)}
          />
        )}
      </Empty>
      <SkippedFiles skipped={outcome.skipped} />
    </Screen>
  );
}
