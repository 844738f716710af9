import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../device/deviceServices';
import { showToast } from './toast';

/** Returns a function that opens the dialer, or shows the number if the phone cannot call. */
export function useDialer(): (phoneNumber: string) => Promise<void> {
  const { t } = useTranslation();
  const { system } = useDeviceServices();
  return (phoneNumber) =>
    system.openUrl(`tel:${phoneNumber}`).catch(() => showToast('error', t('common.callFailed', { phoneNumber })));
}
