import {
  deactivateOfficial,
  editOfficial,
  listLatestHealthUpdates,
  listStaffHealthHistory,
  PAGE_SIZE,
} from '@civic/contract';
import { expect } from '@playwright/test';
import { signInDemoUser } from '../../support/api';
import { applyFilter, getQueueRows, reloadAtUrl, signInToConsole } from '../../support/console';
import { overrideResponseFields } from '../../support/consoleFaults';
import {
  AUDIT_LOG_URL_PATTERN,
  createOfficerWithTask,
  createOfficial,
  inviteOfficial,
  openStaffPage,
} from '../../support/staff';
import { test } from '../../support/test';

// prettier-ignore
const SENTENCES = [
  ['editOfficial', { fieldNames: ['mobile', 'department', 'wardNos'] }, 'changed the mobile number, department and wards of S. Naidu.'],
  ['changePermissions', { before: ['handleSos'], after: [] }, 'took “Answer SOS” away from S. Naidu.'],
  ['deactivateOfficial', { openTaskCount: 6, binCount: 1, successorName: 'K. Raju' }, 'deactivated S. Naidu, and handed 6 open tasks and 1 bin to K. Raju.'],
  ['exportComplaints', { view: 'overdue', wardNo: 18, category: 'waterLeak', to: '2020-01-31', hasSearch: true }, 'exported overdue complaints (Ward 18, Water leak, until 31 Jan 2020, matching a search).'],
  ['saveCityRecord', { dataset: 'bins', name: '18-032', change: 'edited' }, 'edited the bin “18-032”.'],
  ['importCityData', { dataset: 'callbox', createdCount: 1200, updatedCount: 1 }, 'imported call boxes: 1,200 new rows and 1 changed row.'],
  ['replaceWardBoundaries', { wardCount: 98 }, 'uploaded the boundaries of 98 wards.'],
  ['replaceWardBoundaries', { wardCount: 0 }, 'removed the ward boundaries.'],
  ['retryDeliveries', { system: 'mail', deliveryCount: 3 }, 'retried the delivery of 3 emails.'],
];

test("lists what happened to an official's account, newest first", async ({ page, serverUrl }) => {
  const { connection } = await signInDemoUser(serverUrl, 'admin');
  const { uid, name } = await createOfficerWithTask(serverUrl);
  await editOfficial(connection, uid, { permissions: ['handleSos'] });
  await deactivateOfficial(connection, uid, { successorUid: null });
  await openStaffPage(page, serverUrl, `/${uid}`);

  await page.getByRole('link', { name: 'View in the audit log' }).click();

  await expect(getQueueRows(page)).toContainText([
    `G. Murthy deactivated ${name}, leaving 1 open task unassigned.`,
    `G. Murthy gave “Answer SOS” to ${name}.Before: no permissions. After: “Answer SOS”.`,
    `G. Murthy added ${name} with no permissions.`,
  ]);
});

test("turns each entry's details into a sentence", async ({ page, serverUrl }) => {
  const entry = { at: new Date(), actorUid: null, actorName: null, subjectName: 'S. Naidu' };
  const items = SENTENCES.map(([action, details]) => ({ ...entry, id: action, action, details }));
  await overrideResponseFields(page, AUDIT_LOG_URL_PATTERN, { items });

  await openStaffPage(page, serverUrl, '/audit-log');

  await expect(page.getByRole('row')).toContainText(SENTENCES.map(([, , sentence]) => sentence));
});

test('keeps the action, the official and the dates in the URL', async ({ page, serverUrl }) => {
  const { uid, name, username } = await inviteOfficial(serverUrl);
  await editOfficial((await signInDemoUser(serverUrl, 'admin')).connection, uid, { wardNos: [] });
  await openStaffPage(page, serverUrl, '/audit-log?to=2020-01-31');
  await expect(page.getByText('No entries match')).toBeVisible();

  await applyFilter(page, 'Action', 'Official added');
  await applyFilter(page, 'Official', `${name} (${username})`);
  await page.getByRole('button', { name: /^Date/ }).click();
  await expect(page.getByLabel('Logged to')).toHaveValue('2020-01-31');
  await page.getByRole('button', { name: 'Last 7 days' }).click();
  await reloadAtUrl(page, /from=/);

  await expect(getQueueRows(page)).toHaveText([new RegExp(`added ${name}`)]);
});

test('shows older entries on request', async ({ page, serverUrl }) => {
  const { uid, connection } = await createOfficial(serverUrl, { permissions: ['readHealth'] });
  await Promise.all(Array.from({ length: PAGE_SIZE }, () => listLatestHealthUpdates(connection)));
  await openStaffPage(page, serverUrl, `/audit-log?officialUid=${uid}`);

  await page.getByRole('button', { name: 'Show more' }).click();

  await expect(getQueueRows(page).nth(PAGE_SIZE)).toContainText('G. Murthy added');
});

test('names no resident to an administrator without readHealth', async ({ page, serverUrl }) => {
  const { connection } = await signInDemoUser(serverUrl, 'health_officer');
  await listStaffHealthHistory(connection, (await listLatestHealthUpdates(connection)).items[0].uid);
  const administrator = await createOfficial(serverUrl, { permissions: ['manageStaff'] });

  await signInToConsole(page, serverUrl, administrator.username, 'staff/audit-log?action=readHealthHistory');

  await expect(getQueueRows(page).first()).toContainText('Dr. V. Sarma read the health history of a resident.');
});
