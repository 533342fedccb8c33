/** Each builder takes the ProjectData of ../exportRecords.js, and returns no file when it has nothing to write. */
import { zipObject } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';
import { joinExportRecords } from '../exportRecords.js';
import { buildProjectFileName } from '../fileNames.js';
import { writeCsv } from '../tables/writeCsv.js';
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

function listShapefileEntries(layer, declaredDatum) {
  const bytesByExtension = {
    ...writeShp(layer.geometries),
    dbf: writeDbf(layer),
    prj: strToU8(buildPrjText(declaredDatum)),
    cpg: strToU8('UTF-8'),
  };
  return Object.entries(bytesByExtension).map(([extension, bytes]) => [`${layer.name}.${extension}`, bytes]);
}

/** @returns {Array<{fileName: string, bytes: Uint8Array}>} one GeoJSON file for each layer of `projectData` */
export function buildGeoJsonFiles(projectData) {
  const { declaredDatum } = summarizeDatums(projectData);
  return listGisLayers(projectData).map((layer) => ({
    fileName: buildProjectFileName(projectData.project, layer.title, 'geojson'),
    bytes: strToU8(writeGeoJson(layer, declaredDatum)),
  }));
}

/** @returns {Array<{fileName: string, bytes: Uint8Array}>} one KML file with every layer of `projectData` */
export function buildKmlFiles(projectData) {
  const { project } = projectData;
  const layers = listGisLayers(projectData);
  if (layers.length === 0) return [];

  // KML has no element for a datum.
  const { declaredDatum, warning } = summarizeDatums(projectData);
  const description = warning ?? `Coordinates are in ${declaredDatum}, as recorded.`;
  const kml = writeKml(layers, { name: project.name, description });
  return [{ fileName: buildProjectFileName(project, 'Delineation', 'kml'), bytes: strToU8(kml) }];
}

/** @returns {Array<{fileName: string, bytes: Uint8Array}>} one zip with a shapefile for each layer of `projectData` */
export function buildShapefileFiles(projectData) {
  const { declaredDatum } = summarizeDatums(projectData);
  const entries = listGisLayers(projectData).flatMap((layer) => listShapefileEntries(layer, declaredDatum));
  if (entries.length === 0) return [];

  const bytes = zipSync(Object.fromEntries(entries), { level: 1 });
  return [{ fileName: buildProjectFileName(projectData.project, 'Shapefiles', 'zip'), bytes }];
}

/** @returns {Array<{fileName: string, bytes: Uint8Array}>} the flags of `projectData` as one CSV for the surveyor */
export function buildFlagCsvFiles(projectData) {
  const layer = createFlagLayer(joinExportRecords(projectData).features);
  if (layer.rows.length === 0) return [];

  return [{ fileName: buildProjectFileName(projectData.project, layer.title, 'csv'), bytes: writeCsv(layer) }];
}
