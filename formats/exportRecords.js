import { createAcreageRow } from '@sedgeline/domain/features/acreage.js';
import { getTemplate } from '@sedgeline/domain/forms/registry.js';
import { sortByLabel } from '@sedgeline/domain/labels.js';
import { FORM_TYPES } from '@sedgeline/domain/records/schemas.js';
import { groupBy, sortBy } from 'es-toolkit';

/**
 * The input of every export writer.
 *
 * @typedef {object} ProjectData
 * @property {object} project
 * @property {object[]} samplePoints
 * @property {object[]} datasheets - with their `results`
 * @property {object[]} features
 * @property {object|null} studyArea - a GeoJSON Polygon or MultiPolygon
 * @property {boolean} [isStudyAreaMissing] - the project has a study area that could not be read
 * @property {boolean} [isSelection] - the records are a selection of sheets, without the project's features
 * @property {Map<string, object>} [acreageRows] - results of createAcreageRow by feature id, to avoid clipping again
 */

const isNotDeleted = (record) => !record.deleted;

function joinSheets(datasheets = []) {
  const sortedSheets = sortBy(datasheets, [({ formType }) => FORM_TYPES.indexOf(formType), 'id']);
  return sortedSheets.map((datasheet) => ({ ...datasheet, template: getTemplate(datasheet.templateVersion) }));
}

/**
 * Drops deleted records, sorts the rest by label, and resolves their links.
 *
 * @param {ProjectData} projectData
 * @returns {{points: object[], features: object[]}} each point has `sheets`, its regional sheet first, and each sheet
 *   has `template`, null when unknown. Each feature has `linkedPoint`, null when missing.
 */
export function joinExportRecords({ samplePoints, datasheets, features }) {
  const datasheetsByPointId = groupBy(datasheets.filter(isNotDeleted), (datasheet) => datasheet.samplePointId);
  const points = sortByLabel(samplePoints.filter(isNotDeleted), (point) => point.label).map((point) => ({
    ...point,
    sheets: joinSheets(datasheetsByPointId[point.id]),
  }));

  const pointsById = new Map(points.map((point) => [point.id, point]));
  const linkedFeatures = sortByLabel(features.filter(isNotDeleted), (feature) => feature.name).map((feature) => ({
    ...feature,
    linkedPoint: pointsById.get(feature.samplePointId) ?? null,
  }));
  return { points, features: linkedFeatures };
}

/**
 * @param {object[]} features - from joinExportRecords
 * @param {ProjectData} projectData
 * @returns {object[]} the same rows as the Acreage screen; see createAcreageRow
 */
export function measureExportFeatures(features, { project, studyArea, acreageRows }) {
  const options = { studyArea, studyAreaId: project.studyAreaId };
  return features.map((feature) => ({
    ...(acreageRows?.get(feature.id) ?? createAcreageRow(feature, options)),
    feature,
  }));
}
