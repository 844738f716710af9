import argon2 from 'argon2';

/** Verification takes its cost from the stored hash, so signing in to an account with this hash takes under 1 ms. */
export function createLowCostHash(password) {
  return argon2.hash(password, { memoryCost: 8, timeCost: 1, parallelism: 1 });
}
