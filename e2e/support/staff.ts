import { addOfficial, assignComplaint, resetPassword } from '@civic/contract';
import { randomInt } from 'node:crypto';
import { waitForResetCode } from './accounts';
import { DEMO_PASSWORD, signInDemoUser } from './api';
import { createIssue, signInToConsole, waitForDialog } from './console';

export const OFFICIALS_URL_PATTERN = /\/staff\/officials$/;
export const AUDIT_LOG_URL_PATTERN = /(?<!console)\/staff\/audit-log/;

/** No demo complaint is in this department and these wards, so officer suggestions stay the same. */
export function buildOfficialRequest(overrides = {}) {
  // A name cannot hold digits, so random initials make it unique.
  const initials = Array.from({ length: 4 }, () => String.fromCharCode(65 + randomInt(26))).join('');
  const username = `${initials.toLowerCase()}_reddy`;
  return {
    name: `${initials} Reddy`,
    username,
    email: `${username}@example.org`,
    mobile: '9000000042',
    designation: 'Revenue Inspector',
    department: 'Revenue',
    wardNos: [50, 51, 52, 58],
    permissions: [],
    ...overrides,
  };
}

export async function inviteOfficial(serverUrl, overrides) {
  const { connection } = await signInDemoUser(serverUrl, 'admin');
  return addOfficial(connection, buildOfficialRequest(overrides));
}

/** Creates an official who has the demo password. */
export async function createOfficial(serverUrl, overrides) {
  const { email } = await inviteOfficial(serverUrl, overrides);
  const code = await waitForResetCode(serverUrl, email);
  await resetPassword({ baseUrl: serverUrl, fetch }, { email, code, newPassword: DEMO_PASSWORD });
  return signInDemoUser(serverUrl, email);
}

export async function createOfficerWithTask(serverUrl) {
  const officer = await createOfficial(serverUrl);
  const complaint = await createIssue(serverUrl);
  const { connection } = await signInDemoUser(serverUrl, 'supervisor');
  await assignComplaint(connection, complaint.id, { officerUid: officer.uid });
  return { ...officer, complaint };
}

export function getOfficialPanel(page) {
  return page.getByRole('region', { name: 'Official details' });
}

export function getSidebarLinks(page) {
  return page.getByRole('navigation', { name: 'Pages' }).getByRole('link');
}

/** `suffix` follows /console/staff. */
export function openStaffPage(page, serverUrl, suffix = '') {
  return signInToConsole(page, serverUrl, 'admin', `staff${suffix}`);
}

export async function openStaffDialog(page, buttonName) {
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  return waitForDialog(page);
}

export async function fillOfficialForm(dialog, { name, designation, username, email }) {
  await dialog.getByLabel('Name', { exact: true }).fill(name);
  await dialog.getByLabel('Designation').fill(designation);
  await dialog.getByLabel('Username').fill(username);
  await dialog.getByLabel('Email').fill(email);
}
