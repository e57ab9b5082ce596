import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{mobile/contract,mobile/backend,dev,test,bench}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'dev/preview/**', 'test/app/**'],
    setupFiles: ['test/support/seed.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
