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
export function toEntry(entity, { fieldStamps, recordByteCount, ...record }) {
  return { entity, record, fieldStamps };
}

/**
 * @param {{record: object, fieldStamps: object}} entry
 * @returns {object} a row of the entity's table
 */
export function toRow({ record, fieldStamps }) {
  return { ...record, fieldStamps, recordByteCount: Buffer.byteLength(JSON.stringify(record)) };
}
