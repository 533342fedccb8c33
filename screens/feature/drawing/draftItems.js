/** Converts a draft to the shapes and points of MapCanvas. */
import { formatFlagLabel } from '@sedgeline/domain/features/flags.js';
import { partition } from 'es-toolkit';
import { createShape, createVertexSymbol, FEATURE_KIND_COLORS } from '../../../components/map/mapItems.js';

const PROBLEM_SYMBOL = { outline: 'diamond', fill: 'solid', color: 'error', size: 16 };
const WALKED_POINT_SIZE = 8;

/** Returns the id of the map point that shows the draft's point at `{ ringIndex, index }`. */
export function getPointId({ ringIndex, index }) {
  return `draft:${ringIndex}:${index}`;
}

function listShapes({ rings, kind, geometryType, problem }) {
  const [outerPath, ...inclusionPaths] = rings.map((ring) => ring.map((point) => point.position));
  const style = { isClosed: geometryType === 'polygon', color: FEATURE_KIND_COLORS[kind] };
  if (!problem) return [createShape([outerPath, ...inclusionPaths], { ...style, id: 'draft:0', isFilled: true })];

  // The native maps fill an invalid polygon unpredictably, so each ring is drawn as an outline of its own.
  return [outerPath, ...inclusionPaths]
    .filter((path) => path.length > 1)
    .map((path, index) => createShape([path], { ...style, id: `draft:${index}` }));
}

function listVertexPoints({ rings, activeRingIndex, name, kind }) {
  const symbol = createVertexSymbol(kind);
  const walkedSymbol = { ...symbol, size: WALKED_POINT_SIZE };
  const points = rings.flatMap((ring, ringIndex) =>
    ring.map(({ position, vertex }, index) => ({
      id: getPointId({ ringIndex, index }),
      position,
      label: vertex?.flagNumber ? formatFlagLabel(name, vertex.flagNumber) : null,
      symbol: vertex?.method === 'walk' ? walkedSymbol : symbol,
      // An inclusion is often drawn close to the boundary, whose points must not take its taps.
      target: activeRingIndex === 0 || activeRingIndex === ringIndex ? { ringIndex, index } : null,
    })),
  );
  // Where points are dense, earlier ones hide later ones, so flags go first.
  return partition(points, (point) => point.label !== null).flat();
}

/**
 * @param {object} drawing - the draft's `rings`, `activeRingIndex`, `name`, `kind`, `geometryType` and `problem`
 * @returns {{shapes: object[], points: object[]}} a vertex's `target` is its address; the problem's position is marked
 */
export function createDraftItems(drawing) {
  const points = listVertexPoints(drawing);
  const position = drawing.problem?.position;
  if (position) points.push({ id: 'problem', position, label: 'Fix here', symbol: PROBLEM_SYMBOL, overflow: 'keep' });
  return { shapes: listShapes(drawing), points };
}
