import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { pino } from 'pino';
import { createDatabase } from '../../src/database/connection';
import { createRestorableDatabase, saveDatabaseSnapshot } from './databaseSnapshot';

/** Builds dist/ for the tests that start production processes, and migrates the database that each test file copies. */
export default async function setUpRun(project) {
  await promisify(execFile)(process.execPath, ['build.js']);
  const template = await createRestorableDatabase();
  const database = createDatabase(template.url, pino());
  await saveDatabaseSnapshot(database);
  await database.destroy();
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
