import { test as base, expect, type Locator, type Page } from '@playwright/test';
import axe from 'axe-core';
import { driveSimulator, type SimulatorDriver } from './simulator';

interface Fixtures {
  /** The phone's screen, without the panel. */
  app: Locator;
  sim: SimulatorDriver;
  /** A test that causes console errors on purpose pushes patterns for them here. */
  expectedErrors: RegExp[];
}

/** A Wednesday morning, so that no walk crosses midnight or a month's end, whenever the tests run. */
const START_AT = Date.parse('2027-02-17T09:00Z');

export const test = base.extend<Fixtures>({
  context: async ({ context }, use) => {
    await context.addInitScript((aheadMs) => {
      const realNow = Date.now;
      Date.now = () => realNow() + aheadMs;
    }, START_AT - Date.now());
    await use(context);
  },
  app: ({ page }, use) => use(page.locator('#root')),
  sim: ({ page }, use) => use(driveSimulator(page)),
  expectedErrors: [
    async ({ context }, use) => {
      const expected: RegExp[] = [];
      const errors: string[] = [];
      context.on('weberror', (thrown) =>
        errors.push(thrown.error().stack ?? String(thrown.error())),
      );
      context.on('console', (message) => {
        if (message.type() === 'error')
          errors.push(`${message.text()} (${message.location().url})`);
      });
      await use(expected);
      const unexpected = errors.filter((error) => !expected.some((pattern) => pattern.test(error)));
      expect(unexpected, 'errors in the console').toEqual([]);
    },
    { auto: true },
  ],
});

/** Fails on whatever axe rates serious or critical, on the phone's screen unless told otherwise. */
export async function expectAccessible(page: Page, selector = '#root') {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations }: axe.AxeResults = await page.evaluate(
    (within) => (window as any).axe.run(within, { resultTypes: ['violations'] }),
    selector,
  );
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
  expect(serious, 'accessibility violations').toEqual([]);
}

export { expect };
