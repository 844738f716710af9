import { signIn } from '@civic/contract';
import { expect } from '@playwright/test';
import { DEMO_PASSWORD } from '../../support/api';
import { signInToConsole, waitForDialog } from '../../support/console';
import { createOfficial } from '../../support/staff';
import { test } from '../../support/test';

const NEW_PASSWORD = 'harbour2027';

async function submitPasswordChange(page, serverUrl, currentPassword) {
  const { username } = await createOfficial(serverUrl);
  await signInToConsole(page, serverUrl, username);
  await page.getByRole('button', { name: 'Change password' }).click();
  await waitForDialog(page);
  await page.getByLabel('Current password').fill(currentPassword);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByLabel('Repeat password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();
  return username;
}

test('changes the password of the signed-in official', async ({ page, serverUrl }) => {
  const identifier = await submitPasswordChange(page, serverUrl, DEMO_PASSWORD);
  await page.getByText('Password changed.').waitFor();

  const { user } = await signIn({ baseUrl: serverUrl, fetch }, { identifier, password: NEW_PASSWORD });

  expect(user.username).toBe(identifier);
});

test('reports a wrong current password at its field', async ({ page, serverUrl }) => {
  await submitPasswordChange(page, serverUrl, 'incorrect');

  await expect(page.getByLabel('Current password')).toHaveAccessibleDescription('This password is wrong.');
});
