import { expect } from '@playwright/test';
import { getPanel, signInToConsole } from '../../support/console';
import { createAlert, getAlertDetails, openSosDesk } from '../../support/sos';
import { createOfficial } from '../../support/staff';
import {
  createRefusedIssue,
  getDeliveries,
  getSystemRow,
  openHeldBackAlert,
  openSystemStatus,
  RETRY_URL_PATTERN,
  runDuringOutage,
} from '../../support/systemStatus';
import { test } from '../../support/test';

function getDelivery(page, complaint) {
  return getDeliveries(page).filter({ has: page.locator(`a[href$="${complaint.id}"]`) });
}

test('shows a failing system with its cause and its failed deliveries', async ({ page, serverUrl }) => {
  await createRefusedIssue(serverUrl);

  await openSystemStatus(page, serverUrl);

  await expect(getSystemRow(page, 'Grievance system')).toHaveText(/Failing.*refused the city's credentials\d+ failed/);
});

test('retries one failed delivery', async ({ page, serverUrl }) => {
  const complaint = await createRefusedIssue(serverUrl);
  const otherComplaint = await createRefusedIssue(serverUrl);
  await openSystemStatus(page, serverUrl);
  await page.getByRole('link', { name: 'Grievance system' }).click();

  await getDelivery(page, complaint).getByRole('button', { name: 'Retry now' }).click();

  await expect(getDelivery(page, complaint)).toBeHidden();
  await expect(getDelivery(page, otherComplaint)).toContainText('Failed');
});

test('opens the complaint of a failed delivery', async ({ page, serverUrl }) => {
  const complaint = await createRefusedIssue(serverUrl);
  await openSystemStatus(page, serverUrl, '/grievance');

  await getDelivery(page, complaint).getByRole('link').click();

  await expect(getPanel(page)).toContainText('Refused by the grievance system');
});

test('shows the system as working after a retry of all deliveries', async ({ page, serverUrl }) => {
  await createRefusedIssue(serverUrl);
  await openSystemStatus(page, serverUrl, '/grievance');

  await page.getByRole('button', { name: 'Retry all now' }).click();

  await expect(getSystemRow(page, 'Grievance system')).toHaveText(/Working.*Nothing waiting/);
});

test('asks for a call to the citizen before it retries a held-back alert', async ({ page, serverUrl }) => {
  const { id } = await openHeldBackAlert(page, serverUrl);
  await page.getByRole('button', { name: 'Retry now' }).click();
  const dialog = page.getByRole('dialog').filter({ hasText: 'Call the citizen before you send it again.' });
  const retryRequest = page.waitForRequest(RETRY_URL_PATTERN);

  await dialog.getByRole('button', { name: 'Send again' }).click();

  expect((await retryRequest).postDataJSON()).toEqual({ id });
});

test('refers an official without handleSos to an operator for a held-back alert', async ({ page, serverUrl }) => {
  const { username } = await createOfficial(serverUrl, { permissions: ['manageStaff'] });
  await openHeldBackAlert(page, serverUrl, { username });

  await page.getByRole('button', { name: 'Retry now' }).click();

  await expect(page.getByRole('dialog')).toContainText('Ask an SOS operator to call the citizen');
});

test('says that a retry of all deliveries skips a held-back alert', async ({ page, serverUrl }) => {
  await openHeldBackAlert(page, serverUrl, { waitingCount: 1 });

  await expect(page.getByText('Retry all now skips 1 held-back SOS alert.')).toBeVisible();
});

test('offers no retry of all deliveries when each one is held back', async ({ page, serverUrl }) => {
  await openHeldBackAlert(page, serverUrl);

  await expect(page.getByRole('button', { name: 'Retry all now' })).toBeHidden();
});

test('has no system status for an official without manageStaff', async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'supervisor', 'settings/system-status');

  await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();
});

test('sends a refused alert again from the SOS desk', async ({ page, serverUrl }) => {
  const alert = await runDuringOutage(serverUrl, 'commandCentre', 422, () => createAlert(serverUrl));
  await openSosDesk(page, serverUrl, `sos/${alert.id}`);

  await page.getByRole('button', { name: 'Send again' }).click();

  await expect(getAlertDetails(page)).toContainText('Delivered to the command centre system');
});
