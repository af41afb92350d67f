import type { AppState } from 'react-native';
import { createLive } from '../../live/live';
import type { Lifecycle } from '../../services/system';

/**
 * An app that the user opens is `inactive` until its first frame, and again under a permission
 * dialog. Only one that the system launches to deliver fixes starts as `background`.
 */
export function appLifecycle(
  appState: Pick<typeof AppState, 'currentState' | 'addEventListener'>,
): Lifecycle {
  const foreground = createLive(appState.currentState !== 'background');
  appState.addEventListener('change', (state) => foreground.set(state !== 'background'));
  return { foreground };
}
