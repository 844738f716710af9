import { createCitizen, signInDemoUser } from '../support/api';
import { captureFirstLoad, captureRefresh, defineAppScreenshots } from '../support/appScreenshots';

defineAppScreenshots('health-form', async (app, capture) => {
  const { page, t } = app;
  await app.launch({ user: await createCitizen(app.serverUrl), path: '/health-update' });
  await capture('empty', app.getText('health.emptyTitle'));

  await app.getButton('health.add').click();
  await capture('blank', app.getField('health.age'));
  await app.getButton('health.save').click();
  await capture('errors', app.getText('fieldErrors.invalidAge'));
  await app.getField('health.age').fill('64');
  await page.getByRole('button', { name: t('health.quarantineStart') }).click();
  await page.getByRole('radio').nth(2).click();
  await app.getByRole('checkbox', 'health.symptoms.fever').click();
  await app.getByRole('checkbox', 'health.symptoms.breathlessness').click();
  await capture('breathless', app.getText('health.breathlessTitle'));
  await page.reload();
  await capture('restored', app.getText('reporting.restored'));

  await app.changeSetting('network', 'offline');
  await app.getButton('health.save').click();
  await capture('waiting', app.getButton('drafts.sendNow'));

  const refusal = { code: 'invalidInput', message: '', fields: { quarantineStart: 'invalidDate' } };
  await page.route(`${app.serverUrl}/health-updates`, (route) =>
    route.request().method() === 'POST' ? route.fulfill({ status: 400, json: { error: refusal } }) : route.continue(),
  );
  await app.changeSetting('network', 'online');
  await capture('refused', app.getText('drafts.refused'));
});

defineAppScreenshots('health-history', async (app, capture) => {
  const user = await signInDemoUser(app.serverUrl, 'citizen');
  await app.launch({ user, path: '/health-update' });
  await capture('list', app.getText('health.latest'));
  await captureRefresh(app, capture);
  await app.changeSetting('network', 'offline');
  await capture('offline', app.page.getByRole('alert'));

  await captureFirstLoad(app, capture, {
    user,
    path: '/health-update',
    requestPattern: '/health-updates',
    errorKey: 'health.loadFailed',
  });
});
