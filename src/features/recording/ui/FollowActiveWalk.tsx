import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useFeatures, useLive } from '../../../useFeatures';

/** Opens a walk once, however it began: from the Map, on the watch, or before a kill. */
export function FollowActiveWalk() {
  const { active } = useFeatures().recorder;
  const walkId = useLive(
    useMemo(
      () => ({
        get: () => active.get()?.id,
        subscribe: (listener) => active.subscribe((walk) => listener(walk?.id)),
      }),
      [active],
    ),
  );
  const pathname = usePathname();
  const open = useEffectEvent(() => pathname !== '/active' && router.navigate('/active'));
  useEffect(() => {
    if (walkId) open();
  }, [walkId]);
  return null;
}
