import { runOnce } from 'graphile-worker';
import { sql } from 'kysely';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pino } from 'pino';
import { test as baseTest, inject } from 'vitest';
import { createTemporaryCopy } from '../../dev/databases';
import { createDevDependencies } from '../../dev/devDependencies';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createApp } from '../../src/createApp';
import { createDatabase, createPool } from '../../src/database/connection';
import { createReservedDatabase } from '../../src/features/sos/reservedPool';
import { startHttpServer } from '../../src/http/httpServer';
import { JOBS } from '../../src/jobs/jobList';
import { createJobLogger } from '../../src/jobs/jobLogger';
import { createTaskList } from '../../src/jobs/jobRunner';
import { createLogger } from '../../src/logger';
import { restoreDatabaseSnapshot } from './databaseSnapshot';

/** Far in the future, so that no queued job is due by PostgreSQL's clock until `runDueJobs` releases it. */
const START_TIME = new Date('2099-01-05T04:00:00Z');

/**
 * Each file has its own database and connection pools. Each test has its own server, clock and fakes, and starts with
 * only the rows that the migrations insert.
 */
export const test = baseTest
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  .extend('databaseUrl', { scope: 'file' }, async ({}, { onCleanup }) => {
    const temporaryDatabase = await createTestDatabase();
    onCleanup(temporaryDatabase.drop);
    return temporaryDatabase.url;
  })
  .extend('pools', { scope: 'file' }, ({ databaseUrl }, { onCleanup }) => {
    const logger = pino({ enabled: false });
    const database = createDatabase(databaseUrl, logger);
    const reservedDatabase = createReservedDatabase(databaseUrl, logger);
    const jobPool = createPool(databaseUrl, logger, { poolSize: 2 });
    onCleanup(() => Promise.all([database.destroy(), reservedDatabase.destroy(), jobPool.end()]));
    return { database, reservedDatabase, jobPool };
  })
  .extend('testServer', async ({ databaseUrl, pools }, { onCleanup }) => {
    await restoreDatabaseSnapshot(pools.database);
    const testServer = await startTestServer(databaseUrl, pools);
    onCleanup(testServer.stop);
    return testServer;
  });

export function createTestDatabase() {
  return createTemporaryCopy(inject('templateDatabaseName'));
}

async function startTestServer(databaseUrl, { database, reservedDatabase, jobPool }) {
  const logLines = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const clock = createFakeClock(START_TIME);
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'civic-photos-'));
  const dependencies = {
    ...createDevDependencies({ database, databaseUrl, clock, logger, photoDirectory }),
    reservedDatabase,
  };
  const server = await startHttpServer(createApp(dependencies), { port: 0, host: '127.0.0.1' });

  return {
    ...dependencies,
    clock,
    logLines,
    guestConnection: { baseUrl: `http://127.0.0.1:${server.port}`, fetch },

    /** Runs the queued jobs that are due on the fake clock, then each polled job once. */
    async runDueJobs() {
      const dueJobIds = sql`array(select id from graphile_worker.jobs where run_at <= ${clock.now()})`;
      await sql`select from graphile_worker.reschedule_jobs(${dueJobIds}, run_at => now())`.execute(database);
      const taskList = createTaskList(dependencies);
      await runOnce({
        pgPool: jobPool,
        taskList,
        logger: createJobLogger(logger),
        noHandleSignals: true,
        // Only with batching does runOnce wait until the jobs' results are stored.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      });
      for (const job of JOBS.filter(({ pollIntervalMs }) => pollIntervalMs)) await job.run(dependencies, {});
    },

    /** Runs every recurring job once. */
    async runScheduledJobs() {
      for (const job of JOBS.filter(({ schedule }) => schedule)) await job.run(dependencies, {});
    },

    async stop() {
      await Promise.all([server.stop(), dependencies.liveEvents.stopListening()]);
      await dependencies.callRecorder.flushCalls();
      await rm(photoDirectory, { recursive: true });
    },
  };
}
