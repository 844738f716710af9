import { type Contact, listContacts } from '@civic/contract/phone';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDatasetPersister } from '../../session/useDatasetPersister';
import { useConnection } from '../../session/useSession';
import type { RefreshOptions } from '../city/refreshOptions';
import { completeDepartmentNames } from './contactDirectory';

export function useContactsQuery(refreshOptions: RefreshOptions): UseQueryResult<Contact[]> {
  const connection = useConnection();
  return useQuery<Contact[]>({
    ...refreshOptions,
    queryKey: ['contacts'],
    queryFn: async () => (await listContacts(connection)).items,
    persister: useDatasetPersister(),
    select: completeDepartmentNames,
  });
}
