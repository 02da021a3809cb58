import { defineConfig } from 'vitest/config';

// The platform-neutral code. Anything that touches React Native runs under Jest.
export default defineConfig({
  test: {
    include: ['packages/{catalog,generator,clock,logbook}/**/*.test.ts', 'scripts/**/*.test.ts'],
    setupFiles: ['test/seed-properties.ts'],
    testTimeout: 60_000,
  },
});
