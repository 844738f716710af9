import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PX, PHOTO_JPEG_QUALITIES } from '@civic/contract';
import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

/** Converts any image that the platform decodes, HEIC included, to a temporary JPEG file within the photo limits. */
export async function compressPhoto(sourceUri: string): Promise<File> {
  const image = await decodeAndResize(sourceUri);
  try {
    for (const quality of PHOTO_JPEG_QUALITIES) {
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality / 100 });
      const file = new File(uri);
      if (file.size <= MAX_PHOTO_BYTES) return file;
      file.delete();
    }
    throw new Error(`Photo exceeds ${MAX_PHOTO_BYTES} bytes at every JPEG quality`);
  } finally {
    image.release();
  }
}

/** Releases the full-size bitmap at once: it can take 200 MB, and garbage collection may not run in time. */
async function decodeAndResize(sourceUri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= MAX_PHOTO_EDGE_PX) return original;
    context.resize(width >= height ? { width: MAX_PHOTO_EDGE_PX } : { height: MAX_PHOTO_EDGE_PX });
    return await context.renderAsync().finally(() => original.release());
  } finally {
    context.release();
  }
}
