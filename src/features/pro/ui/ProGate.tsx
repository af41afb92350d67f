import type { PropsWithChildren } from 'react';
import { Screen } from '../../../design/Screen';
import { Loading } from '../../../design/States';
import { useFeatures, useLive } from '../../../useFeatures';

export function ProGate({ children }: PropsWithChildren<{ feature: 'recaps' }>) {
  const standing = useLive(useFeatures().pro.standing);
  return standing === 'pro' ? (
    children
  ) : (
    <Screen title="Pro">
      <Loading />
    </Screen>
  );
}
