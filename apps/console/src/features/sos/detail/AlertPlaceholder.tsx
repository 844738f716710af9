import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ListSkeleton } from '../../../ui/ListSkeleton';
import { LoadErrorNotice } from '../../../ui/LoadErrorNotice';
import { isNotFoundError } from '../../../ui/NotFoundState';
import { Notice } from '../../../ui/Notice';

/** Stands in for the details while `query` has no alert. */
export function AlertPlaceholder({ query }: { query: UseQueryResult }): ReactElement {
  if (!query.error) return <ListSkeleton label="Loading the alert" rowCount={2} />;
  if (isNotFoundError(query.error)) {
    return (
      <Notice tone="neutral" title="Alert not found">
        The link may be wrong. Search for the alert in History.
      </Notice>
    );
  }
  return <LoadErrorNotice title="Can't load this alert" query={query} />;
}
