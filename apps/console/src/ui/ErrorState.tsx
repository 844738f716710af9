import { Button } from '@mantine/core';
import { CloudSlashIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';
import { getErrorMessage } from './errorMessages';

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState icon={CloudSlashIcon} tone="danger" title={title} message={getErrorMessage(error)}>
      <Button onClick={() => onRetry()}>Retry</Button>
    </EmptyState>
  );
}
