import { waitForSkeleton } from '../../../support/console';
import { abortRequests, suspendRequests } from '../../../support/consoleFaults';
import {
  CHART_URL_PATTERN,
  getChart,
  openOverview,
  OVERVIEW_URL_PATTERN,
  stubEmptyOverview,
} from '../../../support/overview';

export const OVERVIEW_STATES = {
  overview: async (page, serverUrl) => {
    await openOverview(page, serverUrl);
    await getChart(page).waitFor();
  },
  'overview-chart-values': async (page, serverUrl) => {
    await openOverview(page, serverUrl, '?period=12weeks');
    await getChart(page).press('ArrowRight');
  },
  'overview-definition': async (page, serverUrl) => {
    await openOverview(page, serverUrl, '?period=12months');
    await getChart(page).waitFor();
    await page.getByRole('button', { name: 'Definition of Fixed on time' }).click();
    await page.getByRole('dialog').waitFor();
  },
  'overview-tables': async (page, serverUrl) => {
    await openOverview(page, serverUrl, '?trend=table&groupBy=officer');
    await page.getByRole('row').last().scrollIntoViewIfNeeded();
  },
  'overview-loading': async (page, serverUrl) => {
    await suspendRequests(page, OVERVIEW_URL_PATTERN);
    await openOverview(page, serverUrl);
    await waitForSkeleton(page);
  },
  'overview-empty': async (page, serverUrl) => {
    await stubEmptyOverview(page);
    await openOverview(page, serverUrl);
    await page.getByText('Nothing in this period').waitFor();
  },
  'overview-error': async (page, serverUrl) => {
    await abortRequests(page, OVERVIEW_URL_PATTERN);
    await openOverview(page, serverUrl);
    await page.getByText("Can't load the overview").waitFor();
  },
  'overview-chart-error': async (page, serverUrl) => {
    await abortRequests(page, CHART_URL_PATTERN);
    await openOverview(page, serverUrl);
    await page.getByText("Can't load the chart").waitFor();
  },
};
