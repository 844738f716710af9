import { startTemporaryServer } from '@civic/server/temporaryServer';
import { test as baseTest } from '@playwright/test';
import express from 'express';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createSharedPage } from './sharedPage';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../apps/preview/dist', import.meta.url));

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its first parameter's pattern. */

/** Each worker has its own server and page. Each test starts with only the demo data, and with no cookie or route. */
export const test = baseTest.extend({
  temporaryServer: [
    async ({}, use) => {
      const server = await startTemporaryServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  serverUrl: async ({ temporaryServer }, use) => {
    await temporaryServer.resetData();
    await use(temporaryServer.url);
  },
  sharedPage: [
    async ({ browser }, use) => {
      const sharedPage = createSharedPage(browser);
      await use(sharedPage);
      await sharedPage.closeContext();
    },
    { scope: 'worker' },
  ],
  // A test sets any other option of its context through `contextOptions`.
  page: async (
    { sharedPage, serverUrl, contextOptions, viewport, deviceScaleFactor, colorScheme, reducedMotion, forcedColors },
    use,
  ) => {
    const displayOptions = { viewport, deviceScaleFactor, colorScheme, reducedMotion, forcedColors };
    await use(await sharedPage.acquirePage({ ...contextOptions, ...displayOptions }));
    await sharedPage.releasePage(serverUrl);
  },
  context: ({ page }, use) => use(page.context()),
  previewUrl: [
    async ({}, use) => {
      const server = express()
        .use(express.static(PREVIEW_DIRECTORY))
        .use((_request, response) => response.sendFile('index.html', { root: PREVIEW_DIRECTORY }))
        .listen(0, '127.0.0.1');
      await once(server, 'listening');
      await use(`http://127.0.0.1:${server.address().port}`);
      server.close();
    },
    { scope: 'worker' },
  ],
});
