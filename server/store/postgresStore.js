import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { createSessionQueries, createUserQueries } from './accountQueries.js';
import migrationsDirectory from './migrationsDirectory.cjs';
import { createProjectQueries } from './projectQueries.js';
import { createItemResultQueries, createRecordQueries } from './recordQueries.js';

const CONNECTION_TIMEOUT_MS = 20_000;

// Releases the row locks of an instance whose host vanished without closing its connections.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/**
 * Connects to PostgreSQL and applies pending migrations. A store only loads and saves: every rule is in services/.
 *
 * @param {{databaseUrl: string, logger: import('pino').Logger}} options
 * @returns {Promise<object>} the queries of this directory, `checkConnection()`, `close()`, and
 *   `runTransaction(callback)`, which passes the same queries to `callback` and rolls back if it throws
 */
export async function openPostgresStore({ databaseUrl, logger }) {
  const connectionOptions = { connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS };
  await applyMigrations(connectionOptions);

  const pool = new pg.Pool({ ...connectionOptions, idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS });
  // An unhandled error event would end the process whenever PostgreSQL restarts.
  const logConnectionError = (error) => logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  const database = drizzle({ client: pool, casing: 'snake_case' });

  return {
    ...createQueries(database),
    runTransaction: (callback) => database.transaction((transaction) => callback(createQueries(transaction))),
    checkConnection: () => database.execute(sql`select 1`),
    close: () => pool.end(),
  };
}

function createQueries(database) {
  return {
    ...createUserQueries(database),
    ...createSessionQueries(database),
    ...createProjectQueries(database),
    ...createRecordQueries(database),
    ...createItemResultQueries(database),
  };
}

// The advisory lock serializes instances that start together. It lasts until this connection closes.
async function applyMigrations(connectionOptions) {
  const client = new pg.Client(connectionOptions);
  await client.connect();
  try {
    const database = drizzle({ client });
    await database.execute(sql`select pg_advisory_lock(hashtext('sedgeline_migrations'))`);
    await migrate(database, { migrationsFolder: migrationsDirectory });
  } finally {
    await client.end();
  }
}
