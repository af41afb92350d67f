import { computeDestinationPoint } from 'geolib';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../design/Button';
import { goBack, Screen } from '../../../design/Screen';
import { Loaded } from '../../../design/States';
import { Text } from '../../../design/Text';
import { TOUCH, useColors } from '../../../design/theme';
import { useAction } from '../../../design/useAction';
import { centreOf, type LatLon } from '../../../geo/coordinates';
import { useFeatures } from '../../../useFeatures';
import { WORLD } from '../../map/camera';
import { FogMap } from '../../map/ui/FogMap';
import { HOME_RADIUS_M } from '../streets';
import { HomePin } from './HomePin';
import { useHome } from './queries';

const NEIGHBOURHOOD_ZOOM = 13.7;

const circleAround = (centre: LatLon): LatLon[] =>
  Array.from({ length: 73 }, (_, i) => {
    const { latitude, longitude } = computeDestinationPoint(centre, HOME_RADIUS_M, i * 5);
    return { lat: latitude, lon: longitude };
  });

export function HomeScreen() {
  const { streets, whereabouts } = useFeatures();
  const color = useColors().missedStreet;
  const home = useHome();
  const [centre, setCentre] = useState<LatLon | null>(null);
  const lines = useMemo(
    () => (centre ? [{ id: 'around-home', paths: [circleAround(centre)], color, width: 2 }] : []),
    [centre, color],
  );
  const move = useAction(async (point: LatLon | null) => {
    await streets.moveHome(point);
    goBack();
  });

  const start = home.data ?? whereabouts.position.get();
  return (
    <Screen
      title="Home"
      scroll={false}
      footer={
        <>
          <Text variant="footnote" color="secondary" centred>
            Move the map until the pin is on your home.
          </Text>
          <Button
            label="Set home here"
            disabled={!centre}
            busy={move.busy}
            onPress={() => move.run(centre)}
          />
          {home.data?.chosen && (
            <Button
              label="Use where most walks start"
              look="plain"
              small
              onPress={() => move.run(null)}
            />
          )}
        </>
      }
    >
      <Loaded query={home}>
        {() => (
          <>
            <FogMap
              label="Map for choosing home"
              start={start ? { lat: start.lat, lon: start.lon, zoom: NEIGHBOURHOOD_ZOOM } : WORLD}
              lines={lines}
              onViewport={({ bounds }) => setCentre(centreOf(bounds))}
            />
            <View style={[StyleSheet.absoluteFill, styles.pin]}>
              <HomePin />
            </View>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: TOUCH,
    pointerEvents: 'none',
  },
});
