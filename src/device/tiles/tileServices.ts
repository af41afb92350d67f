import type { Services } from '../../services/services';

export function tileServices() {
  return {} as Pick<Services, 'tileSource'>;
}
