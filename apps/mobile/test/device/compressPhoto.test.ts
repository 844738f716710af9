import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { compressPhoto } from '../../src/device/native/compressPhoto';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(async () => ({ release: jest.fn() })) } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** Simulates a decoded image. A saved file has the image's dimensions, and `fullQualityBytes` times the quality. */
function mockImage({ width, height, fullQualityBytes = 500_000 }) {
  let scale = 1;
  ImageManipulator.manipulate.mockReturnValue({
    release: jest.fn(),
    resize: (target) => (scale = target.width ? target.width / width : target.height / height),
    async renderAsync() {
      const dimensions = { width: width * scale, height: height * scale };
      return {
        ...dimensions,
        release: jest.fn(),
        saveAsync: async ({ compress }) => ({ uri: { ...dimensions, size: compress * fullQualityBytes } }),
      };
    },
  });
  File.mockImplementation((savedImage) => ({ ...savedImage, delete: jest.fn() }));
}

test('never decodes a photo at full size', async () => {
  mockImage({ width: 1600, height: 1200 });

  await compressPhoto('file:///photo.heic');

  expect(Image.loadAsync).toHaveBeenLastCalledWith('file:///photo.heic', { maxWidth: 1600, maxHeight: 1600 });
});

test.each([
  [
    { width: 2000, height: 1500 },
    { width: 1600, height: 1200 },
  ],
  [
    { width: 1500, height: 2000 },
    { width: 1200, height: 1600 },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
])('saves %j as %j', async (dimensions, expectedDimensions) => {
  mockImage(dimensions);

  expect(await compressPhoto('file:///photo.heic')).toMatchObject(expectedDimensions);
});

test('uses the highest quality that fits in 1 MB', async () => {
  mockImage({ width: 1600, height: 1200, fullQualityBytes: 2_000_000 });

  expect((await compressPhoto('file:///photo.jpg')).size).toBe(800_000);
});
