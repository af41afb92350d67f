import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, symlinkSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';

export const ROOT = resolve(__dirname, '../..');
export const BUNDLE_ID = 'org.example.checked';
export const TEAM_ID = 'ABCDE12345';

export interface Build {
  name: string;
  /** The Expo project, from the repository's root. */
  folder: string;
  platforms: ('ios' | 'android')[];
  mapsKey: string;
  isRelease: boolean;
}

/** Between them, the two cover both maps. */
export const BUILDS: Build[] = [
  {
    name: 'release',
    folder: '.',
    platforms: ['ios', 'android'],
    mapsKey: 'maps-key',
    isRelease: true,
  },
  { name: 'dev/phone', folder: 'dev/phone', platforms: ['ios'], mapsKey: '', isRelease: false },
];

const PREBUILD_INPUTS = [
  'package.json',
  'app.config.ts',
  'config',
  'src',
  'assets',
  'modules',
  'targets',
  'dev/phone',
];

/** Prebuild writes beside its project and edits package.json, so it gets a copy. */
export function copyProject(to: string): string {
  mkdirSync(to);
  const isGenerated = (path: string) =>
    path === join(ROOT, 'dev/phone/ios') || basename(path) === 'node_modules';
  for (const input of PREBUILD_INPUTS)
    cpSync(join(ROOT, input), join(to, input), {
      recursive: true,
      filter: (path) => !isGenerated(path),
    });
  symlinkSync(join(ROOT, 'node_modules'), join(to, 'node_modules'));
  return to;
}

/** Runs one of Expo's commands offline, whatever build settings the caller has. */
export function expo(
  tool: 'cli' | 'autolinking',
  root: string,
  build: Build,
  args: string[],
  env: Record<string, string> = {},
): string {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [join(ROOT, 'node_modules/expo/bin', tool), ...args],
    {
      cwd: join(root, build.folder),
      encoding: 'utf8',
      maxBuffer: Infinity,
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        BUNDLE_ID,
        APPLE_TEAM_ID: TEAM_ID,
        GOOGLE_MAPS_API_KEY: build.mapsKey,
        IOS_SCENES: '',
        ...env,
      },
    },
  );
  if (status !== 0) throw new Error(`expo ${args.join(' ')} failed:\n${stdout}${stderr}`);
  return stdout;
}
