import { type Connection, REQUEST_TIMEOUT_MS, sendRequest } from '../http/connection';
import { MAX_PHOTO_BYTES, type UploadedPhoto, uploadedPhotoSchema } from './schemas';

/** 16 kbit/s, a poor 2G uplink. A retry starts from the first byte, so a shorter timeout would fail every time. */
const MIN_UPLOAD_BYTES_PER_MS = 2;

export function uploadPhoto(connection: Connection, photo: { id: string; file: Blob }): Promise<UploadedPhoto> {
  const body = new FormData();
  body.append('id', photo.id);
  body.append('photo', photo.file);
  // Only the console, on an office network, sends a file above MAX_PHOTO_BYTES.
  const timeoutMs = 2 * REQUEST_TIMEOUT_MS + Math.min(photo.file.size, MAX_PHOTO_BYTES) / MIN_UPLOAD_BYTES_PER_MS;
  return sendRequest(connection, { method: 'POST', path: '/photos', body, timeoutMs }, uploadedPhotoSchema);
}
