import { type Connection, sendRequest } from '../http/connection';
import type { Page } from '../http/pagination';
import { type StaffComplaint, staffComplaintSchema } from '../staff/schemas';
import {
  deliveryListSchema,
  type DeliverySystem,
  type QueuedDelivery,
  type RetryDeliveriesRequest,
  type RetryDeliveriesResult,
  retryDeliveriesResultSchema,
  type SystemStatus,
  systemStatusListSchema,
} from './schemas';

export function listSystemStatuses(connection: Connection): Promise<Page<SystemStatus>> {
  return sendRequest(connection, { method: 'GET', path: '/staff/systems' }, systemStatusListSchema);
}

/** Lists failed, then waiting deliveries, each oldest first, up to MAX_LISTED_DELIVERY_COUNT. Not paged. */
export function listDeliveries(connection: Connection, system: DeliverySystem): Promise<Page<QueuedDelivery>> {
  return sendRequest(connection, { method: 'GET', path: `/staff/systems/${system}/deliveries` }, deliveryListSchema);
}

/** Queues the next attempts for now. Jobs make them after the response. */
export function retryDeliveries(
  connection: Connection,
  system: DeliverySystem,
  body: RetryDeliveriesRequest = {},
): Promise<RetryDeliveriesResult> {
  const path = `/staff/systems/${system}/retry`;
  return sendRequest(connection, { method: 'POST', path, body }, retryDeliveriesResultSchema);
}

/** Sends an undelivered complaint to the grievance system again. The result's `forwardState` is the outcome. */
export function resendComplaint(connection: Connection, id: string): Promise<StaffComplaint> {
  const path = `/staff/complaints/${encodeURIComponent(id)}/resend`;
  return sendRequest(connection, { method: 'POST', path }, staffComplaintSchema);
}
