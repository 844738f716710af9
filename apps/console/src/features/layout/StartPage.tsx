import { hasPermission } from '@civic/contract';
import type { ReactElement } from 'react';
import { Navigate } from 'react-router';
import { useOfficial } from '../session/officialContext';
import { canOpenPage, type PagePath } from '../session/pagePermissions';

/** For an official who is not a supervisor, in order of precedence. */
const START_PATHS: PagePath[] = ['/sos', '/health-updates', '/staff', '/bins'];

export function StartPage(): ReactElement {
  const official = useOfficial();
  const isSupervisor = hasPermission(official, 'assignComplaints');
  const startPath = isSupervisor ? undefined : START_PATHS.find((path) => canOpenPage(official, path));
  return <Navigate to={startPath ?? '/complaints'} replace />;
}
