import { useMemo, type PropsWithChildren } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createLive } from '../../../src/live/live';
import { useSimulator, useValue } from '../simulator/simulator';
import { MODELS } from './models';

const phoneSized = matchMedia('(width < 480px)');
const windowIsPhone = createLive(phoneSized.matches);
phoneSized.addEventListener('change', ({ matches }) => windowIsPhone.set(matches));

/** In a window as small as a phone, the app is `bare`: it fills the window, with no frame. */
export function useScreen() {
  const model = MODELS[useValue(useSimulator().model)];
  const bare = useValue(windowIsPhone);
  return { ...model, bare, ...(bare && { corner: 0, top: 0, bottom: 0 }) };
}

export function SafeArea({ children }: PropsWithChildren) {
  const { top, bottom } = useScreen();
  const insets = useMemo(() => ({ top, bottom, left: 0, right: 0 }), [top, bottom]);
  return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
}
