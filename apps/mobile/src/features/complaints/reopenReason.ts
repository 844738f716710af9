import type { Complaint } from '@civic/contract/phone';

/** Returns the reason of the latest reopen, or null if there is none. */
export function getReopenReason({ events }: Pick<Complaint, 'events'>): string | null {
  return events.findLast(({ toStatus }) => toStatus === 'Reopened')?.remark ?? null;
}
