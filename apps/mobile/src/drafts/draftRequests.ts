import {
  type Connection,
  createComplaint,
  createHealthUpdate,
  getComplaint,
  hasErrorCode,
  updateComplaintStatus,
} from '@civic/contract/phone';
import type { QueryClient } from '@tanstack/react-query';
import { cacheComplaint } from '../features/complaints/complaintCache';
import { cacheHealthUpdate } from '../features/health/healthCache';
import { cacheTask } from '../features/tasks/taskCache';
import type { Draft } from './draft';

export interface DraftRequestContext {
  connection: Connection;
  queryClient: QueryClient;
}

/** Sends the request of a draft whose photos are uploaded, and puts the response in the query cache. */
export async function sendDraftRequest({ connection, queryClient }: DraftRequestContext, draft: Draft): Promise<void> {
  const { id, payload } = draft;
  const photoIds = draft.photos.map((photo) => photo.id);
  switch (payload.type) {
    case 'complaint':
      return cacheComplaint(queryClient, await createComplaint(connection, { ...payload.content, id, photoIds }));
    case 'statusUpdate': {
      const { complaint, content } = payload;
      const update = { ...content, id, photoId: photoIds[0], expectedReopenCount: complaint.reopenCount };
      return cacheTask(queryClient, await updateComplaintStatus(connection, complaint.id, update));
    }
    case 'healthUpdate':
      return cacheHealthUpdate(queryClient, await createHealthUpdate(connection, { ...payload.content, id }));
  }
}

/** Asks whether the server has the complaint of the draft `id`, and caches the complaint if so. */
export async function hasComplaintArrived(
  { connection, queryClient }: DraftRequestContext,
  id: string,
): Promise<boolean> {
  try {
    await cacheComplaint(queryClient, await getComplaint(connection, id));
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'notFound')) return false;
    throw error;
  }
}
