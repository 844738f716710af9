import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

export interface QueryStatus {
  isPending: boolean;
  isLoadingError: boolean;
  error: unknown;
  refetch: () => Promise<unknown>;
}

interface QueryPlaceholderProps {
  query: QueryStatus;
  errorTitle: string;
  /** Placeholder shapes in the content's layout. The default suits a list. */
  skeleton?: ReactNode;
  /** Shown once the query has data. */
  children?: ReactNode;
}

export function QueryPlaceholder({
  query,
  errorTitle,
  skeleton = <ListSkeleton />,
  children,
}: QueryPlaceholderProps): ReactNode {
  if (query.isPending) return skeleton;
  if (query.isLoadingError) return <ErrorState title={errorTitle} error={query.error} onRetry={query.refetch} />;
  return children;
}
