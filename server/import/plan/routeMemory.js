/** What the rows of a route sheet last said. */
import { keptDownload, recall, SOURCES } from '../memory.js';
import { readSheet } from '../read/readSheet.js';
import { lineOf, saidBy } from './lines.js';

/**
 * @import { Remembered } from '../memory.js'
 * @import { Draft } from './Draft.js'
 * @import { Visit } from './findStops.js'
 */

/**
 * A download's base is the file as it left, and then whatever its last load said.
 * @param {Draft} draft
 * @param {Visit[]} visits
 */
export function memoryOf({ business, today }, visits) {
  const downloadId = visits.find(({ row }) => row.downloadId)?.row.downloadId;
  if (!downloadId) {
    const from = visits.reduce((first, { date }) => (date < first ? date : first), today);
    const memory = recall(business, SOURCES.stops, from);
    if (!visits.some(({ row }) => row.stopId)) return { source: SOURCES.stops, memory };
    // An export holds the office's edits, which must not become the base of the owner's own sheet.
    return {
      source: SOURCES.exports,
      memory: new Map([...memory, ...recall(business, SOURCES.exports, from)]),
    };
  }
  const csv = keptDownload(business, downloadId);
  /** @type {Map<string, Remembered>} */
  const memory = new Map();
  for (const line of csv ? readSheet(csv).rows.map(lineOf) : []) {
    const { stopId: id = '', order = 1 } = line.row;
    memory.set(id, { id, key: line.key, said: saidBy(line), sheet: downloadId, place: order - 1 });
  }
  // For a row of a forgotten download, or one pasted in from another, each difference is a question.
  for (const { row, key } of visits) {
    const isUnknown = !csv || (row.downloadId ?? downloadId) !== downloadId;
    if (row.stopId && isUnknown)
      memory.set(row.stopId, { id: row.stopId, key, said: {}, isPartial: true });
  }
  return { source: downloadId, memory: new Map([...memory, ...recall(business, downloadId)]) };
}
