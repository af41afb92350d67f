import { HOME } from '../../dev/stand-ins/town/extent';
import { shifted } from '../../dev/stand-ins/town/paths';
import { expect, expectAccessible, test } from './support/fixtures';
import { clearedPercent } from './support/mapColours';

const NO_WALKS = 'No walks yet — start one from the map.';
const ABOUT_500_M = /^Distance: (49\d|50\d) m$/;

test('Acceptance 2: a 500 m walk is new ground, and its fog returns when it is deleted', async ({
  page,
  app,
  sim,
}) => {
  await sim.open('new-ground');
  expect(await clearedPercent(page)).toBe(0);

  await app.getByRole('button', { name: 'Start walk' }).click();
  await expect(app.getByText('Recording')).toBeVisible();
  await sim.panel.getByRole('button', { name: 'Walk 500 m' }).click();
  await expect(app.getByText(/^(4\d|50)\d m of new ground$/)).toBeVisible();
  await expect(sim.panel.getByRole('button', { name: 'Walk 500 m' })).toBeEnabled();
  await expect.poll(() => clearedPercent(page)).toBeGreaterThan(1);
  await expectAccessible(page);

  await app.getByRole('button', { name: 'Finish' }).click();
  await expect(app.getByText('New ground!')).toBeVisible();
  await expect(app.getByRole('group', { name: /^New cells: [1-9]/ })).toBeVisible();
  await expect(app.getByRole('group', { name: ABOUT_500_M })).toBeVisible();
  await expectAccessible(page);

  const title = `<b>Tom's</b> 散歩`;
  await app.getByRole('button', { name: 'Rename' }).click();
  await app.getByRole('textbox', { name: 'Title' }).fill(title);
  await app.getByRole('button', { name: 'Save' }).click();
  await expect(app.getByRole('heading', { name: title })).toBeVisible();

  await app.getByRole('button', { name: 'Show on map' }).click();
  await expect(app.getByText(/^Explored 0\.[1-9]%/)).toBeVisible();
  await expect(
    app.getByRole('button', { name: /^Today’s steps and distance: [1-9]/ }),
  ).toBeVisible();
  await expectAccessible(page);
  await expect.poll(() => clearedPercent(page)).toBeGreaterThan(1);

  await app.getByRole('tab', { name: 'Walks' }).click();
  await app.getByTestId('walk').getByText(title).click();
  await app.getByRole('button', { name: 'Delete' }).click();
  await app.getByRole('button', { name: 'Delete walk' }).click();
  await expect(app.getByText(NO_WALKS)).toBeVisible();
  await app.getByRole('tab', { name: 'Map' }).click();
  await expect.poll(() => clearedPercent(page)).toBe(0);
});

test('Acceptance 3: repeating a route earns no new cells and no banner', async ({ app, sim }) => {
  const clearedM2 = () =>
    sim.run(async ({ features }) => (await features.explored.visited())[0].clearedM2);
  await sim.open('repeat');
  const beforeM2 = await clearedM2();
  const repeat = sim.panel.getByRole('button', { name: 'Repeat last route' });
  await repeat.click();
  await expect(app.getByText('Recording')).toBeVisible();
  await expect(repeat).toBeEnabled();
  await app.getByRole('button', { name: 'Finish' }).click();

  await expect(app.getByRole('heading', { name: 'Walk summary' })).toBeVisible();
  await expect(app.getByRole('group', { name: ABOUT_500_M })).toBeVisible();
  await expect(app.getByRole('group', { name: 'New cells: 0' })).toBeVisible();
  await expect(app.getByText('New ground!')).toBeHidden();
  // A strip 40 m wide. Its masks span several cells, and each must come back from SQLite intact.
  expect(beforeM2 / (500 * 40)).toBeCloseTo(1.05, 1);
  expect((await clearedM2()) / beforeM2).toBeCloseTo(1, 1);
});

test('Acceptance 4: a 30-second walk is discarded, but only once that is confirmed', async ({
  app,
  sim,
}) => {
  await sim.open('short-walk');
  const prompt = app.getByRole('dialog', { name: 'Discard this short walk?' });
  await app.getByRole('button', { name: 'Finish' }).click();
  await prompt.getByRole('button', { name: 'Keep walking' }).click();

  await app.getByRole('button', { name: 'Finish' }).click();
  await prompt.getByRole('button', { name: 'Discard' }).click();
  await expect(app.getByRole('button', { name: 'Start walk' })).toBeEnabled();
  await app.getByRole('tab', { name: 'Walks' }).click();
  await expect(app.getByText(NO_WALKS)).toBeVisible();
});

test('Acceptance 9: without location the Map shows a banner and Start is disabled', async ({
  page,
  app,
  sim,
}) => {
  await sim.open('location-denied');
  const start = app.getByRole('button', { name: 'Start walk' });
  await expect(app.getByText('Turn on location')).toBeVisible();
  await expect(start).toBeDisabled();
  await expect(app.getByLabel('You are here')).toBeHidden();
  await expectAccessible(page);

  await app.getByRole('button', { name: 'Open Settings' }).click();
  const access = sim.panel.getByRole('combobox', { name: 'Location', exact: true });
  await access.selectOption('Approximate only');
  await expect(app.getByText('Turn on Precise Location')).toBeVisible();

  await access.selectOption('Allowed');
  await expect(start).toBeEnabled();
  await expect(app.getByText(/^Turn on/)).toBeHidden();
  await expect(app.getByLabel('You are here')).toBeInViewport();
});

test('Acceptance 11: Delete all data fogs the map and empties Walks', async ({
  page,
  app,
  sim,
}) => {
  await sim.open('delete-all');
  await expect.poll(() => clearedPercent(page)).toBeGreaterThan(1);

  await app.getByRole('tab', { name: 'Settings' }).click();
  await app.getByRole('button', { name: 'Delete all data' }).click();
  await app.getByRole('button', { name: 'Delete everything' }).click();
  await expect(app.getByRole('button', { name: 'Start walk' })).toBeVisible();
  await expect.poll(() => clearedPercent(page)).toBe(0);
  await app.getByRole('tab', { name: 'Walks' }).click();
  await expect(app.getByText(NO_WALKS)).toBeVisible();
});

test('a walk leaves out a pause, goes on in the pocket, and comes back paused after a kill', async ({
  app,
  sim,
}) => {
  const east = (fromM: number, toM: number) =>
    sim.walk([shifted(HOME, fromM, 0), shifted(HOME, toM, 0)]);
  const pause = app.getByRole('button', { name: 'Pause', exact: true });
  const resume = app.getByRole('button', { name: 'Resume' });
  await sim.open('empty');
  await app.getByRole('button', { name: 'Start walk' }).click();
  await expect(pause).toBeVisible();
  await east(0, 200);

  await pause.click();
  await expect(resume).toBeVisible();
  await east(200, 500);
  await resume.click();
  await expect(pause).toBeVisible();

  const device = await sim.section('Device');
  await device.getByRole('switch', { name: 'Locked' }).check();
  await east(500, 800);
  const beforeKill = await sim.run(({ clock }) => clock.now());
  await sim.reloadingBy(() => device.getByRole('button', { name: 'Kill and relaunch' }).click());

  expect(await sim.run(({ clock }) => clock.now())).toBeGreaterThan(beforeKill);
  await expect(resume).toBeVisible();
  await app.getByRole('button', { name: 'Finish' }).click();
  await expect(app.getByRole('heading', { name: 'Walk summary' })).toBeVisible();
  await expect(app.getByRole('group', { name: ABOUT_500_M })).toBeVisible();
});

test('Walks filters by period and follows the units, and the towns list flies to a town', async ({
  page,
  app,
  sim,
}) => {
  await sim.open('history', '/walks');
  const walks = app.getByTestId('walk');
  await expect(walks).toHaveText([/old town.*\d km/, /park/, /ramparts/, /Helsinki/]);
  await expectAccessible(page);

  for (const [name, count] of Object.entries({ Week: 1, Month: 2, Year: 3, All: 4 })) {
    await app.getByRole('radio', { name }).click();
    await expect(walks).toHaveCount(count);
  }

  await app.getByRole('tab', { name: 'Settings' }).click();
  await app.getByRole('radio', { name: 'mi' }).click();
  await expectAccessible(page);
  await app.getByRole('tab', { name: 'Walks' }).click();
  await expect(walks.first()).toContainText(/1\.2\d mi/);

  await app.getByRole('tab', { name: 'Map' }).click();
  await app.getByRole('button', { name: /^Neubrandenburg Explored/ }).click();
  await expect(app.getByRole('button', { name: /^Neubrandenburg.*cleared.*%/ })).toBeVisible();
  await expectAccessible(page);
  await app.getByRole('button', { name: /^Helsinki.*cleared/ }).click();
  await expect(app.getByRole('button', { name: /^Helsinki Explored/ })).toBeVisible();

  await app.getByRole('button', { name: 'Recentre' }).click();
  await expect(app.getByRole('button', { name: /^Neubrandenburg Explored/ })).toBeVisible();
});
