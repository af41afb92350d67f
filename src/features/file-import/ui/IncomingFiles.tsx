import { router, useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';
import { useFeatures, useLive } from '../../../useFeatures';

/** Opens Import whenever another app hands this one a file. */
export function IncomingFiles() {
  const arrivals = useLive(useFeatures().fileImport.arrivals);
  const navigation = useNavigationContainerRef();
  useEffect(() => {
    if (arrivals === 0) return;
    const show = () => router.navigate('/import');
    if (navigation.isReady()) return show();
    return navigation.addListener('ready', show);
  }, [arrivals, navigation]);
  return null;
}
