// Serves the simulator through Metro, or with --built as a production export.
// Other arguments go on to Expo.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import sirv from 'sirv';

const here = import.meta.dirname;
const root = join(here, '../..');

// The page fetches these by address, so Metro never sees them.
const VENDOR_FILES = {
  'canvaskit.wasm': 'canvaskit-wasm/bin/full/canvaskit.wasm',
  'heic-to.js': 'heic-to/dist/iife/heic-to.js',
  'maplibre-gl-worker.mjs': 'maplibre-gl/dist/maplibre-gl-worker.mjs',
  'maplibre-gl.css': 'maplibre-gl/dist/maplibre-gl.css',
  'maplibre-gl.mjs': 'maplibre-gl/dist/maplibre-gl.mjs',
  'mediabunny.mjs': 'mediabunny/dist/bundles/mediabunny.min.mjs',
  sqlite: '@sqlite.org/sqlite-wasm/dist',
};

function isFree(port) {
  return new Promise((resolve) => {
    const probe = createServer().once('error', () => resolve(false));
    probe.listen(port, 'localhost', () => probe.close(() => resolve(true)));
  });
}

function runExpo(...args) {
  const cli = join(root, 'node_modules/expo/bin/cli');
  const extra = process.argv.slice(2).filter((argument) => argument !== '--built');
  const expo = spawn(process.execPath, [cli, ...args, ...extra], {
    cwd: here,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // The root's tsconfig.json covers this folder.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Otherwise Expo tries to download a debugger for phones, even offline.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  process.on('exit', () => expo.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());
  return expo;
}

let port = Number(process.env.PORT ?? 8081);
while (!(await isFree(port))) {
  if (process.env.PORT) {
    console.error(`Port ${port} is in use. Set PORT to another, or leave it unset.`);
    process.exit(1);
  }
  port++;
}

for (const [name, source] of Object.entries(VENDOR_FILES))
  cpSync(join(root, 'node_modules', source), join(here, 'public/vendor', name), {
    recursive: true,
  });

const address = `http://localhost:${port}`;

if (process.argv.includes('--built')) {
  const [status] = await once(runExpo('export', '--platform', 'web'), 'exit');
  if (status !== 0) process.exit(1);
  createServer(sirv(join(here, 'dist'), { single: true, etag: true })).listen(port, 'localhost');
} else {
  runExpo('start', '--localhost', '--port', String(port)).on('exit', (status) =>
    process.exit(status ?? 1),
  );
  while (!(await fetch(`${address}/status`).catch(() => null))) await sleep(300);
}
console.log(`\n  Open Walk Tracking Map at ${address}\n`);
