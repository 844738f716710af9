import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { JOBS } from './jobList';
import { type BackgroundTask, repeatTask } from './repeatTask';

/** Shorter than SHUTDOWN_TIMEOUT_MS, so that a job can store its result before the process ends. */
export const JOB_TIMEOUT_MS = 20_000;
/** Longer than JOB_TIMEOUT_MS, and than the forwarding lease that a job takes. */
export const LOCK_TIMEOUT_SECONDS = 45;
const CHECK_INTERVAL_MS = 5_000;

/**
 * A job stays locked if its process is killed or loses the database, and graphile-worker unlocks it only after 4 hours.
 * Recurring jobs are not checked, because they may run for longer and their next run replaces a locked one.
 */
export function startUnlockingAbandonedJobs({ database, logger }: Dependencies): BackgroundTask {
  return repeatTask(
    () => unlockAbandonedJobs(database),
    CHECK_INTERVAL_MS,
    (error) => logger.warn({ err: error }, 'Unlocking abandoned jobs failed'),
  );
}

async function unlockAbandonedJobs(database: Database): Promise<void> {
  const jobNames = JOBS.filter(({ schedule, pollIntervalMs }) => !schedule && !pollIntervalMs).map(({ name }) => name);
  // graphile-worker sets locked_at from PostgreSQL's clock.
  await sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where task_identifier = any(${jobNames}) and locked_at < now() - make_interval(secs => ${LOCK_TIMEOUT_SECONDS})
    ))
  `.execute(database);
}
