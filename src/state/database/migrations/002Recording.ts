export const RECORDING_MIGRATION = [
  `CREATE TABLE recording (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    mode TEXT NOT NULL,
    registration TEXT NOT NULL,
    started_at_ms INTEGER NOT NULL,
    ended_at_ms INTEGER,
    reviewed_leg_count INTEGER NOT NULL
  )`,
  `CREATE TABLE recording_fixes (
    id INTEGER PRIMARY KEY,
    timestamp_ms INTEGER NOT NULL UNIQUE,
    latitude REAL NOT NULL,
    longitude REAL NOT NULL,
    altitude_m REAL,
    speed_mps REAL,
    track_deg REAL,
    accuracy_m REAL
  )`,
];
