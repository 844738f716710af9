import express, { type Express } from 'express';
import type { Dependencies } from './dependencies';
import { createAccountRoutes } from './features/accounts/routes';
import { createAirQualityRoutes } from './features/airQuality/routes';
import { createBinRoutes } from './features/bins/routes';
import { createCityRoutes } from './features/city/routes';
import { createComplaintRoutes } from './features/complaints/routes';
import { createContactRoutes } from './features/contacts/routes';
import { createDashboardRoutes } from './features/dashboard/routes';
import { createFeedRoutes } from './features/feed/routes';
import { createFollowingRoutes } from './features/following/routes';
import { createHealthRoutes } from './features/health/routes';
import { createNotificationRoutes } from './features/notifications/routes';
import { createPhotoRoutes } from './features/photos/routes';
import { createPoiRoutes } from './features/pois/routes';
import { createProbeRoutes } from './features/probes/routes';
import { createPushRoutes } from './features/push/routes';
import { createSosRoutes } from './features/sos/routes';
import { createStaffComplaintRoutes } from './features/staffComplaints/routes';
import { createTaxRoutes } from './features/tax/routes';
import { createToiletRoutes } from './features/toilets/routes';
import { serveConsole } from './http/consoleFiles';
import { createErrorHandler, rejectUnknownRoute } from './http/errorHandler';
import { logRequests } from './http/requestLog';
import { disableCaching, setSecurityHeaders } from './http/responseHeaders';

const MAX_JSON_BODY_BYTES = 100_000;

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.trustedProxyCount);
  app.use(logRequests(dependencies.logger));
  app.use(setSecurityHeaders(dependencies.cityConfig));
  app.use(serveConsole(dependencies.consoleDirectory));

  app.use(disableCaching);
  app.use(express.json({ limit: MAX_JSON_BODY_BYTES }));
  app.use(createProbeRoutes(dependencies));
  app.use(createSosRoutes(dependencies));
  app.use(createAccountRoutes(dependencies));
  app.use(createCityRoutes(dependencies));
  app.use(createPhotoRoutes(dependencies));
  app.use(createComplaintRoutes(dependencies));
  app.use(createFollowingRoutes(dependencies));
  app.use(createNotificationRoutes(dependencies));
  app.use(createPushRoutes(dependencies));
  app.use(createStaffComplaintRoutes(dependencies));
  app.use(createBinRoutes(dependencies));
  app.use(createFeedRoutes(dependencies));
  app.use(createTaxRoutes(dependencies));
  app.use(createHealthRoutes(dependencies));
  app.use(createPoiRoutes(dependencies));
  app.use(createAirQualityRoutes(dependencies));
  app.use(createToiletRoutes(dependencies));
  app.use(createDashboardRoutes(dependencies));
  app.use(createContactRoutes(dependencies));

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
