import { acknowledgeSosAlert, closeSosAlert, listActiveSosAlerts, raiseSosAlert } from '@civic/contract';
import { randomUUID } from 'node:crypto';
import { createCitizen, signInDemoUser } from './api';
import { signInToConsole } from './console';

export const EVENTS_URL_PATTERN = /\/staff\/sos-alerts\/events$/;
export const ACTIVE_ALERTS_URL_PATTERN = /\/staff\/sos-alerts\/active$/;
/** In MVP Colony, ward 18. */
export const POSITION = { lat: 17.7431, lng: 83.3381, accuracyM: 8, ageMs: 0 };

/** Raises an alert as a new citizen. The result includes that citizen's `connection`. */
export async function createAlert(serverUrl, overrides = {}) {
  const { connection } = await createCitizen(serverUrl);
  const request = { id: randomUUID(), type: 'dogBite', position: POSITION, ...overrides };
  return { ...(await raiseSosAlert(connection, request)), connection };
}

/** Returns the operator's connection and the acknowledged alerts. */
export async function acknowledgeOpenAlerts(serverUrl) {
  const { connection } = await signInDemoUser(serverUrl, 'operator');
  const alerts = (await listActiveSosAlerts(connection)).items.filter(({ status }) => status !== 'Cancelled');
  for (const { id } of alerts) await acknowledgeSosAlert(connection, id);
  return { connection, alerts };
}

export async function closeOpenAlerts(serverUrl) {
  const { connection, alerts } = await acknowledgeOpenAlerts(serverUrl);
  for (const { id } of alerts) await closeSosAlert(connection, id, { outcome: 'helpProvided' });
}

export function setCommandCentreOutage(serverUrl, isDown) {
  const body = JSON.stringify({ commandCentre: isDown });
  return fetch(`${serverUrl}/dev/outages`, { method: 'PUT', headers: { 'Content-Type': 'application/json' }, body });
}

export async function openSosDesk(page, serverUrl, path = 'sos') {
  await signInToConsole(page, serverUrl, 'operator', path);
  await page.getByText('Live', { exact: true }).waitFor();
}

/** Suspends audio until the next click, as a browser does in a tab that was opened without a gesture. */
export function blockAudio(page) {
  return page.addInitScript(() => {
    window.AudioContext = class extends AudioContext {
      constructor() {
        super();
        this.suspend();
      }
    };
  });
}

export function getAlertDetails(page) {
  return page.getByRole('region', { name: 'Alert details' });
}

export async function pressSosButton(app) {
  await app.getButton('sos.buttonLabel').hover();
  await app.page.mouse.down();
}

export async function holdSosButton(app) {
  await pressSosButton(app);
  await app.getText('sos.pickerTitle').waitFor();
  await app.page.mouse.up();
}
