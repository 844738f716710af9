import type { Connection } from '@civic/contract/phone';
import { createContext, useContext } from 'react';
import type { Account } from './account';
import type { SessionState } from './sessionStore';

export const SessionContext = createContext<SessionState | null>(null);

export function useSession(): SessionState {
  const sessionState = useContext(SessionContext);
  if (!sessionState) throw new Error('useSession requires a SessionProvider');
  return sessionState;
}

/** Returns the connection that the contract's client functions take. */
export function useConnection(): Connection {
  return useSession().connection;
}

/** For screens behind a signed-in route guard. */
export function useAccount(): Account {
  const { account } = useSession();
  if (!account) throw new Error('useAccount requires a signed-in user');
  return account;
}
