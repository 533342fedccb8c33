import { getFormName } from './cellValues.js';
import { defineTextColumn } from './table.js';

/** The columns that say which sheet an item of listSheetItems is from. */
export const SHEET_COLUMNS = [
  defineTextColumn('Sample point', ({ point }) => point.label),
  defineTextColumn('Form', ({ sheet }) => getFormName(sheet)),
];

/**
 * @param {object[]} points - from joinExportRecords
 * @param {(sheet: object) => object[]} listItems
 * @returns {object[]} the items of every sheet, each with its `point` and `sheet`
 */
export function listSheetItems(points, listItems) {
  return points.flatMap((point) =>
    point.sheets.flatMap((sheet) => listItems(sheet).map((item) => ({ ...item, point, sheet }))),
  );
}
