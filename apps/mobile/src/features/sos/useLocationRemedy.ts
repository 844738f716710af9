import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../device/deviceServices';
import type { LocationService } from '../../device/location';
import { requestPermissionOrOpenSettings } from '../../device/permission';

type LocationRemedy = 'requestPermission' | 'openSettings' | 'enableLocation';

/** Returns the action that lets an alert include a position, or undefined if none is needed. */
export function useLocationRemedy(): { label: string; onPress: () => void } | undefined {
  const { t } = useTranslation();
  const { location, system } = useDeviceServices();
  const { data: remedy, refetch } = useQuery({
    queryKey: ['locationRemedy'],
    queryFn: () => findRemedy(location),
    // Read again on each return from the system settings, and never persisted.
    staleTime: 0,
    gcTime: 0,
  });

  async function applyRemedy(): Promise<void> {
    if (remedy === 'enableLocation') await location.promptToEnable();
    else await requestPermissionOrOpenSettings(location, system.openSettings);
    await refetch();
  }

  return remedy ? { label: t(`sos.locationOffer.${remedy}`), onPress: () => void applyRemedy() } : undefined;
}

async function findRemedy(location: LocationService): Promise<LocationRemedy | null> {
  const permission = await location.getPermission();
  if (permission !== 'granted') return permission === 'blocked' ? 'openSettings' : 'requestPermission';
  return (await location.isEnabled()) ? null : 'enableLocation';
}
