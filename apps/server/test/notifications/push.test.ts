import { registerPushToken, signOut, updateLanguage } from '@civic/contract';
import { describe, expect, vi } from 'vitest';
import { commitTransition } from '../../src/features/complaints/commitTransition';
import { sendPushMessages } from '../../src/features/push/deliveries';
import { createAssignedComplaint } from '../support/complaints';
import {
  createComplaintWithPush,
  createFollower,
  getNotifications,
  getNotificationTypes,
  PUSH_TOKEN,
  resolveTask,
} from '../support/followThrough';
import { startSecondInstance } from '../support/sos';
import { test } from '../support/testServer';
import { createCitizen } from '../support/users';

function selectRows({ database }, tableName) {
  return database.selectFrom(tableName).selectAll().execute();
}

async function runJobsAfter(testServer, duration) {
  testServer.clock.advanceBy(duration);
  await testServer.runScheduledJobs();
  await testServer.runDueJobs();
}

async function sendResolutionPush(testServer) {
  const scenario = await createComplaintWithPush(testServer);
  await resolveTask(scenario);
  await testServer.runDueJobs();
  return scenario;
}

function stubReceipts({ pushService }, errorCode) {
  vi.spyOn(pushService, 'getReceipts').mockImplementationOnce(
    async (ticketIds) => new Map(ticketIds.map((ticketId) => [ticketId, { errorCode }])),
  );
}

describe('sending', () => {
  test("pushes a notification in the reader's language, with what opens the complaint", async ({ testServer }) => {
    const scenario = await createComplaintWithPush(testServer);
    const { citizen, complaint } = scenario;
    await updateLanguage(citizen.connection, { language: 'te' });

    await resolveTask(scenario);
    await testServer.runDueJobs();

    const [{ id, title, body }] = await getNotifications(citizen, { language: 'te' });
    expect(testServer.pushService.sentMessages).toEqual([
      {
        pushToken: PUSH_TOKEN,
        title,
        body,
        data: { id, audience: 'owner', complaintUuid: complaint.id, uid: citizen.uid },
      },
    ]);
  });

  test('a running server sends a delivery without a queued job', async ({ testServer, databaseUrl }) => {
    await resolveTask(await createComplaintWithPush(testServer));
    const instance = await startSecondInstance(testServer, databaseUrl);

    await testServer.database.updateTable('pushDeliveries').set({ dueAt: instance.clock.now() }).execute();

    await expect
      .poll(() => instance.pushService.sentMessages, { timeout: 15_000 })
      .toMatchObject([{ pushToken: PUSH_TOKEN }]);
  });

  test('concurrent and repeated jobs send one message', async ({ testServer }) => {
    await resolveTask(await createComplaintWithPush(testServer));

    await Promise.all([sendPushMessages(testServer), sendPushMessages(testServer)]);
    await runJobsAfter(testServer, { hours: 1 });

    expect(testServer.pushService.sentMessages).toHaveLength(1);
  });

  test('a job that is retried after it ended during the call sends nothing', async ({ testServer }) => {
    await resolveTask(await createComplaintWithPush(testServer));
    const sendMessages = vi
      .spyOn(testServer.pushService, 'sendMessages')
      .mockReturnValueOnce(new Promise(() => undefined));
    void sendPushMessages(testServer);
    await vi.waitUntil(() => sendMessages.mock.calls.length > 0, { timeout: 10_000 });

    await runJobsAfter(testServer, { hours: 1 });

    expect(sendMessages).toHaveBeenCalledTimes(1);
  });

  test('sends at most 100 messages in a call', async ({ testServer }) => {
    const scenario = await createComplaintWithPush(testServer);
    for (let index = 0; index < 100; index++) {
      const follower = await createFollower(testServer, scenario.complaint);
      await registerPushToken(follower.connection, { pushToken: `ExponentPushToken[follower-${index}]` });
    }
    const sendMessages = vi.spyOn(testServer.pushService, 'sendMessages');

    await resolveTask(scenario);
    await testServer.runDueJobs();
    await testServer.runDueJobs();

    expect(sendMessages.mock.calls.map(([messages]) => messages.length)).toEqual([100, 1]);
  });

  test('writes the notification and no delivery if push is not configured', async ({ testServer }) => {
    const { citizen, officer, complaint } = await createComplaintWithPush(testServer);

    await commitTransition({ ...testServer, pushService: null }, complaint.id, {
      actor: officer,
      change: { toStatus: 'InProgress' },
    });

    expect(await getNotificationTypes(citizen)).toEqual(['assigned', 'inProgress']);
    expect(await selectRows(testServer, 'pushDeliveries')).toEqual([]);
  });
});

describe('an outage of the push service', () => {
  test('affects neither the status change nor the notification', async ({ testServer }) => {
    const scenario = await createComplaintWithPush(testServer);
    testServer.outages.push = true;

    const { status } = await resolveTask(scenario);
    await testServer.runDueJobs();

    expect(status).toBe('Resolved');
    expect(await getNotificationTypes(scenario.citizen)).toEqual(['assigned', 'resolved']);
  });

  test('delays the message until it ends', async ({ testServer }) => {
    testServer.outages.push = true;
    await sendResolutionPush(testServer);

    testServer.outages.push = false;
    await runJobsAfter(testServer, { minutes: 1 });

    expect(testServer.pushService.sentMessages).toHaveLength(1);
  });

  test('fails the delivery after 8 attempts', async ({ testServer }) => {
    testServer.outages.push = true;
    await sendResolutionPush(testServer);

    for (let runIndex = 0; runIndex < 10; runIndex++) {
      testServer.clock.advanceBy({ hours: 2 });
      await sendPushMessages(testServer);
    }

    expect(await selectRows(testServer, 'pushDeliveries')).toMatchObject([{ state: 'failed', attemptCount: 8 }]);
  });
});

describe('a receipt', () => {
  test('without an error completes the delivery', async ({ testServer }) => {
    await sendResolutionPush(testServer);

    await runJobsAfter(testServer, { minutes: 15 });

    expect(await selectRows(testServer, 'pushDeliveries')).toEqual([]);
  });

  test('that is not ready is requested again', async ({ testServer }) => {
    await sendResolutionPush(testServer);
    const getReceipts = vi.spyOn(testServer.pushService, 'getReceipts').mockResolvedValueOnce(new Map());

    await runJobsAfter(testServer, { minutes: 15 });
    await runJobsAfter(testServer, { minutes: 15 });

    expect(getReceipts).toHaveBeenCalledTimes(2);
  });

  test.for([
    ['InvalidCredentials', 'failed'],
    ['MessageRateExceeded', 'pending'],
  ])('with %s leaves the delivery %s', async ([errorCode, state], { testServer }) => {
    await sendResolutionPush(testServer);
    stubReceipts(testServer, errorCode);

    await runJobsAfter(testServer, { minutes: 15 });

    expect(await selectRows(testServer, 'pushDeliveries')).toMatchObject([{ state, errorCode }]);
  });
});

describe('a token', () => {
  test('is deleted by a DeviceNotRegistered ticket', async ({ testServer }) => {
    vi.spyOn(testServer.pushService, 'sendMessages').mockResolvedValueOnce([{ errorCode: 'DeviceNotRegistered' }]);

    await sendResolutionPush(testServer);

    expect(await selectRows(testServer, 'pushTokens')).toEqual([]);
  });

  test('is deleted by a DeviceNotRegistered receipt', async ({ testServer }) => {
    await sendResolutionPush(testServer);
    stubReceipts(testServer, 'DeviceNotRegistered');

    await runJobsAfter(testServer, { minutes: 15 });

    expect(await selectRows(testServer, 'pushTokens')).toEqual([]);
  });

  test('gets no queued message after sign-out', async ({ testServer }) => {
    const scenario = await createComplaintWithPush(testServer);
    await resolveTask(scenario);

    await signOut(scenario.citizen.connection);
    await testServer.runDueJobs();

    expect(testServer.pushService.sentMessages).toEqual([]);
  });

  test("gets no message for a shared phone's previous user", async ({ testServer }) => {
    const scenario = await createComplaintWithPush(testServer);
    await registerPushToken((await createCitizen(testServer)).connection, { pushToken: PUSH_TOKEN });

    await resolveTask(scenario);
    await testServer.runDueJobs();

    expect(testServer.pushService.sentMessages).toEqual([]);
  });

  test('keeps its queued messages when it is registered again', async ({ testServer }) => {
    const scenario = await createComplaintWithPush(testServer);
    await resolveTask(scenario);

    await registerPushToken(scenario.citizen.connection, { pushToken: PUSH_TOKEN });
    await testServer.runDueJobs();

    expect(testServer.pushService.sentMessages).toHaveLength(1);
  });

  test("replaces its session's earlier token", async ({ testServer }) => {
    const { citizen } = await createComplaintWithPush(testServer);

    await registerPushToken(citizen.connection, { pushToken: 'ExponentPushToken[phone-2]' });

    expect(await selectRows(testServer, 'pushTokens')).toMatchObject([{ pushToken: 'ExponentPushToken[phone-2]' }]);
  });

  test("is refused unless it has Expo's format", async ({ testServer }) => {
    const { citizen } = await createAssignedComplaint(testServer);

    await expect(registerPushToken(citizen.connection, { pushToken: 'abc' })).rejects.toMatchObject({
      fields: { pushToken: 'invalid' },
    });
  });
});
