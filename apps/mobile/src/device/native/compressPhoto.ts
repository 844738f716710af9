import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PX, PHOTO_JPEG_QUALITIES } from '@civic/contract/phone';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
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

async function decodeAndResize(sourceUri: string): Promise<ImageRef> {
  // expo-image downsamples while it decodes. ImageManipulator would decode a 50 MP photo into 200 MB.
  const decodedImage = await Image.loadAsync(sourceUri, { maxWidth: MAX_PHOTO_EDGE_PX, maxHeight: MAX_PHOTO_EDGE_PX });
  const context = ImageManipulator.manipulate(decodedImage);
  try {
    // `decodedImage` reports its size in points, and its limit is approximate. This one reports pixels.
    const image = await context.renderAsync();
    if (Math.max(image.width, image.height) <= MAX_PHOTO_EDGE_PX) return image;
    context.resize(image.width >= image.height ? { width: MAX_PHOTO_EDGE_PX } : { height: MAX_PHOTO_EDGE_PX });
    return await context.renderAsync().finally(() => image.release());
  } finally {
    context.release();
    decodedImage.release();
  }
}
