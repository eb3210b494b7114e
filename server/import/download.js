/** The schedule as a route sheet, which loads back with no change. */
import { setImmediate as letOthersIn } from 'node:timers/promises';
import { stringify } from 'csv-stringify/sync';
import { localityOf } from '../forms/schedule.js';
import { listCrews } from '../accounts/crews.js';
import { ON_ROUTE, stopsWhere } from '../schedule/storedStops.js';
import { grouped } from '../db/bulk.js';

/**
 * @import { Stop } from '../../src/utils/rules/snapshot.js'
 * @import { Business } from '../db/business.js'
 * @typedef {string | number | null} Cell
 */

/**
 * Without a semicolon, the reader would part the services at their commas.
 * @param {string[]} services
 */
const servicesCell = (services) =>
  services.join('; ') + (services.length === 1 && services[0].includes(',') ? ';' : '');

/** @type {Record<string, (stop: Stop, crew: string) => Cell>} */
const CELLS = {
  Date: (stop) => stop.date,
  Crew: (_stop, crew) => crew,
  Customer: (stop) => stop.customerName,
  Address: (stop) => stop.streetLine,
  City: localityOf,
  Phone: (stop) => stop.phone,
  // A position that Mapbox found would come back as the owner's own.
  Latitude: (stop) => (stop.positionFound ? null : stop.lat),
  Longitude: (stop) => (stop.positionFound ? null : stop.lng),
  'Window start': (stop) => stop.windowStart,
  'Window end': (stop) => stop.windowEnd,
  Services: (stop) => servicesCell(stop.services),
  Minutes: (stop) => stop.estMinutes,
  Instructions: (stop) => stop.instructions,
  'Access notes': (stop) => stop.accessNotes,
  'Stop ID': (stop) => stop.id,
};

export const SHEET_COLUMNS = Object.keys(CELLS);

/**
 * @param {Stop} stop
 * @param {string} crew Its name.
 */
export const sheetCells = (stop, crew) => Object.values(CELLS).map((cellOf) => cellOf(stop, crew));

/** It makes Excel read the file as UTF-8. */
export const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Text that a spreadsheet would take for a formula gets an apostrophe, which the reader drops.
 * @param {Cell[][]} rows
 */
export const csvLines = (rows) =>
  stringify(rows, {
    record_delimiter: 'windows',
    quoted_match: /[\n\r;\t]/,
    cast: { string: (text) => (/^'*[=+\-@\t\r＝＋－＠]/.test(text) ? `'${text}` : text) },
  });

/**
 * A day at a time, so that a long schedule holds up no crew.
 * @param {Business} business
 * @param {{ from: string, to?: string }} range
 */
export async function* scheduleAsSheet(business, { from, to = '9999-12-31' }) {
  yield BYTE_ORDER_MARK + csvLines([SHEET_COLUMNS]);
  const sql = 'SELECT DISTINCT date FROM stops WHERE date BETWEEN ? AND ? ORDER BY date';
  for (const { date } of business.db.all(sql, from, to)) {
    const stored = stopsWhere(business, `stops.date = ? AND ${ON_ROUTE}`, date);
    const routes = grouped(stored, ({ crewId }) => crewId);
    yield csvLines(
      listCrews(business).flatMap(({ id, name }) =>
        (routes.get(id) ?? []).map(({ stop }) => sheetCells(stop, name)),
      ),
    );
    await letOthersIn();
  }
}
