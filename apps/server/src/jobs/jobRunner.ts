import { parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { JOBS } from './jobList';
import { createJobLogger } from './jobLogger';

const JOB_CONCURRENCY = 4;

export function createTaskList(dependencies: Dependencies): TaskList {
  return Object.fromEntries(JOBS.map((job) => [job.name, (payload: unknown) => job.run(dependencies, payload)]));
}

export async function startJobRunner(dependencies: Dependencies, databaseUrl: string): Promise<Runner> {
  const cronItems = JOBS.flatMap(({ name, schedule }) =>
    schedule === undefined ? [] : [{ task: name, match: schedule, options: { jobKey: name } }],
  );
  const runner = await run({
    connectionString: databaseUrl,
    concurrency: JOB_CONCURRENCY,
    // One further connection listens for new jobs.
    maxPoolSize: JOB_CONCURRENCY + 1,
    noHandleSignals: true,
    logger: createJobLogger(dependencies.logger),
    taskList: createTaskList(dependencies),
    parsedCronItems: parseCronItems(cronItems),
  });
  for (const { name } of JOBS.filter((job) => job.runsAtStartup)) await runner.addJob(name, {}, { jobKey: name });
  return runner;
}
