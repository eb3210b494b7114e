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
const LAST_LOAD = `(SELECT coalesce(max(change_id), 0) FROM sheet_rows AS last
  WHERE last.source = item.value ->> 0 AND last.id = item.value ->> 1
    AND change_id NOT IN (SELECT value FROM json_each(?2)))`;

/** @param {Business} business */
const undoneLoads = (business) => JSON.stringify([...undoneChanges(business)]);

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
      ...[from, source, undoneLoads(business)],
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
 * @param {number | null} changeId The load's entry in the history. One that changed nothing has none,
 *   and each of its rows is then forgotten with the load that it last came from.
 */
export const remember = (business, rows, changeId) =>
  writeEach(
    business.db,
    `INSERT INTO sheet_rows (source, id, date, body, change_id)
    SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, ${changeId ? 'CAST(?2 AS INTEGER)' : LAST_LOAD}
    FROM json_each(?1) AS item`,
    rows,
    changeId ?? undoneLoads(business),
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
