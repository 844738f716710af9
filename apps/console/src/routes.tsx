import type { ComponentType } from 'react';
import type { RouteObject } from 'react-router';
import { AreasPage } from './features/cityData/areas/AreasPage';
import { BinsPage } from './features/cityData/bins/BinsPage';
import { BinLabelsPage } from './features/cityData/bins/labels/BinLabelsPage';
import { CategoriesPage } from './features/cityData/categories/CategoriesPage';
import { ContactsPage } from './features/cityData/contacts/ContactsPage';
import { CityFiguresPage } from './features/cityData/figures/CityFiguresPage';
import { PlacesPage } from './features/cityData/places/PlacesPage';
import { ComplaintsPage } from './features/complaints/ComplaintsPage';
import { HealthUpdatesPage } from './features/health/HealthUpdatesPage';
import { ConsoleLayout } from './features/layout/ConsoleLayout';
import { CrashPage } from './features/layout/CrashPage';
import { NotFoundPage } from './features/layout/NotFoundPage';
import { StartPage } from './features/layout/StartPage';
import { OverviewPage } from './features/overview/OverviewPage';
import type { PagePath } from './features/session/pagePermissions';
import { RequirePermission } from './features/session/RequirePermission';
import { SessionGuard } from './features/session/SessionGuard';
import { SettingsStartPage } from './features/settings/SettingsPage';
import { CrashAlarm, SessionEndAlarm } from './features/sos/live/feedEndAlarms';
import { SosDeskPage } from './features/sos/SosDeskPage';
import { AuditLogPage } from './features/staff/audit/AuditLogPage';
import { StaffPage } from './features/staff/StaffPage';
import { SystemStatusPage } from './features/systemStatus/SystemStatusPage';
import { WardBoundariesPage } from './features/wardBoundaries/WardBoundariesPage';

/** `pathSuffix` is the part of the route pattern after `pagePath`. */
function createPageRoute(pagePath: PagePath, Component: ComponentType, pathSuffix = ''): RouteObject {
  return { element: <RequirePermission pagePath={pagePath} />, children: [{ path: pagePath + pathSuffix, Component }] };
}

const pageRoutes: RouteObject[] = [
  { index: true, Component: StartPage },
  createPageRoute('/overview', OverviewPage),
  createPageRoute('/complaints', ComplaintsPage, '/:id?'),
  createPageRoute('/sos', SosDeskPage, '/:id?'),
  createPageRoute('/health-updates', HealthUpdatesPage, '/:uid?'),
  createPageRoute('/bins', BinsPage, '/:id?'),
  createPageRoute('/places', PlacesPage, '/:kind?/:id?'),
  createPageRoute('/contacts', ContactsPage, '/:id?'),
  createPageRoute('/city-figures', CityFiguresPage),
  createPageRoute('/staff', AuditLogPage, '/audit-log'),
  createPageRoute('/staff', StaffPage, '/:uid?'),
  { path: '/settings', Component: SettingsStartPage },
  createPageRoute('/settings/categories', CategoriesPage, '/:id?'),
  createPageRoute('/settings/areas', AreasPage, '/:id?'),
  createPageRoute('/settings/ward-boundaries', WardBoundariesPage),
  createPageRoute('/settings/system-status', SystemStatusPage, '/:system?'),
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
  // This page opens in a tab of its own, so it has no sidebar and no second SOS alarm.
  {
    element: (
      <SessionGuard>
        <RequirePermission pagePath="/bin-labels" />
      </SessionGuard>
    ),
    ErrorBoundary: CrashPage,
    children: [{ path: '/bin-labels', Component: BinLabelsPage }],
  },
];
