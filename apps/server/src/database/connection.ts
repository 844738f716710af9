import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../StartupError';
import type { Tables } from './tables';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5_000;

/** The connection pool, or a transaction on it. */
export type Database = Kysely<Tables>;

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Opening a connection competes with password hashing for libuv's threads, so open connections are kept.
    idleTimeoutMillis: 0,
    keepAlive: true,
  });
  // Without both listeners a dropped connection ends the process. The pool repeats the errors of idle clients.
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost')),
  );
  pool.on('error', () => undefined);
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}

export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect();
  return client;
}

export async function checkConnection(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl).catch((cause: unknown) => {
    throw createConnectionError(databaseUrl, cause);
  });
  await client.end();
}

export function createConnectionError(databaseUrl: string, cause: unknown): StartupError {
  const redactedUrl = new URL(databaseUrl);
  redactedUrl.password = '';
  redactedUrl.searchParams.delete('password');
  // A host name with several addresses, such as localhost, fails with one error for each.
  const causes: unknown[] = cause instanceof AggregateError ? cause.errors : [cause];
  return new StartupError(
    [
      `Cannot use PostgreSQL at ${redactedUrl.href}`,
      `Cause: ${causes.map((error) => (error instanceof Error ? error.message : String(error))).join('; ')}`,
      'Start PostgreSQL, or set DATABASE_URL in the environment or in .env:',
      '  DATABASE_URL=postgres://user:password@host:5432/database',
    ].join('\n'),
  );
}
