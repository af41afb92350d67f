import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button } from '../../../design/Button';
import { Row } from '../../../design/Row';
import { Screen } from '../../../design/Screen';
import { Section } from '../../../design/Section';
import { Empty, Loaded } from '../../../design/States';
import { useAction } from '../../../design/useAction';
import type { LatLon } from '../../../geo/coordinates';
import { pointSchema } from '../../../geo/pointSchema';
import { useFeatures, useLive } from '../../../useFeatures';
import { GetAreaButton } from '../../areas/ui/GetAreaButton';
import { useAreaAt } from '../../areas/ui/queries';
import { TILE_CREDIT } from '../../areas/ui/useGetArea';
import { goToMap } from '../../map/ui/showOnMap';
import type { Home } from '../home';
import { AroundHome } from './AroundHome';
import { useBlockedStreets, useHome, useNearestStreets } from './queries';
import { StreetRow } from './StreetRow';

function LeftOut() {
  const blocked = useBlockedStreets();
  const unblock = useAction(useFeatures().streets.unblock);
  if (blocked.length === 0) return null;
  return (
    <Section title="Left out">
      {blocked.map(({ id, name }) => (
        <Row
          key={id}
          title={name}
          trailing={<Button label="Put back" look="tinted" small onPress={() => unblock.run(id)} />}
        />
      ))}
    </Section>
  );
}

function StreetsNear({ point, home }: { point: LatLon; home: Home | null }) {
  const nearest = useNearestStreets(point);
  const stored = useAreaAt(point).data?.stored;
  return (
    <Loaded query={nearest}>
      {(streets) =>
        streets.length === 0 && !stored ? (
          <Empty
            icon="street"
            title="See the streets you have missed"
            message="Get this area’s streets once, and every walk ticks them off, earlier ones too."
          >
            <GetAreaButton point={point} />
          </Empty>
        ) : (
          <>
            <GetAreaButton point={point} />
            <AroundHome home={home} />
            <Section
              title="Nearest unfinished"
              footnote={`A street is finished once you have walked along 90% of it. ${TILE_CREDIT}`}
            >
              {streets.length === 0 && (
                <Row icon="check" title="Nothing is left to walk near here" />
              )}
              {streets.map((street) => (
                <StreetRow key={street.street} street={street} />
              ))}
            </Section>
          </>
        )
      }
    </Loaded>
  );
}

export function StreetsScreen() {
  const { lat, lon } = useLocalSearchParams();
  const asked = pointSchema.safeParse({ lat: Number(lat), lon: Number(lon) }).data;
  const home = useHome();
  // The first position only, so that the list doesn't reorder under a thumb.
  const position = useLive(useFeatures().whereabouts.position);
  const [walker, setWalker] = useState(position);
  if (position && !walker) setWalker(position);

  const point = asked ?? walker ?? home.data;
  return (
    <Screen title="Streets">
      <Loaded query={home}>
        {(found) =>
          point ? (
            <StreetsNear point={point} home={found} />
          ) : (
            <Empty
              icon="street"
              title="Where do you walk?"
              message="Find your town on the map, and turn on Missed streets there."
            >
              <Button label="Open the map" look="tinted" onPress={goToMap} />
            </Empty>
          )
        }
      </Loaded>
      <LeftOut />
    </Screen>
  );
}
