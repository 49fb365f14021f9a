import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/**/*.test.ts', 'apps/{cli,server}/**/*.test.ts', 'simulation/*.test.ts'],
    setupFiles: ['./test-support/seed-properties.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
