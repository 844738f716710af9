import { getQueueCounts, listStaffComplaints } from '@civic/contract';
import { expect } from 'vitest';
import { createAssignedComplaint, createRegisteredComplaint, getItemIds } from '../support/complaints';
import { test } from '../support/testServer';
import { createSupervisor } from '../support/users';

async function createComplaintAt(testServer, timestamp) {
  testServer.clock.advanceBy({ seconds: (Date.parse(timestamp) - testServer.clock.now()) / 1000 });
  return (await createRegisteredComplaint(testServer)).complaint.id;
}

test("includes both ends of a date range, in the city's days", async ({ testServer }) => {
  await createComplaintAt(testServer, '2099-01-05T23:59:59+05:30');
  const firstId = await createComplaintAt(testServer, '2099-01-06T00:00:00+05:30');
  const lastId = await createComplaintAt(testServer, '2099-01-07T23:59:59+05:30');
  await createComplaintAt(testServer, '2099-01-08T00:00:00+05:30');
  const { connection } = await createSupervisor(testServer);

  const page = await listStaffComplaints(connection, { from: '2099-01-06', to: '2099-01-07' });

  expect(getItemIds(page)).toEqual([lastId, firstId]);
});

test('pages a date range through equal registration times without a gap or repeat', async ({ testServer }) => {
  const ids = [];
  for (let index = 0; index < 3; index++) ids.unshift(await createComplaintAt(testServer, '2099-01-06T10:00:00+05:30'));
  const { connection } = await createSupervisor(testServer);
  const query = { from: '2099-01-06', limit: 2 };

  const firstPage = await listStaffComplaints(connection, query);
  const secondPage = await listStaffComplaints(connection, { ...query, cursor: firstPage.nextCursor });

  expect([getItemIds(firstPage), getItemIds(secondPage)]).toEqual([ids.slice(0, 2), ids.slice(2)]);
});

test.for([{ to: '2099-02-30' }, { to: '06/01/2099' }, { from: '2099-01-07', to: '2099-01-06' }])(
  'refuses the date range %j',
  async (query, { testServer }) => {
    const request = listStaffComplaints((await createSupervisor(testServer)).connection, query);

    await expect(request).rejects.toMatchObject({ status: 400, fields: { to: 'invalidDate' } });
  },
);

test('filters by officer', async ({ testServer }) => {
  const { supervisor, officer, complaint } = await createAssignedComplaint(testServer);
  await createAssignedComplaint(testServer);

  const page = await listStaffComplaints(supervisor.connection, { officerUid: officer.uid });

  expect(getItemIds(page)).toEqual([complaint.id]);
});

test("shows an officer none of another officer's complaints through the officer filter", async ({ testServer }) => {
  const { officer } = await createAssignedComplaint(testServer);
  const { officer: otherOfficer } = await createAssignedComplaint(testServer);

  expect((await listStaffComplaints(officer.connection, { officerUid: otherOfficer.uid })).items).toEqual([]);
});

test('counts only the matches of the filters', async ({ testServer }) => {
  const { supervisor } = await createAssignedComplaint(testServer, { category: 'waterLeak' });
  await createRegisteredComplaint(testServer, { category: 'waterLeak' });
  await createRegisteredComplaint(testServer);
  testServer.clock.advanceBy({ hours: 25 });

  const counts = await getQueueCounts(supervisor.connection, { category: 'waterLeak' });

  expect(counts).toEqual({ open: 2, unassigned: 1, overdue: 2, mine: 0 });
});
