import { REQUEST_TIMEOUT_MS } from '@civic/contract';
import { Kysely } from 'kysely';
import { Socket } from 'node:net';
import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../StartupError';
import { createKyselyConfig } from './dialect';
import { setReplyTimeout } from './replyTimeout';
import type { Tables } from './tables';

const DEFAULT_POOL_SIZE = 10;
/** The time that PostgreSQL has to report a statement timeout before its connection counts as lost. */
const REPLY_MARGIN_MS = 5_000;
/** PostgreSQL then releases the row locks of an instance whose host is unreachable. */
const IDLE_TRANSACTION_TIMEOUT_MS = 45_000;
/** TCP keep-alive probes detect an idle connection whose peer is unreachable. */
const CONNECTION_OPTIONS = { connectionTimeoutMillis: 5_000, keepAlive: true, keepAliveInitialDelayMillis: 10_000 };

/** The connection pool, or a transaction on it. */
export type Database = Kysely<Tables>;

interface PoolOptions {
  poolSize?: number;
  /** 0 disables the timeout. The default is the time after which clients abort their request. */
  statementTimeoutMs?: number;
}

export function createDatabase(databaseUrl: string, logger: Logger, options: PoolOptions = {}): Database {
  const pool = createPool(databaseUrl, logger, options);
  return new Kysely<Tables>(createKyselyConfig(pool));
}

export function createPool(databaseUrl: string, logger: Logger, options: PoolOptions): pg.Pool {
  const { poolSize = DEFAULT_POOL_SIZE, statementTimeoutMs = REQUEST_TIMEOUT_MS } = options;
  const pool = new pg.Pool({
    ...CONNECTION_OPTIONS,
    connectionString: databaseUrl,
    max: poolSize,
    statement_timeout: statementTimeoutMs,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // Opening a connection competes with password hashing for libuv's threads, so open connections are kept.
    idleTimeoutMillis: 0,
  });
  // Without both listeners a dropped connection ends the process. The pool repeats the errors of idle clients.
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost')),
  );
  pool.on('error', () => undefined);
  pool.on('connect', ({ connection: { stream } }) => {
    if (statementTimeoutMs > 0 && stream instanceof Socket)
      setReplyTimeout(stream, statementTimeoutMs + REPLY_MARGIN_MS);
  });
  return pool;
}

export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ ...CONNECTION_OPTIONS, connectionString: databaseUrl });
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
