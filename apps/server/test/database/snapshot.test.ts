import { sql } from 'kysely';
import { expect } from 'vitest';
import { createRegisteredComplaint } from '../support/complaints';
import { restoreDatabaseSnapshot } from '../support/databaseSnapshot';
import { test } from '../support/testServer';

test.for([
  ['an update', sql`update areas set name = upper(name)`],
  ['a deletion', sql`delete from areas where id = 'mvp-colony'`],
])('the restore between tests undoes %s', async ([, statement], { testServer: { database } }) => {
  const areasQuery = database.selectFrom('areas').selectAll().orderBy('id');
  const expectedAreas = await areasQuery.execute();
  await statement.execute(database);

  await restoreDatabaseSnapshot(database);

  expect(await areasQuery.execute()).toEqual(expectedAreas);
});

test('the restore between tests frees the ID of a new complaint', async ({ testServer }) => {
  const { complaint } = await createRegisteredComplaint(testServer);

  await restoreDatabaseSnapshot(testServer.database);

  expect((await createRegisteredComplaint(testServer)).complaint.complaintId).toBe(complaint.complaintId);
});
