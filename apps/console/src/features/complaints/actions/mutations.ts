import {
  assignComplaint,
  type AssignRequest,
  correctComplaint,
  type CorrectionRequest,
  type FeedPhoto,
  hasErrorCode,
  isTransientError,
  resendComplaint,
  type ResolutionCode,
  type StaffComplaint,
  type StaffComplaintSummary,
  STATUS_LABELS,
  updateComplaintStatus,
  updateFeedPhoto,
  uploadPhoto,
} from '@civic/contract';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { useServices } from '../../../services';
import type { SelectedPhoto } from '../../../ui/PhotoField';
import { showConfirmation } from '../../../ui/showConfirmation';
import { getComplaintKey, refreshComplaints } from '../queries';

const CONFLICT_ERROR_CODES = ['invalidTransition', 'complaintNotOpen', 'notFound'] as const;

type ComplaintMutation<Variables> = UseMutationResult<StaffComplaint, Error, Variables>;

type StatusSubmission = { remark: string; photo?: SelectedPhoto } & (
  { status: 'InProgress' } | { status: 'Resolved'; resolutionCode: ResolutionCode }
);

/** Whether the server refused a change because the complaint's status or officer changed first. */
export function isConflictError(error: unknown): boolean {
  return CONFLICT_ERROR_CODES.some((code) => hasErrorCode(error, code));
}

export function useAssignMutation(id: string): ComplaintMutation<AssignRequest> {
  const { connection } = useServices();
  return useComplaintMutation((request) => assignComplaint(connection, id, request));
}

export function useCorrectMutation(id: string): ComplaintMutation<CorrectionRequest> {
  const { connection } = useServices();
  return useComplaintMutation(
    (request) => correctComplaint(connection, id, request),
    () => 'The correction is saved.',
  );
}

export function useFeedPhotoMutation(id: string): ComplaintMutation<FeedPhoto> {
  const { connection } = useServices();
  return useComplaintMutation(
    (photo) => updateFeedPhoto(connection, id, photo),
    (_complaint, { isHidden }) =>
      isHidden ? 'The photo is now hidden from the locality feed.' : 'The photo is back in the locality feed.',
  );
}

export function useResendMutation(id: string): ComplaintMutation<void> {
  const { connection } = useServices();
  return useComplaintMutation(
    () => resendComplaint(connection, id),
    ({ complaintId }) => complaintId && `The grievance system accepted it as ${complaintId}.`,
  );
}

/** Takes the complaint as it was when the dialog opened. The server refuses the update if it was reopened since. */
export function useStatusMutation({ id, reopenCount }: StaffComplaintSummary): ComplaintMutation<StatusSubmission> {
  const { connection } = useServices();
  const uploadedPhotoId = useRef<string>(undefined);
  const requestIds = useRef(new Map<string, string>());

  /** An edited update gets a new key: under the old one the server could report success without saving the edit. */
  function getIdempotencyKey(update: object): string {
    const content = JSON.stringify(update);
    const requestId = requestIds.current.get(content) ?? crypto.randomUUID();
    requestIds.current.set(content, requestId);
    return requestId;
  }

  return useComplaintMutation(async ({ photo, ...fields }) => {
    if (photo && photo.id !== uploadedPhotoId.current) {
      uploadedPhotoId.current = (await uploadPhoto(connection, photo)).id;
    }
    const update = { ...fields, photoId: photo?.id, expectedReopenCount: reopenCount };
    return updateComplaintStatus(connection, id, { ...update, id: getIdempotencyKey(update) });
  });
}

function useComplaintMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<StaffComplaint>,
  formatConfirmation: (complaint: StaffComplaint, variables: Variables) => string | null = formatStatusConfirmation,
): ComplaintMutation<Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (complaint, variables) => {
      queryClient.setQueryData(getComplaintKey(complaint.id), complaint);
      void refreshComplaints(queryClient);
      const confirmation = formatConfirmation(complaint, variables);
      if (confirmation) showConfirmation(confirmation);
    },
    // The error is shown after the refresh, so its message can say what changed.
    onError: async (error) => {
      if (!isTransientError(error)) await refreshComplaints(queryClient);
    },
  });
}

function formatStatusConfirmation({ complaintId, status, assigneeName }: StaffComplaint): string {
  const outcome = status === 'Assigned' ? `assigned to ${assigneeName}` : STATUS_LABELS[status].toLowerCase();
  return `${complaintId ?? 'The complaint'} is now ${outcome}.`;
}
