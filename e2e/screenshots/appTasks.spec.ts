import { signInDemoUser } from '../support/api';
import { captureFirstLoad, captureRefresh, defineAppScreenshots } from '../support/appScreenshots';

const NOT_FOUND_RESPONSE = { status: 404, json: { error: { code: 'notFound', message: '' } } };

defineAppScreenshots('tasks', async (app, capture) => {
  const { page, t } = app;
  await app.launch({ user: await signInDemoUser(app.serverUrl, 'operator') });
  await capture('empty', app.getText('tasks.empty.open.title'));
  await app.getByRole('radio', 'tasks.done').click();
  await capture('done-empty', app.getText('tasks.empty.done.title'));

  const user = await signInDemoUser(app.serverUrl, 'officer');
  await captureFirstLoad(app, capture, { user, requestPattern: '/staff/tasks?*', errorKey: 'tasks.failed' });

  await app.launch({ user });
  await capture('open', app.getButton('tasks.actions.InProgress'));
  await captureRefresh(app, capture);
  await app.getButton('tasks.sortOrders.due').click();
  await capture('nearest', app.getButton('tasks.actions.InProgress'));
  await page.getByRole('button', { name: t('bins.name', { binId: '18-014' }) }).click();
  await capture('detail', page.getByRole('listitem'));
  await captureRefresh(app, capture, 'detail-refreshing');

  await page.getByRole('listitem').first().scrollIntoViewIfNeeded();
  await capture('detail-end', app.getButton('common.call'));

  await app.changeSetting('network', 'offline');
  await app.getButton('tasks.actions.Resolved').click();
  await app.getField('tasks.remark').waitFor();
  await app.getButton('tasks.actions.Resolved').click();
  await capture('remark-missing', page.getByRole('alert'));
  await app.getField('tasks.remark').fill('Bin emptied and the area around it swept.');
  await capture('resolve', app.getText('tasks.outcome'));
  await app.getButton('tasks.actions.Resolved').click();
  await app.getText('drafts.waiting').scrollIntoViewIfNeeded();
  await capture('detail-waiting', app.getText('drafts.waiting'));
  await app.getButton('common.back').click();
  await capture('unsent-updates', app.getByRole('radio', 'tasks.done'));
  await app.getByRole('radio', 'tasks.done').click();
  await capture('done', app.getText('drafts.waiting'));

  await page.route(/\/status$/, (route) => route.fulfill(NOT_FOUND_RESPONSE));
  await app.changeSetting('network', 'online');
  await capture('conflict', app.getText('tasks.conflicts.reassigned'));

  await page.route(`${app.serverUrl}/photos/**`, (route) => route.abort());
  await app.launch({ user, settings: { notifications: 'allowed' } });
  await capture('photos-unavailable', app.getButton('tasks.actions.InProgress'));
  await page.unroute(`${app.serverUrl}/photos/**`);

  await app.launch({ user, settings: { location: 'blocked', notifications: 'allowed' } });
  await app.getButton('tasks.sortOrders.due').click();
  await capture('location-blocked', app.getText('location.failures.blocked.title'));
  await app.getButton('tasks.actions.InProgress').first().click();
  await capture('start', app.getField('tasks.remark'));
  await app.getButton('common.back').click();

  // The server's list still has the task, and would restore it.
  await page.route(`${app.serverUrl}/staff/tasks?*`, (route) => route.abort());
  await page.route(`${app.serverUrl}/staff/complaints/*`, (route) => route.fulfill(NOT_FOUND_RESPONSE));
  await page.getByRole('button', { name: t('bins.name', { binId: '18-014' }) }).click();
  await capture('reassigned', app.getText('tasks.notAssigned'));
});
