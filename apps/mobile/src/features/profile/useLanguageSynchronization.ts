import { updateLanguage } from '@civic/contract/phone';
import { useQuery } from '@tanstack/react-query';
import { useLanguage } from '../../i18n/i18n';
import { useAccount, useConnection } from '../../session/useSession';
import { useStoreUser } from './useStoreUser';

/** Copies the app's language to the server. As a query, it is retried at launch, foreground and reconnection. */
export function useLanguageSynchronization(): void {
  const { user } = useAccount();
  const connection = useConnection();
  const language = useLanguage();
  const storeUser = useStoreUser();

  useQuery({
    queryKey: ['languageUpdate', language],
    async queryFn() {
      await storeUser(await updateLanguage(connection, { language }));
      return language;
    },
    enabled: user.language !== language,
    staleTime: 0,
    gcTime: 0,
  });
}
