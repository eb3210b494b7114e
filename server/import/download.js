/** The schedule as a route sheet, which loads back with no change. */
import { stringify } from 'csv-stringify/sync';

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
  City: (stop) => stop.locality,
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
