import { waitForSkeleton } from '../../../support/console';
import { abortRequests, suspendRequests } from '../../../support/consoleFaults';
import {
  buildBacklog,
  buildDelivery,
  buildStatus,
  DELIVERIES_URL_PATTERN,
  getDeliveries,
  getPastTime,
  openHeldBackAlert,
  openSystemStatus,
  RETRY_URL_PATTERN,
  stubList,
  SYSTEMS_URL_PATTERN,
} from '../../../support/systemStatus';

/** The fake city systems cannot cause these ages and states. */
async function openWithProblems(page, serverUrl, path) {
  await stubList(page, SYSTEMS_URL_PATTERN, [
    buildStatus('commandCentre', 'hasFailedDeliveries', {
      lastFailure: { at: getPastTime(6), cause: 'refused', detail: 'POST /sos failed: status=422' },
      backlog: buildBacklog({ failedCount: 1 }),
    }),
    buildStatus('grievance', 'failing', {
      lastSuccessAt: getPastTime(47),
      lastFailure: { at: getPastTime(0), cause: 'timeout', detail: 'POST /grievance timed out: timeoutMs=20000' },
      backlog: buildBacklog({ failedCount: 1, waitingCount: 2, oldestQueuedAt: getPastTime(42) }),
    }),
    buildStatus('portal', 'unused', { lastSuccessAt: null }),
    buildStatus('tax', 'working'),
    buildStatus('sensors', 'working', { lastSuccessAt: getPastTime(9) }),
    buildStatus('mail', 'delayed', { backlog: buildBacklog({ waitingCount: 4, oldestQueuedAt: getPastTime(8) }) }),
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
  'system-status-held-back': async (page, serverUrl) => {
    await openHeldBackAlert(page, serverUrl, { waitingCount: 1 });
    await page.getByRole('button', { name: 'Retry now' }).first().click();
    await page.getByRole('dialog').waitFor();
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
    await waitForSkeleton(page);
  },
  'system-status-error': async (page, serverUrl) => {
    await abortRequests(page, SYSTEMS_URL_PATTERN);
    await openSystemStatus(page, serverUrl);
    await page.getByText("Can't load the system status").waitFor();
  },
};
