import { createComplaint, getStaffComplaint, listComplaints, lookUpBin } from '@civic/contract';
import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';
import { getEventStatuses } from '../support/complaints';
import { test } from '../support/testServer';
import { createCitizen, createOfficial, deactivateUser } from '../support/users';

/** In MVP Colony, whose area centre is in ward 18. */
const BIN = { id: '17-032', qrPayload: 'https://bins.example.org/a1', wardNo: 17, lat: 17.7431, lng: 83.3381 };

async function createBin(testServer, overrides = {}) {
  const officer = await createOfficial(testServer);
  await testServer.database
    .insertInto('bins')
    .values({ ...BIN, officerUid: officer.uid, ...overrides })
    .execute();
  return { officer, citizen: await createCitizen(testServer) };
}

function reportBin(citizen, overrides = {}) {
  return createComplaint(citizen.connection, { id: randomUUID(), kind: 'bin', qrPayload: BIN.qrPayload, ...overrides });
}

test("assigns a bin complaint to the bin's officer", async ({ testServer }) => {
  const { citizen, officer } = await createBin(testServer);

  const complaint = await reportBin(citizen);

  expect(getEventStatuses(complaint)).toEqual(['Registered', 'Assigned']);
  expect(await getStaffComplaint(officer.connection, complaint.id)).toMatchObject({
    assignedTo: officer.uid,
    category: 'binClearance',
    binId: BIN.id,
  });
});

test("forwards the bin's ID to the grievance system", async ({ testServer }) => {
  const registerGrievance = vi.spyOn(testServer.grievanceSystem, 'registerGrievance');
  const { citizen } = await createBin(testServer);

  await reportBin(citizen);

  expect(registerGrievance.mock.lastCall[0]).toMatchObject({ binId: BIN.id });
});

test('takes the ward from the bin, and the locality from that ward', async ({ testServer }) => {
  const { citizen } = await createBin(testServer);

  expect(await reportBin(citizen)).toMatchObject({ wardNo: 17, address: 'Adarsh Nagar, Ward 17' });
});

test.for([
  [{ lat: 17.7434, lng: 83.3381 }, 17.7434],
  [{ lat: 17.8, lng: 83.3381 }, BIN.lat],
  [{}, BIN.lat],
])('stores the reported position %j with lat=%d', async ([position, expectedLat], { testServer }) => {
  const { citizen } = await createBin(testServer);

  expect((await reportBin(citizen, position)).lat).toBe(expectedLat);
});

test("leaves the complaint unassigned if the bin's officer is deactivated", async ({ testServer }) => {
  const { citizen, officer } = await createBin(testServer);
  await deactivateUser(testServer, officer);

  expect((await reportBin(citizen)).status).toBe('Registered');
});

test.for([BIN.qrPayload, '17-032', ' bin 17 032 ', '17032', '౧౭–౦౩౨'])(
  'recognises the code "%s"',
  async (code, { testServer }) => {
    const { citizen } = await createBin(testServer);

    expect(await lookUpBin(citizen.connection, code)).toMatchObject({ id: BIN.id, wardNo: 17, recentComplaint: null });
  },
);

test.for(['upi://pay?pa=shop@example', '17-03', '%', 'bin'])(
  'does not recognise the code "%s"',
  async (code, { testServer }) => {
    const { citizen } = await createBin(testServer);

    await expect(lookUpBin(citizen.connection, code)).rejects.toMatchObject({ status: 404, code: 'binNotFound' });
  },
);

test('refuses a complaint on an inactive bin', async ({ testServer }) => {
  const { citizen } = await createBin(testServer, { active: false });

  await expect(reportBin(citizen)).rejects.toMatchObject({ code: 'binNotFound' });
});

test("blocks a citizen's second complaint within 12 hours, however the bin is identified", async ({ testServer }) => {
  const { citizen } = await createBin(testServer);
  await reportBin(citizen);
  testServer.clock.advanceBy({ hours: 12, seconds: -1 });

  await expect(reportBin(citizen, { qrPayload: BIN.id })).rejects.toMatchObject({
    status: 409,
    code: 'binAlreadyReported',
  });
});

test('accepts a second complaint after 12 hours', async ({ testServer }) => {
  const { citizen } = await createBin(testServer);
  await reportBin(citizen);
  testServer.clock.advanceBy({ hours: 12 });

  await expect(reportBin(citizen)).resolves.toMatchObject({ status: 'Assigned' });
});

test("accepts another citizen's complaint on the same bin", async ({ testServer }) => {
  await reportBin((await createBin(testServer)).citizen);

  await expect(reportBin(await createCitizen(testServer))).resolves.toMatchObject({ status: 'Assigned' });
});

test('shows the blocking complaint only to its owner', async ({ testServer }) => {
  const { citizen } = await createBin(testServer);
  const otherCitizen = await createCitizen(testServer);

  const { id } = await reportBin(citizen);

  expect((await lookUpBin(citizen.connection, BIN.id)).recentComplaint).toMatchObject({ id });
  expect((await lookUpBin(otherCitizen.connection, BIN.id)).recentComplaint).toBeNull();
});

test('accepts one of several concurrent complaints by one citizen', async ({ testServer }) => {
  const { citizen } = await createBin(testServer);

  await Promise.allSettled(Array.from({ length: 15 }, () => reportBin(citizen)));

  expect((await listComplaints(citizen.connection)).items).toHaveLength(1);
});

test('answers every concurrent repeat of one request with the complaint', async ({ testServer }) => {
  const { citizen } = await createBin(testServer);
  const id = randomUUID();

  const results = await Promise.all(Array.from({ length: 15 }, () => reportBin(citizen, { id })));

  expect(results.map(getEventStatuses)).toEqual(Array(15).fill(['Registered', 'Assigned']));
});
