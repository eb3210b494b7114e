/** Format 3's schedule: plans, the office's history, and each fact of a customer stored once. */
import { isDeepStrictEqual } from 'node:util';
import { idFrom } from '../format2/ids.js';
import { searchText, spellingKey } from '../format2/spelling.js';
import { inOtherTowns } from './towns.js';

/** @import { Database } from '../../database.js' */

const TABLES = `
  -- The schedule's code logs its own changes.
  DROP TRIGGER IF EXISTS stop_added;
  DROP TRIGGER IF EXISTS stop_placed;
  DROP TRIGGER IF EXISTS stop_changed;
  DROP TRIGGER IF EXISTS property_changed;
  DROP TABLE schedule_version;

  -- One name and street can be in two towns. A body is a Property or a Plan, as JSON.
  DROP INDEX properties_by_spelling;
  CREATE INDEX properties_by_spelling ON properties (spelling_key);
  ALTER TABLE properties ADD COLUMN body TEXT NOT NULL DEFAULT '{}';

  CREATE TABLE plans (
    id TEXT PRIMARY KEY,
    property_id TEXT NOT NULL REFERENCES properties,
    body TEXT NOT NULL
  ) STRICT;
  CREATE INDEX plans_by_property ON plans (property_id);

  -- Every plan's visits up to this date are rows of stops.
  CREATE TABLE laid_out (until TEXT NOT NULL) STRICT;
  INSERT INTO laid_out (until) VALUES ('');

  ALTER TABLE stops RENAME COLUMN details TO own;
  ALTER TABLE stops ADD COLUMN plan_id TEXT REFERENCES plans;
  ALTER TABLE stops ADD COLUMN period TEXT;
  ALTER TABLE stops ADD COLUMN due TEXT;
  ALTER TABLE stops ADD COLUMN moved INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE stops ADD COLUMN removed INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE stops ADD COLUMN finished_at TEXT;
  ALTER TABLE stops ADD COLUMN kept TEXT;
  CREATE INDEX stops_by_plan ON stops (plan_id, due) WHERE plan_id IS NOT NULL;
  DROP INDEX stops_not_done;
  CREATE INDEX stops_not_done ON stops (date)
    WHERE status <> 'completed' AND NOT cancelled AND NOT removed;

  CREATE INDEX placements_by_day ON placements (crew_id, date);

  -- Weekday 0 orders one day's stops. Any other orders that weekday's plans, from the date on.
  CREATE TABLE orders (
    crew_id TEXT NOT NULL REFERENCES crews,
    weekday INTEGER NOT NULL,
    date TEXT NOT NULL,
    ids TEXT NOT NULL,
    PRIMARY KEY (crew_id, weekday, date)
  ) STRICT;
  INSERT INTO orders (crew_id, weekday, date, ids)
    SELECT crew_id, 0, date, json_group_array(id ORDER BY sequence, rowid) FROM stops GROUP BY crew_id, date;

  -- A final change cannot be undone, and neither can any before it.
  CREATE TABLE history (
    id INTEGER PRIMARY KEY,
    at TEXT NOT NULL,
    author_id TEXT REFERENCES users,
    summary TEXT NOT NULL,
    undoes INTEGER UNIQUE REFERENCES history,
    final INTEGER NOT NULL
  ) STRICT;
  CREATE TABLE history_edits (
    change_id INTEGER NOT NULL REFERENCES history,
    kind TEXT NOT NULL,
    thing_id TEXT NOT NULL,
    before TEXT NOT NULL
  ) STRICT;
  CREATE INDEX history_edits_by_change ON history_edits (change_id);

  CREATE TABLE replies (key TEXT PRIMARY KEY, request TEXT NOT NULL, at INTEGER NOT NULL, reply TEXT NOT NULL) STRICT;
  CREATE INDEX replies_by_time ON replies (at);
`;

const OUTDATED = `
  DROP INDEX stops_by_day;
  CREATE INDEX stops_by_day ON stops (crew_id, date);
  ALTER TABLE stops DROP COLUMN sequence;
  ALTER TABLE stops DROP COLUMN extras;
  ${['customer_name', 'street_line', 'address_line', 'lat', 'lng', 'position_source', 'phone']
    .map((column) => `ALTER TABLE properties DROP COLUMN ${column};`)
    .join('\n')}
`;

/** Fields that a stop shares with its property only together. */
const SHARED = [
  ['customerName'],
  ['streetLine', 'locality'],
  ['lat', 'lng'],
  ['accessNotes'],
  ['otherColumns'],
];

/** @param {any} place */
const withLocality = ({ addressLine, ...place }) => ({
  ...place,
  locality: addressLine.slice(place.streetLine.length).replace(/^, /, ''),
});

/**
 * A Price column that holds money becomes the price. Any other text stays as it was typed.
 * @param {Record<string, string>} columns
 */
function priceAndColumns(columns) {
  const name = Object.keys(columns).find((one) => /^price$/i.test(one.trim()));
  const typed = name === undefined ? '' : columns[name].trim();
  const isMoney = /^\$?\s*(\d{1,6}|\d{1,3},\d{3})(\.\d{1,2})?$/.test(typed);
  const others = Object.entries(columns).filter(([one]) => one !== name || (typed && !isMoney));
  return {
    priceCents: isMoney ? Math.round(Number(typed.replace(/[$,]/g, '')) * 100) : null,
    otherColumns: Object.fromEntries(others),
  };
}

/**
 * The gate notes that most coming stops have, so that a later edit of the customer reaches them.
 * With no coming stop, they are the latest that were written.
 * @param {{ isComing: number, fields: { accessNotes: string } }[]} stops Latest first.
 */
function usualAccessNotes(stops) {
  /** @type {Map<string, number>} */
  const counts = new Map();
  for (const { fields } of stops.filter(({ isComing }) => isComing)) {
    counts.set(fields.accessNotes, (counts.get(fields.accessNotes) ?? 0) + 1);
  }
  const [commonest] = [...counts].sort((a, b) => b[1] - a[1]);
  return commonest?.[0] ?? stops.find(({ fields }) => fields.accessNotes)?.fields.accessNotes ?? '';
}

/**
 * Makes one property of each town that the old property's stops are in. Each takes its usual gate
 * notes and its latest stop's columns. A stop that differs keeps its own, so that it reads as before.
 * @param {Database} db
 * @param {any} row
 */
function splitByTown(db, row) {
  const { customer_name: customerName, street_line: streetLine, address_line: addressLine } = row;
  const place = { customerName, streetLine, addressLine, lat: row.lat, lng: row.lng };
  const stops = db
    .all(
      `SELECT id, own, extras, NOT cancelled AND date >= date('now') AS isComing
      FROM stops WHERE property_id = ? ORDER BY cancelled, date DESC`,
      row.id,
    )
    .map(({ id, own, extras, isComing }) => ({
      id,
      isComing,
      fields: withLocality({
        ...place,
        ...JSON.parse(own),
        ...priceAndColumns(JSON.parse(extras)),
      }),
    }));

  const first = { ...withLocality(place), id: row.id, positionSource: row.position_source };
  const towns = [{ place: first, stops: /** @type {typeof stops} */ ([]) }];
  for (const stop of stops) {
    const town = towns.find((one) => !inOtherTowns(one.place, stop.fields));
    const id = idFrom(`${row.id} ${stop.fields.locality}`);
    if (town) town.stops.push(stop);
    else towns.push({ place: { ...stop.fields, id, positionSource: null }, stops: [stop] });
  }

  for (const town of towns) {
    const property = {
      ...Object.fromEntries(SHARED.flat().map((name) => [name, town.place[name]])),
      id: town.place.id,
      positionSource: town.place.positionSource,
      phone: row.phone,
      accessNotes: usualAccessNotes(town.stops),
      otherColumns: town.stops[0]?.fields.otherColumns ?? {},
      former: [],
      removed: false,
      joinedTo: null,
    };
    const words = `${town.place.customerName} ${town.place.streetLine} ${town.place.locality}`;
    db.run(
      `INSERT INTO properties (id, spelling_key, search_text, body, customer_name, street_line, address_line)
      VALUES (?, ?, ?, ?, '', '', '') ON CONFLICT DO UPDATE SET body = excluded.body`,
      ...[property.id, spellingKey(town.place), searchText(words), JSON.stringify(property)],
    );
    for (const { id, fields } of town.stops) {
      const shared = SHARED.filter((names) =>
        names.every((name) => isDeepStrictEqual(fields[name], Reflect.get(property, name))),
      ).flat();
      const own = Object.entries(fields).filter(([name]) => !shared.includes(name));
      const sql = 'UPDATE stops SET property_id = ?, own = ? WHERE id = ?';
      db.run(sql, property.id, JSON.stringify(Object.fromEntries(own)), id);
    }
  }
}

/** @param {Database} db */
export function migrate(db) {
  db.exec(TABLES);
  for (const row of db.all('SELECT * FROM properties')) splitByTown(db, row);
  db.exec(OUTDATED);
}
