import type { Services } from '../../src/services/services';

export function watchLinkStandIn(_world: object) {
  return {} as NonNullable<Services['watchLink']>;
}
