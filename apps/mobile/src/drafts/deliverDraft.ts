import { ApiError, hasErrorCode, isTransientError, uploadPhoto } from '@civic/contract/phone';
import type { PhotoDirectory } from '../device/photos';
import type { Draft } from './draft';
import { type DraftRequestContext, hasComplaintArrived, sendDraftRequest } from './draftRequests';

const MAX_UPLOAD_RETRY_COUNT = 3;

/** The refusal code of an edit that was made after the server had received the draft. */
export const ALREADY_RECEIVED_CODE = 'alreadyReceived';

export type DeliveryOutcome = 'sent' | 'refused' | 'pending';

class MissingPhotoError extends Error {}

interface DeliveryContext extends DraftRequestContext {
  queueUpload: (upload: () => Promise<unknown>) => Promise<unknown>;
  photoDirectory: PhotoDirectory;
  /** Stores `changes` to the draft, and returns the changed draft. */
  updateDraft: (changes: Partial<Draft>) => Promise<Draft>;
}

/** Makes one attempt, and stores each completed step so that the next attempt does not repeat it. */
export async function deliverDraft(context: DeliveryContext, draft: Draft): Promise<DeliveryOutcome> {
  try {
    if (draft.attemptState === 'editedAfterAttempt' && (await hasComplaintArrived(context, draft.id))) {
      await context.updateDraft({ refusal: { code: ALREADY_RECEIVED_CODE } });
      return 'refused';
    }
    await uploadAndSend(context, draft).catch(async (error: unknown) => {
      if (!isExpiredUploadError(error)) throw error;
      const photos = draft.photos.map(({ id }) => ({ id, isUploaded: false }));
      await uploadAndSend(context, await context.updateDraft({ photos }));
    });
    return 'sent';
  } catch (error) {
    if (isTransientError(error) || hasErrorCode(error, 'invalidSession')) return 'pending';
    await context.updateDraft({ refusal: convertToRefusal(error) });
    return 'refused';
  }
}

/** Rethrows an `error` that is not caused by the draft's content. */
function convertToRefusal(error: unknown): Draft['refusal'] {
  if (error instanceof MissingPhotoError) return { code: 'missingPhoto', fieldErrorCode: 'unreadablePhoto' };
  if (error instanceof ApiError) return { code: error.code, fieldErrorCode: Object.values(error.fields)[0] };
  throw error;
}

async function uploadAndSend(context: DeliveryContext, draft: Draft): Promise<void> {
  let { photos } = draft;
  for (const { id } of draft.photos.filter((photo) => !photo.isUploaded)) {
    await uploadWithRetries(context, id);
    photos = photos.map((photo) => (photo.id === id ? { id, isUploaded: true } : photo));
    await context.updateDraft({ photos });
  }
  await sendDraftRequest(context, await context.updateDraft({ attemptState: 'attempted' }));
}

async function uploadWithRetries(
  { connection, photoDirectory, queueUpload }: DeliveryContext,
  id: string,
): Promise<void> {
  const file = await photoDirectory.readPhoto(id);
  if (!file) throw new MissingPhotoError(`Photo file does not exist: id=${id}`);
  for (let retryCount = 0; ; retryCount++) {
    try {
      await queueUpload(() => uploadPhoto(connection, { id, file }));
      return;
    } catch (error) {
      if (!isTransientError(error) || retryCount === MAX_UPLOAD_RETRY_COUNT) throw error;
    }
  }
}

/** The server deletes an upload that stays unattached for UNATTACHED_PHOTO_TTL_HOURS. */
function isExpiredUploadError(error: unknown): boolean {
  return error instanceof ApiError && Object.values(error.fields).includes('unknownPhoto');
}
