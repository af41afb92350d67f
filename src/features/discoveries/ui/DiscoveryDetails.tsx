import { View } from 'react-native';
import { Button } from '../../../design/Button';
import { ask, showSheet } from '../../../design/overlays';
import { Row } from '../../../design/Row';
import { Section } from '../../../design/Section';
import { space } from '../../../design/theme';
import { useAction } from '../../../design/useAction';
import { formatDistance } from '../../../text/format';
import { useFeatures, useLive } from '../../../useFeatures';
import { showOnMap } from '../../map/ui/showOnMap';
import { useDayOf } from '../../shell/ui/useDayOf';
import { OpenWalkButton } from '../../walks/ui/OpenWalkButton';
import { distanceM } from '../discoveries';
import { COLLECT_M, type Discovery } from '../place';
import { directionOf, lookOf } from './discoveryWords';

/** The sheet offers no way to where the user already is. */
type Origin = 'map' | 'walk' | 'list';

interface Props {
  discovery: Discovery;
  from: Origin;
  close: () => void;
}

function Details({ discovery, from, close }: Props) {
  const { discoveries, whereabouts, settings } = useFeatures();
  const position = useLive(whereabouts.position);
  const { units } = useLive(settings);
  const dayOf = useDayOf();
  const { id, lat, lon, collectedAt, collectedWalkId } = discovery;
  const { kind, icon, tone } = lookOf(discovery);
  const remove = useAction(async () => {
    const confirmed = await ask({
      title: 'Remove from your collection?',
      message: 'To collect it again, you would have to walk there.',
      choices: [{ value: true, label: 'Remove', look: 'danger' }],
    });
    if (confirmed) await discoveries.collection.remove(id);
  });

  function show() {
    close();
    showOnMap({ sight: { lat, lon, zoom: 18 } });
  }

  return (
    <>
      <Section>
        <Row
          {...{ icon, tone }}
          title={kind}
          detail={
            position
              ? `${formatDistance(distanceM(position, discovery), units)} ${directionOf(position, discovery)} of you`
              : undefined
          }
        />
        {collectedAt === null ? (
          <Row
            icon="target"
            title="Not collected yet"
            detail={`Come within ${formatDistance(COLLECT_M, units)} of it during a walk.`}
          />
        ) : (
          <Row icon="check" tone="earned" title={`Collected ${dayOf(collectedAt)}`} />
        )}
      </Section>
      {(from !== 'map' || collectedWalkId) && (
        <View style={{ gap: space.s }}>
          {from !== 'map' && (
            <Button label="Show on map" icon="map" look="tinted" small onPress={show} />
          )}
          {from !== 'walk' && collectedWalkId && (
            <OpenWalkButton walkId={collectedWalkId} onOpen={close} />
          )}
          {collectedWalkId && (
            <Button label="Remove from collection" look="neutral" small onPress={remove.run} />
          )}
        </View>
      )}
    </>
  );
}

export function showDiscovery(discovery: Discovery, from: Origin) {
  void showSheet(discovery.name, (close) => (
    <Details {...{ discovery, from }} close={() => close(null)} />
  ));
}
