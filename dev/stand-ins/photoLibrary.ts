import type { Services } from '../../src/services/services';

export function photoLibraryStandIn(_world: object) {
  return {} as NonNullable<Services['photoLibrary']>;
}
