import * as z from 'zod';
import { buildErrorParams } from '../validation/fieldErrors';
import { uuidSchema } from '../validation/primitives';

export const MAX_PHOTO_COUNT = 3;

/** Limits of a stored photo. The app compresses to them and the server enforces them. */
export const MAX_PHOTO_EDGE_PX = 1600;
export const MAX_PHOTO_BYTES = 1_000_000;

/** Both encoders use the first of these JPEG qualities (percent) whose output fits MAX_PHOTO_BYTES. */
export const PHOTO_JPEG_QUALITIES = [80, 60, 40, 20, 10];

/** Limits of an upload before the server reduces it. */
export const MAX_UPLOAD_BYTES = 10_000_000;
export const MAX_UPLOAD_PIXELS = 64_000_000;

export const UNATTACHED_PHOTO_TTL_HOURS = 7 * 24;

export const photoIdsSchema = z
  .array(uuidSchema)
  .max(MAX_PHOTO_COUNT, buildErrorParams('tooManyPhotos'))
  .overwrite((photoIds) => [...new Set(photoIds)]);

export const uploadedPhotoSchema = z.object({ id: z.string(), url: z.string() });

export type UploadedPhoto = z.infer<typeof uploadedPhotoSchema>;

/** The result is relative to the server's address. */
export function getPhotoUrl(photoId: string): string {
  return `/photos/${photoId}`;
}

export function getThumbnailUrl(photoUrl: string): string {
  return `${photoUrl}/thumbnail`;
}
