import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { type Placeholders, prepareQuery } from '../../database/prepareQuery';
import type { Dependencies } from '../../dependencies';
import { enqueuePushDeliveries } from '../push/deliveries';
import { formatNotification, type NotificationContent } from './formatNotification';
import type { NotificationSubject } from './subject';

export type AddressedContent = NotificationContent & { readerUids: string[] };

// One JSON parameter holds any number of followers. A statement can have at most 65,535 parameters.
const insertNotifications = prepareQuery(
  (database, { rowsJson, complaintUuid, now }: Placeholders<{ rowsJson: string; complaintUuid: string; now: Date }>) =>
    database
      .insertInto('notifications')
      .columns(['id', 'uid', 'type', 'audience', 'texts', 'complaintUuid', 'createdAt']).expression(sql`
        select id, uid, type, audience, texts, ${complaintUuid}, ${now}
        from json_populate_recordset(null::notifications, ${rowsJson})
      `),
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

  await insertNotifications(dependencies.database, { rowsJson: JSON.stringify(rows), complaintUuid: subject.id, now });
  await enqueuePushDeliveries(
    dependencies,
    rows.map(({ id }) => id),
  );
}
