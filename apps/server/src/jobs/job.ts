import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { type Placeholders, prepareQuery } from '../database/prepareQuery';
import type { Dependencies } from '../dependencies';

/**
 * A job can run more than once and on any instance, so `run` must be idempotent. A thrown error retries it.
 * A job without `schedule` is started again if it outlasts the lock timeout in abandonedJobs.ts.
 */
export interface Job {
  /** Stored with queued jobs: renaming it needs a migration. */
  name: string;
  /** A cron pattern in UTC, for a recurring job. */
  schedule?: string;
  /** For a job that has a table of its own as its queue, and works in batches. Every instance runs it this often. */
  pollIntervalMs?: number;
  /** Whether each server start, and each recovery from a database outage, also queues one run. */
  runsAtStartup?: boolean;
  /** Urgent jobs have workers of their own, so they never wait for another kind of job to finish. */
  isUrgent?: boolean;
  /** `signal` aborts JOB_TIMEOUT_MS after the start. Pass it to every call that is not safe to repeat. */
  run: (dependencies: Dependencies, payload: unknown, signal: AbortSignal) => Promise<void>;
}

interface JobRequest {
  name: string;
  /** The record to work on. One job is queued for each `name` and `id`; a second request replaces the first. */
  id: string;
  runAt: Date;
  /** Whether every other due job runs first. For slow jobs that an outage queues by the thousand. */
  isLowPriority?: boolean;
}

/** Above the priority number of recurring jobs (0), so that a backlog does not delay them. */
const RECORD_JOB_PRIORITY = 1;
const LOW_PRIORITY = 2;

/** Queues a job with the payload `{ id }`. Pass a transaction to commit the job with the change that needs it. */
export function enqueueJob(database: Database, { id, ...request }: JobRequest): Promise<void> {
  return enqueueJobs(database, { ...request, ids: [id] });
}

const addJobs = prepareQuery(
  (
    database,
    { name, ids, runAt, priority }: Placeholders<{ name: string; ids: string[]; runAt: Date; priority: number }>,
  ) =>
    database.selectFrom(sql`unnest(${ids}::text[])`.as('recordId')).select(
      sql`(graphile_worker.add_job(
        ${name}, json_build_object('id', record_id),
        run_at => ${runAt}, job_key => ${name} || ':' || record_id, priority => ${priority}
      )).id`.as('jobId'),
    ),
);

/** Does what `enqueueJob` does for each of `ids`, in one statement. */
export async function enqueueJobs(
  database: Database,
  { name, ids, runAt, isLowPriority }: Omit<JobRequest, 'id'> & { ids: string[] },
): Promise<void> {
  await addJobs(database, { name, ids, runAt, priority: isLowPriority ? LOW_PRIORITY : RECORD_JOB_PRIORITY });
}
