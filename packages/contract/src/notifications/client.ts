import * as z from 'zod';
import { type Connection, sendRequest } from '../http/connection';
import type { Page } from '../http/pagination';
import {
  type ComplaintNotification,
  type MarkReadRequest,
  type NotificationListQuery,
  notificationPageSchema,
  type PushTokenRequest,
} from './schemas';

export function listNotifications(
  connection: Connection,
  query: NotificationListQuery = {},
): Promise<Page<ComplaintNotification>> {
  return sendRequest(connection, { method: 'GET', path: '/notifications', query }, notificationPageSchema);
}

export function markNotificationRead(connection: Connection, id: string, body: MarkReadRequest): Promise<void> {
  const path = `/notifications/${encodeURIComponent(id)}/read`;
  return sendRequest(connection, { method: 'POST', path, body }, z.void());
}

/** The token belongs to the connection's session, and is deleted with it. */
export function registerPushToken(connection: Connection, body: PushTokenRequest): Promise<void> {
  return sendRequest(connection, { method: 'PUT', path: '/me/push-token', body }, z.void());
}
