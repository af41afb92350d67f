import type { Services } from '../../../src/services/services';

export function nodeCloudStore(_world: object) {
  return {} as NonNullable<Services['cloudStore']>;
}
