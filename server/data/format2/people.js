/** Format 2's people: ended accounts, and what is known of each phone. */

/** @param {import('../database.js').Database} db */
export function migrate(db) {
  db.exec(`
    ALTER TABLE users ADD COLUMN deactivated_at INTEGER;
    ALTER TABLE users ADD COLUMN erased_at INTEGER;
    UPDATE users SET erased_at = 0 WHERE email IS NULL;

    ALTER TABLE tokens ADD COLUMN seen_at INTEGER;
    ALTER TABLE tokens ADD COLUMN app_version TEXT;
    ALTER TABLE tokens ADD COLUMN push_token TEXT;

    CREATE TABLE identities (
      issuer TEXT NOT NULL,
      subject TEXT NOT NULL,
      user_id TEXT NOT NULL REFERENCES users,
      PRIMARY KEY (issuer, subject)
    ) STRICT;
  `);
}
