/** Copies that are private to their owner, and on disk when the promise resolves. */
import fs from 'node:fs/promises';
import path from 'node:path';
import pLimit from 'p-limit';

export const PHOTOS_FOLDER = 'photos';

const COPIES_AT_ONCE = 8;

/**
 * A photo can be erased, and a business may have none yet.
 * @param {NodeJS.ErrnoException} error
 */
export function nullIfMissing(error) {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

/** @param {string} dir */
export async function makePrivateFolder(dir) {
  await fs.mkdir(dir, { recursive: true, mode: 0o700 });
  await fs.chmod(dir, 0o700);
}

/** @param {string} file */
export async function seal(file) {
  await fs.chmod(file, 0o600);
  const handle = await fs.open(file, 'r+');
  await handle.sync().finally(() => handle.close());
}

/**
 * @param {string} from
 * @param {string} to
 */
export async function copyPrivately(from, to) {
  await fs.copyFile(from, to);
  await seal(to);
}

/**
 * Every photo and thumbnail in a data folder or a backup, as paths within it.
 * @param {string} dir
 */
export async function photoFilesIn(dir) {
  const listing = fs.readdir(path.join(dir, PHOTOS_FOLDER), { recursive: true });
  const names = (await listing.catch(nullIfMissing)) ?? [];
  return names.filter((name) => name.endsWith('.jpg')).map((n) => path.join(PHOTOS_FOLDER, n));
}

/**
 * A photo's file never changes, so one that `to` holds whole is not copied again.
 * @param {string} from
 * @param {string} to
 */
export async function copyPhotos(from, to) {
  /** @param {string} file */
  async function copy(file) {
    const [source, target] = [path.join(from, file), path.join(to, file)];
    const { size } = await fs.stat(source);
    if ((await fs.stat(target).catch(nullIfMissing))?.size !== size) {
      await fs.mkdir(path.dirname(target), { recursive: true, mode: 0o700 });
      await copyPrivately(source, target);
    }
  }
  const files = await photoFilesIn(from);
  const limit = pLimit(COPIES_AT_ONCE);
  const copies = files.map((file) => limit(copy, file).catch(nullIfMissing));
  await Promise.all(copies).finally(limit.clearQueue);
}

/**
 * @param {string} dir
 * @param {string} file
 */
export function isWithin(dir, file) {
  const way = path.relative(dir, file);
  return way.split(path.sep)[0] !== '..' && !path.isAbsolute(way);
}

/**
 * Follows symbolic links, also for a folder that is yet to be made.
 * @param {string} file
 * @returns {Promise<string>}
 */
export async function realPath(file) {
  const whole = path.resolve(file);
  const found = await fs.realpath(whole).catch(nullIfMissing);
  return found ?? path.join(await realPath(path.dirname(whole)), path.basename(whole));
}
