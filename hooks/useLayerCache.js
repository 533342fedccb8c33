import { useQueries, useQueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { removeUnusedTiles } from '../files/imageryTiles.js';
import { ensureLayerCached, readLayerShapes } from '../files/layerCache.js';
import { useRecords } from './useRecords.js';
import { useServices } from './useServices.js';
import { useWorkspace } from './useSession.js';
import { useSync } from './useSync.js';

const CACHE_QUERY_NAME = 'layerCache';

// Each query's data is one entry keyed by its layer's id. Merging them keeps a layer's value identical across renders.
const mergeQueryData = (queries) => Object.assign({}, ...queries.map((query) => query.data));

/** @returns {object} the `context` of files/layerCache.js for the signed-in user */
export function useLayerContext() {
  const services = useServices();
  const workspace = useWorkspace();
  return useMemo(() => ({ ...services, ...workspace }), [services, workspace]);
}

/**
 * @param {object} context - from useLayerContext
 * @param {object} layer - a mapLayer record
 * @returns {object} the options of a query that succeeds once the layer is usable offline
 */
export function getLayerCacheQuery(context, layer) {
  return {
    queryKey: [CACHE_QUERY_NAME, context.userId, layer.id],
    queryFn: async () => ({ [layer.id]: await ensureLayerCached(context, layer) }),
  };
}

/**
 * Downloads and unpacks `layers` as needed.
 *
 * @param {object[]} layers - mapLayer records
 * @returns {Object<string, string>} the URI of each layer that is on the phone, by layer id
 */
export function useLayerUris(layers) {
  const context = useLayerContext();
  return useQueries({ queries: layers.map((layer) => getLayerCacheQuery(context, layer)), combine: mergeQueryData });
}

/**
 * @param {object[]} layers - mapLayer records
 * @returns {Object<string, object>} the FeatureCollection of each vector layer that is on the phone, by layer id
 */
export function useLayerShapes(layers) {
  const context = useLayerContext();
  const fileUris = useLayerUris(layers.filter((layer) => layer.kind === 'vector'));
  const queries = Object.entries(fileUris).map(([layerId, fileUri]) => ({
    queryKey: ['layerShapes', fileUri],
    queryFn: async () => ({ [layerId]: await readLayerShapes(context, fileUri) }),
  }));
  return useQueries({ queries, combine: mergeQueryData });
}

/** Caches every project's layers as they arrive, and tries the failed ones again after each sync. */
export function useLayerPrefetch() {
  const context = useLayerContext();
  const queryClient = useQueryClient();
  const { lastResult } = useSync();
  const { data: layers } = useRecords('mapLayer');
  useLayerUris(layers ?? []);

  useEffect(() => {
    queryClient.invalidateQueries({ queryKey: [CACHE_QUERY_NAME] }, { cancelRefetch: false });
  }, [queryClient, layers, lastResult]);

  useEffect(() => {
    // A failure only delays the cleanup until the next sync.
    removeUnusedTiles(context).catch(noop);
  }, [context, lastResult]);
}
