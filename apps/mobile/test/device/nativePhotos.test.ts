import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { compressPhoto } from '../../src/device/native/compressPhoto';
import { nativePhotos } from '../../src/device/native/nativePhotos';

// The files are in the in-memory file system that jest-expo provides.

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('../../src/device/native/compressPhoto');

function createFile(directory) {
  const file = new File(directory, `${crypto.randomUUID()}.jpg`);
  file.write('JPEG');
  return file;
}

async function importIntoNewDirectory(sourceFile = createFile(Paths.cache)) {
  compressPhoto.mockResolvedValue(createFile(Paths.cache));
  const directory = nativePhotos.openDirectory(crypto.randomUUID());
  await directory.importPhoto(sourceFile.uri, 'photo-1');
  return directory;
}

test('stores an imported photo in the document directory, which the system does not purge', async () => {
  const directory = await importIntoNewDirectory();

  expect((await directory.readPhoto('photo-1')).uri).toContain(Paths.document.uri);
});

test("lists only the user's own photos", async () => {
  await importIntoNewDirectory();

  expect((await importIntoNewDirectory()).listPhotoIds()).toEqual(['photo-1']);
  expect(nativePhotos.openDirectory('other-uid').listPhotoIds()).toEqual([]);
});

test.each([
  { directoryName: 'cache', isKept: false },
  { directoryName: 'document', isKept: true },
])('keeps an original in the $directoryName directory: $isKept', async ({ directoryName, isKept }) => {
  const sourceFile = createFile(Paths[directoryName]);

  await importIntoNewDirectory(sourceFile);

  expect(sourceFile.exists).toBe(isKept);
});

test('can delete a photo twice', async () => {
  const directory = await importIntoNewDirectory();

  directory.deletePhoto('photo-1');
  directory.deletePhoto('photo-1');

  expect(await directory.readPhoto('photo-1')).toBeNull();
});

test.each([
  ['is cancelled', null, []],
  ['ignores the limit', [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }], ['a', 'b']],
])('handles a gallery picker that %s', async (_behavior, assets, expectedUris) => {
  launchImageLibraryAsync.mockResolvedValue({ assets });

  expect(await nativePhotos.pickFromGallery(2)).toEqual(expectedUris);
});
