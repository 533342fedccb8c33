/** Append only: `PRAGMA user_version` counts the migrations that a database has applied. */
export const MIGRATIONS = [
  `
  -- The JSON copies come last, so that reading the other columns never loads their overflow pages.
  CREATE TABLE records (
    id TEXT PRIMARY KEY,
    entity TEXT NOT NULL,
    project_id TEXT NOT NULL,
    parent_id TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    summary TEXT,
    local_copy TEXT,
    server_copy TEXT
  );
  CREATE INDEX records_by_project ON records (entity, project_id, deleted);
  CREATE INDEX records_by_parent ON records (entity, parent_id, deleted);

  CREATE TABLE queue_items (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    entity TEXT NOT NULL,
    entity_id TEXT NOT NULL,
    project_id TEXT NOT NULL,
    op TEXT NOT NULL CHECK (op IN ('upsert', 'delete')),
    state TEXT NOT NULL CHECK (state IN ('unsent', 'sent', 'refused')),
    base_version INTEGER NOT NULL,
    attempts INTEGER NOT NULL,
    last_error TEXT,
    updated_at TEXT NOT NULL,
    byte_count INTEGER AS (length(CAST(changes AS BLOB)) + length(field_updated_at)) STORED,
    field_updated_at TEXT NOT NULL,
    changes TEXT NOT NULL,
    UNIQUE (entity_id, state)
  );
  CREATE INDEX queue_items_by_entity ON queue_items (entity);

  CREATE TABLE uploads (
    record_id TEXT PRIMARY KEY REFERENCES records (id) ON DELETE CASCADE,
    state TEXT NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'failed')),
    attempts INTEGER NOT NULL DEFAULT 0,
    last_error TEXT
  );

  CREATE TABLE pull_cursors (
    project_id TEXT PRIMARY KEY REFERENCES records (id) ON DELETE CASCADE,
    since TEXT,
    after_id TEXT,
    has_more INTEGER NOT NULL
  );

  CREATE TABLE read_only_projects (project_id TEXT PRIMARY KEY REFERENCES records (id) ON DELETE CASCADE);

  CREATE TABLE local_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  `,
];

/**
 * Applies each missing migration in its own transaction.
 *
 * @param {object} database - from `openUserDatabase`
 * @param {string[]} migrations - SQL scripts, oldest first
 */
export async function applyMigrations(database, migrations) {
  const { user_version: appliedCount } = await database.read((sql) => sql.getFirst('PRAGMA user_version'));

  for (let index = appliedCount; index < migrations.length; index += 1) {
    await database.write((sql) => sql.execute(`${migrations[index]}; PRAGMA user_version = ${index + 1}`));
  }
}
