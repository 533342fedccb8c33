import { MAX_MAP_LAYER_BYTES } from '@sedgeline/domain/records/limits.js';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Bytes in a vector file, and in the entries that are read from it when it is a zip archive. */
export const MAX_VECTOR_BYTES = 10 * BYTES_PER_MEGABYTE;

/** Bytes of a stored layer's GeoJSON, which repeats the attribute names that a shapefile lists once. */
export const MAX_STORED_GEOJSON_BYTES = 30 * BYTES_PER_MEGABYTE;

export const MAX_SHAPE_COUNT = 5000;

export const MAX_LAYER_VERTEX_COUNT = 200_000;

export const MAX_IMAGERY_BYTES = MAX_MAP_LAYER_BYTES;

/** An MBTiles file may store identical tiles once, so its loose tiles can exceed its own size. */
export const MAX_UNPACKED_IMAGERY_BYTES = 2 * MAX_IMAGERY_BYTES;

export const MAX_TILE_COUNT = 20_000;

export const MAX_TILE_ZOOM = 24;
