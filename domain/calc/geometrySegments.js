/**
 * Finds intersecting segments without comparing every pair, which takes @turf/kinks seconds on a walked boundary.
 *
 * A path is halved recursively into a tree of bounding boxes. Consecutive segments are near each other, so few boxes
 * overlap, whatever the shape's orientation. Only the pairs that remain are passed to @turf/kinks.
 */
import { kinks } from '@turf/kinks';

function buildLeaf(path, index) {
  const start = path[index];
  const end = path[index + 1];
  const isEastward = start[0] < end[0];
  const isNorthward = start[1] < end[1];
  return {
    west: isEastward ? start[0] : end[0],
    south: isNorthward ? start[1] : end[1],
    east: isEastward ? end[0] : start[0],
    north: isNorthward ? end[1] : start[1],
    segmentCount: 1,
    index,
    start,
    end,
  };
}

function buildNode(path, firstIndex, segmentCount) {
  if (segmentCount === 1) return buildLeaf(path, firstIndex);

  const leftCount = Math.floor(segmentCount / 2);
  const left = buildNode(path, firstIndex, leftCount);
  const right = buildNode(path, firstIndex + leftCount, segmentCount - leftCount);
  return {
    west: Math.min(left.west, right.west),
    south: Math.min(left.south, right.south),
    east: Math.max(left.east, right.east),
    north: Math.max(left.north, right.north),
    segmentCount,
    left,
    right,
  };
}

/**
 * @param {number[][]} path - at least 2 unwrapped positions; a ring must be closed
 * @returns {object} the root node; a leaf is the segment `{ index, start, end }`
 */
export function buildSegmentTree(path) {
  if (path.length < 2) throw new RangeError(`path has ${path.length} positions, expected at least 2`);
  return buildNode(path, 0, path.length - 1);
}

/** Returns whether both ends of `segment` are strictly on one side of the line through `start` and `end`. */
function isOnOneSide(segment, { start, end }) {
  const deltaLon = end[0] - start[0];
  const deltaLat = end[1] - start[1];
  const startSide = deltaLon * (segment.start[1] - start[1]) - deltaLat * (segment.start[0] - start[0]);
  const endSide = deltaLon * (segment.end[1] - start[1]) - deltaLat * (segment.end[0] - start[0]);
  return startSide * endSide > 0;
}

function intersectSegments(first, second) {
  if (isOnOneSide(first, second) || isOnOneSide(second, first)) return null;

  const coordinates = [first, second].map((segment) => [segment.start, segment.end]);
  return kinks({ type: 'MultiLineString', coordinates }).features[0]?.geometry.coordinates ?? null;
}

/** Calls `visitPair` with each pair of segments whose boxes overlap, and stops at its first non-null result. */
function searchPairs(first, second, visitPair) {
  const isDisjoint =
    first.west > second.east || second.west > first.east || first.south > second.north || second.south > first.north;
  if (isDisjoint) return null;

  if (first.segmentCount > second.segmentCount) {
    return searchPairs(first.left, second, visitPair) ?? searchPairs(first.right, second, visitPair);
  }
  if (second.segmentCount > 1) {
    return searchPairs(first, second.left, visitPair) ?? searchPairs(first, second.right, visitPair);
  }
  return visitPair(first, second);
}

function searchOwnPairs({ left, right, segmentCount }, visitPair) {
  if (segmentCount === 1) return null;
  return searchOwnPairs(left, visitPair) ?? searchOwnPairs(right, visitPair) ?? searchPairs(left, right, visitPair);
}

/**
 * @param {object} ringTree - the segment tree of a closed ring
 * @returns {number[]|null} a position where two non-adjacent segments cross or touch
 */
export function findRingIntersection(ringTree) {
  return searchOwnPairs(ringTree, (first, second) => {
    const indexDistance = second.index - first.index;
    const isAdjacent = indexDistance === 1 || indexDistance === ringTree.segmentCount - 1;
    return isAdjacent ? null : intersectSegments(first, second);
  });
}

/** Returns a position where the paths of `firstTree` and `secondTree` cross or touch, or null. */
export function findIntersection(firstTree, secondTree) {
  return searchPairs(firstTree, secondTree, intersectSegments);
}

/**
 * @param {object} firstTree
 * @param {object} secondTree
 * @returns {Array<{index: number, position: number[]}>} every intersection, with its segment index in `firstTree`
 */
export function listIntersections(firstTree, secondTree) {
  const intersections = [];
  searchPairs(firstTree, secondTree, (first, second) => {
    const position = intersectSegments(first, second);
    if (position) intersections.push({ index: first.index, position });
    return null;
  });
  return intersections;
}
