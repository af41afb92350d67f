// All that can be learnt about the phone builds without Apple's or Google's tools.
import assert from 'node:assert/strict';
import { existsSync, mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';
import { checkManifest } from './android';
import { checkBundles } from './bundles';
import { checkApp, checkWatch, checkWidget } from './ios';
import { checkLiveCard } from './liveCard';
import { checkLinking, checkSwiftSyntax } from './modules';
import { BUILDS, copyProject, expo, ROOT, type Build } from './workspace';

const scratch = realpathSync(mkdtempSync(join(tmpdir(), 'check-native-')));
// Expo's commands log into a folder beside their project.
const logs = BUILDS.map(({ folder }) => join(ROOT, folder, '.expo')).filter(
  (path) => !existsSync(path),
);
after(() => [scratch, ...logs].forEach((path) => rmSync(path, { recursive: true, force: true })));
const copy = copyProject(join(scratch, 'project'));

const check = (claim: string, work: () => unknown) =>
  void test(claim, async () => void (await work()));
const prebuild = (build: Build, platform: string) =>
  expo('cli', copy, build, ['prebuild', '--no-install', '--platform', platform]);

check('all Swift parses', checkSwiftSyntax);

for (const [index, build] of BUILDS.entries()) {
  const project = join(copy, build.folder);
  const ios = join(project, 'ios');

  void describe(build.name, () => {
    check('links the native modules that it should', () => checkLinking(copy, build));
    check('generates an Xcode project', () => prebuild(build, 'ios'));
    check('embeds both targets, and asks only for what it uses', () => checkApp(ios, build));
    check('has the Live Activity target', () => checkWidget(ios));
    check('renders the live card', () =>
      checkLiveCard(join(scratch, `widgets-${index}.js`), build),
    );
    check('has the watch target', () => checkWatch(ios));

    if (build.platforms.includes('android')) {
      check('refuses to build for Android without a map key', () =>
        assert.throws(
          () => prebuild({ ...build, mapsKey: '' }, 'android'),
          /Set GOOGLE_MAPS_API_KEY/,
        ),
      );
      check('generates an Android project', () => prebuild(build, 'android'));
      check('has the Android permissions and map key', () => checkManifest(project, build));
    }

    check(`bundles the right code for ${build.platforms.join(' and ')}`, () =>
      checkBundles(join(scratch, `bundles-${index}`), build),
    );
  });
}
