/** Format 3's accounts: sessions that have ended, declined deletion requests, and restores. */

const WEEK_MS = 7 * 86_400_000;

/** @param {import('../../database.js').Database} db */
export function migrate(db) {
  db.exec(`
    -- A phone's session keeps its row when the office ends it. It reads nothing from ended_at, and
    -- may send its waiting work before sends_until.
    ALTER TABLE tokens ADD COLUMN ended_at INTEGER;
    ALTER TABLE tokens ADD COLUMN sends_until INTEGER NOT NULL DEFAULT 0;
    UPDATE tokens SET ended_at = ended.at, sends_until = ended.at + ${WEEK_MS}
    FROM (SELECT id, coalesce(deactivated_at, erased_at) AS at FROM users) AS ended
    WHERE ended.id = user_id AND ended.at IS NOT NULL AND kind = 'refresh';

    -- Counts the times that all of a person's sessions were ended.
    ALTER TABLE users ADD COLUMN sign_outs INTEGER NOT NULL DEFAULT 0;

    CREATE TABLE declined_deletions (
      request_id TEXT PRIMARY KEY,
      user_id TEXT NOT NULL REFERENCES users
    ) STRICT;
    CREATE TRIGGER deletion_declined AFTER INSERT ON declined_deletions BEGIN
      INSERT INTO log_change (crew_id, date, stop_id)
      SELECT coalesce(crew_id, ''), '', '' FROM users WHERE id = NEW.user_id;
    END;

    CREATE TABLE pruned_photos (id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

    CREATE TABLE restores (id TEXT NOT NULL, at INTEGER NOT NULL, backup_made_at INTEGER) STRICT;
  `);
}
