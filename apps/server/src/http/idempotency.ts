import { RequestError } from './RequestError';

interface IdempotentWrite<Result> {
  /** Runs in a transaction of its own, and throws a RequestError if its idempotency key is already stored. */
  write: () => Promise<Result>;
  /** Returns whether the key belongs to an earlier copy of the request. Throws `idConflict` if it is another request's. */
  isRepeat: () => Promise<boolean>;
}

/**
 * Returns the result of `write`, or undefined for a repeat, which succeeds whichever rule would refuse it now.
 * `isRepeat` runs only after a refusal, which saves the first request a query and also detects a concurrent copy.
 */
export async function runIdempotentWrite<Result>({
  write,
  isRepeat,
}: IdempotentWrite<Result>): Promise<Result | undefined> {
  try {
    return await write();
  } catch (error) {
    if (error instanceof RequestError && (await isRepeat())) return undefined;
    throw error;
  }
}
