import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';
import { createHash } from 'node:crypto';
import type { Dependencies } from '../dependencies';
import { RequestError } from './RequestError';

interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowMinutes: number;
}

/** Counts one request of `subject`, and throws a 429 beyond `limit`. A window starts at its first request. */
export async function enforceRateLimit(
  { database, clock }: Dependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const { name, maxRequestCount, windowMinutes } = limit;
  const now = clock.now();
  const expiresAt = addMinutes(now, windowMinutes);
  // A subject can be an email or IP address.
  const keyHash = createHash('sha256').update(`${name}:${subject}`).digest();
  const { requestCount } = await database
    .insertInto('rateLimits')
    .values({ keyHash, requestCount: 1, expiresAt })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        requestCount: sql`case when rate_limits.expires_at <= ${now} then 1 else rate_limits.request_count + 1 end`,
        expiresAt: sql`case when rate_limits.expires_at <= ${now} then ${expiresAt} else rate_limits.expires_at end`,
      }),
    )
    .returning('requestCount')
    .executeTakeFirstOrThrow();
  if (requestCount > maxRequestCount) {
    throw new RequestError(
      'rateLimited',
      `Rate limit exceeded: name=${name}, maxRequestCount=${maxRequestCount}, windowMinutes=${windowMinutes}`,
    );
  }
}
