import { expect } from '@playwright/test';
import { assignToDemoOfficer } from '../../support/api';
import {
  assignOpenComplaint,
  createIssue,
  getPanel,
  getQueueRows,
  getTimelineEvents,
  openActionDialog,
  signInToConsole,
} from '../../support/console';
import { abortRequests } from '../../support/consoleFaults';
import { openAssignedIssue, openNewIssue } from '../../support/consoleScenarios';
import { test } from '../../support/test';

test('preselects the suggested officer and shows their open count', async ({ page, serverUrl }) => {
  await openNewIssue(page, serverUrl);

  const dialog = await openActionDialog(page, 'Assign');

  await expect(dialog.getByRole('radio', { checked: true })).toHaveAccessibleName(/S\. Naidu.*Suggested \d+ open/);
});

test('shows an assignment in the timeline and the row', async ({ page, serverUrl }) => {
  await openNewIssue(page, serverUrl);

  await assignOpenComplaint(page, 'K. Raju');

  await expect(getTimelineEvents(page).first()).toContainText('Assigned to K. Raju');
  await expect(getQueueRows(page)).toHaveText([/Assigned.*K\. Raju/]);
});

test('lowers the Unassigned count after an assignment', async ({ page, serverUrl }) => {
  await openNewIssue(page, serverUrl);
  const chip = page.getByRole('link', { name: /^Unassigned \d+/ });
  const initialCount = Number((await chip.innerText()).replace(/\D/g, ''));

  await assignOpenComplaint(page, 'S. Naidu');

  await expect(chip).toHaveText(`Unassigned ${initialCount - 1}`);
});

test('assigns from a row without opening the panel', async ({ page, serverUrl }) => {
  const { complaintId } = await createIssue(serverUrl);
  await signInToConsole(page, serverUrl, 'supervisor', `complaints?search=${complaintId}`);

  await getQueueRows(page).getByRole('button', { name: 'Assign' }).click();
  await page.getByRole('button', { name: 'Assign to S. Naidu' }).click();

  await expect(page.getByText(`${complaintId} is now assigned to S. Naidu.`)).toBeVisible();
  await expect(getPanel(page)).toBeHidden();
});

test('reassigns on Enter to the only officer that a search matches', async ({ page, serverUrl }) => {
  await openAssignedIssue(page, serverUrl, 'supervisor');
  const dialog = await openActionDialog(page, 'Reassign');
  await dialog.getByRole('searchbox').fill('horticulture');
  await expect(dialog.getByRole('radio')).toHaveCount(1);

  await page.keyboard.press('Enter');

  await expect(getTimelineEvents(page).first()).toContainText('Assigned to R. Varma');
});

test('does not assign to a preselected officer whom the search hides', async ({ page, serverUrl }) => {
  await openNewIssue(page, serverUrl);
  const dialog = await openActionDialog(page, 'Assign');
  await dialog.getByRole('searchbox').fill('unknown');
  await expect(dialog.getByText('No officer matches.')).toBeVisible();

  await page.keyboard.press('Enter');

  await expect(dialog.getByRole('alert')).toHaveText('Choose an officer.');
});

test('keeps the chosen officer when the assignment fails', async ({ page, serverUrl }) => {
  await openNewIssue(page, serverUrl);
  await abortRequests(page, '**/assign');
  const dialog = await openActionDialog(page, 'Assign');
  await dialog.getByRole('radio', { name: 'K. Raju' }).check();

  await dialog.getByRole('button', { name: 'Assign to K. Raju' }).click();

  await expect(dialog.getByRole('alert')).toContainText("Can't reach the server");
  await expect(dialog.getByRole('radio', { name: 'K. Raju' })).toBeChecked();
});

test('offers no reassignment to the assigned officer', async ({ page, serverUrl }) => {
  await openAssignedIssue(page, serverUrl, 'officer');

  await expect(getPanel(page).getByRole('button', { name: /assign|Start work|Resolve/ })).toHaveText([
    'Start work',
    'Resolve',
  ]);
});

test('refuses to take over a complaint that was assigned while the dialog was open', async ({ page, serverUrl }) => {
  const complaint = await openNewIssue(page, serverUrl);
  const dialog = await openActionDialog(page, 'Assign');
  await dialog.getByRole('radio', { name: 'K. Raju' }).check();
  await assignToDemoOfficer(serverUrl, complaint);

  await dialog.getByRole('button', { name: 'Assign to K. Raju' }).click();

  await expect(dialog.getByRole('alert')).toContainText('changed this complaint to “Assigned to S. Naidu”');
});
