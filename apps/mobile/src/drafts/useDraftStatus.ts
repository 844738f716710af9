import type { Tone } from '@civic/theme';
import type { Icon } from 'phosphor-react-native';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../device/useIsOnline';
import { translateErrorCode, translateFieldError } from '../i18n/errorMessages';
import { ALREADY_RECEIVED_CODE } from './deliverDraft';
import type { Draft } from './draft';
import { useIsSendingDraft } from './useDrafts';

interface DraftStatus {
  state: 'sending' | 'waiting' | 'refused';
  /** Props for a Badge. */
  badge: { icon: Icon; tone: Tone; label: string };
  /** What happens next, or why the draft was refused. */
  explanation: string;
}

export function useDraftStatus({ id, refusal }: Draft): DraftStatus {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSending = useIsSendingDraft(id);

  if (refusal) {
    const badge = { icon: WarningCircleIcon, tone: 'danger', label: t('drafts.refused') } as const;
    if (refusal.code === ALREADY_RECEIVED_CODE)
      return { state: 'refused', badge, explanation: t('drafts.alreadyReceived') };
    const explanation = refusal.fieldErrorCode
      ? translateFieldError(t, refusal.fieldErrorCode)
      : translateErrorCode(t, refusal.code);
    return { state: 'refused', badge, explanation };
  }
  if (isSending && isOnline) {
    const badge = { icon: CloudArrowUpIcon, tone: 'info', label: t('drafts.sending') } as const;
    return { state: 'sending', badge, explanation: t('drafts.sendingNow') };
  }
  const badge = { icon: CloudArrowUpIcon, tone: 'neutral', label: t('drafts.waiting') } as const;
  return { state: 'waiting', badge, explanation: t(isOnline ? 'drafts.retriesSoon' : 'drafts.sendsWhenOnline') };
}
