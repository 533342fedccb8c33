import { clamp } from 'es-toolkit';
import writeXlsxFile from 'write-excel-file/universal-single-thread';

// In characters.
const MIN_COLUMN_WIDTH = 8;
const MAX_COLUMN_WIDTH = 48;
const COLUMN_PADDING = 2;

const HEADER_STYLE = { fontWeight: 'bold', backgroundColor: '#E9EDE0', bottomBorderStyle: 'thin' };

function measureColumnWidth({ columns, rows }, columnIndex) {
  let maxLength = columns[columnIndex].name.length;
  for (const row of rows) maxLength = Math.max(maxLength, String(row[columnIndex] ?? '').length);
  return clamp(maxLength + COLUMN_PADDING, MIN_COLUMN_WIDTH, MAX_COLUMN_WIDTH);
}

// An explicit String type keeps "=A1" from becoming a formula.
function createCell(value) {
  if (value === null) return null;
  return { value, type: typeof value === 'number' ? Number : String };
}

function createSheet(table) {
  const header = table.columns.map((column) => ({ ...createCell(column.name), ...HEADER_STYLE }));
  return {
    sheet: table.name,
    data: [header, ...table.rows.map((row) => row.map(createCell))],
    columns: table.columns.map((column, columnIndex) => ({ width: measureColumnWidth(table, columnIndex) })),
    stickyRowsCount: 1,
    stickyColumnsCount: 1,
  };
}

/**
 * @param {Array<{name: string, columns: object[], rows: Array[]}>} tables - one per sheet
 * @returns {Promise<Uint8Array>} an .xlsx file
 */
export async function writeWorkbook(tables) {
  return new Uint8Array(await writeXlsxFile(tables.map(createSheet)).toArrayBuffer());
}
