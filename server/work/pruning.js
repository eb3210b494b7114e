/** Frees the full files of old photos. Their records and their small previews stay. */
import { rmSync, statSync } from 'node:fs';
import { photoPaths } from './photoFolder.js';

/** @import { Business } from '../db/business.js' */

const PHOTOS_PER_STEP = 1000;

/**
 * The full photo, or its preview once that was pruned, so that any phone still has a picture to show.
 * @param {Business} business
 * @param {{ id: string, remoteHandle: string | null }} photo Its file has arrived.
 */
export function largestFileOf(business, { id, remoteHandle }) {
  const { full, thumbnail } = photoPaths(business, remoteHandle ?? '');
  const isPruned = business.db.all('SELECT 1 FROM pruned_photos WHERE id = ?', id).length > 0;
  return isPruned ? thumbnail : full;
}

/**
 * The full files that only photos taken before `before` use, a step at a time.
 * @param {Business} business
 * @param {string} before A UTC timestamp.
 * @returns {Generator<{ handle: string, file: string, bytes: number }[]>}
 */
function* oldFiles(business, before) {
  const sql = `
    SELECT json_group_array(json_array(remote_handle, is_marked)) AS json FROM (
      SELECT remote_handle, min(id IN (SELECT id FROM pruned_photos)) AS is_marked
      FROM photos JOIN operations USING (id) WHERE remote_handle > ?
      GROUP BY remote_handle HAVING max(at) < ? ORDER BY remote_handle LIMIT ${PHOTOS_PER_STEP})`;
  for (let after = ''; ;) {
    /** @type {[handle: string, isMarked: number][]} */
    const rows = JSON.parse(business.db.all(sql, after, before)[0].json);
    if (rows.length === 0) return;
    [after] = rows[rows.length - 1];
    yield rows.flatMap(([handle, isMarked]) => {
      const file = photoPaths(business, handle).full;
      const found = statSync(file, { throwIfNoEntry: false });
      // A prune that was cut off may have removed a file without marking its photos.
      return found || !isMarked ? { handle, file, bytes: found?.size ?? 0 } : [];
    });
  }
}

/**
 * @param {Business} business
 * @param {string} before A UTC timestamp.
 * @param {{ dryRun: boolean }} options
 * @returns {{ photos: number, bytes: number }} What was freed, or would be.
 */
export function prunePhotos(business, before, { dryRun }) {
  const freed = { photos: 0, bytes: 0 };
  for (const files of oldFiles(business, before)) {
    freed.photos += files.length;
    for (const { bytes } of files) freed.bytes += bytes;
    if (dryRun) continue;
    // The files go before the commit, which may need the room that they leave.
    business.db.transaction(() => {
      business.db.run(
        `INSERT OR IGNORE INTO pruned_photos (id)
        SELECT id FROM photos WHERE remote_handle IN (SELECT value FROM json_each(?))`,
        JSON.stringify(files.map(({ handle }) => handle)),
      );
      for (const { file } of files) rmSync(file, { force: true });
    });
  }
  return freed;
}
