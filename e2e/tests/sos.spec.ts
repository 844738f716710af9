import { expect } from '@playwright/test';
import { createCitizen } from '../support/api';
import { createAppDriver } from '../support/app';
import { getAlertDetails, holdSosButton, openSosDesk, pressSosButton } from '../support/sos';
import { test } from '../support/test';

async function launchApp({ page, previewUrl, serverUrl }) {
  const app = createAppDriver({ page, previewUrl, serverUrl });
  await app.launch({ user: await createCitizen(serverUrl, { name: 'Padma Reddy' }) });
  return app;
}

test('the phone shows Acknowledged after a hold and an acknowledgement in the console', async ({
  page,
  context,
  previewUrl,
  serverUrl,
}) => {
  const consolePage = await context.newPage();
  await openSosDesk(consolePage, serverUrl);
  const app = await launchApp({ page, previewUrl, serverUrl });

  await holdSosButton(app);
  await app.getButton('sos.types.dogBite').click();
  await expect(getAlertDetails(consolePage)).toContainText('Padma Reddy');
  await consolePage.getByRole('button', { name: 'Acknowledge' }).click();

  await expect(app.getText('sos.statuses.Acknowledged')).toBeVisible();
});

test('the hold tolerates a shaking finger', async ({ page, previewUrl, serverUrl }) => {
  const app = await launchApp({ page, previewUrl, serverUrl });
  await pressSosButton(app);
  const { x, y } = await app.getButton('sos.buttonLabel').boundingBox();

  for (const offset of [10, 60, -15, 50]) await page.mouse.move(x + offset, y + offset);

  await expect(app.getText('sos.pickerTitle')).toBeVisible();
});
