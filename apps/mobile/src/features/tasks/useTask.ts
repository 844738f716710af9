import type { StaffComplaint } from '@civic/contract/phone';
import type { UseQueryResult } from '@tanstack/react-query';
import { useDrafts } from '../../drafts/useDrafts';
import { groupTasks, type Task } from './groupTasks';
import { convertToTaskComplaint } from './taskCache';
import { useTaskDetailQuery, useTasks } from './taskQueries';

interface TaskState {
  task: Task | undefined;
  detailQuery: UseQueryResult<StaffComplaint | null>;
  dataUpdatedAt: number;
}

/** Returns the task that contains the complaint `id`, from the cached lists until the complaint itself has loaded. */
export function useTask(id: string): TaskState {
  const updates = useDrafts('statusUpdate');
  const { tasks, openQuery } = useTasks();
  const detailQuery = useTaskDetailQuery(id);
  const loadedComplaints = detailQuery.data ? [convertToTaskComplaint(detailQuery.data)] : [];
  const complaints = [...tasks.flatMap(({ reports }) => reports), ...loadedComplaints];
  return {
    task: groupTasks(complaints, updates).find(({ reports }) => reports.some((report) => report.id === id)),
    detailQuery,
    dataUpdatedAt: detailQuery.dataUpdatedAt || openQuery.dataUpdatedAt,
  };
}
