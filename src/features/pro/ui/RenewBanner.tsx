import { router } from 'expo-router';
import { Banner } from '../../../design/Banner';
import { useAction } from '../../../design/useAction';
import { useFeatures, useLive } from '../../../useFeatures';

export function UnconfirmedBanner() {
  const check = useAction(useFeatures().pro.check);
  return (
    <Banner
      icon="refresh"
      title="Connect to confirm Pro"
      message="Your subscription couldn’t be checked for 7 days. Pro comes back as soon as it can be."
      action={{ label: 'Check again', onPress: check.run }}
    />
  );
}

/** Heads a Pro screen that is open read-only. */
export function RenewBanner() {
  const standing = useLive(useFeatures().pro.standing);
  if (standing === 'pro') return null;
  if (standing === 'unconfirmed') return <UnconfirmedBanner />;
  return (
    <Banner
      icon="lock"
      tone="earned"
      title={standing === 'lapsed' ? 'Pro has ended' : 'Pro isn’t active'}
      message="Everything here is still yours. Renew to add more."
      action={{ label: 'Renew Pro', onPress: () => router.push('/paywall') }}
    />
  );
}
