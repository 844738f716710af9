import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { DataTable, TableSkeleton, type TableProps } from './DataTable';
import { ErrorState } from './ErrorState';
import { NextPageButton } from './NextPageButton';

interface QueryTableProps extends TableProps {
  query: UseQueryResult | UseInfiniteQueryResult;
  errorTitle: string;
  emptyState?: ReactNode;
  /** Replaces `query.refetch`. */
  onRetry?: () => unknown;
  /** The rows, or undefined while `query` has no data. */
  children: ReactElement[] | undefined;
}

/** A table with its loading, error and empty states, and the button for a next page. */
export function QueryTable(props: QueryTableProps): ReactNode {
  const { query, errorTitle, emptyState, onRetry = query.refetch, children: rows, ...tableProps } = props;

  if (query.isPending) return <TableSkeleton {...tableProps} />;
  if (!rows) return <ErrorState title={errorTitle} error={query.error} onRetry={onRetry} />;
  if (rows.length === 0) return emptyState;
  return (
    <>
      <DataTable {...tableProps}>{rows}</DataTable>
      {'hasNextPage' in query && <NextPageButton query={query} />}
    </>
  );
}
