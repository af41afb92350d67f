import { unzipSync } from 'fflate';
import { expect, expectAccessible, test } from './support/fixtures';

const clearedCells = (sim) => sim.run(({ features }) => features.fog.cleared().size);
const walksOf = (sim) => sim.run(({ features }) => features.walks.list());

test('a preview offers what was found, and Undo takes the import back @import', async ({
  page,
  app,
  sim,
}) => {
  const button = (name) => app.getByRole('button', { name });
  await sim.open('import');
  await expect(app.getByRole('checkbox', { name: 'Four gates before breakfast' })).toBeChecked();
  await expect(app.getByRole('checkbox', { name: 'Ramparts at a trot' })).not.toBeChecked();
  await expect(app.getByText('A ride, not a walk.')).toBeVisible();
  await expect(app.getByText('The file is truncated')).toBeVisible();
  await expectAccessible(page);
  expect(await clearedCells(sim)).toBe(0);

  await app.getByRole('checkbox', { name: 'Ramparts at a trot' }).click();
  await button('Import 3 walks').click();
  await expect(app.getByText('3 walks imported')).toBeVisible();
  expect(await clearedCells(sim)).toBeGreaterThan(0);
  await button('Undo import').click();
  await button('Delete 3 walks').click();
  await expect(app.getByText('Bring your history')).toBeVisible();
  expect([await walksOf(sim), await clearedCells(sim)]).toEqual([[], 0]);

  await (await sim.section('Files')).getByRole('button', { name: 'Fog of World' }).click();
  await button('Import 1 layer').click();
  await button('Done').click();
  expect(await clearedCells(sim)).toBeGreaterThan(0);
  await app.getByRole('tab', { name: 'Settings' }).click();
  await button('Import from files').click();
  await button('Snapshot.fwss').click();
  await button('Remove layer').click();
  await expect.poll(() => clearedCells(sim)).toBe(0);
});

test('a trimmed walk survives export and import, and the trim can be undone @import', async ({
  page,
  app,
  sim,
}) => {
  const button = (name) => app.getByRole('button', { name });
  await sim.open('mend', '/walks');
  const [whole] = await walksOf(sim);
  const wholeCells = await clearedCells(sim);
  await app.getByTestId('walk').click();
  await button('Trim or cut').click();
  await expect(button('Save')).toBeDisabled();

  const [start, end] = ['Start', 'End'].map((name) => app.getByRole('slider', { name }));
  await expect
    .poll(async () => (await end.boundingBox()).x - (await start.boundingBox()).x)
    .toBeGreaterThan(0);
  const [from, to] = [await start.boundingBox(), await end.boundingBox()];
  await page.mouse.move(to.x + to.width / 2, to.y + to.height / 2);
  await page.mouse.down();
  await page.mouse.move((from.x + to.x + to.width) / 2, to.y, { steps: 3 });
  await page.mouse.up();
  await button('Start later').click();
  await expect(app.getByText(/^Removes /)).toBeVisible();
  await expectAccessible(page);
  await button('Save').click();

  await button('Export as GPX').click();
  const [trimmed] = await walksOf(sim);
  expect(trimmed.distanceM / whole.distanceM).toBeCloseTo(0.5, 1);
  expect(await clearedCells(sim)).toBeLessThan(wholeCells);
  const [gpx] = await sim.sharedFiles();
  expect(gpx.name).toMatch(/Round the old town\.gpx$/);

  await button('Trim or cut').click();
  await button('Undo cuts').click();
  await button('Restore the whole walk').click();
  await expect.poll(() => clearedCells(sim)).toBe(wholeCells);
  expect(await walksOf(sim)).toMatchObject([{ distanceM: whole.distanceM }]);

  await sim.open('empty', '/settings');
  const dataTransfer = await page.evaluateHandle((text) => {
    const dragged = new DataTransfer();
    dragged.items.add(new File([text], 'walk.gpx'));
    return dragged;
  }, gpx.bytes.toString());
  await page.dispatchEvent('body', 'drop', { dataTransfer });
  await button('Import 1 walk').click();
  await button('Done').click();
  const { title, distanceM, cuts } = trimmed;
  expect(await walksOf(sim)).toMatchObject([{ title, distanceM, cuts }]);

  await button('Export all walks').click();
  const [zip] = await sim.sharedFiles();
  expect(Object.keys(unzipSync(zip.bytes))).toEqual([gpx.name]);
  await button('Import from files').click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button('Choose files').click(),
  ]);
  await chooser.setFiles({ name: zip.name, mimeType: zip.mimeType, buffer: zip.bytes });
  await expect(app.getByText('Already among your walks.')).toBeVisible();
});
