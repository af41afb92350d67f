import { router } from 'expo-router';
import { useMemo } from 'react';
import { showSheet } from '../../../design/overlays';
import { Row } from '../../../design/Row';
import { Section } from '../../../design/Section';
import type { Viewport } from '../../../geo/coordinates';
import { groupPins } from '../../../geo/pinGroups';
import type { MapMarker } from '../../../services/mapView';
import { counted } from '../../../text/format';
import { useFeatures, useStored } from '../../../useFeatures';
import type { Spot } from '../spot';
import { topics, usePhotoUri } from './queries';
import { SpotPin } from './SpotPin';

const PIN_SPACING = 48;
const LISTED = 8;

function Pin({ spot, ...props }: { spot: Spot; count: number; onLoad: () => void }) {
  return <SpotPin photoUri={usePhotoUri(spot)} {...props} />;
}

async function chooseAmong(group: Spot[]) {
  const address = await showSheet<string>(`${counted(group.length, 'spot')} here`, (close) => (
    <Section>
      {group.slice(0, LISTED).map(({ id, title }) => (
        <Row key={id} icon="pin" title={title} onPress={() => close(`/spot/${id}`)} />
      ))}
      {group.length > LISTED && (
        <Row icon="cells" title="All spots" onPress={() => close('/spots')} />
      )}
    </Section>
  ));
  if (address) router.push(address);
}

function markerOf(group: [Spot, ...Spot[]]): MapMarker {
  const [spot] = group;
  const alone = group.length === 1;
  return {
    id: `spot ${spot.id} ${spot.photoRef} ${group.length}`,
    lat: spot.lat,
    lon: spot.lon,
    label: alone ? `Spot: ${spot.title}` : counted(group.length, 'spot'),
    anchor: 'bottom',
    render: (onLoad) => <Pin spot={spot} count={group.length} onLoad={onLoad} />,
    onPress: () => (alone ? router.push(`/spot/${spot.id}`) : void chooseAmong(group)),
  };
}

export function useSpotMarkers(viewport: Viewport | null): readonly MapMarker[] {
  const { spots } = useFeatures();
  const inView = useStored({
    key: ['spots', 'within', viewport?.bounds],
    topics,
    read: () => spots.within(viewport!.bounds),
    enabled: viewport !== null,
    keepPrevious: true,
  }).data;
  const zoom = viewport?.zoom ?? 0;
  return useMemo(() => groupPins(inView ?? [], zoom, PIN_SPACING).map(markerOf), [inView, zoom]);
}
