import { createCitizen, signInDemoUser } from '../support/api';
import { defineAppScreenshots } from '../support/appScreenshots';

defineAppScreenshots('complaints', async (app, capture) => {
  const { page, t } = app;
  await app.launch({ user: await signInDemoUser(app.serverUrl, 'citizen'), path: '/complaints' });
  await capture('list', app.getText('complaints.statuses.Closed'));

  await page
    .getByRole('button', { name: t('complaints.statuses.InProgress') })
    .first()
    .click();
  await capture('detail-open', page.getByRole('listitem'));
  await app.getButton('common.back').click();

  await page
    .getByRole('button', { name: t('complaints.statuses.Resolved') })
    .first()
    .click();
  await capture('detail-resolved', app.getText('complaints.after'));
  await app.getText('complaints.after').click();
  await capture('photo-viewer', app.getButton('photos.next'));
  await app.getButton('common.close').click();
  await app.getButton('reopening.action').click();
  await app.getByRole('radio', 'reopening.reasons.partlyDone').click();
  await capture('reopen', app.getButton('reopening.submit'));
  await app.getButton('common.close').click();
  await app.getButton('common.back').click();

  await app.changeSetting('network', 'offline');
  await capture('list-offline', page.getByRole('alert'));
});

defineAppScreenshots('complaint-list', async (app, capture) => {
  const user = await createCitizen(app.serverUrl);
  await app.launch({ user, path: '/complaints' });
  await capture('empty', app.getText('complaints.empty.all.title'));

  const pendingRoute = new Promise((resolve) => app.page.route(`${app.serverUrl}/complaints?*`, resolve));
  await app.launch({ user, path: '/complaints' });
  await capture('loading', app.getByRole('progressbar', 'common.loading'));
  await (await pendingRoute).abort();
  await capture('error', app.getText('complaints.listFailed'));
});
