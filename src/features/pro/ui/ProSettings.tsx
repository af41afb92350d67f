import { router } from 'expo-router';
import { Row } from '../../../design/Row';
import { Section } from '../../../design/Section';
import { useFeatures, useLive } from '../../../useFeatures';
import { useDayOf } from '../../shell/ui/useDayOf';
import { useRestore } from './useRestore';

export function ProSettings() {
  const { pro, entitlements } = useFeatures();
  const standing = useLive(pro.standing);
  const expiresAt = useLive(pro.entitlement)?.expiresAt;
  const dayOf = useDayOf();
  const restore = useRestore();
  const detail = {
    free: entitlements ? 'Discoveries, badges, spots and recaps' : 'This build sells nothing',
    pro: expiresAt ? `Active, paid until ${dayOf(expiresAt)}` : 'Active',
    lapsed: expiresAt ? `Ended ${dayOf(expiresAt)}` : 'Ended',
    unconfirmed: 'Connect to confirm your subscription',
  }[standing];

  return (
    <Section title="Subscription">
      <Row
        icon="star"
        tone="earned"
        title={{ free: 'Get Pro', lapsed: 'Renew Pro', pro: 'Pro', unconfirmed: 'Pro' }[standing]}
        detail={detail}
        onPress={standing === 'pro' ? undefined : () => router.push('/paywall')}
      />
      {entitlements && standing !== 'pro' && (
        <Row
          icon="refresh"
          title="Restore purchase"
          disabled={restore.busy}
          onPress={restore.run}
        />
      )}
    </Section>
  );
}
