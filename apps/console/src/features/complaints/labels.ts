import {
  RESOLUTION_LABELS,
  type StaffComplaintEvent,
  type StaffComplaintSummary,
  STATUS_LABELS,
} from '@civic/contract';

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
