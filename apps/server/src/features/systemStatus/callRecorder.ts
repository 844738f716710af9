import { type FailureCause, failureCauseSchema, type SystemName } from '@civic/contract';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { CitySystemError } from '../../integrations/citySystem';
import type { SystemCall } from './tables';

const FLUSH_DELAY_MS = 1_000;

export interface CallRecorder {
  /** Settles as `call` does. It only buffers the outcome, so the caller never waits for the database. */
  recordCall: <Result>(system: SystemName, call: Promise<Result>) => Promise<Result>;
  /** Writes the buffered outcomes now. Never rejects: after a failure they stay buffered for the next flush. */
  flushCalls: () => Promise<void>;
}

/** Buffers only each system's latest success and failure, so the number of writes is independent of the load. */
export function createCallRecorder({
  database,
  clock,
  logger,
}: Pick<Dependencies, 'database' | 'clock' | 'logger'>): CallRecorder {
  const bufferedCalls = new Map<string, SystemCall>();
  let flushTimer: NodeJS.Timeout | undefined;
  let latestFlush = Promise.resolve();

  function bufferCall(call: Omit<SystemCall, 'at'>): void {
    bufferedCalls.set(`${call.system}:${call.isSuccess}`, { ...call, at: clock.now() });
    flushTimer ??= setTimeout(() => void flushCalls(), FLUSH_DELAY_MS).unref();
  }

  async function recordCall<Result>(system: SystemName, call: Promise<Result>): Promise<Result> {
    try {
      const result = await call;
      bufferCall({ system, isSuccess: true, cause: null, detail: '' });
      return result;
    } catch (error) {
      if (error instanceof Error) {
        bufferCall({ system, isSuccess: false, cause: classifyError(error), detail: error.message });
      }
      throw error;
    }
  }

  function flushCalls(): Promise<void> {
    clearTimeout(flushTimer);
    flushTimer = undefined;
    // Flushes run in sequence, so blocked writes hold at most one connection of the pool.
    latestFlush = latestFlush.then(saveBufferedCalls);
    return latestFlush;
  }

  async function saveBufferedCalls(): Promise<void> {
    try {
      for (const [key, call] of [...bufferedCalls]) {
        await saveCall(database, call);
        if (bufferedCalls.get(key) === call) bufferedCalls.delete(key);
      }
    } catch (error) {
      logger.warn({ err: error }, 'Saving the latest system calls failed');
    }
  }

  return { recordCall, flushCalls };
}

/** The client of a service other than a city system gives a `FailureCause` as its error's `cause`, if it knows one. */
function classifyError(error: Error): FailureCause {
  return error instanceof CitySystemError ? error.failureCause : failureCauseSchema.catch('unknown').parse(error.cause);
}

/** Keeps the stored call if another instance has saved a later one. */
async function saveCall(database: Database, call: SystemCall): Promise<void> {
  await database
    .insertInto('latestSystemCalls')
    .values(call)
    .onConflict((conflict) =>
      conflict.columns(['system', 'isSuccess']).doUpdateSet(call).where('latestSystemCalls.at', '<=', call.at),
    )
    .execute();
}
