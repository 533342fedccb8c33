/**
 * Edits of a draft; each returns a new one. An address is `{ ringIndex, index }`.
 *
 * Every edit is a splice `{ ringIndex, index, removeCount, items }` of one ring, or of the list of rings when
 * `ringIndex` is null. The undo stack holds the inverse splices, so its size does not depend on the shape's.
 */
import { MIN_RING_VERTEX_COUNT } from '../../calc/geometry.js';

const MAX_UNDO_COUNT = 200;

function applySplice(draft, { ringIndex, index, removeCount, items }) {
  const source = ringIndex === null ? draft.rings : draft.rings[ringIndex];
  const result = source.slice();
  const removedItems = result.splice(index, removeCount, ...items);
  const inverse = { ringIndex, index, removeCount: items.length, items: removedItems };
  if (ringIndex === null) return { changes: { rings: result, activeRingIndex: 0 }, inverse };

  const rings = draft.rings.map((ring, otherIndex) => (otherIndex === ringIndex ? result : ring));
  return { changes: { rings }, inverse };
}

function applyEdit(draft, splice) {
  const { changes, inverse } = applySplice(draft, splice);
  return { ...draft, ...changes, undoStack: [...draft.undoStack, inverse].slice(-MAX_UNDO_COUNT) };
}

/** Reverts the last edit of `draft`, if there is one, and makes the ring that it changed the active one. */
export function undoEdit(draft) {
  if (draft.undoStack.length === 0) return draft;

  const splice = draft.undoStack.at(-1);
  const { changes } = applySplice(draft, splice);
  return { ...draft, ...changes, activeRingIndex: splice.ringIndex ?? 0, undoStack: draft.undoStack.slice(0, -1) };
}

/** Inserts `point` into `draft` at `address`. */
export function insertPoint(draft, { ringIndex, index }, point) {
  return applyEdit(draft, { ringIndex, index, removeCount: 0, items: [point] });
}

/** Returns the address that follows the last point of the active ring of `draft`. */
export function getEndAddress({ rings, activeRingIndex }) {
  return { ringIndex: activeRingIndex, index: rings[activeRingIndex].length };
}

/** Gives the point at `address` of `draft` the position and source of `point`. A flag keeps its number. */
export function movePoint(draft, { ringIndex, index }, point) {
  const flagNumber = draft.rings[ringIndex][index].vertex?.flagNumber ?? point.vertex.flagNumber;
  const movedPoint = { ...point, vertex: { ...point.vertex, flagNumber } };
  return applyEdit(draft, { ringIndex, index, removeCount: 1, items: [movedPoint] });
}

/** Deletes the point at `address` of `draft`. Other flags keep their numbers, which are written on their ribbons. */
export function deletePoint(draft, { ringIndex, index }) {
  return applyEdit(draft, { ringIndex, index, removeCount: 1, items: [] });
}

/** Adds an empty upland inclusion to `draft` and makes it the active ring. */
export function startInclusion(draft) {
  const index = draft.rings.length;
  return { ...applyEdit(draft, { ringIndex: null, index, removeCount: 0, items: [[]] }), activeRingIndex: index };
}

/** Returns whether the active ring of `draft` has at least 3 points. */
export function canCloseActiveRing({ rings, activeRingIndex }) {
  return rings[activeRingIndex].length >= MIN_RING_VERTEX_COUNT;
}

/** Makes the boundary of `draft` the active ring, and removes the active inclusion if it cannot close. */
export function finishInclusion(draft) {
  if (!canCloseActiveRing(draft)) return removeInclusion(draft, draft.activeRingIndex);
  return { ...draft, activeRingIndex: 0 };
}

/** Removes the upland inclusion whose index in `draft.rings` is `ringIndex`. */
export function removeInclusion(draft, ringIndex) {
  return applyEdit(draft, { ringIndex: null, index: ringIndex, removeCount: 1, items: [] });
}

/** Merges `fields` into those of `draft`. */
export function setDraftFields(draft, fields) {
  return { ...draft, fields: { ...draft.fields, ...fields } };
}
