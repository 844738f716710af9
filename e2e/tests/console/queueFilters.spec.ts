import { expect } from '@playwright/test';
import { createCitizen, reportIssue, resolveAsDemoOfficer } from '../../support/api';
import {
  applyFilter,
  createIssue,
  getQueueRows,
  getSearchField,
  reloadAtUrl,
  searchQueue,
  selectFilter,
  signInToConsole,
} from '../../support/console';
import { test } from '../../support/test';

function getViews(page) {
  return page.getByRole('navigation', { name: 'Views' }).getByRole('link');
}

function getCurrentView(page) {
  return getViews(page).and(page.locator('[aria-current=true]'));
}

async function applyDateRange(page, from, to) {
  await page.getByRole('button', { name: 'Date' }).click();
  await page.getByLabel('Registered from').fill(from);
  await page.getByLabel('Registered to').fill(to);
  await page.getByRole('button', { name: 'Apply' }).click();
}

test('offers a supervisor every view, with counts', async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'supervisor');

  await expect(getViews(page)).toHaveText([/Open \d+/, /Unassigned \d+/, /Overdue \d+/, /Mine \d+/, 'All']);
});

test('hides Unassigned and Mine from an official who cannot assign', async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'officer');

  await expect(getViews(page)).toHaveText([/Open \d+/, /Overdue \d+/, 'All']);
});

test('lists only overdue complaints in the Overdue view', async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'supervisor');

  await getViews(page).filter({ hasText: 'Overdue' }).click();

  await expect(getQueueRows(page)).toHaveText([/2 h overdue/, /(min|h) overdue/]);
});

for (const { label, option, expectedRow } of [
  { label: 'Ward', option: 'Ward 96', expectedRow: /Pendurthi, Ward 96/ },
  { label: 'Category', option: 'Fallen tree', expectedRow: /Fallen tree/ },
  { label: 'Status', option: 'Closed', expectedRow: /Closed/ },
  { label: 'Officer', option: 'P. Devi', expectedRow: /P\. Devi/ },
]) {
  test(`keeps the ${label} filter after a reload`, async ({ page, serverUrl }) => {
    await signInToConsole(page, serverUrl, 'supervisor');

    await applyFilter(page, label, option);
    await page.reload();

    await expect(page.getByRole('combobox', { name: label })).toHaveValue(option);
    await expect(getQueueRows(page).first()).toHaveText(expectedRow);
    await expect(getQueueRows(page).filter({ hasNotText: expectedRow })).toHaveCount(0);
  });
}

test('removes a filter through its first option', async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'supervisor', 'complaints?wardNo=96');

  await selectFilter(page, 'Ward', 'All wards');

  await expect(page.getByRole('link', { name: 'Fallen tree' })).toBeVisible();
  await expect(page.getByRole('combobox', { name: 'Ward' })).toHaveValue('');
});

test('ignores invalid values in the URL', async ({ page, serverUrl }) => {
  await signInToConsole(
    page,
    serverUrl,
    'supervisor',
    'complaints?view=x&wardNo=-1&category=x&status=x&search=%00&officerUid=x&from=2027-02-30',
  );

  await expect(page.getByRole('link', { name: 'Fallen tree' })).toBeVisible();
  await expect(getCurrentView(page)).toContainText('Open');
});

test('finds a resolved complaint by a search from the Open view', async ({ page, serverUrl }) => {
  const complaint = await createIssue(serverUrl);
  await resolveAsDemoOfficer(serverUrl, complaint);
  await signInToConsole(page, serverUrl, 'supervisor');

  await searchQueue(page, complaint.complaintId);

  await expect(getQueueRows(page)).toHaveText([/Resolved/]);
  await expect(getCurrentView(page)).toHaveText('All');
});

test('searches for a mobile number after a pause in typing', async ({ page, serverUrl }) => {
  const complaint = await reportIssue(await createCitizen(serverUrl, { mobile: '9123400001' }));
  await signInToConsole(page, serverUrl, 'supervisor');

  await getSearchField(page).pressSequentially('91234 00001');

  await expect(getQueueRows(page).first()).toContainText(complaint.complaintId);
});

test('clears the search when an open view is selected', async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'supervisor');
  await searchQueue(page, 'neem');

  await getViews(page).filter({ hasText: 'Overdue' }).click();

  await expect(getCurrentView(page)).toContainText('Overdue');
  await expect(getSearchField(page)).toHaveValue('');
});

test("undoes a search with the browser's Back button", async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'supervisor');
  await searchQueue(page, 'neem');

  await page.goBack();

  await expect(getCurrentView(page)).toContainText('Open');
  await expect(getSearchField(page)).toHaveValue('');
});

test('offers to clear the filters when nothing matches', async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'supervisor', 'complaints?search=flyover&wardNo=96');

  await page.getByRole('button', { name: 'Clear filters' }).click();

  await expect(page.getByRole('link', { name: 'Fallen tree' })).toBeVisible();
});

test('counts only the matches of the filters in each view', async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'supervisor');

  await selectFilter(page, 'Category', 'Fallen tree');

  await expect(getViews(page)).toHaveText(['Open 1', 'Unassigned 1', 'Overdue 0', 'Mine 0', 'All']);
});

test('keeps a date range after a reload', async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'supervisor');

  await applyDateRange(page, '2001-03-05', '2001-03-09');
  await reloadAtUrl(page, /from=2001-03-05/);

  await expect(page.getByRole('button', { name: 'Date: 5 Mar 2001 – 9 Mar 2001' })).toBeVisible();
  await expect(page.getByText('No complaints match')).toBeVisible();
});

test('refuses a date range that ends before it starts', async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'supervisor');

  await applyDateRange(page, '2027-01-09', '2027-01-05');

  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText('The last day cannot be before the first.');
});

test("counts the last 7 days in the city's calendar", async ({ page, serverUrl }) => {
  await page.clock.setFixedTime('2027-01-08T00:30+05:30');
  await signInToConsole(page, serverUrl, 'supervisor');
  await page.getByRole('button', { name: 'Date' }).click();

  await page.getByRole('button', { name: 'Last 7 days' }).click();

  await expect(page).toHaveURL(/from=2027-01-02&to=2027-01-08/);
});
