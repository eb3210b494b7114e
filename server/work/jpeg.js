/** Reads uploaded pictures, within bounded memory. */
import pLimit from 'p-limit';
import sharp from 'sharp';
import { THUMBNAIL_LONG_EDGE_PX } from '../../src/utils/rules/limits.js';
import { refuse } from '../Refusal.js';

const MAX_PIXELS = 50_000_000;
// Above the app's own photos. A progressive JPEG is unpacked whole, at up to 6 bytes a pixel.
const LARGE_PIXELS = 4_000_000;
const BAD_PICTURE = /unsupported image format|VipsJpeg|corrupt header|exceeds pixel limit/i;

// Uploads are read once, side by side, and never as anything but JPEG.
sharp.cache(false);
sharp.concurrency(1);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg'] });

const oneAtATime = pLimit(1);

/**
 * Only a fault in the picture is a refusal. Any other, such as a lack of memory, may pass.
 * @param {Error} error
 * @returns {never}
 */
function blame(error) {
  throw BAD_PICTURE.test(error.message) && !/memory/i.test(error.message)
    ? refuse('photoDamaged')
    : error;
}

/**
 * Decodes the whole picture, which proves that it is a JPEG and not cut short.
 * @param {string} file
 */
export async function inspectJpeg(file) {
  const image = sharp(file, { limitInputPixels: MAX_PIXELS, autoOrient: true });
  const { width, height } = (await image.metadata().catch(blame)).autoOrient;
  const box = { width: THUMBNAIL_LONG_EDGE_PX, height: THUMBNAIL_LONG_EDGE_PX };
  const shrink = () =>
    image
      .resize({ ...box, fit: 'inside' })
      .jpeg()
      .toBuffer()
      .catch(blame);
  const thumbnail = await (width * height > LARGE_PIXELS ? oneAtATime(shrink) : shrink());
  return { width, height, thumbnail };
}

/**
 * Whether this is a JPEG of a preview's size. Its header is enough: the full photo replaces it.
 * @param {Buffer} bytes
 */
export async function isPreview(bytes) {
  const limitInputPixels = (2 * THUMBNAIL_LONG_EDGE_PX) ** 2;
  return (
    bytes.length > 0 &&
    sharp(bytes, { limitInputPixels })
      .metadata()
      .then(Boolean, () => false)
  );
}
