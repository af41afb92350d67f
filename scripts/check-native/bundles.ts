import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expo, ROOT, type Build } from './workspace';

const TOOLING = /^\/(dev|test|bench|scripts)\//;
const BROWSER_ONLY = /^\/(dev\/browser|node_modules\/(maplibre-gl|mediabunny|react-native-web))\//;
const APP = ['/src/start.tsx', '/src/app/_layout.tsx', '/src/device/deviceServices.ts'];
const LOCAL_SERVICES = ['/dev/phone/localWeather.ts', '/dev/stand-ins/localEntitlements.ts'];

function sourcesIn(folder: string): string[] {
  const map = readdirSync(folder).find((name) => name.endsWith('.map'));
  assert.ok(map, `${folder} holds no source map`);
  return (JSON.parse(readFileSync(join(folder, map), 'utf8')) as { sources: string[] }).sources;
}

export function checkBundles(output: string, build: Build) {
  // Hermes's compiler has no build for Linux on Arm.
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
  expo('cli', ROOT, build, [
    'export',
    ...build.platforms.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', output, '--source-maps', 'external'],
    ...(hasCompiler ? [] : ['--no-bytecode']),
  ]);

  for (const platform of build.platforms) {
    const sources = sourcesIn(join(output, '_expo/static/js', platform));
    const needed = build.isRelease ? APP : [...APP, ...LOCAL_SERVICES];
    const unwanted = (source: string) =>
      BROWSER_ONLY.test(source) || (build.isRelease && TOOLING.test(source));
    assert.deepEqual(
      needed.filter((source) => !sources.includes(source)),
      [],
    );
    assert.deepEqual(sources.filter(unwanted), []);
  }
}
