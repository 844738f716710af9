import {
  type Category,
  RESOLUTION_LABELS,
  type StaffComplaintEvent,
  type StaffComplaintSummary,
  STATUS_LABELS,
} from '@civic/contract';

export const NO_ADDRESS_LABEL = 'Outside the city';

/** Until a complaint has an ID, the first group of its `id` is a reference that the search finds. */
export function getIdLabel({ id, complaintId, forwardState }: StaffComplaintSummary): string {
  const [reference] = id.split('-');
  return complaintId ?? `${forwardState === 'refused' ? 'No ID issued' : 'No ID yet'} · ${reference}`;
}

export function getAddressLabel({ address }: StaffComplaintSummary): string {
  return address ?? NO_ADDRESS_LABEL;
}

export function getEventTitle({ toStatus, assigneeName, resolutionCode }: StaffComplaintEvent): string {
  if (assigneeName) return `Assigned to ${assigneeName}`;
  if (resolutionCode) return `Resolved: ${RESOLUTION_LABELS[resolutionCode]}`;
  return STATUS_LABELS[toStatus];
}

export function getCategoryOptions(categories: Category[]): { value: string; label: string }[] {
  return categories
    .map(({ code, name }) => ({ value: code, label: name }))
    .sort((a, b) => a.label.localeCompare(b.label));
}
