/**
 * A drawing in progress: `{ fields, rings, activeRingIndex, undoStack, base }`.
 *
 * - `fields`: the feature's fields other than its coordinates.
 * - `rings`: the boundary or line, then each upland inclusion, as arrays of points `{ position, vertex }`. `vertex` is
 *   null when nothing is known about the point.
 * - `activeRingIndex`: the ring that new points extend.
 * - `base`: `{ version, shapeJson }` of the saved feature when editing began, or null for a new feature.
 */
import { pick } from 'es-toolkit';
import { DEFAULT_GEOMETRY_TYPES } from '../kinds.js';
import { suggestFeatureName } from '../names.js';

const DEFAULT_KIND = 'wetland_boundary';
const UNKNOWN_VERTEX = { method: 'tap' };

/** Returns an empty draft, whose name differs from those of the project's `features`. */
export function createDraft(features) {
  const name = suggestFeatureName(DEFAULT_KIND, features);
  const fields = { name, kind: DEFAULT_KIND, geometryType: DEFAULT_GEOMETRY_TYPES[DEFAULT_KIND] };
  return { fields, rings: [[]], activeRingIndex: 0, undoStack: [], base: null };
}

/**
 * @param {{name: string, kind: string, geometryType: string, inclusions: object[]}} feature - a new feature
 * @param {string} kind
 * @param {object[]} features - the project's saved features
 * @returns {object} the fields that change with `kind`: the name and the geometry type, unless the user chose them
 */
export function getKindChanges(feature, kind, features) {
  if (kind === feature.kind) return {};

  const changes = { kind };
  if (feature.name === suggestFeatureName(feature.kind, features)) changes.name = suggestFeatureName(kind, features);
  const hasDefaultGeometry = feature.geometryType === DEFAULT_GEOMETRY_TYPES[feature.kind];
  if (hasDefaultGeometry && feature.inclusions.length === 0) changes.geometryType = DEFAULT_GEOMETRY_TYPES[kind];
  return changes;
}

/** Returns JSON of the `geometryType`, `coordinates` and `inclusions` of a feature, for comparing two shapes. */
export function serializeShape({ geometryType, coordinates, inclusions }) {
  return JSON.stringify([geometryType, coordinates, inclusions.map((inclusion) => inclusion.coordinates)]);
}

/** Returns a draft that edits the shape of the saved `feature`. */
export function createDraftFromFeature(feature) {
  const rings = [feature, ...feature.inclusions].map(({ coordinates, vertices }) =>
    coordinates.map((position, index) => ({ position, vertex: vertices[index] ?? null })),
  );
  return {
    fields: pick(feature, ['name', 'kind', 'geometryType']),
    rings,
    activeRingIndex: 0,
    undoStack: [],
    base: { version: feature.version, shapeJson: serializeShape(feature) },
  };
}

function convertRing(ring) {
  const hasVertices = ring.some((point) => point.vertex !== null);
  return {
    coordinates: ring.map((point) => point.position),
    vertices: hasVertices ? ring.map((point) => point.vertex ?? UNKNOWN_VERTEX) : [],
  };
}

/** Returns the feature fields of `draft`. An inclusion without points is left out. */
export function convertDraftToFeature({ fields, rings: [outerRing, ...inclusionRings] }) {
  const inclusions = inclusionRings.filter((ring) => ring.length > 0).map(convertRing);
  return { ...fields, ...convertRing(outerRing), inclusions };
}

/** Returns whether discarding `draft` would lose points or edits. */
export function hasUnsavedWork({ base, rings, undoStack }) {
  return base ? undoStack.length > 0 : rings.some((ring) => ring.length > 0);
}
