import { randomUUID } from 'node:crypto';
import { createIssue, signInToConsole } from './console';

export const SYSTEMS_URL_PATTERN = /\/staff\/systems$/;
export const DELIVERIES_URL_PATTERN = /\/staff\/systems\/\w+\/deliveries$/;
export const RETRY_URL_PATTERN = /\/staff\/systems\/\w+\/retry$/;

export function openSystemStatus(page, serverUrl, path = '', username = 'admin') {
  return signInToConsole(page, serverUrl, username, `settings/system-status${path}`);
}

export function getSystemRow(page, name) {
  return page.getByRole('row').filter({ hasText: name });
}

export function getDeliveries(page) {
  return page.getByRole('list', { name: 'Deliveries' }).getByRole('listitem');
}

/** Returns the result of `action`, which runs while the fake `system` has `outage`. */
export async function runDuringOutage(serverUrl, system, outage, action) {
  function setOutage(value) {
    const init = { method: 'PUT', headers: { 'Content-Type': 'application/json' } };
    return fetch(`${serverUrl}/dev/outages`, { ...init, body: JSON.stringify({ [system]: value }) });
  }
  await setOutage(outage);
  return action().finally(() => setOutage(false));
}

export function createRefusedIssue(serverUrl) {
  return runDuringOutage(serverUrl, 'grievance', 401, () => createIssue(serverUrl));
}

export function getPastTime(minutes) {
  return new Date(Date.now() - minutes * 60_000).toISOString();
}

export function buildBacklog(fields) {
  return { failedCount: 0, heldBackCount: 0, waitingCount: 0, oldestQueuedAt: null, ...fields };
}

export function buildStatus(system, state, fields = {}) {
  return { system, state, lastSuccessAt: getPastTime(0), lastFailure: null, backlog: null, ...fields };
}

export function buildDelivery(ageMinutes, fields) {
  return {
    id: randomUUID(),
    subject: 'complaint',
    isFailed: false,
    isHeldBack: false,
    refusalStatus: null,
    errorCode: null,
    address: 'MVP Colony, Ward 18',
    queuedAt: getPastTime(ageMinutes),
    ...fields,
  };
}

export function stubList(page, urlPattern, items) {
  return page.route(urlPattern, (route) => route.fulfill({ json: { items, nextCursor: null } }));
}

/** Shows one held-back alert, which it returns, and `waitingCount` others. A real one needs a 15-minute server outage. */
export async function openHeldBackAlert(page, serverUrl, { waitingCount = 0, username = 'admin' } = {}) {
  const heldBackAlert = buildDelivery(50, { subject: 'alert', isFailed: true, isHeldBack: true, attemptCount: 1 });
  const waitingAlerts = Array.from({ length: waitingCount }, () =>
    buildDelivery(0, { subject: 'alert', attemptCount: 2 }),
  );
  const backlog = buildBacklog({ failedCount: 1, heldBackCount: 1, waitingCount });
  await stubList(page, SYSTEMS_URL_PATTERN, [buildStatus('commandCentre', 'hasFailedDeliveries', { backlog })]);
  await stubList(page, DELIVERIES_URL_PATTERN, [heldBackAlert, ...waitingAlerts]);
  await openSystemStatus(page, serverUrl, '/commandCentre', username);
  await getDeliveries(page).first().waitFor();
  return heldBackAlert;
}
