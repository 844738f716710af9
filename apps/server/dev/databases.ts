import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { pino } from 'pino';
import { connectClient, createConnectionError } from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrate';
import { readDevSettings } from './settings';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';

interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    const client = await connectClient(databaseUrl);
    await client.end();
  } catch (cause) {
    const isMissing = cause instanceof pg.DatabaseError && cause.code === UNKNOWN_DATABASE_SQLSTATE;
    if (!isMissing) throw createConnectionError(databaseUrl, cause);
    await createEmptyDatabase(databaseUrl, decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  }
}

/** Creates and migrates a database with a random name on the PostgreSQL server of DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const serverUrl = readDevSettings().DATABASE_URL;
  const databaseName = `civic_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(serverUrl, databaseName);
  await createEmptyDatabase(serverUrl, databaseName);
  await migrateDatabase(url, pino({ level: 'warn' }));
  return { url, drop: () => runMaintenanceStatement(serverUrl, `drop database ${databaseName} with (force)`) };
}

function createEmptyDatabase(serverUrl: string, databaseName: string): Promise<void> {
  const statement = `create database ${pg.escapeIdentifier(databaseName)} encoding 'UTF8' template template0`;
  return runMaintenanceStatement(serverUrl, statement);
}

/** Runs `statement` in the `postgres` database of the server that `serverUrl` names. */
export async function runMaintenanceStatement(serverUrl: string, statement: string): Promise<void> {
  try {
    const client = await connectClient(replaceDatabaseName(serverUrl, 'postgres'));
    await client.query(statement).finally(() => client.end());
  } catch (cause) {
    throw createConnectionError(serverUrl, cause);
  }
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}
