import type { ComplaintFilter, ComplaintSummary } from '@civic/contract/phone';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { DraftOfType } from '../../drafts/draft';
import { useDrafts } from '../../drafts/useDrafts';
import { useComplaintList } from './complaintQueries';

type ListItem = { id: string; draft: DraftOfType<'complaint'> } | ComplaintSummary;

interface MyComplaints {
  /** Unsent drafts, then the server's complaints, each newest first. */
  items: ListItem[];
  listQuery: UseInfiniteQueryResult<ComplaintSummary[]>;
  /** When the listed complaints were fetched. */
  dataUpdatedAt: number;
}

export function useMyComplaints(filter: ComplaintFilter): MyComplaints {
  const drafts = useDrafts('complaint');
  const { items: complaints, listQuery, dataUpdatedAt } = useComplaintList(filter);
  const draftItems = (filter === 'resolved' ? [] : drafts)
    // After a lost response the server lists a complaint whose draft is still waiting for its retry.
    .filter(({ id, refusal }) => refusal !== null || !complaints.some((complaint) => complaint.id === id))
    .map((draft) => ({ id: `draft.${draft.id}`, draft }))
    .reverse();
  return { items: [...draftItems, ...complaints], listQuery, dataUpdatedAt };
}
