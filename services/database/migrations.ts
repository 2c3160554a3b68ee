import type {Database} from './database';

/**
 * Step N takes the database to `user_version` N. A released step is never edited: add another.
 *
 * Mirror tables count time in seconds and keep UUIDs as 16 bytes, which halves the file.
 */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE facts (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

  CREATE TABLE geysers (
    key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    area TEXT NOT NULL DEFAULT '',
    lat REAL NOT NULL DEFAULT 0,
    lon REAL NOT NULL DEFAULT 0,
    has_nps_prediction INTEGER NOT NULL DEFAULT 0,
    is_active INTEGER NOT NULL DEFAULT 0,
    updated_at INTEGER NOT NULL DEFAULT 0
  );

  -- An observer without an account has an empty id.
  CREATE TABLE authors (
    key INTEGER PRIMARY KEY,
    id BLOB NOT NULL,
    name TEXT NOT NULL,
    UNIQUE (id, name)
  );

  -- Ordered by geyser, so that a history is one stretch and a day needs no further index.
  CREATE TABLE entries (
    geyser INTEGER NOT NULL,
    time INTEGER NOT NULL,
    id BLOB NOT NULL UNIQUE,
    author INTEGER NOT NULL,
    traits INTEGER NOT NULL,
    uncertainty_min INTEGER NOT NULL,
    duration_sec INTEGER NOT NULL,
    confirm_count INTEGER NOT NULL,
    flag_count INTEGER NOT NULL,
    edits INTEGER NOT NULL,
    created_after INTEGER NOT NULL,
    updated_after INTEGER NOT NULL,
    text TEXT NOT NULL,
    attachments TEXT NOT NULL,
    PRIMARY KEY (geyser, time, id)
  ) WITHOUT ROWID;

  CREATE TABLE comments (
    entry BLOB NOT NULL,
    id BLOB NOT NULL,
    author INTEGER NOT NULL,
    time INTEGER NOT NULL,
    text TEXT NOT NULL,
    PRIMARY KEY (entry, id)
  ) WITHOUT ROWID;

  CREATE TABLE reactions (
    entry BLOB NOT NULL,
    user_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    reason TEXT,
    PRIMARY KEY (entry, user_id)
  ) WITHOUT ROWID;

  CREATE TABLE park_predictions (
    centre INTEGER NOT NULL,
    geyser INTEGER NOT NULL,
    computed_at INTEGER NOT NULL,
    window_start INTEGER NOT NULL,
    window_end INTEGER NOT NULL,
    basis_count INTEGER NOT NULL,
    PRIMARY KEY (centre, geyser)
  ) WITHOUT ROWID;

  -- The empty geyser id stands for all geysers.
  CREATE TABLE holdings (geyser_id TEXT PRIMARY KEY, spans TEXT NOT NULL) WITHOUT ROWID;

  CREATE TABLE outbox (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    key TEXT NOT NULL,
    user_id TEXT,
    entry_id TEXT,
    write TEXT NOT NULL,
    saved_at INTEGER NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    error TEXT
  );

  -- Copies of this phone's users' entries, kept from a server restore until they are found or resent.
  CREATE TABLE salvage (
    id TEXT PRIMARY KEY,
    user_id TEXT NOT NULL,
    entry TEXT NOT NULL,
    is_lost INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID;

  CREATE TABLE favourites (geyser_id TEXT PRIMARY KEY, added_at INTEGER NOT NULL) WITHOUT ROWID;`,
];

export async function migrate(
  db: Database,
  steps: readonly string[] = MIGRATIONS,
): Promise<void> {
  const version = await db.inOneTurn(async sql => {
    const found = (await sql.value<number>('PRAGMA user_version')) ?? 0;
    if (found > steps.length) {
      throw new Error('This database was made by a newer version of the app.');
    }
    if (found === 0) {
      // Only possible before the first table.
      await sql.exec('PRAGMA auto_vacuum = INCREMENTAL');
    }
    await sql.exec(
      `PRAGMA journal_mode = WAL;
      PRAGMA journal_size_limit = 1048576;
      PRAGMA temp_store = MEMORY;
      PRAGMA cache_size = -8000;`,
    );
    return found;
  });
  for (let step = version; step < steps.length; step++) {
    await db.write(tx =>
      tx.exec(`${steps[step]}\nPRAGMA user_version = ${step + 1};`),
    );
  }
}
