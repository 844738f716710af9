import type { ComponentProps, ReactElement } from 'react';
import { Navigate, useLocation } from 'react-router';
import { Page } from '../../ui/Page';
import { ViewChips } from '../../ui/ViewChips';
import { NotFoundPage } from '../layout/NotFoundPage';
import { useOfficial } from '../session/officialContext';
import { getSettingsSections } from './sections';

/** The frame of each section of Settings. */
export function SettingsPage({ children, ...pageProps }: Omit<ComponentProps<typeof Page>, 'title'>): ReactElement {
  const { pathname } = useLocation();
  const sections = getSettingsSections(useOfficial());
  const views = sections.map((section) => ({ ...section, isCurrent: pathname.startsWith(section.to) }));

  return (
    <Page title="Settings" documentTitle={views.find(({ isCurrent }) => isCurrent)?.label} {...pageProps}>
      <ViewChips views={views} />
      {children}
    </Page>
  );
}

export function SettingsStartPage(): ReactElement {
  const [firstSection] = getSettingsSections(useOfficial());
  return firstSection ? <Navigate to={firstSection.to} replace /> : <NotFoundPage />;
}
