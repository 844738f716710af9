import { type Connection, sendRequest } from '../http/connection';
import type { Page } from '../http/pagination';
import type { RatingRequest } from './schemas';
import {
  type Complaint,
  type ComplaintListQuery,
  complaintPageSchema,
  complaintSchema,
  type ComplaintSummary,
  type CreateComplaintRequest,
  type ReopenRequest,
} from './schemas';

export function createComplaint(connection: Connection, body: CreateComplaintRequest): Promise<Complaint> {
  return sendRequest(connection, { method: 'POST', path: '/complaints', body }, complaintSchema);
}

export function listComplaints(
  connection: Connection,
  query: Partial<ComplaintListQuery> = {},
): Promise<Page<ComplaintSummary>> {
  return sendRequest(connection, { method: 'GET', path: '/complaints', query }, complaintPageSchema);
}

export function getComplaint(connection: Connection, id: string): Promise<Complaint> {
  return sendRequest(connection, { method: 'GET', path: getComplaintPath(id) }, complaintSchema);
}

export function reopenComplaint(connection: Connection, id: string, body: ReopenRequest): Promise<Complaint> {
  return sendRequest(connection, { method: 'POST', path: `${getComplaintPath(id)}/reopen`, body }, complaintSchema);
}

/** Rates the latest resolution. A later call replaces the rating. */
export function rateComplaint(connection: Connection, id: string, body: RatingRequest): Promise<Complaint> {
  return sendRequest(connection, { method: 'PUT', path: `${getComplaintPath(id)}/rating`, body }, complaintSchema);
}

/** `id` can come from a deep link, so it is encoded. */
export function getComplaintPath(id: string): string {
  return `/complaints/${encodeURIComponent(id)}`;
}
