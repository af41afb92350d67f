import type { Services } from '../../services/services';

export function cloudServices() {
  return {} as Pick<Services, 'cloudStore'>;
}
