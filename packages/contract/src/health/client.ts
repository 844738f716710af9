import { type Connection, sendRequest } from '../http/connection';
import type { Page } from '../http/pagination';
import {
  type CreateHealthUpdateRequest,
  type HealthUpdate,
  healthUpdatePageSchema,
  healthUpdateSchema,
  type StaffHealthQuery,
  type StaffHealthUpdate,
  staffHealthUpdatePageSchema,
} from './schemas';

export function createHealthUpdate(connection: Connection, body: CreateHealthUpdateRequest): Promise<HealthUpdate> {
  return sendRequest(connection, { method: 'POST', path: '/health-updates', body }, healthUpdateSchema);
}

/** Lists the citizen's own entries, newest first. */
export function listHealthUpdates(
  connection: Connection,
  query: { cursor?: string } = {},
): Promise<Page<HealthUpdate>> {
  return sendRequest(connection, { method: 'GET', path: '/health-updates', query }, healthUpdatePageSchema);
}

/** Lists each citizen's latest entry: those with breathlessness first, then newest first. */
export function listLatestHealthUpdates(
  connection: Connection,
  query: StaffHealthQuery = {},
): Promise<Page<StaffHealthUpdate>> {
  return sendRequest(connection, { method: 'GET', path: '/staff/health-updates', query }, staffHealthUpdatePageSchema);
}

/** Lists the entries of the citizen `uid` for an official, newest first. */
export function listStaffHealthHistory(
  connection: Connection,
  uid: string,
  query: { cursor?: string } = {},
): Promise<Page<StaffHealthUpdate>> {
  const path = `/staff/health-updates/${encodeURIComponent(uid)}`;
  return sendRequest(connection, { method: 'GET', path, query }, staffHealthUpdatePageSchema);
}
