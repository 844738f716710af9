import { deleteAccount } from '@civic/contract';
import { expect } from '@playwright/test';
import { findViolations } from '../support/accessibility';
import { submitDeletionPage } from '../support/accounts';
import { createCitizen, DEMO_PASSWORD, reportIssue } from '../support/api';
import { signInToConsole } from '../support/console';
import { test } from '../support/test';

test('the public page deletes an account in Telugu', async ({ page, serverUrl }) => {
  const { email } = await createCitizen(serverUrl);
  await page.goto(`${serverUrl}/delete-account`);

  await page.getByRole('link', { name: 'తెలుగు' }).click();
  await submitDeletionPage(page, email, DEMO_PASSWORD);

  await expect(page.getByRole('heading')).toHaveText('మీ ఖాతా తొలగించబడింది');
});

test('the public page has no accessibility violation', async ({ page, serverUrl }) => {
  await page.goto(`${serverUrl}/delete-account`);

  expect(await findViolations(page)).toEqual([]);
});

test("the console says that a complaint's reporter has deleted their account", async ({ page, serverUrl }) => {
  const citizen = await createCitizen(serverUrl);
  const complaint = await reportIssue(citizen);
  await deleteAccount(citizen.connection, { password: DEMO_PASSWORD });

  await signInToConsole(page, serverUrl, 'supervisor', `complaints/${complaint.id}`);

  await expect(page.getByRole('group', { name: 'Reported by' })).toHaveText('The resident has deleted their account.');
});
