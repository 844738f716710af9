import type { ForwardState } from '@civic/contract';
import { HourglassIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { Notice } from '../../../ui/Notice';

interface ForwardingNoticeProps {
  forwardState: ForwardState;
  forwardError: string | null | undefined;
}

export function ForwardingNotice({ forwardState, forwardError }: ForwardingNoticeProps): ReactElement | null {
  switch (forwardState) {
    case 'delivered':
      return null;
    case 'pending':
      return (
        <Notice tone="warning" icon={HourglassIcon} title="Waiting for the grievance system">
          The ID will follow by itself. You can work on this complaint now.
        </Notice>
      );
    case 'refused':
      return (
        <Notice tone="danger" title="Refused by the grievance system">
          {forwardError && describeRefusal(forwardError)} Tell your administrator. You can still work on this complaint.
        </Notice>
      );
  }
}

/** `forwardError` is a log message, such as "POST /grievance failed: status=422". */
function describeRefusal(forwardError: string): string {
  if (/status=40[13]\b/.test(forwardError)) return "It did not accept the city's access key.";
  if (/status=40[45]\b/.test(forwardError)) return 'It does not take complaints at the configured address.';
  if (/status=409\b/.test(forwardError)) return 'It reported a conflict with a complaint that it already has.';
  return "It did not accept the complaint's details.";
}
