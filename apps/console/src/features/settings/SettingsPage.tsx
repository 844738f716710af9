import { hasPermission, type Permission } from '@civic/contract';
import type { ComponentProps, ReactElement } from 'react';
import { Navigate, useLocation } from 'react-router';
import { Page } from '../../ui/Page';
import { ViewChips } from '../../ui/ViewChips';
import { NotFoundPage } from '../layout/NotFoundPage';
import { useOfficial } from '../session/officialContext';

interface Section {
  to: string;
  label: string;
  permission: Permission;
}

const SECTIONS: Section[] = [
  { to: '/settings/categories', label: 'Categories', permission: 'editCityData' },
  { to: '/settings/areas', label: 'Areas', permission: 'editCityData' },
  { to: '/settings/ward-boundaries', label: 'Ward boundaries', permission: 'editCityData' },
  { to: '/settings/system-status', label: 'System status', permission: 'manageStaff' },
];

function useSections(): Section[] {
  const official = useOfficial();
  return SECTIONS.filter(({ permission }) => hasPermission(official, permission));
}

/** The frame of each section of Settings. */
export function SettingsPage({ children, ...pageProps }: Omit<ComponentProps<typeof Page>, 'title'>): ReactElement {
  const { pathname } = useLocation();
  const views = useSections().map((section) => ({ ...section, isCurrent: pathname.startsWith(section.to) }));

  return (
    <Page title="Settings" documentTitle={views.find(({ isCurrent }) => isCurrent)?.label} {...pageProps}>
      <ViewChips views={views} />
      {children}
    </Page>
  );
}

export function SettingsStartPage(): ReactElement {
  const [firstSection] = useSections();
  return firstSection ? <Navigate to={firstSection.to} replace /> : <NotFoundPage />;
}
