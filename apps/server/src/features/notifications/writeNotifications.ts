import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../dependencies';
import { enqueuePushDeliveries } from '../push/deliveries';
import { formatNotification, type NotificationContent } from './formatNotification';
import type { NotificationSubject } from './subject';

export type AddressedContent = NotificationContent & { readerUids: string[] };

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

  // One JSON parameter holds any number of followers. A statement can have at most 65,535 parameters.
  await sql`
    insert into notifications (id, uid, type, audience, texts, complaint_uuid, created_at)
    select id, uid, type, audience, texts, ${subject.id}, ${now}
    from json_populate_recordset(null::notifications, ${JSON.stringify(rows)})
  `.execute(dependencies.database);
  await enqueuePushDeliveries(
    dependencies,
    rows.map(({ id }) => id),
  );
}
