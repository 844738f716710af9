import { getStaffComplaint, listTasks, type StaffComplaint } from '@civic/contract/phone';
import { type UseInfiniteQueryResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDrafts } from '../../drafts/useDrafts';
import { usePagedQuery } from '../../session/usePagedQuery';
import { useConnection } from '../../session/useSession';
import { type CachedTask, groupTasks, type Task } from './groupTasks';
import { DONE_TASKS_QUERY_KEY, getTaskDetailQueryKey, OPEN_TASKS_QUERY_KEY } from './taskCache';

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

export function useTaskDetailQuery(id: string): UseQueryResult<StaffComplaint> {
  const connection = useConnection();
  return useQuery({
    queryKey: getTaskDetailQueryKey(id),
    queryFn: () => getStaffComplaint(connection, id),
    staleTime: 0,
  });
}
