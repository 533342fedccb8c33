import { gpx } from '@tmcw/togeojson';
import { pick } from 'es-toolkit';
import { parseXml } from './parseXml.js';

const ATTRIBUTE_NAMES = ['name', 'desc', 'cmt', 'type', 'sym', 'time'];

/**
 * @param {Uint8Array} bytes - a GPX file
 * @returns {object[]} a GeoJSON feature for each track, route and waypoint
 */
export function readGpx(bytes) {
  const { features } = gpx(parseXml(bytes, 'GPX'));
  return features.map((feature) => ({ ...feature, properties: pick(feature.properties, ATTRIBUTE_NAMES) }));
}
