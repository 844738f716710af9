import { radius, spacing } from '@civic/theme';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { ViewfinderHandle } from '../../device/camera';
import { useDeviceServices } from '../../device/deviceServices';
import { Button } from '../../ui/Button';
import { FullScreenModal } from '../../ui/FullScreenModal';
import { MediaFrame } from '../../ui/MediaFrame';
import { Notice } from '../../ui/Notice';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { createThemedStyles, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { CameraPermissionGate } from './CameraPermissionGate';
import { TorchButton } from './TorchButton';

interface CameraModalProps {
  onCapture: (uri: string) => void;
  /** Also called after `onCapture`. */
  onClose: () => void;
}

export function CameraModal(props: CameraModalProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FullScreenModal title={t('photos.camera')} onClose={props.onClose}>
      <CameraPermissionGate
        header={<ScreenHeader title={t('photos.camera')} onBack={props.onClose} />}
        purpose={t('camera.photoPurpose')}
        alternative={<Button variant="secondary" label={t('common.cancel')} onPress={props.onClose} />}
      >
        <PhotoCapture {...props} />
      </CameraPermissionGate>
    </FullScreenModal>
  );
}

function PhotoCapture({ onCapture, onClose }: CameraModalProps): ReactElement {
  const { t } = useTranslation();
  const { camera } = useDeviceServices();
  const styles = useStyles();
  const colors = useColors();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const captureMutation = useMutation({ mutationFn: async () => viewfinderRef.current?.takePhoto() });
  const isBusy = cameraState === 'starting' || captureMutation.isPending;

  function finishCapture(uri: string | undefined): void {
    if (uri) onCapture(uri);
    onClose();
  }

  const shutter = (
    <Touchable
      aria-label={t('camera.takePhoto')}
      disabled={isBusy || cameraState === 'failed'}
      onPress={() => captureMutation.mutate(undefined, { onSuccess: finishCapture })}
      style={styles.shutterRing}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={colors.onMedia} /> : <View style={styles.shutterDisc} />}
    </Touchable>
  );
  return (
    <MediaFrame
      title={t('photos.camera')}
      onClose={onClose}
      headerAction={<TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
      controls={shutter}
    >
      <camera.Viewfinder
        ref={viewfinderRef}
        isTorchOn={isTorchOn}
        onReady={() => setCameraState('ready')}
        onError={() => setCameraState('failed')}
      />
      {(cameraState === 'failed' || captureMutation.isError) && (
        <View style={styles.error}>
          <Notice tone="danger" message={t('camera.failed')} />
        </View>
      )}
    </MediaFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  shutterRing: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.onMedia,
  },
  shutterDisc: { width: 60, height: 60, borderRadius: radius.pill, backgroundColor: colors.onMedia },
  error: { padding: spacing.lg },
}));
