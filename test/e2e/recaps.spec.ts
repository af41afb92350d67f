import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { expect, expectAccessible, test } from './support/fixtures';

/** Runs in the page: the share of the map's pixels that are warm, as walked ground is and fog isn't. */
async function clearedShares({ services }: any, seconds: number[]) {
  const { uri } = services.outbox.items.get()[0].files[0];
  const pen = new OffscreenCanvas(270, 400).getContext('2d', { willReadFrequently: true })!;
  function measure(picture: CanvasImageSource) {
    pen.drawImage(picture, 0, 0, 270, 400);
    const { data } = pen.getImageData(20, 80, 230, 170);
    const warm = data.filter((red, at) => at % 4 === 0 && red > data[at + 2] + 40);
    return warm.length / (data.length / 4);
  }
  if (seconds.length === 0)
    return [measure(await createImageBitmap(await (await fetch(uri)).blob()))];

  const video = Object.assign(document.createElement('video'), { src: uri, muted: true });
  await new Promise((resolve, reject) =>
    Object.assign(video, { onloadeddata: resolve, onerror: reject }),
  );
  const shares = [];
  for (video.currentTime of seconds) {
    await new Promise((resolve) => (video.onseeked = resolve));
    shares.push(measure(video));
  }
  return shares;
}

test(
  'a month exports as a poster, and as a video in which the fog lifts',
  { tag: '@pro' },
  async ({ page, app, sim }) => {
    await sim.open('media', '/recaps');
    const shares = () => sim.run(({ services }) => services.outbox.items.get().length);
    const exportPoster = app.getByRole('button', { name: 'Export poster' });
    const exportVideo = app.getByRole('button', { name: 'Export video' });
    const cancel = app.getByRole('button', { name: 'Cancel' });

    await expect(app.getByRole('button', { name: /Restore/ })).toBeVisible();
    await expect(exportPoster).toBeHidden();
    await sim.run(async ({ services, features }) => {
      services.entitlements.setPlan('pro');
      await features.pro.check();
    });

    await test.step('an empty period can’t be exported', async () => {
      await expect(exportPoster).toBeEnabled();
      await app.getByRole('button', { name: 'Previous month' }).click();
      await expect(app.getByText(/^No walks in/)).toBeVisible();
      await expect(exportPoster).toBeDisabled();
      await app.getByRole('button', { name: 'Next month' }).click();
      await expect(app.getByRole('img', { name: /Preview of the poster/ })).toHaveAttribute(
        'aria-busy',
        'false',
      );
      await expectAccessible(page);
    });

    await test.step('poster', async () => {
      await exportPoster.click();
      const [{ bytes }] = await sim.sharedFiles();
      expect([
        bytes.toString('latin1', 1, 4),
        bytes.readUInt32BE(16),
        bytes.readUInt32BE(20),
      ]).toEqual(['PNG', 2160, 2700]);
      expect((await sim.run(clearedShares, []))[0]).toBeGreaterThan(0.02);
    });

    await test.step('a cancelled video shares nothing', async () => {
      await app.getByRole('radio', { name: 'Video' }).click();
      await exportVideo.click();
      await cancel.click();
      await expect(exportVideo).toBeEnabled();
      expect(await shares()).toBe(1);
    });

    await test.step('video', async () => {
      await exportVideo.click();
      await cancel.waitFor();
      // Encoding is the bulk of this test, so only the test's own time limits it.
      await exportVideo.waitFor({ timeout: 0 });
      const [{ bytes }] = await sim.sharedFiles();
      const input = new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
      const track = (await input.getPrimaryVideoTrack())!;
      expect([track.codec, track.displayWidth, track.displayHeight]).toEqual(['avc', 1080, 1920]);
      expect(await input.computeDuration()).toBeCloseTo(10.5, 1);

      const [first, middle, last] = await sim.run(clearedShares, [0.01, 3.5, 10]);
      expect(middle).toBeGreaterThan(first + 0.01);
      expect(last).toBeGreaterThan(middle + 0.01);
    });
  },
);
