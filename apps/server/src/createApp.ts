import express, { type Express } from 'express';
import type { Dependencies } from './dependencies';
import { createAccountRoutes } from './features/accounts/routes';
import { createCityRoutes } from './features/city/routes';
import { createComplaintRoutes } from './features/complaints/routes';
import { createPhotoRoutes } from './features/photos/routes';
import { createProbeRoutes } from './features/probes/routes';
import { createStaffComplaintRoutes } from './features/staffComplaints/routes';
import { serveConsole } from './http/consoleFiles';
import { createErrorHandler, rejectUnknownRoute } from './http/errorHandler';
import { logRequests } from './http/requestLog';
import { disableCaching, setSecurityHeaders } from './http/responseHeaders';

const MAX_JSON_BODY_BYTES = 100_000;

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.use(logRequests(dependencies.logger));
  app.use(setSecurityHeaders(dependencies.cityConfig));
  app.use(serveConsole(dependencies.consoleDirectory));

  app.use(disableCaching);
  app.use(express.json({ limit: MAX_JSON_BODY_BYTES }));
  app.use(createProbeRoutes(dependencies));
  app.use(createAccountRoutes(dependencies));
  app.use(createCityRoutes(dependencies));
  app.use(createPhotoRoutes(dependencies));
  app.use(createComplaintRoutes(dependencies));
  app.use(createStaffComplaintRoutes(dependencies));

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
