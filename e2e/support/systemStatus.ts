import { createIssue, signInToConsole } from './console';

export const SYSTEMS_URL_PATTERN = /\/staff\/systems$/;
export const DELIVERIES_URL_PATTERN = /\/staff\/systems\/\w+\/deliveries$/;
export const RETRY_URL_PATTERN = /\/staff\/systems\/\w+\/retry$/;

export function openSystemStatus(page, serverUrl, path = '') {
  return signInToConsole(page, serverUrl, 'admin', `settings/system-status${path}`);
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
