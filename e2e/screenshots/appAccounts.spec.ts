import { signOut } from '@civic/contract';
import { createCitizen, DEMO_PASSWORD, signInDemoUser } from '../support/api';
import { captureFirstLoad, captureRefresh, defineAppScreenshots } from '../support/appScreenshots';

defineAppScreenshots('guest', async (app, capture) => {
  const { page, t } = app;
  await app.launch();
  await capture('welcome', app.getButton('accounts.signIn'));

  await app.getButton('accounts.signIn').click();
  await app.getField('accounts.identifier').fill('citizen');
  await app.getField('accounts.password').fill('incorrect');
  const pendingRoute = new Promise((resolve) => page.route(`${app.serverUrl}/auth/login`, resolve, { times: 1 }));
  await app.getButton('accounts.signIn').click();
  await capture('signing-in', page.locator('[aria-busy=true]'));
  await (await pendingRoute).continue();
  await capture('sign-in-error', app.getText('errors.invalidCredentials'));

  await app.getButton('accounts.registerInstead').click();
  await capture('register', app.getField('accounts.name'));
  await app.getButton('accounts.createAccount').click();
  await capture('register-invalid', page.getByRole('alert'));
  await app.getField('accounts.name').fill('Lakshmi Rao');
  await app.getField('accounts.mobile').fill('90000 00017');
  await page.getByRole('button', { name: t('city.chooseArea') }).click();
  await capture('area-picker', page.getByRole('radio'));
  await app.getField('city.searchAreas').fill('Hyderabad');
  await capture('area-no-match', app.getText('city.noAreaTitle'));
  await app.getField('city.searchAreas').fill('mvp');
  await page.getByRole('radio', { name: 'MVP Colony' }).click();
  await app.getField('accounts.email').fill('lakshmi@example.org');
  await app.getField('accounts.username').fill('citizen');
  await app.getField('accounts.password').fill(DEMO_PASSWORD);
  await app.getField('accounts.repeatPassword').fill(DEMO_PASSWORD);
  await app.getButton('accounts.createAccount').click();
  await capture('register-error', app.getText('fieldErrors.usernameTaken'));

  await app.launch({ path: '/register', settings: { network: 'offline' } });
  await page.getByRole('button', { name: t('city.chooseArea') }).click();
  await capture('area-error', app.getText('city.areasFailed'));

  await app.launch({ path: '/unknown' });
  await capture('not-found', app.getText('navigation.notFoundTitle'));
});

defineAppScreenshots('account', async (app, capture) => {
  await app.launch({ user: await signInDemoUser(app.serverUrl, 'citizen') });
  await capture('home', app.getText('complaints.statuses.InProgress'));
  await captureRefresh(app, capture, 'home-refreshing');
  await app.getButton('home.healthUpdate').scrollIntoViewIfNeeded();
  await capture('home-end', app.getButton('home.healthUpdate'));
  await app.changeSetting('network', 'offline');
  await app.page.getByRole('alert').scrollIntoViewIfNeeded();
  await capture('home-offline', app.page.getByRole('alert'));
  await app.changeSetting('network', 'online');
  await app.getByRole('tab', 'navigation.profile').click();
  await capture('profile', app.getButton('profile.signOut'));
  await captureRefresh(app, capture, 'profile-refreshing');
  await app.getButton('profile.signOut').click();
  await capture('sign-out', app.getButton('profile.confirmSignOut'));
});

defineAppScreenshots('home', async (app, capture) => {
  const user = await signInDemoUser(app.serverUrl, 'citizen');
  await captureFirstLoad(app, capture, { user, requestPattern: '/**', errorKey: 'home.loadFailed' });
  await app.changeSetting('network', 'offline');
  await capture('offline-uncached', app.getText('home.offline'));

  await app.launch({ user, path: '/complaints' });
  const resolvedCard = app.page.getByRole('button', { name: app.t('complaints.statuses.Resolved') }).first();
  await resolvedCard.waitFor();
  // A resolved complaint's screen calls this method while it renders.
  await app.page.evaluate(() => delete Array.prototype.findLast);
  await resolvedCard.click();
  await capture('crash', app.getText('navigation.crashTitle'));
});

defineAppScreenshots('revoked', async (app, capture) => {
  const user = await createCitizen(app.serverUrl);
  await app.launch({ user, path: '/scan-bin', settings: { network: 'offline' } });
  await app.page.getByRole('button', { name: 'City bin' }).click();
  await app.getButton('bins.submit').click();
  await app.getButton('common.backToHome').click();
  await app.getByRole('tab', 'navigation.profile').click();
  await app.getButton('profile.signOut').click();
  await capture('sign-out-warning', app.getText('profile.unsentWarning', { count: 1 }));
  await app.getButton('common.cancel').click();

  await signOut(user.connection);
  await app.changeSetting('network', 'online');
  await capture('welcome', app.getText('drafts.retained'));
  await app.getButton('drafts.delete').click();
  await capture('delete-retained', app.getText('drafts.deleteRetainedMessage'));
});
