import { expect, test } from 'vitest';
import { bundledAssets } from './bundledAssets';
import { deviceCompass } from './deviceCompass';

const settled = () => new Promise((resolve) => setImmediate(resolve));

/** As in expo-location, the callback is registered at once and the subscription comes later. */
function fakeLocation() {
  const callbacks = new Set<any>();
  return {
    callbacks,
    send: (trueHeading: number, magHeading: number) =>
      callbacks.forEach((callback) => callback({ trueHeading, magHeading, accuracy: 3 })),
    async watchHeadingAsync(callback: any) {
      callbacks.add(callback);
      await Promise.resolve();
      return { remove: () => void callbacks.delete(callback) };
    },
  };
}

test('the compass gives true north, or magnetic north until that is known', () => {
  const Location = fakeLocation();
  const headings: number[] = [];
  deviceCompass(Location).watch((heading) => headings.push(heading));
  Location.send(-1, 80);
  Location.send(84, 80);
  Location.send(-9, 3);
  expect(headings).toEqual([80, 84, 351]);
});

test('a compass that is stopped while it starts stays silent and is released', async () => {
  const Location = fakeLocation();
  const headings: number[] = [];
  deviceCompass(Location).watch((heading) => headings.push(heading))();
  Location.send(84, 80);
  await settled();
  expect([headings, Location.callbacks.size]).toEqual([[], 0]);
});

test('bundled data is opened where the asset lies once it has been fetched', async () => {
  const fromModule = (module: number) => ({
    localUri: null,
    async downloadAsync() {
      return Object.assign(this, { localUri: `file:///app/${module}.db` });
    },
  });
  const data = bundledAssets(
    { fromModule } as any,
    { towns: 1, places: 2 },
    (uri) => ({ name: uri }) as any,
  );
  expect((await data.open('places')).name).toBe('file:///app/2.db');
});
