import { expect } from '@playwright/test';
import {
  assignOpenComplaint,
  getPanel,
  getQueueRows,
  injectRenderError,
  openAssignedIssue,
  openNewIssue,
  resolveOpenComplaint,
  signInToConsole,
} from '../../support/console';
import { test } from '../../support/test';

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
