import { expect } from '@playwright/test';
import { test } from '../support/test';

const CONTEXT_OPTIONS = { viewport: { width: 1440, height: 900 }, colorScheme: 'light' };

/** Runs in the page. */
async function readPageState() {
  return {
    cookie: document.cookie,
    storedItemCount: localStorage.length,
    hasRunInitScript: 'hasRunInitScript' in window,
    hasFixedTime: Date.now() === 0,
    isDark: matchMedia('(prefers-color-scheme: dark)').matches,
    readinessStatus: (await fetch('/readyz')).status,
    widthPx: innerWidth,
  };
}

for (const [name, changePage] of Object.entries({
  cookie: (page) => page.evaluate(() => (document.cookie = 'name=value')),
  storage: (page) => page.evaluate(() => localStorage.setItem('name', 'value')),
  'init script': (page) => page.addInitScript(() => (window.hasRunInitScript = true)),
  clock: (page) => page.clock.setFixedTime(0),
  'colour scheme': (page) => page.emulateMedia({ colorScheme: 'dark' }),
  route: (page) => page.route('**/readyz', (route) => route.fulfill({ status: 502 })),
  viewport: (page) => page.setViewportSize({ width: 1024, height: 768 }),
})) {
  test(`a test does not inherit the previous test's ${name}`, async ({ sharedPage, serverUrl }) => {
    const page = await sharedPage.acquirePage(CONTEXT_OPTIONS);
    await page.goto(`${serverUrl}/healthz`);
    const expectedState = await page.evaluate(readPageState);
    await changePage(page);

    await sharedPage.releasePage(serverUrl);

    const nextPage = await sharedPage.acquirePage(CONTEXT_OPTIONS);
    await nextPage.goto(`${serverUrl}/healthz`);
    expect(await nextPage.evaluate(readPageState)).toEqual(expectedState);
  });
}
