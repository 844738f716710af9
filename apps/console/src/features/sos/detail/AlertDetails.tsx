import {
  acknowledgeSosAlert,
  formatCityDateTime,
  getSosReference,
  hasErrorCode,
  OPEN_SOS_STATUSES,
  type SosForwardState,
  type StaffSosAlert,
} from '@civic/contract';
import { Box, Button, Group, Text, Title } from '@mantine/core';
import { CheckIcon } from '@phosphor-icons/react';
import { type ReactElement, useState } from 'react';
import { useNow } from '../../../services';
import { getColor } from '../../../ui/cssVariables';
import { getErrorMessage } from '../../../ui/errorMessages';
import { Notice } from '../../../ui/Notice';
import { ToneBadge } from '../../../ui/ToneBadge';
import { STATUS_APPEARANCES } from '../appearance';
import { TYPE_LABELS } from '../labels';
import { useAlertMutation } from '../queries';
import { TypeTile } from '../TypeTile';
import { AlertFacts } from './AlertFacts';
import { AlertNotices } from './AlertNotices';
import { CloseAlertDialog } from './CloseAlertDialog';

const FORWARD_STATE_LABELS: Record<SosForwardState, string> = {
  delivered: 'Delivered to the command centre system',
  pending: 'Sending to the command centre system',
  refused: 'Not forwarded to the command centre system',
  expired: 'Ended before it could reach the command centre system',
};

export function AlertDetails({ alert }: { alert: StaffSosAlert }): ReactElement {
  const { id, type, status, raisedAt, forwardState } = alert;
  const now = useNow();
  const acknowledgeMutation = useAlertMutation((connection) => acknowledgeSosAlert(connection, id));
  const [isClosing, setIsClosing] = useState(false);

  return (
    <>
      <Group gap="md">
        <TypeTile alert={alert} size={52} />
        <Box flex="1 1 160px">
          <Title order={2}>
            {TYPE_LABELS[type]} ·{' '}
            <Box component="span" display="inline-block">
              {getSosReference(alert)}
            </Box>
          </Title>
          <Text size="sm" c="dimmed">
            Raised {formatCityDateTime(raisedAt, now, 'en')} · {FORWARD_STATE_LABELS[forwardState]}
          </Text>
        </Box>
        {status === 'Sent' && (
          <Button
            bg={getColor('sos')}
            c={getColor('onHeader')}
            leftSection={<CheckIcon size={20} weight="bold" />}
            loading={acknowledgeMutation.isPending}
            onClick={() => acknowledgeMutation.mutate()}
          >
            Acknowledge
          </Button>
        )}
        {/* It takes the focus from the Acknowledge button that it replaces. */}
        {status === 'Acknowledged' && (
          <Button autoFocus={!acknowledgeMutation.isIdle} onClick={() => setIsClosing(true)}>
            Close alert
          </Button>
        )}
        {!OPEN_SOS_STATUSES.includes(status) && <ToneBadge {...STATUS_APPEARANCES[status]} label={status} />}
      </Group>
      {acknowledgeMutation.error && alert.acknowledgedAt === null && (
        <Notice tone="danger" title="Not acknowledged">
          {hasErrorCode(acknowledgeMutation.error, 'invalidTransition')
            ? 'The citizen cancelled this alert first.'
            : getErrorMessage(acknowledgeMutation.error)}
        </Notice>
      )}
      <AlertNotices alert={alert} />
      <AlertFacts alert={alert} />
      {isClosing && <CloseAlertDialog alert={alert} onClose={() => setIsClosing(false)} />}
    </>
  );
}
