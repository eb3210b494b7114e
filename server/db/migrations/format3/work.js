/** Format 3's work: hours, pinned notes, completions that stand, and the refill from phones. */

/** @import { Database } from '../../database.js' */

const OPERATIONS = `
  ALTER TABLE operations ADD COLUMN type TEXT GENERATED ALWAYS AS (body ->> 'type') VIRTUAL;
  CREATE INDEX operations_by_type ON operations (type, stop_id);
  CREATE INDEX operations_hours ON operations (type, at) WHERE type = 'hours';
  CREATE INDEX operations_pinned ON operations (type, at) WHERE type = 'note' AND body ->> 'pinned';

  -- Format 2 did not mark the office's work, but only the office gave the server's time as the tap's.
  ALTER TABLE operations ADD COLUMN by_office INTEGER NOT NULL DEFAULT 0;
  UPDATE operations SET by_office = 1
  WHERE type = 'reopen' OR type = 'complete' AND services IS NULL AND body ->> 'tappedAt' = at
    AND user_id IN (SELECT id FROM users WHERE is_admin OR crew_id IS NULL);
`;

const REFILL = `
  -- When a record or a file arrived tells whether a backup holds it.
  ALTER TABLE operations ADD COLUMN received_at INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE photos ADD COLUMN received_at INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX photos_erased ON photos (erased) WHERE erased;

  CREATE TABLE proof_key (secret TEXT NOT NULL) STRICT;
  INSERT INTO proof_key (secret) VALUES (hex(randomblob(32)));

  CREATE TABLE refill_reports (
    restore_id TEXT NOT NULL,
    session_id TEXT NOT NULL,
    user_id TEXT NOT NULL REFERENCES users,
    missing INTEGER NOT NULL,
    waiting INTEGER NOT NULL,
    at INTEGER NOT NULL,
    PRIMARY KEY (restore_id, session_id)
  ) STRICT;

  -- Stops that a restore lost. Their operations have no stop_id until they are placed.
  CREATE TABLE missing_stops (
    id TEXT PRIMARY KEY,
    crew_id TEXT NOT NULL,
    date TEXT NOT NULL,
    customer_name TEXT NOT NULL,
    address_line TEXT NOT NULL,
    placed_on TEXT
  ) STRICT;
  CREATE INDEX operations_unplaced ON operations (stop_id, body ->> 'stopId') WHERE stop_id IS NULL;
`;

const FORMER_ROLES = `
  ALTER TABLE former_standings RENAME TO former_roles;
  DROP INDEX former_standings_by_user;
  CREATE INDEX former_roles_by_user ON former_roles (user_id);

  -- When each of the person's sessions had last read, and when one of them first read afterwards.
  ALTER TABLE former_roles ADD COLUMN last_reads TEXT NOT NULL DEFAULT '{}';
  ALTER TABLE former_roles ADD COLUMN told_at INTEGER;
  UPDATE former_roles AS former SET last_reads = (
    SELECT json_group_object(hash, min(seen_at, former.ended_at)) FROM tokens
    WHERE user_id = former.user_id AND kind = 'refresh' AND seen_at IS NOT NULL);
`;

const LOG = `
  DROP TRIGGER work_recorded;
  CREATE TRIGGER work_recorded AFTER INSERT ON operations WHEN NEW.stop_id IS NOT NULL BEGIN
    INSERT INTO log_stop (id, was_finished) VALUES (NEW.stop_id, 0);
  END;
  CREATE TRIGGER work_placed AFTER UPDATE OF stop_id ON operations BEGIN
    INSERT INTO log_stop (id, was_finished) VALUES (NEW.stop_id, 1);
  END;
  -- These concern only the office, which hears of every change.
  CREATE TRIGGER work_unplaced AFTER INSERT ON operations
  WHEN NEW.stop_id IS NULL AND NEW.body ->> 'stopId' IS NOT NULL BEGIN
    INSERT INTO log_change (crew_id, date, stop_id) VALUES ('', '', '');
  END;
  CREATE TRIGGER phone_reported AFTER INSERT ON refill_reports BEGIN
    INSERT INTO log_change (crew_id, date, stop_id) VALUES ('', '', '');
  END;
  CREATE TRIGGER phone_reported_again AFTER UPDATE ON refill_reports BEGIN
    INSERT INTO log_change (crew_id, date, stop_id) VALUES ('', '', '');
  END;
  -- A note shows on the yard's next visits, and a pinned one on any that a phone still holds.
  CREATE TRIGGER note_recorded AFTER INSERT ON operations WHEN NEW.type IN ('note', 'unpin') BEGIN
    INSERT INTO log_change (crew_id, date, stop_id)
      SELECT other.crew_id, other.date, other.id
      FROM stops JOIN stops AS other ON other.property_id = stops.property_id
      WHERE stops.id = NEW.stop_id AND other.date >= date(NEW.at, '-3 days');
  END;
  CREATE TRIGGER hours_recorded AFTER INSERT ON operations WHEN NEW.type = 'hours' BEGIN
    INSERT INTO log_change (crew_id, date, stop_id)
      SELECT coalesce(crew_id, ''), '', 'hours' FROM users WHERE id = NEW.body ->> 'personId';
  END;
  CREATE TRIGGER deletion_requested AFTER INSERT ON operations WHEN NEW.type = 'deletionRequest' BEGIN
    INSERT INTO log_change (crew_id, date, stop_id)
      SELECT coalesce(crew_id, ''), '', '' FROM users WHERE id = NEW.user_id;
  END;

  -- A lead's phone lists the crew's people, and every phone holds some settings.
  DROP TRIGGER user_added;
  CREATE TRIGGER user_added AFTER INSERT ON users BEGIN
    INSERT INTO log_change (crew_id, date, stop_id) VALUES (coalesce(NEW.crew_id, ''), '', '');
  END;
  CREATE TRIGGER setting_written AFTER INSERT ON settings BEGIN
    INSERT INTO log_change (crew_id, date, stop_id) SELECT id, '', '' FROM crews;
  END;
  CREATE TRIGGER setting_removed AFTER DELETE ON settings BEGIN
    INSERT INTO log_change (crew_id, date, stop_id) SELECT id, '', '' FROM crews;
  END;
`;

/**
 * In format 2 a later skip beat a completion, and the last of two completions counted. Now the
 * first completion since the last reopening stands, on the crew and day where it was done.
 * @param {Database} db
 */
function letCompletionsStand(db) {
  const standing = db.all(`
    SELECT stop_id, placement, min(at) FROM operations AS completion
    WHERE type = 'complete' AND NOT EXISTS (
      SELECT 1 FROM operations AS other WHERE other.stop_id = completion.stop_id AND (
        other.body ->> 'completionId' = completion.id
        OR other.body ->> 'type' = 'reopen' AND (other.body ->> 'follows' = completion.id
          OR other.at > completion.at AND completion.body ->> 'follows' IS NOT other.id)))
    GROUP BY stop_id`);
  for (const { stop_id, placement } of standing) {
    db.run(
      `UPDATE stops SET status = 'completed', crew_id = place.crew_id, date = place.date
      FROM placements AS place
      WHERE id = ? AND place.stop_id = id AND place.number = ?
        AND (status, stops.crew_id, stops.date) <> ('completed', place.crew_id, place.date)`,
      ...[stop_id, placement],
    );
  }
}

/** @param {Database} db */
export function migrate(db) {
  for (const sql of [OPERATIONS, REFILL, FORMER_ROLES, LOG]) db.exec(sql);
  letCompletionsStand(db);
}
