import { OPEN_SOS_STATUSES, type StaffSosAlert } from '@civic/contract';
import { ChecksIcon, GpsSlashIcon, HandPalmIcon } from '@phosphor-icons/react';
import type { ReactElement } from 'react';
import { useNow } from '../../../services';
import { Notice } from '../../../ui/Notice';
import { UserText } from '../../../ui/UserText';
import { formatInterval, getIntervalMs, OUTCOME_LABELS } from '../labels';
import { RefusalNotice } from './RefusalNotice';

/** A position that is older than this when it arrives gets a warning. */
const MAX_CURRENT_POSITION_AGE_MS = 120_000;
/** Longer than the first forwarding attempt, so that a healthy alert never shows the warning. */
const FORWARDING_WARNING_DELAY_MS = 3_000;

export function AlertNotices({ alert }: { alert: StaffSosAlert }): ReactElement {
  const { status, createdAt, falseAlarmReportedAt, outcome, remark } = alert;
  const now = useNow(FORWARDING_WARNING_DELAY_MS);
  const isForwardingLate =
    alert.forwardState === 'pending' &&
    alert.alertId === null &&
    getIntervalMs(createdAt, now) > FORWARDING_WARNING_DELAY_MS;
  return (
    <>
      {falseAlarmReportedAt && (
        <Notice tone="warning" icon={HandPalmIcon} title="The citizen reported a false alarm">
          This came {formatInterval(createdAt, falseAlarmReportedAt)} after the alert.
          {status !== 'Closed' && alert.mobile !== null && ' Call to confirm that they are safe.'}
        </Notice>
      )}
      {OPEN_SOS_STATUSES.includes(status) && <PositionNotice alert={alert} />}
      {isForwardingLate && (
        <Notice tone="warning" title="The command centre system does not have this alert yet">
          It is sent again every few seconds. Do not wait for it.
        </Notice>
      )}
      <RefusalNotice alert={alert} />
      {outcome && (
        <Notice tone="neutral" icon={ChecksIcon} title={OUTCOME_LABELS[outcome]}>
          {remark !== '' && <UserText text={remark} />}
        </Notice>
      )}
    </>
  );
}

function PositionNotice({ alert: { locatedAt, createdAt, mobile } }: { alert: StaffSosAlert }): ReactElement | null {
  if (locatedAt && getIntervalMs(locatedAt, createdAt) <= MAX_CURRENT_POSITION_AGE_MS) return null;
  const title = locatedAt
    ? `The position was already ${formatInterval(locatedAt, createdAt)} old when it arrived`
    : 'The phone sent no position';
  return (
    <Notice tone="warning" icon={GpsSlashIcon} title={title}>
      {mobile === null ? 'There is no number to call.' : 'Call the citizen to ask where they are.'}
    </Notice>
  );
}
