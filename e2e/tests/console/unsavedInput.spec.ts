import { expect } from '@playwright/test';
import { signInToConsole } from '../../support/console';
import { test } from '../../support/test';

test.beforeEach(async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'admin', 'city-figures');
  await page.getByRole('link', { name: 'Contacts' }).click();
  await page.getByRole('button', { name: 'Add contact' }).click();
  await page.getByLabel('Designation', { exact: true }).fill('Tree Officer');
});

test("returns to the typed text when the browser's Back button is not confirmed", async ({ page }) => {
  await page.evaluate(() => history.back());

  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByLabel('Designation', { exact: true })).toHaveValue('Tree Officer');
  await expect(page.getByLabel('Designation', { exact: true })).toBeFocused();
});

test("leaves the page when the browser's Back button is confirmed", async ({ page }) => {
  await page.evaluate(() => history.back());

  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page).toHaveTitle('City figures · City console');
});

test('asks before the tab closes', async ({ page }) => {
  const dialogEvent = page.waitForEvent('dialog');

  await page.close({ runBeforeUnload: true });

  const browserDialog = await dialogEvent;
  await browserDialog.dismiss();
  expect(browserDialog.type()).toBe('beforeunload');
});
