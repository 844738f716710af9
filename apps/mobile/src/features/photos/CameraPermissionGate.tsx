import { useQuery } from '@tanstack/react-query';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { CameraSlashIcon } from 'phosphor-react-native/src/icons/CameraSlash';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../device/deviceServices';
import { requestPermissionOnce, requestPermissionOrOpenSettings, useIsAskingPermission } from '../../device/permission';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { HaloIcon } from '../../ui/HaloIcon';
import { IconTile } from '../../ui/IconTile';
import { ScrollScreen } from '../../ui/Screen';
import { StateMessage } from '../../ui/StateMessage';

interface CameraPermissionGateProps {
  /** The header of the screen that replaces `children`. */
  header: ReactNode;
  /** Why the camera is needed. Shown while the system asks for the permission. */
  purpose: string;
  /** A button for the fallback action, which needs no camera. */
  alternative: ReactNode;
  children: ReactElement;
}

/** Renders `children` once the camera is allowed. Its first mount asks for the permission. */
export function CameraPermissionGate({
  header,
  purpose,
  alternative,
  children,
}: CameraPermissionGateProps): ReactElement {
  const { t } = useTranslation();
  const { camera, system } = useDeviceServices();
  const isAsking = useIsAskingPermission(camera);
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
  if (isAsking) {
    // At the top of the screen, because the system's dialog covers the middle.
    return (
      <ScrollScreen header={header} footer={<ActionBar isPlain>{alternative}</ActionBar>}>
        <StateMessage
          illustration={<IconTile icon={CameraIcon} tone="primary" size={64} />}
          title={t('camera.askingTitle')}
          message={purpose}
        />
      </ScrollScreen>
    );
  }
  // Reading the permission takes a moment, in which a user who has granted it must see no request.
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
