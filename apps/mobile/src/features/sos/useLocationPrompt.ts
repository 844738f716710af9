import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../device/deviceServices';
import type { LocationService } from '../../device/location';
import { requestPermissionOrOpenSettings } from '../../device/permission';

type SetupStep = 'requestPermission' | 'openSettings' | 'enableLocation' | 'requestPrecision';

interface LocationPrompt {
  /** Whether the phone gives a position, but only an approximate one. */
  isApproximate: boolean;
  action: { label: string; onPress: () => void };
}

/** Returns the action that lets an alert include a precise position, or undefined if none is needed. */
export function useLocationPrompt(): LocationPrompt | undefined {
  const { t } = useTranslation();
  const { location, system } = useDeviceServices();
  const { data: setupStep, refetch } = useQuery({
    queryKey: ['locationSetupStep'],
    queryFn: () => findSetupStep(location),
    // Read again on each return from the system settings, and never persisted.
    staleTime: 0,
    gcTime: 0,
  });

  /** iOS has no dialog for this, and Android does not report whether it has shown its own. */
  async function requestPrecision(): Promise<void> {
    await location.requestPermission();
    if (await location.isApproximate()) await system.openSettings();
  }

  async function runSetupStep(): Promise<void> {
    if (setupStep === 'enableLocation') await location.promptToEnable();
    else if (setupStep === 'requestPrecision') await requestPrecision();
    else await requestPermissionOrOpenSettings(location, system.openSettings);
    await refetch();
  }

  if (!setupStep) return undefined;
  return {
    isApproximate: setupStep === 'requestPrecision',
    action: { label: t(`sos.locationOffer.${setupStep}`), onPress: () => void runSetupStep() },
  };
}

async function findSetupStep(location: LocationService): Promise<SetupStep | null> {
  const permission = await location.getPermission();
  if (permission !== 'granted') return permission === 'blocked' ? 'openSettings' : 'requestPermission';
  if (!(await location.isEnabled())) return 'enableLocation';
  return (await location.isApproximate()) ? 'requestPrecision' : null;
}
