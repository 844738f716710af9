import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { pino } from 'pino';
import { connectClient, createConnectionError } from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrate';
import { readDevSettings } from './settings';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';
const EMPTY_TEMPLATE_NAME = 'template0';

interface TemporaryDatabase {
  name: string;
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
    await copyDatabase(databaseUrl, EMPTY_TEMPLATE_NAME, decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  }
}

/** Creates and migrates a database with a random name on the PostgreSQL server of DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const database = await createTemporaryCopy(EMPTY_TEMPLATE_NAME);
  await migrateDatabase(database.url, pino({ level: 'warn' }));
  return database;
}

/** Copies the database `templateName`, which must have no open connection, to one with a random name. */
export async function createTemporaryCopy(templateName: string): Promise<TemporaryDatabase> {
  const serverUrl = readDevSettings().DATABASE_URL;
  const name = `civic_test_${randomBytes(6).toString('hex')}`;
  await copyDatabase(serverUrl, templateName, name);
  return {
    name,
    url: replaceDatabaseName(serverUrl, name),
    drop: () => runMaintenanceStatement(serverUrl, `drop database ${name} with (force)`),
  };
}

function copyDatabase(serverUrl: string, templateName: string, databaseName: string): Promise<void> {
  const statement = `create database ${pg.escapeIdentifier(databaseName)} encoding 'UTF8' template ${templateName}`;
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
