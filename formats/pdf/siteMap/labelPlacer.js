/** Greedy label placement. A grid of occupied cells keeps one label's cost independent of the label count. */
import { clamp, sortBy } from 'es-toolkit';

const CELL_SIZE = 2;
// What a cell holds. A leader may cross all but text. A label covers a line only when no free cells fit it.
const OCCUPANCY = { free: 0, line: 1, marker: 2, text: 3 };
const DIAGONAL = Math.SQRT1_2;
// In the cartographer's order of preference, upper right first.
const DIRECTIONS = [
  [DIAGONAL, -DIAGONAL],
  [1, 0],
  [-DIAGONAL, -DIAGONAL],
  [DIAGONAL, DIAGONAL],
  [-1, 0],
  [-DIAGONAL, DIAGONAL],
  [0, -1],
  [0, 1],
];
const MIN_LEADER_LENGTH = 10;

// Returns where a label of `size` starts on one axis: before `origin`, after it, or centered on it without an `offset`.
function alignLabel(origin, offset, size) {
  if (offset === 0) return origin - size / 2;
  return offset < 0 ? origin - size : origin;
}

function createCandidate({ anchor, width, height }, direction, distance) {
  const offsetX = direction[0] * distance;
  const offsetY = direction[1] * distance;
  const leaderEnd = [anchor[0] + offsetX, anchor[1] + offsetY];
  const x = alignLabel(leaderEnd[0], offsetX, width);
  const y = alignLabel(leaderEnd[1], offsetY, height);
  return { box: { x, y, width, height }, leader: distance < MIN_LEADER_LENGTH ? null : [anchor, leaderEnd] };
}

function sortDirections(preferred) {
  if (!preferred) return DIRECTIONS;
  return sortBy(DIRECTIONS, [(direction) => -(direction[0] * preferred[0] + direction[1] * preferred[1])]);
}

/**
 * @param {{x: number, y: number, width: number, height: number}} frame - labels stay inside it; lengths are in points
 * @returns {object} reserve the cells of everything drawn, then call `placeLabel` in order of importance
 */
export function createLabelPlacer(frame) {
  const columnCount = Math.ceil(frame.width / CELL_SIZE);
  const rowCount = Math.ceil(frame.height / CELL_SIZE);
  const cells = new Uint8Array(columnCount * rowCount);
  const getColumn = (x) => clamp(Math.floor((x - frame.x) / CELL_SIZE), 0, columnCount - 1);
  const getRow = (y) => clamp(Math.floor((y - frame.y) / CELL_SIZE), 0, rowCount - 1);

  function fillBox({ x, y, width, height }, occupancy) {
    const firstColumn = getColumn(x);
    const lastColumn = getColumn(x + width);
    const lastRow = getRow(y + height);
    for (let row = getRow(y); row <= lastRow; row += 1) {
      cells.fill(occupancy, row * columnCount + firstColumn, row * columnCount + lastColumn + 1);
    }
  }

  function isBoxFree({ x, y, width, height }, maxOccupancy) {
    const isInFrame =
      x > frame.x && y > frame.y && x + width < frame.x + frame.width && y + height < frame.y + frame.height;
    if (!isInFrame) return false;

    const firstColumn = getColumn(x);
    const lastColumn = getColumn(x + width);
    const lastRow = getRow(y + height);
    for (let row = getRow(y); row <= lastRow; row += 1) {
      for (let column = firstColumn; column <= lastColumn; column += 1) {
        if (cells[row * columnCount + column] > maxOccupancy) return false;
      }
    }
    return true;
  }

  function listSegmentCells(start, end) {
    const offsetX = end[0] - start[0];
    const offsetY = end[1] - start[1];
    const stepCount = Math.ceil(Math.hypot(offsetX, offsetY) / CELL_SIZE);
    const indexes = [];
    for (let step = 1; step <= stepCount; step += 1) {
      const fraction = step / stepCount;
      indexes.push(getRow(start[1] + offsetY * fraction) * columnCount + getColumn(start[0] + offsetX * fraction));
    }
    return indexes;
  }

  function reserveLine(points) {
    for (let pointIndex = 1; pointIndex < points.length; pointIndex += 1) {
      for (const index of listSegmentCells(points[pointIndex - 1], points[pointIndex])) cells[index] ||= OCCUPANCY.line;
    }
  }

  const crossesText = (leader) => listSegmentCells(...leader).some((index) => cells[index] === OCCUPANCY.text);

  function findPlacement(label, maxOccupancy) {
    const directions = sortDirections(label.preferredDirection);
    for (const distance of label.distances) {
      for (const direction of directions) {
        const { box, leader } = createCandidate(label, direction, distance);
        if (isBoxFree(box, maxOccupancy) && !(leader && crossesText(leader))) return { box, leader };
      }
    }
    return null;
  }

  return {
    reserveLine,
    reserveText: (box) => fillBox(box, OCCUPANCY.text),

    reserveMarker([x, y], radius) {
      fillBox({ x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius }, OCCUPANCY.marker);
    },

    /**
     * @param {object} label - `{ anchor, width, height, distances, preferredDirection? }`. `distances` from `anchor`
     *   are tried in order, and 0 centers the label on it.
     * @returns {{box: object, leader: number[][]|null}|null} null when the label does not fit
     */
    placeLabel(label) {
      const placement = findPlacement(label, OCCUPANCY.free) ?? findPlacement(label, OCCUPANCY.line);
      if (!placement) return null;

      if (placement.leader) reserveLine(placement.leader);
      fillBox(placement.box, OCCUPANCY.text);
      return placement;
    },
  };
}
