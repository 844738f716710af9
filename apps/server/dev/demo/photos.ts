import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Dependencies } from '../../src/dependencies';
import { createPhotoImages, type PhotoImages } from '../../src/features/photos/imageProcessing';
import { writePhotoFiles } from '../../src/features/photos/photoFiles';

const imagesByPhotoName = new Map<string, PhotoImages>();

/** Stores the illustration photos/<photoName>.png as an upload of `uid`, and returns the photo's id. */
export async function uploadDemoPhoto(
  { database, clock, photoDirectory }: Dependencies,
  uid: string,
  photoName: string,
): Promise<string> {
  const images =
    imagesByPhotoName.get(photoName) ??
    (await createPhotoImages(await readFile(new URL(`photos/${photoName}.png`, import.meta.url))));
  imagesByPhotoName.set(photoName, images);

  const id = randomUUID();
  await writePhotoFiles(photoDirectory, { id, uid }, images);
  await database.insertInto('photos').values({ id, uid, uploadedAt: clock.now() }).execute();
  return id;
}
