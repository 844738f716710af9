import { cancelSosAlert, getSosAlert, updateSosPosition } from '@civic/contract';
import { expect } from '@playwright/test';
import { signInToConsole } from '../../support/console';
import { abortRequests } from '../../support/consoleFaults';
import {
  acknowledgeOpenAlerts,
  closeOpenAlerts,
  createAlert,
  getAlertDetails,
  openSosDesk,
  POSITION,
  setCommandCentreOutage,
} from '../../support/sos';
import { test } from '../../support/test';

async function openNewAlert(page, serverUrl, overrides = {}) {
  await openSosDesk(page, serverUrl);
  const alert = await createAlert(serverUrl, overrides);
  await expect(getAlertDetails(page)).toBeVisible();
  return alert;
}

async function fillCloseDialog(page) {
  await page.getByRole('button', { name: 'Acknowledge' }).click();
  await page.getByRole('button', { name: 'Close alert' }).click();
  await page.getByRole('radio', { name: 'Handed to emergency services' }).check();
  await page.getByLabel('Note (optional)').fill('Ambulance 12 is on its way.');
}

function submitCloseDialog(page) {
  return page.getByRole('dialog').getByRole('button', { name: 'Close alert' }).click();
}

test('is the operator’s start page', async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'operator', '');

  await expect(page).toHaveTitle('SOS desk · City console');
});

test('does not exist for an official without the permission', async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'supervisor', 'sos');

  await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();
});

test('shows a new alert’s citizen, position, position age and delivery delay', async ({ page, serverUrl }) => {
  await openNewAlert(page, serverUrl, { ageMs: 45_000, position: { ...POSITION, ageMs: 600_000 } });

  await expect(getAlertDetails(page).getByRole('definition')).toHaveText([
    'Lakshmi Rao',
    '90000 00017',
    'MVP Colony, Ward 18',
    '17.74310, 83.33810',
    '10 min',
    '45 s',
  ]);
});

test('adds the pin when a later fix arrives', async ({ page, serverUrl }) => {
  const alert = await openNewAlert(page, serverUrl, { position: null });

  await updateSosPosition(alert.connection, alert.id, POSITION);

  await expect(page.getByRole('group', { name: 'Map of alerts' }).getByTitle(alert.alertId)).toBeInViewport();
});

test('shows an alert while the command centre is down', async ({ page, serverUrl }) => {
  await setCommandCentreOutage(serverUrl, true);

  await openNewAlert(page, serverUrl);

  await expect(getAlertDetails(page)).toContainText('Sending to the command centre system');
});

test('adds the ID to an open alert when the command centre recovers', async ({ page, serverUrl }) => {
  await setCommandCentreOutage(serverUrl, true);
  await openNewAlert(page, serverUrl);

  await setCommandCentreOutage(serverUrl, false);

  await expect(getAlertDetails(page).getByRole('heading')).toHaveText(/^Dog bite · SOS-\d+$/);
});

test('keeps the selection when another alert arrives', async ({ page, serverUrl }) => {
  const selectedAlert = await openNewAlert(page, serverUrl);
  await acknowledgeOpenAlerts(serverUrl);

  const newAlert = await createAlert(serverUrl, { type: 'crime' });

  await expect(page.getByRole('listitem').first()).toContainText(newAlert.alertId);
  await expect(getAlertDetails(page)).toContainText(selectedAlert.alertId);
});

test('shows that the citizen has cancelled', async ({ page, serverUrl }) => {
  const alert = await openNewAlert(page, serverUrl);

  await cancelSosAlert(alert.connection, alert.id);

  await expect(page.getByRole('listitem').filter({ hasText: alert.alertId })).toContainText('Cancelled');
});

test('says so if the acknowledgement fails', async ({ page, serverUrl }) => {
  await openNewAlert(page, serverUrl);
  await abortRequests(page, /\/acknowledge$/);

  await page.getByRole('button', { name: 'Acknowledge' }).click();

  await expect(getAlertDetails(page).getByRole('alert')).toContainText('Not acknowledged');
});

test('keeps the keyboard focus in the details after an acknowledgement', async ({ page, serverUrl }) => {
  await openNewAlert(page, serverUrl);

  await page.getByRole('button', { name: 'Acknowledge' }).press('Enter');

  await expect(page.getByRole('button', { name: 'Close alert' })).toBeFocused();
});

test('closes an alert with an outcome', async ({ page, serverUrl }) => {
  const alert = await openNewAlert(page, serverUrl);
  await fillCloseDialog(page);

  await submitCloseDialog(page);

  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await getSosAlert(alert.connection, alert.id)).toMatchObject({ status: 'Closed', outcome: 'handedOver' });
});

test('keeps the note if somebody else has closed the alert', async ({ page, serverUrl }) => {
  await openNewAlert(page, serverUrl);
  await fillCloseDialog(page);
  await closeOpenAlerts(serverUrl);

  await submitCloseDialog(page);

  await expect(page.getByText('Already closed')).toBeVisible();
  await expect(page.getByLabel('Note (optional)')).toHaveValue('Ambulance 12 is on its way.');
});

test('finds an alert by the reference in its SMS', async ({ page, serverUrl }) => {
  const alert = await openNewAlert(page, serverUrl);
  await page.getByRole('link', { name: 'History' }).click();

  await page.getByRole('searchbox').fill(alert.id.slice(0, 8));

  await expect(page.getByRole('listitem')).toHaveText([new RegExp(alert.alertId)]);
});
