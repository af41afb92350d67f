import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import exifr from 'exifr';
import { expect, expectAccessible, test } from './support/fixtures';

const OWN_FILES = ['geotagged.jpg', 'geotagged.mov'].map((name) => join(__dirname, 'media', name));
const CLIP_POSITION = '-00.3713-078.5000';

test('Acceptance 10: a photo is pinned where it was taken, and shared with the route image', async ({
  page,
  app,
  sim,
}) => {
  await sim.open('media');
  const pin = app.getByRole('button', { name: 'Photo pin' });

  await test.step('the pin’s tip is where a walker at the photo’s position stands', async () => {
    await sim.run(({ walker, services }) =>
      walker.placeAt(services.photoLibrary.list()[0].position!),
    );
    await expect
      .poll(async () => {
        const tip = (await pin.boundingBox())!;
        const dot = (await app.getByLabel('You are here').boundingBox())!;
        return Math.hypot(
          tip.x + tip.width / 2 - dot.x - dot.width / 2,
          tip.y + tip.height - dot.y - dot.height / 2,
        );
      })
      .toBeLessThan(2);
  });

  const rename = (title: string) =>
    sim.run(
      async ({ features: { walks } }, to) => walks.rename((await walks.list())[0].id, to),
      title,
    );
  const preview = app.getByRole('img', { name: 'Preview of the route image' });
  const drawn = () => preview.and(page.locator('[aria-busy="false"]')).screenshot();
  // Hebrew, because the app bundles none and even a bare system has it.
  await rename('טיול');

  await pin.click({ position: { x: 35, y: 20 } });
  await expect(app.getByRole('img', { name: 'Photo', exact: true })).toBeVisible();
  await expectAccessible(page);
  await app.getByRole('button', { name: 'Open walk' }).click();
  await app.getByRole('button', { name: 'Share', exact: true }).click();
  const firstPicture = await drawn();
  await expect(app.getByRole('switch', { name: 'Show everything' })).not.toBeChecked();
  await expect(app.getByRole('checkbox', { name: /Photo taken at/ })).toBeChecked();
  await expectAccessible(page);

  await app.getByRole('button', { name: 'Share walk' }).click();
  const [route, ...others] = await sim.sharedFiles();
  expect([route.bytes.readUInt32BE(16), route.bytes.readUInt32BE(20)]).toEqual([1620, 2025]);
  expect(others.map(({ mimeType, bytes }) => [mimeType, bytes.readUInt16BE(0)])).toEqual([
    ['image/jpeg', 0xffd8],
  ]);

  await test.step('two titles in that script differ, as two rows of boxes would not', async () => {
    await rename('הרים');
    await expect.poll(async () => (await drawn()).equals(firstPicture)).toBe(false);
    expect((await drawn()).equals(firstPicture)).toBe(false);
  });
});

test('a walk’s clip plays, and the copies of its own files carry no position', async ({
  app,
  sim,
}) => {
  await sim.open('empty');
  const library = await sim.section('Photo library');
  await app.getByRole('button', { name: 'Start walk' }).click();
  await expect(app.getByRole('button', { name: 'Camera' })).toBeVisible();
  await sim.walk(150);
  await library.getByText('Clip', { exact: true }).click();
  await app.getByRole('button', { name: 'Camera' }).click();
  await expect(app.getByRole('button', { name: 'Video pin' })).toBeVisible();
  await library.getByRole('button', { name: 'Screenshot' }).click();
  await library.getByLabel('Add your own files').setInputFiles(OWN_FILES);
  await expect(library.getByText('4 items')).toBeVisible();

  await test.step('access withdrawn mid-walk and granted afterwards', async () => {
    const setAccess = (access: 'denied' | 'granted') =>
      sim.run((s, to) => s.whileAway(() => s.services.photoLibrary.permission.set(to)), access);
    await setAccess('denied');
    await app.getByRole('button', { name: 'Finish' }).click();
    await app.getByRole('button', { name: /Allow photos/ }).click();
    await expect
      .poll(() => sim.run((s) => s.services.outbox.items.get()))
      .toEqual([{ kind: 'system-settings' }]);
    await setAccess('granted');
    await expect(app.getByRole('button', { name: /taken at/ })).toHaveCount(3);
  });

  await app
    .getByRole('button', { name: /Video taken at/ })
    .first()
    .click();
  await expect
    .poll(() => app.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
  await app.getByRole('button', { name: 'Next' }).click();
  await expect(app.getByRole('heading', { name: '2 of 3' })).toBeVisible();
  await app.getByRole('button', { name: 'Back' }).click();

  await app.getByRole('button', { name: 'Share', exact: true }).click();
  await app.getByRole('button', { name: 'Share walk' }).click();
  await app.getByRole('button', { name: 'Share with ends hidden' }).click();
  const [, , photo, clip] = await sim.sharedFiles();
  expect((await exifr.gps(readFileSync(OWN_FILES[0]))).longitude).toBe(-78.5);
  expect(await exifr.gps(photo.bytes)).toBeUndefined();
  expect(readFileSync(OWN_FILES[1]).includes(CLIP_POSITION)).toBe(true);
  expect([clip.bytes.includes('avc1'), clip.bytes.includes(CLIP_POSITION)]).toEqual([true, false]);

  await test.step('files can keep their own time and place', async () => {
    await sim.section('Photo library');
    await library.getByRole('switch').check();
    await library.getByLabel('Add your own files').setInputFiles(OWN_FILES);
    await expect(library.getByText('6 items')).toBeVisible();
    const position = { lat: expect.closeTo(-0.3713, 5), lon: -78.5 };
    expect(await sim.run((s) => s.services.photoLibrary.list().slice(4))).toMatchObject([
      { takenAt: Date.parse('2021-04-11T20:47:53Z'), position },
      { takenAt: Date.parse('2021-04-11T20:48:10Z'), position },
    ]);
  });
});
