import type { Correction, EscalationReason, StaffComplaint } from '@civic/contract';
import { NO_ADDRESS_LABEL, getEventTitle } from '../labels';

const ESCALATION_REASONS: Record<EscalationReason, string> = {
  overdue: 'The due time passed',
  secondReopen: 'Reopened a second time',
};

const CORRECTION_TITLES: Record<Correction['field'], string> = {
  wardNo: 'Ward corrected',
  category: 'Category corrected',
};

interface TimelineEntry {
  at: string;
  title: string;
  /** Who or what caused the entry. */
  cause: string;
  remark?: string;
  photoUrl?: string | null;
}

/** Merges the status changes, corrections and escalations, oldest first. At equal times they keep that order. */
export function listTimelineEntries({ events, corrections, escalations }: StaffComplaint): TimelineEntry[] {
  const entries: TimelineEntry[] = [
    ...events.map((event) => ({ ...event, title: getEventTitle(event), cause: describeActor(event) })),
    ...corrections.map((correction) => ({
      at: correction.at,
      title: CORRECTION_TITLES[correction.field],
      cause: describeActor(correction),
      remark: `From “${correction.fromValue ?? NO_ADDRESS_LABEL}” to “${correction.toValue}”`,
    })),
    ...escalations.map(({ at, reason }) => ({
      at,
      title: 'Escalated to supervisor',
      cause: ESCALATION_REASONS[reason],
    })),
  ];
  return entries.sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}

function describeActor({ byName, byDesignation }: { byName: string | null; byDesignation: string | null }): string {
  if (!byName) return 'Automatically';
  return byDesignation ? `By ${byName}, ${byDesignation}` : `By ${byName}`;
}
