import type { PropsWithChildren } from 'react';
import { Screen } from '../../../design/Screen';
import { Loading } from '../../../design/States';
import { useFeatures, useLive } from '../../../useFeatures';
import { accessFor } from '../entitlement';
import { Paywall } from './Paywall';
import { PRO_FEATURES, type ProFeature } from './proFeatures';

interface Props {
  feature: ProFeature;
  /** Whether the screen shows something that the user made or earned. Null while that loads. */
  holdsData?: boolean | null;
}

/** Wraps each Pro screen, so that a link meets the same gate as a tap. */
export function ProGate({ feature, holdsData = false, children }: PropsWithChildren<Props>) {
  const { pro } = useFeatures();
  const standing = useLive(pro.standing);
  const confirming = useLive(pro.checking) && standing === 'unconfirmed';
  if (accessFor(standing, !!holdsData) !== 'paywall') return children;
  if (holdsData !== null && !confirming) return <Paywall feature={feature} />;
  return (
    <Screen title={PRO_FEATURES[feature].title}>
      <Loading />
    </Screen>
  );
}
