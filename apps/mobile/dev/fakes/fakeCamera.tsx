import { type ReactElement, useEffect, useImperativeHandle } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { CameraService, ViewfinderProps } from '../../src/device/camera';
import { createFakePermission } from './fakePermission';
import type { FakeSettingsStore } from './fakeSettings';

/** The camera shows and captures the image at `sceneUri`. */
export function createFakeCamera(settings: FakeSettingsStore, sceneUri: string): CameraService {
  function Viewfinder({ ref, onReady }: ViewfinderProps): ReactElement {
    useImperativeHandle(ref, () => ({ takePhoto: () => Promise.resolve(sceneUri) }));
    useEffect(onReady, [onReady]);
    return <Image source={{ uri: sceneUri }} style={StyleSheet.absoluteFill} />;
  }
  return { ...createFakePermission(() => settings.getState().camera), Viewfinder };
}
