import { signInToConsole } from '../../../support/console';
import { abortRequests } from '../../../support/consoleFaults';

async function openNotifications(page, serverUrl, username, expectedText) {
  await signInToConsole(page, serverUrl, username);
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await page.getByText(expectedText).first().waitFor();
}

export const NOTIFICATION_STATES = {
  notifications: (page, serverUrl) => openNotifications(page, serverUrl, 'supervisor', /^Escalated: /),
  'notifications-empty': (page, serverUrl) =>
    openNotifications(page, serverUrl, 'health_officer', 'No notifications yet'),
  'notifications-error': async (page, serverUrl) => {
    await abortRequests(page, /\/notifications\?/);
    await openNotifications(page, serverUrl, 'supervisor', "Can't load notifications");
  },
};
