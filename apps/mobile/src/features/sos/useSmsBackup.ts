import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../device/deviceServices';
import { showToast } from '../../ui/toast';
import { useCityConfig } from '../city/cityQueries';
import type { LocalAlert } from './delivery/localAlert';
import { formatSmsText } from './formatSmsText';

/** Returns a function that opens the SMS composer with an alert's details. Its result never changes the alert. */
export function useSmsBackup(): (alert: LocalAlert) => void {
  const { t } = useTranslation();
  const { sms, clock } = useDeviceServices();
  // The SMS line has no built-in default, so it is unknown until the configuration has loaded once.
  const { emergencyNumber, smsLine = emergencyNumber } = useCityConfig();

  return (alert) => {
    sms.openComposer(smsLine, formatSmsText(alert, clock.now())).catch((error: unknown) => {
      console.warn('Opening the SMS composer failed', error);
      showToast('error', t('sos.smsFailed', { phoneNumber: emergencyNumber }));
    });
  };
}
