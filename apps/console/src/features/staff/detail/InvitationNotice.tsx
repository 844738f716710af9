import { INVITATION_TTL_DAYS, type Official, resendInvitation } from '@civic/contract';
import { EnvelopeSimpleIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { Notice, NoticeButton } from '../../../ui/Notice';
import { SaveErrorNotice } from '../../../ui/SaveErrorNotice';
import { showConfirmation } from '../../../ui/showConfirmation';
import { useOfficialMutation } from '../queries';

export function InvitationNotice({ official }: { official: Official }): ReactElement {
  const { mutate, isPending, error } = useOfficialMutation({
    sendChange: (connection) => resendInvitation(connection, official.uid),
    onSuccess: ({ email }) => showConfirmation(`A new invitation is on its way to ${email}.`),
  });

  return (
    <>
      <Notice tone="info" icon={EnvelopeSimpleIcon} title="Has not set a password yet">
        <div>
          The invitation’s code works for {INVITATION_TTL_DAYS} days. “Forgot password?” in the app or the console mails
          a new one on any day.
        </div>
        <NoticeButton mt="sm" loading={isPending} onClick={() => mutate()}>
          Send invitation again
        </NoticeButton>
      </Notice>
      {error && <SaveErrorNotice error={error} />}
    </>
  );
}
