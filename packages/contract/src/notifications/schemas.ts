import * as z from 'zod';
import { languageSchema } from '../accounts/schemas';
import { createPageSchema, sequenceCursorSchema } from '../http/pagination';
import { timestampSchema } from '../validation/primitives';

/** The Android channel that the app creates and that each push message names. */
export const PUSH_CHANNEL_ID = 'complaints';

export const notificationListQuerySchema = z.object({
  cursor: sequenceCursorSchema.optional(),
  /** Defaults to the account's language, which lags behind the app's after an offline change. */
  language: languageSchema.optional(),
});

export const markReadRequestSchema = z.object({ includesOlder: z.boolean().default(false) });

export const pushTokenRequestSchema = z.object({
  pushToken: z.string().regex(/^Expo(nent)?PushToken\[[\w+/=-]{1,200}\]$/),
});

const notificationSchema = z.object({
  id: z.string(),
  /** A NotificationType. A newer server may send a type that this version does not list. */
  type: z.string(),
  /** The reader's relation to the complaint, which decides the screen that opens it. */
  audience: z.enum(['owner', 'follower', 'official']),
  complaintUuid: z.string(),
  title: z.string(),
  body: z.string(),
  isRead: z.boolean(),
  createdAt: timestampSchema,
});

export const notificationPageSchema = createPageSchema(notificationSchema);

/** The `data` of a push message. `uid` lets a shared phone ignore a message for its previous user. */
export const pushDataSchema = notificationSchema
  .pick({ id: true, audience: true, complaintUuid: true })
  .extend({ uid: z.string() });

export type NotificationType =
  'assigned' | 'inProgress' | 'resolved' | 'reopened' | 'closingSoon' | 'complaintIdIssued' | 'newTask' | 'escalated';

export type NotificationListQuery = z.infer<typeof notificationListQuerySchema>;
export type MarkReadRequest = z.infer<typeof markReadRequestSchema>;
export type PushTokenRequest = z.infer<typeof pushTokenRequestSchema>;
export type ComplaintNotification = z.infer<typeof notificationSchema>;
export type NotificationAudience = ComplaintNotification['audience'];
export type PushData = z.infer<typeof pushDataSchema>;
