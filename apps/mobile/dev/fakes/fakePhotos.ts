import type { NetworkService } from '../../src/device/network';
import type { PhotoDirectory, PhotoService } from '../../src/device/photos';
import { type FakeDisk, listDiskKeys } from './fakeStorage';

/** The gallery returns the next of `galleryUris` each time. A stored photo is the URI of its source. */
export function createFakePhotos(disk: FakeDisk, galleryUris: string[], fetch: NetworkService['fetch']): PhotoService {
  let pickCount = 0;

  function openDirectory(uid: string): PhotoDirectory {
    const prefix = `photos/${uid}/`;
    return {
      importPhoto(sourceUri, photoId) {
        disk[prefix + photoId] = sourceUri;
        return Promise.resolve();
      },
      copyPhoto(photoId, copyId) {
        disk[prefix + copyId] = disk[prefix + photoId] ?? '';
        return Promise.resolve();
      },
      getUri: (photoId) => disk[prefix + photoId] ?? '',
      async readPhoto(photoId) {
        const uri = disk[prefix + photoId];
        return uri ? (await fetch(uri, {})).blob() : null;
      },
      listPhotoIds: () => listDiskKeys(disk, prefix),
      deletePhoto: (photoId) => Reflect.deleteProperty(disk, prefix + photoId),
    };
  }

  return {
    pickFromGallery() {
      const index = pickCount++ % galleryUris.length;
      return Promise.resolve(galleryUris.slice(index, index + 1));
    },
    openDirectory,
    clearDownloads: () => Promise.resolve(),
  };
}
