import { strToU8 } from 'fflate';
import Papa from 'papaparse';

// Without a byte order mark, Excel reads the file in the computer's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';

// Papa applies this to strings only, so negative numbers stay numbers.
const FORMULA_START = /^(\s*[=+\-@]|[\t\r])/;

/**
 * @param {{columns: object[], rows: Array[]}} table
 * @returns {Uint8Array} UTF-8 CSV, in which text that starts like a formula has an apostrophe before it
 */
export function writeCsv({ columns, rows }) {
  const header = columns.map((column) => column.name);
  return strToU8(`${BYTE_ORDER_MARK}${Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_START })}\r\n`);
}
