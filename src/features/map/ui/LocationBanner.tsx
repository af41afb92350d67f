import { Banner } from '../../../design/Banner';
import { useAction } from '../../../design/useAction';
import { useFeatures, useLive } from '../../../useFeatures';

const WORDS = {
  undetermined: {
    title: 'Turn on location',
    message: 'Walks clear the fog only where the app can follow them.',
    label: 'Allow location',
  },
  denied: {
    title: 'Turn on location',
    message: 'Walks clear the fog only where the app can follow them.',
    label: 'Open Settings',
  },
  off: {
    title: 'Turn on location',
    message: 'Location Services are off for the whole phone, under Privacy & Security.',
    label: 'Open Settings',
  },
  approximate: {
    title: 'Turn on Precise Location',
    message: 'An approximate position can’t tell one street from the next.',
    label: 'Open Settings',
  },
};

export function LocationBanner() {
  const { whereabouts } = useFeatures();
  const access = useLive(whereabouts.access);
  const request = useAction(() => whereabouts.requestAccess());
  if (access === null || access === 'granted') return null;
  const { label, ...words } = WORDS[access];
  return <Banner icon="locate" {...words} action={{ label, onPress: request.run }} />;
}
