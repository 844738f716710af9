import { ChatTextIcon } from 'phosphor-react-native/src/icons/ChatText';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui/Notice';
import { useSmsBackup } from '../useSmsBackup';

/** Explains an SMS recipient other than the command centre. */
export function SmsRecipientNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { isCommandCentre, phoneNumber } = useSmsBackup().recipient;
  if (isCommandCentre) return null;
  return <Notice tone="info" icon={ChatTextIcon} message={t('sos.smsLineUnknown', { phoneNumber })} />;
}
