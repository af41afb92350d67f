import { expect, test } from 'vitest';
import { redirectSystemPath } from '../../app/+native-intent';
import { deviceInbox } from './deviceInbox';

const INBOX = 'file:///private/var/app/Documents/Inbox';

function launch({ disk: contents = {}, firstLink = null, assets = null }) {
  const disk = new Map(Object.entries(contents));
  class File {
    constructor(public uri) {}
    get name() {
      return decodeURIComponent(this.uri.split('/').at(-1));
    }
    async copy(target, { overwrite = false } = {}) {
      await Promise.resolve();
      if (!disk.has(this.uri)) throw new Error('There is no such file.');
      if (disk.has(target.uri) && !overwrite) throw new Error('The destination already exists.');
      disk.set(target.uri, disk.get(this.uri));
    }
    async move(target, options) {
      await this.copy(target, options);
      disk.delete(this.uri);
    }
  }
  const files = {
    create: async (folder, name) => (
      disk.set(`${folder}/${name}`, ''),
      { close: async () => `${folder}/${name}` }
    ),
    open: async (uri) => ({
      name: uri,
      size: disk.get(uri).length,
      read: async () => disk.get(uri),
    }),
    remove: async (folder, name) => disk.delete(`${folder}/${name}`),
  };
  let onLink;
  const inbox = deviceInbox({
    picker: { getDocumentAsync: async () => ({ canceled: !assets, assets }) },
    linking: {
      getLinkingURL: () => firstLink,
      addEventListener: (_, listener) => (onLink = listener),
    },
    fileSystem: { File },
    files,
  });
  const opened = [];
  inbox.opened.subscribe((arrived) => opened.push(...arrived));
  async function follow(...urls) {
    for (const url of urls) onLink({ url });
    await new Promise(setImmediate);
    return opened;
  }
  return { inbox, disk, follow };
}

const contentsOf = (files) =>
  Promise.all(
    files.map(async (file) => [file.name, await file.read(0, 9).catch(({ message }) => message)]),
  );

test('a file that launched the app arrives once, and no copy outlasts its import', async () => {
  const url = `${INBOX}/My%20walk.gpx`;
  const { inbox, disk, follow } = launch({ disk: { [url]: 'gpx' }, firstLink: url });
  const opened = await follow(url, 'walks://active');
  expect(await contentsOf(opened)).toEqual([['My walk.gpx', 'gpx']]);
  await inbox.discard(opened);
  expect([...disk]).toEqual([]);
});

test('a file that is not the system’s copy stays where it is', async () => {
  const originals = {
    'content://downloads/17': 'fit',
    'file:///private/var/app/Documents/SQLite/walks.db': 'db',
  };
  const { inbox, disk, follow } = launch({ disk: originals });
  const opened = await follow(...Object.keys(originals));
  expect(await contentsOf(opened)).toEqual([
    ['17', 'fit'],
    ['walks.db', 'db'],
  ]);
  await inbox.discard(opened);
  expect(Object.fromEntries(disk)).toEqual(originals);
});

test('picked files keep their names, and one that is gone does not stop the rest', async () => {
  const assets = [
    { uri: 'file:///Caches/DocumentPicker/A1.gpx', name: 'gone.gpx' },
    { uri: 'file:///Caches/DocumentPicker/B2.', name: '23e4lltkkoke' },
  ];
  const { inbox } = launch({ disk: { [assets[1].uri]: 'tile' }, assets });
  expect(await contentsOf(await inbox.pick({ multiple: true }))).toEqual([
    ['gone.gpx', 'There is no such file.'],
    ['23e4lltkkoke', 'tile'],
  ]);
  expect(await launch({}).inbox.pick({ multiple: true })).toEqual([]);
});

test('the router takes no file for a screen', () => {
  expect(redirectSystemPath({ path: `${INBOX}/a.gpx`, initial: true })).toBe('/');
  expect(redirectSystemPath({ path: 'content://downloads/17', initial: false })).toBeNull();
  expect(redirectSystemPath({ path: 'walks://active', initial: false })).toBe('walks://active');
});
