import { expect } from '@playwright/test';
import { findViolations } from '../../support/accessibility';
import { submitDeletionPage } from '../../support/accounts';
import { DEMO_PASSWORD } from '../../support/api';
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

test('shows a refusal together with the password field', async ({ page, serverUrl }) => {
  await PUBLIC_PAGE_STATES['deletion-refused'](page, serverUrl, 'en');

  await expect(page.getByRole('alert')).toBeInViewport();
  await expect(page.getByLabel('Password')).toBeInViewport();
});

test('accepts the password after a refusal', async ({ page, serverUrl }) => {
  await PUBLIC_PAGE_STATES['deletion-refused'](page, serverUrl, 'en');

  await submitDeletionPage(page, await page.getByLabel('Username or email').inputValue(), DEMO_PASSWORD);

  await expect(page.getByRole('heading')).toHaveText('Your account is deleted');
});
