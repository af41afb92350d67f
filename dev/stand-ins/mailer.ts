import type { Services } from '../../src/services/services';

export function mailerStandIn(_world: object) {
  return {} as NonNullable<Services['mailer']>;
}
