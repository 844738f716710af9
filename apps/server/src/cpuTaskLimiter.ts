import pLimit from 'p-limit';

/** Leaves two of libuv's four threads for DNS and files, and two of four cores for requests and PostgreSQL. */
const limitAllTasks = pLimit(2);

type TaskLimiter = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a queue for one kind of CPU-bound task, so that a backlog of one kind does not queue ahead of another. */
export function createCpuTaskLimiter(maxConcurrency: number): TaskLimiter {
  const limitOwnTasks = pLimit(maxConcurrency);
  return (task) => limitOwnTasks(() => limitAllTasks(task));
}
