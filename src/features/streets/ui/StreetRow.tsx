import { StyleSheet, View } from 'react-native';
import { ask } from '../../../design/overlays';
import { Row } from '../../../design/Row';
import { Text } from '../../../design/Text';
import { space } from '../../../design/theme';
import { Touchable } from '../../../design/Touchable';
import { useAction } from '../../../design/useAction';
import { boundsOf } from '../../../geo/coordinates';
import { formatDistance } from '../../../text/format';
import { useFeatures, useLive } from '../../../useFeatures';
import { showOnMap } from '../../map/ui/showOnMap';
import type { NearbyStreet } from '../streets';
import { StreetRing } from './StreetRing';
import { leftWords } from './streetWords';

export function StreetRow({ street }: { street: NearbyStreet }) {
  const { streets, settings } = useFeatures();
  const { units } = useLive(settings);
  const { name, distanceM, walkedM, lengthM, point } = street;

  const show = useAction(async () => {
    const paths = await streets.stretchesLeft(street.street);
    const sight = boundsOf(paths.flat());
    if (sight)
      showOnMap({ sight, highlight: { title: `${name} · ${leftWords(street, units)}`, paths } });
  });

  const choose = useAction(async () => {
    const choice = await ask({
      title: name,
      message:
        'If it is private, closed or unsafe, leave it out of the map and the counts. You can put it back at the end of this list.',
      choices: [
        { value: 'block', label: 'Can’t be walked', look: 'tinted' },
        { value: 'show', label: 'Show on map', look: 'tinted' },
      ],
    });
    if (choice === 'block') await streets.block({ name, ...point });
    if (choice === 'show') show.run();
  });

  return (
    <View>
      <Row
        leading={<StreetRing icon="street" fraction={walkedM / lengthM} size={32} />}
        title={name}
        detail={`${leftWords(street, units)} · ${formatDistance(distanceM, units)} away`}
        trailing={<View style={styles.gap} />}
        onPress={show.run}
      />
      <Touchable
        aria-label={`Options for ${name}`}
        onPress={() => choose.run()}
        style={styles.options}
      >
        <Text variant="footnote" color="secondary">
          •••
        </Text>
      </Touchable>
    </View>
  );
}

// A button can't lie inside another, so this one floats over a gap in the row.
const styles = StyleSheet.create({
  gap: { width: space.xl },
  options: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
