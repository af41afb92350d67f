import type { Services } from '../../src/services/services';

export function cameraStandIn(_world: object) {
  return {} as NonNullable<Services['camera']>;
}
