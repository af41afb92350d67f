import type { Services } from '../../services/services';

export function placeServices() {
  return {} as Pick<Services, 'bundledData' | 'compass'>;
}
