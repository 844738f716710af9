import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';

/** A job can run more than once and on any instance, so `run` must be idempotent. A thrown error retries it. */
export interface Job {
  /** Stored with queued jobs: renaming it needs a migration. */
  name: string;
  /** A cron pattern in UTC, for a recurring job. */
  schedule?: string;
  /** Whether each server start also queues one run. */
  runsAtStartup?: boolean;
  /** Urgent jobs have workers of their own, so they never wait for another kind of job to finish. */
  isUrgent?: boolean;
  run: (dependencies: Dependencies, payload: unknown) => Promise<void>;
}

interface JobRequest {
  name: string;
  /** The record to work on. One job is queued for each `name` and `id`; a second request replaces the first. */
  id: string;
  runAt: Date;
}

/** Above the priority number of recurring jobs (0), so that a backlog does not delay them. */
const RECORD_JOB_PRIORITY = 1;

/** Queues a job with the payload `{ id }`. Pass a transaction to commit the job with the change that needs it. */
export function enqueueJob(database: Database, { id, ...request }: JobRequest): Promise<void> {
  return enqueueJobs(database, { ...request, ids: [id] });
}

/** Does what `enqueueJob` does for each of `ids`, in one statement. */
export async function enqueueJobs(
  database: Database,
  { name, ids, runAt }: Omit<JobRequest, 'id'> & { ids: string[] },
): Promise<void> {
  await sql`
    select from unnest(${ids}::text[]) as record_id, graphile_worker.add_job(
      ${name}, json_build_object('id', record_id),
      run_at => ${runAt}, job_key => ${name} || ':' || record_id, priority => ${RECORD_JOB_PRIORITY}
    )
  `.execute(database);
}
