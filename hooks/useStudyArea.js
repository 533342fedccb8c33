import { useMemo } from 'react';
import { getFeaturePolygon, getLayerPolygons } from '../files/studyArea.js';
import { useLayerShapes } from './useLayerCache.js';
import { useRecord } from './useRecords.js';

function useUndeletedRecord(entity, id) {
  const { data: record, isPending } = useRecord(entity, id);
  return { record: record && !record.deleted ? record : null, isPending };
}

/**
 * @param {string} projectId
 * @returns {{studyArea: object|null, isPending: boolean}} `isPending` is true while the project may have a study area
 *   that is not loaded, as when its layer is not on this phone. Do not report acreages as final until it is false.
 */
export function useStudyAreaStatus(projectId) {
  const project = useUndeletedRecord('project', projectId);
  const layer = useUndeletedRecord('mapLayer', project.record?.studyAreaId);
  const feature = useUndeletedRecord('feature', project.record?.studyAreaId);
  const layerShapes = useLayerShapes(layer.record ? [layer.record] : [])[layer.record?.id];

  const studyArea = useMemo(() => {
    if (feature.record?.geometryType === 'polygon') return getFeaturePolygon(feature.record);
    return layerShapes ? getLayerPolygons(layerShapes) : null;
  }, [feature.record, layerShapes]);

  const isLayerMissing = layer.record !== null && !layerShapes;
  return { studyArea, isPending: project.isPending || layer.isPending || feature.isPending || isLayerMissing };
}

/**
 * @param {string} projectId
 * @returns {object|null} the project's study area as a GeoJSON Polygon or MultiPolygon
 */
export function useStudyArea(projectId) {
  return useStudyAreaStatus(projectId).studyArea;
}
