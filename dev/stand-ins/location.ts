import type { Services } from '../../src/services/services';

export function locationStandIn(_world: object) {
  return {} as NonNullable<Services['location']>;
}
