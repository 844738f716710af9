import { hasErrorCode } from '@civic/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../errorMessages';
import { ListSkeleton } from '../ListSkeleton';
import { Notice, NoticeButton } from '../Notice';

/** Replaces a preview that is loading or has failed. */
export function PreviewPlaceholder({ query }: { query: UseQueryResult }): ReactElement {
  const { error } = query;
  if (!error) return <ListSkeleton label="Checking the file" rowCount={4} />;
  if (hasErrorCode(error, 'invalidFile')) {
    return (
      <Notice tone="danger" title="Can't use this file">
        {error.message}
      </Notice>
    );
  }
  const retryButton = <NoticeButton onClick={() => void query.refetch()}>Retry</NoticeButton>;
  return (
    <Notice tone="danger" title="Can't check the file" action={retryButton}>
      {getErrorMessage(error)}
    </Notice>
  );
}
