import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '../../../i18n/useTimeFormat';
import { Notice } from '../../../ui/Notice';
import { getCancellationState, isActive, type LocalAlert } from '../delivery/localAlert';
import { useSosState } from '../useSos';

/** For a Sent or Acknowledged alert: reports a revoked session, a pending or late cancellation, or a stale status. */
export function OpenAlertNotice({ alert }: { alert: LocalAlert }): ReactElement | null {
  const { t } = useTranslation();
  const { formatRecentTime } = useTimeFormat();
  const { isSessionRevoked, isStatusStale } = useSosState();
  const cancellationState = getCancellationState(alert);

  if (!alert.receipt || !isActive(alert)) return null;
  if (isSessionRevoked) return <Notice tone="warning" message={t('sos.signedOutNotice')} />;
  if (cancellationState === 'pending') return <Notice tone="warning" message={t('sos.cancelPending')} />;
  if (cancellationState === 'tooLate') return <Notice tone="info" message={t('sos.cancelTooLate')} />;
  if (!isStatusStale) return null;
  const time = formatRecentTime(new Date(alert.receipt.checkedAtMs));
  return <Notice tone="warning" icon={CloudSlashIcon} message={t('common.refreshFailed', { time })} />;
}
