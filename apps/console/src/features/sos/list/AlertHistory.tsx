import { ClockCounterClockwiseIcon, MagnifyingGlassIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { EmptyState } from '../../../ui/EmptyState';
import { ErrorState } from '../../../ui/ErrorState';
import { ListSkeleton } from '../../../ui/ListSkeleton';
import { NextPageButton } from '../../../ui/NextPageButton';
import { StaleDataNotice } from '../../../ui/StaleDataNotice';
import { useHistoryQuery } from '../queries';
import { AlertList } from './AlertList';

export function AlertHistory({ search }: { search: string | undefined }): ReactElement {
  const query = useHistoryQuery(search);

  if (query.isPending) return <ListSkeleton label="Loading the history" rowCount={6} />;
  if (!query.data) return <ErrorState title="Can't load the history" error={query.error} onRetry={query.refetch} />;
  if (query.data.length === 0) {
    return search ? (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title="No alerts match"
        message="If you searched for the reference in an SMS, that alert came only by SMS. Call the number in it."
      />
    ) : (
      <EmptyState icon={ClockCounterClockwiseIcon} title="No alerts yet" message="Every alert is kept here." />
    );
  }
  return (
    <>
      {query.isRefetchError && <StaleDataNotice query={query} />}
      <AlertList label="Alert history" alerts={query.data} />
      <NextPageButton query={query} />
    </>
  );
}
