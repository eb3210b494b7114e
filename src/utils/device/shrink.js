import ImageResizer from '@bam.tech/react-native-image-resizer';
import { PHOTO_QUALITY } from '../rules/limits.js';

const NO_ROTATION = 0;
const CACHE_FOLDER = null;
const KEEP_METADATA = false;

/**
 * Writes an upright JPEG without metadata to the cache folder, where a failed write does no harm.
 * @param {string} path
 * @param {number} longEdge
 */
export async function shrink(path, longEdge) {
  const image = await ImageResizer.createResizedImage(
    // Given a bare path, Android cannot read the orientation and leaves the photo on its side.
    `file://${path}`,
    longEdge,
    longEdge,
    'JPEG',
    PHOTO_QUALITY,
    NO_ROTATION,
    CACHE_FOLDER,
    KEEP_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );
  // Android reports success when its encoder wrote nothing.
  if (!image.size) throw new Error('The photo came out empty.');
  return image;
}
