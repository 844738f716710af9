import { fireEvent, render, screen } from '@testing-library/react-native';
import { nativeCamera } from '../../src/device/native/nativeCamera';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

test.each([
  ['a code that stays in view once', ['18-032', '18-032', '18-033']],
  ['the first code that is not empty', ['', '18-032']],
])('the scanner reports %s', (_description, framePayloads) => {
  const onScan = jest.fn();
  render(<nativeCamera.Scanner onScan={onScan} />);

  for (const data of framePayloads) fireEvent(screen.root, 'barcodeScanned', { data });

  expect(onScan.mock.calls).toEqual([['18-032']]);
});
