import { INNER_WIDTH } from '../sheets/blocks.js';
import { layOutLine, measureCells } from '../sheets/formLines.js';
import {
  layOutExplanations,
  layOutIndicatorList,
  layOutPhotoLog,
  layOutScoredMetric,
  layOutSoilIndicators,
  layOutSoilLayers,
} from './compositeFields.js';
import { layOutPlantTable } from './plantTable.js';
import {
  layOutCheckboxField,
  layOutChecklist,
  layOutChipList,
  layOutChoice,
  layOutPosition,
  layOutValue,
  layOutVerdict,
  layOutYesNo,
} from './simpleFields.js';

const COLUMN_COUNT = 3;
const COLUMN_WIDTH = INNER_WIDTH / COLUMN_COUNT;

/** By field type. A `notice` is an instruction for the screen, and is not printed. */
const FIELD_LAYOUTS = {
  text: layOutValue,
  number: layOutValue,
  date: layOutValue,
  yesNo: layOutYesNo,
  checkbox: layOutCheckboxField,
  choice: layOutChoice,
  chipList: layOutChipList,
  checklist: layOutChecklist,
  verdict: layOutVerdict,
  position: layOutPosition,
  plantTable: layOutPlantTable,
  soilProfile: layOutSoilLayers,
  soilIndicators: layOutSoilIndicators,
  indicatorList: layOutIndicatorList,
  scoredMetric: layOutScoredMetric,
  explanations: layOutExplanations,
  photoLog: layOutPhotoLog,
};

// A field's one blank grows to the end of its columns. Check boxes keep their widths.
function fillColumns(sheet, cells) {
  const cellsWidth = measureCells(sheet, cells);
  const columnCount = Math.ceil(cellsWidth / COLUMN_WIDTH);
  const width = columnCount * COLUMN_WIDTH;
  return {
    columnCount,
    cells: cells.length === 1 ? [{ ...cells[0], width }] : [...cells, { width: width - cellsWidth }],
  };
}

/**
 * @param {object} sheet - from createSheet
 * @param {object[]} fields
 * @returns {object[]} the rows of `fields` in order, with the short fields side by side on a grid
 */
export function layOutFields(sheet, fields) {
  const parts = [];
  for (const field of fields) {
    const { cells, rows } = FIELD_LAYOUTS[field.type](sheet, field);
    const part = cells ? fillColumns(sheet, cells) : { rows, columnCount: COLUMN_COUNT };
    const lastPart = parts.at(-1);
    if (lastPart && lastPart.columnCount + part.columnCount <= COLUMN_COUNT) {
      lastPart.cells.push(...part.cells);
      lastPart.columnCount += part.columnCount;
    } else {
      parts.push(part);
    }
  }
  return parts.flatMap(({ cells, rows }) => rows ?? [layOutLine(sheet, cells)]);
}
