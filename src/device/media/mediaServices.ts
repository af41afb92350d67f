import type { Services } from '../../services/services';

export function mediaServices() {
  return {} as Pick<Services, 'photoLibrary' | 'camera' | 'shareSheet' | 'videoEncoder'>;
}
