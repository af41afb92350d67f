import type { Services } from '../../services/services';

export function healthServices() {
  return {} as Pick<Services, 'healthStore' | 'pedometer'>;
}
