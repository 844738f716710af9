import { expect } from '@playwright/test';
import { createCitizen, reportIssue } from '../support/api';
import { createAppDriver } from '../support/app';
import { assignOpenComplaint, openComplaint, resolveOpenComplaint, signInToConsole } from '../support/console';
import { test } from '../support/test';

test('a neighbour follows a complaint and learns of its resolution in the console', async ({
  page,
  context,
  previewUrl,
  serverUrl,
}) => {
  test.slow();
  const app = createAppDriver({ page, previewUrl, serverUrl });
  // About 30 m from the preview's GPS position.
  const complaint = await reportIssue(await createCitizen(serverUrl), {
    category: 'openManhole',
    lat: 17.745,
    lng: 83.3365,
  });

  await test.step('the neighbour starts the same report, and says "Me too"', async () => {
    await app.launch({ user: await createCitizen(serverUrl) });
    await app.getButton('reporting.reportIssue').click();
    await page.getByRole('radio', { name: 'Open manhole' }).click();
    await app.getText('following.meToo').click();
    await app.getButton('following.confirm').click();
    await app.getByRole('heading', 'following.title').waitFor();
  });

  await test.step('a supervisor assigns and resolves it', async () => {
    const consolePage = await context.newPage();
    await signInToConsole(consolePage, serverUrl, 'supervisor');
    await openComplaint(consolePage, complaint.complaintId);
    await assignOpenComplaint(consolePage, 'M. Khan');
    await resolveOpenComplaint(consolePage, 'Cover replaced.');
  });

  await page.bringToFront();
  await page.goto(`${previewUrl}/notifications`);
  await page.getByRole('button', { name: 'Resolved: Open manhole' }).click();
  await expect(page.getByRole('listitem').first()).toHaveText(/^Resolved\d.*\s[ap]m$/);
});
