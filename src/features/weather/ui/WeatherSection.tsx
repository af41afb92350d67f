import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../design/Icon';
import { Row } from '../../../design/Row';
import { Section } from '../../../design/Section';
import { Stat } from '../../../design/Stat';
import { Text } from '../../../design/Text';
import { space, useScheme } from '../../../design/theme';
import { Touchable } from '../../../design/Touchable';
import { useAction } from '../../../design/useAction';
import { useFeatures, useLive, useStored } from '../../../useFeatures';
import type { Walk } from '../../walks/walk';
import { describeWeather } from '../describeWeather';
import type { WeatherRecord } from '../weather';

const ICONS = {
  clear: 'sun',
  cloudy: 'cloud',
  rain: 'rain',
  snow: 'snow',
  fog: 'fog',
  wind: 'wind',
  other: 'thermometer',
} as const;

function Credit() {
  const { weatherProvider, system } = useFeatures();
  const scheme = useScheme();
  const open = useAction((url: string) => system.openUrl(url));
  const credit = useStored({
    key: ['weather-credit'],
    topics: ['weather'],
    read: async () => (await weatherProvider?.credit?.()) ?? null,
  }).data;
  if (!credit) return null;
  return (
    <Touchable
      role="link"
      aria-label={`${credit.name}: data sources`}
      onPress={() => open.run(credit.legalUrl)}
      style={styles.credit}
    >
      {credit.markUrls ? (
        <Image
          source={credit.markUrls[scheme]}
          contentFit="contain"
          contentPosition="right"
          style={styles.mark}
        />
      ) : (
        <Text variant="label">{credit.name}</Text>
      )}
      <Text variant="caption" color="info">
        Data sources
      </Text>
    </Touchable>
  );
}

function Reading({ record }: { record: WeatherRecord }) {
  const { temperature, sky } = describeWeather(record, useLive(useFeatures().settings).units);
  const tone = record.condition === 'clear' ? 'earned' : 'info';
  return (
    <View style={styles.reading}>
      <IconTile name={ICONS[record.condition]} tone={tone} size={44} />
      <View style={styles.figure}>
        <Stat label={sky} value={temperature} />
      </View>
      {record.origin === 'provider' && <Credit />}
    </View>
  );
}

function Due() {
  const stalled = useLive(useFeatures().weather.stalled);
  if (!stalled) return <Row icon="cloud" tone="info" title="Getting the weather…" />;
  return (
    <Row
      icon="clock"
      tone="info"
      title="Waiting for connection"
      detail="The app keeps trying for 48 hours after the walk."
    />
  );
}

export function WeatherSection({ walk }: { walk: Walk }) {
  const { weather } = useFeatures();
  const { data: status, isPending } = useStored({
    key: ['weather', walk.id],
    topics: ['weather', 'walks'],
    read: () => weather.status(walk.id),
  });
  if (isPending) return null;
  return (
    <Section title="Weather">
      {typeof status === 'object' ? (
        <Reading record={status} />
      ) : status === 'due' ? (
        <Due />
      ) : (
        <Row icon="cloud" tone="info" title="Weather unavailable" />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  reading: { flexDirection: 'row', alignItems: 'center', gap: space.m, padding: space.l },
  figure: { flex: 1 },
  credit: { alignItems: 'flex-end', justifyContent: 'center', gap: 2 },
  mark: { width: 80, height: 14 },
});
