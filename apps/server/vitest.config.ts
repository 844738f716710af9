import { defineConfig } from 'vitest/config';

/** Each worker runs servers with up to 25 of PostgreSQL's default 100 connections. */
const MAX_WORKER_COUNT = 3;

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    testTimeout: 30_000,
    hookTimeout: 30_000,
    // Tests share no module state, and importing the server again for each file would double the run time.
    isolate: false,
    maxWorkers: MAX_WORKER_COUNT,
  },
});
