import type { Services } from '../../src/services/services';

export function entitlementsStandIn(_world: object) {
  return {} as NonNullable<Services['entitlements']>;
}
