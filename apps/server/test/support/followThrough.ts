import {
  followComplaint,
  listNotifications,
  registerPushToken,
  reopenComplaint,
  updateComplaintStatus,
} from '@civic/contract';
import { buildResolution, createAssignedComplaint } from './complaints';
import { createCitizen } from './users';

export const PUSH_TOKEN = 'ExponentPushToken[phone-1]';

/** Newest first. */
export async function getNotifications(user, query) {
  return (await listNotifications(user.connection, query)).items;
}

/** Oldest first. */
export async function getNotificationTypes(user) {
  return (await getNotifications(user)).map(({ type }) => type).reverse();
}

export function resolveTask({ officer, complaint }, overrides) {
  return updateComplaintStatus(officer.connection, complaint.id, buildResolution(overrides));
}

export async function resolveAndReopen(scenario) {
  await resolveTask(scenario);
  return reopenComplaint(scenario.citizen.connection, scenario.complaint.id, { reason: 'It is still full.' });
}

export async function createFollower(testServer, complaint) {
  const follower = await createCitizen(testServer, { name: 'Ravi Teja', mobile: '9000000018' });
  await followComplaint(follower.connection, complaint.id);
  return follower;
}

/** Returns an assigned complaint whose owner's phone has PUSH_TOKEN and no delivery yet. */
export async function createComplaintWithPush(testServer) {
  const scenario = await createAssignedComplaint(testServer);
  await registerPushToken(scenario.citizen.connection, { pushToken: PUSH_TOKEN });
  return scenario;
}
