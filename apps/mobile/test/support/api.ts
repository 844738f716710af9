import {
  assignComplaint,
  createComplaint,
  listComplaints,
  registerCitizen,
  signIn,
  updateComplaintStatus,
} from '@civic/contract';

export const PASSWORD = 'demo1234';

/** Every test file shares one server with the demo data, so each test creates the records that it changes. */
export const guestConnection = { baseUrl: process.env.TEST_SERVER_URL, fetch: globalThis.nodeFetch };

function addConnection({ token, user }) {
  return { token, user, connection: { ...guestConnection, token } };
}

export function buildRegistration(overrides = {}) {
  const username = `user_${crypto.randomUUID().slice(0, 8)}`;
  return {
    name: 'Lakshmi Rao',
    mobile: '9000000017',
    areaId: 'mvp-colony',
    email: `${username}@example.org`,
    username,
    password: PASSWORD,
    ...overrides,
  };
}

export async function createCitizen(overrides = {}) {
  return addConnection(await registerCitizen(guestConnection, buildRegistration(overrides)));
}

export async function signInUser(identifier) {
  return addConnection(await signIn(guestConnection, { identifier, password: PASSWORD }));
}

export async function createOfficer() {
  return signInUser(await (await guestConnection.fetch(process.env.TEST_OFFICIAL_FACTORY_URL)).text());
}

export function reportBin(citizen, qrPayload) {
  return createComplaint(citizen.connection, { id: crypto.randomUUID(), kind: 'bin', qrPayload });
}

export function buildIssueContent(overrides = {}) {
  return {
    kind: 'issue',
    category: 'garbageNotCollected',
    description: 'The bin beside the park gate is full.',
    lat: 17.7431,
    lng: 83.3381,
    ...overrides,
  };
}

export function reportIssue(citizen, overrides = {}) {
  return createComplaint(citizen.connection, { id: crypto.randomUUID(), ...buildIssueContent(overrides) });
}

export async function resolveComplaint(complaint) {
  const { user, connection } = await signInUser('supervisor');
  await assignComplaint(connection, complaint.id, { officerUid: user.uid });
  await updateComplaintStatus(connection, complaint.id, {
    id: crypto.randomUUID(),
    status: 'Resolved',
    resolutionCode: 'fixed',
    remark: 'Bin emptied.',
  });
}

export async function listServerComplaints(citizen) {
  return (await listComplaints(citizen.connection)).items;
}
