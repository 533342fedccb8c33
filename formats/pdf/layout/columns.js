import { FRAME_PADDING } from './rows.js';

const HEIGHT_TOLERANCE = 0.01;

function listPlacements(columns) {
  const placements = [];
  for (const { x, rows } of columns) {
    let top = 0;
    for (const row of rows) {
      placements.push({ row, x, top });
      top += row.height;
    }
  }
  return placements.sort((first, second) => first.top - second.top);
}

function createBandRow({ top, bottom, placements }) {
  return {
    height: bottom - top,
    keepsWithNext: placements.some(({ row }) => row.keepsWithNext),
    prefersNext: placements.some(({ row }) => row.prefersNext),
    draw(canvas, x, y) {
      for (const placement of placements) placement.row.draw(canvas, x + placement.x, y + placement.top - top);
    },
  };
}

/**
 * Sets columns side by side. A page can end only at a height where every column is between rows, so columns that can
 * both grow must share a line height.
 *
 * @param {Array<{x: number, rows: object[]}>} columns - `x` is the offset from the left edge, in points
 * @returns {object[]} rows
 */
export function joinColumns(columns) {
  const bands = [];
  let band = null;
  for (const placement of listPlacements(columns)) {
    if (!band || placement.top >= band.bottom - HEIGHT_TOLERANCE) {
      band = { top: placement.top, bottom: placement.top, placements: [] };
      bands.push(band);
    }
    band.placements.push(placement);
    band.bottom = Math.max(band.bottom, placement.top + placement.row.height);
  }
  return bands.map(createBandRow);
}

/**
 * Sets two columns side by side with a vertical line between them.
 *
 * @param {object[]} leftRows
 * @param {number} dividerX - the line's offset from the left edge, in points
 * @param {object[]} rightRows
 * @returns {object[]} rows
 */
export function divideColumns(leftRows, dividerX, rightRows) {
  const rows = joinColumns([
    { x: 0, rows: leftRows },
    { x: dividerX + FRAME_PADDING, rows: rightRows },
  ]);
  return rows.map((row) => ({
    ...row,
    draw(canvas, x, y) {
      canvas.drawLine(x + dividerX, y, x + dividerX, y + row.height);
      row.draw(canvas, x, y);
    },
  }));
}
