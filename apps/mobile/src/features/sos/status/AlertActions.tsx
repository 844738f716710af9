import { ChatTextIcon } from 'phosphor-react-native/src/icons/ChatText';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../../ui/ActionBar';
import { Button, type ButtonProps } from '../../../ui/Button';
import { CallButton } from '../CallButton';
import { getPhase, hasDeliveryFailed, isBeingSent, type LocalAlert } from '../delivery/localAlert';
import { useCloseSos } from '../useCloseSos';
import { useIsCompactLayout } from '../useIsCompactLayout';
import { useSmsBackup } from '../useSmsBackup';
import { useSosAccount, useSosState } from '../useSos';
import { useSecondsUntil } from './useSecondsUntil';

/** Always three buttons, so that Call and SMS never move under a finger when the phase changes. */
export function AlertActions({ alert, onCancel }: { alert: LocalAlert; onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  const { sosSender } = useSosAccount();
  const isCompact = useIsCompactLayout();
  const { recipient, openComposer } = useSmsBackup();
  const phaseAction = usePhaseAction(alert, onCancel);

  function sendSms(): void {
    // The composer suspends the app, so a waiting alert is sent first.
    void sosSender.synchronize();
    void sosSender.recordSmsOpened(alert.id);
    openComposer([alert]);
  }

  const smsLabel = recipient.isCommandCentre
    ? t('sos.smsCommandCentre')
    : t('sos.smsNumber', { phoneNumber: recipient.phoneNumber });
  const smsVariant = hasDeliveryFailed(alert) ? 'primary' : 'secondary';
  return (
    <ActionBar isPlain={!isCompact}>
      <CallButton variant="sos" />
      <Button variant={smsVariant} icon={ChatTextIcon} label={smsLabel} onPress={sendSms} />
      <Button variant="text" isCompact={isCompact} {...phaseAction} />
    </ActionBar>
  );
}

function usePhaseAction(alert: LocalAlert, onCancel: () => void): Pick<ButtonProps, 'label' | 'onPress'> {
  const { t } = useTranslation();
  const { sosSender } = useSosAccount();
  const { isSessionRevoked } = useSosState();
  const closeAction = { label: t('sos.leaveScreen'), onPress: useCloseSos() };
  const seconds = useSecondsUntil(alert.receipt?.cancelDeadlineMs ?? 0);

  if (isSessionRevoked || alert.isCancelRequested) return closeAction;
  if (isBeingSent(alert)) return { label: t('sos.stopTrying'), onPress: onCancel };
  if (getPhase(alert) === 'notDelivered') {
    return { label: t('sos.sendAgain'), onPress: () => void sosSender.sendAgain(alert.id) };
  }
  return seconds > 0 ? { label: t('sos.cancelFalseAlarm', { seconds }), onPress: onCancel } : closeAction;
}
