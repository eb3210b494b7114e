/** Format 3's corrections of hours. None is ever changed: a day's latest counts. */

/** @param {import('../../database.js').Database} db */
export const migrate = (db) =>
  db.exec(`
    CREATE TABLE hours_corrections (
      position INTEGER PRIMARY KEY,
      day_id TEXT NOT NULL,
      person_id TEXT NOT NULL REFERENCES users,
      date TEXT NOT NULL,
      started_at TEXT NOT NULL,
      ended_at TEXT NOT NULL,
      break_minutes INTEGER NOT NULL,
      removed INTEGER NOT NULL,
      author_id TEXT REFERENCES users,
      at TEXT NOT NULL
    ) STRICT;
    CREATE INDEX hours_corrections_by_date ON hours_corrections (date);
  `);
