import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PX, MAX_UPLOAD_PIXELS, PHOTO_JPEG_QUALITIES } from '@civic/contract';
import sharp from 'sharp';
import { createCpuTaskLimiter } from '../../cpuTaskLimiter';
import { RequestError } from '../../http/RequestError';

const THUMBNAIL_EDGE_PX = 480;

// Only these decoders ever see an upload. The others include SVG and TIFF.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'] });
// Each upload is decoded once, so libvips's operation cache would only hold memory.
sharp.cache(false);

const limitConcurrency = createCpuTaskLimiter(1);

export type PhotoVariant = 'full' | 'thumbnail';
export type PhotoImages = Record<PhotoVariant, Buffer>;

/** Converts an upload to upright JPEG images within the photo limits. sharp writes no metadata by default. */
export function createPhotoImages(upload: Buffer): Promise<PhotoImages> {
  return limitConcurrency(async () => {
    try {
      await checkPixelCount(upload);
      const full = await encodeJpeg(upload, MAX_PHOTO_EDGE_PX);
      return { full, thumbnail: await encodeJpeg(full, THUMBNAIL_EDGE_PX) };
    } catch (error) {
      if (error instanceof RequestError) throw error;
      throw new RequestError('invalidInput', 'photo is not a complete JPEG, PNG or WebP image', {
        photo: 'unreadablePhoto',
      });
    }
  });
}

async function checkPixelCount(upload: Buffer): Promise<void> {
  // metadata() reads the header without decoding pixels.
  const { width, height } = await sharp(upload, { limitInputPixels: false }).metadata();
  if (width * height <= MAX_UPLOAD_PIXELS) return;
  const message = `photo exceeds ${MAX_UPLOAD_PIXELS} pixels: width=${width}, height=${height}`;
  throw new RequestError('payloadTooLarge', message, { photo: 'tooLarge' });
}

async function encodeJpeg(input: Buffer, maxEdgePx: number): Promise<Buffer> {
  for (const quality of PHOTO_JPEG_QUALITIES) {
    // The default, failOn: 'warning', refuses the slightly non-conforming JPEG files that some phone cameras write.
    const output = await sharp(input, { autoOrient: true, failOn: 'error' })
      .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality })
      .toBuffer();
    if (output.length <= MAX_PHOTO_BYTES) return output;
  }
  throw new RequestError('payloadTooLarge', `photo exceeds ${MAX_PHOTO_BYTES} bytes at every quality`, {
    photo: 'tooLarge',
  });
}
