import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { Request } from 'express';
import { sql } from 'kysely';
import { createHash } from 'node:crypto';
import { type Placeholders, prepareQuery } from '../database/prepareQuery';
import type { Dependencies } from '../dependencies';
import { RateLimitError } from './RequestError';

export interface RateLimit {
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
  const now = clock.now();
  const expiresAt = addMinutes(now, limit.windowMinutes);
  const [counter] = await incrementCounter(database, { keyHash: hashKey(limit, subject), now, expiresAt });
  if (!counter) throw new Error(`Counter upsert returned no row: name=${limit.name}`);
  if (counter.requestCount > limit.maxRequestCount) throw createRateLimitError(limit, counter.expiresAt, now);
}

const incrementCounter = prepareQuery(
  (database, { keyHash, now, expiresAt }: Placeholders<{ keyHash: Buffer; now: Date; expiresAt: Date }>) =>
    database
      .insertInto('rateLimits')
      .values({ keyHash, requestCount: 1, expiresAt })
      .onConflict((conflict) =>
        conflict.column('keyHash').doUpdateSet({
          requestCount: sql`case when rate_limits.expires_at <= ${now} then 1 else rate_limits.request_count + 1 end`,
          expiresAt: sql`case when rate_limits.expires_at <= ${now} then ${expiresAt} else rate_limits.expires_at end`,
        }),
      )
      .returning(['requestCount', 'expiresAt']),
);

/** Runs `attempt`, and counts it against each limit only if it fails, which it reports by returning undefined. */
export async function limitFailedAttempts<Result>(
  dependencies: Dependencies,
  counters: { limit: RateLimit; subject: string }[],
  attempt: () => Promise<Result | undefined>,
): Promise<Result | undefined> {
  for (const { limit, subject } of counters) await rejectIfExhausted(dependencies, limit, subject);
  const result = await attempt();
  for (const { limit, subject } of counters) {
    if (result === undefined) await enforceRateLimit(dependencies, limit, subject);
    // Concurrent guesses all pass the first check. This one keeps a correct guess among them from succeeding.
    else await rejectIfExhausted(dependencies, limit, subject);
  }
  return result;
}

export async function clearRateLimit({ database }: Dependencies, limit: RateLimit, subject: string): Promise<void> {
  await database.deleteFrom('rateLimits').where('keyHash', '=', hashKey(limit, subject)).execute();
}

/** Skips a counter that is in use. Waiting for it would keep other counters locked, which an SOS may need. */
export async function deleteExpiredRateLimits({ database, clock }: Dependencies): Promise<void> {
  const expiredKeys = database.selectFrom('rateLimits').select('keyHash').where('expiresAt', '<=', clock.now());
  await database.deleteFrom('rateLimits').where('keyHash', 'in', expiredKeys.forUpdate().skipLocked()).execute();
}

/** Express has no address for a client that has already disconnected. */
export function getClientAddress(request: Request): string {
  return request.ip ?? 'disconnected';
}

async function rejectIfExhausted({ database, clock }: Dependencies, limit: RateLimit, subject: string): Promise<void> {
  const now = clock.now();
  const counter = await database
    .selectFrom('rateLimits')
    .select('expiresAt')
    .where('keyHash', '=', hashKey(limit, subject))
    .where('requestCount', '>=', limit.maxRequestCount)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (counter) throw createRateLimitError(limit, counter.expiresAt, now);
}

/** `subject` can be an email or IP address, so it is not stored as text. */
function hashKey({ name }: RateLimit, subject: string): Buffer {
  return createHash('sha256').update(`${name}:${subject}`).digest();
}

function createRateLimitError(
  { name, maxRequestCount, windowMinutes }: RateLimit,
  expiresAt: Date,
  now: Date,
): RateLimitError {
  return new RateLimitError(
    `Rate limit exceeded: name=${name}, maxRequestCount=${maxRequestCount}, windowMinutes=${windowMinutes}`,
    differenceInSeconds(expiresAt, now, { roundingMethod: 'ceil' }),
  );
}
