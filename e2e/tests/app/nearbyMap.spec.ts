import { expect } from '@playwright/test';
import { createCitizen } from '../../support/api';
import { createAppDriver } from '../../support/app';
import { test } from '../../support/test';

/** 5,000 hotspots about 85 m apart, around the fake position. */
const HOTSPOTS = Array.from({ length: 5_000 }, (_hotspot, index) => ({
  id: String(index),
  kind: 'wifi',
  name: `Hotspot ${index}`,
  lat: 17.7447 + 0.0008 * (Math.floor(index / 70) - 35.3),
  lng: 83.3365 + 0.0008 * ((index % 70) - 35.3),
  details: `Opening hours of hotspot number ${index}`,
}));

test.use({ viewport: { width: 390, height: 844 } });

test.beforeEach(async ({ page, previewUrl, serverUrl }) => {
  await page.route(`${serverUrl}/pois/catalog?kind=wifi`, (route) =>
    route.fulfill({ json: { version: '1', items: HOTSPOTS } }),
  );
  await createAppDriver({ page, previewUrl, serverUrl }).launch({
    user: await createCitizen(serverUrl),
    path: '/nearby',
  });
  await page.getByText('5000 hotspots within 5 km').waitFor();
  await page
    .getByRole('button', { name: /^Zoom in on/ })
    .first()
    .waitFor();
});

test('renders under 200 rows and markers for 5,000 points', async ({ page }) => {
  expect(await page.getByRole('button', { name: /^(Hotspot|Zoom in on)/ }).count()).toBeLessThan(200);
});

test("a pin scrolls the list to that point's details", async ({ page }) => {
  for (let index = 0; index < 2; index++) await page.getByRole('button', { name: 'Zoom in', exact: true }).click();

  await page.getByRole('button', { name: 'Hotspot 2557', exact: true }).click();

  await expect(page.getByText('Opening hours of hotspot number 2557')).toBeInViewport();
});
