import { parseCronItems, run, type TaskList } from 'graphile-worker';
import { createPool } from '../database/connection';
import type { Dependencies } from '../dependencies';
import type { Job } from './job';
import { JOBS } from './jobList';
import { createJobLogger } from './jobLogger';

const JOB_CONCURRENCY = 4;
/** One further connection listens for new jobs. */
const POOL_OPTIONS = { poolSize: JOB_CONCURRENCY + 1, statementTimeoutMs: 0 };

interface JobRunner {
  /** Lets running jobs finish, then closes the runner's connections. */
  stop: () => Promise<void>;
}

export function createTaskList(dependencies: Dependencies, jobs: Job[] = JOBS): TaskList {
  return Object.fromEntries(jobs.map((job) => [job.name, (payload: unknown) => job.run(dependencies, payload)]));
}

/** Starts one runner for the urgent jobs and one for the rest. A runner takes only the jobs in its task list. */
export async function startJobRunners(dependencies: Dependencies, databaseUrl: string): Promise<JobRunner[]> {
  const urgentJobs = JOBS.filter((job) => job.isUrgent);
  const otherJobs = JOBS.filter((job) => !job.isUrgent);
  return [
    await startJobRunner(dependencies, databaseUrl, urgentJobs),
    await startJobRunner(dependencies, databaseUrl, otherJobs),
  ];
}

async function startJobRunner(dependencies: Dependencies, databaseUrl: string, jobs: Job[]): Promise<JobRunner> {
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule === undefined ? [] : [{ task: name, match: schedule, options: { jobKey: name } }],
  );
  // graphile-worker would not wait for a pool of its own to close.
  const pgPool = createPool(databaseUrl, dependencies.logger, POOL_OPTIONS);
  const runner = await run({
    pgPool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createJobLogger(dependencies.logger),
    taskList: createTaskList(dependencies, jobs),
    parsedCronItems: parseCronItems(cronItems),
  });
  for (const { name } of jobs.filter((job) => job.runsAtStartup)) await runner.addJob(name, {}, { jobKey: name });
  return {
    async stop() {
      await runner.stop();
      await pgPool.end();
    },
  };
}
