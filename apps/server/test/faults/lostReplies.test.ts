import {
  cancelSosAlert,
  createComplaint,
  getComplaint,
  listComplaints,
  raiseSosAlert,
  updateComplaintStatus,
} from '@civic/contract';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, vi } from 'vitest';
import {
  buildComplaintRequest,
  buildResolution,
  createAssignedComplaint,
  getEventStatuses,
} from '../support/complaints';
import { test } from '../support/databaseProxy';
import { getNotificationTypes } from '../support/followThrough';
import { downloadBytes, uploadTestPhoto } from '../support/photos';
import { buildAlertRequest } from '../support/sos';
import { createCitizen } from '../support/users';

vi.setConfig({ testTimeout: 120_000 });

/** The tag of PostgreSQL's CommandComplete message. */
const COMMAND_TAG = /(BEGIN|COMMIT|SELECT|INSERT|UPDATE|DELETE)[ \d]*\0/;

/**
 * Sends one new request for each statement that such a request runs, and closes the connection between that statement
 * and its reply. A request that gets 503 is repeated, as the phone would. Returns what `prepareRequest` returned.
 */
async function interruptEachStatement({ testServer, databaseProxy }, prepareRequest) {
  const requests = [];
  const interruptedCommands = [];
  while (interruptedCommands.length === requests.length) {
    const request = await prepareRequest();
    requests.push(request);
    // Its background write would count as a statement of the request.
    await testServer.callRecorder.flushCalls();

    const commands = [];
    void databaseProxy
      .dropReply((reply) => COMMAND_TAG.test(reply) && commands.push(COMMAND_TAG.exec(reply)[1]) === requests.length)
      .then(() => interruptedCommands.push(commands.at(-1)));
    await request.send().catch((error) => {
      expect(error).toMatchObject({ status: 503 });
      return request.send();
    });
    databaseProxy.endOutage();
  }
  expect(interruptedCommands).toContain('COMMIT');
  return requests;
}

test('stores a complaint once, whole, and forwards it', async ({ testServer, databaseProxy }) => {
  const requests = await interruptEachStatement({ testServer, databaseProxy }, async () => {
    const citizen = await createCitizen(testServer);
    const photo = await uploadTestPhoto(citizen);
    const body = buildComplaintRequest({ photoIds: [photo.id] });
    return { citizen, photo, id: body.id, send: () => createComplaint(citizen.connection, body) };
  });

  testServer.clock.advanceBy({ minutes: 1 });
  await testServer.runScheduledJobs();
  await testServer.runDueJobs();

  for (const { citizen, photo, id } of requests) {
    const { items } = await listComplaints(citizen.connection);
    expect(items).toMatchObject([{ id, complaintId: expect.stringMatching(/^GR-/), photoUrls: [photo.url] }]);
    expect(getEventStatuses(await getComplaint(citizen.connection, id))).toEqual(['Registered']);
  }
});

test('stores an alert once and forwards it within 5 s', async ({ testServer, databaseProxy }) => {
  const { connection } = await createCitizen(testServer);
  const requests = await interruptEachStatement({ testServer, databaseProxy }, () => {
    const body = buildAlertRequest();
    return { id: body.id, send: () => raiseSosAlert(connection, body) };
  });

  testServer.clock.advanceBy({ seconds: 5 });
  await testServer.runDueJobs();

  const alerts = await testServer.database.selectFrom('sosAlerts').selectAll().orderBy('sequenceNo').execute();
  expect(alerts).toMatchObject(requests.map(({ id }) => ({ id, alertId: expect.stringMatching(/^SOS-/) })));
});

test('forwards the cancellation of an alert once', async ({ testServer, databaseProxy }) => {
  const { connection } = await createCitizen(testServer);
  const updateAlert = vi.spyOn(testServer.commandCentre, 'updateAlert');
  const requests = await interruptEachStatement({ testServer, databaseProxy }, async () => {
    const { id, alertId } = await raiseSosAlert(connection, buildAlertRequest());
    return { alertId, send: () => cancelSosAlert(connection, id) };
  });

  await testServer.runDueJobs();

  const updates = updateAlert.mock.calls.map(([alertId, { status }]) => [alertId, status]);
  expect(updates.sort()).toEqual(requests.map(({ alertId }) => [alertId, 'Cancelled']));
});

test('records and notifies a resolution once', async ({ testServer, databaseProxy }) => {
  const requests = await interruptEachStatement({ testServer, databaseProxy }, async () => {
    const { citizen, officer, complaint } = await createAssignedComplaint(testServer);
    const body = buildResolution();
    return { citizen, id: complaint.id, send: () => updateComplaintStatus(officer.connection, complaint.id, body) };
  });

  for (const { citizen, id } of requests) {
    const complaint = await getComplaint(citizen.connection, id);
    expect(getEventStatuses(complaint)).toEqual(['Registered', 'Assigned', 'InProgress', 'Resolved']);
    expect(await getNotificationTypes(citizen)).toEqual(['assigned', 'resolved']);
  }
});

test('keeps the files of an acknowledged upload', async ({ testServer, databaseProxy }) => {
  const citizen = await createCitizen(testServer);
  const requests = await interruptEachStatement({ testServer, databaseProxy }, () => {
    const id = randomUUID();
    return { id, send: () => uploadTestPhoto(citizen, id) };
  });

  for (const { id } of requests) {
    expect(await sharp(await downloadBytes(citizen, `/photos/${id}`)).metadata()).toMatchObject({ format: 'jpeg' });
  }
});
