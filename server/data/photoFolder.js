/** Photo files, named by their SHA-256, so that no upload can overwrite another. */
import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import sharp from 'sharp';
import { THUMBNAIL_LONG_EDGE_PX } from '../../src/utils/rules/limits.js';
import { Refusal } from '../Refusal.js';

/** @import { Business } from './business.js' */

const MAX_PIXELS = 50_000_000;

// Uploads are read once, side by side, and never as anything but JPEG.
sharp.cache(false);
sharp.concurrency(1);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg'] });

/** @param {Business} business */
const incomingDir = ({ dir }) => path.join(dir, 'incoming');

/** @param {Business} business @param {string} remoteHandle */
export function photoPaths({ dir }, remoteHandle) {
  const folder = path.join(dir, 'photos', remoteHandle.slice(0, 2));
  const base = path.join(folder, remoteHandle);
  return { folder, full: `${base}.jpg`, thumbnail: `${base}.thumb.jpg` };
}

/** Drops the halves of uploads that a crash cut off. @param {Business} business */
export async function clearIncoming(business) {
  await fs.rm(incomingDir(business), { recursive: true, force: true });
  await fs.mkdir(incomingDir(business));
}

/** @param {string} folder */
async function flushFolder(folder) {
  // Windows cannot open a folder to flush it.
  if (process.platform === 'win32') return;
  const handle = await fs.open(folder);
  await handle.sync().finally(() => handle.close());
}

/** An upload on its way in. Always `discard` it at the end. @param {Business} business */
export function incomingPhoto(business) {
  const fullPath = path.join(incomingDir(business), randomUUID());
  const thumbnailPath = `${fullPath}.thumb`;
  const hash = createHash('sha256');
  let size = 0;

  return {
    /** @param {import('node:stream').Readable} stream @param {AbortSignal} signal */
    receive: (stream, signal) =>
      pipeline(
        stream,
        async function* measure(chunks) {
          for await (const chunk of chunks) {
            hash.update(chunk);
            size += chunk.length;
            yield chunk;
          }
        },
        createWriteStream(fullPath, { flush: true }),
        { signal },
      ),

    /** Decodes the whole picture, which proves that it is a JPEG and not cut short. */
    async inspect() {
      if (size === 0) throw new Refusal('invalid', 'The photo is empty.');
      let image, thumbnail;
      try {
        image = sharp(fullPath, { limitInputPixels: MAX_PIXELS, autoOrient: true });
        const box = { width: THUMBNAIL_LONG_EDGE_PX, height: THUMBNAIL_LONG_EDGE_PX };
        thumbnail = await image
          .resize({ ...box, fit: 'inside' })
          .jpeg()
          .toBuffer();
      } catch {
        throw new Refusal('invalid', 'The photo is not a whole JPEG of at most 50 megapixels.');
      }
      const { width, height } = (await image.metadata()).autoOrient;
      await fs.writeFile(thumbnailPath, thumbnail, { flush: true });
      return { size, width, height, remoteHandle: hash.digest('hex') };
    },

    /** Resolves once both files would survive a power cut. @param {string} remoteHandle */
    async keep(remoteHandle) {
      const { folder, full, thumbnail } = photoPaths(business, remoteHandle);
      const isNewFolder = await fs.mkdir(folder, { recursive: true });
      await Promise.all([fs.rename(fullPath, full), fs.rename(thumbnailPath, thumbnail)]);
      const changed = isNewFolder ? [folder, path.dirname(folder), business.dir] : [folder];
      await Promise.all(changed.map(flushFolder));
    },

    discard: () =>
      Promise.all([fullPath, thumbnailPath].map((file) => fs.rm(file, { force: true }))),
  };
}
