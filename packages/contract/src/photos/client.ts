import { type Connection, sendRequest } from '../http/connection';
import { type UploadedPhoto, uploadedPhotoSchema } from './schemas';

/** Allows MAX_PHOTO_BYTES at about 90 kbit/s. */
const UPLOAD_TIMEOUT_MS = 90_000;

export function uploadPhoto(connection: Connection, photo: { id: string; file: Blob }): Promise<UploadedPhoto> {
  const body = new FormData();
  body.append('id', photo.id);
  body.append('photo', photo.file);
  return sendRequest(
    connection,
    { method: 'POST', path: '/photos', body, timeoutMs: UPLOAD_TIMEOUT_MS },
    uploadedPhotoSchema,
  );
}
