/** Photo files, named by their SHA-256, so that no upload can overwrite another. */
import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { refuse } from '../Refusal.js';
import { inspectJpeg } from './jpeg.js';

/** @import { Business } from '../db/business.js' */

const PRIVATE_FILE = { mode: 0o600, flush: true };
const PRIVATE_FOLDER = { mode: 0o700, recursive: true };

/** @param {Business} business */
const incomingDir = ({ dir }) => path.join(dir, 'incoming');

/**
 * @param {Business} business
 * @param {string} remoteHandle
 */
export function photoPaths({ dir }, remoteHandle) {
  const folder = path.join(dir, 'photos', remoteHandle.slice(0, 2));
  const base = path.join(folder, remoteHandle);
  return { folder, full: `${base}.jpg`, thumbnail: `${base}.thumb.jpg` };
}

/**
 * Drops the halves of uploads that a crash cut off.
 * @param {Business} business
 */
export async function clearIncoming(business) {
  await fs.rm(incomingDir(business), { recursive: true, force: true });
  await fs.mkdir(incomingDir(business), PRIVATE_FOLDER);
}

/** @param {string} folder */
async function flushFolder(folder) {
  // Windows cannot open a folder to flush it.
  if (process.platform === 'win32') return;
  const handle = await fs.open(folder);
  await handle.sync().finally(() => handle.close());
}

/**
 * An upload on its way in. Always `discard` it at the end.
 * @param {Business} business
 */
export function incomingPhoto(business) {
  const fullPath = path.join(incomingDir(business), randomUUID());
  const thumbnailPath = `${fullPath}.thumb`;
  const hash = createHash('sha256');
  let size = 0;

  return {
    /**
     * @param {import('node:stream').Readable} stream
     * @param {AbortSignal} signal
     */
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
        createWriteStream(fullPath, PRIVATE_FILE),
        { signal },
      ),

    async inspect() {
      if (size === 0) throw refuse('photoEmpty');
      const { width, height, thumbnail } = await inspectJpeg(fullPath);
      await fs.writeFile(thumbnailPath, thumbnail, PRIVATE_FILE);
      return { size, width, height, remoteHandle: hash.digest('hex') };
    },

    /**
     * Resolves once both files would survive a power cut.
     * @param {string} remoteHandle
     */
    async keep(remoteHandle) {
      const { folder, full, thumbnail } = photoPaths(business, remoteHandle);
      const isNewFolder = await fs.mkdir(folder, PRIVATE_FOLDER);
      await Promise.all([fs.rename(fullPath, full), fs.rename(thumbnailPath, thumbnail)]);
      const changed = isNewFolder ? [folder, path.dirname(folder), business.dir] : [folder];
      await Promise.all(changed.map(flushFolder));
    },

    discard: () =>
      Promise.all([fullPath, thumbnailPath].map((file) => fs.rm(file, { force: true }))),
  };
}
