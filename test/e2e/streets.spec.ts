import { expect, expectAccessible, test } from './support/fixtures';
import { mapColours } from './support/mapColours';

test('get an area, finish streets around home, leave one out, and remove the area @streets', async ({
  page,
  app,
  sim,
}) => {
  const button = (name: string | RegExp) => app.getByRole('button', { name, exact: true });
  const sheet = app.getByRole('dialog');
  const aroundHome = button(/^Around home.*\d+ of \d+ streets within/);
  const goal = async () =>
    (await aroundHome.innerText())
      .match(/(\d+) of (\d+)/)!
      .slice(1)
      .map(Number);
  const requests = () => sim.run(({ services }) => services.tileSource.requests.get().length);
  await sim.open('streets');

  await test.step('the sheet names the host before anything is asked', async () => {
    await button(/^Get this area/).click();
    await expect(sheet).toContainText('From demo-town.example');
    await expect(sheet).toContainText('your IP address');
    expect(await requests()).toBe(0);
  });

  await test.step('a failed download says why, and resumes', async () => {
    const server = (await sim.section('Tile server')).getByLabel('The server');
    await server.selectOption({ label: 'Sends a corrupt tile' });
    await button('Download').click();
    await expect(app.getByRole('alert')).toContainText('sent a damaged part');
    await server.selectOption({ label: 'Answers' });
    await button('Resume').click();
    await app.getByText(/^Neubrandenburg is ready/).waitFor();
    await aroundHome.waitFor();
    await sim.run(({ features }) => features.background.settled());
  });

  await test.step('the switch draws the missed streets', async () => {
    const toggle = app.getByRole('switch', { name: 'Missed streets' });
    const drawnPercent = async () => (await mapColours(page)).missedStreet;
    await expect(toggle).toBeChecked();
    await expect.poll(drawnPercent).toBeGreaterThan(0.5);
    await toggle.click();
    await expect.poll(drawnPercent).toBe(0);
  });

  const [finished, total] = await goal();

  await test.step('the summary names the streets that a walk finished', async () => {
    await button('Start walk').click();
    await button('Finish').waitFor();
    await sim.walk(900);
    await button('Finish').click();
    const heading = app.getByRole('heading', { name: /streets? finished/ });
    const gained = parseInt(await heading.innerText());
    await button('Back').click();
    await expect.poll(goal).toEqual([finished + gained, total]);
  });

  await test.step('the list leaves a street out, and shows another on the map', async () => {
    await aroundHome.click();
    await button(/^Options for /)
      .first()
      .click();
    await button('Can’t be walked').click();
    await expect(button('Put back')).toBeVisible();
    await expectAccessible(page);
    await button(/left · .* away$/)
      .first()
      .click();
    await expect(app.getByRole('status')).toContainText(/ · .*\sleft/);
    await button('Dismiss').click();
    await expect(aroundHome).toContainText(`of ${total - 1} streets`);
  });

  await test.step('home can be moved', async () => {
    await aroundHome.click();
    await button(/^Move home/).click();
    await button('Set home here').click();
    await expect(button(/^Move home/)).toContainText('where you put it');
    await button('Back').click();
  });

  await test.step('Settings removes the area', async () => {
    await app.getByRole('tab', { name: 'Settings' }).click();
    await button(/^Neubrandenburg.*places/).click();
    await button('Remove').click();
    await expect(app.getByText('No areas yet.')).toBeVisible();
  });
});
