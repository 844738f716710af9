import { listComplaintClusters, listStaffComplaints } from '@civic/contract';
import { expect } from 'vitest';
import {
  createAssignedComplaint,
  createRegisteredComplaint,
  createResolvedComplaint,
  getItemIds,
} from '../support/complaints';
import { test } from '../support/testServer';
import { createSupervisor } from '../support/users';

const CITY_VIEWPORT = { south: 17.5, west: 83, north: 18, east: 83.5, zoom: 10 };
const STREET_VIEWPORT = { south: 17.74, west: 83.335, north: 17.746, east: 83.341, zoom: 18 };

async function listClusters(testServer, query) {
  return (await listComplaintClusters((await createSupervisor(testServer)).connection, query)).items;
}

test.for([
  [CITY_VIEWPORT, [2]],
  [STREET_VIEWPORT, [1, 1]],
])('groups two complaints 110 m apart in the viewport %j as %j', async ([viewport, expectedCounts], { testServer }) => {
  await createRegisteredComplaint(testServer, { lat: 17.743 });
  await createRegisteredComplaint(testServer, { lat: 17.744 });

  const clusters = await listClusters(testServer, viewport);

  expect(clusters.map(({ complaintCount }) => complaintCount)).toEqual(expectedCounts);
});

test("merges close complaints on both sides of a cell's edge", async ({ testServer }) => {
  // At zoom 10 an edge lies at latitude 17.68799.
  await createRegisteredComplaint(testServer, { lat: 17.687 });
  await createRegisteredComplaint(testServer, { lat: 17.689 });

  const clusters = await listClusters(testServer, CITY_VIEWPORT);

  expect(clusters).toMatchObject([{ complaintCount: 2, bounds: { south: 17.687, north: 17.689 } }]);
});

test('omits complaints outside the bounds or the filters', async ({ testServer }) => {
  const { complaint } = await createRegisteredComplaint(testServer, { category: 'pothole' });
  await createRegisteredComplaint(testServer, { category: 'pothole', lat: 17.75 });
  await createRegisteredComplaint(testServer, { category: 'waterLeak' });

  const clusters = await listClusters(testServer, { ...STREET_VIEWPORT, category: 'pothole' });

  expect(clusters).toMatchObject([{ complaintCount: 1, lat: complaint.lat, sampleComplaint: { id: complaint.id } }]);
});

test('counts only open complaints as overdue', async ({ testServer }) => {
  await createRegisteredComplaint(testServer);
  await createResolvedComplaint(testServer);
  testServer.clock.advanceBy({ hours: 25 });

  expect(await listClusters(testServer, CITY_VIEWPORT)).toMatchObject([{ complaintCount: 2, overdueCount: 1 }]);
});

test("maps only an officer's own complaints", async ({ testServer }) => {
  const { officer } = await createAssignedComplaint(testServer);
  await createAssignedComplaint(testServer);

  const { items } = await listComplaintClusters(officer.connection, CITY_VIEWPORT);

  expect(items).toMatchObject([{ complaintCount: 1 }]);
});

test("lists a cluster's complaints by its bounds", async ({ testServer }) => {
  const { complaint, supervisor } = await createAssignedComplaint(testServer, { lat: 17.743 + 1 / 3000 });
  await createRegisteredComplaint(testServer, { lat: 17.742 });
  const [{ bounds }] = await listClusters(testServer, STREET_VIEWPORT);

  expect(getItemIds(await listStaffComplaints(supervisor.connection, bounds))).toEqual([complaint.id]);
});
