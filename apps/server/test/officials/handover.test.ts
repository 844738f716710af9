import {
  assignComplaint,
  createComplaint,
  deactivateOfficial,
  getComplaint,
  getQueueCounts,
  getStaffComplaint,
  listNotifications,
  reopenComplaint,
  updateComplaintStatus,
  updateLanguage,
} from '@civic/contract';
import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { transitionComplaint } from '../../src/features/complaints/transitionComplaint';
import {
  buildComplaintRequest,
  buildResolution,
  buildStartOfWork,
  createAssignedComplaint,
} from '../support/complaints';
import { sendConcurrently } from '../support/concurrency';
import { waitUntilBlocked } from '../support/locks';
import { createAdministrator, findOfficial, readAuditLog } from '../support/officials';
import { test } from '../support/testServer';
import { createOfficial, deactivateUser, signInAs } from '../support/users';

const BIN = { id: '18-032', qrPayload: 'CITYBIN:18032', wardNo: 18, lat: 17.7431, lng: 83.3381 };

/** An officer with one assigned complaint and one bin. */
async function createHandover(testServer) {
  const scenario = await createAssignedComplaint(testServer);
  const { citizen, supervisor, officer } = scenario;
  await testServer.database
    .insertInto('bins')
    .values({ ...BIN, officerUid: officer.uid })
    .execute();
  const administrator = await createAdministrator(testServer);
  return {
    ...scenario,
    administrator,
    successor: await createOfficial(testServer, { name: 'K. Raju' }),
    deactivateOfficer: (successorUid) => deactivateOfficial(administrator.connection, officer.uid, { successorUid }),
    async addTask(overrides) {
      const { id } = await createComplaint(citizen.connection, buildComplaintRequest(overrides));
      return assignComplaint(supervisor.connection, id, { officerUid: officer.uid });
    },
  };
}

/** Sends the request after the deactivation has locked the officer. Returns its response or its error. */
async function sendDuringDeactivation(testServer, { complaint, successor, deactivateOfficer }, sendRequest) {
  const requests = [];
  await testServer.database.transaction().execute(async (transaction) => {
    // The deactivation waits for this lock on the officer's task.
    await transaction.selectFrom('complaints').where('id', '=', complaint.id).forUpdate().execute();
    requests.push(deactivateOfficer(successor.uid));
    await waitUntilBlocked(testServer, 1);
    requests.push(sendRequest().catch((error) => error));
    await waitUntilBlocked(testServer, 2);
  });
  return (await Promise.all(requests))[1];
}

describe('with a successor', () => {
  test('hands over the open tasks and the bins', async ({ testServer }) => {
    const { administrator, successor, deactivateOfficer } = await createHandover(testServer);

    const officer = await deactivateOfficer(successor.uid);

    expect(officer).toMatchObject({ state: 'deactivated', openTaskCount: 0, binCount: 0 });
    expect(await findOfficial(administrator, successor.uid)).toMatchObject({ openTaskCount: 1, binCount: 1 });
  });

  test('names the administrator and the successor in the timeline', async ({ testServer }) => {
    const { officer, successor, complaint, deactivateOfficer } = await createHandover(testServer);
    await updateComplaintStatus(officer.connection, complaint.id, buildStartOfWork());

    await deactivateOfficer(successor.uid);

    const { events } = await getStaffComplaint(successor.connection, complaint.id);
    expect(events.at(-1)).toMatchObject({
      fromStatus: 'InProgress',
      toStatus: 'Assigned',
      byName: 'G. Murthy',
      assigneeName: 'K. Raju',
    });
  });

  test('leaves resolved complaints with the officer who resolved them', async ({ testServer }) => {
    const { supervisor, officer, successor, complaint, deactivateOfficer } = await createHandover(testServer);
    await updateComplaintStatus(officer.connection, complaint.id, buildResolution());

    await deactivateOfficer(successor.uid);

    expect(await getStaffComplaint(supervisor.connection, complaint.id)).toMatchObject({
      status: 'Resolved',
      assignedTo: officer.uid,
    });
  });

  test('notifies the successor of only the 10 most urgent tasks', async ({ testServer }) => {
    const { successor, addTask, deactivateOfficer } = await createHandover(testServer);
    await addTask({ category: 'encroachment' });
    await sendConcurrently(9, () => addTask());

    await deactivateOfficer(successor.uid);

    const { items } = await listNotifications(successor.connection);
    expect(items.map(({ title }) => title)).toEqual(Array(10).fill('New task: Garbage not collected'));
  });

  test('logs what was handed to whom', async ({ testServer }) => {
    const { administrator, successor, deactivateOfficer } = await createHandover(testServer);

    await deactivateOfficer(successor.uid);

    expect(await readAuditLog(administrator)).toMatchObject([
      { action: 'deactivateOfficial', details: { openTaskCount: 1, binCount: 1, successorName: 'K. Raju' } },
    ]);
  });

  test.for([
    ['the officer', 'officer'],
    ['a citizen', 'citizen'],
    ['deactivated', 'successor'],
  ])('changes nothing if the successor is %s', async ([_description, userKey], { testServer }) => {
    const handover = await createHandover(testServer);
    await deactivateUser(testServer, handover.successor);

    const request = handover.deactivateOfficer(handover[userKey].uid);

    await expect(request).rejects.toMatchObject({ fields: { successorUid: 'unknownOfficer' } });
    expect(await findOfficial(handover.administrator, handover.officer.uid)).toMatchObject({
      state: 'active',
      openTaskCount: 1,
      binCount: 1,
    });
  });
});

describe('without a successor', () => {
  test('returns the open tasks to the unassigned queue and frees the bins', async ({ testServer }) => {
    const { supervisor, officer, addTask, deactivateOfficer } = await createHandover(testServer);
    await updateComplaintStatus(officer.connection, (await addTask()).id, buildStartOfWork());

    const { binCount } = await deactivateOfficer(null);

    expect(binCount).toBe(0);
    expect(await getQueueCounts(supervisor.connection)).toMatchObject({ open: 2, unassigned: 2 });
  });

  test.for([
    ['en', 'The previous officer no longer handles this complaint.'],
    ['te', 'మునుపటి అధికారి ఇకపై ఈ ఫిర్యాదును చూడరు.'],
  ])('tells an owner with language=%s why the status went back', async ([language, remark], { testServer }) => {
    const { citizen, complaint, deactivateOfficer } = await createHandover(testServer);
    await updateLanguage(citizen.connection, { language });

    await deactivateOfficer(null);

    const { events } = await getComplaint(citizen.connection, complaint.id);
    expect(events.at(-1)).toMatchObject({ toStatus: 'Registered', remark });
  });
});

describe('under concurrent requests', () => {
  test('hands over a complaint whose assignment commits during the deactivation', async ({ testServer }) => {
    const { administrator, citizen, supervisor, officer, successor, deactivateOfficer } =
      await createHandover(testServer);
    const { id } = await createComplaint(citizen.connection, buildComplaintRequest());
    let deactivation;

    await testServer.database.transaction().execute(async (database) => {
      const change = { toStatus: 'Assigned', assignedTo: officer.uid };
      await transitionComplaint({ ...testServer, database }, id, { actor: supervisor, change });
      deactivation = deactivateOfficer(successor.uid);
      await waitUntilBlocked(testServer, 1);
    });
    await deactivation;

    expect(await findOfficial(administrator, successor.uid)).toMatchObject({ openTaskCount: 2 });
  });

  test('refuses an assignment that arrives meanwhile', async ({ testServer }) => {
    const handover = await createHandover(testServer);
    const { citizen, supervisor, officer } = handover;
    const { id } = await createComplaint(citizen.connection, buildComplaintRequest());

    const error = await sendDuringDeactivation(testServer, handover, () =>
      assignComplaint(supervisor.connection, id, { officerUid: officer.uid }),
    );

    expect(error).toMatchObject({ fields: { officerUid: 'unknownOfficer' } });
  });

  test('leaves a complaint that is reopened meanwhile unassigned', async ({ testServer }) => {
    const handover = await createHandover(testServer);
    const { id } = await handover.addTask();
    await updateComplaintStatus(handover.officer.connection, id, buildResolution());

    const complaint = await sendDuringDeactivation(testServer, handover, () =>
      reopenComplaint(handover.citizen.connection, id, { reason: 'The bin is still full.' }),
    );

    expect(complaint.status).toBe('Reopened');
  });

  test('leaves a bin report that arrives meanwhile unassigned', async ({ testServer }) => {
    const handover = await createHandover(testServer);

    const complaint = await sendDuringDeactivation(testServer, handover, () =>
      createComplaint(handover.citizen.connection, { id: randomUUID(), kind: 'bin', qrPayload: BIN.qrPayload }),
    );

    expect(complaint.status).toBe('Registered');
  });

  test('refuses a sign-in that arrives meanwhile', async ({ testServer }) => {
    const handover = await createHandover(testServer);

    const error = await sendDuringDeactivation(testServer, handover, () =>
      signInAs(testServer, handover.officer.username),
    );

    expect(error).toMatchObject({ code: 'invalidCredentials' });
  });

  test('two officers cannot succeed each other', async ({ testServer }) => {
    const { administrator, officer, successor } = await createHandover(testServer);
    const uids = [officer.uid, successor.uid];

    const outcomes = await sendConcurrently(2, (index) =>
      deactivateOfficial(administrator.connection, uids[index], { successorUid: uids[1 - index] }),
    );

    expect(outcomes).toEqual(['accepted', 'invalidInput']);
  });
});
