import { FEATURE_KIND_LABELS } from '@sedgeline/domain/features/kinds.js';
import { STATE_NAMES } from '@sedgeline/domain/states.js';
import { pointOnFeature } from '@turf/point-on-feature';
import { round } from 'es-toolkit';
import { buildFeatureGeometry } from '../gis/featureGeometry.js';
import { getAcres, getFeet } from './cellValues.js';
import {
  ACRE_DECIMALS,
  createTable,
  defineNumberColumn,
  defineTextColumn,
  DEGREE_DECIMALS,
  FOOT_DECIMALS,
} from './table.js';

// The Corps' code for a delineation that claims no jurisdictional category.
const DEFAULT_WATERS_TYPE = 'DELINEATE';

// The table is uploaded on its own, where an unclipped amount would pass for a clipped one.
const MISSING_AMOUNT_TEXT = 'Study area missing';

// A class and subclass, then a water regime letter and any modifiers: PFO1C, PUBHx, R4SBC.
const COWARDIN_CODE_WITH_MODIFIERS = /^((?:P|[MERL]\d)(?:AB|EM|FO|ML|RB|RF|RS|SB|SS|UB|US)\d?)[A-Z]{1,3}$/i;

// The upload sheet's codes end before the water regime. Any other text, such as a split class, is kept as typed.
function removeCowardinModifiers(cowardinClass) {
  return cowardinClass?.replace(COWARDIN_CODE_WITH_MODIFIERS, '$1');
}

// The names and order of the Corps' aquatic resources upload sheet.
const AQUATIC_RESOURCE_COLUMNS = [
  defineTextColumn('Waters_Name', ({ feature }) => feature.name),
  defineTextColumn('State', ({ state }) => STATE_NAMES[state].toUpperCase()),
  defineTextColumn('Cowardin_Code', ({ feature }) => removeCowardinModifiers(feature.cowardinClass)),
  defineTextColumn('HGM_Code', ({ feature }) => feature.hgmClass),
  defineTextColumn('Meas_Type', (resource) => resource.measurementType),
  defineNumberColumn('Amount', ACRE_DECIMALS, (resource) => resource.amount),
  defineTextColumn('Units', (resource) => resource.units),
  defineTextColumn('Waters_Type', ({ feature }) => feature.watersType || DEFAULT_WATERS_TYPE),
  defineNumberColumn('Latitude', DEGREE_DECIMALS, (resource) => resource.lat),
  defineNumberColumn('Longitude', DEGREE_DECIMALS, (resource) => resource.lon),
  defineTextColumn('Local_Waterway', ({ feature }) => feature.localWaterway),
];

const FEATURE_COLUMNS = [
  defineTextColumn('Feature', ({ feature }) => feature.name),
  defineTextColumn('Resource', ({ feature }) => feature.resourceName),
  defineTextColumn('Type', ({ feature }) => FEATURE_KIND_LABELS[feature.kind]),
  defineTextColumn('Cowardin class', ({ feature }) => feature.cowardinClass),
  defineNumberColumn('Mapped (ac)', ACRE_DECIMALS, (row) => getAcres(row.total.areaM2)),
  defineNumberColumn('In study area (ac)', ACRE_DECIMALS, (row) => getAcres(row.inside.areaM2)),
  defineNumberColumn('Mapped (ft)', FOOT_DECIMALS, (row) => getFeet(row.total.lengthM)),
  defineNumberColumn('In study area (ft)', FOOT_DECIMALS, (row) => getFeet(row.inside.lengthM)),
  defineTextColumn('Continues off site', ({ feature }) => feature.continuesOffSite),
  defineTextColumn('Sample point', ({ feature }) => feature.linkedPoint?.label),
  defineTextColumn('Why not in aquatic resources', (row) => row.exclusionReason),
];

function getAmount({ areaM2, lengthM }) {
  return areaM2 === null
    ? { measurementType: 'Linear', amount: round(getFeet(lengthM), FOOT_DECIMALS), units: 'FOOT' }
    : { measurementType: 'Area', amount: round(getAcres(areaM2), ACRE_DECIMALS), units: 'ACRE' };
}

function createResource(acreageRow, { project, studyArea, isStudyAreaMissing }) {
  const { feature, inside, total } = acreageRow;
  const measurement = getAmount(studyArea ? inside : total);
  const [lon, lat] = pointOnFeature(buildFeatureGeometry(feature)).geometry.coordinates;
  const state = feature.linkedPoint?.state ?? project.state;
  const exclusionReason = acreageRow.exclusionReason ?? (measurement.amount === 0 ? 'Outside the study area' : null);
  const amount = isStudyAreaMissing ? MISSING_AMOUNT_TEXT : measurement.amount;
  return { ...acreageRow, ...measurement, amount, lon, lat, state, exclusionReason };
}

/**
 * @param {object[]} acreageRows - from measureExportFeatures
 * @param {import('../exportRecords.js').ProjectData} projectData
 * @returns {{aquaticResourceTable: object, featureTable: object}} the features that count toward the project's totals,
 *   measured inside the study area when there is one; and every feature, with the reason for each that is left out
 */
export function createFeatureTables(acreageRows, projectData) {
  const resources = acreageRows.map((acreageRow) => createResource(acreageRow, projectData));
  const countedResources = resources.filter((resource) => resource.exclusionReason === null);
  return {
    aquaticResourceTable: createTable('Aquatic resources', AQUATIC_RESOURCE_COLUMNS, countedResources),
    featureTable: createTable('Features', FEATURE_COLUMNS, resources),
  };
}
