import { ApiError, hasErrorCode } from '@civic/contract';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../../ui/errorMessages';
import { Notice } from '../../../ui/Notice';

export const LAST_ADMINISTRATOR_MESSAGE =
  'Nobody else who can sign in can manage staff. First give “Manage staff” to another active official.';

export function StaffErrorNotice({ error }: { error: Error }): ReactElement {
  // Without a response it is unknown whether the server made the change.
  return (
    <Notice tone="danger" title={hasErrorCode(error, 'networkError') ? 'Not confirmed' : 'Nothing was changed'}>
      {getRefusalMessage(error)}
    </Notice>
  );
}

function getRefusalMessage(error: Error): string {
  if (hasErrorCode(error, 'lastAdministrator')) return LAST_ADMINISTRATOR_MESSAGE;
  if (error instanceof ApiError && error.fields.successorUid)
    return 'That successor has been deactivated. Choose another.';
  return getErrorMessage(error);
}
