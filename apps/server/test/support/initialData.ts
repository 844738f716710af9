import { sql } from 'kysely';
import { setTimeout } from 'node:timers/promises';
import { restoreDatabaseSnapshot, saveDatabaseSnapshot } from './databaseSnapshot';

const POLL_INTERVAL_MS = 20;

/** Saves a running server's data after its start-up jobs. Returns a function that restores it and resets the fakes. */
export async function saveInitialData({ database, callRecorder, outages, mailer, pushService }) {
  /** Waits until no job is due or running, and keeps the workers from starting one during `action`. */
  async function runBetweenJobs(action) {
    const hasRun = await database.transaction().execute(async (transaction) => {
      await sql`lock table graphile_worker._private_jobs in exclusive mode`.execute(transaction);
      const dueJobs = await sql`select from graphile_worker.jobs where run_at <= clock_timestamp()`.execute(
        transaction,
      );
      if (dueJobs.rows.length > 0) return false;
      await callRecorder.flushCalls();
      await action(transaction);
      return true;
    });
    if (hasRun) return;
    await setTimeout(POLL_INTERVAL_MS);
    await runBetweenJobs(action);
  }

  await runBetweenJobs(saveDatabaseSnapshot);

  return async function resetData() {
    for (const systemName of Object.keys(outages)) outages[systemName] = false;
    await sql`delete from graphile_worker._private_jobs where locked_at is null`.execute(database);
    await runBetweenJobs(restoreDatabaseSnapshot);
    mailer.sentMessages.length = 0;
    pushService.sentMessages.length = 0;
  };
}
