import { defineConfig } from '@playwright/test';
import { findChromium } from './test/e2e/support/chromium';

const port = process.env.PORT ?? '8089';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  globalSetup: './test/e2e/support/buildBundle.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    viewport: { width: 900, height: 800 },
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost', '--no-proxy-server'],
    },
  },
  webServer: {
    // The bundle that a release would run loads and renders much faster than the development one.
    command: 'npm run dev -- --no-dev',
    env: { PORT: port },
    url: `${baseURL}/status`,
    reuseExistingServer: !!process.env.PORT,
  },
});
