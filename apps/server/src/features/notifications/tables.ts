import type { Language, NotificationAudience, NotificationType } from '@civic/contract';
import type { Generated, GeneratedAlways } from 'kysely';

export interface NotificationText {
  title: string;
  body: string;
}

export interface NotificationTables {
  notifications: {
    id: string;
    sequenceNo: GeneratedAlways<string>;
    /** The reader. */
    uid: string;
    complaintUuid: string;
    type: NotificationType;
    audience: NotificationAudience;
    /** Every language is stored, so that a reader who changes language can read the earlier notifications. */
    texts: Record<Language, NotificationText>;
    isRead: Generated<boolean>;
    createdAt: Date;
  };
}
