import { hasPermission, type Permission } from '@civic/contract';
import type { ReactElement } from 'react';
import { Navigate } from 'react-router';
import { useOfficial } from '../session/officialContext';

/** In order of precedence. */
const START_PAGES: { permission: Permission; path: string }[] = [
  { permission: 'assignComplaints', path: '/complaints' },
  { permission: 'handleSos', path: '/sos' },
  { permission: 'readHealth', path: '/health-updates' },
  { permission: 'manageStaff', path: '/staff' },
  { permission: 'editCityData', path: '/bins' },
];

export function StartPage(): ReactElement {
  const official = useOfficial();
  const startPage = START_PAGES.find(({ permission }) => hasPermission(official, permission));
  return <Navigate to={startPage?.path ?? '/complaints'} replace />;
}
