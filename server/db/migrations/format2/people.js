/** Format 2's people: ended accounts, one-time links, and what is known of each phone. */

/** @param {import('../../database.js').Database} db */
export function migrate(db) {
  db.exec(`
    ALTER TABLE users ADD COLUMN deactivated_at INTEGER;
    ALTER TABLE users ADD COLUMN erased_at INTEGER;
    UPDATE users SET erased_at = 0 WHERE email IS NULL;

    ALTER TABLE tokens ADD COLUMN seen_at INTEGER;
    ALTER TABLE tokens ADD COLUMN app_version TEXT;
    ALTER TABLE tokens ADD COLUMN push_token TEXT;
    CREATE INDEX tokens_by_user ON tokens (user_id);

    -- Wakes the poll of a phone that was signed out, so that it drops its routes at once.
    CREATE TRIGGER phone_signed_out AFTER DELETE ON tokens WHEN OLD.kind = 'refresh' BEGIN
      INSERT INTO log_change (crew_id, date, stop_id)
      SELECT coalesce(crew_id, ''), '', '' FROM users WHERE id = OLD.user_id;
    END;

    -- A spent or ended link keeps its row, so that whoever opens it is told which it is.
    CREATE TABLE links (
      hash TEXT PRIMARY KEY,
      kind TEXT NOT NULL,
      user_id TEXT REFERENCES users,
      expires_at INTEGER NOT NULL,
      used_at INTEGER
    ) STRICT;
    CREATE INDEX links_by_user ON links (user_id);

    CREATE TABLE identities (
      issuer TEXT NOT NULL,
      subject TEXT NOT NULL,
      user_id TEXT NOT NULL REFERENCES users,
      PRIMARY KEY (issuer, subject)
    ) STRICT;
  `);
}
