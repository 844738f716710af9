import { isEditConflictError } from '@civic/contract';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../../ui/errorMessages';
import { Notice } from '../../../ui/Notice';

export function SaveFailureNotice({ error }: { error: Error }): ReactElement {
  return (
    <Notice tone="danger" title="Not saved">
      {isEditConflictError(error)
        ? 'Someone else has just changed this. Check it, then try again.'
        : getErrorMessage(error)}
    </Notice>
  );
}
