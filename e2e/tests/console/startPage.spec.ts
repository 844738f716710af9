import { expect } from '@playwright/test';
import { signInToConsole } from '../../support/console';
import { createOfficial } from '../../support/staff';
import { test } from '../../support/test';

for (const [permission, expectedHeading] of [
  ['readHealth', 'Health updates'],
  ['manageStaff', 'Staff'],
  ['editCityData', 'Bins'],
]) {
  test(`an official with only ${permission} starts on ${expectedHeading}`, async ({ page, serverUrl }) => {
    const { username } = await createOfficial(serverUrl, { permissions: [permission] });

    await signInToConsole(page, serverUrl, username, '');

    await expect(page.getByRole('heading', { level: 1 })).toHaveText(expectedHeading);
  });
}

test('an empty complaint list tells an official that it holds only their own', async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'health_officer');

  await expect(page.getByText('You see only the complaints that are assigned to you.')).toBeVisible();
});
