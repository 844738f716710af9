import { hasErrorCode } from '@civic/contract';
import { Button } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../../ui/errorMessages';
import { ListSkeleton } from '../../../ui/ListSkeleton';
import { Notice } from '../../../ui/Notice';

/** Stands in for the details while `query` has no alert. */
export function AlertPlaceholder({ query }: { query: UseQueryResult }): ReactElement {
  const { error, refetch } = query;
  if (!error) return <ListSkeleton label="Loading the alert" rowCount={2} />;
  // The server answers invalidInput if the URL's `id` is not a UUID.
  if (hasErrorCode(error, 'notFound') || hasErrorCode(error, 'invalidInput')) {
    return (
      <Notice tone="neutral" title="Alert not found">
        The link may be wrong. Search for the alert in History.
      </Notice>
    );
  }
  return (
    <Notice
      tone="danger"
      title="Can't load this alert"
      action={
        <Button size="xs" onClick={() => refetch()}>
          Retry
        </Button>
      }
    >
      {getErrorMessage(error)}
    </Notice>
  );
}
