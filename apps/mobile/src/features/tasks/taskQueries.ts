import { getStaffComplaint, hasErrorCode, listTasks, type StaffComplaint } from '@civic/contract/phone';
import { type UseInfiniteQueryResult, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useDrafts } from '../../drafts/useDrafts';
import { usePagedQuery } from '../../session/usePagedQuery';
import { useConnection } from '../../session/useSession';
import { type CachedTask, groupTasks, type Task } from './groupTasks';
import { DONE_TASKS_QUERY_KEY, getTaskDetailQueryKey, OPEN_TASKS_QUERY_KEY, removeCachedTask } from './taskCache';

const OPEN_TASKS_POLL_INTERVAL_MS = 120_000;

interface TaskLists {
  tasks: Task[];
  openQuery: UseQueryResult<CachedTask[]>;
  doneQuery: UseInfiniteQueryResult<CachedTask[]>;
}

/** Returns the official's open tasks by due time, then the done ones, with the unsent updates applied. */
export function useTasks(): TaskLists {
  const connection = useConnection();
  const updates = useDrafts('statusUpdate');
  const openQuery = useQuery({
    queryKey: OPEN_TASKS_QUERY_KEY,
    queryFn: async () => (await listTasks(connection, { state: 'open' })).items,
    refetchInterval: OPEN_TASKS_POLL_INTERVAL_MS,
  });
  const doneQuery = usePagedQuery(DONE_TASKS_QUERY_KEY, (pageConnection, cursor) =>
    listTasks(pageConnection, { state: 'done', cursor }),
  );
  return { tasks: groupTasks([...(openQuery.data ?? []), ...(doneQuery.data ?? [])], updates), openQuery, doneQuery };
}

/** The data is null once the task is reassigned. Unlike an error, null is stored and replaces the citizen's details. */
export function useTaskDetailQuery(id: string): UseQueryResult<StaffComplaint | null> {
  const connection = useConnection();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getTaskDetailQueryKey(id),
    async queryFn() {
      try {
        return await getStaffComplaint(connection, id);
      } catch (error) {
        if (!hasErrorCode(error, 'notFound')) throw error;
        removeCachedTask(queryClient, id);
        return null;
      }
    },
    staleTime: 0,
  });
}
