import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { type Placeholders, prepareQuery } from '../../database/prepareQuery';
import type { Dependencies } from '../../dependencies';
import { formatNotification, type NotificationContent } from './formatNotification';
import type { NotificationSubject } from './subject';

export type AddressedContent = NotificationContent & { readerUids: string[] };

interface InsertParameters {
  /** One JSON parameter holds any number of followers. A statement can have at most 65,535 parameters. */
  rowsJson: string;
  complaintUuid: string;
  now: Date;
  isPushEnabled: boolean;
}

/** Also inserts a delivery for each push token of each reader. The `sendPushMessages` job sends it after the commit. */
const insertNotifications = prepareQuery(
  (database, { rowsJson, complaintUuid, now, isPushEnabled }: Placeholders<InsertParameters>) => {
    const notificationRows = sql`
      select id, uid, type, audience, texts, ${complaintUuid}, ${now}
      from json_populate_recordset(null::notifications, ${rowsJson})
    `;
    // The lock skips a token that a concurrent sign-out deletes, which would otherwise violate the foreign key.
    const deliveryRows = sql`
      select notification.id, push_token, ${now}
      from notification, lateral (
        select push_token from sessions join push_tokens on session_token_hash = token_hash
        where sessions.uid = notification.uid
        for key share of push_tokens
      ) as token
      where ${isPushEnabled}
    `;
    return database
      .with('notification', (query) =>
        query
          .insertInto('notifications')
          .columns(['id', 'uid', 'type', 'audience', 'texts', 'complaintUuid', 'createdAt'])
          .expression(notificationRows)
          .returning(['id', 'uid']),
      )
      .insertInto('pushDeliveries')
      .columns(['notificationId', 'pushToken', 'dueAt'])
      .expression(deliveryRows);
  },
);

/** Writes a notification for each reader and queues its push. `dependencies.database` is the change's transaction. */
export async function writeNotifications(
  dependencies: Dependencies,
  subject: NotificationSubject,
  contents: AddressedContent[],
): Promise<void> {
  const now = dependencies.clock.now();
  const rows = contents.flatMap((content) => {
    const texts = {
      en: formatNotification(content, { subject, now, language: 'en' }),
      te: formatNotification(content, { subject, now, language: 'te' }),
    };
    return content.readerUids.map((uid) => ({
      id: randomUUID(),
      uid,
      type: content.type,
      audience: content.audience,
      texts,
    }));
  });
  if (rows.length === 0) return;

  await insertNotifications(dependencies.database, {
    rowsJson: JSON.stringify(rows),
    complaintUuid: subject.id,
    now,
    isPushEnabled: Boolean(dependencies.pushService),
  });
}
