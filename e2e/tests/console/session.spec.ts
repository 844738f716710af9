import { editOfficial } from '@civic/contract';
import { expect } from '@playwright/test';
import { signInDemoUser } from '../../support/api';
import {
  createIssue,
  getPanel,
  getQueueRows,
  QUEUE_URL_PATTERN,
  searchQueue,
  signInToConsole,
  submitSignInForm,
} from '../../support/console';
import { abortRequests, suspendRequests } from '../../support/consoleFaults';
import { createOfficial, getSidebarLinks } from '../../support/staff';
import { test } from '../../support/test';

test('opens the complaint queue after sign-in', async ({ page, serverUrl }) => {
  await page.goto(serverUrl);

  await submitSignInForm(page, 'supervisor');

  await expect(page).toHaveTitle('Complaints · City console');
  await expect(page.getByRole('banner')).toContainText('A. Kumari');
});

test('opens the requested URL after sign-in', async ({ page, serverUrl }) => {
  const complaint = await createIssue(serverUrl);

  await page.goto(`${serverUrl}/console/complaints/${complaint.id}`);
  await submitSignInForm(page, 'supervisor');

  await expect(getPanel(page)).toContainText(complaint.complaintId);
});

test('opens by itself after a session check that got no response', async ({ page, serverUrl }) => {
  await page.clock.install();
  await signInToConsole(page, serverUrl, 'supervisor');
  await abortRequests(page, '**/me');
  await page.reload();
  await expect(page.getByRole('alert')).toContainText("Can't open the console");

  await page.unrouteAll();
  await page.clock.fastForward('00:05');

  await expect(page.getByRole('heading', { name: 'Complaints' })).toBeVisible();
});

test('shows a newly granted page when the official returns to the tab', async ({ page, serverUrl }) => {
  const { uid, username } = await createOfficial(serverUrl);
  await signInToConsole(page, serverUrl, username);
  await editOfficial((await signInDemoUser(serverUrl, 'admin')).connection, uid, { permissions: ['readHealth'] });

  await page.dispatchEvent('body', 'visibilitychange');

  await expect(getSidebarLinks(page)).toHaveText(['Complaints', 'Health updates']);
});

test('removes a page and its data at the first refresh after its permission is revoked', async ({
  page,
  serverUrl,
}) => {
  const { uid, username } = await createOfficial(serverUrl, { permissions: ['readHealth'] });
  await page.clock.install();
  await signInToConsole(page, serverUrl, username, 'health-updates');
  await page.getByText('Fatima Begum').waitFor();
  await editOfficial((await signInDemoUser(serverUrl, 'admin')).connection, uid, { permissions: [] });

  await page.clock.fastForward('01:00');

  await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();
});

test.describe('the sign-in form', () => {
  test.beforeEach(({ page, serverUrl }) => page.goto(`${serverUrl}/console/`));

  test('names each empty field', async ({ page }) => {
    await submitSignInForm(page, '', '');

    await expect(page.getByRole('alert')).toHaveText(['Enter your username or email.', 'Enter your password.']);
  });

  test('reports wrong credentials', async ({ page }) => {
    await submitSignInForm(page, 'supervisor', 'incorrect1');

    await expect(page.getByRole('alert')).toHaveText('Wrong username or password.');
  });

  test('directs a citizen to the phone app', async ({ page }) => {
    await submitSignInForm(page, 'citizen');

    await expect(page.getByRole('alert')).toContainText('Use the phone app');
  });

  test('reports an unreachable server', async ({ page }) => {
    await abortRequests(page, '**/auth/console-login');

    await submitSignInForm(page, 'supervisor');

    await expect(page.getByRole('alert')).toHaveText("Can't reach sign-in, try again");
  });

  test('shows the password on request', async ({ page }) => {
    await page.getByRole('button', { name: 'Show password' }).click();

    await expect(page.getByLabel('Password', { exact: true })).toHaveAttribute('type', 'text');
  });
});

test.describe('a signed-in official', () => {
  test.beforeEach(async ({ page, serverUrl }) => {
    await signInToConsole(page, serverUrl, 'supervisor');
    await expect(getQueueRows(page).first()).toBeVisible();
  });

  test('returns to sign-in when the session is invalid', async ({ page }) => {
    await page.context().clearCookies();

    await page.getByRole('link', { name: /^Overdue/ }).click();

    await expect(page.getByText('Your session has ended')).toBeVisible();
  });

  test('stays signed in when the network fails', async ({ page }) => {
    await page.context().setOffline(true);

    await page.getByRole('link', { name: /^Overdue/ }).click();

    await expect(page.getByRole('alert')).toContainText("Can't reach the server");
    await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  });

  test('stays signed out after sign-out and a reload', async ({ page }) => {
    await page.getByRole('button', { name: 'Sign out' }).click();
    await expect(page).toHaveTitle('Sign in · City console');

    await page.reload();

    await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  });

  test('leaves no cached complaints for the next official', async ({ page }) => {
    await page.getByRole('button', { name: 'Sign out' }).click();
    await suspendRequests(page, QUEUE_URL_PATTERN);

    await submitSignInForm(page, 'r_varma');

    await expect(page.getByRole('status', { name: 'Loading complaints' })).toBeVisible();
    await expect(getQueueRows(page)).toHaveCount(0);
  });

  test('leaves no cached complaints for an official who signs in from another tab', async ({
    page,
    context,
    serverUrl,
  }) => {
    await signInToConsole(await context.newPage(), serverUrl, 'health_officer');
    await suspendRequests(page, QUEUE_URL_PATTERN);

    await page.dispatchEvent('body', 'visibilitychange');

    await expect(page.getByRole('status', { name: 'Loading complaints' })).toBeVisible();
    await expect(getQueueRows(page)).toHaveCount(0);
  });

  test('leaves the next official their own start page', async ({ page }) => {
    await page.getByRole('button', { name: 'Sign out' }).click();

    await submitSignInForm(page, 'operator');

    await expect(page).toHaveTitle('SOS desk · City console');
  });

  test('leaves no search in the URL at sign-out', async ({ page }) => {
    await searchQueue(page, '9000000017');

    await page.getByRole('button', { name: 'Sign out' }).click();

    await expect(page).not.toHaveURL(/9000000017/);
  });

  test('is told when sign-out fails', async ({ page }) => {
    await abortRequests(page, '**/auth/logout');

    await page.getByRole('button', { name: 'Sign out' }).click();

    await expect(page.getByRole('alert')).toContainText('You are still signed in');
  });
});
