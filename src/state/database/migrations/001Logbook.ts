export const LOGBOOK_MIGRATION = [
  `CREATE TABLE logbook_records (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL,
    record_json TEXT,
    revision INTEGER NOT NULL,
    edit_sequence INTEGER NOT NULL,
    sync_json TEXT NOT NULL
  )`,
  `CREATE TABLE logbook_cursor (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    owner_email TEXT,
    sync_epoch TEXT,
    revision INTEGER NOT NULL,
    has_guest_records INTEGER NOT NULL
  )`,
  `CREATE TABLE tracks (
    id TEXT PRIMARY KEY NOT NULL,
    is_pending INTEGER NOT NULL,
    points_json TEXT NOT NULL
  )`,
];
