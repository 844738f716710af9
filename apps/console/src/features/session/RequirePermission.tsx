import type { ReactElement } from 'react';
import { Outlet } from 'react-router';
import { NotFoundPage } from '../layout/NotFoundPage';
import { useOfficial } from './officialContext';
import { canOpenPage, type PagePath } from './pagePermissions';

/** The child routes do not exist for an official who lacks the permission of `pagePath`. */
export function RequirePermission({ pagePath }: { pagePath: PagePath }): ReactElement {
  return canOpenPage(useOfficial(), pagePath) ? <Outlet /> : <NotFoundPage />;
}
