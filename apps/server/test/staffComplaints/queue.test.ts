import { createComplaint, getQueueCounts, listStaffComplaints, PAGE_SIZE } from '@civic/contract';
import { expect } from 'vitest';
import {
  buildComplaintRequest,
  createAssignedComplaint,
  createRegisteredComplaint,
  createResolvedComplaint,
  getItemIds,
} from '../support/complaints';
import { test } from '../support/testServer';
import { createCitizen, createSupervisor } from '../support/users';

async function listQueueAsSupervisor(testServer, query) {
  return listStaffComplaints((await createSupervisor(testServer)).connection, query);
}

test('orders open complaints by due time, with no due time last', async ({ testServer }) => {
  await createRegisteredComplaint(testServer, { kind: 'request', category: 'newRoad' });
  await createRegisteredComplaint(testServer, { category: 'pothole' });
  await createRegisteredComplaint(testServer, { category: 'waterLeak' });
  await createResolvedComplaint(testServer);

  const { items } = await listQueueAsSupervisor(testServer, { view: 'open' });

  expect(items.map(({ category }) => category)).toEqual(['waterLeak', 'pothole', 'newRoad']);
});

test.for(['open', 'all'])(
  'pages view=%s through equal sort keys without a gap or repeat',
  async (view, { testServer }) => {
    const { connection } = await createCitizen(testServer);
    const bodies = Array.from({ length: PAGE_SIZE + 3 }, () =>
      buildComplaintRequest({ kind: 'request', category: 'newRoad' }),
    );
    await Promise.all(bodies.map((body) => createComplaint(connection, body)));

    const firstPage = await listQueueAsSupervisor(testServer, { view });
    const secondPage = await listQueueAsSupervisor(testServer, { view, cursor: firstPage.nextCursor });

    expect([...getItemIds(firstPage), ...getItemIds(secondPage)].sort()).toEqual(bodies.map(({ id }) => id).sort());
  },
);

test.for(['open', 'mine', 'all'])("limits view=%s to an officer's own complaints", async (view, { testServer }) => {
  const { officer, complaint } = await createAssignedComplaint(testServer);
  await createAssignedComplaint(testServer);
  await createRegisteredComplaint(testServer);

  expect(getItemIds(await listStaffComplaints(officer.connection, { view }))).toEqual([complaint.id]);
});

test.for([
  ['all', 1],
  ['open', 0],
])('filters view=%s by status=Resolved to %i complaints', async ([view, expectedCount], { testServer }) => {
  await createResolvedComplaint(testServer);
  await createRegisteredComplaint(testServer);

  expect((await listQueueAsSupervisor(testServer, { view, status: 'Resolved' })).items).toHaveLength(expectedCount);
});

test('counts each view', async ({ testServer }) => {
  const { supervisor } = await createResolvedComplaint(testServer);
  await createAssignedComplaint(testServer, { category: 'pothole' });
  await createRegisteredComplaint(testServer, { category: 'waterLeak' });
  await createRegisteredComplaint(testServer, { kind: 'request', category: 'newRoad' });
  testServer.clock.advanceBy({ hours: 25 });

  expect(await getQueueCounts(supervisor.connection)).toEqual({ open: 3, unassigned: 2, overdue: 1, mine: 0 });
});

test("counts only an officer's own complaints", async ({ testServer }) => {
  const { officer } = await createAssignedComplaint(testServer);
  await createRegisteredComplaint(testServer);

  expect(await getQueueCounts(officer.connection)).toEqual({ open: 1, unassigned: 0, overdue: 0, mine: 1 });
});

test.for([
  { wardNo: 7 },
  { category: 'pothole' },
  { status: 'Registered' },
  { search: 'GR-2099-004512' },
  { search: ' gr 2099 004512 ' },
  { search: 'GR2099004512' },
  { search: '2099-004512' },
  { search: '4512' },
  { search: '#45 12' },
  { search: '౪౫౧౨' },
  { search: '3FA85F64' },
  { search: '3fa85f64-5717-4562-b3fc-2c963f66afa6' },
  { search: '+91 98480 22338' },
  { search: 'HOSPITAL deep' },
  { search: 'గుంత' },
  { search: 'madhurawada' },
])('finds only the matching complaint with %j', async (query, { testServer }) => {
  const { connection } = await createCitizen(testServer, { mobile: '9848022338' });
  const body = buildComplaintRequest({
    id: '3fa85f64-5717-4562-b3fc-2c963f66afa6',
    category: 'pothole',
    description: 'Deep గుంత near the hospital.',
    lat: 17.811,
    lng: 83.365,
  });
  await createComplaint(connection, body);
  await createAssignedComplaint(testServer);

  expect(getItemIds(await listQueueAsSupervisor(testServer, query))).toEqual([body.id]);
});

test.for(['%', "' or 1=1 --", '!absent | park', "చెత్త' | park\\"])(
  'treats the search %s as text',
  async (search, { testServer }) => {
    await createRegisteredComplaint(testServer);

    expect((await listQueueAsSupervisor(testServer, { search })).items).toEqual([]);
  },
);
