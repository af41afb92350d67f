import type { Health } from '../health/health';
import type { Whereabouts } from '../recording/whereabouts';
import type { Settings } from '../settings/settings';
import type { Steps } from '../steps/steps';

export type OnboardingStep = 'location' | 'motion' | 'health' | 'photos';

interface Askable {
  access: { get(): string | null };
  requestAccess(): Promise<void>;
}

interface Deps {
  settings: Settings;
  whereabouts: Whereabouts;
  steps: Steps;
  health: Health | null;
  media: Askable;
}

/** Asking for what was refused earlier would leave the app for the system's settings. */
async function askOnce(feature: Askable) {
  if ((feature.access.get() ?? 'undetermined') === 'undetermined') await feature.requestAccess();
}

export function createOnboarding({ settings, whereabouts, steps, health, media }: Deps) {
  return {
    /** In the order of asking, without what this phone doesn't have. */
    steps: (): { name: OnboardingStep; allow: () => Promise<void> }[] => [
      { name: 'location', allow: () => askOnce(whereabouts) },
      ...(steps.access.get() === 'unavailable'
        ? []
        : [{ name: 'motion' as const, allow: () => askOnce(steps) }]),
      ...(health ? [{ name: 'health' as const, allow: health.connect }] : []),
      { name: 'photos', allow: () => askOnce(media) },
    ],
    finish: () => settings.update({ onboarded: true }),
  };
}
