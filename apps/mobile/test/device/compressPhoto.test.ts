import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { compressPhoto } from '../../src/device/native/compressPhoto';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Simulates an image whose JPEG file has `fullQualityBytes` times the quality. A file's URI is that quality. */
function mockImage({ width, height, fullQualityBytes = 500_000 }) {
  const image = { width, height, release: jest.fn(), saveAsync: async ({ compress }) => ({ uri: compress }) };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);
  File.mockImplementation((quality) => ({ size: quality * fullQualityBytes, delete: jest.fn() }));
  return context;
}

test.each([
  [{ width: 4000, height: 3000 }, [[{ width: 1600 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 1600 }]]],
  [{ width: 1600, height: 1200 }, []],
])('resizes %j with the calls %j', async (size, expectedCalls) => {
  const context = mockImage(size);

  await compressPhoto('file:///photo.heic');

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('uses the highest quality that fits in 1 MB', async () => {
  mockImage({ width: 1600, height: 1200, fullQualityBytes: 2_000_000 });

  expect((await compressPhoto('file:///photo.jpg')).size).toBe(800_000);
});
