import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, onTestFinished, test, vi } from 'vitest';
import { nodeFiles } from '../../../dev/stand-ins/node/files';
import { deviceCamera } from './deviceCamera';
import { devicePhotoLibrary } from './devicePhotoLibrary';
import { deviceShareSheet } from './deviceShareSheet';
import { deviceVideo } from './deviceVideo';
import { jpegCopier } from './jpegCopier';

const ALWAYS = { startedAt: 0.5, endedAt: 9999.5 };
const discard = (uri) => rmSync(new URL(uri));

function folder() {
  const root = mkdtempSync(join(tmpdir(), 'media-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  return { root, files: nodeFiles(root) };
}

/** Like expo-media-library: whole-number bounds, pages, and a rejection for an asset that is gone. */
function libraryOf(assets, { platform = 'ios', permission = {} } = {}) {
  const listeners = new Set<(event) => void>();
  class Query {
    rows = assets.map((asset) => ({ mediaType: 'image', filename: null, ...asset }));
    window = { limit: Infinity, offset: 0 };
    where(value, keep) {
      if (!Number.isInteger(value)) throw new Error('Cannot convert to Int');
      this.rows = this.rows.filter(keep);
      return this;
    }
    gte = (field, value) => this.where(value, (row) => row[field] >= value);
    lte = (field, value) => this.where(value, (row) => row[field] <= value);
    orderBy = ({ key }) => (this.rows.sort((a, b) => a[key] - b[key]), this);
    limit = (limit) => ((this.window.limit = limit), this);
    offset = (offset) => ((this.window.offset = offset), this);
    exeForMetadata = async () => this.rows.slice(this.window.offset).slice(0, this.window.limit);
  }
  class Asset {
    constructor(readonly id) {}
    async read(field, otherwise) {
      const asset = assets.find(({ id }) => id === this.id);
      if (!asset) throw new Error('Asset not found');
      return asset[field] ?? otherwise;
    }
    getLocation = () => this.read('location', null);
    getCreationTime = () => this.read('creationTime', null);
    getFilename = () => this.read('filename', 'IMG_0001.HEIC');
    getMediaType = () =>
      this.read('mediaType', 'image').catch((gone) =>
        platform === 'ios' ? Promise.reject(gone) : 'image',
      );
    getMediaSubtypes() {
      if (platform !== 'ios') throw new Error('getMediaSubtypes is only available on iOS');
      return this.read('subtypes', []);
    }
  }
  const expo = {
    Query,
    Asset,
    AssetField: { CREATION_TIME: 'creationTime' },
    MediaType: { IMAGE: 'image', VIDEO: 'video' },
    MediaSubtype: { SCREENSHOT: 'screenshot' },
    getPermissionsAsync: async () => permission,
    addListener: (listener) => (
      listeners.add(listener),
      { remove: () => listeners.delete(listener) }
    ),
  };
  return { ...devicePhotoLibrary(expo, { platform, discard }), listeners };
}

test('the library is read page by page, oldest first', async () => {
  const assets = Array.from({ length: 400 }, (_, i) => ({
    id: `ph://${i}`,
    creationTime: 400 - i,
  }));
  const found = await libraryOf(assets).takenBetween(ALWAYS);
  expect(found.map(({ ref }) => ref)).toEqual(assets.map(({ id }) => id).reverse());
  expect(await libraryOf([]).takenBetween(ALWAYS)).toEqual([]);
});

test.each(['ios', 'android'])(
  'kinds, positions and pictures of the screen on %s',
  async (platform) => {
    const screenshot =
      platform === 'ios' ? { subtypes: ['screenshot'] } : { filename: 'Screenshot_2026.png' };
    const library = libraryOf(
      [
        { id: 'a', creationTime: 1, location: { latitude: -0.37, longitude: 36 } },
        { id: 'b', creationTime: 2, ...screenshot },
        { id: 'c', creationTime: 3, mediaType: 'video', filename: 'ScreenRecording_01.MP4' },
        { id: 'd', creationTime: 4, mediaType: 'audio' },
      ],
      { platform },
    );
    expect(await library.takenBetween(ALWAYS)).toMatchObject([
      { kind: 'photo', ofScreen: false, position: { lat: -0.37, lon: 36 } },
      { kind: 'photo', ofScreen: true, position: null },
      { kind: 'video', ofScreen: true },
    ]);
    expect([await library.urisOf('c'), await library.urisOf('gone')]).toEqual([
      { still: 'c', video: 'c' },
      null,
    ]);
  },
);

test.each([
  ['limited', { granted: true, accessPrivileges: 'limited' }],
  ['granted', { granted: true, accessPrivileges: 'all' }],
  ['undetermined', { granted: false, canAskAgain: true }],
  ['denied', { granted: false, canAskAgain: false }],
])('access is %s', async (expected, permission) => {
  expect(await libraryOf([], { permission }).access()).toBe(expected);
});

test('a change names capture times, even if one of its assets has gone again', async () => {
  const library = libraryOf([{ id: 'new', creationTime: 5 }]);
  const changes = [];
  const stop = library.watch((change) => changes.push(change));
  for (const emit of library.listeners)
    emit({ hasIncrementalChanges: true, insertedAssets: ['new', 'gone'], deletedAssets: ['old'] });
  await vi.waitFor(() => expect(changes).toEqual([{ addedTimes: [5], removedRefs: ['old'] }]));
  for (const emit of library.listeners) emit({ hasIncrementalChanges: false });
  expect(changes[1]).toBeNull();
  stop();
  expect(library.listeners.size).toBe(0);
});

test('a chosen photo is shrunk by its long side, and leaves no pixels or files behind', async () => {
  const { root, files } = folder();
  const write = (name, size) => (
    writeFileSync(join(root, name), JSON.stringify(size)),
    pathToFileURL(join(root, name)).href
  );
  const read = (uri) => JSON.parse(readFileSync(new URL(uri), 'utf8'));
  let held = 0;
  const hold = () => (held++, { release: () => held-- });
  const manipulate = (uri) => {
    let size = read(uri);
    return {
      ...hold(),
      resize({ width, height }) {
        const scale = width ? width / size.width : height / size.height;
        size = { width: size.width * scale, height: size.height * scale };
      },
      renderAsync: async () => ({
        ...hold(),
        ...size,
        saveAsync: async () => ({ uri: write('saved', size) }),
      }),
    };
  };
  const copyJpeg = jpegCopier(
    { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } },
    files,
    discard,
  );
  const cameraWith = (size) => {
    const launchImageLibraryAsync = async () => ({
      canceled: !size,
      assets: size && [{ uri: write('picked', size) }],
    });
    const picker = {
      launchImageLibraryAsync,
      requestCameraPermissionsAsync: async () => ({ granted: false }),
    };
    return deviceCamera(picker, { copyJpeg, discard, newId: () => 'id' });
  };

  expect(read(await cameraWith({ width: 3000, height: 4000 }).choosePhoto('library'))).toEqual({
    width: 1200,
    height: 1600,
  });
  expect(read(await cameraWith({ width: 800, height: 600 }).choosePhoto('library'))).toEqual({
    width: 800,
    height: 600,
  });
  expect([held, readdirSync(root)]).toEqual([0, ['cache']]);
  expect(await cameraWith(null).choosePhoto('library')).toBeNull();
  await expect(cameraWith(null).capture()).rejects.toThrow('Settings');
});

test('closing the share sheet is no failure, and mixed files are offered as any type', async () => {
  const opened = [];
  const open = async (options) => {
    if (options.failOnCancel !== false) throw new Error('User did not share');
    opened.push(options);
  };
  await deviceShareSheet({ open }).share([
    { uri: 'file:///a.png', mimeType: 'image/png' },
    { uri: 'file:///b.mp4', mimeType: 'video/mp4' },
  ]);
  expect(opened).toMatchObject([{ urls: ['file:///a.png', 'file:///b.mp4'], type: '*/*' }]);
});

test('videos land in the cache, and a half-written one is removed', async () => {
  const { root, files } = folder();
  const native = {
    exportBare: async (identifier, uri) => writeFileSync(new URL(uri), identifier),
    begin: async (uri) => writeFileSync(new URL(uri), 'half'),
    // A writer that has failed, as one does in the background, keeps its file when cancelled.
    cancel: async () => undefined,
  };
  const { encoder, copyVideo } = deviceVideo(native, files);

  expect(readFileSync(new URL(await copyVideo('ph://A1/L0/001', 'clip.mp4')), 'utf8')).toBe(
    'A1/L0/001',
  );
  await (await encoder.begin('recap.mp4', {})).cancel();
  expect(readdirSync(join(root, 'cache'))).toEqual(['clip.mp4']);
});
