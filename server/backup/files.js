/** Files that are private to their owner, and on disk when the promise resolves. */
import fs from 'node:fs/promises';
import path from 'node:path';

/**
 * A photo can be erased, and a business may have none yet.
 * @param {NodeJS.ErrnoException} error
 */
export function nullIfMissing(error) {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

/** @param {string} dir */
export const namesIn = async (dir) => (await fs.readdir(dir).catch(nullIfMissing)) ?? [];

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

/** @param {string} file */
export const draftOf = (file) => `${file}.new`;

/**
 * Replaces the file whole or not at all. It belongs to its folder's owner, also if root writes it.
 * @param {string} file
 * @param {string} text
 */
export async function writeWhole(file, text) {
  await fs.writeFile(draftOf(file), text, { mode: 0o600, flush: true });
  const { uid, gid } = await fs.stat(path.dirname(file));
  if (process.getuid?.() === 0 && uid !== 0) await fs.chown(draftOf(file), uid, gid);
  await fs.rename(draftOf(file), file);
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
