import { StyleSheet, View } from 'react-native';
import { Button } from '../../../design/Button';
import { Screen } from '../../../design/Screen';
import { Section } from '../../../design/Section';
import { Empty, Loaded } from '../../../design/States';
import { Text } from '../../../design/Text';
import { space } from '../../../design/theme';
import { formatDate, formatTime } from '../../../text/format';
import { goToMap } from '../../map/ui/showOnMap';
import { WalkPhotos } from '../../media/ui/WalkPhotos';
import { ProGate } from '../../pro/ui/ProGate';
import { useTownName } from '../../walks/ui/queries';
import { RouteMap } from '../../walks/ui/RouteMap';
import { WalkCard } from '../../walks/ui/WalkCard';
import type { Walk } from '../../walks/walk';
import { useYearAgo } from './useYearAgo';

/** Each map is a heavy native view, so a day of many walks shows the rest as cards alone. */
const MOST_MAPS = 3;

function Memory({ walk, withMap }: { walk: Walk; withMap: boolean }) {
  const facts = [formatTime(walk.startedAt, walk.utcOffsetMin), useTownName(walk)];
  return (
    <Section title={facts.filter(Boolean).join(' · ')}>
      {withMap && <RouteMap walk={walk} style={styles.map} />}
      <WalkCard walk={walk} />
      <WalkPhotos walk={walk} />
    </Section>
  );
}

export function OnThisDayScreen() {
  const { dates, query } = useYearAgo();
  return (
    <ProGate feature="on-this-day">
      <Screen title="On this day">
        <Loaded query={query}>
          {(walks) =>
            walks.length === 0 ? (
              <Empty
                icon="calendar"
                title="Nothing on this day last year."
                message="Take a walk today, and it will be waiting here next year."
              >
                <Button label="Open the map" look="tinted" small onPress={goToMap} />
              </Empty>
            ) : (
              <>
                <View style={styles.heading}>
                  <Text role="heading" aria-level={2} variant="largeTitle">
                    A year ago today
                  </Text>
                  <Text color="secondary">
                    {formatDate(dates.from, 'full') +
                      (dates.to === dates.from ? '' : ', and the leap day after it')}
                  </Text>
                </View>
                {walks.map((walk, index) => (
                  <Memory key={walk.id} walk={walk} withMap={index < MOST_MAPS} />
                ))}
              </>
            )
          }
        </Loaded>
      </Screen>
    </ProGate>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.xs },
  map: { height: 240 },
});
