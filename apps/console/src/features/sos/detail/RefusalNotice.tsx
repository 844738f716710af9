import { canResendAlert, resendSosAlert, type StaffSosAlert } from '@civic/contract';
import { Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../../ui/errorMessages';
import { Notice, NoticeButton } from '../../../ui/Notice';
import { HELD_BACK_WARNING } from '../heldBackWarning';
import { useAlertMutation } from '../queries';

/** Stays mounted while the alert is sent again, so that it can tell a repeated refusal from the first. */
export function RefusalNotice({ alert }: { alert: StaffSosAlert }): ReactElement | null {
  const resendMutation = useAlertMutation((connection) => resendSosAlert(connection, alert.id));
  if (alert.forwardState !== 'refused') return null;

  const subject = alert.alertId ? 'an update' : 'this alert';
  const resendButton = canResendAlert(alert) && (
    <NoticeButton loading={resendMutation.isPending} onClick={() => resendMutation.mutate()}>
      Send again
    </NoticeButton>
  );
  const { title, message } =
    alert.forwardRefusalStatus === null
      ? HELD_BACK_WARNING
      : {
          title: `The command centre system refused ${subject}${resendMutation.isSuccess ? ' again' : ''}`,
          message: `Pass it on yourself, and tell your administrator (HTTP status ${alert.forwardRefusalStatus}).`,
        };
  return (
    <Notice tone="danger" title={title} action={resendButton}>
      {message}
      {resendMutation.error && resendButton && <Text fw={600}>{getErrorMessage(resendMutation.error)}</Text>}
    </Notice>
  );
}
