import { createCitizen } from '../support/api';
import { defineAppScreenshots } from '../support/appScreenshots';

const GARBAGE_CATEGORY = /Garbage not collected|చెత్త తీసుకెళ్లలేదు/;
const DESCRIPTION = 'The bin beside the park gate has not been emptied since Monday.';

defineAppScreenshots('report', async (app, capture) => {
  const user = await createCitizen(app.serverUrl);
  await app.launch({ user, path: '/report-issue', settings: { network: 'offline' } });
  await capture('categories-error', app.getText('reporting.categoriesFailed'));

  await app.launch({ user });
  await app.getButton('reporting.reportIssue').click();
  await capture('categories', app.page.getByRole('radio'));
  await app.page.getByRole('radio', { name: GARBAGE_CATEGORY }).click();
  await app.getButton('photos.camera').click();
  await capture('camera', app.getButton('camera.takePhoto'));
  await app.getButton('camera.takePhoto').click();
  await app.getField('reporting.descriptionLabel').fill(DESCRIPTION);
  await capture('filled', app.getButton('photos.remove', { position: 1 }));
  await app.getButton('reporting.submit').click();
  await capture('registered', app.getText('submission.registeredTitle'));
});

defineAppScreenshots('location', async (app, capture) => {
  const user = await createCitizen(app.serverUrl);
  async function openForm(settings) {
    await app.launch({ user, path: '/report-issue', settings });
    await app.page.getByRole('radio', { name: GARBAGE_CATEGORY }).click();
  }

  await openForm({ location: 'noSignal' });
  await capture('locating', app.getText('location.locatingTitle'));
  await openForm({ location: 'inaccurate', camera: 'blocked' });
  await app.getButton('photos.gallery').click();
  await app.getButton('photos.gallery').click();
  await capture('inaccurate', app.getButton('photos.remove', { position: 2 }));
  await app.getButton('photos.camera').click();
  await capture('camera-blocked', app.getText('camera.permissionTitle'));

  await openForm({ location: 'blocked' });
  await capture('blocked', app.getText('location.failures.blocked.title'));
  await app.getButton('location.placePin').click();
  await capture('picker', app.getText('location.pickerHint'));
  await app.getByRole('img', 'location.map').click({ position: { x: 90, y: 190 } });
  await capture('picker-pin', app.getButton('location.confirmPin'));
  await app.getButton('city.chooseArea').or(app.getButton('city.area')).click();
  await capture('picker-areas', app.getField('city.searchAreas'));
});

defineAppScreenshots('draft', async (app, capture) => {
  const { page, t } = app;
  await app.launch({ user: await createCitizen(app.serverUrl), path: '/report-issue' });
  await page.getByRole('radio', { name: GARBAGE_CATEGORY }).click();
  await app.getField('reporting.descriptionLabel').fill(DESCRIPTION);
  await app.getButton('photos.gallery').click();
  await app.getButton('photos.remove', { position: 1 }).waitFor();
  await page.reload();
  await capture('restored', app.getButton('common.change'));

  await app.changeSetting('network', 'offline');
  await app.getButton('reporting.submit').click();
  await capture('waiting', app.getButton('drafts.sendNow'));
  await app.getButton('drafts.delete').click();
  await capture('delete', app.getButton('drafts.confirmDelete'));
  await app.getButton('common.cancel').click();
  await app.getButton('common.backToHome').click();
  await app.getText('drafts.waiting').scrollIntoViewIfNeeded();
  await capture('home', app.getText('drafts.waiting'));
  await app.getByRole('tab', 'navigation.complaints').click();
  const draftCard = page.getByRole('button', { name: t('drafts.waiting') });
  await capture('list', draftCard);
  await draftCard.click();

  const refusal = { code: 'invalidInput', message: '', fields: { category: 'unknownCategory' } };
  const pendingRoute = new Promise((resolve) => page.route(`${app.serverUrl}/complaints`, resolve));
  await app.changeSetting('network', 'online');
  await capture('sending', page.getByRole('heading', { name: t('submission.sendingTitle') }));
  await (await pendingRoute).fulfill({ status: 400, json: { error: refusal } });
  await capture('refused', app.getText('submission.refusedTitle'));

  await app.getButton('drafts.edit').click();
  await app.getField('reporting.descriptionLabel').fill('The bin is overflowing.');
  await app.getButton('common.back').click();
  await capture('discard-changes', app.getButton('drafts.confirmDiscard'));
});
