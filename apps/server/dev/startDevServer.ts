import { systemClock } from '@civic/contract';
import createPrettyStream from 'pino-pretty';
import { createDatabase } from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrate';
import type { RunningServer } from '../src/http/httpServer';
import { createLogger } from '../src/logger';
import { startServer } from '../src/startServer';
import { createDevApp } from './createDevApp';
import { loadDemoData } from './demo/loadDemoData';
import { createDevDependencies, type DevDependencies } from './devDependencies';

interface DevServerOptions {
  databaseUrl: string;
  photoDirectory: string;
  logLevel: string;
  port: number;
  host?: string;
  mapTileUrl?: string;
}

interface DevServer extends RunningServer {
  dependencies: DevDependencies;
}

/** Migrates the database, loads the demo data if it has no users, and serves it with fake city systems. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, photoDirectory, logLevel, port, host, mapTileUrl } = options;
  const logger = createLogger(logLevel, createPrettyStream({ singleLine: true, ignore: 'pid,hostname', sync: true }));
  await migrateDatabase(databaseUrl, logger);
  const database = createDatabase(databaseUrl, logger);
  const dependencies = createDevDependencies({
    database,
    databaseUrl,
    clock: systemClock,
    logger,
    photoDirectory,
    mapTileUrl,
  });
  await loadDemoData(dependencies);
  const server = await startServer({ app: createDevApp(dependencies), dependencies, databaseUrl, port, host });
  return { ...server, dependencies };
}
