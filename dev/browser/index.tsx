import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { messageOf } from '../../src/text/messageOf';
import { explain, liftCurtain } from './frame/curtain';
import { loadMapLibre } from './map/mapLibre';
import { claimStorage } from './simulator/storage';

async function boot() {
  await Promise.all([
    LoadSkiaWeb({ locateFile: (file) => `/vendor/${file}` }),
    loadMapLibre(),
    claimStorage(() =>
      explain('Already open in another tab', 'Close that tab, and the app opens here by itself.'),
    ),
  ]);
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Skia's modules read CanvasKit as they load
  const { launch } = require('./simulator/launch') as typeof import('./simulator/launch');
  await launch();
  liftCurtain();
}

boot().catch((error: unknown) => {
  console.error(error);
  explain('The simulator could not start', messageOf(error));
});
