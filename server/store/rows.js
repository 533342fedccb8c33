import { getTableColumns, sql } from 'drizzle-orm';

/**
 * Like Drizzle's `inArray`, but with one array parameter, which is much cheaper for a thousand ids.
 *
 * @param {import('drizzle-orm').Column} column
 * @param {string[]} values
 * @returns {import('drizzle-orm').SQL} a condition
 */
export function matchAny(column, values) {
  return sql`${column} = any(${sql.param(values)})`;
}

/**
 * Passes rows to an insert as one JSON parameter. Drizzle's `values` binds each cell separately, which for a full push
 * takes longer than PostgreSQL needs to store it.
 *
 * @param {import('drizzle-orm').Table} table
 * @param {object[]} rows - a key that is not a column is ignored
 * @returns {import('drizzle-orm').SQL} a select of `rows`, in the table's column order
 */
export function selectRows(table, rows) {
  const columnTypes = Object.entries(getTableColumns(table)).map(([key, column]) => `"${key}" ${column.getSQLType()}`);
  return sql`select * from json_to_recordset(${JSON.stringify(rows)}) as (${sql.raw(columnTypes.join(', '))})`;
}

/**
 * @param {string} entity
 * @param {object} row - of the entity's table
 * @returns {{entity: string, record: object, fieldStamps: object}} an entry
 */
export function toEntry(entity, { fieldStamps, patch, recordByteCount, ...record }) {
  return { entity, record, fieldStamps };
}

/**
 * @param {{record: object, fieldStamps: object, patch?: object}} entry
 * @returns {object} a row of the entity's table
 */
export function toRow({ record, fieldStamps, patch }) {
  return { fieldStamps, patch, recordByteCount: Buffer.byteLength(JSON.stringify(record)), ...record };
}

/**
 * Has PostgreSQL write a record's JSON, which is several times faster than parsing its row and serializing it again.
 *
 * @param {import('drizzle-orm').Table} table - of an entity other than the project
 * @returns {import('drizzle-orm').SQL} the JSON text of the record that toEntry returns
 */
export function selectRecordJson(table) {
  const { fieldStamps, patch, recordByteCount, ...recordColumns } = getTableColumns(table);
  const pairs = Object.entries(recordColumns).map(([key, column]) => sql`${key}::text, ${toJsonValue(column)}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})::text`;
}

function toJsonValue(column) {
  const isTimestamp = column.getSQLType().startsWith('timestamp');
  return isTimestamp ? sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')` : column;
}
