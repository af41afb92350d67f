import { expect, test } from 'vitest';
import { createTestWalker } from '../../../test/support/createTestWalker';
import { iCloudStore } from './iCloudStore';

/** iCloud Drive: a write is local, and only the daemon indexes it, uploads it and tells others. */
function fakeICloud() {
  const server = new Map();
  const devices = [];
  const account = { full: false };

  function runDaemon() {
    for (const { disk } of devices)
      for (const file of account.full ? [] : disk) server.set(...file);
    for (const device of devices) {
      device.index = [...new Map([...server, ...device.disk])].map(([name, { length: size }]) => ({
        name,
        size,
        uploaded: server.has(name),
        overQuota: !server.has(name),
      }));
      device.onChange();
    }
  }

  async function addPhone() {
    const device = { disk: new Map(), index: [], onChange() {} };
    devices.push(device);
    const cloudStore = iCloudStore({
      account: async () => 'token',
      indexed: async () => device.index,
      onDisk: async () => [...device.disk].map(([name, { length: size }]) => ({ name, size })),
      read: async (name) => server.get(name),
      write: async (name, bytes) => void device.disk.set(name, bytes),
      remove: async (name) => [server, device.disk].forEach((files) => files.delete(name)),
      addListener: (_event, listener) => ((device.onChange = listener), { remove() {} }),
    });
    const phone = await createTestWalker({ services: () => ({ cloudStore }) });
    await phone.features.sync.setEnabled(true);
    await phone.settle();
    return Object.assign(phone, { disk: device.disk });
  }
  return { server, account, runDaemon, addPhone };
}

test('a file that the index has yet to see is not sent twice, and another phone finds it unasked', async () => {
  const iCloud = fakeICloud();
  const [first, second] = [await iCloud.addPhone(), await iCloud.addPhone()];
  const walk = await first.importWalk();
  await first.features.sync.now();
  await first.features.sync.now();
  expect(first.disk.size).toBe(1);
  expect(first.features.sync.outcome.get().backlog.uploading).toBe(1);

  iCloud.runDaemon();
  await second.wait(5000);
  expect(await second.features.walks.list()).toEqual([walk]);
});

test('a file is removed only once its replacement is on the server', async () => {
  const iCloud = fakeICloud();
  const phone = await iCloud.addPhone();
  const settle = async () => (await phone.wait(5000), iCloud.runDaemon(), phone.wait(5000));
  await phone.importWalk();
  const { id } = await phone.importWalk();
  await settle();
  const [original] = iCloud.server.keys();

  iCloud.account.full = true;
  await phone.features.walks.delete(id);
  await settle();
  expect(phone.features.sync.outcome.get()).toEqual({ paused: 'storage-full' });
  expect([...iCloud.server.keys()]).toEqual([original]);

  iCloud.account.full = false;
  await settle();
  expect(iCloud.server.has(original)).toBe(false);
});
