// A new browser context costs as much CPU time as a console test: it opens a window, starts a renderer process and
// compiles the scripts again. So a worker resets its page after a test, and replaces it only if a reset is not enough.
import { mock } from 'node:test';
import { isDeepStrictEqual } from 'node:util';

// `resetPage` does not undo a call of these methods.
const COMMON_METHODS = ['exposeBinding', 'exposeFunction', 'routeWebSocket', 'setExtraHTTPHeaders'];
const PAGE_METHODS = [...COMMON_METHODS, 'addLocatorHandler', 'setViewportSize'];
const CONTEXT_METHODS = [...COMMON_METHODS, 'addInitScript', 'grantPermissions', 'newCDPSession', 'route'];
const CLOCK_METHODS = ['fastForward', 'install', 'pauseAt', 'runFor', 'setFixedTime', 'setSystemTime'];

export function createSharedPage(browser) {
  let pageState;

  async function closeContext() {
    await pageState?.page.context().close();
    pageState = undefined;
  }

  return {
    closeContext,

    async acquirePage(contextOptions) {
      if (!isDeepStrictEqual(pageState?.contextOptions, contextOptions)) await closeContext();
      pageState ??= await openPage(browser, contextOptions);
      return pageState.page;
    },

    async releasePage(serverUrl) {
      const { page, irreversibleMethodSpies } = pageState;
      const isReusable =
        !page.isClosed() &&
        page.context().pages().length === 1 &&
        page.url().startsWith(serverUrl) &&
        irreversibleMethodSpies.every((spy) => spy.mock.callCount() === 0);
      // Also before closing, which would make a route handler that is still running fail the test.
      if (!page.isClosed()) await resetPage(pageState, serverUrl);
      if (!isReusable) await closeContext();
    },
  };
}

async function openPage(browser, contextOptions) {
  const context = await browser.newContext(contextOptions);
  const page = await context.newPage();
  await shrinkWindow(page);
  const irreversibleMethodSpies = [
    ...spyOnMethods(page, PAGE_METHODS),
    ...spyOnMethods(context, CONTEXT_METHODS),
    ...spyOnMethods(context.clock, CLOCK_METHODS),
  ];
  return { page, contextOptions, irreversibleMethodSpies, initScriptSpy: mock.method(page, 'addInitScript') };
}

/** The viewport keeps its size, and the compositor draws only the part of it that the window shows. */
async function shrinkWindow(page) {
  const session = await page.context().newCDPSession(page);
  const { windowId } = await session.send('Browser.getWindowForTarget');
  await session.send('Browser.setWindowBounds', { windowId, bounds: { width: 100, height: 100 } });
  await session.detach();
}

function spyOnMethods(object, methodNames) {
  return methodNames.map((methodName) => mock.method(object, methodName));
}

async function resetPage({ page, contextOptions, initScriptSpy }, serverUrl) {
  const { colorScheme, reducedMotion, forcedColors } = contextOptions;
  page.removeAllListeners();
  for (const { result } of initScriptSpy.mock.calls) await (await result).dispose();
  initScriptSpy.mock.resetCalls();
  await page.context().setOffline(false);
  // Unlike about:blank, a document of the same origin keeps the renderer process. Navigating comes before unrouting,
  // which would send the suspended requests.
  await page.goto(`${serverUrl}/healthz`);
  await Promise.all([
    page.unrouteAll({ behavior: 'ignoreErrors' }),
    page.context().clearCookies(),
    page.evaluate(() => [localStorage, sessionStorage].forEach((storage) => storage.clear())),
    page.emulateMedia({ colorScheme, reducedMotion, forcedColors, contrast: null, media: null }),
    page.mouse.move(-1, -1),
  ]);
}
