import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoDirectory, PhotoService } from '../photos';
import { compressPhoto } from './compressPhoto';

export const nativePhotos: PhotoService = {
  // The system photo picker needs no permission.
  async pickFromGallery(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    // The document picker of older Android versions ignores selectionLimit.
    return (assets ?? []).slice(0, maxCount).map((asset) => asset.uri);
  },
  openDirectory,
  async clearDownloads() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};

function openDirectory(uid: string): PhotoDirectory {
  const directory = new Directory(Paths.document, 'photos', uid);

  function getFile(photoId: string): File {
    return new File(directory, `${photoId}.jpg`);
  }

  return {
    async importPhoto(sourceUri, photoId) {
      const compressedFile = await compressPhoto(sourceUri);
      directory.create({ intermediates: true, idempotent: true });
      await compressedFile.move(getFile(photoId));
      // The camera and the picker leave a full-size copy with its metadata in the cache directory.
      if (sourceUri.startsWith(Paths.cache.uri)) new File(sourceUri).delete();
    },
    copyPhoto: (photoId, copyId) => getFile(photoId).copy(getFile(copyId)),
    getUri: (photoId) => getFile(photoId).uri,
    // expo/fetch accepts this File as a FormData part, and throws on React Native's { uri, name, type } objects.
    readPhoto: (photoId) => Promise.resolve(getFile(photoId).exists ? getFile(photoId) : null),
    listPhotoIds: () => (directory.exists ? directory.list().map((file) => file.name.replace(/\.jpg$/, '')) : []),
    deletePhoto(photoId) {
      if (getFile(photoId).exists) getFile(photoId).delete();
    },
  };
}
