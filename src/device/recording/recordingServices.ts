import type { Services } from '../../services/services';

export function recordingServices() {
  return {} as Pick<Services, 'location' | 'notifier'>;
}
