import {
  type AuditEntry,
  type AuditQuery,
  type Connection,
  hasPermission,
  listAuditEntries,
  listOfficials,
  type Official,
} from '@civic/contract';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useNavigate } from 'react-router';
import { useServices } from '../../services';
import { type PagedQuery, usePagedQuery } from '../../usePagedQuery';
import { useOfficial } from '../session/officialContext';
import { updateSessionOfficial } from '../session/queries';

const OFFICIALS_KEY = ['officials'];

export function useOfficialsQuery(): UseQueryResult<Official[]> {
  const { connection } = useServices();
  return useQuery({ queryKey: OFFICIALS_KEY, queryFn: async () => (await listOfficials(connection)).items });
}

export function useAuditLogQuery(filters: AuditQuery): PagedQuery<AuditEntry> {
  return usePagedQuery({
    queryKey: ['auditLog', filters],
    fetchPage: (connection, cursor) => listAuditEntries(connection, { ...filters, cursor }),
  });
}

interface OfficialMutationOptions<Variables> {
  sendChange: (connection: Connection, variables: Variables) => Promise<Official>;
  onSuccess: (official: Official) => void;
}

/** Reloads the list after the change, and applies a change of the signed-in official to the session. */
export function useOfficialMutation<Variables = void>({
  sendChange,
  onSuccess,
}: OfficialMutationOptions<Variables>): UseMutationResult<Official, Error, Variables> {
  const { connection } = useServices();
  const queryClient = useQueryClient();
  const navigate = useNavigate();
  const signedInOfficial = useOfficial();

  function reloadOfficials(): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: OFFICIALS_KEY });
  }

  return useMutation({
    mutationFn: (variables) => sendChange(connection, variables),
    async onSuccess(official) {
      await reloadOfficials();
      onSuccess(official);
      if (official.uid !== signedInOfficial.uid || official.state === 'deactivated') return;
      if (!hasPermission(official, 'manageStaff')) await navigate('/complaints');
      updateSessionOfficial(queryClient, { ...signedInOfficial, ...official });
    },
    // A refusal often means that the list is out of date, and a request without a response may have succeeded.
    onError: () => void reloadOfficials(),
  });
}
