// A new browser context costs as much CPU time as a console test: it opens a window, starts a renderer process and
// compiles the scripts again. So a worker resets its page after a test, and replaces it only when a reset is not enough.
import { mock } from 'node:test';
import { isDeepStrictEqual } from 'node:util';

// `resetPage` does not undo a call of these methods.
const COMMON_METHODS = ['addInitScript', 'exposeBinding', 'exposeFunction', 'routeWebSocket', 'setExtraHTTPHeaders'];
const PAGE_METHODS = [...COMMON_METHODS, 'setViewportSize'];
const CONTEXT_METHODS = [...COMMON_METHODS, 'grantPermissions', 'newCDPSession', 'route', 'setGeolocation'];
const CLOCK_METHODS = ['fastForward', 'install', 'pauseAt', 'runFor', 'setFixedTime', 'setSystemTime'];

export function createSharedPage(browser) {
  let current;

  async function closeContext() {
    await current?.page.context().close();
    current = undefined;
  }

  return {
    closeContext,

    async acquirePage(contextOptions) {
      if (!isDeepStrictEqual(current?.contextOptions, contextOptions)) await closeContext();
      current ??= await openPage(browser, contextOptions);
      return current.page;
    },

    async releasePage(serverUrl) {
      const { page, contextOptions, irreversibleCalls } = current;
      const isReusable =
        !page.isClosed() &&
        page.context().pages().length === 1 &&
        page.url().startsWith(serverUrl) &&
        irreversibleCalls.every((calls) => calls.callCount() === 0);
      if (!page.isClosed()) await resetPage(page, serverUrl, contextOptions);
      if (!isReusable) await closeContext();
    },
  };
}

async function openPage(browser, contextOptions) {
  const context = await browser.newContext(contextOptions);
  const page = await context.newPage();
  await shrinkWindow(page);
  const irreversibleCalls = [
    ...recordCalls(page, PAGE_METHODS),
    ...recordCalls(context, CONTEXT_METHODS),
    ...recordCalls(context.clock, CLOCK_METHODS),
  ];
  return { page, contextOptions, irreversibleCalls };
}

/** The viewport keeps its size, and the compositor draws only the part of it that the window shows. */
async function shrinkWindow(page) {
  const session = await page.context().newCDPSession(page);
  const { windowId } = await session.send('Browser.getWindowForTarget');
  await session.send('Browser.setWindowBounds', { windowId, bounds: { width: 100, height: 100 } });
  await session.detach();
}

function recordCalls(object, methodNames) {
  return methodNames.map((methodName) => mock.method(object, methodName).mock);
}

async function resetPage(page, serverUrl, { colorScheme, reducedMotion, forcedColors }) {
  page.removeAllListeners();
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
