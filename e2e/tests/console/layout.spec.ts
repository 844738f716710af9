import { expect } from '@playwright/test';
import {
  assignOpenComplaint,
  getPanel,
  getQueueRows,
  getSearchField,
  resolveOpenComplaint,
  signInToConsole,
} from '../../support/console';
import { injectRenderError } from '../../support/consoleFaults';
import { openAssignedIssue, openNewIssue } from '../../support/consoleScenarios';
import { createOfficial, getSidebarLinks } from '../../support/staff';
import { test } from '../../support/test';

for (const [permissions, expectedPages] of [
  [[], ['Complaints']],
  [['assignComplaints'], ['Overview', 'Complaints']],
  [['handleSos'], ['Complaints', /^SOS desk/]],
  [['readHealth'], ['Complaints', 'Health updates']],
  [['editCityData'], ['Complaints', 'Bins', 'Places', 'Contacts', 'City figures', 'Settings']],
  [['manageStaff'], ['Complaints', 'Staff', 'Settings']],
]) {
  test(`lists only the pages of ${permissions[0] ?? 'an official without permissions'}`, async ({
    page,
    serverUrl,
  }) => {
    const { username } = await createOfficial(serverUrl, { permissions });

    await signInToConsole(page, serverUrl, username);

    await expect(getSidebarLinks(page)).toHaveText(expectedPages);
  });
}

test('treats the address of a page without its permission as unknown', async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'supervisor', 'staff/audit-log');

  await expect(page.getByRole('link', { name: 'Go to complaints' })).toBeVisible();
});

test('leads from an unknown address back to the complaints', async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'supervisor', 'unknown');

  await page.getByRole('link', { name: 'Go to complaints' }).click();

  await expect(page.getByRole('heading', { name: 'Complaints' })).toBeVisible();
});

test('offers a reload when a page crashes', async ({ page, serverUrl }) => {
  await injectRenderError(page);

  await signInToConsole(page, serverUrl, 'supervisor');

  await expect(page.getByRole('heading', { name: 'This page stopped working' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Reload' })).toBeVisible();
});

test('fits the queue and the panel into 1024 px', async ({ page, serverUrl }) => {
  await page.setViewportSize({ width: 1024, height: 768 });

  await openAssignedIssue(page, serverUrl, 'supervisor');

  await expect(getQueueRows(page)).toBeInViewport({ ratio: 0.99 });
  await expect(getPanel(page)).toBeInViewport({ ratio: 0.99 });
});

test('shows a whole complaint ID in the search field beside the panel at 1024 px', async ({ page, serverUrl }) => {
  await page.setViewportSize({ width: 1024, height: 768 });

  await openNewIssue(page, serverUrl);

  await expect.poll(() => getSearchField(page).evaluate((input) => input.scrollWidth - input.clientWidth)).toBe(0);
});

test("keeps a confirmation clear of the panel's buttons at 1024 px", async ({ page, serverUrl }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await openNewIssue(page, serverUrl);
  const panelBox = await getPanel(page).boundingBox();

  await assignOpenComplaint(page, 'S. Naidu');

  const confirmation = page.getByRole('status').filter({ has: page.getByRole('button', { name: 'Dismiss' }) });
  const confirmationBox = await confirmation.boundingBox();
  expect(confirmationBox.x + confirmationBox.width).toBeLessThan(panelBox.x);
});

test("fits an administrator's sidebar into the browser window of a 1024 × 768 screen", async ({ page, serverUrl }) => {
  await page.setViewportSize({ width: 1024, height: 620 });

  await signInToConsole(page, serverUrl, 'admin');

  await expect(page.getByRole('button', { name: 'Sign out' })).toBeInViewport({ ratio: 0.99 });
});

test('logs no error, warning or policy violation while a complaint is handled', async ({ page, serverUrl }) => {
  await openNewIssue(page, serverUrl, { photoNames: ['binFull'] });
  const messages = [];
  page.on('console', (message) => ['error', 'warning'].includes(message.type()) && messages.push(message.text()));
  page.on('pageerror', (error) => messages.push(error.message));
  await page.addInitScript(() => {
    document.addEventListener('securitypolicyviolation', (event) => console.error(event.violatedDirective));
  });
  await page.reload();

  await page.getByRole('button', { name: 'Clear search' }).click();
  await assignOpenComplaint(page, 'S. Naidu');
  await resolveOpenComplaint(page, 'Bin emptied.');

  expect(messages).toEqual([]);
});
