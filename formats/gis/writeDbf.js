/** Writes a shapefile's attribute table: dBASE III with UTF-8 text. */
import { sum } from 'es-toolkit';
import { strToU8 } from 'fflate';
import { mapWithYields } from '../yielding.js';

const DBASE_III_VERSION = 0x03;
const DBASE_BASE_YEAR = 1900;
const HEADER = { byteCount: 32, recordCountOffset: 4, headerLengthOffset: 8, recordLengthOffset: 10 };
const FIELD_DESCRIPTOR = { byteCount: 32, typeOffset: 11, widthOffset: 16 };
const FIELD_TYPES = { text: 'C', number: 'N' };
const HEADER_TERMINATOR = 0x0d;
const END_OF_FILE = 0x1a;
const SPACE = 0x20;
const LITTLE_ENDIAN = true;

// Each record starts with one byte that is a space unless the record is deleted.
const DELETION_FLAG_BYTES = 1;

const NUMBER_WIDTH = 18;
const INTEGER_WIDTH = 9;
// The minimum leaves room to edit a value in GIS.
const MIN_TEXT_WIDTH = 40;
const MAX_TEXT_WIDTH = 254;
const ELLIPSIS = strToU8('…');

const isContinuationByte = (byte) => (byte & 0b1100_0000) === 0b1000_0000;

function encodeText(text) {
  const bytes = strToU8(text.replaceAll('\0', ''));
  if (bytes.length <= MAX_TEXT_WIDTH) return bytes;

  let endIndex = MAX_TEXT_WIDTH - ELLIPSIS.length;
  while (isContinuationByte(bytes[endIndex])) endIndex -= 1;
  return Uint8Array.of(...bytes.subarray(0, endIndex), ...ELLIPSIS);
}

function encodeField({ name, type, decimals = 0 }, values) {
  if (type === 'number') {
    const width = decimals === 0 ? INTEGER_WIDTH : NUMBER_WIDTH;
    const texts = values.map((value) => value?.toFixed(decimals) ?? '');
    // A number wider than its field is left empty, because it would overwrite the next field.
    const cells = texts.map((text) => strToU8(text.length > width ? '' : text.padStart(width)));
    return { name, type, decimals, width, cells };
  }

  const cells = values.map((value) => encodeText(value ?? ''));
  const width = cells.reduce((maxWidth, cell) => Math.max(maxWidth, cell.length), MIN_TEXT_WIDTH);
  return { name, type, decimals, width, cells };
}

function encodeHeader(fields, recordCount, recordLength) {
  const header = new Uint8Array(HEADER.byteCount + fields.length * FIELD_DESCRIPTOR.byteCount + 1);
  const view = new DataView(header.buffer);
  const today = new Date();
  header.set([DBASE_III_VERSION, today.getFullYear() - DBASE_BASE_YEAR, today.getMonth() + 1, today.getDate()]);
  view.setUint32(HEADER.recordCountOffset, recordCount, LITTLE_ENDIAN);
  view.setUint16(HEADER.headerLengthOffset, header.length, LITTLE_ENDIAN);
  view.setUint16(HEADER.recordLengthOffset, recordLength, LITTLE_ENDIAN);

  fields.forEach(({ name, type, width, decimals }, fieldIndex) => {
    const offset = HEADER.byteCount + fieldIndex * FIELD_DESCRIPTOR.byteCount;
    header.set(strToU8(name), offset);
    header.set(strToU8(FIELD_TYPES[type]), offset + FIELD_DESCRIPTOR.typeOffset);
    header.set([width, decimals], offset + FIELD_DESCRIPTOR.widthOffset);
  });
  header[header.length - 1] = HEADER_TERMINATOR;
  return header;
}

/**
 * @param {{columns: object[], rows: Array[]}} table - column names are at most 10 ASCII characters
 * @param {() => Promise<void>} [yieldToUi]
 * @returns {Promise<Uint8Array>} a .dbf file; text longer than 254 bytes is cut and ends in an ellipsis
 */
export async function writeDbf({ columns, rows }, yieldToUi) {
  const listValues = (columnIndex) => rows.map((row) => row[columnIndex]);
  const fields = await mapWithYields(columns, (column, index) => encodeField(column, listValues(index)), yieldToUi);
  const recordLength = DELETION_FLAG_BYTES + sum(fields.map((field) => field.width));
  const header = encodeHeader(fields, rows.length, recordLength);

  const bytes = new Uint8Array(header.length + rows.length * recordLength + 1).fill(SPACE);
  bytes.set(header);
  let fieldOffset = header.length + DELETION_FLAG_BYTES;
  for (const { cells, width } of fields) {
    cells.forEach((cell, rowIndex) => bytes.set(cell, fieldOffset + rowIndex * recordLength));
    fieldOffset += width;
  }
  bytes[bytes.length - 1] = END_OF_FILE;
  return bytes;
}
