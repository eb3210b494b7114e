/** Runs in a worker. On the page's own thread, a browser encodes JPEGs only when it is idle. */
import { PHOTO_LONG_EDGE_PX, PHOTO_QUALITY, THUMBNAIL_LONG_EDGE_PX } from '../rules/limits.js';

/**
 * @param {ImageBitmap} image
 * @param {number} longEdge
 */
async function shrink(image, longEdge) {
  const scale = Math.min(1, longEdge / Math.max(image.width, image.height));
  const width = Math.round(image.width * scale);
  const height = Math.round(image.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  const context = /** @type {OffscreenCanvasRenderingContext2D} */ (canvas.getContext('2d'));
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  const file = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY / 100 });
  // Bytes, because WebKit cannot keep a Blob in IndexedDB in a private session.
  return { bytes: await file.arrayBuffer(), width, height };
}

/** @typedef {Awaited<ReturnType<typeof shrink>>} Jpeg */

addEventListener('message', async ({ data: image, ports: [reply] }) => {
  try {
    const [photo, thumbnail] = await Promise.all(
      [PHOTO_LONG_EDGE_PX, THUMBNAIL_LONG_EDGE_PX].map((longEdge) => shrink(image, longEdge)),
    );
    reply.postMessage({ photo, thumbnail });
  } catch (error) {
    reply.postMessage({ failure: String(error) });
  } finally {
    image.close();
  }
});
