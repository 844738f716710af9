import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Dependencies } from '../../src/dependencies';
import { storePhoto } from '../../src/features/photos/service';

/** Stores the illustration photos/<photoName>.png as an upload of `uid`, and returns the photo's id. */
export async function uploadDemoPhoto(dependencies: Dependencies, uid: string, photoName: string): Promise<string> {
  const id = randomUUID();
  await storePhoto(dependencies, { id, uid }, await readFile(new URL(`photos/${photoName}.png`, import.meta.url)));
  return id;
}
