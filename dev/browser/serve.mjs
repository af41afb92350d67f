// Serves the simulator. Arguments go on to `expo start`, such as --no-dev.
import { spawn } from 'node:child_process';
import { cpSync } from 'node:fs';
import { createServer } from 'node:net';
import { basename, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const here = import.meta.dirname;
const root = join(here, '../..');

// The page fetches these by address, so Metro never sees them.
const VENDOR_FILES = [
  'node_modules/canvaskit-wasm/bin/full/canvaskit.wasm',
  'node_modules/maplibre-gl/dist/maplibre-gl-worker.mjs',
  'node_modules/maplibre-gl/dist/maplibre-gl.css',
  'node_modules/heic-to/dist/iife/heic-to.js',
];

function isFree(port) {
  return new Promise((resolve) => {
    const probe = createServer().once('error', () => resolve(false));
    probe.listen(port, 'localhost', () => probe.close(() => resolve(true)));
  });
}

let port = Number(process.env.PORT ?? 8081);
while (!(await isFree(port))) {
  if (process.env.PORT) {
    console.error(`Port ${port} is in use. Set PORT to another, or leave it unset.`);
    process.exit(1);
  }
  port++;
}

for (const file of VENDOR_FILES)
  cpSync(join(root, file), join(here, 'public/vendor', basename(file)));

const cli = join(root, 'node_modules/expo/bin/cli');
const args = ['start', here, '--localhost', '--port', String(port), ...process.argv.slice(2)];
const expo = spawn(process.execPath, [cli, ...args], {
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
expo.on('exit', (code) => process.exit(code ?? 0));
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));

const address = `http://localhost:${port}`;
while (!(await fetch(`${address}/status`).catch(() => null))) await sleep(300);
console.log(`\n  Walk Tracking Map is at ${address}\n  The first load takes about a minute.\n`);
