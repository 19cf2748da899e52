import { runInTransaction, type Database } from './database';

/** Entry n upgrades `user_version` n to n + 1. A released entry never changes. */
const MIGRATIONS = [
  `
  CREATE TABLE records (key TEXT PRIMARY KEY, json TEXT NOT NULL) STRICT;

  CREATE TABLE trips (
    id TEXT PRIMARY KEY,
    started_at_ms INTEGER NOT NULL,
    ended_at_ms INTEGER NOT NULL,
    distance_km REAL NOT NULL,
    rider_count INTEGER NOT NULL,
    fuel_type TEXT NOT NULL,
    consumption_l100 REAL NOT NULL,
    price_per_litre REAL,
    price_source TEXT,
    -- Unrounded results of calculateTripCost, stored so that SQL can sum them.
    total_cost REAL,
    per_person_cost REAL,
    source TEXT NOT NULL,
    status TEXT NOT NULL,
    needs_review INTEGER NOT NULL,
    -- JSON, because expo-sqlite ends text at a NUL and UTF-8 cannot hold an unpaired surrogate.
    note_json TEXT NOT NULL,
    created_at_ms INTEGER NOT NULL,
    updated_at_ms INTEGER NOT NULL,
    -- Set while a deletion can still be undone.
    deletion_id TEXT
  ) STRICT;
  CREATE INDEX trips_by_start ON trips (started_at_ms, id);
  CREATE INDEX trips_by_creation ON trips (created_at_ms);
  CREATE INDEX trips_to_review ON trips (started_at_ms, id)
    WHERE needs_review = 1 AND status = 'completed' AND deletion_id IS NULL;
  CREATE INDEX trips_by_deletion ON trips (deletion_id) WHERE deletion_id IS NOT NULL;
  CREATE UNIQUE INDEX single_recording_trip ON trips (status) WHERE status = 'recording';
  CREATE VIEW visible_trips AS
    SELECT * FROM trips WHERE status = 'completed' AND deletion_id IS NULL;

  -- The ids of merged trips. An older backup still has them, and must not add them a second time.
  CREATE TABLE merged_trips (
    id TEXT PRIMARY KEY,
    target_trip_id TEXT NOT NULL REFERENCES trips ON DELETE CASCADE
  ) STRICT;
  CREATE INDEX merged_trips_by_target ON merged_trips (target_trip_id);

  -- One row, which each location batch replaces. It does not exist while nothing is recorded.
  CREATE TABLE detector_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    track_points_json TEXT NOT NULL,
    summary_json TEXT NOT NULL
  ) STRICT;

  CREATE TABLE riders (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    is_archived INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE trip_riders (
    trip_id TEXT NOT NULL REFERENCES trips ON DELETE CASCADE,
    rider_id TEXT NOT NULL REFERENCES riders ON DELETE CASCADE,
    -- Copies of started_at_ms and per_person_cost from visible_trips, and NULL for a hidden trip.
    -- The triggers below maintain them, so that a balance is one index scan without a join.
    share_time_ms INTEGER,
    share_euros REAL,
    PRIMARY KEY (trip_id, rider_id)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX shares_by_rider ON trip_riders (rider_id, share_time_ms, trip_id, share_euros)
    WHERE share_time_ms IS NOT NULL;
  CREATE TRIGGER copy_share_on_link AFTER INSERT ON trip_riders
  WHEN NEW.share_time_ms IS NULL BEGIN
    UPDATE trip_riders SET (share_time_ms, share_euros) =
      (SELECT started_at_ms, per_person_cost FROM visible_trips WHERE id = NEW.trip_id)
    WHERE trip_id = NEW.trip_id AND rider_id = NEW.rider_id;
  END;
  CREATE TRIGGER copy_share_on_update AFTER UPDATE ON trips BEGIN
    UPDATE trip_riders SET (share_time_ms, share_euros) =
      (SELECT started_at_ms, per_person_cost FROM visible_trips WHERE id = NEW.id)
    WHERE trip_id = NEW.id;
  END;

  CREATE TABLE payments (
    id TEXT PRIMARY KEY,
    rider_id TEXT NOT NULL REFERENCES riders ON DELETE CASCADE,
    amount_cents INTEGER NOT NULL CHECK (amount_cents > 0),
    paid_at_ms INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX payments_by_rider ON payments (rider_id, paid_at_ms);
  `,
];

/** Configures the connection and applies pending migrations. A file that it rejects stays unchanged. */
export function migrateDatabase(database: Database): void {
  const [row] = database.queryAll<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(`user_version must be at most ${MIGRATIONS.length}, received ${version}`);
  }
  database.execute(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA secure_delete = ON;
    PRAGMA foreign_keys = ON;
    PRAGMA temp_store = MEMORY;
    -- 8 MB, which holds the share index of 20,000 trips.
    PRAGMA cache_size = -8000;
  `);
  MIGRATIONS.slice(version).forEach((migration, index) => {
    runInTransaction(database, () => {
      database.execute(migration);
      database.execute(`PRAGMA user_version = ${version + index + 1}`);
    });
  });
}
