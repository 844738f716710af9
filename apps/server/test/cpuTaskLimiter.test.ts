import { expect, test } from 'vitest';
import { createCpuTaskLimiter } from '../src/cpuTaskLimiter';

/** Queues a task on each of `limiters`. Returns their indexes in starting order, and how many ran at once. */
async function runTasks(limiters) {
  const startOrder = [];
  let runningCount = 0;
  let maxRunningCount = 0;
  async function runTask(index) {
    startOrder.push(index);
    maxRunningCount = Math.max(maxRunningCount, (runningCount += 1));
    await new Promise(setImmediate);
    runningCount -= 1;
  }
  await Promise.all(limiters.map((limitConcurrency, index) => limitConcurrency(() => runTask(index))));
  return { startOrder, maxRunningCount };
}

test('runs at most two tasks of all kinds at once', async () => {
  const limitHashes = createCpuTaskLimiter(2);

  const { maxRunningCount } = await runTasks([limitHashes, limitHashes, createCpuTaskLimiter(1)]);

  expect(maxRunningCount).toBe(2);
});

test("starts a task ahead of another kind's backlog", async () => {
  const backlog = Array(10).fill(createCpuTaskLimiter(2));

  const { startOrder } = await runTasks([...backlog, createCpuTaskLimiter(1)]);

  expect(startOrder.slice(0, 3)).toEqual([0, 1, 10]);
});
