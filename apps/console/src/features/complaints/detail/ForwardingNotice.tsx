import { type ForwardState, hasPermission } from '@civic/contract';
import { Text } from '@mantine/core';
import { HourglassIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../../ui/errorMessages';
import { Notice, NoticeButton } from '../../../ui/Notice';
import { useOfficial } from '../../session/officialContext';
import { useResendMutation } from '../actions/mutations';

interface ForwardingNoticeProps {
  id: string;
  forwardState: ForwardState;
  refusalStatus: number | null | undefined;
}

export function ForwardingNotice({ id, forwardState, refusalStatus }: ForwardingNoticeProps): ReactElement | null {
  switch (forwardState) {
    case 'delivered':
      return null;
    case 'pending':
      return (
        <Notice tone="warning" icon={HourglassIcon} title="Waiting for the grievance system">
          The ID will follow by itself. You can work on this complaint now.
        </Notice>
      );
    case 'refused':
      return (
        <Notice tone="danger" title="Refused by the grievance system">
          {refusalStatus && describeRefusal(refusalStatus)} Tell your administrator. You can still work on this
          complaint.
          <ResendButton id={id} />
        </Notice>
      );
  }
}

function ResendButton({ id }: { id: string }): ReactElement | null {
  const mutation = useResendMutation(id);
  if (!hasPermission(useOfficial(), 'assignComplaints')) return null;
  return (
    <>
      {mutation.error && (
        <Text fw={600} mt="xs">
          {getErrorMessage(mutation.error)}
        </Text>
      )}
      {mutation.data?.forwardState === 'refused' && (
        <Text fw={600} mt="xs">
          It was refused again.
        </Text>
      )}
      <NoticeButton display="block" mt="sm" loading={mutation.isPending} onClick={() => mutation.mutate()}>
        Send again
      </NoticeButton>
    </>
  );
}

function describeRefusal(refusalStatus: number): string {
  if ([401, 403].includes(refusalStatus)) return "It did not accept the city's access key.";
  if ([404, 405].includes(refusalStatus)) return 'It does not take complaints at the configured address.';
  if (refusalStatus === 409) return 'It reported a conflict with a complaint that it already has.';
  return "It did not accept the complaint's details.";
}
