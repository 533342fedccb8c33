import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { strFromU8 } from 'fflate';
import { LayerFileError } from './layerErrors.js';

/**
 * @param {Uint8Array} bytes - UTF-8 XML
 * @param {string} formatName - named in the error message
 * @returns {Document}
 */
export function parseXml(bytes, formatName) {
  const parser = new DOMParser({
    onError: onErrorStopParsing,
    locator: false,
    // ArcGIS writes xsi:schemaLocation into KML without declaring the prefix.
    xmlns: { xsi: 'http://www.w3.org/2001/XMLSchema-instance' },
  });
  try {
    return parser.parseFromString(strFromU8(bytes).trim(), 'text/xml');
  } catch (error) {
    throw new LayerFileError('invalid_text', { formatName, cause: error });
  }
}
