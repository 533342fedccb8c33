/** Positions are exported as recorded, never transformed. The files declare the datum that most of them have. */
import { countBy, orderBy } from 'es-toolkit';
import { joinExportRecords } from '../exportRecords.js';
import { listVertices } from './featureGeometry.js';

export const DEFAULT_DATUM = 'WGS84';
const UNKNOWN_DATUM = 'Not recorded';

const GRS_1980 = '"GRS_1980",6378137.0,298.257222101';
const WGS_1984 = '"WGS_1984",6378137.0,298.257223563';
const ITRF = 'International_Terrestrial_Reference_Frame';

// By `horizontalDatum`. The names are Esri's, by which ArcGIS and GDAL both identify a .prj.
const COORDINATE_SYSTEMS = new Map([
  ['WGS84', { epsgCode: 4326, name: 'GCS_WGS_1984', datum: 'D_WGS_1984', spheroid: WGS_1984 }],
  ['NAD83(2011)', { epsgCode: 6318, name: 'GCS_NAD_1983_2011', datum: 'D_NAD_1983_2011', spheroid: GRS_1980 }],
  ['NAD83(PA11)', { epsgCode: 6322, name: 'GCS_NAD_1983_PA11', datum: 'D_NAD_1983_PA11', spheroid: GRS_1980 }],
  ['NAD83(MA11)', { epsgCode: 6325, name: 'GCS_NAD_1983_MA11', datum: 'D_NAD_1983_MA11', spheroid: GRS_1980 }],
  ['ITRF2014', { epsgCode: 9000, name: 'ITRF2014', datum: `${ITRF}_2014`, spheroid: GRS_1980 }],
  ['ITRF2020', { epsgCode: 9990, name: 'ITRF2020', datum: `${ITRF}_2020`, spheroid: GRS_1980 }],
]);

/**
 * @param {object[]} positions - sample points or vertices; those placed on the map have no fix and are not counted
 * @returns {Array<{datum: string, positionCount: number}>} most frequent first
 */
export function countDatums(positions) {
  const measuredPositions = positions.filter((position) => position.fixSource);
  const counts = countBy(measuredPositions, (position) => position.horizontalDatum ?? UNKNOWN_DATUM);
  const entries = Object.entries(counts).map(([datum, positionCount]) => ({ datum, positionCount }));
  return orderBy(entries, ['positionCount', 'datum'], ['desc', 'asc']);
}

function describeDatumProblem(counts, declaredDatum) {
  if (counts.every(({ datum }) => datum === declaredDatum)) return null;

  const countText = counts.map(({ datum, positionCount }) => `${datum}: ${positionCount}`).join(', ');
  return (
    `Not every position was recorded in ${declaredDatum}, which the GIS files declare (${countText}). ` +
    'Positions are not converted, so the others may be off by several feet. Each has a DATUM attribute.'
  );
}

/**
 * @param {import('../exportRecords.js').ProjectData} projectData
 * @returns {{declaredDatum: string, counts: object[], warning: string|null}} `warning` is text for the user, set when
 *   any position has another datum or none
 */
export function summarizeDatums(projectData) {
  const { points, features } = joinExportRecords(projectData);
  const counts = countDatums([...points, ...features.flatMap(listVertices)]);
  const declaredDatum = counts.find(({ datum }) => COORDINATE_SYSTEMS.has(datum))?.datum ?? DEFAULT_DATUM;
  return { declaredDatum, counts, warning: describeDatumProblem(counts, declaredDatum) };
}

/**
 * @param {string} declaredDatum - from summarizeDatums
 * @returns {number} the EPSG code of longitude and latitude on that datum
 */
export function getEpsgCode(declaredDatum) {
  return COORDINATE_SYSTEMS.get(declaredDatum).epsgCode;
}

/**
 * @param {string} declaredDatum - from summarizeDatums
 * @returns {string} the text of a .prj file
 */
export function buildPrjText(declaredDatum) {
  const { name, datum, spheroid } = COORDINATE_SYSTEMS.get(declaredDatum);
  const axes = 'PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]';
  return `GEOGCS["${name}",DATUM["${datum}",SPHEROID[${spheroid}]],${axes}]`;
}
