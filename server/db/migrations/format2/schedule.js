/** Format 2's schedule: properties, and each stop's placements. */
import { idFrom } from './ids.js';
import { searchText, spellingKey, streetSpelling } from './spelling.js';

/** @import { Database } from '../../database.js' */

const TABLES = `
  CREATE TABLE properties (
    id TEXT PRIMARY KEY,
    spelling_key TEXT NOT NULL,
    customer_name TEXT NOT NULL,
    street_line TEXT NOT NULL,
    address_line TEXT NOT NULL,
    lat REAL,
    lng REAL,
    position_source TEXT,
    phone TEXT NOT NULL DEFAULT '',
    search_text TEXT NOT NULL DEFAULT ''
  ) STRICT;
  CREATE UNIQUE INDEX properties_by_spelling ON properties (spelling_key);

  -- crew_id, date and status follow from the placement in force and the stop's operations.
  ALTER TABLE stops RENAME COLUMN removed TO cancelled;
  ALTER TABLE stops ADD COLUMN property_id TEXT REFERENCES properties;
  ALTER TABLE stops ADD COLUMN extras TEXT NOT NULL DEFAULT '{}';
  ALTER TABLE stops ADD COLUMN placement INTEGER NOT NULL DEFAULT 1;
  ALTER TABLE stops ADD COLUMN status TEXT NOT NULL DEFAULT 'scheduled';
  CREATE INDEX stops_by_property ON stops (property_id, date);
  CREATE INDEX stops_by_date ON stops (date);
  CREATE INDEX stops_not_done ON stops (date) WHERE status <> 'completed' AND cancelled = 0;

  -- Never deleted, since a phone without signal may still be working on any of them.
  CREATE TABLE placements (
    stop_id TEXT NOT NULL REFERENCES stops,
    number INTEGER NOT NULL,
    crew_id TEXT NOT NULL REFERENCES crews,
    date TEXT NOT NULL,
    PRIMARY KEY (stop_id, number)
  ) STRICT, WITHOUT ROWID;
  INSERT INTO placements (stop_id, number, crew_id, date) SELECT id, 1, crew_id, date FROM stops;

  -- What the last sheet said of each route, so that the same rows raise no question again.
  CREATE TABLE sheet_routes (
    crew_id TEXT NOT NULL REFERENCES crews,
    date TEXT NOT NULL,
    digest TEXT NOT NULL,
    stop_ids TEXT NOT NULL,
    kept_ids TEXT NOT NULL,
    PRIMARY KEY (crew_id, date)
  ) STRICT;

  -- copying is 1 only inside the transaction that makes a batch of edits.
  CREATE TABLE schedule_version (version INTEGER NOT NULL, copying INTEGER NOT NULL DEFAULT 0) STRICT;
  INSERT INTO schedule_version (version) VALUES (0);

  CREATE TABLE sheet_layouts (header_key TEXT PRIMARY KEY, columns TEXT NOT NULL) STRICT;
`;

const PLACE_PARTS = [['customerName'], ['streetLine', 'addressLine'], ['lat', 'lng']];

/** @type {(...places: { streetLine: string, addressLine: string }[]) => boolean} */
function inOtherTowns(...places) {
  const [a, b] = places.map(({ streetLine, addressLine }) =>
    streetSpelling(addressLine.slice(streetLine.length).replace(/^, /, '').split(',')[0]),
  );
  return !a.startsWith(b) && !b.startsWith(a);
}

/**
 * A property takes its latest stop's spelling. A stop that differs keeps its own, and so reads as
 * it did.
 * @param {Database} db
 */
function gatherProperties(db) {
  /** @type {Map<string, any>} */
  const properties = new Map();
  for (const stop of db.all('SELECT id, details FROM stops ORDER BY cancelled, date DESC')) {
    const details = JSON.parse(stop.details);
    const key = spellingKey(details);
    const property = properties.get(key) ?? { ...details, id: idFrom(key) };
    if (!properties.has(key)) {
      properties.set(key, property);
      db.run(
        `INSERT INTO properties
          (id, spelling_key, search_text, customer_name, street_line, address_line, lat, lng)
        VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
        ...[property.id, key, searchText(`${property.customerName} ${property.addressLine}`)],
        ...PLACE_PARTS.flat().map((field) => property[field]),
      );
    }
    const shared = inOtherTowns(details, property)
      ? []
      : PLACE_PARTS.filter((part) => part.every((field) => details[field] === property[field]));
    for (const field of shared.flat()) delete details[field];
    const sql = 'UPDATE stops SET property_id = ?, details = ? WHERE id = ?';
    db.run(sql, property.id, JSON.stringify(details), stop.id);
  }
}

/** @type {Record<string, string>} */
const STATUS_AFTER = { complete: 'completed', skip: 'skipped', reopen: 'scheduled' };

/**
 * The latest change that was not undone decides. None is older than the change that it follows.
 * @param {Database} db
 */
function deriveStatuses(db) {
  /** @type {Map<string, { stopId: string, at: string, status: string, undone?: true }>} */
  const changes = new Map();
  const sql = `SELECT stop_id, body, at FROM operations
    WHERE body ->> 'type' IN ('complete', 'undo', 'skip', 'reopen') ORDER BY position`;
  for (const { stop_id: stopId, body, at } of db.all(sql)) {
    const { id, type, follows, completionId } = JSON.parse(body);
    const earliest = changes.get(follows)?.at ?? at;
    if (type === 'undo') Object.assign(changes.get(completionId) ?? {}, { undone: true });
    else changes.set(id, { stopId, at: earliest > at ? earliest : at, status: STATUS_AFTER[type] });
  }
  const inTime = [...changes.values()].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  for (const { stopId, status } of inTime.filter(({ undone }) => !undone)) {
    db.run('UPDATE stops SET status = ? WHERE id = ?', status, stopId);
  }
}

/** @param {Database} db */
export function migrate(db) {
  db.exec(TABLES);
  gatherProperties(db);
  deriveStatuses(db);
}
