import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useTimeFormat } from '../../../i18n/useTimeFormat';
import { Notice } from '../../../ui/Notice';
import type { Receipt } from '../delivery/localAlert';
import { useSosAccount, useSosState } from '../useSos';

interface OpenAlertNoticeProps {
  receipt: Receipt;
  isCancelRequested: boolean;
}

/** For a Sent or Acknowledged alert: reports a revoked session, a pending or late cancellation, or a stale status. */
export function OpenAlertNotice({ receipt, isCancelRequested }: OpenAlertNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatRecentTime } = useTimeFormat();
  const { isSessionRevoked, isStatusStale } = useSosState();
  const { cancellations } = useStore(useSosAccount().sosSender.cancellationQueue.store);

  if (isSessionRevoked) return <Notice tone="warning" message={t('sos.signedOutNotice')} />;
  if (cancellations.some(({ id }) => id === receipt.id))
    return <Notice tone="warning" message={t('sos.cancelPending')} />;
  if (isCancelRequested) return <Notice tone="info" message={t('sos.cancelTooLate')} />;
  if (!isStatusStale) return null;
  const time = formatRecentTime(new Date(receipt.checkedAtMs));
  return <Notice tone="warning" icon={CloudSlashIcon} message={t('common.refreshFailed', { time })} />;
}
