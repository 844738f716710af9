import {
  addOfficial,
  assignComplaint,
  createComplaint,
  listComplaints,
  registerCitizen,
  reopenComplaint,
  resetPassword,
  signIn,
  updateComplaintStatus,
} from '@civic/contract';
import { waitFor } from '@testing-library/react-native';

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
  const { username, email } = await addOfficial((await signInUser('admin')).connection, {
    ...buildRegistration({ name: 'S. Naidu' }),
    designation: 'Sanitary Inspector',
    department: 'Public Health',
    wardNos: [18],
    permissions: [],
  });
  await resetPassword(guestConnection, { email, code: await waitForResetCode(email), newPassword: PASSWORD });
  return signInUser(username);
}

/** Returns the code in the latest mail to `email`. */
export function waitForResetCode(email) {
  return waitFor(async () => {
    const { items } = await (await guestConnection.fetch(`${guestConnection.baseUrl}/dev/mail`)).json();
    return /^\d{8}$/m.exec(items.find(({ to }) => to === email).text)[0];
  });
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

export async function createResolvedComplaint({ reopenCount = 0 } = {}) {
  const citizen = await createCitizen();
  const complaint = await reportIssue(citizen);
  await resolveComplaint(complaint);
  for (let reopenIndex = 0; reopenIndex < reopenCount; reopenIndex++) {
    await reopenComplaint(citizen.connection, complaint.id, { reason: 'Still full.' });
    await resolveComplaint(complaint);
  }
  return { citizen, complaint, path: `/complaint/${complaint.id}` };
}

export async function listServerComplaints(citizen) {
  return (await listComplaints(citizen.connection)).items;
}
