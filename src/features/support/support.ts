import type { MailDraft, Mailer } from '../../services/mailer';
import type { System } from '../../services/system';
import type { Settings } from '../settings/settings';

interface Deps {
  settings: Settings;
  system: System;
  mailer: Mailer;
}

export function createSupport({ settings, system, mailer }: Deps) {
  return {
    /** Says nothing of any walk or place. */
    draft: (): MailDraft => ({
      to: mailer.supportAddress,
      subject: 'Walk Tracking Map support',
      body: `\n\n\nSupport ID: ${settings.get().supportId}\nVersion: ${system.description}`,
    }),
  };
}
