import { createCitizen, signInDemoUser } from '../support/api';
import { defineAppScreenshots } from '../support/appScreenshots';

/** A new installation. The system's dialog, which the preview does not draw, is never answered. */
const settings = { camera: 'notAsked', location: 'notAsked', notifications: 'notAsked', permissionAnswer: 'pending' };

defineAppScreenshots('not-asked', async (app, capture) => {
  const user = await createCitizen(app.serverUrl);
  for (const [name, path, textKey] of [
    ['home', '/', 'sos.locationOffer.requestPermission'],
    ['sos-picker', '/sos-picker', 'sos.noLocation'],
    ['air-quality', '/air-quality', 'location.failures.notAsked.action'],
    ['toilets', '/toilets', 'location.failures.notAsked.action'],
    ['notifications', '/notifications', 'notifications.emptyTitle'],
  ]) {
    await app.launch({ user, path, settings });
    await app.getText(textKey).scrollIntoViewIfNeeded();
    await capture(name, app.getText(textKey));
  }
});

defineAppScreenshots('asking', async (app, capture) => {
  const { page } = app;
  const user = await createCitizen(app.serverUrl);
  const locationTitle = app.getText('location.failures.notAsked.title');
  for (const formName of ['report-sanitation', 'service-request', 'report-issue']) {
    await app.launch({ user, path: `/${formName}`, settings });
    await capture(formName, page.getByRole('radio').or(app.getButton('common.change')));
  }
  await page.getByRole('radio').first().click();
  await locationTitle.scrollIntoViewIfNeeded();
  await capture('location-field', locationTitle);
  await app.getButton('photos.camera').click();
  await capture('camera', app.getText('camera.photoPurpose'));

  await app.launch({ user, path: '/scan-bin', settings });
  await capture('scan-bin', app.getText('camera.scanPurpose'));
  await app.changeSetting('camera', 'allowed');
  await page.getByRole('button', { name: 'City bin' }).click();
  await capture('bin-form', app.getText('bins.cityBin'));

  await app.launch({ user, path: '/nearby', settings });
  await capture('nearby', page.getByRole('button', { name: app.t('nearby.nearest') }));

  await app.launch({ user: await signInDemoUser(app.serverUrl, 'officer'), settings });
  await app.getButton('tasks.sortOrders.due').click();
  await capture('nearest-tasks', app.getText('tasks.locationPurpose'));
  await app.getButton('tasks.actions.InProgress').first().click();
  await app.getButton('photos.camera').click();
  await capture('task-camera', app.getText('camera.photoPurpose'));
});
