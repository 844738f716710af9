import { type Connection, sendRequest } from '../http/connection';
import type { Page } from '../http/pagination';
import {
  type CloseSosRequest,
  type RaiseSosRequest,
  type SosAlert,
  sosAlertSchema,
  type SosHistoryQuery,
  type SosPosition,
  type StaffSosAlert,
  staffSosAlertPageSchema,
  staffSosAlertSchema,
} from './schemas';

/** A stream of server-sent events. */
export const SOS_EVENTS_PATH = '/staff/sos-alerts/events';

/** `heartbeat` is the first event and repeats. `alertChanged` has the data `{ id }`. */
export type SosEventName = 'heartbeat' | 'alertChanged';

export function raiseSosAlert(connection: Connection, body: RaiseSosRequest): Promise<SosAlert> {
  return sendRequest(connection, { method: 'POST', path: '/sos-alerts', body }, sosAlertSchema);
}

export function getSosAlert(connection: Connection, id: string): Promise<SosAlert> {
  return sendRequest(connection, { method: 'GET', path: getAlertPath(id) }, sosAlertSchema);
}

export function updateSosPosition(connection: Connection, id: string, body: SosPosition): Promise<SosAlert> {
  return sendRequest(connection, { method: 'POST', path: `${getAlertPath(id)}/position`, body }, sosAlertSchema);
}

/** A `cancelTooLate` rejection means that the status is unchanged and the false alarm has been recorded. */
export function cancelSosAlert(connection: Connection, id: string): Promise<SosAlert> {
  return sendRequest(connection, { method: 'POST', path: `${getAlertPath(id)}/cancel` }, sosAlertSchema);
}

/** Lists alerts of every status, newest first. */
export function listStaffSosAlerts(connection: Connection, query: SosHistoryQuery = {}): Promise<Page<StaffSosAlert>> {
  return sendRequest(connection, { method: 'GET', path: '/staff/sos-alerts', query }, staffSosAlertPageSchema);
}

/** Lists Sent, then Acknowledged, then recently Cancelled alerts, each oldest first. Not paged. */
export function listActiveSosAlerts(connection: Connection): Promise<Page<StaffSosAlert>> {
  return sendRequest(connection, { method: 'GET', path: '/staff/sos-alerts/active' }, staffSosAlertPageSchema);
}

export function getStaffSosAlert(connection: Connection, id: string): Promise<StaffSosAlert> {
  return sendRequest(connection, { method: 'GET', path: `/staff${getAlertPath(id)}` }, staffSosAlertSchema);
}

export function acknowledgeSosAlert(connection: Connection, id: string): Promise<StaffSosAlert> {
  const path = `/staff${getAlertPath(id)}/acknowledge`;
  return sendRequest(connection, { method: 'POST', path }, staffSosAlertSchema);
}

export function closeSosAlert(connection: Connection, id: string, body: CloseSosRequest): Promise<StaffSosAlert> {
  const path = `/staff${getAlertPath(id)}/close`;
  return sendRequest(connection, { method: 'POST', path, body }, staffSosAlertSchema);
}

/** Queues an open alert that the command centre refused for another attempt. */
export function resendSosAlert(connection: Connection, id: string): Promise<StaffSosAlert> {
  return sendRequest(connection, { method: 'POST', path: `/staff${getAlertPath(id)}/resend` }, staffSosAlertSchema);
}

function getAlertPath(id: string): string {
  return `/sos-alerts/${encodeURIComponent(id)}`;
}
