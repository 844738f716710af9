import {
  type ComplaintStatus,
  isOpenStatus,
  type StatusUpdateContent,
  type TaskComplaint,
} from '@civic/contract/phone';
import type { DraftOfType } from '../../drafts/draft';

export type UpdateDraft = DraftOfType<'statusUpdate'>;

/** A list that the first release cached has no `followerCount`. */
export type CachedTask = Omit<TaskComplaint, 'followerCount'> & { followerCount?: number };

interface TaskReport extends CachedTask {
  /** The status that the complaint will have when its unsent updates arrive. */
  expectedStatus: ComplaintStatus;
  /** Unsent and not refused, oldest first. */
  pendingUpdates: UpdateDraft[];
}

/** One visit for the officer: a complaint, or several citizens' complaints on one bin. */
export interface Task {
  id: string;
  state: 'open' | 'done';
  /** The first report represents the task in the list. */
  reports: [TaskReport, ...TaskReport[]];
}

/** Keeps the order of `complaints`. */
export function groupTasks(complaints: CachedTask[], updates: UpdateDraft[]): Task[] {
  const tasksById = new Map<string, Task>();
  for (const complaint of keepLatestVersions(complaints)) {
    const pendingUpdates = updates.filter(({ payload, refusal }) => payload.complaint.id === complaint.id && !refusal);
    const expectedStatus = pendingUpdates.at(-1)?.payload.content.status ?? complaint.status;
    const report = { ...complaint, expectedStatus, pendingUpdates };
    const state = isOpenStatus(expectedStatus) ? 'open' : 'done';
    // A bin's reports that were resolved within the same hour were one visit.
    const id = complaint.binId ? [complaint.binId, state, complaint.resolvedAt?.slice(0, 13)].join() : complaint.id;

    const task = tasksById.get(id);
    if (task) task.reports.push(report);
    else tasksById.set(id, { id, state, reports: [report] });
  }
  return [...tasksById.values()];
}

/** The open and done lists are fetched at different times, so both can hold one complaint. */
function keepLatestVersions(complaints: CachedTask[]): CachedTask[] {
  const complaintsById = new Map<string, CachedTask>();
  for (const complaint of complaints) {
    const { updatedAt = '' } = complaintsById.get(complaint.id) ?? {};
    if (complaint.updatedAt > updatedAt) complaintsById.set(complaint.id, complaint);
  }
  return [...complaintsById.values()];
}

/** Returns the reports of `task` that an update to `status` applies to. */
export function getUpdatableReports(task: Task, status: StatusUpdateContent['status']): TaskReport[] {
  return task.reports.filter(({ expectedStatus }) =>
    status === 'InProgress' ? expectedStatus === 'Assigned' : isOpenStatus(expectedStatus),
  );
}
