import { useQuery } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import baseMapManifest from '../assets/generated/baseMap/manifest.json' with { type: 'json' };
import baseMapArchive from '../assets/generated/baseMap/tiles.zip';
import { ensureBaseMap } from '../files/baseMap.js';
import { useLayerShapes, useLayerUris } from './useLayerCache.js';
import { useLayerVisibility } from './useLayerVisibility.js';
import { useRecord, useRecords } from './useRecords.js';
import { useServices } from './useServices.js';

const BASE_MAP = { id: 'baseMap', minZoom: 0, maxZoom: baseMapManifest.maxZoom, bounds: [-180, -85, 180, 85] };

function useBaseMapUri() {
  const { fileSystem, loadAssetFile } = useServices();
  const loadArchiveUri = () => loadAssetFile(baseMapArchive);
  const { data } = useQuery({
    queryKey: ['baseMap'],
    queryFn: () => ensureBaseMap({ fileSystem, version: baseMapManifest.version, loadArchiveUri }),
  });
  return data;
}

function useVisibleLayers(projectId) {
  const { data: layers } = useRecords('mapLayer', { projectId });
  const { hiddenLayerIds } = useLayerVisibility();
  return useMemo(() => {
    if (!layers || !hiddenLayerIds) return [];
    // More detailed imagery comes later, so it is drawn on top.
    return sortBy(layers, ['maxZoom', 'name']).filter((layer) => !hiddenLayerIds.includes(layer.id));
  }, [layers, hiddenLayerIds]);
}

/**
 * @param {string} projectId
 * @returns {{tileSets: object[], vectorLayers: object[]}} the visible layers that are on the phone, in drawing order.
 *   A tile set is `{ id, directoryUri, minZoom, maxZoom, bounds }`, and the base map is the first. A vector layer is
 *   `{ id, name, isStudyArea, featureCollection }`.
 */
export function useMapLayers(projectId) {
  const studyAreaId = useRecord('project', projectId).data?.studyAreaId;
  const baseMapUri = useBaseMapUri();
  const layers = useVisibleLayers(projectId);
  const urisById = useLayerUris(layers.filter((layer) => layer.kind === 'imagery'));
  const shapesById = useLayerShapes(layers);

  const tileSets = useMemo(() => {
    const directoryUris = { ...urisById, [BASE_MAP.id]: baseMapUri };
    return [BASE_MAP, ...layers]
      .filter(({ id }) => directoryUris[id])
      .map(({ id, minZoom, maxZoom, bounds }) => ({ id, directoryUri: directoryUris[id], minZoom, maxZoom, bounds }));
  }, [baseMapUri, layers, urisById]);

  const vectorLayers = useMemo(
    () =>
      layers
        .filter(({ id }) => shapesById[id])
        .map(({ id, name }) => ({ id, name, isStudyArea: id === studyAreaId, featureCollection: shapesById[id] })),
    [layers, shapesById, studyAreaId],
  );

  return { tileSets, vectorLayers };
}
