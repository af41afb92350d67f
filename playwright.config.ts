import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/e2e/support/chromium';

const port = process.env.PORT ?? '8089';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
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
    launchOptions,
  },
  webServer: {
    // Metro would spend over a second on every page load, joining the bundle again.
    command: 'npm run dev -- --built --no-minify',
    timeout: 600_000,
    env: { PORT: port },
    url: baseURL,
    reuseExistingServer: !!process.env.PORT,
  },
});
