import { hasPermission } from '@civic/contract';
import type { ReactElement } from 'react';
import { Navigate } from 'react-router';
import { useOfficial } from '../session/officialContext';

export function StartPage(): ReactElement {
  const official = useOfficial();
  const isSosOperator = hasPermission(official, 'handleSos') && !hasPermission(official, 'assignComplaints');
  return <Navigate to={isSosOperator ? '/sos' : '/complaints'} replace />;
}
