import { deleteAccount } from '@civic/contract';
import { expect } from '@playwright/test';
import { DEMO_PASSWORD } from '../../support/api';
import { createAlert, getAlertDetails, openSosDesk } from '../../support/sos';
import { test } from '../../support/test';

test('copies the details that a crew needs', async ({ page, serverUrl }) => {
  const { id, alertId } = await createAlert(serverUrl);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openSosDesk(page, serverUrl, `sos/${id}`);
  await page.getByRole('button', { name: 'Acknowledge', exact: true }).click();

  await page.getByRole('button', { name: 'Copy details' }).click();

  const readClipboardLines = () => page.evaluate(async () => (await navigator.clipboard.readText()).split('\n'));
  await expect
    .poll(readClipboardLines)
    .toEqual([
      `Dog bite, ${alertId}`,
      'Lakshmi Rao',
      expect.stringMatching(/^90000\s00017$/),
      'MVP Colony, Ward 18',
      '17.74310, 83.33810 (within 8 m)',
      expect.stringMatching(/^Position taken \d+ \w+, \d+:\d\d/),
    ]);
});

test('does not ask the operator to call a citizen who has no number', async ({ page, serverUrl }) => {
  const { id, connection } = await createAlert(serverUrl, { position: null });
  await deleteAccount(connection, { password: DEMO_PASSWORD });

  await openSosDesk(page, serverUrl, `sos/${id}`);

  await expect(getAlertDetails(page)).toContainText('There is no number to call.');
});
