import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../device/useIsOnline';
import { useDrafts, useIsSendingAnyDraft } from '../../drafts/useDrafts';
import { useAccount } from '../../session/useSession';
import { Notice } from '../../ui/Notice';

/** A resolved task leaves the open list before its update has arrived, and updates are sent only while the app is open. */
export function UnsentUpdatesNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { draftQueue } = useAccount();
  const count = useDrafts('statusUpdate').filter(({ refusal }) => refusal === null).length;
  const isOnline = useIsOnline();
  const isSending = useIsSendingAnyDraft() && isOnline;
  if (count === 0) return null;
  if (isSending) return <Notice tone="info" icon={CloudArrowUpIcon} message={t('tasks.sendingUpdates', { count })} />;
  return (
    <Notice
      tone="warning"
      icon={CloudArrowUpIcon}
      message={t('tasks.unsentUpdates', { count })}
      action={isOnline ? { label: t('drafts.sendNow'), onPress: () => void draftQueue.sendDrafts() } : undefined}
    />
  );
}
