import type { RatingRequest, User } from '@civic/contract';
import type { Database } from '../../database/connection';
import { RequestError } from '../../http/RequestError';
import { getReadableComplaint } from './queries';

export async function saveRating(
  database: Database,
  citizen: User,
  id: string,
  { rating }: RatingRequest,
): Promise<void> {
  const ratedComplaint = await database
    .updateTable('complaints')
    .set({ rating })
    .where('id', '=', id)
    .where('uid', '=', citizen.uid)
    .where('resolvedAt', 'is not', null)
    .returning('id')
    .executeTakeFirst();
  if (ratedComplaint) return;
  const { status } = await getReadableComplaint(database, citizen, id);
  throw new RequestError('complaintNotResolved', `Complaint cannot be rated: id=${id}, status=${status}`);
}
