import { fireEvent, render, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { Platform } from 'react-native';
import { nativeCamera } from '../../src/device/native/nativeCamera';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));
jest.mock('expo-router', () => ({ useIsFocused: jest.fn(() => true) }));

test.each([
  ['a code that stays in view once', ['18-032', '18-032', '18-033']],
  ['the first code that is not empty', ['', '18-032']],
])('the scanner reports %s', (_description, framePayloads) => {
  const onScan = jest.fn();
  render(<nativeCamera.Scanner onScan={onScan} />);

  for (const data of framePayloads) fireEvent(screen.root, 'barcodeScanned', { data });

  expect(onScan.mock.calls).toEqual([['18-032']]);
});

test('the scanner releases the camera while another screen covers it', () => {
  useIsFocused.mockReturnValueOnce(false);

  render(<nativeCamera.Scanner />);

  expect(screen.toJSON()).toBeNull();
});

test('the viewfinder orients a photo by how the phone is held, despite its rotation lock', () => {
  render(<nativeCamera.Viewfinder />);

  expect(screen.root).toHaveProp('responsiveOrientationWhenOrientationLocked', true);
});

test('the viewfinder captures no more pixels on Android than a stored photo keeps', () => {
  render(<nativeCamera.Viewfinder />);

  expect(screen.root.props.pictureSize).toBe(Platform.OS === 'android' ? '1600x1200' : undefined);
});
