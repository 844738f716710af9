/** One user's compressed photos, outside the cache directory. Store ids: iOS changes URIs at each app update. */
export interface PhotoDirectory {
  /** Stores the image at `sourceUri` as a JPEG within MAX_PHOTO_EDGE_PX and MAX_PHOTO_BYTES. */
  importPhoto: (sourceUri: string, photoId: string) => Promise<void>;
  copyPhoto: (photoId: string, copyId: string) => Promise<void>;
  getUri: (photoId: string) => string;
  /** Resolves with a value that FormData accepts, or null if the file does not exist. */
  readPhoto: (photoId: string) => Promise<Blob | null>;
  listPhotoIds: () => string[];
  deletePhoto: (photoId: string) => void;
}

export interface PhotoService {
  /** Resolves with the URIs of temporary files: none if the user cancels. */
  pickFromGallery: (maxCount: number) => Promise<string[]>;
  openDirectory: (uid: string) => PhotoDirectory;
  /** Deletes the cached copies of downloaded photos. */
  clearDownloads: () => Promise<void>;
}
