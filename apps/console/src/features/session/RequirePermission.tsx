import { hasPermission, type Permission } from '@civic/contract';
import type { ReactElement } from 'react';
import { Outlet } from 'react-router';
import { NotFoundPage } from '../layout/NotFoundPage';
import { useOfficial } from './officialContext';

/** The child routes do not exist for an official who lacks `permission`. The server enforces the same rule. */
export function RequirePermission({ permission }: { permission: Permission }): ReactElement {
  return hasPermission(useOfficial(), permission) ? <Outlet /> : <NotFoundPage />;
}
