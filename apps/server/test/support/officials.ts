import { addOfficial, listAuditEntries, listOfficials, resetPassword } from '@civic/contract';
import { buildRegistration, createOfficial, NEW_PASSWORD, readMailedCode } from './users';

export function createAdministrator(testServer, overrides = {}) {
  return createOfficial(testServer, { name: 'G. Murthy', permissions: ['manageStaff'], ...overrides });
}

export function buildOfficialRequest(overrides = {}) {
  const { username, email } = buildRegistration();
  return {
    name: 'B. Rao',
    username,
    email,
    mobile: null,
    designation: 'Assistant Engineer',
    department: 'Engineering',
    wardNos: [14, 15],
    permissions: [],
    ...overrides,
  };
}

export async function createInvitedOfficial(testServer, overrides = {}) {
  const administrator = await createAdministrator(testServer);
  const official = await addOfficial(administrator.connection, buildOfficialRequest(overrides));
  return { administrator, official, code: await readMailedCode(testServer) };
}

export function redeemCode(testServer, email, code) {
  return resetPassword(testServer.guestConnection, { email, code, newPassword: NEW_PASSWORD });
}

export async function findOfficial(administrator, uid) {
  return (await listOfficials(administrator.connection)).items.find((official) => official.uid === uid);
}

export async function readAuditLog(reader, query) {
  return (await listAuditEntries(reader.connection, query)).items;
}
