import { isTransientError } from '@civic/contract';
import type { ReactElement, ReactNode } from 'react';
import { getErrorMessage } from './errorMessages';
import { Notice } from './Notice';

/** `message` replaces the usual message of `error`. */
export function SaveErrorNotice({ error, message }: { error: Error; message?: ReactNode }): ReactElement {
  // Only a refusal proves that the server made no change.
  const title = isTransientError(error) ? 'Not confirmed' : 'Not saved';
  return (
    <Notice tone="danger" title={title}>
      {message ?? getErrorMessage(error)}
    </Notice>
  );
}
