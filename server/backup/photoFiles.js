/**
 * Copies the photo files that a database names. They lie in 256 subfolders, by the first two
 * characters of their names, and one subfolder at a time keeps the memory small.
 */
import { statSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import pLimit from 'p-limit';
import { copyPrivately, namesIn, nullIfMissing } from './files.js';

/** @import { Stored } from '../db/stored.js' */

export const PHOTOS_FOLDER = 'photos';

const COPIES_AT_ONCE = 8;

/**
 * A backup keeps its database's format, so that it can go back to the release that wrote it.
 * @param {Stored} stored
 */
function photosSql(stored) {
  const format = stored.format();
  if (format === 1) {
    return "SELECT id, body ->> 'remoteHandle' AS handle, 0 AS erased, 0 AS pruned FROM operations";
  }
  const pruned = format === 2 ? '0' : 'id IN (SELECT id FROM pruned_photos)';
  return `SELECT id, remote_handle AS handle, erased, ${pruned} AS pruned FROM photos`;
}

/**
 * @param {Stored} stored
 * @param {string} subfolder
 * @returns {{ id: string, handle: string, pruned: number }[]}
 */
function photosIn(stored, subfolder) {
  const sql = `
    SELECT json_group_array(json_object('id', id, 'handle', handle, 'pruned', pruned)) AS json
    FROM (${photosSql(stored)}) WHERE handle >= ?1 AND handle < ?1 || '~'`;
  return JSON.parse(stored.all(sql, subfolder)[0].json);
}

/** @param {{ handle: string, pruned: number }[]} photos */
const fileNamesOf = (photos) =>
  new Set(
    photos.flatMap(({ handle, pruned }) =>
      pruned ? `${handle}.thumb.jpg` : [`${handle}.thumb.jpg`, `${handle}.jpg`],
    ),
  );

/** @param {string} file */
const sizeOf = (file) => statSync(file, { throwIfNoEntry: false })?.size;

/**
 * A photo's file never changes, so one that `to` holds whole is not copied again. One that `from`
 * has lost stays in `to`.
 * @param {Stored} stored
 * @param {string} from
 * @param {string} to
 */
export async function copyPhotos(stored, from, to) {
  const counts = { photos: 0, missing: 0 };
  const subfolders = stored.all(
    `SELECT DISTINCT substr(handle, 1, 2) AS name FROM (${photosSql(stored)}) WHERE handle IS NOT NULL`,
  );
  for (const { name: subfolder } of subfolders) {
    const [source, target] = [from, to].map((dir) => path.join(dir, PHOTOS_FOLDER, subfolder));
    const photos = photosIn(stored, subfolder);
    const lacking = [...fileNamesOf(photos)].filter((name) => {
      const size = sizeOf(path.join(source, name));
      return size !== undefined && size !== sizeOf(path.join(target, name));
    });
    if (lacking.length > 0) await fs.mkdir(target, { recursive: true, mode: 0o700 });
    const limit = pLimit(COPIES_AT_ONCE);
    const copies = lacking.map((name) =>
      limit(copyPrivately, path.join(source, name), path.join(target, name)).catch(nullIfMissing),
    );
    await Promise.all(copies).finally(limit.clearQueue);

    const present = new Set(await namesIn(target));
    const largest = photos.map(({ handle, pruned }) => `${handle}${pruned ? '.thumb' : ''}.jpg`);
    for (const name of new Set(largest)) counts[present.has(name) ? 'photos' : 'missing']++;
  }
  return counts;
}

/**
 * Drops the files of erased and pruned photos. The latest day says which those are. A photo that
 * only an earlier day knows, as after a restore, stays while that day does.
 * @param {string} dir
 * @param {Stored[]} days The latest first.
 */
export async function dropUnusedPhotos(dir, [latest, ...earlier]) {
  /** @param {{ id: string }} photo */
  const isKnown = ({ id }) =>
    latest.all(
      `SELECT 1 FROM (${photosSql(latest)}) WHERE id = ? AND (erased OR handle IS NOT NULL)`,
      id,
    ).length > 0;

  for (const subfolder of await namesIn(path.join(dir, PHOTOS_FOLDER))) {
    if (!/^[0-9a-f]{2}$/.test(subfolder)) continue;
    const folder = path.join(dir, PHOTOS_FOLDER, subfolder);
    const used = fileNamesOf(photosIn(latest, subfolder));
    const unused = (await namesIn(folder)).filter((name) => !used.has(name));
    if (unused.length === 0) continue;
    const forgotten = earlier
      .flatMap((day) => photosIn(day, subfolder))
      .filter((photo) => !used.has(`${photo.handle}.thumb.jpg`) && !isKnown(photo));
    const stillNeeded = fileNamesOf(forgotten);
    for (const name of unused) if (!stillNeeded.has(name)) await fs.rm(path.join(folder, name));
  }
}
