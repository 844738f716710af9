import type { Runner } from 'graphile-worker';
import type { Logger } from 'pino';
import { type BackgroundTask, repeatTask } from './repeatTask';

const RESTART_INTERVAL_MS = 1_000;
const DATABASE_ERROR_EVENTS = ['pool:fatalError', 'pool:listen:error', 'worker:getJob:error'] as const;

/**
 * Starts a runner, and replaces it after any database error. Depending on the failed statement, graphile-worker itself
 * would stop the runner, keep it without ever taking a job again, or back off for minutes.
 */
export async function superviseRunner(startRunner: () => Promise<Runner>, logger: Logger): Promise<BackgroundTask> {
  let activeRunner: Runner | undefined;

  async function ensureRunner(): Promise<void> {
    if (activeRunner) return;
    const runner = await startRunner();
    activeRunner = runner;
    for (const eventName of DATABASE_ERROR_EVENTS) {
      runner.events.once(eventName, ({ error }) => discardRunner(runner, error));
    }
  }

  function discardRunner(runner: Runner, cause: unknown): void {
    if (runner !== activeRunner) return;
    activeRunner = undefined;
    logger.warn({ err: cause }, 'Job runner lost the database');
    // Not awaited: a runner that has failed to store a job's result may never finish stopping.
    runner.stop().catch((error: unknown) => logger.warn({ err: error }, 'Job runner did not stop cleanly'));
  }

  await ensureRunner();
  const restarts = repeatTask(ensureRunner, RESTART_INTERVAL_MS, (error) =>
    logger.warn({ err: error }, 'Job runner could not be restarted'),
  );
  return {
    async stop() {
      await restarts.stop();
      await activeRunner?.stop();
    },
  };
}
