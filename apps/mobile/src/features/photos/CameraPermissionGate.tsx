import { useQuery } from '@tanstack/react-query';
import { CameraSlashIcon } from 'phosphor-react-native/src/icons/CameraSlash';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../device/deviceServices';
import { requestPermissionOnce, requestPermissionOrOpenSettings } from '../../device/permission';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { HaloIcon } from '../../ui/HaloIcon';
import { ScrollScreen } from '../../ui/Screen';
import { StateMessage } from '../../ui/StateMessage';

interface CameraPermissionGateProps {
  /** The header of the screen that replaces `children`. */
  header: ReactNode;
  /** A button for the fallback action, which needs no camera. */
  alternative: ReactNode;
  children: ReactElement;
}

/** Renders `children` once the camera is allowed. Its first mount asks for the permission. */
export function CameraPermissionGate({ header, alternative, children }: CameraPermissionGateProps): ReactElement {
  const { t } = useTranslation();
  const { camera, system } = useDeviceServices();
  const {
    data: permission,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: () => requestPermissionOnce(camera),
    gcTime: 0,
    // The user may be returning from the system settings.
    refetchOnWindowFocus: 'always',
  });
  if (permission === 'granted') return children;
  if (isPending) return <ScrollScreen header={header}>{null}</ScrollScreen>;

  const isBlocked = permission === 'blocked';
  const footer = (
    <ActionBar isPlain>
      <Button
        label={t(isBlocked ? 'common.openSettings' : 'camera.allow')}
        onPress={() => requestPermissionOrOpenSettings(camera, system.openSettings).then(() => refetch())}
      />
      {alternative}
    </ActionBar>
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      <StateMessage
        isCentered
        illustration={<HaloIcon icon={CameraSlashIcon} tone="warning" />}
        title={t('camera.permissionTitle')}
        message={t(isBlocked ? 'camera.blockedMessage' : 'camera.deniedMessage')}
      />
    </ScrollScreen>
  );
}
