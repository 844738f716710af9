import type { Logger } from 'pino';
import { createDatabase, type Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';

export function createReservedDatabase(databaseUrl: string, logger: Logger): Database {
  return createDatabase(databaseUrl, logger, { poolSize: 4, statementTimeoutMs: 5_000 });
}

/** Returns `dependencies` with the connection pool that only SOS uses as its `database`. */
export function switchToReservedPool(dependencies: Dependencies): Dependencies {
  return { ...dependencies, database: dependencies.reservedDatabase };
}
