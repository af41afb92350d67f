import type * as MailComposer from 'expo-mail-composer';
import type { Mailer } from '../../services/mailer';

interface Libraries {
  composer: Pick<typeof MailComposer, 'composeAsync' | 'isAvailableAsync'>;
  /** Rejects if no app takes the address. */
  openURL: (url: string) => Promise<unknown>;
}

export function systemMailer({ composer, openURL }: Libraries, supportAddress: string): Mailer {
  return {
    supportAddress,
    async compose({ to, subject, body }) {
      if (await composer.isAvailableAsync()) {
        await composer.composeAsync({ recipients: [to], subject, body });
        return true;
      }
      // The composer needs an account in Apple Mail. A link reaches Gmail and the like.
      const encode = (text: string) => encodeURIComponent(text.replaceAll('\n', '\r\n'));
      return openURL(`mailto:${to}?subject=${encode(subject)}&body=${encode(body)}`).then(
        () => true,
        () => false,
      );
    },
  };
}
