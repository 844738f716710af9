import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

/** Each worker runs servers with up to 25 of PostgreSQL's default 100 connections. */
const MAX_WORKER_COUNT = 3;
const SLOW_FILE_PATTERN = /\/test\/(bench|faults|properties|startup|database)\//;

/** A slow file that starts last would leave the other workers idle. */
class SlowFilesFirstSequencer extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const getRank = ({ moduleId }: TestSpecification): number => (SLOW_FILE_PATTERN.test(moduleId) ? 0 : 1);
    return (await super.sort(files)).sort((first, second) => getRank(first) - getRank(second));
  }
}

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // The default of 1 s is too short on a busy machine.
    expect: { poll: { timeout: 15_000, interval: 20 } },
    // Tests share no module state, and importing the server again for each file would double the run time.
    isolate: false,
    // A larger young generation needs fewer garbage collections, and their helper threads would compete for the cores.
    execArgv: ['--min-semi-space-size=64', '--max-semi-space-size=64', '--single-threaded-gc'],
    maxWorkers: MAX_WORKER_COUNT,
    sequence: { sequencer: SlowFilesFirstSequencer },
  },
});
