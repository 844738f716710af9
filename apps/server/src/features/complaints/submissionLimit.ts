import type { Dependencies } from '../../dependencies';
import { enforceRateLimit, type RateLimit } from '../../http/rateLimit';

const SUBMISSION_LIMIT: RateLimit = { name: 'complaintSubmission', maxRequestCount: 60, windowMinutes: 60 };

/** A repeat of an accepted `id` is exempt, because it is how the app learns that its draft has arrived. */
export async function enforceSubmissionLimit(dependencies: Dependencies, uid: string, id: string): Promise<void> {
  const complaint = await dependencies.database
    .selectFrom('complaints')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!complaint) await enforceRateLimit(dependencies, SUBMISSION_LIMIT, uid);
}
