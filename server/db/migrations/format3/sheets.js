/** Format 3 remembers what each row of a sheet said, where format 2 kept a digest of each route. */

const SQL = `
  -- The latest entry whose load was not undone counts. A body is a Remembered, as JSON.
  CREATE TABLE sheet_rows (
    source TEXT NOT NULL,
    id TEXT NOT NULL,
    change_id INTEGER NOT NULL,
    date TEXT NOT NULL,
    body TEXT NOT NULL
  ) STRICT;
  CREATE INDEX sheet_rows_by_id ON sheet_rows (source, id, change_id);

  -- Each file as it left, gzipped.
  CREATE TABLE downloads (id TEXT PRIMARY KEY, csv BLOB NOT NULL) STRICT;

  -- Of a row, only its stop, its route and its place there are known. Where a stop is named on
  -- several routes, the one that it is on comes last, and so counts.
  INSERT INTO sheet_rows (source, id, change_id, date, body)
  SELECT 'stops', stops.id, 0, route.date, json_patch(
    json_object('id', stops.id, 'key', spelling_key, 'isPartial', json('true'), 'place', listed.key,
      'sheet', route.date || route.crew_id,
      'said', json_object('date', route.date, 'crew', crews.name, 'locality', properties.body ->> 'locality')),
    iif(listed.key < json_array_length(stop_ids), '{}', '{"gone":"keep"}'))
  FROM sheet_routes AS route
  JOIN json_each((SELECT json_group_array(value) FROM (
    SELECT value FROM json_each(stop_ids) UNION ALL SELECT value FROM json_each(kept_ids)))) AS listed
  JOIN stops ON stops.id = listed.value
  JOIN properties ON properties.id = stops.property_id
  JOIN crews ON crews.id = route.crew_id
  ORDER BY listed.key < json_array_length(stop_ids), (stops.crew_id, stops.date) = (route.crew_id, route.date);

  INSERT INTO sheet_rows (source, id, change_id, date, body)
  SELECT 'customers', id || ' ' || spelling_key, 0, '',
    json_object('id', id || ' ' || spelling_key, 'key', spelling_key, 'isPartial', json('true'),
      'said', json_object('locality', body ->> 'locality'))
  FROM properties WHERE id IN (SELECT property_id FROM stops JOIN sheet_rows USING (id));

  DROP TABLE sheet_routes;
`;

/** @param {import('../../database.js').Database} db */
export const migrate = (db) => db.exec(SQL);
