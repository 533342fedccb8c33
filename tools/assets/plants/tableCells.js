function normalizeHeader(header) {
  return header.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/**
 * @param {*} cell - a workbook or CSV value
 * @returns {string} its text, with each run of whitespace (no-break spaces too) as one space
 */
export function readCell(cell) {
  return String(cell ?? '')
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * @param {string[]} cells - a row
 * @param {string[]} headers - the column's accepted headers; case, spacing and punctuation are ignored
 * @returns {number} the column's index, or -1
 */
export function findColumn(cells, headers) {
  const expectedHeaders = headers.map(normalizeHeader);
  return cells.findIndex((cell) => expectedHeaders.includes(normalizeHeader(cell)));
}
