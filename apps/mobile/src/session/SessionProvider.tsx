import { getCurrentUser } from '@civic/contract/phone';
import { focusManager, onlineManager, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { Fragment, type ReactElement, type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';
import { type StoreApi, useStore } from 'zustand';
import { useDeviceServices } from '../device/deviceServices';
import { useDraftTriggers } from '../drafts/useDrafts';
import { useAreasQuery, useCategoriesQuery, useCityConfig } from '../features/city/cityQueries';
import { useLanguageSynchronization } from '../features/profile/useLanguageSynchronization';
import { CURRENT_USER_QUERY_KEY } from '../features/profile/useStoreUser';
import type { SessionState } from './sessionStore';
import { sendQueuedSignOuts } from './signOutQueue';
import { SessionContext, useSession } from './useSession';

interface SessionProviderProps {
  sessionStore: StoreApi<SessionState>;
  children: ReactNode;
}

export function SessionProvider({ sessionStore, children }: SessionProviderProps): ReactElement {
  const { network } = useDeviceServices();
  const sessionState = useStore(sessionStore);

  useEffect(() => network.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [network]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);

  return (
    <SessionContext value={sessionState}>
      <QueryClientProvider client={sessionState.queryCache.queryClient}>
        <Fragment key={sessionState.connection.token}>
          <SignOutSender />
          {sessionState.account && <AccountSynchronizer />}
        </Fragment>
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
}

/** As a query, this is retried at launch, foreground and reconnection. */
function SignOutSender(): null {
  const deviceServices = useDeviceServices();
  useQuery({
    queryKey: ['queuedSignOuts'],
    queryFn: () => sendQueuedSignOuts(deviceServices).then(() => null),
    gcTime: 0,
  });
  return null;
}

/** While a user is signed in: synchronises the profile, sends the drafts, and caches what the forms need offline. */
function AccountSynchronizer(): null {
  const { connection, updateUser } = useSession();
  const { data: user, dataUpdatedAt } = useQuery({
    queryKey: CURRENT_USER_QUERY_KEY,
    queryFn: () => getCurrentUser(connection),
    gcTime: 0,
  });
  // `dataUpdatedAt` reruns this for an unchanged `user`, because any response proves that the account still exists.
  useEffect(() => {
    if (user) void updateUser(user);
  }, [user, dataUpdatedAt, updateUser]);
  useLanguageSynchronization();
  useDraftTriggers();
  useCityConfig();
  useAreasQuery();
  useCategoriesQuery();
  return null;
}
