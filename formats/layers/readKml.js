import { kml } from '@tmcw/togeojson';
import { omitBy } from 'es-toolkit';
import { decode } from 'html-entities';
import { LayerFileError } from './layerErrors.js';
import { parseXml } from './parseXml.js';

// togeojson reports these beside the user's attributes.
const STYLE_PROPERTY = /^(styleUrl|visibility|open|(stroke|fill|icon)(-.+)?|label-.+)$/;

// togeojson sets this property on a GroundOverlay or NetworkLink, whose geometry is only its extent.
const ELEMENT_TYPE_PROPERTY = '@geometry-type';

const NON_NUMERIC_CHARACTER = /[^\d\s,.eE+-]/;

// togeojson skips a value that is not a number, and splits "lon, lat" in two. Both would silently change the shape.
function normalizeCoordinateText(document) {
  for (const element of Array.from(document.getElementsByTagNameNS('*', 'coordinates'))) {
    if (NON_NUMERIC_CHARACTER.test(element.textContent)) throw new LayerFileError('non_numeric_coordinates');
    const values = element.textContent.split(',');
    element.textContent = values.map((value) => value.trim()).join(',');
  }
}

// ArcGIS puts a shape's attributes in its description, as an HTML table. Each row becomes a "name: value" line.
function convertHtmlToText(html) {
  const text = html
    .replace(/<(script|style)\b[^<>]*>[^<]*/gi, '')
    .replace(/<\/t[dh]>\s*<t[dh]\b[^<>]*>/gi, ': ')
    .replace(/<(br|\/tr|\/p|\/div|\/li)\b[^<>]*>/gi, '\n')
    .replace(/<[/!a-z][^<>]*>/gi, '');
  const lines = decode(text).split('\n');
  return lines
    .map((line) => line.trim())
    .filter(Boolean)
    .join('\n');
}

function getAttributes(properties) {
  const attributes = omitBy(properties, (value, name) => STYLE_PROPERTY.test(name));
  // A description in a CDATA section arrives as { '@type': 'html', value }.
  const description = properties.description?.value ?? properties.description;
  return typeof description === 'string' ? { ...attributes, description: convertHtmlToText(description) } : attributes;
}

/**
 * @param {Uint8Array[]} documents - one KML file, or every KML entry of a KMZ
 * @returns {object[]} a GeoJSON feature for each placemark
 */
export function readKml(documents) {
  const features = documents.flatMap((bytes) => {
    const document = parseXml(bytes, 'KML');
    normalizeCoordinateText(document);
    return kml(document).features;
  });

  const placemarks = features.filter(({ properties }) => !properties[ELEMENT_TYPE_PROPERTY]);
  if (placemarks.length === 0 && features.length > 0) {
    const hasOverlay = features.some(({ properties }) => properties[ELEMENT_TYPE_PROPERTY] === 'groundoverlay');
    throw new LayerFileError(hasOverlay ? 'only_image_overlays' : 'only_network_links');
  }
  return placemarks.map((placemark) => ({ ...placemark, properties: getAttributes(placemark.properties) }));
}
