/**
 * Each builder takes the ProjectData of ../exportRecords.js and, optionally, the `yieldToUi` of ../yielding.js. It
 * resolves to an array of `{ fileName, bytes }`, which is empty when there is nothing to write.
 */
import { zipObject } from 'es-toolkit';
import { strToU8 } from 'fflate';
import { joinExportRecords } from '../exportRecords.js';
import { buildProjectFileName } from '../fileNames.js';
import { writeCsv } from '../tables/writeCsv.js';
import { mapWithYields } from '../yielding.js';
import { buildZip } from '../zipWriter.js';
import { buildPrjText, DEFAULT_DATUM, getEpsgCode, summarizeDatums } from './datums.js';
import { createFlagLayer, listGisLayers } from './gisLayers.js';
import { writeDbf } from './writeDbf.js';
import { writeKml } from './writeKml.js';
import { writeShp } from './writeShp.js';

function writeGeoJson({ name, columns, rows, geometries }, declaredDatum) {
  const attributeNames = columns.map((column) => column.name);
  const features = rows.map((row, rowIndex) => ({
    type: 'Feature',
    properties: zipObject(attributeNames, row),
    geometry: geometries[rowIndex],
  }));
  // RFC 7946 has only WGS 84. GDAL and QGIS still read the `crs` member of the 2008 specification.
  const crs = { type: 'name', properties: { name: `urn:ogc:def:crs:EPSG::${getEpsgCode(declaredDatum)}` } };
  const crsMember = declaredDatum === DEFAULT_DATUM ? {} : { crs };
  return JSON.stringify({ type: 'FeatureCollection', name, ...crsMember, features });
}

async function listShapefileEntries(layer, declaredDatum, yieldToUi) {
  const bytesByExtension = {
    ...writeShp(layer.geometries),
    dbf: await writeDbf(layer, yieldToUi),
    prj: strToU8(buildPrjText(declaredDatum)),
    cpg: strToU8('UTF-8'),
  };
  return Object.entries(bytesByExtension).map(([extension, bytes]) => [`${layer.name}.${extension}`, bytes]);
}

/** Builds one GeoJSON file for each layer of `projectData`. */
export async function buildGeoJsonFiles(projectData, yieldToUi) {
  const { declaredDatum } = summarizeDatums(projectData);
  const buildFile = (layer) => ({
    fileName: buildProjectFileName(projectData.project, layer.title, 'geojson'),
    bytes: strToU8(writeGeoJson(layer, declaredDatum)),
  });
  return mapWithYields(await listGisLayers(projectData, yieldToUi), buildFile, yieldToUi);
}

/** Builds one KML file with every layer of `projectData`. */
export async function buildKmlFiles(projectData, yieldToUi) {
  const { project } = projectData;
  const layers = await listGisLayers(projectData, yieldToUi);
  if (layers.length === 0) return [];

  // KML has no element for a datum.
  const { declaredDatum, warning } = summarizeDatums(projectData);
  const description = warning ?? `Coordinates are in ${declaredDatum}, as recorded.`;
  const kml = await writeKml(layers, { name: project.name, description }, yieldToUi);
  return [{ fileName: buildProjectFileName(project, 'Delineation', 'kml'), bytes: strToU8(kml) }];
}

/** Builds one zip with a shapefile for each layer of `projectData`. */
export async function buildShapefileFiles(projectData, yieldToUi) {
  const { declaredDatum } = summarizeDatums(projectData);
  const entries = [];
  for (const layer of await listGisLayers(projectData, yieldToUi)) {
    entries.push(...(await listShapefileEntries(layer, declaredDatum, yieldToUi)));
  }
  if (entries.length === 0) return [];

  const bytes = await buildZip(entries, yieldToUi);
  return [{ fileName: buildProjectFileName(projectData.project, 'Shapefiles', 'zip'), bytes }];
}

/** Builds the flags of `projectData` as one CSV for the surveyor. */
export async function buildFlagCsvFiles(projectData, yieldToUi) {
  const layer = await createFlagLayer(joinExportRecords(projectData).features, yieldToUi);
  if (layer.rows.length === 0) return [];

  return [{ fileName: buildProjectFileName(projectData.project, layer.title, 'csv'), bytes: writeCsv(layer) }];
}
