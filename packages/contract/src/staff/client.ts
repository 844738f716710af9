import { type Connection, sendRequest } from '../http/connection';
import type { Page } from '../http/pagination';
import {
  type Assignment,
  type AssignmentResult,
  assignmentResultListSchema,
  type AssignRequest,
  type Officer,
  officerListSchema,
  type OfficerWorkload,
  officerWorkloadListSchema,
} from './assignment';
import { type ComplaintCluster, complaintClusterListSchema, type QueueMapQuery } from './clusters';
import type { CorrectionRequest } from './corrections';
import {
  type FeedPhoto,
  type QueueCounts,
  queueCountsSchema,
  type QueueFilters,
  type QueueQuery,
  type StaffComplaint,
  staffComplaintPageSchema,
  staffComplaintSchema,
  type StaffComplaintSummary,
  type StatusUpdateRequest,
  type TaskComplaint,
  type TaskListQuery,
  taskPageSchema,
} from './schemas';

/** Takes `QueueFilters` as its query. It has no client function, because a browser must stream the file to disk. */
export const COMPLAINT_EXPORT_PATH = '/staff/complaints/export';

export function listStaffComplaints(
  connection: Connection,
  query: Partial<QueueQuery> = {},
): Promise<Page<StaffComplaintSummary>> {
  return sendRequest(connection, { method: 'GET', path: '/staff/complaints', query }, staffComplaintPageSchema);
}

/** Lists the caller's own complaints: open ones by due time, done ones by latest resolution. */
export function listTasks(connection: Connection, query: TaskListQuery): Promise<Page<TaskComplaint>> {
  return sendRequest(connection, { method: 'GET', path: '/staff/tasks', query }, taskPageSchema);
}

/** Counts the matches of `query` in each view of open complaints. `query.view` has no effect. */
export function getQueueCounts(connection: Connection, query: Partial<QueueFilters> = {}): Promise<QueueCounts> {
  return sendRequest(connection, { method: 'GET', path: '/staff/complaints/counts', query }, queueCountsSchema);
}

export function listComplaintClusters(connection: Connection, query: QueueMapQuery): Promise<Page<ComplaintCluster>> {
  return sendRequest(connection, { method: 'GET', path: '/staff/complaints/map', query }, complaintClusterListSchema);
}

/** Lists every official by name, including deactivated ones, who still have past complaints. */
export function listOfficerWorkloads(connection: Connection): Promise<Page<OfficerWorkload>> {
  return sendRequest(connection, { method: 'GET', path: '/staff/complaints/officers' }, officerWorkloadListSchema);
}

export function getStaffComplaint(connection: Connection, id: string): Promise<StaffComplaint> {
  return sendRequest(connection, { method: 'GET', path: getStaffComplaintPath(id) }, staffComplaintSchema);
}

/** Lists the active officials, in the order of `rankOfficers`. */
export function listOfficers(connection: Connection, id: string): Promise<Page<Officer>> {
  return sendRequest(connection, { method: 'GET', path: `${getStaffComplaintPath(id)}/officers` }, officerListSchema);
}

export function assignComplaint(connection: Connection, id: string, body: AssignRequest): Promise<StaffComplaint> {
  const path = `${getStaffComplaintPath(id)}/assign`;
  return sendRequest(connection, { method: 'POST', path, body }, staffComplaintSchema);
}

/** Returns one result for each assignment, in the same order. A repeat changes nothing. */
export function assignComplaints(connection: Connection, assignments: Assignment[]): Promise<Page<AssignmentResult>> {
  const path = '/staff/complaints/assignments';
  return sendRequest(connection, { method: 'POST', path, body: { assignments } }, assignmentResultListSchema);
}

export function correctComplaint(connection: Connection, id: string, body: CorrectionRequest): Promise<StaffComplaint> {
  const path = `${getStaffComplaintPath(id)}/correct`;
  return sendRequest(connection, { method: 'POST', path, body }, staffComplaintSchema);
}

export function updateFeedPhoto(
  connection: Connection,
  id: string,
  { photoId, isHidden }: FeedPhoto,
): Promise<StaffComplaint> {
  const path = `${getStaffComplaintPath(id)}/feed-photos/${encodeURIComponent(photoId)}`;
  return sendRequest(connection, { method: 'PUT', path, body: { isHidden } }, staffComplaintSchema);
}

export function updateComplaintStatus(
  connection: Connection,
  id: string,
  body: StatusUpdateRequest,
): Promise<StaffComplaint> {
  const path = `${getStaffComplaintPath(id)}/status`;
  return sendRequest(connection, { method: 'POST', path, body }, staffComplaintSchema);
}

function getStaffComplaintPath(id: string): string {
  return `/staff/complaints/${encodeURIComponent(id)}`;
}
