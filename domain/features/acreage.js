/** Project totals of acres and stream feet. */
import { groupBy, sortBy, sumBy } from 'es-toolkit';
import { measureFeature, measureFeatureInside } from './measureFeature.js';

/**
 * OHWM lines follow both banks of a stream that its centerline already measures, and an open wetland boundary has no
 * area, so neither adds to a total.
 *
 * @param {object} feature
 * @param {string|null} [studyAreaId] - the project's `studyAreaId`
 * @returns {string|null} the user-facing reason that `feature` is left out of totals, or null when it is counted
 */
function getExclusionReason(feature, studyAreaId = null) {
  if (feature.id === studyAreaId) return 'This is the study area';
  if (feature.kind === 'other' && !feature.cowardinClass) return 'Type Other counts only with a Cowardin class';
  if (feature.geometryType === 'polygon') return null;
  if (feature.kind === 'ohwm_line') return 'Stream feet come from the centerline';
  if (feature.kind === 'wetland_boundary') return 'An open boundary has no area';
  return null;
}

/**
 * @param {object} feature
 * @param {{studyArea?: object|null, studyAreaId?: string|null}} [project] - `studyArea` is a GeoJSON geometry
 * @returns {{feature: object, exclusionReason: string|null, total: object, inside: object}} `total` and `inside` are
 *   `{ areaM2, lengthM }`, where a polygon has only an area and a line only a length
 */
export function createAcreageRow(feature, { studyArea = null, studyAreaId = null } = {}) {
  const { areaM2, lengthM } = measureFeature(feature);
  const total = { areaM2, lengthM: areaM2 === null ? lengthM : null };
  const inside = feature.id === studyAreaId ? total : measureFeatureInside(feature, studyArea);
  return { feature, exclusionReason: getExclusionReason(feature, studyAreaId), total, inside };
}

function sumMeasurements(measurements) {
  const sumField = (fieldName) => {
    const measured = measurements.filter((measurement) => measurement[fieldName] !== null);
    return measured.length === 0 ? null : sumBy(measured, (measurement) => measurement[fieldName]);
  };
  return { areaM2: sumField('areaM2'), lengthM: sumField('lengthM') };
}

const isCounted = (row) => row.exclusionReason === null;

/**
 * @param {object[]} rows - results of createAcreageRow; excluded rows are skipped
 * @returns {{featureCount: number, total: object, inside: object}} sums; a value that no row has is null
 */
export function sumAcreageRows(rows) {
  const countedRows = rows.filter(isCounted);
  return {
    featureCount: countedRows.length,
    total: sumMeasurements(countedRows.map((row) => row.total)),
    inside: sumMeasurements(countedRows.map((row) => row.inside)),
  };
}

/**
 * @param {object[]} rows - results of createAcreageRow; excluded rows are skipped
 * @returns {Array<{cowardinClass: string|null, featureCount: number, total: object, inside: object}>} sums in code
 *   order, with unclassified features last
 */
export function sumByCowardinClass(rows) {
  const groups = groupBy(rows.filter(isCounted), (row) => row.feature.cowardinClass?.toUpperCase() ?? '');
  const sums = Object.values(groups).map((groupRows) => ({
    cowardinClass: groupRows[0].feature.cowardinClass || null,
    ...sumAcreageRows(groupRows),
  }));
  return sortBy(sums, [(sum) => Number(sum.cowardinClass === null), 'cowardinClass']);
}
