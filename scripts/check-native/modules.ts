import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { dependencies } from '../../package.json';
import { declaredTypes, syntaxErrors } from './swift';
import { expo, ROOT, type Build } from './workspace';

const RELEASE_MODULES = 'modules';
const DEV_MODULES = 'dev/phone/modules';

interface ExpoModule {
  packageName: string;
  pods: { podspecDir: string }[];
  modules: { class: string }[];
  appDelegateSubscribers: string[];
}

const read = (path: string) => readFileSync(path, 'utf8');

const filesIn = (folder: string, ending: RegExp) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => ending.test(name))
    .map((name) => join(folder, name));

const swiftIn = (folder: string) => filesIn(folder, /\.swift$/);
const modulesIn = (folder: string) =>
  readdirSync(join(ROOT, folder)).filter((name) => !name.startsWith('.'));

function hasAppleCode(dependency: string): boolean {
  const folders = ['.', 'ios', 'apple'].map((sub) => join(ROOT, 'node_modules', dependency, sub));
  return folders.some(
    (folder) => existsSync(folder) && readdirSync(folder).some((name) => name.endsWith('.podspec')),
  );
}

export function checkSwiftSyntax() {
  const files = ['targets', RELEASE_MODULES, DEV_MODULES].flatMap((top) =>
    swiftIn(join(ROOT, top)),
  );
  assert.notDeepEqual(files, []);
  const faults = files.flatMap((file) =>
    syntaxErrors(read(file)).map((line) => `${relative(ROOT, file)}:${line}`),
  );
  assert.deepEqual(faults, []);
}

export function checkLinking(root: string, build: Build) {
  const ask = (...args: string[]): unknown =>
    JSON.parse(expo('autolinking', root, build, [...args, '--json']));
  const { modules } = ask('resolve', '--platform', 'apple') as { modules: ExpoModule[] };
  const others = ask('react-native-config', '--platform', 'ios') as { dependencies: object };
  const linked = [
    ...modules.map(({ packageName }) => packageName),
    ...Object.keys(others.dependencies),
  ];

  // The Podfile links React Native itself.
  const libraries = Object.keys(dependencies).filter(
    (name) => name !== 'react-native' && hasAppleCode(name),
  );
  const own = [...modulesIn(RELEASE_MODULES), ...modulesIn(DEV_MODULES)];
  assert.deepEqual(
    [...libraries, ...own].filter((name) => !linked.includes(name)),
    build.isRelease ? modulesIn(DEV_MODULES) : [],
  );

  let swift = '';
  for (const module of modules.filter(({ packageName }) => own.includes(packageName))) {
    const source = module.pods.flatMap((pod) => swiftIn(pod.podspecDir).map(read)).join('\n');
    for (const name of [
      ...module.modules.map((entry) => entry.class),
      ...module.appDelegateSubscribers,
    ])
      assert.ok(name in declaredTypes(source), `${module.packageName} declares no class ${name}`);
    swift += source;
  }

  // Expo sends an event to every module that declares its name.
  const events =
    swift
      .match(/Events\([^)]*/g)
      ?.join()
      .match(/"\w+"/g) ?? [];
  assert.deepEqual(events, [...new Set(events)], 'two modules share an event');

  const adapters = filesIn(join(ROOT, 'src/device'), /\.tsx?$/)
    .map(read)
    .join('\n');
  for (const [, name] of adapters.matchAll(/NativeModule<\w+>\('(\w+)'\)/g))
    assert.ok(swift.includes(`Name("${name}")`), `no linked module is named ${name}`);
}
