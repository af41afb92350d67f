import { createLive } from '../../../src/live/live';
import type { Scenario, TabName } from '../simulator/subject';

/** The panel's own state, which outlasts a reset but not the browser's tab. */
function keptInTab<T extends string>(key: string, initial: T) {
  const live = createLive((sessionStorage.getItem(key) as T | null) ?? initial);
  live.subscribe((value) => sessionStorage.setItem(key, value));
  return live;
}

export const openTab = keptInTab<TabName>('tab', 'Walker');
export const drawer = keptInTab<'open' | 'closed'>('drawer', 'closed');
export const hintedScenario = keptInTab<Scenario['id']>('hint', '');
