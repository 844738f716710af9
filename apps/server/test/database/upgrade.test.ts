import {
  contactResource,
  getPoiCatalog,
  listCityRecords,
  listComplaints,
  listContacts,
  listStaffComplaints,
  reopenComplaint,
} from '@civic/contract';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { runMigrations } from 'graphile-worker';
import { Migrator, sql } from 'kysely';
import path from 'node:path';
import { expect } from 'vitest';
import { migrateDatabase } from '../../src/database/migrate';
import { createJobLogger } from '../../src/jobs/jobLogger';
import { getEventStatuses } from '../support/complaints';
import { dropSchemas } from '../support/emptyDatabase';
import { fetchRaw } from '../support/http';
import { test } from '../support/testServer';
import { createCitizen, createOfficial, createSupervisor, signInAs } from '../support/users';
import { recordedAt, responses } from './release0009/responses.json';
import rowsSql from './release0009/rows.sql?raw';

const releasedModules = import.meta.glob('../../src/database/migrations/000*.ts', { eager: true });
const releasedMigrations = Object.fromEntries(
  Object.entries(releasedModules).map(([filePath, migration]) => [path.basename(filePath, '.ts'), migration]),
);

test.beforeEach(async ({ testServer: { database, clock, logger }, databaseUrl }) => {
  await dropSchemas(databaseUrl);
  await runMigrations({ connectionString: databaseUrl, logger: createJobLogger(logger) });
  await new Migrator({ db: database, provider: { getMigrations: async () => releasedMigrations } }).migrateToLatest();
  await sql.raw(rowsSql).execute(database);
  clock.advanceBy({ seconds: differenceInSeconds(recordedAt, clock.now()) });
});

async function selectRowsByTableName(database) {
  const tables = (await database.introspection.getTables()).filter(({ schema }) => schema === 'public');
  const entries = tables.map(async ({ name }) => [name, await database.selectFrom(name).selectAll().execute()]);
  return Object.fromEntries(await Promise.all(entries));
}

test('keeps every value of every table', async ({ testServer: { database, logger }, databaseUrl }) => {
  const releasedTables = await selectRowsByTableName(database);

  await migrateDatabase(databaseUrl, logger);

  const upgradedTables = await selectRowsByTableName(database);
  for (const [tableName, rows] of Object.entries(releasedTables)) {
    // Migrations may renumber the sort order and rebuild the search vector.
    const expectedRows = rows.map(({ sortOrder, searchVector, ...values }) => expect.objectContaining(values));
    expect(rows, tableName).not.toEqual([]);
    expect(upgradedTables[tableName], tableName).toEqual(expect.arrayContaining(expectedRows));
  }
});

test('answers existing sessions with every field that the release sent', async ({ testServer, databaseUrl }) => {
  testServer.outages.tax = true;

  await migrateDatabase(databaseUrl, testServer.logger);

  for (const { token, path: requestPath, body } of responses) {
    const response = await fetchRaw({ ...testServer.guestConnection, token }, requestPath);
    expect.soft(await response.json(), requestPath).toMatchObject(body);
  }
});

test('runs the jobs that the release queued', async ({ testServer, databaseUrl }) => {
  await migrateDatabase(databaseUrl, testServer.logger);

  await testServer.runDueJobs();

  const statesQuery = sql`select forward_state from complaints union select forward_state from sos_alerts`;
  expect((await statesQuery.execute(testServer.database)).rows).toEqual([{ forwardState: 'delivered' }]);
  expect(testServer.mailer.sentMessages).toMatchObject([{ to: 'citizen@example.org' }]);
});

test('lets a citizen sign in and reopen a complaint from before the upgrade', async ({ testServer, databaseUrl }) => {
  await migrateDatabase(databaseUrl, testServer.logger);
  const connection = { ...testServer.guestConnection, token: (await signInAs(testServer, 'citizen')).token };
  const [{ id }] = (await listComplaints(connection, { filter: 'resolved' })).items;

  const complaint = await reopenComplaint(connection, id, { reason: 'It has come back.' });

  expect(getEventStatuses(complaint).slice(-3)).toEqual(['Resolved', 'Reopened', 'Assigned']);
});

test('finds a complaint from before the upgrade by the start of a Telugu word', async ({ testServer, databaseUrl }) => {
  await migrateDatabase(databaseUrl, testServer.logger);
  const { connection } = await createSupervisor(testServer);

  const { items } = await listStaffComplaints(connection, { search: 'వీధి', wardNo: 18 });

  expect(items).toMatchObject([{ complaintId: 'GR-2099-004514' }]);
});

test('gives the app a place and a contact from before the upgrade unchanged', async ({ testServer, databaseUrl }) => {
  await migrateDatabase(databaseUrl, testServer.logger);
  const { connection } = await createCitizen(testServer);

  const [catalog, contacts] = await Promise.all([getPoiCatalog(connection, 'wifi'), listContacts(connection)]);

  const id = expect.any(String);
  expect([...catalog.items, ...contacts.items]).toEqual([
    { id, kind: 'wifi', name: 'Sector 4 park', lat: 17.7435, lng: 83.3388, details: 'All day' },
    { id, department: 'Revenue', designation: 'Help Desk', phone: '0891 256 1234', email: 'revenue@example.org' },
  ]);
});

test('lists a contact from before the upgrade with empty Telugu text', async ({ testServer, databaseUrl }) => {
  await migrateDatabase(databaseUrl, testServer.logger);
  const { connection } = await createOfficial(testServer, { permissions: ['editCityData'] });

  const { items } = await listCityRecords(connection, contactResource);

  expect(items).toMatchObject([{ designation: 'Help Desk', departmentTelugu: '', designationTelugu: '' }]);
});
