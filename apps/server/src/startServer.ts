import type { Express } from 'express';
import type { Dependencies } from './dependencies';
import { type MetricsAddress, startMetricsServer } from './features/metrics/metricsServer';
import { measureRequests } from './features/metrics/requestMetrics';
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
  /** No metrics are collected or served if absent. */
  metricsAddress?: MetricsAddress;
}

/** Serves `app` and runs jobs. `stop` ends event streams, lets requests and jobs finish, then closes the pools. */
export async function startServer(options: ServerOptions): Promise<RunningServer & { metricsPort?: number }> {
  const { app, dependencies, databaseUrl, port, host, metricsAddress } = options;
  const { database, reservedDatabase, liveEvents, callRecorder } = dependencies;
  const metricsServer = metricsAddress && (await startMetricsServer(dependencies, metricsAddress));
  const listener = metricsServer ? measureRequests(app, metricsServer.registry) : app;
  const httpServer = await startHttpServer(listener, { port, host });
  const jobRunners = await startJobRunners(dependencies, databaseUrl);
  return {
    port: httpServer.port,
    metricsPort: metricsServer?.port,
    async stop() {
      await Promise.all([httpServer.stop(), liveEvents.stopListening(), ...jobRunners.map((runner) => runner.stop())]);
      await Promise.all([metricsServer?.stop(), callRecorder.flushCalls()]);
      await Promise.all([database.destroy(), reservedDatabase.destroy()]);
    },
  };
}
