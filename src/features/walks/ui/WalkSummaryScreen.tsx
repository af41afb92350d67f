import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../design/Banner';
import { Button, IconButton } from '../../../design/Button';
import { Screen } from '../../../design/Screen';
import { Section } from '../../../design/Section';
import { Stat, Stats } from '../../../design/Stat';
import { Empty, Loaded } from '../../../design/States';
import { Text } from '../../../design/Text';
import { space } from '../../../design/theme';
import { useAction } from '../../../design/useAction';
import {
  counted,
  formatCount,
  formatDate,
  formatDistance,
  formatPace,
  formatStopwatch,
  formatTime,
} from '../../../text/format';
import { useFeatures, useLive } from '../../../useFeatures';
import { EarnedBadges } from '../../badges/ui/EarnedBadges';
import { CollectedDiscoveries } from '../../discoveries/ui/CollectedDiscoveries';
import { HeartRateSection } from '../../heart-rate/ui/HeartRateSection';
import { goToMap, showOnMap } from '../../map/ui/showOnMap';
import { MediaStrip } from '../../media/ui/MediaStrip';
import { FinishedStreets } from '../../streets/ui/FinishedStreets';
import { WeatherSection } from '../../weather/ui/WeatherSection';
import type { Walk } from '../walk';
import { walkTitle } from '../walkTitle';
import { useTownName, useTrack, useWalk } from './queries';
import { RouteMap } from './RouteMap';
import { WalkActions } from './WalkActions';

const SOURCES = { app: null, watch: 'Apple Watch', imported: 'Imported' };

function VehicleNote({ walk }: { walk: Walk }) {
  const { walks, settings } = useFeatures();
  const distance = formatDistance(walk.vehicleM, useLive(settings).units);
  const toggle = useAction(() => walks.setCountVehicle(walk.id, !walk.countVehicle));
  return (
    <Banner
      icon="car"
      title={`${distance} at vehicle speed`}
      message={
        walk.countVehicle
          ? 'You chose to count it as walked.'
          : 'That stretch cleared no fog and added no distance.'
      }
      action={{
        label: walk.countVehicle ? 'Leave it out' : 'Count it anyway',
        onPress: toggle.run,
      }}
    />
  );
}

function Overview({ walk }: { walk: Walk }) {
  const { units } = useLive(useFeatures().settings);
  const paths = useTrack(walk.id).data?.lines;
  const { bounds } = walk;
  return (
    <Section>
      <RouteMap walk={walk} style={styles.map} />
      <View style={styles.figures}>
        <Stats>
          <Stat label="Distance" value={formatDistance(walk.distanceM, units)} />
          <Stat label="Duration" value={formatStopwatch(walk.durationS)} />
          <Stat label="Steps" value={walk.steps > 0 ? formatCount(walk.steps) : '–'} />
          <Stat
            label={`Pace /${units}`}
            value={formatPace(walk.distanceM, walk.durationS, units)}
          />
          <Stat label="New cells" value={formatCount(walk.newCells)} />
        </Stats>
        {bounds && (
          <Button
            label="Show on map"
            icon="map"
            look="tinted"
            small
            disabled={!paths}
            onPress={() =>
              showOnMap({
                sight: bounds,
                highlight: { title: walkTitle(walk), paths: paths ?? [] },
              })
            }
          />
        )}
      </View>
    </Section>
  );
}

function Summary({ walk }: { walk: Walk }) {
  const { units } = useLive(useFeatures().settings);
  const facts = [
    formatDate(walk.localDate, 'medium'),
    formatTime(walk.startedAt, walk.utcOffsetMin),
    useTownName(walk),
    SOURCES[walk.source],
  ];
  return (
    <>
      <View style={styles.heading}>
        <Text
          role="heading"
          aria-level={2}
          variant={walkTitle(walk).length > 30 ? 'title' : 'largeTitle'}
        >
          {walkTitle(walk)}
        </Text>
        <Text variant="footnote" color="secondary">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {walk.newCells > 0 && (
        <Banner
          icon="sparkle"
          tone="earned"
          title="New ground!"
          message={`${formatDistance(walk.newGroundM, units)} of new ground · ${counted(walk.newCells, 'new cell')}`}
        />
      )}
      <Overview walk={walk} />
      {walk.vehicleM > 0 && <VehicleNote walk={walk} />}
      <EarnedBadges walk={walk} />
      <MediaStrip walk={walk} />
      <CollectedDiscoveries walk={walk} />
      <FinishedStreets walk={walk} />
      <WeatherSection walk={walk} />
      <HeartRateSection walk={walk} />
      <WalkActions walk={walk} />
    </>
  );
}

export function WalkSummaryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useWalk(id);
  return (
    <Screen
      title="Walk summary"
      action={
        query.data && (
          <IconButton icon="share" label="Share" onPress={() => router.push(`/walk/${id}/share`)} />
        )
      }
    >
      <Loaded query={query}>
        {(walk) =>
          walk ? (
            <Summary walk={walk} />
          ) : (
            <Empty
              icon="route"
              title="This walk is gone"
              message="It was deleted, here or on another device."
            >
              <Button label="Open the map" onPress={goToMap} />
            </Empty>
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingHorizontal: space.xs, marginBottom: -space.xs },
  map: { height: 260 },
  figures: { padding: space.l, gap: space.l },
});
