import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { strFromU8 } from 'fflate';
import { LayerFileError } from './layerErrors.js';
import { assertShapeCount } from './normalizeFeatures.js';

const SHAPE_START_TAG = /<(Placemark|wpt|rte|trk)[\s>]/g;

/**
 * @param {Uint8Array} bytes - KML or GPX in UTF-8
 * @param {string} formatName - named in the error message
 * @returns {Document}
 */
export function parseXml(bytes, formatName) {
  const text = strFromU8(bytes).trim();
  // Parsing takes seconds per megabyte on a phone, so a file with too many shapes is refused first.
  assertShapeCount(text.match(SHAPE_START_TAG)?.length ?? 0);

  const parser = new DOMParser({
    onError: onErrorStopParsing,
    locator: false,
    // ArcGIS writes xsi:schemaLocation into KML without declaring the prefix.
    xmlns: { xsi: 'http://www.w3.org/2001/XMLSchema-instance' },
  });
  try {
    return parser.parseFromString(text, 'text/xml');
  } catch (error) {
    throw new LayerFileError('invalid_text', { formatName, cause: error });
  }
}
