import { listOfficials } from '@civic/contract';
import { expect } from '@playwright/test';
import { signInDemoUser } from '../../support/api';
import { overrideResponseFields } from '../../support/consoleFaults';
import { OFFICIALS_URL_PATTERN, openStaffPage } from '../../support/staff';
import { test } from '../../support/test';

test('warns that nobody hears an SOS while no operator has accepted their invitation', async ({ page, serverUrl }) => {
  const { items } = await listOfficials((await signInDemoUser(serverUrl, 'admin')).connection);
  for (const official of items) if (official.permissions.includes('handleSos')) official.state = 'invited';
  await overrideResponseFields(page, OFFICIALS_URL_PATTERN, { items });

  await openStaffPage(page, serverUrl);

  await expect(page.getByText('No active official has “Answer SOS”')).toBeVisible();
  await expect(page.getByText('No active official has “Assign complaints”')).toBeHidden();
});
