import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/EmptyState';
import { QueryPlaceholder, type QueryStatus } from '../../ui/QueryPlaceholder';
import { TAX_TILES } from './taxTiles';

export function AccountsPlaceholder({ query, skeleton }: { query: QueryStatus; skeleton?: ReactNode }): ReactElement {
  const { t } = useTranslation();

  return (
    <QueryPlaceholder query={query} errorTitle={t('tax.loadFailed')} skeleton={skeleton}>
      <EmptyState
        tiles={[TAX_TILES.vacantLand, TAX_TILES.property]}
        title={t('tax.emptyTitle')}
        message={t('tax.emptyMessage')}
      />
    </QueryPlaceholder>
  );
}
