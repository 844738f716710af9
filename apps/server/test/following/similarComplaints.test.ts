import { listSimilarComplaints, METRES_PER_LATITUDE_DEGREE, roundToGrid } from '@civic/contract';
import { expect } from 'vitest';
import { createAssignedComplaint, createRegisteredComplaint } from '../support/complaints';
import { createFollower, resolveTask } from '../support/followThrough';
import { test } from '../support/testServer';
import { createCitizen } from '../support/users';

const GRID_POINT = roundToGrid({ lat: 17.7431, lng: 83.3381 });

function moveNorth(distanceM) {
  return { ...GRID_POINT, lat: GRID_POINT.lat + distanceM / METRES_PER_LATITUDE_DEGREE };
}

async function fetchSimilarComplaints(citizen, position, category = 'garbageNotCollected') {
  return (await listSimilarComplaints(citizen.connection, { category, ...position })).items;
}

test.for([
  [42, [40]],
  [100, [100]],
  [110, []],
])('from %i m away, lists distances %j', async ([distanceM, expectedDistances], { testServer }) => {
  await createRegisteredComplaint(testServer, GRID_POINT);

  const items = await fetchSimilarComplaints(await createCitizen(testServer), moveNorth(distanceM));

  expect(items.map((item) => item.distanceM)).toEqual(expectedDistances);
});

test('lists the nearest first', async ({ testServer }) => {
  const { complaint: fartherComplaint } = await createRegisteredComplaint(testServer, moveNorth(50));
  const { complaint: nearerComplaint } = await createRegisteredComplaint(testServer, GRID_POINT);

  const items = await fetchSimilarComplaints(await createCitizen(testServer), GRID_POINT);

  expect(items).toMatchObject([{ id: nearerComplaint.id }, { id: fartherComplaint.id }]);
});

test('omits other categories', async ({ testServer }) => {
  await createRegisteredComplaint(testServer, GRID_POINT);

  expect(await fetchSimilarComplaints(await createCitizen(testServer), GRID_POINT, 'pothole')).toEqual([]);
});

test('omits resolved complaints', async ({ testServer }) => {
  await resolveTask(await createAssignedComplaint(testServer, GRID_POINT));

  expect(await fetchSimilarComplaints(await createCitizen(testServer), GRID_POINT)).toEqual([]);
});

test('says whether the caller owns or follows a complaint', async ({ testServer }) => {
  const { citizen, complaint } = await createRegisteredComplaint(testServer, GRID_POINT);
  const follower = await createFollower(testServer, complaint);

  expect(await fetchSimilarComplaints(citizen, GRID_POINT)).toMatchObject([{ isOwn: true, isFollowed: false }]);
  expect(await fetchSimilarComplaints(follower, GRID_POINT)).toMatchObject([{ isOwn: false, isFollowed: true }]);
});

test('no query distinguishes two houses in one grid cell, not even at the edge of the range', async ({
  testServer,
}) => {
  const houses = [
    await createRegisteredComplaint(testServer, moveNorth(24)),
    await createRegisteredComplaint(testServer, moveNorth(-24)),
  ];
  const citizen = await createCitizen(testServer);
  const results = [];
  for (let distanceM = -140; distanceM <= 140; distanceM += 7)
    results.push(await fetchSimilarComplaints(citizen, moveNorth(distanceM)));

  const [northDistances, southDistances] = houses.map(({ complaint }) =>
    results.map((items) => items.find(({ id }) => id === complaint.id)?.distanceM),
  );

  expect(northDistances).toContain(100);
  expect(northDistances).toEqual(southDistances);
});
