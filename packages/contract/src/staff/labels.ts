import type { ComplaintStatus, ResolutionCode } from '../complaints/statusFlow';

// The wording that the console and the export share.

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
