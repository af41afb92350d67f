import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import * as composer from 'expo-mail-composer';
import type { Services } from '../../services/services';
import { systemMailer } from './systemMailer';

const SUPPORT_ADDRESS = process.env.EXPO_PUBLIC_SUPPORT_EMAIL || 'support@example.com';

export function supportServices(): Pick<Services, 'mailer' | 'clipboard'> {
  return {
    mailer: systemMailer({ composer, openURL }, SUPPORT_ADDRESS),
    clipboard: { copy: async (text) => void (await setStringAsync(text)) },
  };
}
