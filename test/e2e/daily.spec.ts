import { DAY_MS, HOUR_MS } from '../../src/time/localDate';
import { expect, expectAccessible, test } from './support/fixtures';
import { clearedPercent } from './support/mapColours';

const clearedCells = (sim) => sim.run(({ features }) => features.fog.cleared().size);

test('Acceptance 1: read access imports two walks, which stay deleted after a relaunch', async ({
  page,
  app,
  sim,
}) => {
  const press = (name) => app.getByRole('button', { name }).click();
  const openTab = (name) => app.getByRole('tab', { name }).click();
  await sim.open('health-import');
  await expect(app.getByText('Step 1 of 4')).toBeVisible();
  await expectAccessible(page);
  await press('Allow location');
  await expect(app.getByRole('button', { name: 'Allow motion' })).toBeEnabled();
  await press('Skip');
  expect(await clearedCells(sim)).toBe(0);
  await press('Allow Health');
  await expect(app.getByRole('button', { name: 'Allow photos' })).toBeEnabled();
  await press('Skip');

  await expect(app.getByText('Imported 2 walks')).toBeVisible();
  await expect.poll(() => clearedPercent(page)).toBeGreaterThan(0.5);
  await openTab('Walks');
  await expect(app.getByTestId('walk')).toHaveCount(2);

  await openTab('Settings');
  await expect(app.getByText('Connected, read only')).toBeVisible();
  await press('Motion Allow');
  await expect(app.getByRole('button', { name: 'Motion Allowed' })).toBeVisible();
  await press('Delete all data');
  await press('Delete everything');
  await expect(app.getByRole('tab', { name: 'Map' })).toHaveAttribute('aria-selected', 'true');

  await sim.relaunch('/walks');
  await sim.run(({ features }) => features.background.settled());
  await expect(app.getByText('No walks yet')).toBeVisible();
  expect(await clearedCells(sim)).toBe(0);

  await openTab('Settings');
  await press('Re-import history');
  await expect(app.getByText('Imported 2 walks.')).toBeVisible();
});

test('Acceptance 8: weather appears on reconnecting, beside steps and heart rate', async ({
  page,
  app,
  sim,
}) => {
  const workouts = () => sim.run(({ services }) => services.healthStore.written.get().length);
  await sim.open('delayed-weather');
  await app.getByRole('button', { name: 'Start walk' }).click();
  await expect(app.getByRole('button', { name: 'Finish' })).toBeVisible();
  await sim.walk(120);
  await expect(app.getByRole('group', { name: /^Steps: 1[56]\d$/ })).toBeVisible();
  await sim.advance(HOUR_MS);
  await expect(page.getByRole('log', { name: 'Notifications' })).toContainText('Still walking?');
  await app.getByRole('button', { name: 'Finish' }).click();
  await app.getByRole('button', { name: 'End where I stopped' }).click();
  await expect(app.getByRole('group', { name: /^Duration: 1:\d\d$/ })).toBeVisible();
  await expect(app.getByText('Waiting for connection')).toBeVisible();

  await (await sim.section('Weather service')).getByRole('combobox').selectOption('Rain');
  await (await sim.section('Device')).getByRole('switch', { name: 'Airplane mode' }).uncheck();
  await expect(app.getByRole('group', { name: /^Rain.*9°C$/ })).toBeVisible();
  await expect(app.getByRole('group', { name: /^Steps: 1[56]\d$/ })).toBeVisible();
  await expect(app.getByRole('group', { name: /^Average: \d+ bpm$/ })).toBeVisible();
  await expect(app.getByRole('group', { name: /^Zone \d/ })).toHaveCount(5);
  await expectAccessible(page);

  expect(await workouts()).toBe(1);
  await app.getByRole('button', { name: 'Delete', exact: true }).click();
  await app.getByRole('button', { name: 'Delete here and in Health' }).click();
  await expect.poll(workouts).toBe(0);
});

test('Acceptance 12: the support mail holds the support ID', async ({ app, sim }) => {
  const copied = () => sim.run(({ services }) => services.clipboard.contents.get());
  await sim.open('support', '/settings');
  const supportId = await app.getByText(/^[\da-f-]{36}$/).innerText();
  await app.getByRole('button', { name: 'Contact support' }).click();
  await expect(sim.panel.getByRole('article')).toContainText(`Support ID: ${supportId}`);

  await sim.panel.getByRole('switch', { name: 'A mail app is set up' }).uncheck();
  await app.getByRole('button', { name: 'Contact support' }).click();
  await app.getByRole('button', { name: 'Copy address and ID' }).click();
  await expect.poll(copied).toContain(`support@example.com\nSupport ID: ${supportId}`);

  await app.getByRole('button', { name: 'Copy support ID' }).click();
  await expect.poll(copied).toBe(supportId);
});

test('Today counts steps towards a goal once motion is allowed', async ({ page, app, sim }) => {
  await sim.open('empty', '/today');
  await expect(app.getByRole('group', { name: 'Steps: not counted' })).toBeVisible();
  // To a later morning, so that midnight can't fall inside the test.
  const now = await sim.run(({ clock }) => clock.now());
  await sim.advance(2 * DAY_MS - (now % DAY_MS) + 8 * HOUR_MS);
  await app.getByRole('button', { name: 'Allow motion' }).click();
  await expect(app.getByRole('group', { name: 'Steps: 0' })).toBeVisible();
  await expect(app.getByRole('group', { name: /: [\d,]+ steps$/ })).toHaveCount(7);

  await app.getByRole('button', { name: 'Step goal' }).click();
  await app.getByLabel('Steps a day').fill('12');
  await app.getByRole('button', { name: 'Save' }).click();
  await expect(app.getByRole('alert')).toContainText('from 500 to 100,000');
  await app.getByLabel('Steps a day').fill('500');
  await app.getByRole('button', { name: 'Save' }).click();
  await expect(app.getByRole('group', { name: 'Steps to go: 500' })).toBeVisible();

  await sim.walk(420);
  await expect(app.getByText('Goal reached')).toBeVisible();
  await expectAccessible(page);
});
