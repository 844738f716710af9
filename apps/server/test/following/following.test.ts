import {
  deleteAccount,
  followComplaint,
  getComplaint,
  getFollowedComplaint,
  listFollowedComplaints,
  listStaffComplaints,
  listTasks,
  PAGE_SIZE,
  unfollowComplaint,
} from '@civic/contract';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import {
  createAssignedComplaint,
  createRegisteredComplaint,
  createResolvedComplaint,
  getItemIds,
} from '../support/complaints';
import { sendConcurrently } from '../support/concurrency';
import {
  createFollower,
  getNotifications,
  getNotificationTypes,
  resolveAndReopen,
  resolveTask,
} from '../support/followThrough';
import { test } from '../support/testServer';
import { createCitizen, PASSWORD } from '../support/users';

test('following repeatedly and concurrently counts once', async ({ testServer }) => {
  const { citizen, complaint } = await createRegisteredComplaint(testServer);
  const { connection } = await createCitizen(testServer);

  const outcomes = await sendConcurrently(2, () => followComplaint(connection, complaint.id));
  await followComplaint(connection, complaint.id);

  expect(outcomes).toEqual(['accepted', 'accepted']);
  expect(await getComplaint(citizen.connection, complaint.id)).toMatchObject({ followerCount: 1 });
});

test('officials see the count in their lists', async ({ testServer }) => {
  const { supervisor, officer, complaint } = await createAssignedComplaint(testServer);
  await createFollower(testServer, complaint);
  await createFollower(testServer, complaint);

  expect((await listStaffComplaints(supervisor.connection)).items).toMatchObject([{ followerCount: 2 }]);
  expect((await listTasks(officer.connection, { state: 'open' })).items).toMatchObject([{ followerCount: 2 }]);
});

test('a follower is notified of each later change', async ({ testServer }) => {
  const scenario = await createAssignedComplaint(testServer);
  const follower = await createFollower(testServer, scenario.complaint);

  await resolveAndReopen(scenario);

  expect(await getNotificationTypes(follower)).toEqual(['resolved', 'reopened']);
});

test('pages followed complaints, newest first', async ({ testServer }) => {
  const { complaint: oldestComplaint } = await createRegisteredComplaint(testServer);
  const { connection } = await createFollower(testServer, oldestComplaint);
  for (let index = 0; index < PAGE_SIZE; index++) {
    await followComplaint(connection, (await createRegisteredComplaint(testServer)).complaint.id);
  }

  const { nextCursor } = await listFollowedComplaints(connection);

  expect(getItemIds(await listFollowedComplaints(connection, { cursor: nextCursor }))).toEqual([oldestComplaint.id]);
});

test('unfollowing ends the access to the complaint', async ({ testServer }) => {
  const { complaint } = await createRegisteredComplaint(testServer);
  await createFollower(testServer, complaint);
  const { connection } = await createFollower(testServer, complaint);

  await unfollowComplaint(connection, complaint.id);

  expect((await listFollowedComplaints(connection)).items).toEqual([]);
  await expect(getFollowedComplaint(connection, complaint.id)).rejects.toMatchObject({ code: 'notFound' });
});

test('unfollowing removes earlier notifications and prevents later ones', async ({ testServer }) => {
  const scenario = await createAssignedComplaint(testServer);
  const follower = await createFollower(testServer, scenario.complaint);
  await resolveAndReopen(scenario);

  await unfollowComplaint(follower.connection, scenario.complaint.id);
  await resolveTask(scenario);

  expect(await getNotifications(follower)).toEqual([]);
});

test('a deleted account no longer counts', async ({ testServer }) => {
  const { citizen, complaint } = await createRegisteredComplaint(testServer);

  await deleteAccount((await createFollower(testServer, complaint)).connection, { password: PASSWORD });

  expect(await getComplaint(citizen.connection, complaint.id)).toMatchObject({ followerCount: 0 });
});

test('a repeat succeeds after the complaint was resolved', async ({ testServer }) => {
  const scenario = await createAssignedComplaint(testServer);
  const follower = await createFollower(testServer, scenario.complaint);
  await resolveTask(scenario);

  await expect(followComplaint(follower.connection, scenario.complaint.id)).resolves.toBeUndefined();
});

test('refuses a new follower of a resolved complaint', async ({ testServer }) => {
  const { complaint } = await createResolvedComplaint(testServer);

  await expect(createFollower(testServer, complaint)).rejects.toMatchObject({ status: 409, code: 'complaintNotOpen' });
});

test('refuses the owner as a follower', async ({ testServer }) => {
  const { citizen, complaint } = await createRegisteredComplaint(testServer);

  await expect(followComplaint(citizen.connection, complaint.id)).rejects.toMatchObject({ code: 'ownComplaint' });
});

test('refuses to follow an unknown complaint', async ({ testServer }) => {
  await expect(createFollower(testServer, { id: randomUUID() })).rejects.toMatchObject({ code: 'notFound' });
});
