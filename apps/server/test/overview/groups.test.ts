import { listStaffComplaints } from '@civic/contract';
import { expect } from 'vitest';
import { test } from '../support/testServer';
import { createOfficial, createSupervisor } from '../support/users';
import { fetchOverview, insertComplaints } from './support';

test('groups by ward, with one row for outside the city', async ({ testServer }) => {
  await insertComplaints(testServer, [{ wardNo: 7 }, { wardNo: 7 }, { wardNo: 18 }, { wardNo: null }]);

  const { wards } = await fetchOverview(testServer);

  expect(Object.fromEntries(wards.map((row) => [row.wardNo, row.receivedCount]))).toEqual({ 7: 2, 18: 1, null: 1 });
});

test('groups by officer, with one row for the unassigned', async ({ testServer }) => {
  const { uid } = await createOfficial(testServer);
  await insertComplaints(testServer, [{ assignedTo: uid, wardNo: 7 }, { assignedTo: uid }, {}]);

  const { officers } = await fetchOverview(testServer);

  expect(Object.fromEntries(officers.map((row) => [row.officer?.name ?? null, row.openCount]))).toEqual({
    'S. Naidu': 2,
    null: 1,
  });
});

test('counts a new open complaint before the job has run', async ({ testServer }) => {
  await fetchOverview(testServer);

  await insertComplaints(testServer, [{ wardNo: 7 }]);

  expect((await fetchOverview(testServer)).wards).toMatchObject([{ wardNo: 7, openCount: 1, averageRating: null }]);
});

test("gives an officer the counts that the queue's filters list", async ({ testServer }) => {
  const { uid } = await createOfficial(testServer);
  const { connection } = await createSupervisor(testServer);
  const entries = [{ ageHours: 500 }, { ageHours: 1 }, { resolutionHours: 1 }, { resolutionHours: 2 }];
  await insertComplaints(testServer, [...entries, ...entries.map((entry) => ({ ...entry, assignedTo: uid }))]);

  const { officers, firstDay } = await fetchOverview(testServer);

  async function countQueueRows(filters) {
    return (await listStaffComplaints(connection, { officerUid: uid, ...filters })).items.length;
  }
  expect(officers.find(({ officer }) => officer?.uid === uid)).toMatchObject({
    openCount: await countQueueRows({ view: 'open' }),
    overdueCount: await countQueueRows({ view: 'overdue' }),
    receivedCount: await countQueueRows({ view: 'all', from: firstDay }),
  });
});
