/** Operations on arrays of `[lon, lat]` positions in degrees. */

/** Returns whether the positions `first` and `second` are identical. */
export function isSamePosition(first, second) {
  return first[0] === second[0] && first[1] === second[1];
}

/** Returns `lon` shifted by whole turns to within 180° of `referenceLon`. */
export function unwrapLongitude(lon, referenceLon) {
  return Math.abs(lon - referenceLon) <= 180 ? lon : lon - 360 * Math.round((lon - referenceLon) / 360);
}

/** Returns the position with its longitude in the range −180° to 180°. */
export function wrapPosition([lon, lat]) {
  return [unwrapLongitude(lon, 0), lat];
}

/**
 * Makes longitudes continuous across the antimeridian, where planar algorithms would otherwise see a 360° jump.
 *
 * @param {number[][]} coordinates
 * @param {number} [referenceLon] - defaults to the first longitude
 * @returns {number[][]} positions within 180° of `referenceLon`
 */
export function unwrapCoordinates(coordinates, referenceLon = coordinates[0]?.[0]) {
  return coordinates.map((position) => {
    const lon = unwrapLongitude(position[0], referenceLon);
    return lon === position[0] ? position : [lon, position[1]];
  });
}

/**
 * @param {number[][]} coordinates - a closed or unclosed ring
 * @param {number} [referenceLon] - see unwrapCoordinates
 * @returns {number[][]} the unclosed, unwrapped ring without consecutive duplicates
 */
export function normalizeRing(coordinates, referenceLon) {
  const ring = unwrapCoordinates(coordinates, referenceLon).filter(
    (position, index, positions) => index === 0 || !isSamePosition(position, positions[index - 1]),
  );
  if (ring.length > 1 && isSamePosition(ring[0], ring.at(-1))) ring.pop();
  return ring;
}

/** Returns the unclosed `ring` with its first position repeated at the end, as GeoJSON requires. */
export function closeRing(ring) {
  return [...ring, ring[0]];
}

/** Returns the rings of each polygon of `geometry`, a GeoJSON Polygon or MultiPolygon. */
export function listPolygons(geometry) {
  return geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
}
