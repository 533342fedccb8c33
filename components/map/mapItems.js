/**
 * Converts records to the shapes and points of MapCanvas (see domain/map/). `color` is the name of a color token, and
 * `target` is what a tap on the item reports.
 */
import { MIN_RING_VERTEX_COUNT } from '@sedgeline/domain/calc/geometry.js';
import { closeRing } from '@sedgeline/domain/calc/geometryPositions.js';
import { listFlags } from '@sedgeline/domain/features/flags.js';
import { calculateBounds } from '@sedgeline/domain/calc/geometryBounds.js';
import { maxBy } from 'es-toolkit';

export const FEATURE_KIND_COLORS = {
  wetland_boundary: 'mapWetland',
  stream_centerline: 'mapStream',
  ohwm_line: 'mapOhwm',
  other: 'mapOther',
};

const FORM_TYPE_OUTLINES = { wetland_regional: 'circle', wetland_state: 'circle', ohwm: 'diamond', stream: 'square' };
const OUTLINE_COLORS = { circle: 'primary', diamond: 'mapOhwm', square: 'mapStream' };
const OUTLINE_SIZES = { circle: 19, diamond: 16, square: 16 };
const OUTCOME_FILLS = { positive: 'solid', negative: 'hollow', undetermined: 'dot' };

export const OBSERVATION_SYMBOL = { outline: 'triangle', color: 'mapOther', size: 18 };

/** Returns the symbol of a sheet: its outline shows `formType`, and its fill the outcome's `tone`. */
export function createSheetSymbol(formType = 'wetland_regional', tone = 'undetermined') {
  const outline = FORM_TYPE_OUTLINES[formType];
  return { outline, color: OUTLINE_COLORS[outline], fill: OUTCOME_FILLS[tone], size: OUTLINE_SIZES[outline] };
}

/** Returns the symbol of a vertex of a feature of `kind`. */
export function createVertexSymbol(kind) {
  return { outline: 'circle', color: FEATURE_KIND_COLORS[kind], fill: 'hollow', size: 13 };
}

function getSamplePointSymbol({ observationType, datasheets }) {
  if (observationType) return OBSERVATION_SYMBOL;

  const sheet = datasheets.find(({ formType }) => formType === 'wetland_regional') ?? datasheets[0];
  return createSheetSymbol(sheet?.formType, sheet?.outcome?.tone);
}

/** Returns the point of `samplePoint`, an entry of useSamplePointSummaries. */
export function createSamplePointItem(samplePoint) {
  return {
    id: samplePoint.id,
    position: [samplePoint.lon, samplePoint.lat],
    label: samplePoint.label,
    symbol: getSamplePointSymbol(samplePoint),
    overflow: 'cluster',
    target: { type: 'samplePoint', samplePoint },
  };
}

/** Returns the shape of the unclosed `rings`, outer first, with `properties`; a line when `isClosed` is false. */
export function createShape([outerRing, ...holes], { isClosed, ...properties }) {
  const canClose = (ring) => ring.length >= MIN_RING_VERTEX_COUNT;
  const bounds = calculateBounds(outerRing);
  if (!isClosed || !canClose(outerRing)) return { ...properties, isClosed: false, paths: [outerRing], bounds };
  return { ...properties, isClosed, paths: [outerRing, ...holes.filter(canClose)].map(closeRing), bounds };
}

/** Returns the shape of `feature`, which has at least 2 vertices. */
export function createFeatureShape(feature) {
  const rings = [feature, ...feature.inclusions].map((ring) => ring.coordinates);
  return createShape(rings, {
    id: feature.id,
    isClosed: feature.geometryType === 'polygon',
    isFilled: true,
    color: FEATURE_KIND_COLORS[feature.kind],
    target: { type: 'feature', feature },
  });
}

/** Returns the point that names `feature`. It is on the outline, since a concave shape may not contain its center. */
export function createFeatureLabel(feature) {
  const { id, name, geometryType, coordinates } = feature;
  const position =
    geometryType === 'polygon'
      ? maxBy(coordinates, (vertex) => vertex[1])
      : coordinates[Math.floor(coordinates.length / 2)];
  return { id, position, label: name, target: { type: 'feature', feature } };
}

/** Returns the points of the flags of `feature`. */
export function listFlagItems(feature) {
  const symbol = createVertexSymbol(feature.kind);
  return listFlags(feature).map((flag) => ({
    id: `${feature.id}:${flag.inclusionIndex}:${flag.vertexIndex}`,
    position: [flag.lon, flag.lat],
    label: flag.label,
    symbol,
    target: { type: 'flag', feature, flag },
  }));
}
