import { HOME } from '../../dev/stand-ins/town/extent';
import { shifted } from '../../dev/stand-ins/town/paths';
import { fixesAlong } from '../../dev/stand-ins/town/streetWalks';
import { expect, test } from './support/fixtures';

const FIELDS = shifted(HOME, 3000, 3000);
const [BATCHES, FIXES_A_BATCH] = [10, 5];
const NO_WORK = { renders: 0, mapFrames: 0, transactions: 0 };

/** Runs in the page before the app. A write outside a transaction is one of its own. */
function countWork() {
  const counts = { renders: 0, mapFrames: 0, transactions: 0 };
  let inTransaction = false;
  const before = (owner, method, note) => {
    const original = owner[method];
    owner[method] = function (...args) {
      note(...args);
      return original.apply(this, args);
    };
  };
  before(WebGL2RenderingContext.prototype, 'clear', () => counts.mapFrames++);
  before(Worker.prototype, 'postMessage', ({ args: [sql = ''] = [] }) => {
    const writes = /\b(BEGIN|INSERT|UPDATE|DELETE|REPLACE)\b/.test(sql);
    if (writes && !inTransaction) counts.transactions++;
    if (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql)) inTransaction = sql.startsWith('BEGIN');
  });
  Object.assign(window, {
    takeCounts() {
      const taken = { ...counts };
      for (const key in counts) counts[key] = 0;
      return taken;
    },
    __REACT_DEVTOOLS_GLOBAL_HOOK__: {
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot: (_, root) => root.containerInfo.id === 'root' && counts.renders++,
    },
  });
}

test('in the background a batch of fixes draws nothing and costs one transaction', async ({
  page,
  app,
  sim,
}) => {
  async function takeCounts() {
    // Longer than the app puts off any redraw.
    await page.waitForTimeout(1000);
    return page.evaluate<typeof NO_WORK>('takeCounts()');
  }
  const fixes = fixesAlong([FIELDS, shifted(FIELDS, 400, 0)], { startedAt: 0 });
  async function deliverBatches() {
    for (let batch = 0; batch < BATCHES; batch++)
      await sim.run(
        async ({ clock, services, features }, batch) => {
          await services.location.deliver(
            batch.map((fix) => (clock.advance(3000), { ...fix, t: clock.now() })),
          );
          await features.background.settled();
        },
        fixes.splice(0, FIXES_A_BATCH),
      );
  }

  await page.addInitScript(countWork);
  await sim.open('health-connected');
  await sim.run(({ walker, services, whileAway }, start) => {
    whileAway(() => services.entitlements.setPlan('pro'));
    walker.placeAt(start);
    // A walker who is this slow reports no position of their own meanwhile.
    walker.speed.set(0.001);
    void walker.stand(2);
  }, FIELDS);
  await app.getByRole('button', { name: 'Start walk' }).click();
  await expect(app.getByText('Recording')).toBeVisible();
  await deliverBatches();
  await expect(app.getByText(/^1\d\d m of new ground$/)).toBeVisible();
  expect(Object.values(await takeCounts())).not.toContain(0);

  await (await sim.section('Device')).getByRole('switch', { name: 'Locked' }).check();
  await sim.mapDrawn();
  await expect.poll(takeCounts).toEqual(NO_WORK);
  await deliverBatches();
  expect(await takeCounts()).toEqual({ ...NO_WORK, transactions: BATCHES });

  await sim.panel.getByRole('button', { name: '+1 hour' }).click();
  await page.getByRole('button', { name: 'Still walking?' }).click();
  await expect(page.getByRole('region', { name: 'Locked phone' })).toBeHidden();
  await expect(app.getByRole('group', { name: /^Distance: 3[7-9]\d m$/ })).toBeVisible();
});
