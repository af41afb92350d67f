import type { Services } from '../../services/services';

export function wristServices() {
  return {} as Pick<Services, 'watchLink' | 'liveActivity'>;
}
