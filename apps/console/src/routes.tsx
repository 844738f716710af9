import type { Permission } from '@civic/contract';
import type { RouteObject } from 'react-router';
import { cityDataRoutes } from './features/cityData/routes';
import { ComplaintsPage } from './features/complaints/ComplaintsPage';
import { HealthUpdatesPage } from './features/health/HealthUpdatesPage';
import { ConsoleLayout } from './features/layout/ConsoleLayout';
import { CrashPage } from './features/layout/CrashPage';
import { NotFoundPage } from './features/layout/NotFoundPage';
import { StartPage } from './features/layout/StartPage';
import { overviewRoutes } from './features/overview/routes';
import { RequirePermission } from './features/session/RequirePermission';
import { SessionGuard } from './features/session/SessionGuard';
import { SettingsStartPage } from './features/settings/SettingsPage';
import { CrashAlarm, SessionEndAlarm } from './features/sos/live/feedEndAlarms';
import { SosDeskPage } from './features/sos/SosDeskPage';
import { staffRoutes } from './features/staff/routes';
import { systemStatusRoutes } from './features/systemStatus/routes';
import { wardBoundaryRoutes } from './features/wardBoundaries/routes';

function restrictRoutes(permission: Permission, children: RouteObject[]): RouteObject {
  return { element: <RequirePermission permission={permission} />, children };
}

const pageRoutes: RouteObject[] = [
  { index: true, Component: StartPage },
  { path: 'complaints/:id?', Component: ComplaintsPage },
  { path: 'settings', Component: SettingsStartPage },
  restrictRoutes('assignComplaints', overviewRoutes),
  restrictRoutes('handleSos', [{ path: 'sos/:id?', Component: SosDeskPage }]),
  restrictRoutes('readHealth', [{ path: 'health-updates/:uid?', Component: HealthUpdatesPage }]),
  restrictRoutes('editCityData', [...cityDataRoutes, ...wardBoundaryRoutes]),
  restrictRoutes('manageStaff', [...staffRoutes, ...systemStatusRoutes]),
  { path: '*', Component: NotFoundPage },
];

export const routes: RouteObject[] = [
  {
    element: (
      <>
        <SessionEndAlarm />
        <SessionGuard>
          <ConsoleLayout />
        </SessionGuard>
      </>
    ),
    errorElement: (
      <>
        <CrashAlarm />
        <CrashPage />
      </>
    ),
    // The inner boundary keeps the sidebar usable when a page crashes.
    children: [{ ErrorBoundary: CrashPage, children: pageRoutes }],
  },
];
