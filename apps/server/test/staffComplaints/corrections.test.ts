import { correctComplaint, getStaffComplaint } from '@civic/contract';
import { addHours } from 'date-fns';
import { expect } from 'vitest';
import { createAssignedComplaint, createResolvedComplaint, getEventStatuses } from '../support/complaints';
import { fetchRaw } from '../support/http';
import { test } from '../support/testServer';

async function correctNewComplaint(testServer, correction, complaintOverrides = {}) {
  const { supervisor, complaint } = await createAssignedComplaint(testServer, complaintOverrides);
  testServer.clock.advanceBy({ hours: 5 });
  return correctComplaint(supervisor.connection, complaint.id, correction);
}

test("takes the address from the new ward's nearest area, and keeps the position", async ({ testServer }) => {
  const complaint = await correctNewComplaint(testServer, { wardNo: 16 });

  expect(complaint).toMatchObject({ wardNo: 16, address: 'Isukathota, Ward 16', locality: 'Isukathota', lat: 17.7431 });
});

test('accepts a ward that has a boundary but no area', async ({ testServer }) => {
  const polygon = { outerRing: '((83,17),(83.1,17),(83,17.1))', holes: [], simplifiedRings: '[]' };
  await testServer.database
    .insertInto('wardPolygons')
    .values({ ...polygon, wardNo: 120, importedAt: testServer.clock.now() })
    .execute();

  const complaint = await correctNewComplaint(testServer, { wardNo: 120 });

  expect(complaint).toMatchObject({ wardNo: 120, address: 'MVP Colony, Ward 120' });
});

test('gives a ward to a complaint outside the city', async ({ testServer }) => {
  const complaint = await correctNewComplaint(testServer, { wardNo: 3 }, { lat: 18.2, lng: 83.6 });

  expect(complaint).toMatchObject({ wardNo: 3, corrections: [{ fromValue: null }] });
});

test("counts the new category's due time from the registration", async ({ testServer }) => {
  const complaint = await correctNewComplaint(
    testServer,
    { category: 'waterLeak' },
    { kind: 'request', category: 'newDrain' },
  );

  expect(complaint).toMatchObject({ kind: 'issue', dueAt: addHours(complaint.createdAt, 24).toISOString() });
});

test('removes the due time of an issue that becomes a request', async ({ testServer }) => {
  const complaint = await correctNewComplaint(testServer, { category: 'newRoad' });

  expect(complaint).toMatchObject({ kind: 'request', dueAt: null });
});

test('records who changed what, outside the status events', async ({ testServer }) => {
  const complaint = await correctNewComplaint(testServer, { wardNo: 16, category: 'mosquitoes' });

  expect(complaint.corrections).toMatchObject([
    { field: 'wardNo', fromValue: 'MVP Colony, Ward 18', toValue: 'Isukathota, Ward 16', byName: 'A. Kumari' },
    { field: 'category', fromValue: 'Garbage not collected', toValue: 'Mosquitoes', byName: 'A. Kumari' },
  ]);
  expect(getEventStatuses(complaint)).toEqual(['Registered', 'Assigned']);
});

test('records nothing for unchanged values', async ({ testServer }) => {
  const complaint = await correctNewComplaint(testServer, { wardNo: 18, category: 'garbageNotCollected' });

  expect(complaint.corrections).toEqual([]);
});

test("shows the owner the new category without the supervisor's name", async ({ testServer }) => {
  const { citizen, supervisor, complaint } = await createAssignedComplaint(testServer);
  await correctComplaint(supervisor.connection, complaint.id, { category: 'mosquitoes' });

  const responseText = await (await fetchRaw(citizen.connection, `/complaints/${complaint.id}`)).text();

  expect(responseText).toContain('mosquitoes');
  expect(responseText).not.toContain(supervisor.name);
});

test.for([
  [{ wardNo: 999, category: 'pothole' }, { wardNo: 'unknownArea' }],
  [{ wardNo: 16, category: 'absent' }, { category: 'unknownCategory' }],
  [{ wardNo: 16, category: 'binClearance' }, { category: 'unknownCategory' }],
])('refuses all of %j', async ([correction, fields], { testServer }) => {
  const { supervisor, complaint } = await createAssignedComplaint(testServer);

  const request = correctComplaint(supervisor.connection, complaint.id, correction);

  await expect(request).rejects.toMatchObject({ status: 400, fields });
  expect(await getStaffComplaint(supervisor.connection, complaint.id)).toMatchObject({ wardNo: 18, corrections: [] });
});

test("refuses to change a bin complaint's category", async ({ testServer }) => {
  const bin = { id: '18-001', qrPayload: 'bin-18-001', wardNo: 18, lat: 17.7431, lng: 83.3381 };
  await testServer.database.insertInto('bins').values(bin).execute();

  const request = correctNewComplaint(testServer, { category: 'pothole' }, { kind: 'bin', qrPayload: bin.qrPayload });

  await expect(request).rejects.toMatchObject({ status: 400, fields: { category: 'unknownCategory' } });
});

test('refuses to correct a resolved complaint', async ({ testServer }) => {
  const { supervisor, complaint } = await createResolvedComplaint(testServer);

  const request = correctComplaint(supervisor.connection, complaint.id, { wardNo: 16 });

  await expect(request).rejects.toMatchObject({ status: 409, code: 'complaintNotOpen' });
});
