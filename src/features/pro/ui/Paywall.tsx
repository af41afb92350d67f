import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { Fragment, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../design/Banner';
import { Button } from '../../../design/Button';
import { IconTile } from '../../../design/Icon';
import { toast } from '../../../design/overlays';
import { goBack, Screen } from '../../../design/Screen';
import { Section } from '../../../design/Section';
import { Loading } from '../../../design/States';
import { Text } from '../../../design/Text';
import { space } from '../../../design/theme';
import { useAction } from '../../../design/useAction';
import { messageOf } from '../../../text/messageOf';
import { useFeatures, useLive } from '../../../useFeatures';
import { AreaOffer, Coverage } from '../../discoveries/ui/Coverage';
import { usePlacesNearYou } from '../../discoveries/ui/queries';
import { Panorama } from './Panorama';
import { PlanPicker } from './PlanPicker';
import { PRO_FEATURES, type ProFeature } from './proFeatures';
import { UnconfirmedBanner } from './RenewBanner';
import { useIsPro } from './useIsPro';
import { useRestore } from './useRestore';

function Pitch({ feature }: { feature?: ProFeature }) {
  const nearYou = usePlacesNearYou();
  return (
    <Section>
      <Panorama height={116} />
      <View style={styles.pitch}>
        <Text role="heading" aria-level={2} variant="title">
          {feature
            ? `Unlock ${PRO_FEATURES[feature].title} with Pro`
            : 'More to find on every walk'}
        </Text>
        {Object.entries(PRO_FEATURES).map(([name, { title, icon, tone, pitch }]) => (
          <Fragment key={name}>
            <View style={styles.feature}>
              <IconTile name={icon} tone={tone} size={36} />
              <View style={styles.words}>
                <Text variant="headline">{title}</Text>
                <Text variant="footnote" color="secondary">
                  {pitch}
                </Text>
                {name === 'discoveries' && <Text variant="label">{nearYou}</Text>}
              </View>
            </View>
            {name === 'discoveries' && <AreaOffer when="none near" />}
          </Fragment>
        ))}
      </View>
    </Section>
  );
}

/** Stands in for a locked screen, which takes its place once Pro is bought. */
export function Paywall({ feature }: { feature?: ProFeature }) {
  const { pro, entitlements, network, haptics } = useFeatures();
  const unconfirmed = useLive(pro.standing) === 'unconfirmed';
  const offerings = useQuery({
    queryKey: ['offerings', useLive(network.online)],
    queryFn: async () => (await entitlements?.offerings()) ?? [],
    staleTime: 0,
  });
  const [chosenId, setChosenId] = useState<string>();
  const chosen = offerings.data?.find(({ id }) => id === chosenId) ?? offerings.data?.[0];
  const restore = useRestore();
  const purchase = useAction(async (id: string) => {
    if (!(await pro.purchase(id))) return;
    haptics.success();
    toast('Welcome to Pro.');
  });

  const footer = entitlements && (
    <View>
      <Button
        label={chosen ? `Subscribe for ${chosen.price} a ${chosen.period}` : 'Subscribe'}
        disabled={!chosen || restore.busy}
        busy={purchase.busy}
        onPress={() => chosen && purchase.run(chosen.id)}
      />
      <Button
        label="Restore"
        look="plain"
        small
        disabled={purchase.busy}
        busy={restore.busy}
        onPress={restore.run}
      />
    </View>
  );

  return (
    <Screen title="Get Pro" footer={footer}>
      {unconfirmed && <UnconfirmedBanner />}
      {!entitlements && (
        <Banner
          icon="info"
          title="This build sells nothing"
          message="It has no store, so Pro can’t be bought or restored in it."
        />
      )}
      {offerings.isError && !unconfirmed && (
        <Banner
          icon="warning"
          tone="danger"
          title="Prices didn’t load"
          message={messageOf(offerings.error)}
          action={{ label: 'Try again', onPress: () => void offerings.refetch() }}
        />
      )}
      <Pitch feature={feature} />
      {offerings.isPending && <Loading />}
      {offerings.data && chosen && (
        <PlanPicker
          offerings={offerings.data}
          chosen={chosen}
          onChoose={({ id }) => setChosenId(id)}
        />
      )}
      <Text variant="footnote" color="secondary" centred>
        {`The map, your walks, steps and photos are free for good. ${entitlements?.terms ?? ''}`}
      </Text>
      <Coverage />
    </Screen>
  );
}

export function PaywallScreen() {
  const isPro = useIsPro();
  const inFront = useIsFocused();
  useEffect(() => {
    if (isPro && inFront) goBack();
  }, [isPro, inFront]);
  return <Paywall />;
}

const styles = StyleSheet.create({
  pitch: { padding: space.l, gap: space.m },
  feature: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flex: 1 },
});
