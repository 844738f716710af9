import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { nativeWakeLock } from '../../src/device/native/nativeWakeLock';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-keep-awake');

test('keeps the screen on until the last of two locks is released', () => {
  const activeTags = new Set();
  activateKeepAwakeAsync.mockImplementation(async (tag) => activeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
  const [releaseFirst, releaseSecond] = [nativeWakeLock.acquireLock(), nativeWakeLock.acquireLock()];

  releaseFirst();
  expect(activeTags.size).toBe(1);
  releaseSecond();
  expect(activeTags.size).toBe(0);
});
