import { ApiError, type FieldErrorCode, hasErrorCode } from '@civic/contract';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../../ui/errorMessages';
import { Notice } from '../../../ui/Notice';
import { getEventTitle } from '../labels';
import { useComplaintQuery } from '../queries';
import { isConflictError } from './mutations';

const REFUSED_FIELD_MESSAGES: Partial<Record<FieldErrorCode, string>> = {
  unknownOfficer: 'That officer no longer takes complaints. Choose another.',
  unknownPhoto: 'The photo has expired. Remove it and add it again.',
  unreadablePhoto: 'The photo cannot be read. Choose a JPEG, PNG or WebP picture.',
  tooLarge: 'The photo is too large. Choose a smaller one.',
};

export function SaveErrorNotice({ id, error }: { id: string; error: Error }): ReactElement {
  // Without a response it is unknown whether the server saved the change.
  const title = hasErrorCode(error, 'networkError') ? 'Not confirmed' : 'Not saved';
  return (
    <Notice tone="danger" title={title}>
      {isConflictError(error) ? <ConflictMessage id={id} error={error} /> : getSaveErrorMessage(error)}
    </Notice>
  );
}

function ConflictMessage({ id, error }: { id: string; error: Error }): string {
  const latestEvent = useComplaintQuery(id).data?.events.at(-1);
  if (hasErrorCode(error, 'notFound')) return 'This complaint is no longer assigned to you.';
  if (!latestEvent?.byName) return 'This complaint changed while you were working on it.';
  return `${latestEvent.byName} changed this complaint to “${getEventTitle(latestEvent)}” while you were working on it.`;
}

function getSaveErrorMessage(error: Error): string {
  const [fieldErrorCode] = error instanceof ApiError ? Object.values(error.fields) : [];
  return (fieldErrorCode && REFUSED_FIELD_MESSAGES[fieldErrorCode]) ?? getErrorMessage(error);
}
