import argon2 from 'argon2';
import { createCpuTaskLimiter } from '../../cpuTaskLimiter';

/** OWASP's recommended argon2id parameters. */
const HASH_OPTIONS = { type: argon2.argon2id, memoryCost: 19_456, timeCost: 2, parallelism: 1 } as const;

const limitConcurrency = createCpuTaskLimiter(2);

/** Never call this while holding a database connection: the call may queue behind other hashes. */
export function hashPassword(password: string): Promise<string> {
  return limitConcurrency(() => argon2.hash(password, HASH_OPTIONS));
}

/** Takes equally long without a `passwordHash`, so that timing does not reveal which accounts exist. */
export async function verifyPassword(passwordHash: string | null | undefined, password: string): Promise<boolean> {
  if (passwordHash) return limitConcurrency(() => argon2.verify(passwordHash, password));
  await hashPassword(password);
  return false;
}
