import type { Services } from '../../src/services/services';

export function notifierStandIn(_world: object) {
  return {} as NonNullable<Services['notifier']>;
}
