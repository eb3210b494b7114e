/**
 * The one way to change the schedule. The office's actions and the importer both say what they want
 * as edits. These are staged in temporary tables, which takes no lock, and then copied over with a
 * few statements, so that crews wait only briefly even for the largest sheet.
 */
import { nameKey } from '../accounts/crews.js';
import { settle as settleStop } from '../work/stops.js';
import { ON_ROUTE } from './storedStops.js';
import { Refusal } from '../Refusal.js';
import { CREW_DAY_MAX_BYTES, CREW_DAY_MAX_STOPS } from '../import/read/limits.js';
import { asJsonChunks } from '../db/bulk.js';
import { dayInWords } from './calendar.js';
import { searchTextOf } from './places.js';

/**
 * @import { Crew } from '../forms/schedule.js'
 * @import { Business } from '../db/business.js'
 * @import { Database } from '../db/database.js'
 * @import { Entry, Property, Route } from './entries.js'
 */

/**
 * A stop as it is to be, with the status that it had when it was read. Without a sequence it goes
 * to the end of its route.
 * - add: a new stop.
 * - edit: other details or another property, cancelled or brought back.
 * - move: an edit that also gives it a new placement.
 * - restore: an edit that puts an earlier placement back in force.
 * - shift: only its place in the order.
 * @typedef {Omit<Entry, 'key' | 'sequence'> & { sequence: number | null,
 *   kind: 'add' | 'edit' | 'move' | 'restore' | 'shift' }} StopEdit
 */

/**
 * What the last sheet said of a route: a digest of its rows, their stops, and those that it left
 * out and were kept.
 * @typedef {Route & { digest: string, stopIds: string[], keptIds: string[] }} SheetRoute
 */

/**
 * @typedef {object} Edits
 * @property {Crew[]} [crews] New or renamed.
 * @property {{ from: string, to: string }[]} [crewMerges] By id.
 * @property {Iterable<Property>} [properties] New or corrected.
 * @property {Iterable<StopEdit>} [stops]
 * @property {Iterable<SheetRoute>} [sheetRoutes]
 */

/**
 * Spelt out, since objects made by spreading take several times the memory.
 * @param {Entry} entry
 * @param {StopEdit['kind']} kind
 * @param {Partial<StopEdit>} fields Those that change.
 * @returns {StopEdit}
 */
export function editOf(entry, kind, fields) {
  const { id, propertyId, crewId, date, sequence, details, extras, placement, cancelled, status } =
    entry;
  return Object.assign(
    { id, kind, propertyId, crewId, date, sequence, details, extras, placement, cancelled, status },
    fields,
  );
}

/** With SQLite's usual 2 MB, the indexes of a large sheet are written to disk many times over. */
const COPY_CACHE_KB = 16_000;

/** Each staging table's columns, named as the edits' fields are. */
const STAGED = {
  crews: ['id', 'name', 'key'],
  properties: [
    ...['id', 'key', 'customerName', 'streetLine', 'addressLine'],
    ...['lat', 'lng', 'positionSource', 'phone', 'searchText'],
  ],
  stops: [
    ...['id', 'kind', 'propertyId', 'crewId', 'date', 'sequence'],
    ...['details', 'extras', 'placement', 'cancelled', 'status'],
  ],
  routes: ['crewId', 'date', 'digest', 'stopIds', 'keptIds'],
};

/**
 * @param {Database} db
 * @param {keyof typeof STAGED} name
 * @param {Iterable<object>} [items]
 */
function stage(db, name, items = []) {
  const columns = STAGED[name];
  db.exec(`CREATE TEMP TABLE IF NOT EXISTS staged_${name} (${columns})`);
  const insert = `INSERT INTO staged_${name} (${columns})
    SELECT ${columns.map((column) => `value ->> '${column}'`)} FROM json_each(?)`;
  for (const chunk of asJsonChunks(items)) db.run(insert, chunk);
}

/** @param {Iterable<Property>} [properties] */
function* searchable(properties = []) {
  for (const property of properties) yield { ...property, searchText: searchTextOf(property) };
}

// Whatever can be worked out before the lock is taken. The version vouches for it afterwards.
const PREPARE = `
  UPDATE staged_stops AS edit SET sequence = edit.rowid + (
    SELECT coalesce(max(sequence), 0) FROM stops WHERE crew_id = edit.crewId AND date = edit.date
  ) WHERE sequence IS NULL;

  UPDATE staged_stops AS edit SET placement = 1 + (
    SELECT max(number) FROM placements WHERE stop_id = edit.id
  ) WHERE kind = 'move';

  CREATE TEMP TABLE staged_known AS
  SELECT stops.rowid AS stopRow, edit.*, property_id AS oldPropertyId, crew_id AS oldCrewId,
    stops.date AS oldDate,
    (property_id, stops.details, stops.extras) <> (propertyId, edit.details, edit.extras) AS isRewritten,
    (stops.placement, stops.cancelled, stops.sequence) <> (edit.placement, edit.cancelled, edit.sequence) AS isPlaced
  FROM staged_stops AS edit CROSS JOIN stops ON stops.id = edit.id
  WHERE kind <> 'add' ORDER BY stopRow;

  CREATE TEMP TABLE staged_placements AS
  SELECT id, placement, crewId, date FROM staged_stops WHERE kind IN ('add', 'move') ORDER BY id;

  CREATE TEMP TABLE staged_arrivals AS
  SELECT DISTINCT crewId, date FROM staged_stops WHERE kind <> 'shift' AND NOT cancelled;

  CREATE TEMP TABLE staged_touched AS
  SELECT crewId, date FROM staged_stops UNION SELECT oldCrewId, oldDate FROM staged_known
  UNION SELECT crew_id, date FROM staged_properties AS edit CROSS JOIN stops ON property_id = edit.id;
`;

const PREPARED = ['known', 'placements', 'arrivals', 'touched'];

// While `copying` is set, the triggers leave it to this to log each route once.
const COPY = `
  UPDATE schedule_version SET version = version + 1, copying = 1;

  INSERT INTO crews (id, name, name_key) SELECT id, name, key FROM staged_crews WHERE true
  ON CONFLICT (id) DO UPDATE SET name = excluded.name, name_key = excluded.name_key;

  INSERT INTO properties (id, spelling_key, customer_name, street_line, address_line, lat, lng,
    position_source, phone, search_text)
  SELECT id, key, customerName, streetLine, addressLine, lat, lng, positionSource, phone, searchText
  FROM staged_properties WHERE true
  ON CONFLICT (id) DO UPDATE SET
    spelling_key = excluded.spelling_key, customer_name = excluded.customer_name,
    street_line = excluded.street_line, address_line = excluded.address_line, lat = excluded.lat,
    lng = excluded.lng, position_source = excluded.position_source, phone = excluded.phone,
    search_text = excluded.search_text;

  INSERT INTO stops
    (id, property_id, crew_id, date, sequence, details, extras, placement, cancelled, status)
  SELECT id, propertyId, crewId, date, sequence, details, extras, 1, 0, 'scheduled'
  FROM staged_stops WHERE kind = 'add';

  INSERT INTO placements (stop_id, number, crew_id, date)
  SELECT id, placement, crewId, date FROM staged_placements;

  UPDATE stops SET details = edit.details, extras = edit.extras
  FROM staged_known AS edit WHERE stops.rowid = stopRow AND isRewritten;

  UPDATE stops SET property_id = propertyId
  FROM staged_known WHERE stops.rowid = stopRow AND propertyId <> oldPropertyId;

  UPDATE stops SET status = 'scheduled'
  FROM staged_known AS edit WHERE stops.rowid = stopRow AND kind = 'move' AND edit.status = 'skipped';

  UPDATE stops SET crew_id = crewId, date = edit.date, sequence = edit.sequence,
    placement = edit.placement, cancelled = edit.cancelled
  FROM staged_known AS edit WHERE stops.rowid = stopRow AND isPlaced AND kind <> 'shift';

  -- A late completion may have taken the stop off this route meanwhile.
  UPDATE stops SET sequence = edit.sequence FROM staged_known AS edit
  WHERE stops.rowid = stopRow AND kind = 'shift' AND +crew_id = crewId AND +stops.date = edit.date;

  DELETE FROM properties
  WHERE id IN (SELECT oldPropertyId FROM staged_known WHERE propertyId <> oldPropertyId)
    AND NOT EXISTS (SELECT 1 FROM stops WHERE property_id = properties.id);

  INSERT OR REPLACE INTO sheet_routes (crew_id, date, digest, stop_ids, kept_ids)
  SELECT crewId, date, digest, stopIds, keptIds FROM staged_routes;

  INSERT INTO log_change (crew_id, date, stop_id) SELECT crewId, date, '' FROM staged_touched;
  UPDATE schedule_version SET copying = 0;
`;

/**
 * Counts the changes to the schedule. Crews' work is not among them.
 * @param {Database} db
 * @returns {number}
 */
export const scheduleVersion = (db) => db.all('SELECT version FROM schedule_version')[0].version;

/**
 * Whether the schedule, or the status of a stop that is to change, is no longer as it was read.
 * @param {Database} db
 * @param {number} version
 */
const isOvertaken = (db, version) =>
  scheduleVersion(db) !== version ||
  db.all(`
    SELECT 1 FROM staged_known AS edit CROSS JOIN stops ON stops.rowid = stopRow
    WHERE kind <> 'shift' AND stops.status <> edit.status
    UNION ALL SELECT 1 FROM staged_crews JOIN crews ON name_key = key
    LIMIT 1`).length > 0;

/**
 * A phone stores a crew's day as one value, of limited size.
 * @param {Database} db
 * @param {string} routes A query for `crewId` and `date`.
 * @param {string[]} parameters
 */
function refuseOverfullRoutes(db, routes, ...parameters) {
  const [full] = db.all(
    `SELECT (SELECT name FROM crews WHERE id = route.crewId) AS name, route.date
    FROM (${routes}) AS route WHERE (
      SELECT count(*) > ${CREW_DAY_MAX_STOPS} OR sum(length(CAST(details AS BLOB))) > ${CREW_DAY_MAX_BYTES}
      FROM stops WHERE crew_id = route.crewId AND date = route.date AND ${ON_ROUTE}
    ) LIMIT 1`,
    ...parameters,
  );
  if (!full) return;
  throw new Refusal(
    'invalid',
    `${full.name} would have more than ${CREW_DAY_MAX_STOPS} stops or ` +
      `${CREW_DAY_MAX_BYTES / 1000} kB of text on ${dayInWords(full.date)}, too much for a phone.`,
  );
}

/**
 * The merged crew's stops follow the other's on each day.
 * @param {Database} db
 * @param {{ from: string, to: string }} merge
 */
function mergeCrew(db, { from, to }) {
  db.run(
    `UPDATE stops SET sequence = sequence + (
      SELECT coalesce(max(sequence), 0) FROM stops AS other
      WHERE other.crew_id = ? AND other.date = stops.date
    ) WHERE crew_id = ?`,
    ...[to, from],
  );
  for (const table of ['stops', 'placements', 'users', 'former_standings']) {
    db.run(`UPDATE ${table} SET crew_id = ? WHERE crew_id = ?`, to, from);
  }
  db.run('DELETE FROM sheet_routes WHERE crew_id = ?', from);
  db.run('DELETE FROM crews WHERE id = ?', from);
  refuseOverfullRoutes(
    db,
    'SELECT DISTINCT crew_id AS crewId, date FROM stops WHERE crew_id = ?',
    to,
  );
}

/**
 * @param {Business} business
 * @param {Edits} edits
 */
function copyStaged(business, { crewMerges = [] }) {
  const { db } = business;
  db.exec(COPY);
  // An earlier placement may have been skipped.
  for (const { id } of db.all(`SELECT id FROM staged_known WHERE kind = 'restore'`)) {
    settleStop(business, id);
  }
  refuseOverfullRoutes(db, 'SELECT crewId, date FROM staged_arrivals');
  for (const merge of crewMerges) mergeCrew(db, merge);
}

/**
 * Makes all of the edits, or none.
 * @param {Business} business
 * @param {Edits} edits
 * @param {number} [version] The schedule's when it was read, if that was outside this transaction.
 * @returns {boolean} False if someone else changed it first.
 */
export function changeSchedule(business, edits, version) {
  const { db } = business;
  const crews = edits.crews?.map((crew) => ({ ...crew, key: nameKey(crew.name) }));
  const [{ cache_size: usualCache }] = db.all('PRAGMA cache_size');
  try {
    db.reading(() => {
      stage(db, 'crews', crews);
      stage(db, 'properties', searchable(edits.properties));
      stage(db, 'stops', edits.stops);
      stage(db, 'routes', edits.sheetRoutes);
      db.exec(PREPARE);
    });
    db.exec(`PRAGMA cache_size = -${COPY_CACHE_KB}`);
    return db.transaction(() => {
      if (version !== undefined && isOvertaken(db, version)) return false;
      copyStaged(business, edits);
      return true;
    });
  } finally {
    db.exec(`PRAGMA cache_size = ${usualCache}`);
    for (const name of [...Object.keys(STAGED), ...PREPARED])
      db.exec(`DROP TABLE IF EXISTS staged_${name}`);
  }
}
