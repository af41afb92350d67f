import type { Services } from '../../../src/services/services';

export function nodeBundledData(_world: object) {
  return {} as NonNullable<Services['bundledData']>;
}
