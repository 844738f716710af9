import { createCitizen, reportIssue, resolveAsDemoOfficer, signInDemoUser } from '../support/api';
import { captureFirstLoad, captureRefresh, defineAppScreenshots, replaceResponse } from '../support/appScreenshots';

/** Far from the fake GPS position, so that no other screenshot's form offers these complaints as similar. */
const DWARAKA_NAGAR = { lat: 17.7268, lng: 83.3069 };

defineAppScreenshots('complaints', async (app, capture) => {
  const { page, t } = app;
  await app.launch({ user: await signInDemoUser(app.serverUrl, 'citizen'), path: '/complaints' });
  await capture('list', app.getText('complaints.statuses.InProgress'));
  await captureRefresh(app, capture, 'list-refreshing');

  await page
    .getByRole('button', { name: t('complaints.statuses.InProgress') })
    .first()
    .click();
  await capture('detail-open', page.getByRole('listitem'));
  await captureRefresh(app, capture, 'detail-refreshing');
  await app.getText('location.schematicCredit').evaluate((element) => element.scrollIntoView());
  await capture('detail-end', page.getByRole('listitem'));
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
  await page
    .getByRole('button', { name: t('complaints.statuses.Closed') })
    .first()
    .click();
  await capture('detail-offline', app.getText('complaints.timelineFailed'));

  await page.route(`${app.serverUrl}/photos/**`, (route) => route.abort());
  await app.changeSetting('network', 'online');
  await page.reload();
  await capture('photos-unavailable', app.getText('complaints.after'));
});

defineAppScreenshots('reopening', async (app, capture) => {
  const user = await createCitizen(app.serverUrl);
  const complaint = await reportIssue(user, DWARAKA_NAGAR);
  await resolveAsDemoOfficer(app.serverUrl, complaint);
  await app.launch({ user, path: `/complaint/${complaint.id}` });
  await app.getButton('reopening.action').click();
  await app.getByRole('radio', 'reopening.reasons.nobodyCame').click();
  await app.getButton('reopening.submit').click();
  await capture('done', app.getText('complaints.statuses.Reopened'));

  await resolveAsDemoOfficer(app.serverUrl, complaint);
  await app.launch({ user, path: `/complaint/${complaint.id}` });
  await app.getButton('reopening.action').click();
  await capture('last-chance', app.getText('reopening.lastChance'));
});

defineAppScreenshots('complaint-list', async (app, capture) => {
  const user = await createCitizen(app.serverUrl);
  await app.launch({ user, path: '/complaints' });
  await capture('empty', app.getText('complaints.empty.all.title'));

  await captureFirstLoad(app, capture, {
    user,
    path: '/complaints',
    requestPattern: '/complaints?*',
    errorKey: 'complaints.listFailed',
  });

  const complaint = await reportIssue(user, DWARAKA_NAGAR);
  await replaceResponse(app, '/complaints?filter=all', { items: [complaint], nextCursor: complaint.id });
  const nextPageRoute = new Promise((resolve) => app.page.route(/cursor=/, resolve));
  await app.getButton('common.retry').click();
  await nextPageRoute;
  await capture('loading-more', app.getByRole('progressbar', 'common.loading'));
  await (await nextPageRoute).abort();
  await capture('loading-more-failed', app.getButton('common.showMore'));
});

defineAppScreenshots('complaint-detail', async (app, capture) => {
  const user = await createCitizen(app.serverUrl);
  const complaint = await reportIssue(user, DWARAKA_NAGAR);
  const { id } = complaint;
  await captureFirstLoad(app, capture, {
    user,
    path: `/complaint/${id}`,
    requestPattern: `/complaints{?*,/${id}}`,
    errorKey: 'complaints.detailFailed',
  });

  await replaceResponse(app, `/complaints/${id}`, { ...complaint, complaintId: null, forwardState: 'pending' });
  await app.launch({ user, path: `/submission/${id}` });
  await capture('id-pending', app.getText('submission.receivedTitle'));
  await captureRefresh(app, capture, 'id-pending-refreshing');
});
