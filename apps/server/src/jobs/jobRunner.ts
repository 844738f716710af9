import { parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { accountJobs } from '../features/accounts/jobs';
import { complaintJobs } from '../features/complaints/jobs';
import { photoJobs } from '../features/photos/jobs';
import type { Job } from './job';
import { createJobLogger } from './jobLogger';

const JOB_CONCURRENCY = 4;

export const JOBS: Job[] = [...accountJobs, ...complaintJobs, ...photoJobs];

export function createTaskList(dependencies: Dependencies): TaskList {
  return Object.fromEntries(JOBS.map((job) => [job.name, (payload: unknown) => job.run(dependencies, payload)]));
}

export function startJobRunner(dependencies: Dependencies, databaseUrl: string): Promise<Runner> {
  const cronItems = JOBS.flatMap(({ name, schedule }) =>
    schedule === undefined ? [] : [{ task: name, match: schedule, options: { jobKey: name } }],
  );
  return run({
    connectionString: databaseUrl,
    concurrency: JOB_CONCURRENCY,
    // One further connection listens for new jobs.
    maxPoolSize: JOB_CONCURRENCY + 1,
    noHandleSignals: true,
    logger: createJobLogger(dependencies.logger),
    taskList: createTaskList(dependencies),
    parsedCronItems: parseCronItems(cronItems),
  });
}
