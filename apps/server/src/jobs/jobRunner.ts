import { parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import type { Job } from './job';
import { JOBS } from './jobList';
import { createJobLogger } from './jobLogger';

const JOB_CONCURRENCY = 4;

export function createTaskList(dependencies: Dependencies, jobs: Job[] = JOBS): TaskList {
  return Object.fromEntries(jobs.map((job) => [job.name, (payload: unknown) => job.run(dependencies, payload)]));
}

/** Starts one runner for the urgent jobs and one for the rest. A runner takes only the jobs in its task list. */
export async function startJobRunners(dependencies: Dependencies, databaseUrl: string): Promise<Runner[]> {
  const urgentJobs = JOBS.filter((job) => job.isUrgent);
  const otherJobs = JOBS.filter((job) => !job.isUrgent);
  return [
    await startJobRunner(dependencies, databaseUrl, urgentJobs),
    await startJobRunner(dependencies, databaseUrl, otherJobs),
  ];
}

async function startJobRunner(dependencies: Dependencies, databaseUrl: string, jobs: Job[]): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule === undefined ? [] : [{ task: name, match: schedule, options: { jobKey: name } }],
  );
  const runner = await run({
    connectionString: databaseUrl,
    concurrency: JOB_CONCURRENCY,
    // One further connection listens for new jobs.
    maxPoolSize: JOB_CONCURRENCY + 1,
    noHandleSignals: true,
    logger: createJobLogger(dependencies.logger),
    taskList: createTaskList(dependencies, jobs),
    parsedCronItems: parseCronItems(cronItems),
  });
  for (const { name } of jobs.filter((job) => job.runsAtStartup)) await runner.addJob(name, {}, { jobKey: name });
  return runner;
}
