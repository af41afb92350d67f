import { expect, type Locator, type Page } from '@playwright/test';
import type { Simulator } from '../../../dev/browser/simulator/simulator';
import { INSTANT } from '../../../dev/browser/simulator/walker';
import { strollPath } from '../../../dev/stand-ins/town/demoTown';
import { cutAt, type Path } from '../../../dev/stand-ins/town/paths';

export type SimulatorDriver = ReturnType<typeof driveSimulator>;

export function driveSimulator(page: Page) {
  const panel = page.getByRole('complementary', { name: 'Simulator' });

  /** Runs a function in the page. Like any that Playwright sends there, it captures nothing. */
  async function run<Result, Arg>(task: (simulator: Simulator, arg: Arg) => Result, arg?: Arg) {
    const simulator = await page.evaluateHandle('window.simulator');
    return (await simulator.evaluate(task as any, arg)) as Awaited<Result>;
  }

  async function ready() {
    await page.waitForFunction(() => !document.querySelector('#curtain[aria-busy="true"]'), null, {
      timeout: 0,
      polling: 50,
    });
    expect(await page.locator('#curtain').allInnerTexts()).toEqual([]);
  }

  /** Waits out something that reloads the page, such as a click that switches phones. */
  async function reloadingBy(action: () => Promise<unknown>) {
    await Promise.all([page.waitForEvent('load', { timeout: 0 }), action()]);
    await ready();
  }

  /** Opens the tab that holds a card of the panel, and gives that card. */
  async function section(title: string): Promise<Locator> {
    const tab = await run(
      ({ sections }: any, wanted) => sections.find((found: any) => found.title === wanted).tab,
      title,
    );
    await panel.getByRole('tab', { name: tab }).click();
    return panel.getByRole('region', { name: title, exact: true });
  }

  const mapDrawn = () => page.locator('.map-canvas[aria-busy="false"]').waitFor();

  return {
    panel,
    run,
    reloadingBy,
    section,
    mapDrawn,

    /** Enters one of the panel's starting states, with the walker at instant speed. */
    async open(scenario: string, path = '/') {
      await page.goto(`${path}?scenario=${scenario}`);
      await ready();
      await run(({ walker }, speed) => walker.speed.set(speed), INSTANT);
    },

    /** Kills the app and launches it again. */
    async relaunch(path = '/') {
      await page.goto(path);
      await ready();
    },

    /** Moves the walker along a path, or the stroll's first metres. It presses nothing in the app. */
    walk: (way: Path | number) =>
      run(
        ({ walker, features }, path) => walker.follow(path).then(features.background.settled),
        typeof way === 'number' ? cutAt(strollPath(), way) : way,
      ),

    /** Moves the clock forward while the app is away. */
    advance: (ms: number) =>
      run(({ clock, whileAway }, by) => whileAway(() => clock.advance(by)), ms),

    /** The files of the latest share, once there is one. */
    async sharedFiles() {
      const latest = () =>
        run(({ services }) => services.outbox.items.get().find((item) => item.kind === 'share'));
      await expect.poll(latest).toBeTruthy();
      return Promise.all(
        (await latest())!.files.map(async ({ uri, name, mimeType }) => {
          const dataUrl = await page.evaluate(async (address) => {
            const reader = new FileReader();
            reader.readAsDataURL(await (await fetch(address)).blob());
            await new Promise((resolve) => (reader.onload = resolve));
            return reader.result as string;
          }, uri);
          return { name, mimeType, bytes: Buffer.from(dataUrl.split(',')[1]!, 'base64') };
        }),
      );
    },
  };
}
