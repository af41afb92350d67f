import { StyleSheet, View } from 'react-native';
import { Section } from '../../../design/Section';
import { Text } from '../../../design/Text';
import { space } from '../../../design/theme';
import { Touchable } from '../../../design/Touchable';
import { useAction } from '../../../design/useAction';
import { counted } from '../../../text/format';
import { useFeatures, useStored } from '../../../useFeatures';

const COPYRIGHT = 'https://www.openstreetmap.org/copyright';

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
        {`The app comes with ${counted(total, 'place')}, in parts of ${names} only.`}
      </Text>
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
