import { expect } from '@playwright/test';
import { findViolations } from '../../support/accessibility';
import { test } from '../../support/test';
import { PUBLIC_PAGE_STATES } from './states';

const VIEWPORT = { width: 320, height: 568 };

test.use({ viewport: VIEWPORT, colorScheme: 'dark' });

for (const [name, openState] of Object.entries(PUBLIC_PAGE_STATES)) {
  test(`${name} has no accessibility violation in dark mode`, async ({ page, serverUrl }) => {
    await openState(page, serverUrl, 'en');

    expect(await findViolations(page)).toEqual([]);
  });

  test(`${name} fits 320 px in Telugu`, async ({ page, serverUrl }) => {
    await openState(page, serverUrl, 'te');
    await page.evaluate(() => document.fonts.ready);

    await expect(page.locator('html')).toHaveJSProperty('scrollWidth', VIEWPORT.width);
  });
}
