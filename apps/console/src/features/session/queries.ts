import {
  type Connection,
  getCurrentUser,
  hasErrorCode,
  type SignInRequest,
  signInToConsole,
  signOut,
  type User,
} from '@civic/contract';
import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../../services';

const SESSION_KEY = 'session';
const SESSION_RETRY_INTERVAL_MS = 5_000;

/** `absent` means that the console was opened without a session. */
type SessionState = { status: 'signedIn'; official: User } | { status: 'absent' | 'signedOut' | 'expired' };

async function fetchSession(connection: Connection, queryClient: QueryClient): Promise<SessionState> {
  try {
    const official = await getCurrentUser(connection);
    const session = queryClient.getQueryData<SessionState>([SESSION_KEY]);
    // Tabs share the session cookie, so somebody else may have signed in from another tab.
    if (session?.status === 'signedIn' && session.official.uid !== official.uid) {
      replaceSession(queryClient, { status: 'signedIn', official });
    }
    return { status: 'signedIn', official };
  } catch (error) {
    if (!hasErrorCode(error, 'invalidSession')) throw error;
    // If an official was signed in, the connection has just called `expireSession`.
    return queryClient.getQueryData<SessionState>([SESSION_KEY]) ?? { status: 'absent' };
  }
}

/** Stores `session` and removes all data that the previous session cached. */
function replaceSession(queryClient: QueryClient, session: SessionState): void {
  queryClient.setQueryData([SESSION_KEY], session);
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== SESSION_KEY });
}

export function expireSession(queryClient: QueryClient): void {
  const session = queryClient.getQueryData<SessionState>([SESSION_KEY]);
  if (session?.status === 'signedIn') replaceSession(queryClient, { status: 'expired' });
}

export function reloadSession(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [SESSION_KEY] }, { cancelRefetch: false });
}

export function updateSessionOfficial(queryClient: QueryClient, official: User): void {
  queryClient.setQueryData<SessionState>([SESSION_KEY], { status: 'signedIn', official });
}

export function useSessionQuery(): UseQueryResult<SessionState> {
  const { connection } = useServices();
  return useQuery({
    queryKey: [SESSION_KEY],
    queryFn: ({ client }) => fetchSession(connection, client),
    staleTime: Infinity,
    // An administrator may have changed the official's permissions.
    refetchOnWindowFocus: ({ state }) => state.data?.status === 'signedIn' && 'always',
    // An unattended SOS desk must recover from an outage by itself.
    refetchInterval: ({ state }) => state.data === undefined && SESSION_RETRY_INTERVAL_MS,
    refetchIntervalInBackground: true,
  });
}

export function useSignInMutation(): UseMutationResult<User, Error, SignInRequest> {
  const { connection } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (credentials) => signInToConsole(connection, credentials),
    onSuccess: (official) => replaceSession(queryClient, { status: 'signedIn', official }),
  });
}

export function useSignOutMutation(): UseMutationResult<void, Error, void> {
  const { connection } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => signOut(connection),
    onSuccess: () => replaceSession(queryClient, { status: 'signedOut' }),
  });
}
