import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from 'pino';

/** graphile-worker reports every completed job at its `info` level, which is our `debug`. */
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

export function createJobLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => logger[LOG_LEVELS[level]](message));
}
