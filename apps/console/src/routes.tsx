import type { RouteObject } from 'react-router';
import { ComplaintsPage } from './features/complaints/ComplaintsPage';
import { HealthUpdatesPage } from './features/health/HealthUpdatesPage';
import { ConsoleLayout } from './features/layout/ConsoleLayout';
import { CrashPage } from './features/layout/CrashPage';
import { NotFoundPage } from './features/layout/NotFoundPage';
import { StartPage } from './features/layout/StartPage';
import { SessionGuard } from './features/session/SessionGuard';
import { CrashAlarm, SessionEndAlarm } from './features/sos/live/feedEndAlarms';
import { SosDeskPage } from './features/sos/SosDeskPage';

const pageRoutes: RouteObject[] = [
  { index: true, Component: StartPage },
  { path: 'complaints/:id?', Component: ComplaintsPage },
  { path: 'sos/:id?', Component: SosDeskPage },
  { path: 'health-updates/:uid?', Component: HealthUpdatesPage },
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
