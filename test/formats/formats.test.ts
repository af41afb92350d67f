import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { fileAt } from '../../dev/stand-ins/node/files';
import { memoryCloud } from '../../dev/stand-ins/node/memoryCloud';
import { createTestWalker } from '../support/createTestWalker';
import { contentsOf } from '../support/everyKind';

const FIXTURES = join(__dirname, '../fixtures/formats');

describe.each(readdirSync(FIXTURES))('what %s stored', (release) => {
  const at = (...names) => join(FIXTURES, release, ...names);
  const { now, stores, contents } = JSON.parse(readFileSync(at('phone.json'), 'utf8'));

  test('on the phone opens, and has the tables of a fresh install', async () => {
    const walker = await createTestWalker({
      now,
      prepare(phone) {
        cpSync(at('walks.db'), phone.databasePath);
        cpSync(at('kept'), join(phone.folder, 'kept'), { recursive: true });
        for (const [name, key, value] of stores) phone.stores[name].set(key, value);
      },
    });
    const schemaOf = ({ features }) =>
      features.db.all('SELECT name, sql FROM sqlite_master ORDER BY name');
    expect(await schemaOf(walker)).toEqual(await schemaOf(await createTestWalker()));
    expect(await contentsOf(walker)).toEqual(contents);
  });

  test('in iCloud reaches a new phone', async () => {
    const cloud = memoryCloud();
    for (const key of readdirSync(at('cloud')))
      cloud.files.set(`personal/${key}`, Uint8Array.from(readFileSync(at('cloud', key))));
    const walker = await createTestWalker({ now, cloud });
    await walker.features.sync.setEnabled(true);
    await walker.settle();
    const records = contents.records.filter(({ backupOnly }) => !backupOnly);
    expect(await contentsOf(walker)).toEqual({ ...contents, records });
  });

  test('in a backup is restored', async () => {
    const walker = await createTestWalker({ now });
    await walker.features.backup.restore(await fileAt(at('everything.walkbackup')));
    await walker.settle();
    expect(await contentsOf(walker)).toEqual(contents);
  });
});
