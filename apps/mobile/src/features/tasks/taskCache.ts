import { type StaffComplaint, type TaskComplaint, taskComplaintSchema } from '@civic/contract/phone';
import type { QueryClient } from '@tanstack/react-query';
import { patchPagedItems, patchQueryData } from '../../session/cachedData';
import { getReopenReason } from '../complaints/reopenReason';

const TASKS_QUERY_KEY = ['tasks'];
const DETAIL_QUERY_KEY = ['taskDetail', 'v2'];
export const TASK_QUERY_KEYS = [TASKS_QUERY_KEY, DETAIL_QUERY_KEY];
export const OPEN_TASKS_QUERY_KEY = [...TASKS_QUERY_KEY, 'open'];
export const DONE_TASKS_QUERY_KEY = [...TASKS_QUERY_KEY, 'done'];

export function getTaskDetailQueryKey(id: string): string[] {
  return [...DETAIL_QUERY_KEY, id];
}

export function convertToTaskComplaint(complaint: StaffComplaint): TaskComplaint {
  return taskComplaintSchema.parse({ ...complaint, reopenReason: getReopenReason(complaint) });
}

/** Shows the result of a status update on every screen at once, without waiting for a refetch that may fail. */
export async function cacheTask(queryClient: QueryClient, staffComplaint: StaffComplaint): Promise<void> {
  const complaint = convertToTaskComplaint(staffComplaint);
  const queryKey = getTaskDetailQueryKey(complaint.id);
  // A response that is still pending predates the update.
  await Promise.all([
    queryClient.cancelQueries({ queryKey }),
    queryClient.cancelQueries({ queryKey: TASKS_QUERY_KEY }),
  ]);
  // The repeat of an update, after a reassignment, is answered without the complaint's people.
  if (staffComplaint.assignedTo === null) {
    queryClient.setQueryData(queryKey, null);
    return removeCachedTask(queryClient, complaint.id);
  }
  queryClient.setQueryData(queryKey, staffComplaint);
  patchQueryData<TaskComplaint[]>(queryClient, OPEN_TASKS_QUERY_KEY, (items) =>
    items.map((item) => (item.id === complaint.id ? complaint : item)).filter(({ resolvedAt }) => resolvedAt === null),
  );
  if (complaint.resolvedAt !== null) {
    patchPagedItems<TaskComplaint>(queryClient, DONE_TASKS_QUERY_KEY, (items, pageIndex) => {
      const otherItems = items.filter(({ id }) => id !== complaint.id);
      return pageIndex === 0 ? [complaint, ...otherItems] : otherItems;
    });
  }
  void queryClient.invalidateQueries({ queryKey: TASKS_QUERY_KEY });
}

export function removeCachedTask(queryClient: QueryClient, id: string): void {
  const removeTask = (items: TaskComplaint[]): TaskComplaint[] => items.filter((item) => item.id !== id);
  patchQueryData(queryClient, OPEN_TASKS_QUERY_KEY, removeTask);
  patchPagedItems(queryClient, DONE_TASKS_QUERY_KEY, removeTask);
  // A response that is still pending may list the task.
  void queryClient.invalidateQueries({ queryKey: TASKS_QUERY_KEY });
}
