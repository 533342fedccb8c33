import proj4 from 'proj4';
import { LayerFileError } from './layerErrors.js';

// Captures the name in DATUM["D_WGS_1984", ...] or, in WKT 2, ENSEMBLE["World Geodetic System 1984 ensemble", ...].
const DATUM_NAME = /\b(?:DATUM|ENSEMBLE)\s*\[\s*"([^"]*)"/i;
// These agree within about 2 m. NAD27 and the old island datums are 10 to 400 m off, and need grids to convert.
const SUPPORTED_DATUM_NAME =
  /(WGS|World.Geodetic.System).?(19)?84|(NAD|North.American(.Datum)?).?(19)?83|ITRF|International.Terrestrial/i;

// ArcGIS appends the vertical system after the horizontal one, which is not valid WKT.
const VERTICAL_SYSTEM = /,\s*VERTCS\[.*$/s;

/**
 * @param {string} wkt - the text of a .prj file
 * @param {string} shapefileName - named in error messages
 * @returns {(position: number[]) => number[]} converts [x, y] in the file's units to [lon, lat] in degrees
 */
export function createDegreeConverter(wkt, shapefileName) {
  const datumName = DATUM_NAME.exec(wkt)?.[1];
  const systemName = `of ${shapefileName}`;
  if (!datumName) throw new LayerFileError('unsupported_projection', { systemName });
  if (!SUPPORTED_DATUM_NAME.test(datumName)) throw new LayerFileError('unsupported_datum', { datumName });

  try {
    const converter = proj4(wkt.trim().replace(VERTICAL_SYSTEM, ''), 'EPSG:4326');
    return (position) => converter.forward(position);
  } catch (error) {
    throw new LayerFileError('unsupported_projection', { systemName, cause: error });
  }
}
