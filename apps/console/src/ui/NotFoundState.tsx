import { hasErrorCode } from '@civic/contract';
import { Button } from '@mantine/core';
import { MagnifyingGlassIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';

interface NotFoundStateProps {
  title: string;
  message?: string;
  onBack: () => void;
}

/** Fills a side panel whose URL names no record. */
export function NotFoundState({ title, message = 'The link may be wrong.', onBack }: NotFoundStateProps): ReactElement {
  return (
    <EmptyState icon={MagnifyingGlassIcon} title={title} message={message}>
      <Button variant="light" onClick={onBack}>
        Back to the list
      </Button>
    </EmptyState>
  );
}

/** The server answers invalidInput if the ID in a URL has the wrong format. */
export function isNotFoundError(error: unknown): boolean {
  return hasErrorCode(error, 'notFound') || hasErrorCode(error, 'invalidInput');
}
