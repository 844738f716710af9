import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../device/deviceServices';
import { showToast } from '../../ui/toast';
import { useCityConfig } from '../city/cityQueries';
import type { LocalAlert } from './delivery/localAlert';
import { formatSmsText } from './formatSmsText';

interface SmsBackup {
  /** The command centre's line has no built-in default. Until it has loaded once, this is the emergency number. */
  recipient: { phoneNumber: string; isCommandCentre: boolean };
  /** Composes one message with the details of `alerts`. Its result never changes an alert. */
  openComposer: (alerts: LocalAlert[]) => void;
}

export function useSmsBackup(): SmsBackup {
  const { t } = useTranslation();
  const { sms, clock } = useDeviceServices();
  const { emergencyNumber, smsLine } = useCityConfig();
  const recipient = { phoneNumber: smsLine ?? emergencyNumber, isCommandCentre: smsLine !== undefined };

  function openComposer(alerts: LocalAlert[]): void {
    const text = alerts.map((alert) => formatSmsText(alert, clock.now())).join('\n\n');
    sms.openComposer(recipient.phoneNumber, text).catch((error: unknown) => {
      console.warn('Opening the SMS composer failed', error);
      showToast('error', t('sos.smsFailed', { phoneNumber: emergencyNumber }));
    });
  }

  return { recipient, openComposer };
}
