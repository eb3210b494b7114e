/** Format 2's work: photos apart from their records, former standings, and the log of changes. */

const SKIP_REASON_NAMES = {
  gateLocked: 'Gate locked',
  weather: 'Weather',
  customerAsked: 'Customer asked',
  hazard: 'Pet or hazard in yard',
  equipment: 'Equipment problem',
  outOfTime: 'Out of time',
  other: 'Other',
};

const TABLES = `
  -- The placement that the work was done on, and for a completion the services that the crew saw.
  ALTER TABLE operations ADD COLUMN placement INTEGER NOT NULL DEFAULT 1;
  ALTER TABLE operations ADD COLUMN services TEXT;

  -- The preview is kept only until the full file is on disk.
  CREATE TABLE photos (
    id TEXT PRIMARY KEY REFERENCES operations (id),
    remote_handle TEXT,
    erased INTEGER NOT NULL DEFAULT 0,
    preview BLOB
  ) STRICT;
  CREATE INDEX photos_by_handle ON photos (remote_handle);
  INSERT INTO photos (id, remote_handle)
    SELECT id, body ->> 'remoteHandle' FROM operations WHERE body ->> 'type' = 'photo';
  UPDATE operations SET body = json_remove(body, '$.remoteHandle') WHERE body ->> 'type' = 'photo';

  CREATE TABLE former_standings (
    user_id TEXT NOT NULL REFERENCES users,
    crew_id TEXT NOT NULL REFERENCES crews,
    role TEXT NOT NULL,
    ended_at INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX former_standings_by_user ON former_standings (user_id);
  INSERT INTO former_standings (user_id, crew_id, role, ended_at)
    SELECT user_id, former_crews.crew_id, role, unixepoch(left_on, '+1 day') * 1000
    FROM former_crews JOIN users ON users.id = user_id;
  DROP TABLE former_crews;
`;

// Triggers write the log, so no change can forget to, whichever process makes it. The two views
// serve them as procedures. An empty stop_id is a whole day, and an empty date a whole crew.
const LOG = `
  CREATE TABLE changes (
    crew_id TEXT NOT NULL,
    date TEXT NOT NULL,
    stop_id TEXT NOT NULL,
    position INTEGER NOT NULL,
    PRIMARY KEY (crew_id, date, stop_id)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX changes_by_position ON changes (position);

  CREATE VIEW log_change AS SELECT crew_id, date, stop_id FROM changes;
  CREATE TRIGGER log_change_call INSTEAD OF INSERT ON log_change BEGIN
    INSERT INTO changes (crew_id, date, stop_id, position)
    VALUES (NEW.crew_id, NEW.date, NEW.stop_id, (SELECT coalesce(max(position), 0) + 1 FROM changes))
    ON CONFLICT DO UPDATE SET position = excluded.position;
  END;

  -- A finished visit also shows on the property's next ones, as their last visit.
  CREATE VIEW log_stop AS SELECT id, status <> 'scheduled' AS was_finished FROM stops;
  CREATE TRIGGER log_stop_call INSTEAD OF INSERT ON log_stop BEGIN
    INSERT INTO log_change (crew_id, date, stop_id)
      SELECT crew_id, date, id FROM stops WHERE id = NEW.id;
    INSERT INTO log_change (crew_id, date, stop_id)
      SELECT later.crew_id, later.date, later.id
      FROM stops JOIN stops AS later ON later.property_id = stops.property_id AND later.date > stops.date
      WHERE stops.id = NEW.id AND (NEW.was_finished OR stops.status <> 'scheduled')
        AND later.date <= date(stops.date, '+1 year');
  END;

  -- A batch of the schedule's edits logs each of its routes once, for itself.
  CREATE TRIGGER stop_added AFTER INSERT ON stops
  WHEN NOT (SELECT copying FROM schedule_version) BEGIN
    INSERT INTO log_change (crew_id, date, stop_id)
      VALUES (NEW.crew_id, NEW.date, '');
  END;
  CREATE TRIGGER stop_placed AFTER UPDATE ON stops
  WHEN NOT (SELECT copying FROM schedule_version) AND (
    (OLD.crew_id, OLD.date, OLD.sequence, OLD.cancelled) <> (NEW.crew_id, NEW.date, NEW.sequence, NEW.cancelled)
    OR NEW.cancelled AND OLD.status <> NEW.status) BEGIN
    INSERT INTO log_change (crew_id, date, stop_id)
      VALUES (OLD.crew_id, OLD.date, ''), (NEW.crew_id, NEW.date, '');
  END;
  CREATE TRIGGER stop_changed AFTER UPDATE OF details, extras, property_id, placement, status ON stops
  WHEN OLD.status <> 'scheduled' OR NOT (SELECT copying FROM schedule_version) BEGIN
    INSERT INTO log_stop (id, was_finished)
      VALUES (NEW.id, OLD.status <> 'scheduled');
  END;
  CREATE TRIGGER property_changed AFTER UPDATE ON properties
  WHEN NOT (SELECT copying FROM schedule_version) BEGIN
    INSERT INTO log_change (crew_id, date, stop_id)
      SELECT crew_id, date, id FROM stops WHERE property_id = NEW.id;
  END;
  CREATE TRIGGER work_recorded AFTER INSERT ON operations BEGIN
    INSERT INTO log_stop (id, was_finished)
      SELECT NEW.stop_id, 0 WHERE NEW.stop_id IS NOT NULL;
    INSERT INTO log_change (crew_id, date, stop_id)
      SELECT coalesce(crew_id, ''), '', '' FROM users
      WHERE id = NEW.user_id AND NEW.stop_id IS NULL;
  END;
  CREATE TRIGGER photo_added AFTER INSERT ON photos BEGIN
    INSERT INTO log_stop (id, was_finished)
      SELECT stop_id, 0 FROM operations WHERE id = NEW.id;
  END;
  CREATE TRIGGER photo_changed AFTER UPDATE ON photos BEGIN
    INSERT INTO log_stop (id, was_finished)
      SELECT stop_id, 0 FROM operations WHERE id = NEW.id;
  END;
  CREATE TRIGGER user_added AFTER INSERT ON users BEGIN
    INSERT INTO log_change (crew_id, date, stop_id)
      VALUES ('', '', '');
  END;
  -- A name shows on work that any crew may be looking at.
  CREATE TRIGGER user_changed AFTER UPDATE ON users BEGIN
    INSERT INTO log_change (crew_id, date, stop_id)
      VALUES (coalesce(OLD.crew_id, ''), '', ''), (coalesce(NEW.crew_id, ''), '', '');
    INSERT INTO log_change (crew_id, date, stop_id)
      SELECT id, '', '' FROM crews WHERE OLD.display_name IS NOT NEW.display_name;
  END;
  CREATE TRIGGER crew_changed AFTER UPDATE ON crews BEGIN
    INSERT INTO log_change (crew_id, date, stop_id)
      VALUES (NEW.id, '', '');
  END;
`;

/** @param {import('../../database.js').Database} db */
export function migrate(db) {
  db.exec(TABLES);
  for (const [code, name] of Object.entries(SKIP_REASON_NAMES)) {
    const sql = `UPDATE operations SET body = json_set(body, '$.reason', ?) WHERE body ->> 'reason' = ?`;
    db.run(sql, code, name);
  }
  db.exec(LOG);
}
