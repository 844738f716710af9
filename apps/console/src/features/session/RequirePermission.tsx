import { hasPermission, type Permission } from '@civic/contract';
import type { ReactNode } from 'react';
import { NotFoundPage } from '../layout/NotFoundPage';
import { useOfficial } from './officialContext';

/** A page does not exist for an official who lacks its permission. The server enforces the same rule. */
export function RequirePermission({
  permission,
  children,
}: {
  permission: Permission;
  children: ReactNode;
}): ReactNode {
  return hasPermission(useOfficial(), permission) ? children : <NotFoundPage />;
}
