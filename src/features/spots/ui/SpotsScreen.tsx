import { router } from 'expo-router';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from '../../../design/Button';
import { Screen } from '../../../design/Screen';
import { Empty, Loaded } from '../../../design/States';
import { Text } from '../../../design/Text';
import { radius, space, useColors } from '../../../design/theme';
import { Touchable } from '../../../design/Touchable';
import { useFeatures, useStored } from '../../../useFeatures';
import { ProGate } from '../../pro/ui/ProGate';
import { RenewBanner } from '../../pro/ui/RenewBanner';
import { useIsPro } from '../../pro/ui/useIsPro';
import { useDayOf } from '../../shell/ui/useDayOf';
import type { Spot } from '../spot';
import { topics, usePhotoUri } from './queries';
import { SpotPicture } from './SpotPicture';

const pinHere = { label: 'Pin a spot here', onPress: () => router.push('/spot/new') };

function SpotCard({ spot }: { spot: Spot }) {
  const dayOf = useDayOf();
  return (
    <View style={styles.slot}>
      <Touchable
        onPress={() => router.push(`/spot/${spot.id}`)}
        style={[styles.card, { backgroundColor: useColors().card }]}
      >
        <SpotPicture uri={usePhotoUri(spot)} iconSize={44} style={styles.picture} />
        <View style={styles.words}>
          <Text variant="headline" numberOfLines={2}>
            {spot.title}
          </Text>
          <Text variant="footnote" color="secondary">
            {dayOf(spot.createdAt)}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

export function SpotsScreen() {
  const isPro = useIsPro();
  const query = useStored({ key: ['spots', 'all'], topics, read: useFeatures().spots.list });
  const paddingBottom = useSafeAreaInsets().bottom + space.xl;
  return (
    <ProGate feature="spots" holdsData={query.isPending ? null : query.data?.length !== 0}>
      <Screen
        title="Spots"
        scroll={false}
        action={isPro && !!query.data?.length && <IconButton icon="plus" {...pinHere} />}
      >
        <FlatList
          data={query.data}
          numColumns={2}
          renderItem={({ item }) => <SpotCard spot={item} />}
          contentContainerStyle={[styles.list, { paddingBottom }]}
          ListHeaderComponent={isPro ? null : RenewBanner}
          ListHeaderComponentStyle={styles.banner}
          ListEmptyComponent={
            <Loaded query={query}>
              {() => (
                <Empty
                  icon="pin"
                  title="No spots yet"
                  message="During a walk, tap the pin to keep a bench, a view or a bakery on your map."
                >
                  <Button look="tinted" small {...pinHere} />
                </Empty>
              )}
            </Loaded>
          }
        />
      </Screen>
    </ProGate>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: space.l - space.m / 2 },
  banner: { padding: space.m / 2 },
  slot: { width: '50%', padding: space.m / 2 },
  card: { flexGrow: 1, borderRadius: radius.card, overflow: 'hidden' },
  picture: { aspectRatio: 1 },
  words: { padding: space.m, gap: 2 },
});
