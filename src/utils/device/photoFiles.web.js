import { del, get, keys, setMany } from 'idb-keyval';
import { PHOTO_LONG_EDGE_PX, PHOTO_QUALITY, THUMBNAIL_LONG_EDGE_PX } from '../rules/limits.js';
import { openStore } from './database.web.js';
import { postBlob } from './postBlob.web.js';

/**
 * One address a file, so that asking again neither reloads an Image nor holds a second copy.
 * @type {Map<string, string>}
 */
const objectUrls = new Map();

/**
 * @param {HTMLImageElement} image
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

/** @type {import('./contracts.js').Device['photoFilesOf']} */
export function photoFilesOf(userId) {
  const store = openStore(`lawn-care-crew/photos/${userId}`, 'files');
  /** @param {string} name */
  async function read(name) {
    /** @type {ArrayBuffer | Blob | undefined} */
    const stored = await get(name, store); // A Blob, if 0.1.0 stored it.
    return stored && new Blob([stored], { type: 'image/jpeg' });
  }
  /** @param {string} name */
  const urlKey = (name) => `${userId}/${name}`;

  return {
    async save(capture, names, { willRetry = false } = {}) {
      try {
        const image = new Image();
        image.src = capture;
        await image.decode();
        const { bytes, width, height } = await shrink(image, PHOTO_LONG_EDGE_PX);
        const thumbnail = await shrink(image, THUMBNAIL_LONG_EDGE_PX);
        await setMany(
          [
            [names.photo, bytes],
            [names.thumbnail, thumbnail.bytes],
          ],
          store,
        );
        URL.revokeObjectURL(capture);
        return { size: bytes.byteLength, width, height };
      } catch (error) {
        if (!willRetry) URL.revokeObjectURL(capture);
        throw error;
      }
    },

    list: () => keys(store),

    async remove(name) {
      await del(name, store);
      const url = objectUrls.get(urlKey(name));
      if (url) URL.revokeObjectURL(url);
      objectUrls.delete(urlKey(name));
    },

    async uri(name) {
      const file = await read(name);
      if (!file) return null;
      const url = objectUrls.get(urlKey(name)) ?? URL.createObjectURL(file);
      objectUrls.set(urlKey(name), url);
      return url;
    },

    async upload(upload) {
      const blobs = await Promise.all(upload.files.map(({ name }) => read(name)));
      if (!blobs.every((blob) => blob !== undefined)) {
        throw new Error('The photo is no longer on this device.');
      }
      return postBlob(blobs, upload);
    },
  };
}
