import { createComplaint, listStaffComplaints, PAGE_SIZE } from '@civic/contract';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { SEARCH_SCAN_ROW_COUNT } from '../../src/features/staffComplaints/queue';
import {
  buildComplaintRequest,
  createAssignedComplaint,
  createRegisteredComplaint,
  getItemIds,
} from '../support/complaints';
import { test } from '../support/testServer';
import { createCitizen, createSupervisor } from '../support/users';

/** Returns the ids, newest first. */
async function createMatchingComplaints(testServer, count) {
  const { connection } = await createCitizen(testServer);
  const bodies = Array.from({ length: count }, () => buildComplaintRequest({ description: 'The drain is blocked.' }));
  for (const body of bodies) await createComplaint(connection, body);
  return bodies.map(({ id }) => id).reverse();
}

/** Puts the existing complaints beyond the range that a search reads in order from any later complaint. */
async function skipScanRange({ database }) {
  const sequence = sql`pg_get_serial_sequence('complaints', 'sequence_no')`;
  await sql`select setval(${sequence}, nextval(${sequence}) + ${SEARCH_SCAN_ROW_COUNT})`.execute(database);
}

test.for([1, PAGE_SIZE, PAGE_SIZE + 1])(
  'pages from %i recent matches into old ones without a gap or repeat',
  async (recentCount, { testServer }) => {
    const oldIds = await createMatchingComplaints(testServer, PAGE_SIZE + 3 - recentCount);
    await skipScanRange(testServer);
    const recentIds = await createMatchingComplaints(testServer, recentCount);
    const { connection } = await createSupervisor(testServer);

    const firstPage = await listStaffComplaints(connection, { search: 'drain' });
    const secondPage = await listStaffComplaints(connection, { search: 'drain', cursor: firstPage.nextCursor });

    expect([...getItemIds(firstPage), ...getItemIds(secondPage)]).toEqual([...recentIds, ...oldIds]);
  },
);

test("limits old matches to an officer's own complaints", async ({ testServer }) => {
  const { officer, complaint } = await createAssignedComplaint(testServer, { description: 'The drain is blocked.' });
  await createMatchingComplaints(testServer, 1);
  await skipScanRange(testServer);
  await createMatchingComplaints(testServer, 1);

  expect(getItemIds(await listStaffComplaints(officer.connection, { search: 'drain' }))).toEqual([complaint.id]);
});

test.for(['road', 'please', 'drain', 'drain/culvert', 'street-light', '12-3/4'])(
  'finds %s in a description with no spaces around punctuation',
  async (search, { testServer }) => {
    const description = 'Water on the road.Please clear the drain/culvert by the street light at D.No.12-3/4';
    const { complaint } = await createRegisteredComplaint(testServer, { description });
    const { connection } = await createSupervisor(testServer);

    expect(getItemIds(await listStaffComplaints(connection, { search }))).toEqual([complaint.id]);
  },
);

test('finds Telugu words that have a case ending in the description', async ({ testServer }) => {
  const { complaint } = await createRegisteredComplaint(testServer, { description: 'మా వీధిలో చెత్తను తీయలేదు' });
  await createRegisteredComplaint(testServer, { description: 'మా వీధిలో దీపం వెలగడం లేదు' });
  const { connection } = await createSupervisor(testServer);

  expect(getItemIds(await listStaffComplaints(connection, { search: 'వీధి చెత్త' }))).toEqual([complaint.id]);
});
