import { signOut } from '@civic/contract';
import { createCitizen } from '../support/api';
import { defineAppScreenshots } from '../support/appScreenshots';
import {
  acknowledgeOpenAlerts,
  closeOpenAlerts,
  holdSosButton,
  pressSosButton,
  setCommandCentreOutage,
} from '../support/sos';

async function raiseAlert(app, type) {
  await holdSosButton(app);
  await app.getButton(`sos.types.${type}`).click();
}

function getPhaseTitle(app, phase) {
  return app.getByRole('heading', `sos.phases.${phase}.title`);
}

function getCancelButton(app) {
  const [labelPrefix] = app.t('sos.cancelFalseAlarm', { seconds: 0 }).split('(');
  return app.page.getByRole('button', { name: labelPrefix });
}

defineAppScreenshots('sos', async (app, capture) => {
  await app.launch({ user: await createCitizen(app.serverUrl) });
  await app.getButton('sos.buttonLabel').click();
  await capture('short-tap', app.getText('sos.holdExplanation'));
  await pressSosButton(app);
  await capture('holding', app.getText('sos.keepHolding'));
  await capture('picker', app.getText('sos.pickerTitle'));
  await app.page.mouse.up();

  await app.getButton('sos.types.dogBite').click();
  await capture('sent', getPhaseTitle(app, 'Sent'));
  await app.getButton('common.back').click();
  await capture('home-banner', app.getText('home.tellCity'));
  await app.getText('sos.phases.Sent.title').click();
  await acknowledgeOpenAlerts(app.serverUrl);
  await capture('acknowledged', getPhaseTitle(app, 'Acknowledged'));
  await closeOpenAlerts(app.serverUrl);
  await capture('closed', getPhaseTitle(app, 'Closed'));
});

defineAppScreenshots('sos-approximate', async (app, capture) => {
  await app.launch({ user: await createCitizen(app.serverUrl), settings: { location: 'approximate' } });
  await app.getText('sos.locationOffer.approximateMessage').scrollIntoViewIfNeeded();
  await capture('offer', app.getText('sos.locationOffer.approximateMessage'));
  await raiseAlert(app, 'dogBite');
  await capture('sent', app.getText('sos.approximateLocationAdvice'));
  await app.getButton('common.back').click();

  await raiseAlert(app, 'medical');
  await app.getText('sos.approximateLocationAdvice').waitFor();
  await app.getButton('common.back').click();
  await capture('two-banners', app.getText('home.tellCity'));
});

defineAppScreenshots('sos-no-location', async (app, capture) => {
  await setCommandCentreOutage(app.serverUrl, true);
  await app.launch({ user: await createCitizen(app.serverUrl), settings: { location: 'denied' } });
  await capture('offer', app.getText('sos.locationOffer.title'));
  await raiseAlert(app, 'womenSafety');
  await capture('sent-without-id', app.getText('sos.alertIdPending'));

  await getCancelButton(app).click();
  await capture('confirm-cancel', app.getText('sos.confirmCancel.title'));
  await app.changeSetting('network', 'offline');
  await app.getButton('sos.confirmCancel.confirm').click();
  await capture('cancel-pending', app.getText('sos.cancelPending'));
  await app.changeSetting('network', 'online');
  await capture('cancelled', getPhaseTitle(app, 'Cancelled'));
});

defineAppScreenshots('sos-unsent', async (app, capture) => {
  const { page, serverUrl } = app;
  const user = await createCitizen(serverUrl);
  await page.clock.install();
  await app.launch({ user, settings: { location: 'noSignal', lastKnownFix: 'old' } });
  const pendingRoute = new Promise((resolve) => page.route(`${serverUrl}/sos-alerts`, resolve, { times: 1 }));
  await raiseAlert(app, 'medical');
  await capture('locating', getPhaseTitle(app, 'locating'));
  await capture('sending', getPhaseTitle(app, 'sending'));

  await app.changeSetting('network', 'offline');
  await (await pendingRoute).abort();
  await page.clock.fastForward(6_000);
  await capture('retrying', getPhaseTitle(app, 'retrying'));
  await page.clock.fastForward('05:00');
  await capture('not-delivered', getPhaseTitle(app, 'notDelivered'));
  await app.getButton('sos.noLongerNeeded').click();
  await app.getButton('sos.confirmCancel.confirm').click();
  await capture('stopped', getPhaseTitle(app, 'stopped'));

  await app.launch({ user });
  await holdSosButton(app);
  await signOut(user.connection);
  await app.getButton('sos.types.crime').click();
  await capture('signed-out', getPhaseTitle(app, 'notDelivered'));
});

defineAppScreenshots('sos-late-cancellation', async (app, capture) => {
  const { page, serverUrl } = app;
  await app.launch({ user: await createCitizen(serverUrl) });
  // The server gets the alert, and the app no response.
  await page.route(`${serverUrl}/sos-alerts`, (route) => route.fetch().then(() => route.abort()));
  await raiseAlert(app, 'crime');
  await capture('unreachable', getPhaseTitle(app, 'retrying'));
  await app.changeSetting('network', 'offline');
  await page.unroute(`${serverUrl}/sos-alerts`);
  await acknowledgeOpenAlerts(serverUrl);
  await app.getButton('sos.stopTrying').click();
  await app.getButton('sos.confirmCancel.confirm').click();
  await app.getButton('common.back').click();
  await raiseAlert(app, 'medical');

  await app.changeSetting('network', 'online');
  await getPhaseTitle(app, 'Sent').waitFor();
  await app.getButton('sos.types.crime').scrollIntoViewIfNeeded();
  await capture('other-alert', app.getText('sos.cancellationStates.tooLate'));
  await app.getButton('sos.types.crime').click();
  await capture('too-late', app.getText('sos.cancelTooLate'));
  await app.getButton('common.back').click();
  await capture('banners', app.getText('home.tellCity'));
});

defineAppScreenshots('sos-no-config', async (app, capture) => {
  await app.launch({ user: await createCitizen(app.serverUrl), path: '/sos-picker', settings: { network: 'offline' } });
  await app.getButton('sos.types.dogBite').click();
  await capture('retrying', getPhaseTitle(app, 'retrying'));
});
