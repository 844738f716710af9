import { type Connection, sendRequest } from '../http/connection';
import type { Page } from '../http/pagination';
import {
  type AssignRequest,
  type Officer,
  officerListSchema,
  type QueueCounts,
  queueCountsSchema,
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

export function getQueueCounts(connection: Connection): Promise<QueueCounts> {
  return sendRequest(connection, { method: 'GET', path: '/staff/complaints/counts' }, queueCountsSchema);
}

export function getStaffComplaint(connection: Connection, id: string): Promise<StaffComplaint> {
  return sendRequest(connection, { method: 'GET', path: getStaffComplaintPath(id) }, staffComplaintSchema);
}

/** Lists the active officials, best candidate for the complaint first: by ward and department, then workload. */
export function listOfficers(connection: Connection, id: string): Promise<Page<Officer>> {
  return sendRequest(connection, { method: 'GET', path: `${getStaffComplaintPath(id)}/officers` }, officerListSchema);
}

export function assignComplaint(connection: Connection, id: string, body: AssignRequest): Promise<StaffComplaint> {
  const path = `${getStaffComplaintPath(id)}/assign`;
  return sendRequest(connection, { method: 'POST', path, body }, staffComplaintSchema);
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
