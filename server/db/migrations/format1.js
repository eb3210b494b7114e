export const FORMAT_1 = `
  CREATE TABLE crews (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    name_key TEXT NOT NULL UNIQUE
  ) STRICT;

  -- An erased account keeps its row, without email, name or password, so that its work stays.
  CREATE TABLE users (
    id TEXT PRIMARY KEY,
    email TEXT UNIQUE,
    display_name TEXT,
    password_hash TEXT,
    crew_id TEXT REFERENCES crews,
    role TEXT NOT NULL,
    is_admin INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE former_crews (
    user_id TEXT NOT NULL REFERENCES users,
    crew_id TEXT NOT NULL REFERENCES crews,
    left_on TEXT NOT NULL,
    PRIMARY KEY (user_id, crew_id)
  ) STRICT;

  CREATE TABLE tokens (
    hash TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    user_id TEXT NOT NULL REFERENCES users,
    parent_hash TEXT REFERENCES tokens ON DELETE CASCADE,
    expires_at INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX tokens_by_parent ON tokens (parent_hash);
  CREATE INDEX tokens_by_expiry ON tokens (expires_at);

  -- A removed stop keeps its row, since a phone without signal may still be working on it.
  CREATE TABLE stops (
    id TEXT PRIMARY KEY,
    crew_id TEXT NOT NULL REFERENCES crews,
    date TEXT NOT NULL,
    sequence INTEGER NOT NULL,
    removed INTEGER NOT NULL,
    details TEXT NOT NULL
  ) STRICT;
  CREATE INDEX stops_by_day ON stops (crew_id, date, sequence);

  -- One row is both an operation's id and its effect: a stop's state is its operations, replayed.
  CREATE TABLE operations (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    stop_id TEXT REFERENCES stops,
    user_id TEXT NOT NULL REFERENCES users,
    at TEXT NOT NULL,
    body TEXT NOT NULL
  ) STRICT;
  CREATE INDEX operations_by_stop ON operations (stop_id, position);
  `;
