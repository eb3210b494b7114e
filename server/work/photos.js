/** What the server has of each photo beyond its record: a preview, and then the full file. */
import fs from 'node:fs/promises';
import { refuse } from '../Refusal.js';
import { photoPaths } from './photoFolder.js';
import { stopsOnRoutes, stopsWithIds } from '../schedule/stops.js';
import { recordForOffice } from './operations.js';
import { presentDays } from './roles.js';

/**
 * @import { User } from '../../src/utils/rules/snapshot.js'
 * @import { Business } from '../db/business.js'
 * @typedef {{ id: string, stopId: string, remoteHandle: string | null, erased: number | null }} StoredPhoto
 */

/**
 * @param {Business} business
 * @param {string} id
 * @returns {StoredPhoto | undefined}
 */
export const findPhoto = ({ db }, id) =>
  db.all(
    `SELECT operations.id, stop_id AS stopId, remote_handle AS remoteHandle, erased
    FROM operations LEFT JOIN photos ON photos.id = operations.id
    WHERE operations.id = ? AND type = 'photo'`,
    id,
  )[0];

/**
 * @param {Business} business
 * @param {string} id
 */
export function photoById(business, id) {
  const photo = findPhoto(business, id);
  if (!photo) throw refuse('unknownPhoto');
  return photo;
}

/**
 * A crew sees its own stops' photos, and those of any property on its present route.
 * @param {Business} business
 * @param {User} user
 * @param {StoredPhoto} photo
 */
export function maySeePhoto(business, user, { stopId }) {
  if (user.isAdmin) return true;
  const [visit] = stopsWithIds(business, [stopId]);
  if (!visit || visit.crewId === user.crewId) return visit !== undefined;
  const range = { crewId: user.crewId ?? '', ...presentDays(business) };
  return stopsOnRoutes(business, range).some(({ propertyId }) => propertyId === visit.propertyId);
}

/**
 * @param {Business} business
 * @param {string} id
 * @param {Buffer} preview
 */
export function keepPreview({ db }, id, preview) {
  db.run('INSERT INTO photos (id, preview) VALUES (?, ?) ON CONFLICT DO NOTHING', id, preview);
}

/**
 * @param {Business} business
 * @param {string} id
 * @param {string} remoteHandle Its files are on disk.
 */
export function keepFull({ db, now }, id, remoteHandle) {
  db.run(
    `INSERT INTO photos (id, remote_handle, received_at) VALUES (?, ?, ?)
    ON CONFLICT DO UPDATE
    SET remote_handle = excluded.remote_handle, received_at = excluded.received_at, preview = NULL
    WHERE remote_handle IS NULL AND NOT erased`,
    ...[id, remoteHandle, now()],
  );
}

/**
 * The full photo's thumbnail, or until that is here the phone's preview.
 * @param {Business} business
 * @param {StoredPhoto} photo
 */
export async function thumbnailOf(business, { id, remoteHandle }) {
  if (remoteHandle) return fs.readFile(photoPaths(business, remoteHandle).thumbnail);
  const [row] = business.db.all('SELECT preview FROM photos WHERE id = ?', id);
  if (!row?.preview) throw refuse('photoNotHere');
  return Buffer.from(row.preview);
}

/**
 * Files are named by their content, so another photo may share them.
 * @param {Business} business
 * @param {string} remoteHandle
 */
export async function dropUnusedFiles(business, remoteHandle) {
  const sql = 'SELECT 1 FROM photos WHERE remote_handle = ? LIMIT 1';
  if (business.db.all(sql, remoteHandle).length > 0) return;
  const { full, thumbnail } = photoPaths(business, remoteHandle);
  await Promise.all([full, thumbnail].map((file) => fs.rm(file, { force: true })));
}

/**
 * Only its record stays. A copy that a phone sends later is confirmed, and dropped.
 * @param {Business} business
 * @param {User} admin
 * @param {string} id
 */
export async function erasePhoto(business, admin, id) {
  const { stopId, remoteHandle, erased } = photoById(business, id);
  if (erased) return;
  business.db.transaction(() => {
    recordForOffice(business, admin, { type: 'removePhoto', stopId, photoId: id });
    business.db.run(
      `INSERT INTO photos (id, erased) VALUES (?, 1)
      ON CONFLICT DO UPDATE SET erased = 1, remote_handle = NULL, preview = NULL`,
      id,
    );
  });
  if (remoteHandle) await dropUnusedFiles(business, remoteHandle);
  await business.db.purge();
}
