import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { include: ['{src,dev,scripts,test}/**/*.test.ts'], testTimeout: 120_000 },
});
