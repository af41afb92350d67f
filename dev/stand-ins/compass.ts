import type { Services } from '../../src/services/services';

export function compassStandIn(_world: object) {
  return {} as NonNullable<Services['compass']>;
}
