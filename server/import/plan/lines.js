/** A sheet's rows, set against the crews and days that they name. */
import { listCrews, nameKey } from '../../accounts/crews.js';
import { Refusal } from '../../Refusal.js';
import { grouped, readEach } from '../../db/bulk.js';
import { entriesOnRoutes, routeKey } from '../../schedule/entries.js';
import { digestOf, unusedIds } from '../../db/ids.js';
import { spellingKey } from '../../schedule/spelling.js';

/**
 * @import { Business } from '../../db/business.js'
 * @import { SheetStop } from '../read/readSheet.js'
 * @import { SheetRoute } from '../../schedule/edits.js'
 * @import { Entry, Route } from '../../schedule/entries.js'
 */

/**
 * @typedef {object} Line
 * @property {SheetStop} row
 * @property {string} crewId
 * @property {string} date
 * @property {string} key Its place's spelling key.
 * @property {Entry | undefined} entry The stop that it already is.
 * @property {boolean} undecided Whether a question about it is open.
 */

/**
 * @typedef {object} NamedRoute
 * @property {string} crewId
 * @property {string} date
 * @property {Line[]} lines
 * @property {Line[]} calledOff Rows that the sheet itself marks as cancelled or done.
 * @property {string} digest Of its rows.
 * @property {Entry[]} entries Its present stops, in order, cancelled ones too.
 * @property {Pick<SheetRoute, 'digest' | 'stopIds' | 'keptIds'> | undefined} lastSheet
 */

const STOP_ID = /^[\w-]{1,64}$/;

/** @param {SheetStop[]} rows */
function checkStopIds(rows) {
  /** @type {Map<string, number>} */
  const seen = new Map();
  for (const { row, stopId } of rows) {
    if (!stopId) continue;
    if (!STOP_ID.test(stopId)) {
      throw new Refusal('invalid', `Row ${row}: the Stop ID is not one of ours. Clear it.`);
    }
    if (seen.has(stopId)) {
      throw new Refusal(
        'invalid',
        `Rows ${seen.get(stopId)} and ${row} have the same Stop ID. Clear it on the row that is a new stop.`,
      );
    }
    seen.set(stopId, row);
  }
}

/**
 * @param {Business} business
 * @param {SheetStop[]} rows
 */
function crewsOf(business, rows) {
  const known = listCrews(business);
  const byKey = new Map(known.map((crew) => [nameKey(crew.name), crew]));
  const spellings = new Set(rows.map(({ crew }) => crew));
  const unknown = [...grouped(spellings, nameKey)].filter(([key]) => !byKey.has(key));
  const ids = unusedIds(
    business.db,
    'crews',
    unknown.map(([key]) => key),
  );
  const added = unknown.map(([key, [name]], n) => {
    const crew = { id: ids[n], name };
    byKey.set(key, crew);
    return crew;
  });
  const bySpelling = new Map(Array.from(spellings, (name) => [name, byKey.get(nameKey(name))]));
  return {
    added,
    names: new Map([...known, ...added].map(({ id, name }) => [id, name])),
    /**
     * Empty for a crew that is neither known nor in these rows.
     * @param {string} name
     */
    idOf: (name) => (bySpelling.get(name) ?? byKey.get(nameKey(name)))?.id ?? '',
  };
}

/**
 * @param {Business} business
 * @param {SheetStop[]} rows
 * @param {SheetStop[]} calledOffRows
 */
export function readLines(business, rows, calledOffRows) {
  const { db } = business;
  checkStopIds(rows);
  const crews = crewsOf(business, rows);
  /** @type {(row: SheetStop) => Line} */
  const lineOf = (row) => ({
    row,
    crewId: crews.idOf(row.crew),
    date: row.date,
    key: spellingKey(row),
    entry: undefined,
    undecided: false,
  });
  const lines = rows.map(lineOf);
  const calledOff = new Set(calledOffRows.map(lineOf).filter(({ crewId }) => crewId));

  /** @type {Map<string, NamedRoute>} */
  const byKey = new Map();
  for (const [key, group] of grouped([...lines, ...calledOff], routeKey)) {
    byKey.set(key, {
      crewId: group[0].crewId,
      date: group[0].date,
      lines: group.filter((line) => !calledOff.has(line)),
      calledOff: group.filter((line) => calledOff.has(line)),
      digest: digestOf(group.map((line) => ({ ...line.row, row: calledOff.has(line) }))),
      entries: [],
      lastSheet: undefined,
    });
  }
  const routes = [...byKey.values()];
  /** @param {Route} route */
  const named = (route) => /** @type {NamedRoute} */ (byKey.get(routeKey(route)));

  for (const entry of entriesOnRoutes(db, routes)) named(entry).entries.push(entry);
  const lastSheets = readEach(
    db,
    `SELECT json_array(crew_id, date, digest, json(stop_ids), json(kept_ids)) AS json
    FROM json_each(?) AS item
    CROSS JOIN sheet_routes ON crew_id = item.value ->> 0 AND date = item.value ->> 1`,
    routes.map(({ crewId, date }) => [crewId, date]),
  );
  for (const [crewId, date, digest, stopIds, keptIds] of lastSheets) {
    const route = named({ crewId, date });
    // The entries' own texts, so that a large sheet holds each id once.
    const ids = new Map(route.entries.map(({ id }) => [id, id]));
    const shared = (/** @type {string} */ id) => ids.get(id) ?? id;
    route.lastSheet = { digest, stopIds: stopIds.map(shared), keptIds };
  }
  return { lines, routes, newCrews: crews.added, crewNames: crews.names };
}

/**
 * What was settled when these very rows were last loaded for this route.
 * @param {NamedRoute} route
 */
export const settledBefore = ({ digest, lastSheet }) =>
  lastSheet?.digest === digest ? lastSheet : undefined;
