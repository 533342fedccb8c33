/** The table that the CSV, Excel and GIS writers share: `{ name, columns, rows }`. An empty cell is null. */
import { round } from 'es-toolkit';

/** Decimal degrees to about 1 mm. */
export const DEGREE_DECIMALS = 8;

/** Acres to about 0.04 sq ft, so that the smallest polygon does not round to 0. */
export const ACRE_DECIMALS = 6;
export const FOOT_DECIMALS = 2;
/** For depths and percents that the user entered. */
export const ANSWER_DECIMALS = 3;

/**
 * @param {string} name - the header
 * @param {(item: object) => *} getValue - a boolean becomes Yes or No
 * @returns {object} a column
 */
export function defineTextColumn(name, getValue) {
  return { name, type: 'text', getValue };
}

/**
 * @param {string} name - the header
 * @param {number} decimals - the number of decimal places kept
 * @param {(item: object) => number|string|null} getValue - text that the user typed for a number stays text
 * @returns {object} a column
 */
export function defineNumberColumn(name, decimals, getValue) {
  return { name, type: 'number', decimals, getValue };
}

function getCell(column, item) {
  const value = column.getValue(item) ?? '';
  if (value === '') return null;
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (column.type === 'number' && typeof value === 'number') return round(value, column.decimals);
  return String(value);
}

/** Returns the cell of `item` in each of `columns`. */
export function createRow(columns, item) {
  return columns.map((column) => getCell(column, item));
}

/**
 * @param {string} name
 * @param {object[]} columns
 * @param {object[]} items - one per row
 * @returns {{name: string, columns: object[], rows: Array<Array<string|number|null>>}}
 */
export function createTable(name, columns, items) {
  return { name, columns, rows: items.map((item) => createRow(columns, item)) };
}
