import { addJobAdhoc, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import { createPool } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { JOB_TIMEOUT_MS, startUnlockingAbandonedJobs } from './abandonedJobs';
import type { Job } from './job';
import { JOBS } from './jobList';
import { createJobLogger } from './jobLogger';
import { type BackgroundTask, repeatTask } from './repeatTask';
import { superviseRunner } from './superviseRunner';

const JOB_CONCURRENCY = 4;
/** One further connection listens for new jobs. */
const POOL_OPTIONS = { poolSize: JOB_CONCURRENCY + 1 };

export function createTaskList(dependencies: Dependencies, jobs: Job[] = JOBS): TaskList {
  return Object.fromEntries(
    jobs.map((job) => [
      job.name,
      (payload: unknown) => job.run(dependencies, payload, AbortSignal.timeout(JOB_TIMEOUT_MS)),
    ]),
  );
}

/** Starts one runner for the urgent jobs and one for the rest. A runner takes only the jobs in its task list. */
export async function startJobRunners(dependencies: Dependencies, databaseUrl: string): Promise<BackgroundTask[]> {
  const urgentJobs = JOBS.filter((job) => job.isUrgent);
  // Includes the polled jobs, because an upgraded database can hold queued runs of them.
  const otherJobs = JOBS.filter((job) => !job.isUrgent);
  return [
    await startJobRunner(dependencies, databaseUrl, urgentJobs),
    await startJobRunner(dependencies, databaseUrl, otherJobs),
    startUnlockingAbandonedJobs(dependencies),
    ...startPolledJobs(dependencies),
  ];
}

function startPolledJobs(dependencies: Dependencies): BackgroundTask[] {
  return JOBS.flatMap((job) => {
    if (job.pollIntervalMs === undefined) return [];
    return repeatTask(
      () => job.run(dependencies, {}, AbortSignal.timeout(JOB_TIMEOUT_MS)),
      job.pollIntervalMs,
      (error) => dependencies.logger.warn({ err: error, jobName: job.name }, 'Polled job failed'),
    );
  });
}

async function startJobRunner(dependencies: Dependencies, databaseUrl: string, jobs: Job[]): Promise<BackgroundTask> {
  // graphile-worker would not wait for a pool of its own to close.
  const pgPool = createPool(databaseUrl, dependencies.logger, POOL_OPTIONS);
  const supervisor = await superviseRunner(() => runJobs(dependencies, pgPool, jobs), dependencies.logger);
  return {
    async stop() {
      await supervisor.stop();
      await pgPool.end();
    },
  };
}

async function runJobs(dependencies: Dependencies, pgPool: pg.Pool, jobs: Job[]): Promise<Runner> {
  const logger = createJobLogger(dependencies.logger);
  for (const { name } of jobs.filter((job) => job.runsAtStartup)) {
    await addJobAdhoc({ pgPool, logger }, name, {}, { jobKey: name });
  }
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule === undefined ? [] : [{ task: name, match: schedule, options: { jobKey: name } }],
  );
  return run({
    pgPool,
    logger,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    taskList: createTaskList(dependencies, jobs),
    parsedCronItems: parseCronItems(cronItems),
    // Without batching, a failure to store a job's result is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}
