import type { Services } from '../../src/services/services';

export function pedometerStandIn(_world: object) {
  return {} as NonNullable<Services['pedometer']>;
}
