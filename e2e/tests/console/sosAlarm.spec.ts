import { expect } from '@playwright/test';
import { openCityDialog } from '../../support/cityData';
import { signInToConsole } from '../../support/console';
import { abortRequests, injectRenderError, suspendRequests } from '../../support/consoleFaults';
import {
  acknowledgeOpenAlerts,
  ACTIVE_ALERTS_URL_PATTERN,
  blockAudio,
  createAlert,
  EVENTS_URL_PATTERN,
  getAlertDetails,
  openSosDesk,
} from '../../support/sos';
import { test } from '../../support/test';

const NEW_ALERT_SOUND = { seconds: 2, isRepeating: true };
const CONNECTION_LOST_SOUND = { seconds: 3, isRepeating: true };

/** Keeps the sources that the page has started and not stopped in `window.startedSources`. */
function trackAudioSources() {
  const { prototype } = AudioBufferSourceNode;
  const { start, stop } = prototype;
  window.startedSources = new Set();
  prototype.start = function () {
    window.startedSources.add(this);
    start.call(this);
  };
  prototype.stop = function () {
    window.startedSources.delete(this);
    stop.call(this);
  };
}

function listAudibleSounds(page) {
  return page.evaluate(() =>
    [...window.startedSources]
      .filter(({ context, buffer }) => context.state === 'running' && buffer.getChannelData(0).some(Boolean))
      .map(({ buffer, loop }) => ({ seconds: buffer.duration, isRepeating: loop })),
  );
}

function getConnectionBanner(page) {
  return page.getByText('SOS connection lost');
}

test.beforeEach(({ page }) => page.addInitScript(trackAudioSources));

test('leads from a banner on another page to the new alert', async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'operator', 'complaints');
  const alert = await createAlert(serverUrl);
  await expect(page.getByText('New SOS: dog bite in MVP Colony')).toBeVisible();

  await page.getByRole('link', { name: 'Open SOS desk' }).click();

  await expect(getAlertDetails(page)).toContainText(alert.alertId);
});

test('repeats the alarm on another page until somebody acknowledges', async ({ page, serverUrl }) => {
  await signInToConsole(page, serverUrl, 'admin', 'complaints');
  await createAlert(serverUrl);
  await expect.poll(() => listAudibleSounds(page)).toEqual([NEW_ALERT_SOUND]);

  await acknowledgeOpenAlerts(serverUrl);

  await expect.poll(() => listAudibleSounds(page)).toEqual([]);
});

test('keeps the banner usable above a tall dialog', async ({ page, serverUrl }) => {
  await page.setViewportSize({ width: 1024, height: 600 });
  const dialog = await openCityDialog(page, serverUrl, 'settings/areas', 'Add area');
  const alert = await createAlert(serverUrl);
  const deskLink = page.getByRole('link', { name: 'Open SOS desk' });

  const bannerBox = await deskLink.locator('..').boundingBox();
  await expect.poll(async () => (await dialog.boundingBox()).y).toBeGreaterThan(bannerBox.y + bannerBox.height);
  await deskLink.click();

  await expect(getAlertDetails(page)).toContainText(alert.alertId);
});

test('keeps the alarm when a page crashes', async ({ page, serverUrl }) => {
  await injectRenderError(page);
  await signInToConsole(page, serverUrl, 'operator');
  await page.getByText('This page stopped working').waitFor();

  await createAlert(serverUrl);

  await expect.poll(() => listAudibleSounds(page)).toEqual([NEW_ALERT_SOUND]);
});

test('sounds an alarm until a key is pressed if a crash removes the banners', async ({ page, serverUrl }) => {
  await openSosDesk(page, serverUrl);
  await page.evaluate(() => {
    const { toLowerCase } = String.prototype;
    String.prototype.toLowerCase = function () {
      if (String(this) === 'Dog bite') throw new Error('Injected render error in the banner');
      return toLowerCase.call(this);
    };
  });

  await createAlert(serverUrl);
  await expect(page.getByText('This page stopped working')).toBeVisible();
  await expect.poll(() => listAudibleSounds(page)).toEqual([CONNECTION_LOST_SOUND]);
  await page.keyboard.press('Shift');

  await expect.poll(() => listAudibleSounds(page)).toEqual([]);
});

test('plays the alarm once as a test', async ({ page, serverUrl }) => {
  await openSosDesk(page, serverUrl);

  await page.getByRole('button', { name: 'Test sound' }).click();

  await expect.poll(() => listAudibleSounds(page)).toEqual([{ ...NEW_ALERT_SOUND, isRepeating: false }]);
});

test('warns until the browser allows audio', async ({ page, serverUrl }) => {
  await blockAudio(page);
  await signInToConsole(page, serverUrl, 'operator', 'complaints');
  const warning = page.getByText('The browser is blocking sound');
  await warning.waitFor();

  await page.getByRole('button', { name: 'Turn on sound' }).click();

  await expect(warning).toBeHidden();
});

test('sounds a pending alarm once the browser allows audio', async ({ page, serverUrl }) => {
  await blockAudio(page);
  await createAlert(serverUrl);
  await signInToConsole(page, serverUrl, 'operator', 'complaints');

  await page.getByRole('button', { name: 'Turn on sound' }).click();

  await expect.poll(() => listAudibleSounds(page)).toEqual([NEW_ALERT_SOUND]);
});

for (const [name, urlPattern] of [
  ['event stream', EVENTS_URL_PATTERN],
  ['alert list', ACTIVE_ALERTS_URL_PATTERN],
]) {
  test(`raises its own alarm if the ${name} fails`, async ({ page, serverUrl }) => {
    await abortRequests(page, urlPattern);

    await signInToConsole(page, serverUrl, 'operator', 'complaints');

    await expect(getConnectionBanner(page)).toBeVisible();
    await expect.poll(() => listAudibleSounds(page)).toEqual([CONNECTION_LOST_SOUND]);
  });
}

test('treats 15 s without a heartbeat as a lost connection', async ({ page, serverUrl }) => {
  await page.clock.install();
  await suspendRequests(page, EVENTS_URL_PATTERN);
  const streamRequest = page.waitForRequest(EVENTS_URL_PATTERN);
  await signInToConsole(page, serverUrl, 'operator', 'sos');
  await streamRequest;

  await page.clock.fastForward(15_000);

  await expect(getConnectionBanner(page)).toBeVisible({ timeout: 5_000 });
});

test('never shows an empty list while the connection is lost', async ({ page, serverUrl }) => {
  await abortRequests(page, EVENTS_URL_PATTERN);

  await signInToConsole(page, serverUrl, 'operator', 'sos');

  await expect(page.getByRole('heading', { level: 2 })).toHaveText("Can't check for alerts");
});

test('reconnects after a proxy error and loads the alert that it missed', async ({ page, serverUrl }) => {
  await page.route(/\/staff\/sos-alerts/, (route) => route.fulfill({ status: 502 }));
  await signInToConsole(page, serverUrl, 'operator', 'sos');
  await expect(getConnectionBanner(page)).toBeVisible();
  const alert = await createAlert(serverUrl);

  await page.unrouteAll();

  await expect(getAlertDetails(page)).toContainText(alert.alertId);
  await expect(getConnectionBanner(page)).toBeHidden();
});

test('sounds an alarm on the sign-in page if the server ends the session', async ({ page, serverUrl }) => {
  await openSosDesk(page, serverUrl);

  await page.request.post(`${serverUrl}/auth/logout`);

  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect.poll(() => listAudibleSounds(page)).toEqual([CONNECTION_LOST_SOUND]);
});
