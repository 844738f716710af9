import { randomInt } from 'node:crypto';
import { requestConsoleResetCode, submitConsoleReset } from '../support/accounts';
import { createCitizen, DEMO_PASSWORD, signInDemoUser } from '../support/api';
import { defineAppScreenshots } from '../support/appScreenshots';
import { saveScreenshot } from '../support/screenshots';
import { test } from '../support/test';

defineAppScreenshots('reset', async (app, capture) => {
  const { email } = await createCitizen(app.serverUrl);
  await app.launch({ path: '/sign-in' });
  await app.getField('accounts.identifier').fill(email);
  await capture('sign-in', app.getButton('accounts.forgotPassword'));

  await app.getButton('accounts.forgotPassword').click();
  await capture('forgot', app.getButton('passwordReset.sendCode'));

  await app.getButton('passwordReset.sendCode').click();
  await capture('code', app.getText('passwordReset.checkEmail'));

  await app.getField('passwordReset.code').fill('12345678');
  await app.getField('accounts.newPassword').fill(DEMO_PASSWORD);
  await app.getField('accounts.repeatPassword').fill(DEMO_PASSWORD);
  await app.getButton('passwordReset.saveAndSignIn').click();
  await capture('wrong-code', app.getText('fieldErrors.wrongResetCode'));
});

defineAppScreenshots('portal', async (app, capture) => {
  await app.launch({ path: '/sign-in' });
  await app.getField('accounts.identifier').fill(`portal_user${randomInt(100_000)}`);
  await app.getField('accounts.password').fill(DEMO_PASSWORD);
  await app.getButton('accounts.signIn').click();
  await capture('details', app.getButton('profile.skip'));

  await app.getButton('profile.skip').click();
  await app.getByRole('tab', 'navigation.profile').click();
  await capture('reminder', app.getText('profile.missingMobile'));

  await app.getByRole('tab', 'navigation.home').click();
  await app.getButton('home.sanitation').click();
  await capture('feed-without-area', app.getText('sanitation.noAreaTitle'));
});

defineAppScreenshots('profile', async (app, capture) => {
  await app.launch({ user: await createCitizen(app.serverUrl), path: '/profile' });
  await app.getButton('profile.signOut').scrollIntoViewIfNeeded();
  await capture('menu', app.getButton('profile.signOut'));

  await app.getButton('profile.changeEmail').click();
  await capture('change-email', app.getField('profile.newEmail'));
  await app.getButton('common.back').click();

  await app.getButton('profile.changePassword').click();
  await app.getField('profile.currentPassword').fill('incorrect');
  await app.getField('accounts.newPassword').fill(DEMO_PASSWORD);
  await app.getField('accounts.repeatPassword').fill(DEMO_PASSWORD);
  await app.getButton('common.save').click();
  await capture('change-password-error', app.getText('fieldErrors.wrongPassword'));
  await app.getButton('common.back').click();

  await app.getButton('privacy.title').click();
  await capture('privacy', app.getText('privacy.intro'));
  await app.getButton('common.back').click();

  await app.changeSetting('network', 'offline');
  await app.getButton('profile.edit').click();
  await app.getButton('common.save').click();
  await capture('edit-offline', app.getText('errors.networkError'));
  await app.changeSetting('network', 'online');
  await app.getButton('common.save').click();
  await capture('saved', app.getText('profile.detailsSaved'));

  await app.launch({ user: await signInDemoUser(app.serverUrl, 'officer'), path: '/official-profile' });
  await capture('official', app.getButton('profile.changePassword'));
});

defineAppScreenshots('deletion', async (app, capture) => {
  await app.launch({ user: await createCitizen(app.serverUrl), path: '/delete-account' });
  await capture('summary', app.getButton('accountDeletion.start'));

  await app.getButton('accountDeletion.start').click();
  await app.getField('accounts.password').fill(DEMO_PASSWORD);
  await capture('confirmation', app.getButton('accountDeletion.confirm'));

  await app.getButton('accountDeletion.confirm').click();
  await capture('done', app.getText('accountDeletion.done'));
});

test('console: password reset', async ({ page, serverUrl }) => {
  await page.goto(`${serverUrl}/console/`);
  await requestConsoleResetCode(page, 'officer@example.org');
  await submitConsoleReset(page, '12345678', DEMO_PASSWORD);
  await page.getByRole('alert').waitFor();
  await saveScreenshot(page, 'console/reset-password');

  await page.getByRole('button', { name: 'Get a new code' }).click();
  await saveScreenshot(page, 'console/forgot-password');
});
