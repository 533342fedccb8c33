import { calculateContentBounds } from '@sedgeline/domain/calc/geometryBounds.js';
import { useMemo } from 'react';
import { useMapLayers } from '../../hooks/useMapLayers.js';
import { useRecord, useRecords, useSamplePointSummaries } from '../../hooks/useRecords.js';
import { createLayerItems, isBaseMap } from './layerItems.js';
import { createFeatureLabel, createFeatureShape, createSamplePointItem, listFlagItems } from './mapItems.js';

const NO_RECORDS = [];
const STUDY_AREA_STYLE = { color: 'mapReference', isDashed: true, isFilled: false, isReference: true };
// Farther out, flags would hide the boundary that they mark.
const MIN_FLAG_ZOOM = 18;

function createRecordItems({ samplePoints, features, studyAreaId }) {
  const shapes = features.map((feature) => ({
    ...createFeatureShape(feature),
    ...(feature.id === studyAreaId && STUDY_AREA_STYLE),
  }));
  const flagItems = features.flatMap(listFlagItems).map((item) => ({ ...item, minZoom: MIN_FLAG_ZOOM }));
  return {
    shapes,
    points: [...samplePoints.map(createSamplePointItem), ...flagItems, ...features.map(createFeatureLabel)],
  };
}

/**
 * Everything that the map of a project shows.
 *
 * @param {string} projectId
 * @param {string} [hiddenFeatureId] - the feature that is being edited
 * @returns {{tileSets: object[], shapes: object[], points: object[], bounds: number[]|null, pendingQuery?: object}}
 *   `bounds` covers the records and the study area, or else the layers; `pendingQuery` has no data yet, or has failed
 */
export function useProjectScene(projectId, hiddenFeatureId) {
  const studyAreaId = useRecord('project', projectId).data?.studyAreaId;
  const samplePointsQuery = useSamplePointSummaries(projectId);
  const featuresQuery = useRecords('feature', { projectId });
  const { tileSets, vectorLayers } = useMapLayers(projectId);
  const samplePoints = samplePointsQuery.data ?? NO_RECORDS;
  const allFeatures = featuresQuery.data ?? NO_RECORDS;

  const layerItems = useMemo(() => vectorLayers.map(createLayerItems), [vectorLayers]);
  const scene = useMemo(() => {
    const features = allFeatures.filter((feature) => feature.id !== hiddenFeatureId);
    const recordItems = createRecordItems({ samplePoints, features, studyAreaId });
    const shapes = [...layerItems, recordItems].flatMap((items) => items.shapes);
    const points = [recordItems, ...layerItems].flatMap((items) => items.points);
    const projectShapes = shapes.filter((shape) => !shape.isReference || shape.isDashed);
    const imagery = tileSets.filter((tileSet) => tileSet.bounds && !isBaseMap(tileSet));
    const bounds =
      calculateContentBounds({ shapes: projectShapes, points: recordItems.points }) ??
      calculateContentBounds({ shapes: [...shapes, ...imagery], points });
    return { tileSets, shapes, points, bounds };
  }, [allFeatures, hiddenFeatureId, layerItems, samplePoints, studyAreaId, tileSets]);

  return { ...scene, pendingQuery: [samplePointsQuery, featuresQuery].find((query) => !query.data) };
}
