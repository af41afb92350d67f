// Builds this folder with its JavaScript embedded, and installs it on the connected iPhone.
import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const FIRST_XCODE_THAT_NEEDS_SCENES = 27;
const APP = 'ios/DerivedData/Build/Products/Release-iphoneos/WalkMap.app';

function stop(message) {
  console.error(`${message}\nSee docs/phone.md.`);
  process.exit(1);
}

function run(command, ...args) {
  const { status } = spawnSync(command, args, { cwd: import.meta.dirname, stdio: 'inherit' });
  if (status !== 0) stop(`${command} ${args[0]} failed.`);
}

function pairedIphones() {
  const folder = mkdtempSync(join(tmpdir(), 'walk-map-'));
  const list = join(folder, 'devices.json');
  run('xcrun', 'devicectl', 'list', 'devices', '--json-output', list);
  const { devices } = JSON.parse(readFileSync(list, 'utf8')).result;
  rmSync(folder, { recursive: true });
  return devices
    .filter((device) => device.hardwareProperties.deviceType === 'iPhone')
    .filter((device) => device.connectionProperties.tunnelState !== 'unavailable')
    .map((device) => ({
      name: device.deviceProperties.name,
      udid: device.hardwareProperties.udid,
    }));
}

function chooseIphone(wanted) {
  const phones = pairedIphones().filter(
    ({ name, udid }) => !wanted || [name, udid].includes(wanted),
  );
  if (phones.length === 0) stop(`Connect and unlock ${wanted ?? 'an iPhone'}, and trust this Mac.`);
  if (phones.length > 1)
    stop(`Set IPHONE to one of: ${phones.map(({ name }) => name).join(', ')}.`);
  return phones[0];
}

if (process.platform !== 'darwin') stop('Building for an iPhone needs a Mac with Xcode.');

const settings = join(import.meta.dirname, '../../.env.local');
if (existsSync(settings)) process.loadEnvFile(settings);
const missing = ['APPLE_TEAM_ID', 'BUNDLE_ID'].filter((name) => !process.env[name]);
if (missing.length > 0) stop(`Set ${missing.join(' and ')}, in the environment or in .env.local.`);

const phone = chooseIphone(process.env.IPHONE);

// Without scenes, JavaScript also runs when iOS launches the app in the background.
const xcode = Number(/\d+/.exec(execFileSync('xcodebuild', ['-version'], { encoding: 'utf8' })));
if (xcode < FIRST_XCODE_THAT_NEEDS_SCENES) process.env.IOS_SCENES ??= 'off';

run('npx', 'expo', 'prebuild', '--platform', 'ios', '--clean');
// Not `expo run:ios`, which creates no provisioning profiles once a project names its team.
run(
  'xcodebuild',
  'build',
  ...['-workspace', 'ios/WalkMap.xcworkspace', '-scheme', 'WalkMap', '-configuration', 'Release'],
  ...['-destination', `id=${phone.udid}`, '-derivedDataPath', 'ios/DerivedData', '-quiet'],
  ...['-allowProvisioningUpdates', '-allowProvisioningDeviceRegistration'],
);
run('xcrun', 'devicectl', 'device', 'install', 'app', '--device', phone.udid, APP);
console.log(`Walk Map is on ${phone.name}.`);
