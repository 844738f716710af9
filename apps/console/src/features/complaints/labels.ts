import type { ComplaintStatus, ResolutionCode, StaffComplaintEvent, StaffComplaintSummary } from '@civic/contract';

export const STATUS_LABELS: Record<ComplaintStatus, string> = {
  Registered: 'Registered',
  Assigned: 'Assigned',
  InProgress: 'In progress',
  Resolved: 'Resolved',
  Reopened: 'Reopened',
  Closed: 'Closed',
};

export const RESOLUTION_LABELS: Record<ResolutionCode, string> = {
  fixed: 'Fixed',
  duplicate: 'Already reported',
  notFound: 'Not found at the location',
  outOfScope: "Not the city's responsibility",
};

export function getIdLabel({ complaintId, forwardState }: StaffComplaintSummary): string {
  return complaintId ?? (forwardState === 'refused' ? 'No ID issued' : 'No ID yet');
}

export function getAddressLabel({ address }: StaffComplaintSummary): string {
  return address ?? 'Outside the city';
}

export function getEventTitle({ toStatus, assigneeName, resolutionCode }: StaffComplaintEvent): string {
  if (assigneeName) return `Assigned to ${assigneeName}`;
  if (resolutionCode) return `Resolved: ${RESOLUTION_LABELS[resolutionCode]}`;
  return STATUS_LABELS[toStatus];
}
