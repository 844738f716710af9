import express, { type Router } from 'express';
import helmet from 'helmet';
import path from 'node:path';

export function addConsoleRoutes(router: Router, consoleDirectory: string): void {
  router.get('/', (_request, response) => response.redirect('/console/'));
  // Asset file names contain a content hash.
  const assetOptions = { immutable: true, maxAge: '1y', fallthrough: false };
  router.use('/console/assets', express.static(path.join(consoleDirectory, 'assets'), assetOptions));
  // Cross-origin isolation gives this tab a process of its own, so its print window cannot pause the SOS alarm.
  router.use('/console/bin-labels', helmet.crossOriginEmbedderPolicy());
  router.get('/console{/*pagePath}', (_request, response) =>
    response.sendFile('index.html', { root: consoleDirectory }),
  );
}
