import { expect } from '@playwright/test';
import { getTimelineEvents, waitForSkeleton } from '../../../support/console';
import { abortRequests, suspendRequests } from '../../../support/consoleFaults';
import {
  HEALTH_HISTORY_URL_PATTERN,
  HEALTH_LIST_URL_PATTERN,
  openHealthHistory,
  openHealthPage,
  searchHealthUpdates,
} from '../../../support/health';

export const HEALTH_STATES = {
  health: async (page, serverUrl) => {
    await openHealthPage(page, serverUrl);
    await page.getByText('Fatima Begum').waitFor();
  },
  'health-loading': async (page, serverUrl) => {
    await suspendRequests(page, HEALTH_LIST_URL_PATTERN);
    await openHealthPage(page, serverUrl);
    await waitForSkeleton(page);
  },
  'health-empty': async (page, serverUrl) => {
    await openHealthPage(page, serverUrl, '?wardNo=3');
    await page.getByText('No health updates from Ward 3').waitFor();
  },
  'health-no-match': async (page, serverUrl) => {
    await openHealthPage(page, serverUrl, '?wardNo=96');
    await searchHealthUpdates(page, 'Fatima');
    await page.getByText('No resident of Ward 96 matches').waitFor();
  },
  'health-error': async (page, serverUrl) => {
    await abortRequests(page, HEALTH_LIST_URL_PATTERN);
    await openHealthPage(page, serverUrl);
    await page.getByText("Can't load health updates").waitFor();
  },
  'health-history': async (page, serverUrl) => {
    await openHealthHistory(page, serverUrl, 'Fatima Begum');
    await expect(getTimelineEvents(page)).toHaveCount(3);
  },
  'health-history-error': async (page, serverUrl) => {
    await abortRequests(page, HEALTH_HISTORY_URL_PATTERN);
    await openHealthHistory(page, serverUrl, 'Fatima Begum');
    await page.getByText("Can't load the history").waitFor();
  },
  'health-history-not-found': async (page, serverUrl) => {
    await openHealthPage(page, serverUrl, '/unknown');
    await page.getByText('Resident not found').waitFor();
  },
};
