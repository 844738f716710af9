import { expect } from '@playwright/test';
import {
  createIssue,
  getPanel,
  getQueueRows,
  getSearchField,
  openActionDialog,
  openComplaint,
  resolveOpenComplaint,
  signInToConsole,
} from '../../support/console';
import { openAssignedIssue, openNewIssue, openNewIssueList } from '../../support/consoleScenarios';
import { test } from '../../support/test';

// Focus moves when a transition starts or ends.
test.use({ reducedMotion: 'no-preference' });

test('moves focus into the panel when a row is opened with Enter', async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'supervisor');

  await getQueueRows(page).first().getByRole('link').press('Enter');

  await expect(getPanel(page)).toBeFocused();
});

test('closes the panel on Escape and returns focus to its row', async ({ page, serverUrl }) => {
  const complaint = await createIssue(serverUrl);
  await signInToConsole(page, serverUrl, 'supervisor');
  await openComplaint(page, complaint.complaintId);

  await page.keyboard.press('Escape');

  await expect(getPanel(page)).toBeHidden();
  await expect(page.getByRole('link', { name: complaint.complaintId })).toBeFocused();
});

test('closes only the dialog on Escape and returns focus to its button', async ({ page, serverUrl }) => {
  await openNewIssue(page, serverUrl);
  const dialog = await openActionDialog(page, 'Assign');
  await expect(dialog.getByRole('searchbox')).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(dialog).toBeHidden();
  await expect(getPanel(page).getByRole('button', { name: 'Assign' })).toBeFocused();
});

test('focuses the panel when a save removes the button that opened the dialog', async ({ page, serverUrl }) => {
  await openAssignedIssue(page, serverUrl, 'officer');

  await resolveOpenComplaint(page, 'Bin emptied.');

  await expect(getPanel(page)).toBeFocused();
});

test('selects a filter by typing and Enter', async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'supervisor');
  await page.getByRole('combobox', { name: 'Status' }).pressSequentially('prog');
  await expect(page.getByRole('option')).toHaveText(['In progress']);

  await page.keyboard.press('Enter');

  await expect(page).toHaveURL(/status=InProgress/);
});

test('moves between rows with the arrow keys', async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'supervisor');

  await getQueueRows(page).first().getByRole('link').press('ArrowDown');

  await expect(getQueueRows(page).nth(1).getByRole('link')).toBeFocused();
});

test('selects and assigns rows without the mouse', async ({ page, serverUrl }) => {
  await openNewIssueList(page, serverUrl, [{}, {}, {}]);
  await page.getByRole('checkbox', { name: 'Select all' }).focus();

  for (const key of ['ArrowDown', 'Space', 'ArrowDown', 'Space', 'Enter']) await page.keyboard.press(key);
  await expect(page.getByRole('combobox', { name: 'Assign all to' })).toBeFocused();
  await page.keyboard.press('Enter');

  await expect(getQueueRows(page)).toHaveText([/S\. Naidu/, /S\. Naidu/, /Registered/]);
  await expect(page.getByRole('button', { name: 'Show results' })).toBeFocused();
});

test('skips the sidebar from the first tab stop', async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'supervisor');
  await getSearchField(page).waitFor();

  for (const key of ['Tab', 'Enter', 'Tab']) await page.keyboard.press(key);

  await expect(getSearchField(page)).toBeFocused();
});
