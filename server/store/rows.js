import { sql } from 'drizzle-orm';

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
