import { expect, expectAccessible, test } from './support/fixtures';

const button = (app, name) => app.getByRole('button', { name });
const openTab = (app, name) => app.getByRole('tab', { name }).click();

async function switchTo(sim, phone) {
  const cloud = await sim.section('iCloud');
  await sim.reloadingBy(() => button(cloud, `Switch to phone ${phone}`).click());
}

test(
  'a walk, a rename and a deletion reach the other phone',
  { tag: '@sync' },
  async ({ app, sim }) => {
    const walks = app.getByTestId('walk');
    await sim.open('two-phones', '/walks');
    await switchTo(sim, 'B');
    await openTab(app, 'Settings');
    await app.getByRole('switch', { name: 'iCloud sync' }).click();
    await expect(app.getByText('Up to date')).toBeVisible();
    await expect(app.getByText(/Last synced/)).toBeVisible();
    await openTab(app, 'Walks');
    await expect(walks).toHaveText([/Round the old town/, /Down to the park/]);

    await walks.last().click();
    await button(app, /^Delete$/).click();
    await button(app, 'Delete walk').click();
    await openTab(app, 'Walks');
    await expect(walks).toHaveCount(1);
    await walks.click();
    await button(app, 'Rename').click();
    await app.getByLabel('Title').fill('Renamed on B');
    await button(app, 'Save').click();
    await expect(app.getByRole('heading', { name: 'Renamed on B' })).toBeVisible();

    await switchTo(sim, 'A');
    await openTab(app, 'Walks');
    await expect(walks).toHaveText([/Renamed on B/]);

    await sim.run(({ features }) => features.sync.eraseEverywhere());
    await switchTo(sim, 'B');
    await button(app, 'Delete here too').click();
    await openTab(app, 'Walks');
    await expect(app.getByText(/No walks yet/)).toBeVisible();
  },
);

test(
  'sync pauses with its cause, and a backup undoes Delete all data',
  { tag: '@sync' },
  async ({ page, app, sim }) => {
    await sim.open('two-phones', '/settings');
    const cloud = await sim.section('iCloud');
    await cloud.getByText('Signed out').click();
    await expect(button(app, /Sync paused.*signed out of iCloud/)).toBeVisible();
    await expectAccessible(page);

    await cloud.getByText('Another').click();
    await cloud.getByLabel('iCloud storage is full').check();
    await button(app, /Sync paused.*different iCloud account/).click();
    await button(app, 'Sync with this account').click();
    await expect(button(app, /Sync paused.*storage is full/)).toBeVisible();
    await cloud.getByLabel('iCloud storage is full').uncheck();
    await expect(app.getByText('Up to date')).toBeVisible();

    await button(app, 'Back up to a file').click();
    const [{ name, mimeType, bytes }] = await sim.sharedFiles();
    await button(app, 'Delete all data').click();
    await button(app, 'Delete everything').click();
    await button(app, 'From this phone and iCloud').click();
    await expect(button(app, 'Start walk')).toBeVisible();
    await openTab(app, 'Settings');

    async function restore(buffer, report) {
      const picker = page.waitForEvent('filechooser');
      await button(app, 'Restore from a backup').click();
      await (await picker).setFiles({ name, mimeType, buffer });
      await expect(app.getByText(report)).toBeVisible();
      await button(app, 'Done').click();
    }
    await restore(bytes.subarray(0, -10), /incomplete.*Nothing was changed/);
    await restore(bytes, /2 walks added/);
    await openTab(app, 'Walks');
    await expect(app.getByTestId('walk')).toHaveText([/Round the old town/, /Down to the park/]);
  },
);

test(
  'storage faults and a crashed screen lose nothing',
  { tag: '@sync' },
  async ({ app, sim, expectedErrors }) => {
    await sim.open('empty');
    await button(app, 'Start walk').click();
    await expect(button(app, 'Pause')).toBeVisible();
    const sql = (script) => sim.run(({ features }, text) => features.db.exec(text), script);
    await sql(
      `CREATE TRIGGER full BEFORE INSERT ON activeFixes BEGIN SELECT RAISE(FAIL, 'disk is full'); END`,
    );
    await sim.walk(100);
    await expect(app.getByText(/storage is full/i)).toBeVisible();
    await sql('DROP TRIGGER full');

    expectedErrors.push(/Broken on purpose/);
    await sim.run(({ features }) => {
      Object.defineProperty(features, 'whereabouts', {
        get() {
          throw new Error('Broken on purpose');
        },
      });
      // Not by the button, since any redraw may crash the screen before a click gets there.
      return features.recorder.pause();
    });
    await expect(app.getByText('This screen stopped working')).toBeVisible();
    await sim.run(({ features }) => features.recorder.resume());
    await sim.walk(300);
    const walk = await sim.run(({ features }) => features.recorder.finish());
    expect(walk.distanceM).toBeGreaterThan(360);

    await sql('PRAGMA user_version = 999');
    await sim.relaunch();
    await expect(app.getByText(/Update the app to open them/)).toBeVisible();
    await button(app, 'Export the database').click();
    // The latest walk may still be in the journal, which is shared too.
    const exported = await sim.sharedFiles();
    expect(exported.some(({ bytes }) => bytes.includes(walk.id))).toBe(true);
  },
);
