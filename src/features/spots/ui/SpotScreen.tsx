import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../design/Button';
import { ask } from '../../../design/overlays';
import { goBack, Screen } from '../../../design/Screen';
import { Section } from '../../../design/Section';
import { Empty, Loaded } from '../../../design/States';
import { Text } from '../../../design/Text';
import { radius, space } from '../../../design/theme';
import { useAction } from '../../../design/useAction';
import { useFeatures } from '../../../useFeatures';
import { goToMap, showOnMap } from '../../map/ui/showOnMap';
import { ProGate } from '../../pro/ui/ProGate';
import { RenewBanner } from '../../pro/ui/RenewBanner';
import { useIsPro } from '../../pro/ui/useIsPro';
import { useDayOf } from '../../shell/ui/useDayOf';
import { OpenWalkButton } from '../../walks/ui/OpenWalkButton';
import type { OpenedSpot } from '../spots';
import { useSpot } from './queries';
import { SpotEditor } from './SpotEditor';
import { SpotMap } from './SpotMap';
import { SpotPicture } from './SpotPicture';

function Details({ spot }: { spot: OpenedSpot }) {
  const { spots } = useFeatures();
  const dayOf = useDayOf();
  const { lat, lon } = spot;
  const remove = useAction(async () => {
    const confirmed = await ask({
      title: 'Delete this spot?',
      message: 'Its note and the app’s copy of its photo go with it.',
      choices: [{ value: true, label: 'Delete', look: 'danger' }],
    });
    if (!confirmed) return;
    await spots.delete(spot.id);
    goBack();
  });

  return (
    <>
      <RenewBanner />
      {spot.photoUri && <SpotPicture uri={spot.photoUri} style={styles.photo} />}
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant="title">
          {spot.title}
        </Text>
        <Text variant="footnote" color="secondary">{`Pinned ${dayOf(spot.createdAt)}`}</Text>
        {!!spot.note && <Text selectable>{spot.note}</Text>}
      </View>
      <Section>
        <SpotMap key={`${lat} ${lon}`} at={spot} />
      </Section>
      <View style={styles.actions}>
        <Button
          label="Show on map"
          icon="map"
          look="tinted"
          small
          onPress={() => showOnMap({ sight: { lat, lon, zoom: 18 } })}
        />
        {spot.walkId && <OpenWalkButton walkId={spot.walkId} />}
        <Button label="Delete spot" icon="trash" look="danger" small onPress={remove.run} />
      </View>
    </>
  );
}

export function SpotScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSpot(id);
  const edit = useIsPro() && query.data && (
    <IconButton icon="pencil" label="Edit" onPress={() => router.push(`/spot/${id}/edit`)} />
  );
  return (
    <ProGate feature="spots" holdsData={query.isPending ? null : query.data !== null}>
      <Screen title="Spot" action={edit}>
        <Loaded query={query}>
          {(spot) =>
            spot ? (
              <Details spot={spot} />
            ) : (
              <Empty
                icon="pin"
                title="This spot is gone"
                message="It was deleted, here or on another device."
              >
                <Button label="Open the map" onPress={goToMap} />
              </Empty>
            )
          }
        </Loaded>
      </Screen>
    </ProGate>
  );
}

export function EditSpotScreen() {
  const { spots } = useFeatures();
  const stored = useSpot(useLocalSearchParams<{ id: string }>().id).data;
  // Held, so that a sync can't take the editor away while the user types.
  const [spot, hold] = useState(stored);
  if (!spot && stored) hold(stored);
  if (!spot) return <SpotScreen />;

  const { title, note, photoUri, lat, lon } = spot;
  const initial = { title, note: note ?? '', photoUri, lat, lon };
  return (
    <SpotEditor spotId={spot.id} initial={initial} save={(draft) => spots.edit(spot, draft)} />
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3, borderRadius: radius.card },
  words: { gap: space.xs, paddingHorizontal: space.xs },
  actions: { gap: space.s },
});
