import type { Services } from '../../src/services/services';

export function healthStoreStandIn(_world: object) {
  return {} as NonNullable<Services['healthStore']>;
}
