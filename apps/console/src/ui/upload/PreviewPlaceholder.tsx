import { hasErrorCode } from '@civic/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ListSkeleton } from '../ListSkeleton';
import { LoadErrorNotice } from '../LoadErrorNotice';
import { Notice } from '../Notice';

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
  return <LoadErrorNotice title="Can't check the file" query={query} />;
}
