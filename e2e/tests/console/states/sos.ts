import { cancelSosAlert, getStaffSosAlert } from '@civic/contract';
import { expect } from '@playwright/test';
import { signInDemoUser } from '../../../support/api';
import { openCityDialog } from '../../../support/cityData';
import { signInToConsole } from '../../../support/console';
import { abortRequests, suspendRequests } from '../../../support/consoleFaults';
import {
  acknowledgeOpenAlerts,
  ACTIVE_ALERTS_URL_PATTERN,
  blockAudio,
  createAlert,
  EVENTS_URL_PATTERN,
  getAlertDetails,
  openSosDesk,
  POSITION,
  setCommandCentreOutage,
} from '../../../support/sos';

export const SOS_STATES = {
  'sos-desk': async (page, serverUrl) => {
    const cancelledAlert = await createAlert(serverUrl, { type: 'crime', position: { ...POSITION, lng: 83.3221 } });
    await cancelSosAlert(cancelledAlert.connection, cancelledAlert.id);
    await createAlert(serverUrl, { type: 'residentialFire', ageMs: 280_000, position: { ...POSITION, lat: 17.7602 } });
    await createAlert(serverUrl, {
      type: 'medical',
      ageMs: 120_000,
      position: { ...POSITION, lat: 17.69, lng: 83.21 },
    });
    await acknowledgeOpenAlerts(serverUrl);
    await createAlert(serverUrl, { ageMs: 3_000 });
    await openSosDesk(page, serverUrl);
    await expect(getAlertDetails(page)).toContainText('Dog bite');
  },
  'sos-banner': async (page, serverUrl) => {
    await createAlert(serverUrl);
    await signInToConsole(page, serverUrl, 'admin');
    await page.getByRole('link', { name: 'Open SOS desk' }).waitFor();
  },
  'sos-banners-above-dialog': async (page, serverUrl) => {
    await abortRequests(page, EVENTS_URL_PATTERN);
    await createAlert(serverUrl);
    await openCityDialog(page, serverUrl, 'settings/areas', 'Add area');
    await expect(page.getByRole('alert')).toContainText(['New SOS', 'SOS connection lost']);
  },
  'sos-old-position-false-alarm': async (page, serverUrl) => {
    const position = { ...POSITION, accuracyM: 900, ageMs: 1_200_000 };
    const alert = await createAlert(serverUrl, { type: 'womenSafety', position });
    await acknowledgeOpenAlerts(serverUrl);
    await expect(cancelSosAlert(alert.connection, alert.id)).rejects.toThrow();
    await openSosDesk(page, serverUrl);
    await expect(getAlertDetails(page)).toContainText('20 min old');
  },
  'sos-no-position-not-forwarded': async (page, serverUrl) => {
    await setCommandCentreOutage(serverUrl, true);
    await createAlert(serverUrl, { type: 'medical', position: null });
    await openSosDesk(page, serverUrl);
    await expect(getAlertDetails(page)).toContainText('does not have this alert yet');
  },
  'sos-held-back': async (page, serverUrl) => {
    const { id } = await createAlert(serverUrl);
    const { connection } = await signInDemoUser(serverUrl, 'operator');
    const alert = {
      ...(await getStaffSosAlert(connection, id)),
      alertId: null,
      forwardState: 'refused',
      forwardRefusalStatus: null,
    };
    await page.route(ACTIVE_ALERTS_URL_PATTERN, (route) =>
      route.fulfill({ json: { items: [alert], nextCursor: null } }),
    );
    await openSosDesk(page, serverUrl);
    await expect(getAlertDetails(page)).toContainText(/Held back.*Call the citizen before you send it again/);
  },
  'sos-close-dialog': async (page, serverUrl) => {
    await createAlert(serverUrl);
    await acknowledgeOpenAlerts(serverUrl);
    await openSosDesk(page, serverUrl);
    await page.getByRole('button', { name: 'Close alert' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Close alert' }).click();
    await page.getByText('Choose an outcome.').waitFor();
  },
  'sos-history': async (page, serverUrl) => {
    await openSosDesk(page, serverUrl, 'sos?view=history&search=Ravi');
    await page
      .getByRole('listitem')
      .getByRole('link', { name: /Medical emergency/ })
      .click();
    await expect(getAlertDetails(page)).toContainText('Help provided');
  },
  'sos-history-no-match': async (page, serverUrl) => {
    await openSosDesk(page, serverUrl, 'sos/unknown?view=history&search=12e4a6f0');
    await page.getByText('No alerts match').waitFor();
    await page.getByText('Alert not found').waitFor();
  },
  'sos-loading': async (page, serverUrl) => {
    await suspendRequests(page, ACTIVE_ALERTS_URL_PATTERN);
    await signInToConsole(page, serverUrl, 'operator', 'sos');
    await page.getByRole('status', { name: 'Loading alerts' }).waitFor();
  },
  'sos-empty-sound-blocked': async (page, serverUrl) => {
    await blockAudio(page);
    await openSosDesk(page, serverUrl);
    await page.getByRole('button', { name: 'Sound off' }).waitFor();
  },
  'sos-connection-lost': async (page, serverUrl) => {
    await abortRequests(page, /\/staff\/sos-alerts/);
    await signInToConsole(page, serverUrl, 'operator', 'sos');
    await page.getByText("Can't check for alerts").waitFor();
  },
};
