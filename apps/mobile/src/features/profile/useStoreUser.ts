import type { User } from '@civic/contract/phone';
import { useQueryClient } from '@tanstack/react-query';
import { useSession } from '../../session/useSession';

/** The query with which SessionProvider refreshes the profile. */
export const CURRENT_USER_QUERY_KEY = ['currentUser'];

/** Returns a function that shows and stores the profile that the server has returned for a change. */
export function useStoreUser(): (user: User) => Promise<void> {
  const queryClient = useQueryClient();
  const { updateUser } = useSession();

  return async (user) => {
    // A refresh that started before the change would bring the old profile back.
    await queryClient.cancelQueries({ queryKey: CURRENT_USER_QUERY_KEY });
    queryClient.setQueryData(CURRENT_USER_QUERY_KEY, user);
    await updateUser(user);
  };
}
