import { BYTES_PER_MEGABYTE } from './limits.js';

const CLIP_ADVICE = 'Clip it to the site and import it again.';
const REPROJECT_ADVICE = 'Export it as WGS 84 (EPSG:4326) and import it again.';

const USER_MESSAGES = {
  unsupported_type: () => 'Choose a KML, KMZ, GeoJSON or GPX file, a zipped shapefile, or MBTiles imagery.',
  loose_shapefile: () => 'A shapefile is several files. Zip its .shp, .dbf and .prj together and import the zip.',
  empty_file: () => 'The file is empty. If it is in cloud storage, download it to this phone first.',
  file_too_large: ({ maxBytes }) => `The file is larger than ${maxBytes / BYTES_PER_MEGABYTE} MB. ${CLIP_ADVICE}`,
  content_too_large: ({ maxBytes }) =>
    `The file unpacks to more than ${maxBytes / BYTES_PER_MEGABYTE} MB. ${CLIP_ADVICE}`,
  too_many_items: ({ maxCount, itemName }) =>
    `The file has more than ${maxCount.toLocaleString('en-US')} ${itemName}. ${CLIP_ADVICE}`,
  invalid_text: ({ formatName }) =>
    `The file is not valid ${formatName} in UTF-8. It may be incomplete. Export it again.`,
  damaged_file: ({ formatName }) => `The ${formatName} is damaged or incomplete. Export or download it again.`,
  invalid_archive: () => 'The file cannot be unzipped. It may be incomplete or protected by a password.',
  no_layer_in_archive: () => 'The zip has no shapefile (.shp) or KML file in it.',
  missing_projection: ({ shapefileName }) =>
    `${shapefileName} has no .prj file, so its position is unknown. Add the .prj to the zip.`,
  unsupported_projection: ({ systemName }) =>
    `The coordinate system ${systemName} is not supported. ${REPROJECT_ADVICE}`,
  unsupported_datum: ({ datumName }) =>
    `The datum ${datumName} cannot be converted accurately on the phone. ${REPROJECT_ADVICE}`,
  not_degrees: ({ position }) =>
    `The coordinates ${position.join(', ')} are not a longitude and latitude. ${REPROJECT_ADVICE}`,
  invalid_shape: ({ shapeNumber }) => `Shape ${shapeNumber} has missing or invalid coordinates. Fix it in your GIS.`,
  non_numeric_coordinates: () => 'The file has coordinates that are not decimal numbers. Export it again.',
  no_shapes: () => 'The file has no points, lines or polygons.',
  only_network_links: () => 'The file only links to data online. Save the shapes themselves as KML or KMZ.',
  only_image_overlays: () => 'The file holds only an image overlay. Import imagery as MBTiles.',
  vector_tiles: () => 'The file holds vector tiles. Make raster MBTiles, with PNG or JPG tiles.',
  unsupported_tile_size: ({ widthPx, expectedWidthPx }) =>
    `The tiles are ${widthPx} pixels wide. Make the file again with ${expectedWidthPx}-pixel tiles.`,
  no_tiles: () => 'The file has no tiles. Check its extent and zoom levels, and make it again.',
};

/** A layer file that is refused. `userMessage` names the cause and the remedy. */
export class LayerFileError extends Error {
  /**
   * @param {string} code - a key of USER_MESSAGES
   * @param {object} [details] - the values that the message names, and optionally the `cause`
   */
  constructor(code, { cause, ...details } = {}) {
    super(`layer file refused: ${code} ${JSON.stringify(details)}`, { cause });
    this.name = 'LayerFileError';
    this.code = code;
    this.userMessage = USER_MESSAGES[code](details);
  }
}
