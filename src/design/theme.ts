import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { createLive } from '../live/live';
import { palettes, type Scheme } from './palette';

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const radius = { s: 10, m: 14, card: 22, sheet: 30, capsule: 999 };
export const TOUCH = 44;
export const floating = { boxShadow: '0 6px 20px rgba(12, 24, 32, 0.18)' };

const systemScheme = (): Scheme => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

// In a browser `useColorScheme` keeps a copy in each component, and the copies can disagree.
const scheme = createLive(systemScheme());
Appearance.addChangeListener(() => scheme.set(systemScheme()));

export function useScheme(): Scheme {
  return useSyncExternalStore(scheme.subscribe, scheme.get);
}

export function useColors() {
  return palettes[useScheme()];
}
