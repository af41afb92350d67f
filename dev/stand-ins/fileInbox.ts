import type { Services } from '../../src/services/services';

export function fileInboxStandIn(_world: object) {
  return {} as NonNullable<Services['fileInbox']>;
}
