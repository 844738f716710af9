import { DEMO_PASSWORD, signInDemoUser } from '../support/api';
import { defineAppScreenshots } from '../support/appScreenshots';

defineAppScreenshots('guest', async (app, capture) => {
  const { page, t } = app;
  await app.launch();
  await capture('welcome', app.getButton('accounts.signIn'));

  await app.getButton('accounts.signIn').click();
  await app.getField('accounts.identifier').fill('citizen');
  await app.getField('accounts.password').fill('incorrect');
  await app.getButton('accounts.signIn').click();
  await capture('sign-in-error', app.getText('errors.invalidCredentials'));

  await app.getButton('accounts.registerInstead').click();
  await app.getField('accounts.name').fill('Lakshmi Rao');
  await app.getField('accounts.mobile').fill('90000 00017');
  await page.getByRole('button', { name: t('city.chooseArea') }).click();
  await capture('area-picker', page.getByRole('radio'));
  await app.getField('city.searchAreas').fill('mvp');
  await page.getByRole('radio', { name: 'MVP Colony' }).click();
  await app.getField('accounts.email').fill('lakshmi@example.org');
  await app.getField('accounts.username').fill('citizen');
  await app.getField('accounts.password').fill(DEMO_PASSWORD);
  await app.getField('accounts.repeatPassword').fill(DEMO_PASSWORD);
  await app.getButton('accounts.createAccount').click();
  await capture('register-error', app.getText('fieldErrors.usernameTaken'));

  await app.launch({ path: '/unknown' });
  await capture('not-found', app.getText('navigation.notFoundTitle'));
});

defineAppScreenshots('account', async (app, capture) => {
  await app.launch({ user: await signInDemoUser(app.serverUrl, 'citizen') });
  await capture('home', app.getText('complaints.statuses.InProgress'));
  await app.getByRole('tab', 'navigation.profile').click();
  await capture('profile', app.getButton('profile.signOut'));
  await app.getButton('profile.signOut').click();
  await capture('sign-out', app.getButton('profile.confirmSignOut'));
});
