import type { Coordinates } from '@civic/contract/phone';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useDeviceServices } from '../../device/deviceServices';
import { showToast } from '../../ui/toast';

const DIRECTIONS_URL_PREFIX =
  Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'https://www.google.com/maps/dir/?api=1&destination=';

/** Returns a function that opens the route to `destination` in the platform's map app. */
export function useDirections(): (destination: Coordinates) => Promise<void> {
  const { t } = useTranslation();
  const { system } = useDeviceServices();
  return ({ lat, lng }) =>
    system
      .openUrl(`${DIRECTIONS_URL_PREFIX}${lat},${lng}`)
      .catch(() => showToast('error', t('common.directionsFailed')));
}
