import { type ReactElement, useEffect, useImperativeHandle } from 'react';
import { Button, Image, StyleSheet, View } from 'react-native';
import type { CameraService, ScannerProps, ViewfinderProps } from '../../src/device/camera';
import type { PermissionService } from '../../src/device/permission';

const CITY_BIN_PAYLOAD = 'https://bins.example.org/18-032';
const FOREIGN_PAYLOAD = 'https://shop.example.org/offer';

/** The camera shows and captures the image at `sceneUri`. The scanner has a button for each code that it can read. */
export function createFakeCamera(permission: PermissionService, sceneUri: string): CameraService {
  function Viewfinder({ ref, onReady }: ViewfinderProps): ReactElement {
    useImperativeHandle(ref, () => ({ takePhoto: () => Promise.resolve(sceneUri) }));
    useEffect(onReady, [onReady]);
    return <Image source={{ uri: sceneUri }} style={StyleSheet.absoluteFill} />;
  }

  function Scanner({ onScan }: ScannerProps): ReactElement {
    return (
      <View style={[StyleSheet.absoluteFill, { justifyContent: 'flex-end', alignItems: 'center' }]}>
        <Image source={{ uri: sceneUri }} style={StyleSheet.absoluteFill} />
        <View style={{ flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8, marginBottom: 40 }}>
          <Button title="City bin" onPress={() => onScan(CITY_BIN_PAYLOAD)} />
          <Button title="Foreign code" onPress={() => onScan(FOREIGN_PAYLOAD)} />
        </View>
      </View>
    );
  }

  return { ...permission, Scanner, Viewfinder };
}
