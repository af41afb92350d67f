import { readFileSync } from 'node:fs';
import { expect, expectAccessible, test } from './support/fixtures';
import { clearedPercent, mapColours } from './support/mapColours';

test('a newcomer on a phone-sized window sees fog clear in two clicks, and a second tab waits', async ({
  page,
  app,
  sim,
  context,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await sim.relaunch();
  expect(await app.boundingBox()).toEqual({ x: 0, y: 28, width: 375, height: 639 });
  await page.getByRole('button', { name: 'Simulator' }).click();
  await page.getByRole('button', { name: 'Take a stroll' }).click();
  await expect(app.getByText(/^\d{3} m of new ground$/)).toBeVisible();
  await sim.run(({ walker }) => walker.stop());
  await expect.poll(() => clearedPercent(page)).toBeGreaterThan(0.5);

  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Already open in another tab')).toBeVisible();
  await page.close();
  await expect(second.getByRole('button', { name: 'Resume' })).toBeVisible();
});

test('a click sends the walker along streets, and fog and route draw though every tile fails', async ({
  page,
  app,
  sim,
  context,
  expectedErrors,
}) => {
  expectedErrors.push(/Failed to load resource.*\.pbf/);
  await context.route('**/*.pbf', (route) => route.abort());
  await sim.open('empty');
  await app.getByRole('button', { name: 'Start walk' }).click();
  await expect(app.getByText('Recording')).toBeVisible();
  await sim.mapDrawn();

  // 110 points west and north are 156 m in a straight line, and about 400 m round the block.
  const dot = (await app.getByLabel('You are here').boundingBox())!;
  await page.mouse.click(dot.x + dot.width / 2 - 110, dot.y + dot.height / 2 - 110);
  await expect(app.getByRole('group', { name: /^Distance: (39|4[01])\d m$/ })).toBeVisible();
  await expect(async () => {
    const { cleared, route } = await mapColours(page);
    expect(route).toBeGreaterThan(0.1);
    expect(cleared).toBeGreaterThan(1);
    expect(cleared).toBeLessThan(20);
  }).toPass({ timeout: 20_000 });

  await sim.run(({ services }) => services.location.noiseM.set(50));
  await expect(app.getByText('Weak GPS signal')).toBeVisible();
});

test('the panel places the walker, plays a GPX file, switches to the online map and resets', async ({
  page,
  app,
  sim,
  context,
}) => {
  const asked: string[] = [];
  await context.route('https://tiles.openfreemap.org/**', (route) => {
    const url = route.request().url();
    asked.push(url);
    return url.endsWith('/planet')
      ? route.fulfill({ json: { tiles: [`${url}/{z}/{x}/{y}.pbf`], maxzoom: 14 } })
      : route.fulfill({ body: readFileSync('dev/browser/public/data/tiles/14/8795/5294.pbf') });
  });
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 35.6852, longitude: 139.7528 });
  await sim.open('empty');
  await expectAccessible(page, '#panel');

  await sim.panel.getByRole('switch', { name: 'Use this browser’s position' }).check();
  await expect(app.getByRole('button', { name: /^Tokyo/ })).toBeVisible();

  const coordinates = sim.panel.getByRole('textbox', { name: 'Coordinates' });
  await coordinates.fill('120, 5');
  await coordinates.press('Enter');
  await expect(sim.panel.getByRole('alert')).toContainText('Type a latitude and a longitude');
  await coordinates.fill('48.853, 2.349');
  await coordinates.press('Enter');
  await expect(app.getByRole('button', { name: /^Paris/ })).toBeVisible();

  await expect(app.getByText('Only Neubrandenburg is built in')).toBeVisible();
  expect(asked).toEqual([]);
  await app.getByRole('button', { name: 'Use the online map' }).click();
  await expect(app.getByRole('link', { name: 'OpenFreeMap' })).toBeVisible();
  await expect.poll(() => asked).toContain('https://tiles.openfreemap.org/planet/14/8298/5636.pbf');

  const points = Array.from(
    { length: 31 },
    (_, i) =>
      `<trkpt lat="${48.853 + i * 1e-4}" lon="2.349"><time>${new Date(1e12 + i * 8000).toISOString()}</time></trkpt>`,
  );
  const play = (xml: string) =>
    sim.panel
      .getByLabel('Play a GPX file')
      .setInputFiles({ name: 'walk.gpx', mimeType: 'text/xml', buffer: Buffer.from(xml) });
  await play('<kml></kml>');
  await expect(sim.panel.getByRole('alert')).toHaveText('This is not a GPX file.');
  await play(`<gpx><trk><trkseg>${points.join('')}</trkseg></trk></gpx>`);
  await expect(app.getByRole('group', { name: /^Distance: 3[0-3]\d m$/ })).toBeVisible();

  const checks = await sim.section('Acceptance checks');
  await expect(checks.getByRole('button')).toHaveText(
    Array.from({ length: 12 }, (_, i) => new RegExp(`^${i + 1} `)),
  );
  await sim.reloadingBy(() => checks.getByRole('button', { name: 'Location denied' }).click());
  await expect(sim.panel.getByRole('note', { name: 'What to do next' })).toContainText('Check 9');
  await expect(app.getByRole('button', { name: 'Start walk' })).toBeDisabled();

  page.once('dialog', (dialog) => void dialog.accept());
  const device = await sim.section('Device');
  await sim.reloadingBy(() => device.getByRole('button', { name: 'Reset' }).click());
  expect(await sim.run(({ features }) => features.settings.get().onboarded)).toBe(false);
  expect(await sim.run(({ services }) => services.location.access())).toBe('undetermined');
});
