import { randomUUID } from 'node:crypto';
import { abortRequests, suspendRequests } from '../../../support/consoleFaults';
import {
  DELIVERIES_URL_PATTERN,
  getDeliveries,
  openSystemStatus,
  RETRY_URL_PATTERN,
  SYSTEMS_URL_PATTERN,
} from '../../../support/systemStatus';

function getPastTime(minutes) {
  return new Date(Date.now() - minutes * 60_000).toISOString();
}

function buildStatus(system, state, fields = {}) {
  return { system, state, lastSuccessAt: getPastTime(0), lastFailure: null, backlog: null, ...fields };
}

function buildDelivery(ageMinutes, fields) {
  const delivery = { id: randomUUID(), subject: 'complaint', isFailed: false, refusalStatus: null, errorCode: null };
  return { ...delivery, address: 'MVP Colony, Ward 18', queuedAt: getPastTime(ageMinutes), ...fields };
}

function stubList(page, urlPattern, items) {
  return page.route(urlPattern, (route) => route.fulfill({ json: { items, nextCursor: null } }));
}

/** Real outages would affect the other tests that share the server. */
async function openWithProblems(page, serverUrl, path) {
  await stubList(page, SYSTEMS_URL_PATTERN, [
    buildStatus('commandCentre', 'hasFailedDeliveries', {
      lastFailure: { at: getPastTime(6), cause: 'refused', detail: 'POST /sos failed: status=422' },
      backlog: { failedCount: 1, waitingCount: 0, oldestQueuedAt: null },
    }),
    buildStatus('grievance', 'failing', {
      lastSuccessAt: getPastTime(47),
      lastFailure: { at: getPastTime(0), cause: 'timeout', detail: 'POST /grievance timed out: timeoutMs=20000' },
      backlog: { failedCount: 1, waitingCount: 2, oldestQueuedAt: getPastTime(42) },
    }),
    buildStatus('portal', 'unused', { lastSuccessAt: null }),
    buildStatus('tax', 'working'),
    buildStatus('sensors', 'working', { lastSuccessAt: getPastTime(9) }),
    buildStatus('mail', 'delayed', { backlog: { failedCount: 0, waitingCount: 4, oldestQueuedAt: getPastTime(8) } }),
    buildStatus('push', 'notConfigured', { lastSuccessAt: null }),
  ]);
  await stubList(page, DELIVERIES_URL_PATTERN, [
    buildDelivery(190, { isFailed: true, attemptCount: 1, refusalStatus: 422 }),
    buildDelivery(42, { attemptCount: 14, address: 'Old Gajuwaka, Ward 67' }),
    buildDelivery(3, { attemptCount: 6 }),
  ]);
  await openSystemStatus(page, serverUrl, path);
  await page.getByText('Needs attention').waitFor();
}

export const SYSTEM_STATUS_STATES = {
  'system-status': async (page, serverUrl) => {
    await openSystemStatus(page, serverUrl, '/mail');
    await page.getByText('Nothing has failed').waitFor();
  },
  'system-status-problems': (page, serverUrl) => openWithProblems(page, serverUrl),
  'system-status-deliveries': async (page, serverUrl) => {
    await openWithProblems(page, serverUrl, '/grievance');
    await getDeliveries(page).first().waitFor();
  },
  'system-status-retry-error': async (page, serverUrl) => {
    await abortRequests(page, RETRY_URL_PATTERN);
    await openWithProblems(page, serverUrl, '/grievance');
    await page.getByRole('button', { name: 'Retry all now' }).click();
    await page.getByText("Can't retry").waitFor();
  },
  'system-status-not-configured': (page, serverUrl) => openWithProblems(page, serverUrl, '/push'),
  'system-status-loading': async (page, serverUrl) => {
    await suspendRequests(page, SYSTEMS_URL_PATTERN);
    await openSystemStatus(page, serverUrl);
  },
  'system-status-error': async (page, serverUrl) => {
    await abortRequests(page, SYSTEMS_URL_PATTERN);
    await openSystemStatus(page, serverUrl);
    await page.getByText("Can't load the system status").waitFor();
  },
};
