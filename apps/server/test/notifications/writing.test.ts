import { assignComplaint, getComplaint, updateComplaintStatus } from '@civic/contract';
import { describe, expect } from 'vitest';
import { retryForwarding } from '../../src/features/complaints/forwarding';
import { transitionComplaint } from '../../src/features/complaints/transitionComplaint';
import {
  buildResolution,
  buildStartOfWork,
  createAssignedComplaint,
  createRegisteredComplaint,
  createResolvedComplaint,
} from '../support/complaints';
import { getNotifications, getNotificationTypes, resolveAndReopen, resolveTask } from '../support/followThrough';
import { test } from '../support/testServer';
import { createOfficial, createSupervisor } from '../support/users';

describe('the owner', () => {
  test('learns of an assignment, with the due time', async ({ testServer }) => {
    const { citizen, complaint } = await createAssignedComplaint(testServer);

    expect(await getNotifications(citizen)).toMatchObject([
      {
        audience: 'owner',
        complaintUuid: complaint.id,
        title: 'Assigned: Garbage not collected',
        body: 'An officer is now responsible for it. Expected by 6 Jan, 9:30\u00a0am.',
        isRead: false,
      },
    ]);
  });

  test('gets one notification for each step', async ({ testServer }) => {
    const scenario = await createAssignedComplaint(testServer);
    await updateComplaintStatus(scenario.officer.connection, scenario.complaint.id, buildStartOfWork());
    await resolveTask(scenario);

    expect(await getNotificationTypes(scenario.citizen)).toEqual(['assigned', 'inProgress', 'resolved']);
  });

  test('gets none for the start of work that a resolution implies', async ({ testServer }) => {
    const { citizen } = await createResolvedComplaint(testServer);

    expect(await getNotificationTypes(citizen)).toEqual(['assigned', 'resolved']);
  });

  test('learns the outcome and the reopen deadline', async ({ testServer }) => {
    const scenario = await createAssignedComplaint(testServer);
    await resolveTask(scenario, { resolutionCode: 'notFound' });

    const [{ body }] = await getNotifications(scenario.citizen);

    expect(body).toBe(
      'The officer did not find the problem at the spot. Not fixed? You can reopen it until 12 Jan, 9:30\u00a0am.',
    );
  });

  test('is not offered a third reopen', async ({ testServer }) => {
    const scenario = await createAssignedComplaint(testServer);
    await resolveAndReopen(scenario);
    await resolveAndReopen(scenario);
    await resolveTask(scenario);

    const [{ body }] = await getNotifications(scenario.citizen);

    expect(body).toBe('The officer says the problem was fixed.');
  });

  test('is not promised a due time that has passed', async ({ testServer }) => {
    const { citizen, officer, complaint } = await createAssignedComplaint(testServer);
    testServer.clock.advanceBy({ days: 2 });
    await updateComplaintStatus(officer.connection, complaint.id, buildStartOfWork());

    const [{ body }] = await getNotifications(citizen);

    expect(body).toBe('The officer has started work. It is overdue.');
  });

  test('gets none for a change of officer', async ({ testServer }) => {
    const { citizen, supervisor, complaint } = await createAssignedComplaint(testServer);
    await assignComplaint(supervisor.connection, complaint.id, { officerUid: (await createOfficial(testServer)).uid });

    expect(await getNotificationTypes(citizen)).toEqual(['assigned']);
  });
});

describe('the officer', () => {
  test('learns of a new task, with its ward and due time', async ({ testServer }) => {
    const { officer } = await createAssignedComplaint(testServer);

    expect(await getNotifications(officer)).toMatchObject([
      {
        audience: 'official',
        title: 'New task: Garbage not collected',
        body: 'MVP Colony, Ward 18. It is assigned to you. Expected by 6 Jan, 9:30\u00a0am.',
      },
    ]);
  });

  test('gets a reopen as one notification', async ({ testServer }) => {
    const scenario = await createAssignedComplaint(testServer);
    await resolveAndReopen(scenario);

    expect(await getNotificationTypes(scenario.officer)).toEqual(['newTask', 'reopened']);
  });

  test('gets none for a self-assignment', async ({ testServer }) => {
    const { complaint } = await createRegisteredComplaint(testServer);
    const supervisor = await createSupervisor(testServer);
    await assignComplaint(supervisor.connection, complaint.id, { officerUid: supervisor.uid });

    expect(await getNotifications(supervisor)).toEqual([]);
  });
});

describe('a complaint ID', () => {
  test('that arrives with the submission is not notified', async ({ testServer }) => {
    const { citizen } = await createRegisteredComplaint(testServer);

    expect(await getNotifications(citizen)).toEqual([]);
  });

  test('that arrives late is notified once, even if the job runs again', async ({ testServer }) => {
    testServer.outages.grievance = true;
    const { citizen, complaint } = await createRegisteredComplaint(testServer);
    testServer.outages.grievance = false;

    await retryForwarding(testServer, complaint.id);
    await retryForwarding(testServer, complaint.id);

    const { complaintId } = await getComplaint(citizen.connection, complaint.id);
    expect(await getNotifications(citizen)).toMatchObject([{ body: `Your complaint ID is ${complaintId}.` }]);
  });
});

test('a repeated status update writes no second notification', async ({ testServer }) => {
  const scenario = await createAssignedComplaint(testServer);
  const update = buildResolution();

  await Promise.all([resolveTask(scenario, update), resolveTask(scenario, update)]);

  expect(await getNotificationTypes(scenario.citizen)).toEqual(['assigned', 'resolved']);
});

test('a change that is rolled back leaves no notification', async ({ testServer }) => {
  const { citizen, officer, complaint } = await createAssignedComplaint(testServer);
  const transaction = await testServer.database.startTransaction().execute();

  await transitionComplaint({ ...testServer, database: transaction }, complaint.id, {
    actor: officer,
    change: { toStatus: 'InProgress' },
  });
  await transaction.rollback().execute();

  expect(await getNotificationTypes(citizen)).toEqual(['assigned']);
});
