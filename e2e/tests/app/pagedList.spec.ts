import { expect } from '@playwright/test';
import { createCitizen, reportIssue } from '../../support/api';
import { createAppDriver } from '../../support/app';
import { replaceResponse } from '../../support/appScreenshots';
import { test } from '../../support/test';

test('requests a failed next page again only when "Show more" is pressed', async ({ page, previewUrl, serverUrl }) => {
  const app = createAppDriver({ page, previewUrl, serverUrl });
  const user = await createCitizen(serverUrl);
  const olderComplaint = await reportIssue(user, { category: 'waterLeak' });
  const complaint = await reportIssue(user);
  await replaceResponse(app, '/complaints?filter=all', { items: [complaint], nextCursor: complaint.id });
  await page.route(/cursor=/, (route) => route.fulfill({ json: { items: [olderComplaint], nextCursor: null } }));
  await page.route(/cursor=/, (route) => route.abort(), { times: 1 });
  await app.launch({ user, path: '/complaints' });
  await page.getByText('Could not refresh').waitFor();

  await app.getButton('common.showMore').click();

  await expect(page.getByText('Water leak')).toBeVisible();
});
