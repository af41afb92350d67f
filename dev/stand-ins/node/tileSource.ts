import type { Services } from '../../../src/services/services';

export function nodeTileSource(_world: object) {
  return {} as NonNullable<Services['tileSource']>;
}
