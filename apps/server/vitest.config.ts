import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    testTimeout: 30_000,
    hookTimeout: 30_000,
    // Tests share no module state, and importing the server again for each file would double the run time.
    isolate: false,
    maxWorkers: '100%',
  },
});
