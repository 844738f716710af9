import type { ForwardState } from '@civic/contract';
import { HourglassIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { Notice } from '../../../ui/Notice';

interface ForwardingNoticeProps {
  forwardState: ForwardState;
  refusalStatus: number | null | undefined;
}

export function ForwardingNotice({ forwardState, refusalStatus }: ForwardingNoticeProps): ReactElement | null {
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
          {refusalStatus && describeRefusal(refusalStatus)} Tell your administrator. You can still work on this
          complaint.
        </Notice>
      );
  }
}

function describeRefusal(refusalStatus: number): string {
  if ([401, 403].includes(refusalStatus)) return "It did not accept the city's access key.";
  if ([404, 405].includes(refusalStatus)) return 'It does not take complaints at the configured address.';
  if (refusalStatus === 409) return 'It reported a conflict with a complaint that it already has.';
  return "It did not accept the complaint's details.";
}
