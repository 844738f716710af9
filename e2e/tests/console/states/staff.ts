import {
  deactivateOfficial,
  editOfficial,
  listLatestHealthUpdates,
  listOfficials,
  listStaffHealthHistory,
} from '@civic/contract';
import { signInDemoUser } from '../../../support/api';
import { waitForSkeleton } from '../../../support/console';
import { abortRequests, overrideResponseFields, suspendRequests } from '../../../support/consoleFaults';
import {
  AUDIT_LOG_URL_PATTERN,
  createOfficerWithTask,
  inviteOfficial,
  OFFICIALS_URL_PATTERN,
  openStaffDialog,
  openStaffPage,
} from '../../../support/staff';

async function openDemoOfficial(page, serverUrl, username) {
  await openStaffPage(page, serverUrl, `/${(await signInDemoUser(serverUrl, username)).uid}`);
  await page.getByRole('link', { name: 'View in the audit log' }).waitFor();
}

async function createDeactivatedOfficer(serverUrl) {
  const { connection } = await signInDemoUser(serverUrl, 'admin');
  const { uid, email } = await createOfficerWithTask(serverUrl);
  await editOfficial(connection, uid, { email: `new_${email}`, wardNos: [50], permissions: ['editCityData'] });
  return deactivateOfficial(connection, uid, { successorUid: null });
}

export const STAFF_STATES = {
  staff: async (page, serverUrl) => {
    await inviteOfficial(serverUrl);
    await openStaffPage(page, serverUrl);
    await page.getByText('K. Raju').waitFor();
  },
  'staff-first-day': async (page, serverUrl) => {
    const { connection, uid } = await signInDemoUser(serverUrl, 'admin');
    const administrator = (await listOfficials(connection)).items.find((official) => official.uid === uid);
    await overrideResponseFields(page, OFFICIALS_URL_PATTERN, {
      items: [{ ...administrator, permissions: ['manageStaff'] }],
    });
    await openStaffPage(page, serverUrl);
    await page.getByText('Nobody hears an SOS').waitFor();
  },
  'change-password': async (page, serverUrl) => {
    await openStaffPage(page, serverUrl);
    const dialog = await openStaffDialog(page, 'Change password');
    await dialog.getByRole('button', { name: 'Save password' }).click();
    await dialog.getByText('Enter your current password').waitFor();
  },
  'staff-loading': async (page, serverUrl) => {
    await suspendRequests(page, OFFICIALS_URL_PATTERN);
    await openStaffPage(page, serverUrl, '/unknown');
    await waitForSkeleton(page);
  },
  'staff-not-found': async (page, serverUrl) => {
    await openStaffPage(page, serverUrl, '/unknown?search=nobody');
    await page.getByText('No officials match').waitFor();
  },
  'staff-error': async (page, serverUrl) => {
    await abortRequests(page, OFFICIALS_URL_PATTERN);
    await openStaffPage(page, serverUrl);
    await page.getByText("Can't load the staff").waitFor();
  },
  'staff-details': (page, serverUrl) => openDemoOfficial(page, serverUrl, 'admin'),
  'staff-invited': async (page, serverUrl) => {
    await openStaffPage(page, serverUrl, `/${(await inviteOfficial(serverUrl)).uid}`);
    await page.getByText('Has not set a password yet').waitFor();
  },
  'staff-add': async (page, serverUrl) => {
    await openStaffPage(page, serverUrl);
    await openStaffDialog(page, 'Add official');
  },
  'staff-add-errors': async (page, serverUrl) => {
    await openStaffPage(page, serverUrl);
    const dialog = await openStaffDialog(page, 'Add official');
    await dialog.getByLabel('Wards (optional)').fill('22-14');
    await dialog.getByRole('button', { name: 'Add and invite' }).click();
    await dialog.getByText('Enter their name.').waitFor();
  },
  'staff-edit-warnings': async (page, serverUrl) => {
    await openDemoOfficial(page, serverUrl, 'admin');
    const dialog = await openStaffDialog(page, 'Edit');
    await dialog.getByLabel('Email').fill('murthy@example.org');
    await dialog.getByRole('checkbox', { name: 'Manage staff' }).uncheck();
  },
  'staff-deactivate': async (page, serverUrl) => {
    await openDemoOfficial(page, serverUrl, 'officer');
    const dialog = await openStaffDialog(page, 'Deactivate');
    await dialog.getByRole('combobox', { name: 'Hand over to' }).click();
  },
  'staff-last-administrator': async (page, serverUrl) => {
    await openDemoOfficial(page, serverUrl, 'admin');
    await openStaffDialog(page, 'Deactivate');
  },
  'staff-reactivate': async (page, serverUrl) => {
    await openStaffPage(page, serverUrl, `/${(await createDeactivatedOfficer(serverUrl)).uid}?state=deactivated`);
    await openStaffDialog(page, 'Reactivate');
  },
  'staff-invitation-code': async (page, serverUrl) => {
    await page.goto(`${serverUrl}/console/`);
    await page.getByRole('button', { name: 'I have a code' }).click();
    await page.getByLabel('8-digit code').waitFor();
  },
  'audit-log': async (page, serverUrl) => {
    const { connection } = await signInDemoUser(serverUrl, 'health_officer');
    await listStaffHealthHistory(connection, (await listLatestHealthUpdates(connection)).items[0].uid);
    const { name } = await createDeactivatedOfficer(serverUrl);
    await openStaffPage(page, serverUrl, '/audit-log');
    await page.getByText(`deactivated ${name}`).waitFor();
  },
  'audit-log-loading': async (page, serverUrl) => {
    await suspendRequests(page, AUDIT_LOG_URL_PATTERN);
    await openStaffPage(page, serverUrl, '/audit-log');
    await waitForSkeleton(page);
  },
  'audit-log-empty': async (page, serverUrl) => {
    await openStaffPage(page, serverUrl, '/audit-log?action=changePermissions&to=2020-01-31');
    await page.getByText('No entries match').waitFor();
  },
  'audit-log-error': async (page, serverUrl) => {
    await abortRequests(page, AUDIT_LOG_URL_PATTERN);
    await openStaffPage(page, serverUrl, '/audit-log');
    await page.getByText("Can't load the audit log").waitFor();
  },
};
