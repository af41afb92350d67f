import type { Mailer } from '../../src/services/mailer';
import type { Outbox } from './outbox';
import { remembered, type World } from './world';

export function mailerStandIn({ memory, outbox }: World & { outbox: Outbox }) {
  const hasMailApp = remembered(memory, 'mailer.hasMailApp', true);
  const mailer: Mailer = {
    supportAddress: 'support@example.com',
    async compose(draft) {
      if (hasMailApp.get()) await outbox.send({ kind: 'mail', ...draft });
      return hasMailApp.get();
    },
  };
  return { ...mailer, hasMailApp };
}
