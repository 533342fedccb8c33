import { decode } from 'html-entities';
import { readGeometryCollection } from './kmlGeometry.js';
import { LayerFileError } from './layerErrors.js';
import { assertShapeCount } from './normalizeFeatures.js';
import { getChildTexts, listChildren, parseXml } from './parseXml.js';

const ATTRIBUTE_NAMES = ['name', 'address', 'phoneNumber', 'description'];
const SCRIPT_OR_STYLE = /<(script|style)\b[^<>]*>[^<]*/gi;
const CELL_BOUNDARY = /<\/t[dh]>\s*<t[dh]\b[^<>]*>/gi;
const LINE_END_TAG = /<(br|\/tr|\/p|\/div|\/li)\b[^<>]*>/gi;
const ANY_TAG = /<[/!a-z][^<>]*>/gi;

// ArcGIS puts a shape's attributes in its description, as an HTML table. Each row becomes a "name: value" line.
function convertHtmlToText(html) {
  const text = html
    .replace(SCRIPT_OR_STYLE, '')
    .replace(CELL_BOUNDARY, ': ')
    .replace(LINE_END_TAG, '\n')
    .replace(ANY_TAG, '');
  const lines = decode(text).split('\n');
  return lines
    .map((line) => line.trim())
    .filter(Boolean)
    .join('\n');
}

function listExtendedEntries(extendedData) {
  const untypedFields = listChildren(extendedData, 'Data');
  const typedFields = listChildren(extendedData, 'SchemaData').flatMap((data) => listChildren(data, 'SimpleData'));
  return [
    ...untypedFields.map((field) => [field.attributes.name, getChildTexts(field, ['value']).value]),
    ...typedFields.map((field) => [field.attributes.name, field.text]),
  ];
}

function readAttributes(placemark) {
  const { description, ...attributes } = getChildTexts(placemark, ATTRIBUTE_NAMES);
  const [timeStamp] = listChildren(placemark, 'TimeStamp');
  return {
    ...attributes,
    description: description && convertHtmlToText(description),
    timestamp: timeStamp && getChildTexts(timeStamp, ['when']).when,
    ...Object.fromEntries(listChildren(placemark, 'ExtendedData').flatMap(listExtendedEntries)),
  };
}

/**
 * @param {Uint8Array[]} documents - one KML file, or every KML entry of a KMZ
 * @param {() => Promise<void>} yieldToUi
 * @returns {Promise<object[]>} a GeoJSON feature for each placemark
 */
export async function readKml(documents, yieldToUi) {
  const features = [];
  const skippedNames = new Set();

  function addFeature(placemark) {
    features.push({ geometry: readGeometryCollection(placemark), properties: readAttributes(placemark) });
    assertShapeCount(features.length);
  }

  const skipElement = ({ name }) => skippedNames.add(name);
  const handlers = { Placemark: addFeature, GroundOverlay: skipElement, NetworkLink: skipElement };
  for (const bytes of documents) await parseXml(bytes, { formatName: 'KML', handlers, yieldToUi });

  if (features.length === 0 && skippedNames.size > 0) {
    throw new LayerFileError(skippedNames.has('GroundOverlay') ? 'only_image_overlays' : 'only_network_links');
  }
  return features;
}
