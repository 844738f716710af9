import type { Express } from 'express';
import type { Dependencies } from './dependencies';
import { type RunningServer, startHttpServer } from './http/httpServer';
import { startJobRunners } from './jobs/jobRunner';

/** Longer than the longest call that a job makes to a city system. */
export const SHUTDOWN_TIMEOUT_MS = 25_000;

interface ServerOptions {
  app: Express;
  dependencies: Dependencies;
  databaseUrl: string;
  port: number;
  /** Every interface if absent. */
  host?: string;
}

/** Serves `app` and runs jobs. `stop` ends event streams, lets requests and jobs finish, then closes the pools. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { app, dependencies, databaseUrl, port, host } = options;
  const { database, reservedDatabase, liveEvents } = dependencies;
  const httpServer = await startHttpServer(app, { port, host });
  const jobRunners = await startJobRunners(dependencies, databaseUrl);
  return {
    port: httpServer.port,
    async stop() {
      await Promise.all([httpServer.stop(), liveEvents.stopListening(), ...jobRunners.map((runner) => runner.stop())]);
      await Promise.all([database.destroy(), reservedDatabase.destroy()]);
    },
  };
}
