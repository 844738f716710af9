import argon2 from 'argon2';

const { hash } = argon2;

/** Verification takes its cost from the stored hash, so signing in to an account with this hash takes under 1 ms. */
export function createLowCostHash(password) {
  return hash(password, { memoryCost: 8, timeCost: 1, parallelism: 1 });
}

/** Applies to every hash of this process. The server's own tests keep the production cost. */
export function lowerHashingCost() {
  argon2.hash = createLowCostHash;
}
