import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button } from '../../../design/Button';
import { Row } from '../../../design/Row';
import { Screen } from '../../../design/Screen';
import { Section } from '../../../design/Section';
import { Empty, Loaded } from '../../../design/States';
import { Text } from '../../../design/Text';
import { useAction } from '../../../design/useAction';
import type { LatLon } from '../../../geo/coordinates';
import { pointSchema } from '../../../geo/pointSchema';
import { greatCircleM } from '../../../geo/sphere';
import { useFeatures, useLive } from '../../../useFeatures';
import { GetAreaButton } from '../../areas/ui/GetAreaButton';
import { useAreaAt } from '../../areas/ui/queries';
import { TILE_CREDIT } from '../../areas/ui/useGetArea';
import { goToMap } from '../../map/ui/showOnMap';
import type { Home } from '../home';
import { AroundHome } from './AroundHome';
import { useBlockedStreets, useHome, useNearestStreets } from './queries';
import { StreetRow } from './StreetRow';

const SAME_SPOT_M = 100;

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

interface NearProps {
  point: LatLon;
  walker: LatLon | null;
  home: Home | null;
}

/** What the distances are measured from. */
function originOf({ point, walker, home }: NearProps) {
  const isAt = (other: LatLon | null) => other && greatCircleM(point, other) <= SAME_SPOT_M;
  if (isAt(walker)) return 'you';
  return isAt(home) ? 'home' : 'the map’s centre';
}

function StreetsNear(props: NearProps) {
  const { point, home } = props;
  const nearest = useNearestStreets(point);
  const here = useAreaAt(point).data;
  return (
    <Loaded query={nearest}>
      {(streets) =>
        here && !here.covered ? (
          <Empty
            icon="street"
            title="See the streets you have missed"
            message="Get this area’s streets once, and every walk ticks them off, earlier ones too."
          >
            <GetAreaButton point={point} />
          </Empty>
        ) : (
          <>
            <AroundHome home={home} />
            <Section
              title={`Unfinished near ${originOf(props)}`}
              footnote={`A street is finished once you have walked along 90% of it.\n${TILE_CREDIT}`}
            >
              {streets.length === 0 && (
                <Row icon="check" title="Nothing is left to walk near here" />
              )}
              {streets.map((street) => (
                <StreetRow key={street.street} street={street} />
              ))}
            </Section>
            {here?.stored === false && (
              <Section title="More streets" padded>
                <Text color="secondary">This is the edge of what you have downloaded.</Text>
                <GetAreaButton point={point} />
              </Section>
            )}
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
            <StreetsNear point={point} walker={walker} home={found} />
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
