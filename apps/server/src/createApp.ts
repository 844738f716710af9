import express, { type Express } from 'express';
import type { Dependencies } from './dependencies';
import { addAccountRoutes } from './features/accounts/routes';
import { addAirQualityRoutes } from './features/airQuality/routes';
import { addAuditRoutes } from './features/audit/routes';
import { addBinRoutes } from './features/bins/routes';
import { addCityRoutes } from './features/city/routes';
import { addCityDataRoutes } from './features/cityData/routes';
import { addComplaintRoutes } from './features/complaints/routes';
import { addContactRoutes } from './features/contacts/routes';
import { addDashboardRoutes } from './features/dashboard/routes';
import { addFeedRoutes } from './features/feed/routes';
import { addFollowingRoutes } from './features/following/routes';
import { addHealthRoutes } from './features/health/routes';
import { addImportRoutes } from './features/imports/routes';
import { addNotificationRoutes } from './features/notifications/routes';
import { addOfficialRoutes } from './features/officials/routes';
import { addOverviewRoutes } from './features/overview/routes';
import { addPhotoRoutes } from './features/photos/routes';
import { addPoiRoutes } from './features/pois/routes';
import { addProbeRoutes } from './features/probes/routes';
import { addPushRoutes } from './features/push/routes';
import { addSosRoutes } from './features/sos/routes';
import { addStaffComplaintRoutes } from './features/staffComplaints/routes';
import { addSystemStatusRoutes } from './features/systemStatus/routes';
import { addTaxRoutes } from './features/tax/routes';
import { addToiletRoutes } from './features/toilets/routes';
import { addWardBoundaryRoutes } from './features/wardBoundaries/routes';
import { addConsoleRoutes } from './http/consoleFiles';
import { createErrorHandler, rejectUnknownRoute } from './http/errorHandler';
import { logRequests } from './http/requestLog';
import { disableCaching, setSecurityHeaders } from './http/responseHeaders';

const MAX_JSON_BODY_BYTES = 100_000;

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.trustedProxyCount);
  app.use(logRequests(dependencies.logger));
  app.use(setSecurityHeaders(dependencies.cityConfig));
  addConsoleRoutes(app, dependencies.consoleDirectory);

  app.use(disableCaching);
  app.use(express.json({ limit: MAX_JSON_BODY_BYTES }));
  // One router: Express waits for a turn of the event loop after each mounted router that does not match.
  addProbeRoutes(app, dependencies);
  addSosRoutes(app, dependencies);
  addAccountRoutes(app, dependencies);
  addCityRoutes(app, dependencies);
  addPhotoRoutes(app, dependencies);
  addComplaintRoutes(app, dependencies);
  addFollowingRoutes(app, dependencies);
  addNotificationRoutes(app, dependencies);
  addPushRoutes(app, dependencies);
  addStaffComplaintRoutes(app, dependencies);
  addBinRoutes(app, dependencies);
  addFeedRoutes(app, dependencies);
  addTaxRoutes(app, dependencies);
  addHealthRoutes(app, dependencies);
  addPoiRoutes(app, dependencies);
  addAirQualityRoutes(app, dependencies);
  addToiletRoutes(app, dependencies);
  addDashboardRoutes(app, dependencies);
  addContactRoutes(app, dependencies);
  addSystemStatusRoutes(app, dependencies);
  addAuditRoutes(app, dependencies);
  addOfficialRoutes(app, dependencies);
  addWardBoundaryRoutes(app, dependencies);
  addImportRoutes(app, dependencies);
  addCityDataRoutes(app, dependencies);
  addOverviewRoutes(app, dependencies);

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
