import type { Services } from '../../src/services/services';

export function liveActivityStandIn(_world: object) {
  return {} as NonNullable<Services['liveActivity']>;
}
