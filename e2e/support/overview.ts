import { signInToConsole } from './console';

export const OVERVIEW_URL_PATTERN = /\/staff\/overview\?/;
export const CHART_URL_PATTERN = /\/assets\/TrendChart-/;

export function openOverview(page, serverUrl, query = '') {
  return signInToConsole(page, serverUrl, 'supervisor', `overview${query}`);
}

export function getFigureCard(page, name) {
  return page.getByRole('group', { name, exact: true });
}

export function getTrend(page) {
  return page.getByRole('region', { name: 'Received and resolved' });
}

export function getChart(page) {
  return getTrend(page).getByRole('application');
}

/** Answers as a city without complaints does. */
export function stubEmptyOverview(page) {
  return page.route(OVERVIEW_URL_PATTERN, async (route) => {
    const overview = await (await route.fetch()).json();
    const city = Object.fromEntries(
      Object.keys(overview.city).map((name) => [name, name.endsWith('Count') ? 0 : null]),
    );
    await route.fulfill({ json: { ...overview, city, wards: [], officers: [] } });
  });
}
