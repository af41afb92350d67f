import { expect } from 'vitest';
import { memoryCloud } from '../../dev/stand-ins/node/memoryCloud';
import { decodeBatch } from '../../src/features/sync/batch';
import { readWhole } from '../../src/services/files';
import { DAY_MS } from '../../src/time/localDate';
import { createTestWalker, START_AT } from './createTestWalker';

export const walksOn = (phone) => phone.features.walks.list();

export const pauseOf = (phone) => phone.features.sync.outcome.get()?.paused;

export async function sync(...phones) {
  for (const phone of phones) {
    await phone.features.sync.now();
    await phone.settle();
    expect(phone.features.sync.outcome.get()?.failed).toBeUndefined();
  }
}

export async function twoPhones() {
  const cloud = memoryCloud();
  const reads = [];
  async function addPhone(options = {}) {
    const read = (path) => (reads.push(path), cloud.read(path));
    const phone = await createTestWalker({ cloud: { ...cloud, read }, inMemory: true, ...options });
    await phone.features.sync.setEnabled(true);
    await phone.settle();
    return phone;
  }
  const records = () =>
    [...cloud.files]
      .filter(([path]) => path.endsWith('.records'))
      .flatMap(([, bytes]) => decodeBatch(bytes));
  // B's clock is a week slow.
  const [a, b] = [await addPhone(), await addPhone({ now: START_AT - 7 * DAY_MS })];
  return { a, b, addPhone, files: cloud.files, reads, records };
}

export async function turnOnAndSync(...phones) {
  for (const phone of phones) {
    await phone.features.sync.setEnabled(true);
    await sync(phone);
  }
}

export const backUp = async ({ features }) =>
  readWhole(features.files, (await features.backup.create()).result.file.uri);
