import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,dev,test,bench}/**/*.test.ts'],
    // The device fakes and their tests run under jest's phone presets.
    exclude: ['**/node_modules/**', '**/dist/**', 'test/e2e/**', 'test/devices/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
