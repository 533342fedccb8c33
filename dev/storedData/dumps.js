/** Both dumps are plain SQL, which a test runs on an empty database without a command-line tool. */
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const PG_DUMP_OPTIONS = ['--column-inserts', '--rows-per-insert=100', '--no-owner', '--exclude-table-data=tokens'];
// Comments, blank lines and psql's backslash commands.
const NON_SQL_LINES = /^(--.*|\\.*|)\n/gm;

async function dumpTable(database, tableName) {
  // pragma_table_info leaves out generated columns, which cannot be inserted.
  const columns = await database.getAllAsync('SELECT name FROM pragma_table_info(?)', [tableName]);
  const columnNames = columns.map((column) => column.name);
  const quotedColumns = columnNames.map((name) => `quote(${name})`);
  const rows = await database.getAllAsync(`SELECT ${quotedColumns.join()} FROM ${tableName}`);
  return rows.map((row) => `INSERT INTO ${tableName} (${columnNames.join()}) VALUES (${Object.values(row).join()})`);
}

/**
 * @param {object} database - an open SQLite connection
 * @returns {Promise<string>} its schema, rows and `user_version`
 */
export async function dumpSqlite(database) {
  const { user_version: userVersion } = await database.getFirstAsync('PRAGMA user_version');
  const objects = await database.getAllAsync('SELECT type, name, sql FROM sqlite_schema WHERE sql IS NOT NULL');

  const statements = [`PRAGMA user_version = ${userVersion}`];
  for (const { type, name, sql } of objects) {
    statements.push(sql);
    if (type === 'table') statements.push(...(await dumpTable(database, name)));
  }
  return statements.map((statement) => `${statement};\n`).join('');
}

/**
 * @param {string} databaseUrl
 * @returns {Promise<string>} the schema, rows and applied migrations, without the sessions
 */
export async function dumpPostgres(databaseUrl) {
  const { stdout } = await promisify(execFile)('pg_dump', [...PG_DUMP_OPTIONS, databaseUrl]);
  return stdout.replace(NON_SQL_LINES, '');
}
