import type { Services } from '../../src/services/services';

export function clipboardStandIn(_world: object) {
  return {} as NonNullable<Services['clipboard']>;
}
