import { createCitizen } from '../support/api';
import { captureFirstLoad, captureRefresh, defineAppScreenshots } from '../support/appScreenshots';

defineAppScreenshots('request', async (app, capture) => {
  await app.launch({
    user: await createCitizen(app.serverUrl),
    path: '/service-request',
    settings: { location: 'blocked' },
  });
  await app.getField('serviceRequest.descriptionLabel').fill('The lane behind the school is dark after 6 pm.');
  await app.page.getByRole('radio').first().click();
  await capture('form', app.getText('reporting.missing.location'));
});

defineAppScreenshots('bin', async (app, capture) => {
  const { page } = app;
  const user = await createCitizen(app.serverUrl);
  await app.launch({ user, path: '/scan-bin' });
  await capture('scanner', app.getText('bins.scanHint'));
  await page.getByRole('button', { name: 'Foreign code' }).click();
  await capture('unknown', app.getText('errors.binNotFound'));
  await app.getButton('bins.scanAgain').click();
  await app.getButton('bins.typeNumber').click();
  await app.getField('bins.numberLabel').fill('67 011');
  await capture('typed', app.getButton('bins.findBin'));
  await app.getButton('bins.findBin').click();
  await capture('form', app.getText('bins.cityBin'));
  await app.getButton('bins.submit').click();
  await app.getText('submission.registeredTitle').waitFor();

  await app.launch({ user, path: '/scan-bin', settings: { camera: 'denied' } });
  await capture('camera-denied', app.getText('camera.permissionTitle'));
  await app.getButton('bins.typeNumber').click();
  await app.getField('bins.numberLabel').fill('67-011');
  await app.getButton('bins.findBin').click();
  await capture('already-reported', app.getText('bins.reportedTitle'));

  await app.launch({ user, path: '/scan-bin', settings: { network: 'offline' } });
  await page.getByRole('button', { name: 'City bin' }).click();
  await capture('offline', app.getText('bins.uncheckedTitle'));
});

defineAppScreenshots('bin-pin', async (app, capture) => {
  const { page } = app;
  await app.launch({ user: await createCitizen(app.serverUrl), path: '/scan-bin', settings: { location: 'denied' } });
  await page.getByRole('button', { name: 'City bin' }).click();
  await capture('denied', app.getText('bins.cityBin'));
  await app.getButton('location.movePin').click();
  await app.getButton('location.zoomIn').click();
  await page.mouse.click(40, page.viewportSize().height / 2);
  await capture('too-far', app.getText('bins.pinTooFar', { distanceM: 100 }));
  await app.changeSetting('location', 'inaccurate');
  await app.getButton('location.useMyLocation').click();
  await app.getButton('location.confirmPin').click();
  await capture('inaccurate', app.getText('location.fromGps'));

  await app.getButton('bins.scanAgain').click();
  await app.changeSetting('location', 'allowed');
  await app.changeSetting('network', 'offline');
  await page.getByRole('button', { name: 'City bin' }).click();
  await capture('offline', app.getText('bins.uncheckedTitle'));
});

defineAppScreenshots('sanitation', async (app, capture) => {
  await app.launch({ user: await createCitizen(app.serverUrl, { areaId: 'bheemili' }), path: '/sanitation' });
  await capture('feed-empty', app.getText('sanitation.emptyTitle'));
  const user = await createCitizen(app.serverUrl);
  await captureFirstLoad(app, capture, {
    user,
    path: '/sanitation',
    requestPattern: '/sanitation-feed*',
    errorKey: 'sanitation.feedFailed',
  });
  await app.getButton('common.retry').click();
  await capture('feed', app.getButton('photos.photo', { position: 1, total: 1 }));
  await captureRefresh(app, capture, 'feed-refreshing');
  await app.changeSetting('network', 'offline');
  await capture('feed-offline', app.page.getByRole('alert'));
  await app.changeSetting('network', 'online');
  await app.getButton('sanitation.report').click();
  await capture('form', app.getText('reporting.missing.photo'));
  await app.getField('accounts.mobile').focus();
  await capture('form-end', app.getText('sanitation.wardNo'));
});
