import {
  type Connection,
  deleteAccount,
  type DeleteAccountRequest,
  hasErrorCode,
  isTransientError,
  type Session,
  signOut,
  type User,
} from '@civic/contract/phone';
import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { DeviceServices } from '../device/deviceServices';
import { type Account, deleteAccountData, openAccount } from './account';
import { copyCityQueries, openQueryCache, type QueryCache } from './queryCache';
import { enqueueSignOut } from './signOutQueue';
import { deleteSession, loadSession, saveSession, saveUser } from './storedSession';

/** Set while the result of a deletion request is unknown. */
const DELETION_PENDING_KEY = 'isDeletionPending';

/** Replaced as a whole at each sign-in and sign-out, so that a late response cannot reach the next user. */
interface SessionScope {
  connection: Connection;
  queryCache: QueryCache;
  /** Null for a guest. */
  account: Account | null;
}

export interface SessionState extends SessionScope {
  /** Whether the server, not the user, ended the previous session. */
  isRevoked: boolean;
  /** The account of that session, which keeps the SOS screens open with Call and SMS. */
  revokedAccount: Account | null;
  startSession: (session: Session) => Promise<void>;
  updateUser: (user: User) => Promise<void>;
  /** Signs out and deletes all of the user's data from the phone, unsent drafts included. Works offline. */
  endSession: () => Promise<void>;
  /** Deletes the account on the server, then ends the session. */
  eraseAccount: (request: DeleteAccountRequest) => Promise<void>;
  /** Ends the background work and keeps the stored data. */
  closeStore: () => void;
}

/** Restores the stored session without a network request. */
export async function openSessionStore(deviceServices: DeviceServices): Promise<StoreApi<SessionState>> {
  const { network, storage, photos, push } = deviceServices;
  let activeToken: string | undefined;
  let isDeletionInFlight = false;

  async function openScope(session: Session | null): Promise<SessionScope> {
    const token = session?.token;
    activeToken = token;
    const connection = {
      baseUrl: network.apiUrl,
      fetch: network.fetch,
      token,
      onInvalidSession: () => void handleRevocation(token),
    };
    const queryCache = await openQueryCache(storage, session?.user.uid ?? 'guest');
    const server = { connection, queryClient: queryCache.queryClient };
    return { connection, queryCache, account: session && (await openAccount(deviceServices, session.user, server)) };
  }

  async function replaceScope(session: Session | null, isRevoked: boolean): Promise<void> {
    const previousScope = store.getState();
    activeToken = undefined;
    const revokedAccount = isRevoked ? previousScope.account : null;
    if (revokedAccount) {
      revokedAccount.draftQueue.stop();
      revokedAccount.sosSender.handleRevocation();
    } else {
      stopBackgroundWork();
    }
    if (!session) void push?.unregister();
    await (session ? saveSession(deviceServices, session) : deleteSession(deviceServices));
    await previousScope.queryCache.destroy();
    const scope = await openScope(session);
    copyCityQueries(previousScope.queryCache.queryClient, scope.queryCache.queryClient);
    await photos.clearDownloads();
    store.setState({ ...scope, isRevoked, revokedAccount });
  }

  function stopBackgroundWork(): void {
    const { account, revokedAccount } = store.getState();
    account?.draftQueue.stop();
    (account ?? revokedAccount)?.sosSender.stop();
  }

  /** Keeps the user's drafts for that user's next sign-in, unless the session ended with the account's deletion. */
  async function handleRevocation(token: string | undefined): Promise<void> {
    if (token === undefined || token !== activeToken) return;
    activeToken = undefined;
    const isDeleted = store.getState().account?.userStorage.getValue(DELETION_PENDING_KEY, z.boolean());
    await (isDeleted ? endSession() : replaceScope(null, true));
  }

  async function updateUser(user: User): Promise<void> {
    const { account } = store.getState();
    if (activeToken === undefined || account?.user.uid !== user.uid) return;
    store.setState({ account: { ...account, user } });
    await Promise.all([
      saveUser(deviceServices, user),
      !isDeletionInFlight && account.userStorage.removeValue(DELETION_PENDING_KEY),
    ]);
  }

  async function endSession(): Promise<void> {
    try {
      await deleteSessionData();
    } catch (error) {
      // The user may still be signed in, and a stopped sender would ignore an SOS.
      store.getState().queryCache.stopPersisting();
      store.setState(await openScope(await loadSession(deviceServices)));
      throw error;
    }
  }

  async function deleteSessionData(): Promise<void> {
    const { connection, account, revokedAccount } = store.getState();
    const endedAccount = account ?? revokedAccount;
    stopBackgroundWork();
    if (endedAccount) await deleteAccountData(endedAccount);
    // SessionProvider sends the queue. If it cannot be stored, one attempt is made now.
    if (connection.token)
      await enqueueSignOut(deviceServices, connection.token).catch(
        () => void signOut(connection).catch(() => undefined),
      );
    await replaceScope(null, false);
  }

  async function eraseAccount(request: DeleteAccountRequest): Promise<void> {
    const { connection, account } = store.getState();
    isDeletionInFlight = true;
    try {
      await account?.userStorage.setValue(DELETION_PENDING_KEY, true);
      await deleteAccount(connection, request);
    } catch (error) {
      const isRefused = !isTransientError(error) && !hasErrorCode(error, 'invalidSession');
      if (isRefused) await account?.userStorage.removeValue(DELETION_PENDING_KEY);
      throw error;
    } finally {
      isDeletionInFlight = false;
    }
    await endSession();
  }

  function closeStore(): void {
    activeToken = undefined;
    stopBackgroundWork();
    store.getState().queryCache.stopPersisting();
  }

  const initialScope = await openScope(await loadSession(deviceServices));
  const store = createStore<SessionState>(() => ({
    ...initialScope,
    isRevoked: false,
    revokedAccount: null,
    startSession: (session) => replaceScope(session, false),
    updateUser,
    endSession,
    eraseAccount,
    closeStore,
  }));
  return store;
}
