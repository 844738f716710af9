import express from 'express';
import { collectDefaultMetrics, Registry } from 'prom-client';
import type { Dependencies } from '../../dependencies';
import { type RunningServer, startHttpServer } from '../../http/httpServer';
import { StartupError } from '../../StartupError';
import { collectDatabaseMetrics } from './databaseMetrics';

export interface MetricsAddress {
  host: string;
  port: number;
}

/** Serves GET /metrics without authentication. The response includes every metric that is added to `registry`. */
export async function startMetricsServer(
  dependencies: Dependencies,
  address: MetricsAddress,
): Promise<RunningServer & { registry: Registry }> {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });

  const app = express().get('/metrics', async (_request, response) => {
    const scrape = Registry.merge([registry, await collectDatabaseMetrics(dependencies)]);
    response.setHeader('Content-Type', scrape.contentType).end(await scrape.metrics());
  });

  const server = await startHttpServer(app, address).catch(() => {
    throw new StartupError(
      `Cannot serve metrics on host=${address.host}, port=${address.port}\n` +
        'Set METRICS_PORT to a free port, and METRICS_HOST to an address of this machine.',
    );
  });
  return { ...server, registry };
}
