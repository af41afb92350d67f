import type { Page } from '@playwright/test';

/**
 * Percentages of the middle of the map, as it shows in light mode: cleared ground is warm, the
 * route orange and a missed street violet. The app's controls lie above and below that part.
 */
export async function mapColours(page: Page) {
  const map = page.locator('.map-canvas[aria-busy="false"]');
  const { x, y, width, height } = (await map.boundingBox())!;
  const png = await page.screenshot({
    clip: { x, y: y + height * 0.3, width, height: height * 0.35 },
    style: '.map-marker { visibility: hidden }',
  });
  return page.evaluate(async (base64) => {
    const image = await createImageBitmap(
      await (await fetch(`data:image/png;base64,${base64}`)).blob(),
    );
    const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
    canvas.drawImage(image, 0, 0);
    const { data } = canvas.getImageData(0, 0, image.width, image.height);
    const shares = { cleared: 0, route: 0, missedStreet: 0 };
    for (let i = 0; i < data.length; i += 4) {
      const [red, green, blue] = data.subarray(i, i + 3);
      if (red - green > 100) shares.route += 400 / data.length;
      else if (blue - green > 110 && red > green) shares.missedStreet += 400 / data.length;
      else if (red - blue > 40) shares.cleared += 400 / data.length;
    }
    return shares;
  }, png.toString('base64'));
}

export const clearedPercent = async (page: Page) => (await mapColours(page)).cleared;
