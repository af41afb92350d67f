import type { Locator } from '@playwright/test';
import { shifted } from '../../dev/stand-ins/town/paths';
import { DAY_MS } from '../../src/time/localDate';
import { expect, expectAccessible, test } from './support/fixtures';
import type { SimulatorDriver } from './support/simulator';

const tagged = { tag: '@pro' };

const button = (app: Locator, name: string | RegExp) =>
  app.getByRole('button', { name, exact: true });
const heading = (app: Locator, name: string) => app.getByRole('heading', { name, exact: true });
const shown = (app: Locator, text: string | RegExp) =>
  app.getByText(text).filter({ visible: true });

async function choose(sim: SimulatorDriver, option: string) {
  await (
    await sim.section('Pro')
  )
    .getByRole('radiogroup')
    .getByText(option, { exact: true })
    .click();
}

test(
  'Acceptance 5: Badges opens the Paywall, where a purchase is refused, then made',
  tagged,
  async ({ page, app, sim }) => {
    await sim.open('pro-gate', '/explore');
    await expect(button(app, /Locked: Pro/)).toHaveCount(5);
    await expectAccessible(page);
    await button(app, /^Badges/).click();
    await expect(heading(app, 'Unlock Badges with Pro')).toBeVisible();
    await expect(shown(app, /^\d\d places within 2 km of you$/)).toBeVisible();
    await expect(shown(app, /Helsinki, Liechtenstein, Neubrandenburg and Oswego/)).toBeVisible();
    await expect(button(app, 'Get this area')).toBeVisible();
    await expectAccessible(page);

    const refusing = (await sim.section('Pro')).getByRole('switch', { name: 'Refuse purchases' });
    await refusing.check();
    await app.getByRole('radio', { name: /^Monthly/ }).click();
    await button(app, 'Subscribe for $3.99 a month').click();
    await expect(app.getByRole('alert')).toContainText('refused');
    await expect(heading(app, 'Get Pro')).toBeVisible();

    await refusing.uncheck();
    await button(app, /^Subscribe/).click();
    await expect(button(app, /^First walk.*Locked$/)).toBeVisible();
    await expectAccessible(page);

    await sim.advance(30 * DAY_MS);
    await expect(heading(app, 'Unlock Badges with Pro')).toBeVisible();
  },
);

test(
  'Acceptance 6: a discovery 35 m away is collected, and the arrow moves on',
  tagged,
  async ({ page, app, sim }) => {
    await sim.open('discovery');
    const start = await sim.run(({ walker }) => walker.body.get());
    await button(app, 'Start walk').click();
    await expect(button(app, 'Finish')).toBeVisible();
    await sim.run(({ walker }) => walker.stand(10));
    await sim.walk([start, shifted(start, 0, 150)]);
    await expect(button(app, /^Nearest discovery: Karl-Marx-Statue, \d+ m north$/)).toBeVisible();

    const arrowTurns = () =>
      app.getByTestId('discovery-arrow').evaluate((arrow) => {
        const { a, b } = new DOMMatrix(getComputedStyle(arrow).transform);
        return (Math.round((2 * Math.atan2(b, a)) / Math.PI) + 4) % 4;
      });
    await expect.poll(arrowTurns).toBe(0);
    await choose(sim, 'Left');
    await expect.poll(arrowTurns).toBe(1);

    await button(app, 'Finish').click();
    await expect(heading(app, 'Discoveries collected')).toBeVisible();
    await button(app, /^Konzertkirche.*Landmark$/).click();
    await expect(app.getByRole('dialog')).toContainText(/Collected \w+ \d+, \d{4}/);
    await expectAccessible(page);
  },
);

test(
  'Acceptance 7: a walk in the rain earns the rain badge, and keeps the spot pinned on it',
  tagged,
  async ({ page, app, sim }) => {
    await sim.open('rain-badge');
    await button(app, 'Start walk').click();
    await expect(button(app, 'Finish')).toBeVisible();
    await sim.walk(120);

    await button(app, 'Pin spot').click();
    const title = app.getByRole('textbox', { name: 'Title' });
    await button(app, 'Save').click();
    await expect(shown(app, 'Give this spot a title.').first()).toBeVisible();
    await title.fill('👨‍👩‍👧‍👦'.repeat(61));
    await expect(shown(app, '61 / 60')).toBeVisible();
    await expect(shown(app, 'at most 60 characters')).toBeVisible();
    await title.fill('Dry bench ☔');
    await button(app, 'Choose photo').click();
    await expect(button(app, 'Remove photo')).toBeVisible();
    await expectAccessible(page);
    await button(app, 'Back').click();
    await button(app, 'Keep editing').click();
    await button(app, 'Save').click();
    await expect(button(app, 'Spot: Dry bench ☔')).toBeVisible();

    await button(app, 'Finish').click();
    await expect(heading(app, 'Badges earned')).toBeVisible();
    await button(app, /^Rain walk/).click();
    await expect(app.getByRole('dialog')).toContainText('Earned');
    const spots = await sim.run(({ features }) => features.spots.list());
    expect(spots).toMatchObject([{ walkId: page.url().split('/').at(-1) }]);
  },
);

test(
  'a link meets the Paywall; Restore opens it, and offline it stays open on day 7 but not on day 8',
  tagged,
  async ({ app, sim }) => {
    await sim.open('pro-gate', '/on-this-day');
    await button(app, 'Restore').click();
    await expect(app.getByRole('alert')).toContainText('No active subscription');
    await (await sim.section('Pro')).getByRole('button', { name: 'Buy on another phone' }).click();
    await button(app, 'Restore').click();
    const empty = shown(app, 'Nothing on this day last year.');
    await expect(empty).toBeVisible();

    await sim.run(({ online }) => online.set(false));
    await sim.advance(7 * DAY_MS);
    await sim.run(({ features }) => features.pro.check());
    await expect(empty).toBeVisible();
    await sim.advance(DAY_MS);
    await expect(shown(app, 'Connect to confirm Pro')).toBeVisible();
    await expect(button(app, 'Subscribe')).toBeDisabled();

    await sim.run(({ online }) => online.set(true));
    await expect(empty).toBeVisible();
  },
);

test(
  'On this day, discoveries and spots work with Pro, and are read-only after a lapse',
  tagged,
  async ({ page, app, sim }) => {
    const back = () => button(app, 'Back').click();
    await sim.open('pro-history', '/explore');
    await button(app, /^On this day/).click();
    await expect(shown(app, 'Down to the park')).toBeVisible();
    await expect(button(app, /^Photo taken at/)).toHaveCount(3);
    await back();

    await button(app, /^Discoveries/).click();
    const places = app.getByTestId('discovery');
    await app.getByRole('radio', { name: 'Uncollected' }).click();
    await expect(places.first()).toContainText(/Konzertkirche.*Landmark1\d\d m/);
    await expect(places.filter({ hasText: 'Collected' })).toHaveCount(0);
    await expectAccessible(page);
    await sim.run(({ walker }) => walker.placeAt({ lat: 52.52, lon: 13.4 }));
    await expect(shown(app, 'No places within 2 km')).toBeVisible();
    await expect(button(app, 'Get this area')).toBeVisible();
    await back();

    await button(app, /^Spots/).click();
    await button(app, /^The bench by the wall/).click();
    await button(app, 'Edit').click();
    await app.getByRole('textbox', { name: 'Note' }).fill('Bring a cushion.');
    await button(app, 'Save').click();
    await expect(heading(app, 'Spot')).toBeVisible();
    await expect(shown(app, 'Bring a cushion.')).toBeVisible();

    await choose(sim, 'Lapsed');
    await expect(shown(app, 'Pro has ended')).toBeVisible();
    await expect(button(app, 'Edit')).toHaveCount(0);
    await expect(app.getByTestId('spot-photo').filter({ visible: true })).toHaveCount(1);
    await button(app, 'Delete spot').click();
    await button(app, 'Delete').click();
    await expect(heading(app, 'Unlock Spots with Pro')).toBeVisible();
    await back();

    await button(app, /^Discoveries Locked: Read-only/).click();
    await expect(places.filter({ hasText: 'Collected' }).first()).toBeVisible();
    await expect(places.filter({ hasNotText: 'Collected' })).toHaveCount(0);
    await back();
    await button(app, /^Badges Locked: Read-only/).click();
    await expect(button(app, /^First mile.*Earned/)).toBeVisible();
    await button(app, 'Renew Pro').click();
    await button(app, /^Subscribe for/).click();
    await expect(heading(app, 'Badges')).toBeVisible();
    await expect(shown(app, 'Pro has ended')).toHaveCount(0);
  },
);
