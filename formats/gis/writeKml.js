import { escape } from 'es-toolkit';
import { mapWithYields } from '../yielding.js';

// KML writes a color as blue, green, red. These are the map's colors.
const FEATURE_COLORS = {
  wetland_boundary: '6e24d6',
  stream_centerline: 'c47312',
  ohwm_line: '007be0',
  other: '9e4b5b',
};
const POINT_STYLES = {
  positive: { color: '5c9e1f', scale: 1 },
  negative: { color: 'ffffff', scale: 1 },
  undetermined: { color: '8c8c8c', scale: 1 },
  flag: { color: FEATURE_COLORS.wetland_boundary, scale: 0.6 },
};
const OPAQUE_ALPHA = 'ff';
const FILL_ALPHA = '40';

// XML 1.0 cannot represent these, even as character references.
const INVALID_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function escapeXml(value) {
  return typeof value === 'number' ? value : escape(value.replace(INVALID_XML_CHARACTERS, ''));
}

function writeStyles() {
  const featureStyles = Object.entries(FEATURE_COLORS).map(([id, color]) => [
    `<Style id="${id}">`,
    `<LineStyle><color>${OPAQUE_ALPHA}${color}</color><width>3</width></LineStyle>`,
    `<PolyStyle><color>${FILL_ALPHA}${color}</color></PolyStyle>`,
    '</Style>',
  ]);
  const pointStyles = Object.entries(POINT_STYLES).map(([id, { color, scale }]) => [
    `<Style id="${id}">`,
    `<IconStyle><color>${OPAQUE_ALPHA}${color}</color><scale>${scale}</scale></IconStyle>`,
    `<LabelStyle><scale>${scale}</scale></LabelStyle>`,
    '</Style>',
  ]);
  return [...featureStyles, ...pointStyles].map((parts) => parts.join(''));
}

function writeSchema({ name, columns }) {
  const fields = columns.map(
    (column) => `<SimpleField name="${column.name}" type="${column.type === 'number' ? 'double' : 'string'}"/>`,
  );
  return `<Schema name="${name}" id="${name}">${fields.join('')}</Schema>`;
}

const writeCoordinates = (positions) => `<coordinates>${positions.join(' ')}</coordinates>`;

function writeGeometry({ type, coordinates }) {
  if (type === 'Point') return `<Point>${writeCoordinates([coordinates])}</Point>`;
  if (type === 'LineString') {
    return `<LineString><tessellate>1</tessellate>${writeCoordinates(coordinates)}</LineString>`;
  }

  const boundaries = coordinates.map((ring, ringIndex) => {
    const tagName = ringIndex === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs';
    return `<${tagName}><LinearRing>${writeCoordinates(ring)}</LinearRing></${tagName}>`;
  });
  return `<Polygon>${boundaries.join('')}</Polygon>`;
}

// Attributes go in ExtendedData, not in a description, which viewers render as HTML.
function writePlacemark(layer, row, rowIndex) {
  const values = row.map((value, columnIndex) =>
    value === null ? '' : `<SimpleData name="${layer.columns[columnIndex].name}">${escapeXml(value)}</SimpleData>`,
  );
  return [
    `<Placemark><name>${escapeXml(row[0])}</name><styleUrl>#${layer.styleIds[rowIndex]}</styleUrl>`,
    `<ExtendedData><SchemaData schemaUrl="#${layer.name}">${values.join('')}</SchemaData></ExtendedData>`,
    `${writeGeometry(layer.geometries[rowIndex])}</Placemark>`,
  ].join('');
}

async function writeLayer(layer, yieldToUi) {
  const placemarks = await mapWithYields(layer.rows, (row, index) => writePlacemark(layer, row, index), yieldToUi);
  return `<Folder><name>${layer.title}</name>\n${placemarks.join('\n')}\n</Folder>`;
}

/**
 * @param {object[]} layers - from listGisLayers
 * @param {{name: string, description: string}} document
 * @param {() => Promise<void>} [yieldToUi]
 * @returns {Promise<string>} a KML 2.2 document
 */
export async function writeKml(layers, { name, description }, yieldToUi) {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<kml xmlns="http://www.opengis.net/kml/2.2"><Document>',
    `<name>${escapeXml(name)}</name><description>${escapeXml(description)}</description>`,
    ...writeStyles(),
    ...layers.map(writeSchema),
    ...(await mapWithYields(layers, (layer) => writeLayer(layer, yieldToUi), yieldToUi)),
    '</Document></kml>\n',
  ].join('\n');
}
