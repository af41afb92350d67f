import type { Services } from '../../services/services';
import { httpTileSource, OPEN_FREE_MAP } from './httpTileSource';

export function tileServices(): Pick<Services, 'tileSource'> {
  return { tileSource: httpTileSource(fetch, process.env.EXPO_PUBLIC_TILES_URL || OPEN_FREE_MAP) };
}
