import type { Permission } from '@civic/contract';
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
import { RequirePermission } from './features/session/RequirePermission';
import { SessionGuard } from './features/session/SessionGuard';
import { SettingsStartPage } from './features/settings/SettingsPage';
import { CrashAlarm, SessionEndAlarm } from './features/sos/live/feedEndAlarms';
import { SosDeskPage } from './features/sos/SosDeskPage';
import { AuditLogPage } from './features/staff/audit/AuditLogPage';
import { StaffPage } from './features/staff/StaffPage';
import { SystemStatusPage } from './features/systemStatus/SystemStatusPage';
import { WardBoundariesPage } from './features/wardBoundaries/WardBoundariesPage';

function restrictRoutes(permission: Permission, children: RouteObject[]): RouteObject {
  return { element: <RequirePermission permission={permission} />, children };
}

const pageRoutes: RouteObject[] = [
  { index: true, Component: StartPage },
  { path: 'complaints/:id?', Component: ComplaintsPage },
  { path: 'settings', Component: SettingsStartPage },
  restrictRoutes('assignComplaints', [{ path: 'overview', Component: OverviewPage }]),
  restrictRoutes('handleSos', [{ path: 'sos/:id?', Component: SosDeskPage }]),
  restrictRoutes('readHealth', [{ path: 'health-updates/:uid?', Component: HealthUpdatesPage }]),
  restrictRoutes('editCityData', [
    { path: 'bins/:id?', Component: BinsPage },
    { path: 'places/:kind?/:id?', Component: PlacesPage },
    { path: 'contacts/:id?', Component: ContactsPage },
    { path: 'city-figures', Component: CityFiguresPage },
    { path: 'settings/categories/:id?', Component: CategoriesPage },
    { path: 'settings/areas/:id?', Component: AreasPage },
    { path: 'settings/ward-boundaries', Component: WardBoundariesPage },
  ]),
  restrictRoutes('manageStaff', [
    { path: 'staff/audit-log', Component: AuditLogPage },
    { path: 'staff/:uid?', Component: StaffPage },
    { path: 'settings/system-status/:system?', Component: SystemStatusPage },
  ]),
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
        <RequirePermission permission="editCityData" />
      </SessionGuard>
    ),
    ErrorBoundary: CrashPage,
    children: [{ path: 'bin-labels', Component: BinLabelsPage }],
  },
];
