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
export async function enqueueJob(database: Database, { name, id, runAt }: JobRequest): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      ${name}, ${JSON.stringify({ id })},
      run_at => ${runAt}, job_key => ${`${name}:${id}`}, priority => ${RECORD_JOB_PRIORITY}
    )
  `.execute(database);
}
