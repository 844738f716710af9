import {
  assignComplaint,
  deleteAccount,
  followComplaint,
  listNotifications,
  markNotificationRead,
  PAGE_SIZE,
  unfollowComplaint,
  updateComplaintStatus,
  updateLanguage,
} from '@civic/contract';
import { expect } from 'vitest';
import { buildStartOfWork, createAssignedComplaint, createRegisteredComplaint } from '../support/complaints';
import { getNotifications, getNotificationTypes, resolveTask } from '../support/followThrough';
import { test } from '../support/testServer';
import { PASSWORD } from '../support/users';

test("uses the reader's language, also for earlier notifications", async ({ testServer }) => {
  const { citizen } = await createAssignedComplaint(testServer);
  await updateLanguage(citizen.connection, { language: 'te' });

  const [{ title, body }] = await getNotifications(citizen);

  expect(`${title} ${body}`).toMatch(/^అప్పగించారు: [^a-z]+$/);
});

test("prefers the request's language to the account's", async ({ testServer }) => {
  const { citizen } = await createAssignedComplaint(testServer);

  const [{ title }] = await getNotifications(citizen, { language: 'te' });

  expect(title).toMatch(/^అప్పగించారు/);
});

test('pages newest first', async ({ testServer }) => {
  const { supervisor, officer, complaint: oldestComplaint } = await createAssignedComplaint(testServer);
  for (let index = 0; index < PAGE_SIZE; index++) {
    const { complaint } = await createRegisteredComplaint(testServer);
    await assignComplaint(supervisor.connection, complaint.id, { officerUid: officer.uid });
  }

  const { nextCursor } = await listNotifications(officer.connection);

  expect(await getNotifications(officer, { cursor: nextCursor })).toMatchObject([
    { complaintUuid: oldestComplaint.id },
  ]);
});

test("has a second page although unfollowing has deleted the first page's last item", async ({ testServer }) => {
  const { supervisor, officer, citizen: follower } = await createAssignedComplaint(testServer);
  const complaintUuids = [];
  while (complaintUuids.length < PAGE_SIZE) {
    const { complaint } = await createRegisteredComplaint(testServer);
    await followComplaint(follower.connection, complaint.id);
    await assignComplaint(supervisor.connection, complaint.id, { officerUid: officer.uid });
    complaintUuids.push(complaint.id);
  }
  const { nextCursor } = await listNotifications(follower.connection);

  await unfollowComplaint(follower.connection, complaintUuids[0]);

  expect(await getNotifications(follower, { cursor: nextCursor })).toMatchObject([{ audience: 'owner' }]);
});

test.for([
  [true, [false, true, true]],
  [false, [false, true, false]],
])(
  'marking the second of three with includesOlder=%s gives isRead=%j',
  async ([includesOlder, expectedStates], { testServer }) => {
    const scenario = await createAssignedComplaint(testServer);
    await updateComplaintStatus(scenario.officer.connection, scenario.complaint.id, buildStartOfWork());
    await resolveTask(scenario);
    const notifications = await getNotifications(scenario.citizen);

    await markNotificationRead(scenario.citizen.connection, notifications[1].id, { includesOlder });

    expect((await getNotifications(scenario.citizen)).map(({ isRead }) => isRead)).toEqual(expectedStates);
  },
);

test("ignores a request to mark another user's notification", async ({ testServer }) => {
  const { citizen, officer } = await createAssignedComplaint(testServer);
  const [{ id }] = await getNotifications(citizen);

  await markNotificationRead(officer.connection, id, { includesOlder: true });

  expect([...(await getNotifications(citizen)), ...(await getNotifications(officer))]).toMatchObject([
    { isRead: false },
    { isRead: false },
  ]);
});

test('deletes notifications after 90 days', async ({ testServer }) => {
  const scenario = await createAssignedComplaint(testServer);
  testServer.clock.advanceBy({ days: 1 });
  await resolveTask(scenario);

  testServer.clock.advanceBy({ days: 89 });
  await testServer.runScheduledJobs();

  expect(await getNotificationTypes(scenario.citizen)).toEqual(['resolved']);
});

test('keeps and writes no notification for a deleted account', async ({ testServer }) => {
  const scenario = await createAssignedComplaint(testServer);

  await deleteAccount(scenario.citizen.connection, { password: PASSWORD });
  await resolveTask(scenario);

  expect(await testServer.database.selectFrom('notifications').select('uid').execute()).toEqual([
    { uid: scenario.officer.uid },
  ]);
});
