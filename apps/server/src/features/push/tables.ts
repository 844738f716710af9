import type { Generated, GeneratedAlways } from 'kysely';

export interface PushTables {
  /** Deleting a session deletes its token, and deleting a token deletes its deliveries. */
  pushTokens: { pushToken: string; sessionTokenHash: Buffer };
  /** The delivery of one notification to one push token. A successful receipt deletes the row. */
  pushDeliveries: {
    id: GeneratedAlways<string>;
    notificationId: string;
    pushToken: string;
    state: Generated<'pending' | 'sent' | 'failed'>;
    attemptCount: Generated<number>;
    /** The time of the next step: sending if `pending`, reading the receipt if `sent`. */
    dueAt: Date;
    ticketId: string | null;
    errorCode: string | null;
  };
}
