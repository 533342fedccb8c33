import { strFromU8 } from 'fflate';
import { LayerFileError } from './layerErrors.js';

// CRS84 and the EPSG codes of longitude and latitude on WGS 84, NAD83 and ITRF.
const SUPPORTED_SYSTEM_NAME = /(CRS:?84h?|\b(4326|4979|4269|4152|4759|6318|6319|6322|6325|9000|9990))$/i;

const GEOMETRY_TYPE = /^((Multi)?(Point|LineString|Polygon)|GeometryCollection)$/;

function parseJson(bytes) {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch (error) {
    throw new LayerFileError('invalid_text', { formatName: 'GeoJSON', cause: error });
  }
}

/**
 * @param {Uint8Array} bytes - a GeoJSON feature collection, feature or geometry
 * @returns {object[]} its features, not yet validated
 */
export function readGeoJson(bytes) {
  const root = parseJson(bytes);

  const systemName = root?.crs?.properties?.name;
  if (typeof systemName === 'string' && !SUPPORTED_SYSTEM_NAME.test(systemName)) {
    throw new LayerFileError('unsupported_projection', { systemName });
  }

  if (root?.type === 'FeatureCollection' && Array.isArray(root.features)) return root.features;
  if (root?.type === 'Feature') return [root];
  if (GEOMETRY_TYPE.test(root?.type)) return [{ geometry: root }];
  throw new LayerFileError('invalid_text', { formatName: 'GeoJSON' });
}
