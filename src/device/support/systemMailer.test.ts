import { expect, test } from 'vitest';
import { systemMailer } from './systemMailer';

const DRAFT = { to: 'help@example.com', subject: 'Fog & steps?', body: '\nSupport ID: 1+1' };

async function compose({ account, mailApp }) {
  const opened = [];
  const composer = {
    isAvailableAsync: async () => account,
    composeAsync: async (options) =>
      account ? opened.push(options) : Promise.reject(new Error('No account')),
  };
  const openURL = async (url) =>
    mailApp ? opened.push(url) : Promise.reject(new Error('Unable to open URL'));
  return [await systemMailer({ composer, openURL }, DRAFT.to).compose(DRAFT), ...opened];
}

test('a draft opens in Apple Mail, else in any mail app, else not at all', async () => {
  const { to, ...text } = DRAFT;
  expect(await compose({ account: true, mailApp: true })).toEqual([
    true,
    { recipients: [to], ...text },
  ]);
  expect(await compose({ account: false, mailApp: true })).toEqual([
    true,
    'mailto:help@example.com?subject=Fog%20%26%20steps%3F&body=%0D%0ASupport%20ID%3A%201%2B1',
  ]);
  expect(await compose({ account: false, mailApp: false })).toEqual([false]);
});
