import { chunk } from 'es-toolkit';
import { joinColumns } from '../layout/columns.js';
import { layOutCheckbox } from './formLines.js';

/**
 * Lays out a field's check boxes down the first column and then down the next.
 *
 * @param {object} sheet - from createSheet
 * @param {Array<{id: string, label: string, restriction?: string}>} items
 * @param {number[]} columnWidths - in points
 * @param {number} [lineHeight]
 * @returns {object[]} rows
 */
export function layOutCheckColumns(sheet, items, columnWidths, lineHeight) {
  let nextX = 0;
  const columns = chunk(items, Math.ceil(items.length / columnWidths.length) || 1).map((columnItems, index) => {
    const x = nextX;
    nextX += columnWidths[index];
    const boxes = columnItems.map(({ id, label, restriction }) => ({
      label,
      restriction,
      isChecked: sheet.answers[id] === true,
    }));
    return { x, rows: boxes.flatMap((box) => layOutCheckbox(sheet, box, columnWidths[index], lineHeight)) };
  });
  return joinColumns(columns);
}
