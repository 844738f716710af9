import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { PhotoImages, PhotoVariant } from './imageProcessing';

const VARIANTS: PhotoVariant[] = ['full', 'thumbnail'];

export interface PhotoKey {
  id: string;
  uid: string;
}

/** The result is relative to the photo directory. */
export function getPhotoPath({ id, uid }: PhotoKey, variant: PhotoVariant): string {
  return path.join('complaints', uid, variant === 'full' ? `${id}.jpg` : `${id}.${variant}.jpg`);
}

export async function writePhotoFiles(photoDirectory: string, photo: PhotoKey, images: PhotoImages): Promise<void> {
  try {
    for (const variant of VARIANTS) {
      const filePath = path.join(photoDirectory, getPhotoPath(photo, variant));
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, images[variant], { flush: true });
    }
  } catch (error) {
    // No row will refer to the files that were written, so neither a job nor an account deletion would delete them.
    await Promise.allSettled([deletePhotoFiles(photoDirectory, photo)]);
    throw error;
  }
}

export async function deletePhotoFiles(photoDirectory: string, photo: PhotoKey): Promise<void> {
  for (const variant of VARIANTS) await rm(path.join(photoDirectory, getPhotoPath(photo, variant)), { force: true });
}
