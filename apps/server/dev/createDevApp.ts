import cors from 'cors';
import express, { type Express } from 'express';
import { createApp } from '../src/createApp';
import { createErrorHandler } from '../src/http/errorHandler';
import { parseRequest } from '../src/http/parseRequest';
import { sendJson } from '../src/http/sendJson';
import type { DevDependencies } from './devDependencies';
import { outagesSchema } from './fakes/outages';

/** Wraps the production app with the controls of the fakes, and with CORS for the browser preview. */
export function createDevApp(dependencies: DevDependencies): Express {
  const app = express();
  app.use(cors({ origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/ }));

  app.put('/dev/outages', express.json(), (request, response) => {
    Object.assign(dependencies.outages, parseRequest(outagesSchema, request.body));
    sendJson(response, outagesSchema, dependencies.outages);
  });

  app.get('/dev/mail', (_request, response) => {
    response.json({ items: dependencies.mailer.sentMessages, nextCursor: null });
  });

  app.get('/dev/push', (_request, response) => {
    response.json({ items: dependencies.pushService.sentMessages, nextCursor: null });
  });

  app.use(createApp(dependencies));
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
