import { MAX_PHOTO_EDGE_PX } from '@civic/contract/phone';
import { Camera, CameraView } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { CameraService, ScannerProps, ViewfinderProps } from '../camera';
import { convertPermission } from './nativePermission';

/** Android otherwise decodes the sensor's largest size twice, which takes 96 MB at 12 MP. iOS has no such preset. */
const PICTURE_SIZE = Platform.OS === 'android' ? `${MAX_PHOTO_EDGE_PX}x${(MAX_PHOTO_EDGE_PX * 3) / 4}` : undefined;

export const nativeCamera: CameraService = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(convertPermission),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(convertPermission),
  Scanner,
  Viewfinder,
};

function Scanner({ isTorchOn, onScan, onError }: ScannerProps): ReactElement | null {
  // The camera reports a code in every frame, faster than a state change can unmount it.
  const hasScannedRef = useRef(false);
  // A covered screen stays mounted, and would keep the camera and the torch on.
  if (!useIsFocused()) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => {
        if (hasScannedRef.current || !data) return;
        hasScannedRef.current = true;
        onScan(data);
      }}
      onMountError={onError}
    />
  );
}

/** An in-app camera: a low-memory phone may kill this process while the system camera is in the foreground. */
function Viewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto requires a mounted CameraView');
      return (await cameraRef.current.takePictureAsync()).uri;
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      pictureSize={PICTURE_SIZE}
      // Otherwise an iPhone with its rotation lock on stores a landscape photo sideways.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
