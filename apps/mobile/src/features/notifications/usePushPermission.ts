import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../device/deviceServices';
import { type PermissionState, requestPermissionOrOpenSettings } from '../../device/permission';

interface PushPermission {
  /** Undefined while it is being read, and in a build without push. */
  state: PermissionState | undefined;
  /** The action that can turn push on. Null if there is nothing to turn on. */
  enableAction: { label: string; onPress: () => void } | null;
}

/** Read again at each return to the app, which may be from the system settings. */
export function usePushPermission(): PushPermission {
  const { t } = useTranslation();
  const { push, system } = useDeviceServices();
  const { data: state, refetch } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: push ? push.getPermission : skipToken,
    staleTime: 0,
    gcTime: 0,
  });
  const { mutate } = useMutation({
    mutationFn: async () => push && requestPermissionOrOpenSettings(push, system.openSettings),
    onSettled: () => refetch(),
  });

  if (state === undefined || state === 'granted') return { state, enableAction: null };
  return {
    state,
    enableAction: { label: t(state === 'blocked' ? 'common.openSettings' : 'notifications.turnOn'), onPress: mutate },
  };
}
