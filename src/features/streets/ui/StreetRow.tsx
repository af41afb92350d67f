import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../design/Icon';
import { ask } from '../../../design/overlays';
import { Row } from '../../../design/Row';
import { space } from '../../../design/theme';
import { Touchable } from '../../../design/Touchable';
import { useAction } from '../../../design/useAction';
import { boundsOf } from '../../../geo/coordinates';
import { formatDistance } from '../../../text/format';
import { useFeatures, useLive } from '../../../useFeatures';
import { showOnMap } from '../../map/ui/showOnMap';
import type { NearbyStreet } from '../streets';
import { ProgressRing } from './ProgressRing';
import { leftWords } from './streetWords';

export function StreetRow({ street }: { street: NearbyStreet }) {
  const { streets, settings } = useFeatures();
  const { units } = useLive(settings);
  const { name, distanceM, walkedM, lengthM } = street;

  const show = useAction(async () => {
    const paths = await streets.stretchesLeft(street.street);
    const sight = boundsOf(paths.flat());
    if (sight)
      showOnMap({ sight, highlight: { title: `${name} · ${leftWords(street, units)}`, paths } });
  });

  const block = useAction(async () => {
    const sure = await ask({
      title: name,
      message:
        'If it is private, closed or unsafe, leave it out of the map and the counts. You can put it back at the end of this list.',
      choices: [{ value: true, label: 'Can’t be walked' }],
    });
    const point = sure && (await streets.stretchesLeft(street.street))[0]?.[0];
    if (point) await streets.block({ name, ...point });
  });

  return (
    <View>
      <Row
        leading={<ProgressRing icon="street" fraction={walkedM / lengthM} size={32} />}
        title={name}
        detail={`${leftWords(street, units)} · ${formatDistance(distanceM, units)} away`}
        trailing={<View style={styles.gap} />}
        onPress={show.run}
      />
      <Touchable
        aria-label={`Can’t be walked: ${name}`}
        onPress={() => block.run()}
        style={styles.block}
      >
        <Icon name="blocked" size={20} color="secondary" />
      </Touchable>
    </View>
  );
}

// A button can't lie inside another, so this one floats over a gap in the row.
const styles = StyleSheet.create({
  gap: { width: space.xl },
  block: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
