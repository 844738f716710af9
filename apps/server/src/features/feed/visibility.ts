import type { FeedPhoto, User } from '@civic/contract';
import type { Dependencies } from '../../dependencies';
import { createNotFoundError } from '../../http/RequestError';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import { IS_FEED_COMPLAINT } from '../complaints/queries';

/** Hides a photo from the locality feed, or shows it again. A repeat changes nothing and is not audited. */
export async function setPhotoVisibility(
  { database, clock }: Dependencies,
  actor: User,
  complaintUuid: string,
  { photoId, isHidden }: FeedPhoto,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const complaint = await transaction
      .selectFrom('complaints')
      .select(['complaintId', 'photoIds', 'hiddenPhotoIds'])
      .where('id', '=', complaintUuid)
      .where(IS_FEED_COMPLAINT)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!complaint?.photoIds.includes(photoId)) throw createNotFoundError('Feed photo', photoId);
    if (complaint.hiddenPhotoIds.includes(photoId) === isHidden) return;

    const otherHiddenIds = complaint.hiddenPhotoIds.filter((id) => id !== photoId);
    const hiddenPhotoIds = isHidden ? [...otherHiddenIds, photoId] : otherHiddenIds;
    await transaction.updateTable('complaints').set({ hiddenPhotoIds }).where('id', '=', complaintUuid).execute();
    await recordAuditEvent(
      { database: transaction, clock },
      {
        actorUid: actor.uid,
        action: isHidden ? 'hideFeedPhoto' : 'showFeedPhoto',
        // Readers of the audit log must not learn who complained.
        subjectUids: [],
        details: { complaintUuid, complaintId: complaint.complaintId, photoId },
      },
    );
  });
}
