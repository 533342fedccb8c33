import { calculateContentBounds } from '@sedgeline/domain/calc/geometryBounds.js';
import { once } from 'es-toolkit';
import { useMemo } from 'react';
import { useMapLayers } from '../../hooks/useMapLayers.js';
import { useRecord, useRecords, useSamplePointSummaries } from '../../hooks/useRecords.js';
import { createLayerItems, isBaseMap } from './layerItems.js';
import { createFeatureLabel, createFeatureShape, createSamplePointItem, listFlagItems } from './mapItems.js';

const NO_RECORDS = [];
const STUDY_AREA_STYLE = { color: 'mapReference', isDashed: true, isFilled: false, isReference: true };
// Farther out, flags would hide the boundary that they mark.
const MIN_FLAG_ZOOM = 18;

function createScene({ samplePoints, features, studyAreaId, layerItems, tileSets }) {
  const featureShapes = features.map((feature) => ({
    ...createFeatureShape(feature),
    ...(feature.id === studyAreaId && STUDY_AREA_STYLE),
  }));
  const shapes = [...layerItems.flatMap((items) => items.shapes), ...featureShapes];

  const samplePointItems = samplePoints.map(createSamplePointItem);
  const otherPoints = [...features.map(createFeatureLabel), ...layerItems.flatMap((items) => items.points)];
  const points = [...samplePointItems, ...otherPoints];
  // A large project has thousands of flags, and opens too far out to show any.
  const getPointsWithFlags = once(() => [...samplePointItems, ...features.flatMap(listFlagItems), ...otherPoints]);
  const getPoints = (viewport) => (viewport?.zoom >= MIN_FLAG_ZOOM ? getPointsWithFlags() : points);

  const projectShapes = shapes.filter((shape) => !shape.isReference || shape.isDashed);
  const imagery = tileSets.filter((tileSet) => tileSet.bounds && !isBaseMap(tileSet));
  const bounds =
    calculateContentBounds({ shapes: projectShapes, points: samplePointItems }) ??
    calculateContentBounds({ shapes: [...shapes, ...imagery], points });
  return { tileSets, shapes, getPoints, bounds };
}

/**
 * Everything that the map of a project shows.
 *
 * @param {string} projectId
 * @param {string} [hiddenFeatureId] - the feature that is being edited
 * @returns {{tileSets: object[], shapes: object[], getPoints: Function, bounds: number[]|null, pendingQuery?: object}}
 *   `getPoints(viewport)` returns the same array until the zoom shows or hides the flags;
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
    return createScene({ samplePoints, features, studyAreaId, layerItems, tileSets });
  }, [allFeatures, hiddenFeatureId, layerItems, samplePoints, studyAreaId, tileSets]);

  return { ...scene, pendingQuery: [samplePointsQuery, featuresQuery].find((query) => !query.data) };
}
