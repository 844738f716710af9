import { startTemporaryServer } from '@civic/server/temporaryServer';
import { test as baseTest } from '@playwright/test';
import express from 'express';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../apps/preview/dist', import.meta.url));

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its first parameter's pattern. */

/** The tests of one worker share a server with the demo data, so each test creates the records that it changes. */
export const test = baseTest.extend({
  serverUrl: [
    async ({}, use) => {
      const server = await startTemporaryServer();
      await use(server.url);
      await server.stop();
    },
    { scope: 'worker' },
  ],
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
