import { editOfficial, getCurrentUser, getStaffComplaint } from '@civic/contract';
import { expect } from '@playwright/test';
import { submitConsoleReset, waitForResetCode } from '../../support/accounts';
import { signInDemoUser } from '../../support/api';
import { applyFilter, getQueueRows, signInToConsole, submitSignInForm } from '../../support/console';
import { abortRequests } from '../../support/consoleFaults';
import {
  buildOfficialRequest,
  createOfficerWithTask,
  createOfficial,
  fillOfficialForm,
  getOfficialPanel,
  getSidebarLinks,
  inviteOfficial,
  OFFICIALS_URL_PATTERN,
  openStaffDialog,
  openStaffPage,
} from '../../support/staff';
import { test } from '../../support/test';

test('an added official sets a password with the mailed code and sees only the permitted pages', async ({
  page,
  serverUrl,
}) => {
  const official = buildOfficialRequest();
  await openStaffPage(page, serverUrl);
  const dialog = await openStaffDialog(page, 'Add official');
  await fillOfficialForm(dialog, official);
  await dialog.getByRole('checkbox', { name: 'Read health updates' }).check();
  await dialog.getByRole('button', { name: 'Add and invite' }).click();
  await expect(getOfficialPanel(page)).toContainText('Invited');
  await page.getByRole('button', { name: 'Sign out' }).click();

  await page.getByRole('button', { name: 'I have a code' }).click();
  await page.getByLabel('Email').fill(official.email);
  await submitConsoleReset(page, await waitForResetCode(serverUrl, official.email), 'harbour2099');
  await submitSignInForm(page, official.username, 'harbour2099');

  await expect(getSidebarLinks(page)).toHaveText(['Complaints', 'Health updates']);
});

test('sends an invitation again', async ({ page, serverUrl }) => {
  const { uid, email } = await inviteOfficial(serverUrl);
  const firstCode = await waitForResetCode(serverUrl, email);
  await openStaffPage(page, serverUrl, `/${uid}`);

  await page.getByRole('button', { name: 'Send invitation again' }).click();

  await expect.poll(() => waitForResetCode(serverUrl, email)).not.toBe(firstCode);
});

test.describe('the list', () => {
  test.beforeEach(({ page, serverUrl }) => openStaffPage(page, serverUrl));

  test('keeps its filters in the URL', async ({ page }) => {
    await applyFilter(page, 'Ward', 'Ward 7');
    await applyFilter(page, 'Department', 'Engineering');

    await page.reload();

    await expect(getQueueRows(page)).toHaveText([/P\. Devi.*7–9, 66–67, 96/]);
  });

  for (const search of ['k.raju', 'k_raju@example.org', '+91 90000 00027']) {
    test(`finds an official by "${search}"`, async ({ page }) => {
      await page.getByRole('searchbox').fill(search);

      await expect(getQueueRows(page)).toHaveText([/K\. Raju/]);
    });
  }
});

test.describe('the form', () => {
  test.beforeEach(async ({ page, serverUrl }) => {
    await openStaffPage(page, serverUrl);
    await fillOfficialForm(await openStaffDialog(page, 'Add official'), buildOfficialRequest());
  });

  test('saves a suggested department and ranges of wards', async ({ page }) => {
    await page.getByRole('combobox', { name: 'Department (optional)' }).fill('horti');
    await page.getByRole('option', { name: 'Horticulture' }).click();
    await page.getByLabel('Wards (optional)').fill('58, 50 - 53');

    await page.keyboard.press('Enter');

    await expect(getOfficialPanel(page)).toContainText(/Horticulture.*50–53, 58/);
  });

  for (const [label, text, expectedError] of [
    ['Username', 'citizen', 'This username is taken. Choose another.'],
    ['Wards (optional)', '14-220', 'The city’s wards are 1–98'],
    ['Wards (optional)', '22-14', 'Type numbers and ranges'],
  ]) {
    test(`explains why it refuses "${text}"`, async ({ page }) => {
      await page.getByLabel(label).fill(text);

      await page.getByRole('button', { name: 'Add and invite' }).click();

      await expect(page.getByRole('dialog').getByRole('alert')).toContainText(expectedError);
      await expect(page.getByLabel(label)).toBeFocused();
    });
  }

  test('keeps its input when the server cannot be reached', async ({ page }) => {
    await abortRequests(page, OFFICIALS_URL_PATTERN);

    await page.getByRole('button', { name: 'Add and invite' }).click();

    await expect(page.getByRole('dialog').getByRole('alert')).toContainText("Can't reach the server");
    await expect(page.getByLabel('Designation')).toHaveValue('Revenue Inspector');
  });
});

test("keeps another administrator's changes that arrive while the form is open", async ({ page, serverUrl }) => {
  const official = await createOfficial(serverUrl, { permissions: ['readHealth'] });
  await openStaffPage(page, serverUrl, `/${official.uid}`);
  const dialog = await openStaffDialog(page, 'Edit');
  const { connection } = await signInDemoUser(serverUrl, 'admin');
  await editOfficial(connection, official.uid, { designation: 'Tax Collector', permissions: [] });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));
  await page.getByText('Tax Collector').first().waitFor();

  await dialog.getByRole('checkbox', { name: 'Answer SOS' }).check();
  await dialog.getByRole('button', { name: 'Save' }).click();
  await dialog.waitFor({ state: 'hidden' });

  expect(await getCurrentUser(official.connection)).toMatchObject({
    designation: 'Tax Collector',
    permissions: ['handleSos'],
  });
});

test("applies a change of one's own permissions at once", async ({ page, serverUrl }) => {
  const { uid, username } = await createOfficial(serverUrl, { permissions: ['manageStaff'] });
  await signInToConsole(page, serverUrl, username, `staff/${uid}`);
  const dialog = await openStaffDialog(page, 'Edit');

  await dialog.getByRole('checkbox', { name: 'Answer SOS' }).check();
  await dialog.getByRole('checkbox', { name: 'Manage staff' }).uncheck();
  await dialog.getByRole('button', { name: 'Save' }).click();

  await expect(getSidebarLinks(page)).toHaveText(['Complaints', /^SOS desk/]);
  await expect(page.getByRole('heading', { name: 'Complaints', exact: true })).toBeVisible();
});

test.describe('deactivation', () => {
  test('hands the open tasks to the chosen successor', async ({ page, serverUrl }) => {
    const { uid, complaint } = await createOfficerWithTask(serverUrl);
    const successor = await createOfficial(serverUrl);
    await openStaffPage(page, serverUrl, `/${uid}`);
    const dialog = await openStaffDialog(page, 'Deactivate');
    await expect(dialog).toContainText('1 open task to hand over');

    await dialog.getByRole('combobox', { name: 'Hand over to' }).fill(successor.name);
    await page.getByRole('option', { name: successor.name }).click();
    await dialog.getByRole('button', { name: 'Deactivate' }).click();

    await expect(getOfficialPanel(page)).toContainText('Deactivated');
    expect(await getStaffComplaint(successor.connection, complaint.id)).toMatchObject({ assignedTo: successor.uid });
  });

  test('is undone by reactivation', async ({ page, serverUrl }) => {
    await openStaffPage(page, serverUrl, `/${(await createOfficial(serverUrl)).uid}`);

    for (const buttonName of ['Deactivate', 'Reactivate']) {
      await (await openStaffDialog(page, buttonName)).getByRole('button', { name: buttonName }).click();
    }

    await expect(getOfficialPanel(page).getByText('Active', { exact: true })).toBeVisible();
  });

  test("of one's own account ends the session", async ({ page, serverUrl }) => {
    const { uid, username } = await createOfficial(serverUrl, { permissions: ['manageStaff'] });
    await signInToConsole(page, serverUrl, username, `staff/${uid}`);

    await (await openStaffDialog(page, 'Deactivate')).getByRole('button', { name: 'Deactivate' }).click();

    await expect(page.getByText('Your session has ended')).toBeVisible();
  });

  test('is not offered for the last administrator', async ({ page, serverUrl }) => {
    const { uid } = await signInDemoUser(serverUrl, 'admin');
    await openStaffPage(page, serverUrl, `/${uid}`);

    const dialog = await openStaffDialog(page, 'Deactivate');

    await expect(dialog).toContainText('The last administrator must stay');
    await expect(dialog.getByRole('button', { name: 'Deactivate' })).toBeDisabled();
  });
});
