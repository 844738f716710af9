import { createAppDriver } from './app';
import { simulateFontScale } from './appLargeText';
import { saveScreenshot } from './screenshots';
import { test } from './test';

const VARIANTS = [
  { name: 'en-light-390', language: 'en', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { name: 'te-dark-390', language: 'te', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  { name: 'en-light-320', language: 'en', colorScheme: 'light', viewport: { width: 320, height: 568 } },
  { name: 'te-dark-320', language: 'te', colorScheme: 'dark', viewport: { width: 320, height: 568 } },
  { name: 'en-large-text', language: 'en', colorScheme: 'light', viewport: { width: 360, height: 780 }, fontScale: 2 },
];

/** Runs `script(app, capture)` in each variant. `capture(name, locator)` waits for `locator`, then saves the screen. */
export function defineAppScreenshots(groupName, script) {
  for (const { name: variantName, language, colorScheme, viewport, fontScale } of VARIANTS) {
    test.describe(variantName, () => {
      test.use({ colorScheme, viewport, deviceScaleFactor: 2 });
      test(groupName, async ({ page, previewUrl, serverUrl }) => {
        if (fontScale) await simulateFontScale(page, previewUrl, fontScale);
        await script(createAppDriver({ page, previewUrl, serverUrl, language }), async (name, locator) => {
          await locator.first().waitFor();
          await waitForPhotos(page);
          await saveScreenshot(page, `app/${variantName}/${groupName}-${name}`);
        });
      });
    });
  }
}

/** Captures the first load of `path` while the request that matches `requestPattern` is pending, then its failure. */
export async function captureFirstLoad(app, capture, { requestPattern, errorKey, ...launchOptions }) {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await app.page.route(app.serverUrl + requestPattern, (route) => failure.then(() => route.abort()));
  await app.launch(launchOptions);
  await capture('loading', app.getByRole('progressbar', 'common.loading'));
  failRequests();
  await capture('error', app.getText(errorKey));
  await app.page.unroute(app.serverUrl + requestPattern);
}

/** Pulls the visible screen, and captures it while its requests are pending. Resolves when the refresh has ended. */
export async function captureRefresh(app, capture, name = 'refreshing') {
  const indicator = app.page.getByRole('progressbar', { name: 'Refreshing' });
  // Photos stay available, because the capture waits for them.
  const isDataRequest = ({ origin, pathname }) => origin === app.serverUrl && !pathname.startsWith('/photos/');
  let sendRequests;
  const release = new Promise((resolve) => (sendRequests = resolve));
  await app.page.route(isDataRequest, (route) => release.then(() => route.fallback()));
  await app.pullToRefresh();
  await capture(name, indicator);
  sendRequests();
  await indicator.waitFor({ state: 'detached' });
  await app.page.unroute(isDataRequest);
}

export function replaceResponse(app, requestPattern, json) {
  return app.page.route(app.serverUrl + requestPattern, (route) => route.fulfill({ json }));
}

/** A photo's <img> appears only after its authorised download, which is over when the page has stopped changing. */
function waitForPhotos(page) {
  return page.evaluate(
    (idleTimeMs) =>
      new Promise((resolve) => {
        let timer = setTimeout(resolve, idleTimeMs);
        new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, idleTimeMs);
        }).observe(document.body, { childList: true, subtree: true });
      }),
    400,
  );
}
