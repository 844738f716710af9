import { createTaxAccount, getTaxSummary } from '@civic/contract';
import { expect } from '@playwright/test';
import { createCitizen } from '../../support/api';
import { createAppDriver } from '../../support/app';
import { dragLeft } from '../../support/dragLeft';
import { test } from '../../support/test';

test.use({ viewport: { width: 390, height: 844 }, reducedMotion: 'no-preference' });

async function swipeSavedAccount(app, distancePx) {
  const user = await createCitizen(app.serverUrl);
  await createTaxAccount(user.connection, { type: 'property', assessmentNo: '1234567890' });
  await app.launch({ user, path: '/tax-accounts' });
  const accountRow = app.page.getByRole('button', { name: 'A. Citizen' });
  await dragLeft(accountRow, distancePx);
  await app.page.mouse.up();
  return { user, accountRow };
}

test('a long swipe deletes a tax account and offers undo', async ({ page, previewUrl, serverUrl }) => {
  const app = createAppDriver({ page, previewUrl, serverUrl });

  const { user } = await swipeSavedAccount(app, 200);

  await expect(app.getButton('tax.undo')).toBeVisible();
  await expect.poll(async () => (await getTaxSummary(user.connection)).items).toEqual([]);
});

test('after a short swipe the account still opens its bill', async ({ page, previewUrl, serverUrl }) => {
  const app = createAppDriver({ page, previewUrl, serverUrl });
  const { accountRow } = await swipeSavedAccount(app, 30);

  await accountRow.click();

  await expect(app.getButton('tax.pay')).toBeVisible();
});
