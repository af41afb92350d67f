import type { Locator } from '@playwright/test';
import { expect, expectAccessible, test } from './support/fixtures';

const press = (within: Locator, name: string) =>
  within.getByRole('button', { name, exact: true }).click();
const stat = (app: Locator, name: RegExp) => app.getByRole('group', { name });

async function expectSummary(app: Locator) {
  await expect(app.getByText('New ground!')).toBeVisible();
  await expect(stat(app, /^Distance: (3[789]\d|40\d) m/)).toBeVisible();
  await expect(stat(app, /^Steps: 5\d\d/)).toBeVisible();
  await expect(stat(app, /^Average: 1\d\d bpm/)).toBeVisible();
  await expect(app.getByLabel(/Zone 2.*\d+ min/)).toBeVisible();
}

test('a walk from the watch shows on the phone and its card, and is saved @watch', async ({
  page,
  app,
  sim,
}) => {
  await sim.open('watch');
  const watch = await sim.section('Watch');
  const card = (await sim.section('Lock screen')).getByTestId('live-card');

  await press(watch, 'Start walk');
  await press(watch, 'End');
  await press(app, 'Discard');
  await expect(app.getByRole('button', { name: 'Start walk' })).toBeVisible();

  await press(watch, 'Start walk');
  await expect(card).toContainText('Walking');
  await press(app, 'Hide walk');
  await sim.run(({ foreground }) => foreground.set(false));
  await sim.walk(400);
  await expect(watch).toContainText(/0\.40 km5\d\d steps1\d\d bpm/);
  await expect(card).toContainText(/[34]\d\d m Distance [45]\d\d Steps [45]:\d\d Time/);
  await expectAccessible(page, '[aria-label="Watch face"], [data-testid="live-card"]');

  await page.getByRole('region', { name: 'Locked phone' }).getByTestId('live-card').click();
  await expect(stat(app, /^Heart rate: 1\d\d bpm/)).toBeVisible();
  await press(app, 'Pause');
  await expect(card).toContainText('Paused');
  await press(watch, 'Resume');
  await expect(card).toContainText('Walking');

  await press(watch, 'End');
  await expect(card).toBeHidden();
  await expectSummary(app);
});

test('a walk with the phone out of range arrives whole @watch', async ({ app, sim }) => {
  await sim.open('watch', '/walks');
  const watch = await sim.section('Watch');
  const outOfRange = watch.getByRole('switch', { name: 'Phone out of range' });

  await outOfRange.check();
  await press(watch, 'Start walk');
  await sim.walk(400);
  await press(watch, 'End');
  await expect(watch).toContainText('Saved.');
  await expect(app.getByText('No walks yet')).toBeVisible();

  await outOfRange.uncheck();
  await app.getByTestId('walk').click();
  await expectSummary(app);
});
