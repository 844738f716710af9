import { addCityDays, formatCityIsoDate, listStaffComplaints } from '@civic/contract';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { buildSearchIndexQuery } from '../../src/features/staffComplaints/filters';
import { SEARCH_PERIOD_DAY_COUNTS } from '../../src/features/staffComplaints/newest';
import { createAssignedComplaint, createRegisteredComplaint, getItemIds } from '../support/complaints';
import { test } from '../support/testServer';
import { createOfficial, createSupervisor } from '../support/users';

const MATCH = { description: 'The drain is blocked.' };
/** Today, and the days on both sides of the start of each period. */
const AGES_IN_DAYS = [0, ...SEARCH_PERIOD_DAY_COUNTS.flatMap((dayCount) => [dayCount - 1, dayCount])];

function setRegistrationTime({ database }, id, createdAt) {
  return database.updateTable('complaints').set({ createdAt }).where('id', '=', id).execute();
}

async function createMatchAt(testServer, createdAt) {
  const { complaint } = await createRegisteredComplaint(testServer, MATCH);
  await setRegistrationTime(testServer, complaint.id, createdAt);
  return complaint.id;
}

/** Returns the ids, newest first. */
function createMatchOfEachAge(testServer) {
  return Promise.all(AGES_IN_DAYS.map((age) => createMatchAt(testServer, addCityDays(testServer.clock.now(), -age))));
}

async function listMatchingIds(testServer, query) {
  const { connection } = await createSupervisor(testServer);
  const ids = [];
  let cursor;
  do {
    const page = await listStaffComplaints(connection, { ...query, search: 'drain', cursor });
    ids.push(...getItemIds(page));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

test.for([1, 2, 3, 10])(
  'pages through every period %i at a time without a gap or repeat',
  async (limit, { testServer }) => {
    const ids = await createMatchOfEachAge(testServer);

    expect(await listMatchingIds(testServer, { limit })).toEqual(ids);
  },
);

test.for(AGES_IN_DAYS)('ends at a first day that is %i days ago', async (age, { testServer }) => {
  const ids = await createMatchOfEachAge(testServer);
  const from = formatCityIsoDate(addCityDays(testServer.clock.now(), -age));

  expect(await listMatchingIds(testServer, { from })).toEqual(ids.slice(0, AGES_IN_DAYS.indexOf(age) + 1));
});

test("searches the whole of one day in the city's zone", async ({ testServer }) => {
  await createMatchAt(testServer, '2098-06-01T23:59:59+05:30');
  const firstId = await createMatchAt(testServer, '2098-06-02T00:00:00+05:30');
  const lastId = await createMatchAt(testServer, '2098-06-02T23:59:59+05:30');
  await createMatchAt(testServer, '2098-06-03T00:00:00+05:30');

  expect(await listMatchingIds(testServer, { from: '2098-06-02', to: '2098-06-02' })).toEqual([lastId, firstId]);
});

test("starts with a complaint that is dated after the server's clock", async ({ testServer }) => {
  const ids = await createMatchOfEachAge(testServer);
  const futureId = await createMatchAt(testServer, addCityDays(testServer.clock.now(), 1));

  expect(await listMatchingIds(testServer, { limit: 1 })).toEqual([futureId, ...ids]);
});

test("limits old matches to an officer's own complaints", async ({ testServer }) => {
  const { officer, complaint } = await createAssignedComplaint(testServer, MATCH);
  await createMatchOfEachAge(testServer);

  expect(getItemIds(await listStaffComplaints(officer.connection, { search: 'drain' }))).toEqual([complaint.id]);
});

/** Returns the plan's lines. On a nearly empty table the choice between indexes would depend on autovacuum. */
async function explainWithSearchIndexes({ database }, query) {
  const transaction = await database.startTransaction().execute();
  try {
    const { rows: otherIndexes } = await sql`
      select indexname as name from pg_indexes
      where tablename = 'complaints' and indexdef like 'CREATE INDEX % USING btree %'
    `.execute(transaction);
    await sql`drop index ${sql.join(otherIndexes.map(({ name }) => sql.id(name)))}`.execute(transaction);
    await sql`set local enable_seqscan = off; set local enable_indexscan = off`.execute(transaction);
    return (await sql`explain ${query}`.execute(transaction)).rows.flatMap(Object.values);
  } finally {
    await transaction.rollback().execute();
  }
}

test('writes each condition in the form that the search indexes have', async ({ testServer }) => {
  const officer = await createOfficial(testServer);
  const filters = { view: 'all', wardNo: 7, category: 'pothole', status: 'Closed', search: 'drain గుంత' };
  const query = buildSearchIndexQuery(testServer, officer, filters, ['2099-01-05']).select('id');

  const indexCondition = (await explainWithSearchIndexes(testServer, query)).find((line) =>
    line.includes('Index Cond'),
  );

  for (const value of [officer.uid, '{7}', 'pothole', 'Closed', 'drain', '{గుంత}', '2099-01-05']) {
    expect(indexCondition).toContain(value);
  }
});
