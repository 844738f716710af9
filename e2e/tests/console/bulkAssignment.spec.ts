import { assignComplaint, listStaffComplaints } from '@civic/contract';
import { expect } from '@playwright/test';
import { assignToDemoOfficer, createCitizen, reportIssue, signInDemoUser } from '../../support/api';
import { chooseOption, getQueueRows, openBulkDialog, signInToConsole } from '../../support/console';
import { abortRequests } from '../../support/consoleFaults';
import { openNewIssueList } from '../../support/consoleScenarios';
import { test } from '../../support/test';

/** Leaves exactly `complaintCount` complaints unassigned, alternating between two departments. */
async function fillUnassignedView(serverUrl, complaintCount) {
  const { connection, uid } = await signInDemoUser(serverUrl, 'supervisor');
  const { items } = await listStaffComplaints(connection, { view: 'unassigned', limit: 100 });
  for (const { id } of items) await assignComplaint(connection, id, { officerUid: uid });
  const citizen = await createCitizen(serverUrl);
  for (let index = 0; index < complaintCount; index++) {
    await reportIssue(citizen, { category: index % 2 === 0 ? 'pothole' : 'mosquitoes' });
  }
}

test('assigns 25 unassigned complaints to their suggested officers in 4 clicks', async ({ page, serverUrl }) => {
  await fillUnassignedView(serverUrl, 25);
  await signInToConsole(page, serverUrl, 'supervisor');
  await page.evaluate(() => {
    window.clickCount = 0;
    document.addEventListener('pointerdown', () => window.clickCount++, { capture: true });
  });

  await page.getByRole('link', { name: 'Unassigned 25' }).click();
  await expect(getQueueRows(page)).toHaveCount(25);
  const dialog = await openBulkDialog(page);
  await dialog.getByRole('button', { name: 'Assign 25 complaints' }).click();

  await expect(page.getByText('Every complaint has an officer')).toBeVisible();
  await expect(dialog).toBeHidden();
  expect(await page.evaluate(() => window.clickCount)).toBe(4);
});

test('gives each row the officer of its department', async ({ page, serverUrl }) => {
  await openNewIssueList(page, serverUrl, [{ category: 'pothole' }, { category: 'mosquitoes' }]);
  const dialog = await openBulkDialog(page);

  await dialog.getByRole('button', { name: 'Assign 2 complaints' }).click();
  await page.getByRole('button', { name: 'Show results' }).click();

  await expect(dialog.getByRole('row')).toContainText([
    /Mosquitoes.*Assigned to S\. Naidu/,
    /Pothole.*Assigned to M\. Khan/,
  ]);
});

test("shows each officer's open count and how many complaints the plan adds", async ({ page, serverUrl }) => {
  await openNewIssueList(page, serverUrl, [{}, {}]);

  const dialog = await openBulkDialog(page);

  await expect(dialog.getByRole('list', { name: 'Workloads' })).toHaveText(/^S\. Naidu \d+ open \+ 2 new$/);
});

test('leaves a row unassigned if its department has no officer', async ({ page, serverUrl }) => {
  await openNewIssueList(page, serverUrl, [{}, { category: 'encroachment' }]);
  const dialog = await openBulkDialog(page);
  await expect(dialog).toContainText('No officer in Town Planning');

  await dialog.getByRole('button', { name: 'Assign 1 complaint' }).click();

  await expect(getQueueRows(page)).toHaveText([/Registered/, /S\. Naidu/]);
});

test('applies one officer to all rows and another to a single row', async ({ page, serverUrl }) => {
  const [complaint] = await openNewIssueList(page, serverUrl, [{}, {}, {}]);
  const dialog = await openBulkDialog(page);

  await chooseOption(page, 'Assign all to', /^K\. Raju/);
  await chooseOption(page, `Officer for ${complaint.complaintId}`, /^R\. Varma/);
  await dialog.getByRole('button', { name: 'Assign 3 complaints' }).click();

  await expect(getQueueRows(page)).toHaveText([/R\. Varma/, /K\. Raju/, /K\. Raju/]);
});

test('suggests no change for a row that already has an officer', async ({ page, serverUrl }) => {
  const [complaint] = await openNewIssueList(page, serverUrl, [{ category: 'pothole' }]);
  await assignToDemoOfficer(serverUrl, complaint);
  await page.reload();

  const dialog = await openBulkDialog(page);

  await expect(dialog.getByRole('combobox', { name: 'Officer for' })).toHaveValue('Keep S. Naidu');
  await expect(dialog.getByRole('button', { name: 'Assign' })).toBeDisabled();
});

test('reports a row that another supervisor assigned meanwhile, and keeps its officer', async ({ page, serverUrl }) => {
  const [complaint] = await openNewIssueList(page, serverUrl, [{ category: 'pothole' }, { category: 'pothole' }]);
  const dialog = await openBulkDialog(page);
  await assignToDemoOfficer(serverUrl, complaint);

  await dialog.getByRole('button', { name: 'Assign 2 complaints' }).click();

  await expect(dialog.getByRole('row', { name: complaint.complaintId })).toContainText('assigned it to S. Naidu first');
  await expect(getQueueRows(page)).toHaveText([/S\. Naidu/, /M\. Khan/]);
});

test('keeps the chosen officers for a retry after a failure', async ({ page, serverUrl }) => {
  await openNewIssueList(page, serverUrl, [{}]);
  await abortRequests(page, '**/assignments', { times: 1 });
  const dialog = await openBulkDialog(page);
  await chooseOption(page, 'Assign all to', /^K\. Raju/);
  await dialog.getByRole('button', { name: 'Assign 1 complaint' }).click();
  await expect(dialog.getByRole('alert')).toContainText('Not confirmed');

  await dialog.getByRole('button', { name: 'Assign 1 complaint' }).click();

  await expect(getQueueRows(page)).toHaveText([/K\. Raju/]);
});

test('does not submit on Enter after typing a name that matches no officer', async ({ page, serverUrl }) => {
  await openNewIssueList(page, serverUrl, [{}]);
  const dialog = await openBulkDialog(page);
  const officerField = dialog.getByRole('combobox', { name: 'Assign all to' });
  await officerField.fill('Rajoo');
  await expect(page.getByText('No match')).toBeVisible();

  await officerField.press('Enter');

  await officerField.fill('Raju');
  await page.getByRole('option', { name: 'K. Raju' }).click();
  await dialog.getByRole('button', { name: 'Assign 1 complaint' }).click();
  await expect(getQueueRows(page)).toHaveText([/K\. Raju/]);
});

test('selects a range of rows with Shift', async ({ page, serverUrl }) => {
  await openNewIssueList(page, serverUrl, [{}, {}, {}, {}]);
  const checkboxes = getQueueRows(page).getByRole('checkbox');
  await checkboxes.first().click();

  await checkboxes.nth(2).click({ modifiers: ['Shift'] });

  await expect(page.getByText('3 selected')).toBeVisible();
});
