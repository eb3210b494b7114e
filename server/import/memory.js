/** What each row last said, which is the base of the next merge. */
import { promisify } from 'node:util';
import { gunzipSync, gzip } from 'node:zlib';
import { byId, readJson, writeEach } from '../db/bulk.js';
import { undoneChanges } from '../schedule/history.js';

/**
 * @import { Business } from '../db/business.js'
 * @import { SheetRow } from './read/readSheet.js'
 * @typedef {Partial<SheetRow>} Said
 */

/**
 * @typedef {object} Remembered
 * @property {string} id That of the stop or plan that the row is.
 * @property {Said} said
 * @property {string} [key] The spelling key of its name and street.
 * @property {string} [sheet] The same for the rows of one sheet, through all of its edits.
 * @property {number} [place] Its place in its route.
 * @property {'keep' | 'cancel'} [gone] The answer, once a later sheet had left it out.
 * @property {boolean} [isPartial] It was loaded by a release that kept only its crew and day.
 */

/** What is remembered apart. Each download is a further source, under its id. */
export const SOURCES = {
  stops: 'stops',
  exports: 'exports',
  plans: 'plans',
  customers: 'customers',
  words: 'words',
};

const DOWNLOADS_KEPT = 50;

/**
 * A load that was undone has said nothing.
 * @param {Business} business
 * @param {string} source
 * @param {string} [from] Leaves out rows for earlier days.
 * @returns {Map<string, Remembered>}
 */
export const recall = (business, source, from = '') =>
  byId(
    readJson(
      business.db,
      `SELECT body AS json FROM sheet_rows WHERE date >= ? AND rowid IN (
        SELECT max(rowid) FROM sheet_rows
        WHERE source = ? AND change_id NOT IN (SELECT value FROM json_each(?)) GROUP BY id)
      ORDER BY rowid`,
      ...[from, source, JSON.stringify([...undoneChanges(business)])],
    ),
  );

/**
 * Turns a row into text at once, which spares memory, and time under the write lock.
 * @type {(source: string, row: Remembered) => string[]}
 */
export const packed = (source, row) => [source, row.id, row.said.date ?? '', JSON.stringify(row)];

/**
 * @param {Business} business
 * @param {string[][]} rows Each is `packed`.
 * @param {number} changeId The load's entry in the history, or 0 if it changed nothing.
 */
export const remember = ({ db }, rows, changeId) =>
  writeEach(
    db,
    `INSERT INTO sheet_rows (source, id, date, body, change_id)
    SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, CAST(?2 AS INTEGER) FROM json_each(?1)`,
    rows,
    changeId,
  );

/**
 * Keeps a download as it left, and forgets the oldest.
 * @param {Business} business
 * @param {string} id
 * @param {string} csv
 */
export async function keepDownload({ db }, id, csv) {
  const zipped = await promisify(gzip)(csv);
  const oldest = `SELECT id FROM downloads ORDER BY rowid DESC LIMIT -1 OFFSET ${DOWNLOADS_KEPT}`;
  db.transaction(() => {
    db.run('REPLACE INTO downloads (id, csv) VALUES (?, ?)', id, zipped);
    db.run(`DELETE FROM sheet_rows WHERE source IN (${oldest})`);
    db.run(`DELETE FROM downloads WHERE id IN (${oldest})`);
  });
}

/**
 * @param {Business} business
 * @param {string} id
 */
export function keptDownload({ db }, id) {
  const [download] = db.all('SELECT csv FROM downloads WHERE id = ?', id);
  return download ? gunzipSync(download.csv) : null;
}
