import type { Services } from '../../services/services';

export function inboxServices() {
  return {} as Pick<Services, 'fileInbox'>;
}
