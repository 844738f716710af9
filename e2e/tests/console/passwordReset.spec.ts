import { expect } from '@playwright/test';
import { requestConsoleResetCode, submitConsoleReset, waitForResetCode } from '../../support/accounts';
import { submitSignInForm } from '../../support/console';
import { abortRequests } from '../../support/consoleFaults';
import { test } from '../../support/test';

test.beforeEach(({ page, serverUrl }) => page.goto(`${serverUrl}/console/`));

test('lets an official sign in with a new password', async ({ page, serverUrl }) => {
  const email = 'r_varma@example.org';
  await requestConsoleResetCode(page, email);

  await submitConsoleReset(page, await waitForResetCode(serverUrl, email), 'harbour2099');
  await expect(page.getByText('Password saved')).toBeVisible();
  await submitSignInForm(page, email, 'harbour2099');

  await expect(page.getByRole('banner')).toContainText('R. Varma');
});

test('reports a wrong code', async ({ page }) => {
  await requestConsoleResetCode(page, 'unknown@example.org');

  await submitConsoleReset(page, '12345678', 'harbour2099');

  await expect(page.getByRole('alert')).toContainText('This code is wrong or no longer works');
});

test('reports an unreachable server', async ({ page }) => {
  await abortRequests(page, '**/auth/forgot');

  await requestConsoleResetCode(page, 'unknown@example.org');

  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
});
