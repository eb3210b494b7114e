import { del, get, keys, setMany } from 'idb-keyval';
import { openStore } from './database.web.js';
import { postBlob } from './postBlob.web.js';
import { shrink } from './shrink.web.js';

/**
 * One address a file, so that asking again neither reloads an Image nor holds a second copy.
 * @type {Map<string, string>}
 */
const objectUrls = new Map();

/**
 * A frame can be encoded only once, and a save that failed may be tried again.
 * @type {WeakMap<ImageBitmap, Awaited<ReturnType<typeof shrink>>>}
 */
const encoded = new WeakMap();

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
    async save(capture, names) {
      const jpegs = encoded.get(capture) ?? (await shrink(capture));
      encoded.set(capture, jpegs);
      const { bytes, width, height } = jpegs.photo;
      await setMany(
        [
          [names.photo, bytes],
          [names.thumbnail, jpegs.thumbnail.bytes],
        ],
        store,
      );
      return { size: bytes.byteLength, width, height };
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
