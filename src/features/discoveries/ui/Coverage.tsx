import { StyleSheet, View } from 'react-native';
import { Section } from '../../../design/Section';
import { Text } from '../../../design/Text';
import { space } from '../../../design/theme';
import { Touchable } from '../../../design/Touchable';
import { useAction } from '../../../design/useAction';
import { counted } from '../../../text/format';
import { useFeatures, useStored } from '../../../useFeatures';
import { GetAreaButton } from '../../areas/ui/GetAreaButton';
import { useCountNear, useVicinity } from './queries';

const COPYRIGHT = 'https://www.openstreetmap.org/copyright';

/** Offers the walker's area. Screens put it up front where no place is near, and at the end otherwise. */
export function AreaOffer({ when }: { when: 'none near' | 'some near' }) {
  const point = useVicinity();
  const count = useCountNear().data;
  if (!point || count == null || (count === 0) !== (when === 'none near')) return null;
  return <GetAreaButton point={point} />;
}

/** Says where the app has places, since that is far from everywhere. */
export function Coverage() {
  const { discoveries, system } = useFeatures();
  const areas = useStored({ key: ['coverage'], topics: [], read: discoveries.coverage }).data;
  const credit = useAction(() => system.openUrl(COPYRIGHT));
  if (!areas) return null;
  const total = areas.reduce((sum, area) => sum + area.places, 0);
  const names = areas
    .map((area) => area.name)
    .join(', ')
    .replace(/, ([^,]+)$/, ' and $1');
  return (
    <Section title="Where there are discoveries" padded>
      <Text variant="footnote">
        {`The app comes with ${counted(total, 'place')}, in parts of ${names}. For anywhere else, download the area once, free of charge.`}
      </Text>
      <AreaOffer when="some near" />
      <View style={styles.credit}>
        <Touchable role="link" onPress={() => credit.run()} style={styles.link}>
          <Text variant="footnote" color="accent">
            © OpenStreetMap contributors
          </Text>
        </Touchable>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  credit: { marginVertical: -space.m },
  link: { justifyContent: 'center' },
});
