import { isOpenStatus, type StaffComplaint } from '@civic/contract';
import { ArrowCounterClockwiseIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { Notice } from '../../../ui/Notice';
import { UserText } from '../../../ui/UserText';

/** A reopened complaint returns to Assigned at once, so its status alone does not show that it was reopened. */
export function ReopenNotice({ complaint }: { complaint: StaffComplaint }): ReactElement | null {
  const reopenEvent = complaint.events.findLast(({ toStatus }) => toStatus === 'Reopened');
  if (!reopenEvent || !isOpenStatus(complaint.status)) return null;
  const title = complaint.reopenCount > 1 ? 'Reopened again by the citizen' : 'Reopened by the citizen';
  return (
    <Notice tone="accent" icon={ArrowCounterClockwiseIcon} title={title}>
      <UserText text={reopenEvent.remark} />
    </Notice>
  );
}
