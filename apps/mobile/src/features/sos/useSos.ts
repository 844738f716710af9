import { useStore } from 'zustand';
import type { Account } from '../../session/account';
import { useAccount, useSession } from '../../session/useSession';
import { listAlerts, type SosState } from './delivery/AlertRepository';
import { isActive, type LocalAlert } from './delivery/localAlert';

/** Returns the signed-in citizen's account, or that of a citizen whose session has just been revoked. */
export function useOptionalSosAccount(): Account | null {
  const session = useSession();
  const account = session.account ?? session.revokedAccount;
  return account?.user.role === 'citizen' ? account : null;
}

export function useSosAccount(): Account {
  const account = useOptionalSosAccount();
  if (!account) throw new Error('useSosAccount requires a signed-in or revoked citizen');
  return account;
}

export function useSosState(): SosState {
  return useStore(useSosAccount().sosSender.store);
}

export function useUnsentCancellationCount(): number {
  return useStore(useAccount().sosSender.cancellationQueue.store, ({ cancellations }) => cancellations.length);
}

export function useActiveAlerts(): LocalAlert[] {
  return listAlerts(useSosState()).filter(isActive);
}

export function useHasActiveAlert(): boolean {
  return useStore(useAccount().sosSender.store, (state) => listAlerts(state).some(isActive));
}
