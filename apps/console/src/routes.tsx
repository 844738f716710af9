import { Navigate, type RouteObject } from 'react-router';
import { ComplaintsPage } from './features/complaints/ComplaintsPage';
import { HealthUpdatesPage } from './features/health/HealthUpdatesPage';
import { ConsoleLayout } from './features/layout/ConsoleLayout';
import { CrashPage } from './features/layout/CrashPage';
import { NotFoundPage } from './features/layout/NotFoundPage';
import { SessionGuard } from './features/session/SessionGuard';

const pageRoutes: RouteObject[] = [
  { index: true, element: <Navigate to="/complaints" replace /> },
  { path: 'complaints/:id?', Component: ComplaintsPage },
  { path: 'health-updates/:uid?', Component: HealthUpdatesPage },
  { path: '*', Component: NotFoundPage },
];

export const routes: RouteObject[] = [
  {
    element: (
      <SessionGuard>
        <ConsoleLayout />
      </SessionGuard>
    ),
    ErrorBoundary: CrashPage,
    // The inner boundary keeps the sidebar usable when a page crashes.
    children: [{ ErrorBoundary: CrashPage, children: pageRoutes }],
  },
];
