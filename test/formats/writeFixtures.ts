// Writes a database, cloud copy and backup in today's formats: npx tsx test/formats/writeFixtures.ts v2
import { cpSync, existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { memoryCloud } from '../../dev/stand-ins/node/memoryCloud';
import { createWalker } from '../../dev/stand-ins/node/walker';
import { contentsOf, makeEveryKind } from '../support/everyKind';

async function main(release: string) {
  const folder = join(__dirname, '../fixtures/formats', release);
  if (existsSync(folder))
    throw new Error(`${folder} exists. What a release wrote must stay as it is.`);

  const cloud = memoryCloud();
  const walker = await createWalker({ cloud });
  const { sync, backup, db } = walker.features;
  await makeEveryKind(walker);
  await sync.setEnabled(true);
  await sync.now();
  mkdirSync(join(folder, 'cloud'), { recursive: true });
  for (const [path, bytes] of cloud.files)
    writeFileSync(join(folder, 'cloud', basename(path)), bytes);

  const made: any = await backup.create();
  cpSync(new URL(made.result.file.uri), join(folder, 'everything.walkbackup'));

  const stores = Object.entries(walker.stores).flatMap(([name, store]) =>
    store.getAllKeys().map((key) => [name, key, store.getString(key)]),
  );
  const phone = { now: walker.clock.now(), stores, contents: await contentsOf(walker) };
  writeFileSync(join(folder, 'phone.json'), JSON.stringify(phone));

  // Each of the many tables takes a page, so small pages make a small file.
  await db.exec('PRAGMA journal_mode = DELETE; PRAGMA page_size = 512; VACUUM');
  walker.kill();
  cpSync(walker.databasePath, join(folder, 'walks.db'));
  cpSync(join(walker.folder, 'kept'), join(folder, 'kept'), { recursive: true });
  walker.dispose();
  process.exit();
}

void main(process.argv[2]);
