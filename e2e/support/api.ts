import { assignComplaint, createComplaint, registerCitizen, signIn, updateComplaintStatus } from '@civic/contract';
import { randomUUID } from 'node:crypto';

export const DEMO_PASSWORD = 'demo1234';

function addConnection(baseUrl, { user, token }) {
  return { ...user, connection: { baseUrl, fetch, token } };
}

export async function signInDemoUser(baseUrl, identifier) {
  return addConnection(baseUrl, await signIn({ baseUrl, fetch }, { identifier, password: DEMO_PASSWORD }));
}

export async function createCitizen(baseUrl, overrides = {}) {
  const username = `user_${randomUUID().slice(0, 8)}`;
  const profile = { name: 'Lakshmi Rao', mobile: '9000000017', areaId: 'mvp-colony', ...overrides };
  const credentials = { username, email: `${username}@example.org`, password: DEMO_PASSWORD };
  return addConnection(baseUrl, await registerCitizen({ baseUrl, fetch }, { ...credentials, ...profile }));
}

export function reportIssue(citizen, overrides = {}) {
  return createComplaint(citizen.connection, {
    id: randomUUID(),
    kind: 'issue',
    category: 'garbageNotCollected',
    description: 'The bin beside the park gate has not been emptied since Monday.',
    lat: 17.7412,
    lng: 83.3385,
    ...overrides,
  });
}

export async function assignToDemoOfficer(baseUrl, complaint) {
  const supervisor = await signInDemoUser(baseUrl, 'supervisor');
  const officer = await signInDemoUser(baseUrl, 'officer');
  await assignComplaint(supervisor.connection, complaint.id, { officerUid: officer.uid });
  return officer;
}

export async function resolveAsDemoOfficer(baseUrl, complaint) {
  const { connection } = await assignToDemoOfficer(baseUrl, complaint);
  const update = { id: randomUUID(), status: 'Resolved', resolutionCode: 'fixed', remark: 'Bin emptied.' };
  await updateComplaintStatus(connection, complaint.id, update);
}
