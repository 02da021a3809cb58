import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['native-checks/*.test.ts'],
    // Two exports in one checkout would empty each other's style cache.
    fileParallelism: false,
    testTimeout: 900_000,
    hookTimeout: 900_000,
  },
});
