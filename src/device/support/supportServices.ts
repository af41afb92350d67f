import type { Services } from '../../services/services';

export function supportServices() {
  return {} as Pick<Services, 'mailer' | 'clipboard'>;
}
