import type { User } from '@civic/contract';
import { createContext, use } from 'react';

export const OfficialContext = createContext<User | null>(null);

/** Returns the signed-in official. */
export function useOfficial(): User {
  const official = use(OfficialContext);
  if (!official) throw new Error('useOfficial must be called inside SessionGuard');
  return official;
}
