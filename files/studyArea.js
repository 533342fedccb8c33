import { closeRing, listPolygons } from '@sedgeline/domain/calc/geometryPositions.js';
import { readLayerShapes } from './layerCache.js';

const NO_STUDY_AREA = { studyArea: null, isStudyAreaMissing: false };
const MISSING_STUDY_AREA = { studyArea: null, isStudyAreaMissing: true };

/** Returns the GeoJSON Polygon of the polygon record `feature`. */
export function getFeaturePolygon(feature) {
  const rings = [feature, ...feature.inclusions].map(({ coordinates }) => closeRing(coordinates));
  return { type: 'Polygon', coordinates: rings };
}

/**
 * @param {object} featureCollection - a vector layer's shapes
 * @returns {object|null} its polygons as one MultiPolygon. The parts may touch or overlap, as parcels do, which
 *   domain/calc/studyArea.js accepts.
 */
export function getLayerPolygons({ features }) {
  const coordinates = features
    .filter(({ geometry }) => geometry.type.endsWith('Polygon'))
    .flatMap(({ geometry }) => listPolygons(geometry));
  return coordinates.length > 0 ? { type: 'MultiPolygon', coordinates } : null;
}

/**
 * Reads a study area without the network.
 *
 * @param {{store: object, fileSystem: object}} context
 * @param {string|null} studyAreaId - the id of a polygon feature or of a vector layer
 * @returns {Promise<{studyArea: object|null, isStudyAreaMissing: boolean}>} it is missing when its record or its file
 *   has not reached this phone
 */
export async function readStudyArea(context, studyAreaId) {
  if (!studyAreaId) return NO_STUDY_AREA;

  const { store, fileSystem } = context;
  const record = (await store.getRecord('feature', studyAreaId)) ?? (await store.getRecord('mapLayer', studyAreaId));
  if (!record) return MISSING_STUDY_AREA;
  if (record.deleted || record.geometryType === 'line') return NO_STUDY_AREA;
  if (record.geometryType === 'polygon') return { studyArea: getFeaturePolygon(record), isStudyAreaMissing: false };

  const fileUri = store.getFileUri('mapLayer', studyAreaId);
  if (!(await fileSystem.exists(fileUri))) return MISSING_STUDY_AREA;
  return { studyArea: getLayerPolygons(await readLayerShapes(context, fileUri)), isStudyAreaMissing: false };
}
