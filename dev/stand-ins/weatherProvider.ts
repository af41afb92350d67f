import type { Services } from '../../src/services/services';

export function weatherProviderStandIn(_world: object) {
  return {} as NonNullable<Services['weatherProvider']>;
}
