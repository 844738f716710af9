import { createCitizen, reportIssue, resolveAsDemoOfficer, signInDemoUser } from '../support/api';
import { captureFirstLoad, captureRefresh, defineAppScreenshots } from '../support/appScreenshots';

defineAppScreenshots('following', async (app, capture) => {
  const { page, t } = app;
  await app.launch({ user: await createCitizen(app.serverUrl), path: '/complaints' });
  await app.getByRole('radio', 'complaints.filters.following').click();
  await capture('empty', app.getText('following.emptyTitle'));

  await app.launch({ user: await createCitizen(app.serverUrl), path: '/report-issue' });
  await page.getByRole('radio', { name: /Mosquitoes|దోమ/ }).click();
  await app.getField('reporting.descriptionLabel').fill('Mosquitoes are breeding in the empty plot.');
  await app.getText('following.meToo').scrollIntoViewIfNeeded();
  await capture('hint', app.getText('following.meToo'));
  await app.getText('following.meToo').click();
  await capture('sheet', app.getButton('following.confirm'));
  await app.changeSetting('network', 'offline');
  await app.getButton('following.confirm').click();
  await capture('sheet-offline', app.getText('errors.networkError'));
  await app.changeSetting('network', 'online');
  await app.getButton('following.confirm').click();
  await capture('detail', page.getByRole('listitem'));
  await app.getButton('following.stop').click();
  await capture('stop', app.getButton('following.stopConfirm'));

  await app.launch({
    user: await signInDemoUser(app.serverUrl, 'citizen'),
    path: '/complaints',
    settings: { notifications: 'allowed' },
  });
  await app.getByRole('radio', 'complaints.filters.following').click();
  await capture('list', app.getText('complaints.overdueBadge'));
  await captureRefresh(app, capture, 'list-refreshing');
  await page.getByRole('button', { name: t('complaints.overdueBadge') }).click();
  await capture('detail-overdue', page.getByRole('listitem'));
  await captureRefresh(app, capture, 'detail-refreshing');
});

defineAppScreenshots('notifications', async (app, capture) => {
  const { page, t, serverUrl } = app;
  const user = await createCitizen(serverUrl);
  await app.launch({ user, path: '/notifications', settings: { notifications: 'blocked' } });
  await capture('empty-blocked', app.getText('notifications.emptyTitle'));

  await resolveAsDemoOfficer(serverUrl, await reportIssue(user));
  await app.launch({ user });
  await capture('home', app.getButton('notifications.titleWithUnread'));
  await app.getButton('notifications.titleWithUnread').click();
  await capture('list', app.getText('notifications.unread'));
  await captureRefresh(app, capture);
  await page.getByRole('button', { name: t('complaints.statuses.Resolved') }).click();
  await capture('rating', app.getText('rating.workQuestion'));
  await app.changeSetting('network', 'offline');
  await app.getByRole('radio', 'rating.starCount', { count: 4 }).click();
  await capture('rating-failed', app.getText('rating.failed'));
  await app.changeSetting('network', 'online');
  await app.getButton('common.retry').click();
  await capture('rating-sent', app.getText('rating.thanks'));

  await app.launch({
    user: await signInDemoUser(serverUrl, 'supervisor'),
    path: '/(official)/notifications',
    settings: { notifications: 'allowed' },
  });
  const escalation = page.getByRole('button', { name: /Escalated|మీ దృష్టికి/ }).first();
  await escalation.click();
  await capture('escalated-task', app.getText('complaints.escalated'));
  await app.getText('complaints.escalated').scrollIntoViewIfNeeded();
  await capture('escalated-timeline', app.getText('complaints.escalated'));
  await app.getButton('common.back').click();
  await app.changeSetting('network', 'offline');
  await capture('supervisor-offline', escalation);

  await captureFirstLoad(app, capture, {
    user,
    path: '/notifications',
    settings: { notifications: 'allowed' },
    requestPattern: '/notifications?*',
    errorKey: 'notifications.failed',
  });
});
