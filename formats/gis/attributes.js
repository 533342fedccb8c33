/** The attributes of each GIS layer. Every format has the same names, so they keep to a shapefile's 10 characters. */
import { listFlags } from '@sedgeline/domain/features/flags.js';
import { FEATURE_KIND_LABELS } from '@sedgeline/domain/features/kinds.js';
import { measureFeature } from '@sedgeline/domain/features/measureFeature.js';
import { DATASHEET_STATUS_LABELS, OBSERVATION_TYPE_LABELS } from '@sedgeline/domain/records/displayNames.js';
import { maxBy, uniq } from 'es-toolkit';
import {
  getAcres,
  getCheckedCodes,
  getFeet,
  getFormName,
  getPrevalenceIndex,
  getVerdict,
  PREVALENCE_INDEX_DECIMALS,
} from '../tables/cellValues.js';
import { getSourceLabel, POSITION_ATTRIBUTES } from '../tables/positionColumns.js';
import { ACRE_DECIMALS, defineNumberColumn, defineTextColumn, FOOT_DECIMALS } from '../tables/table.js';
import { countDatums } from './datums.js';
import { listVertices } from './featureGeometry.js';

function describeOtherSheets({ sheets }) {
  const descriptions = sheets.slice(1).map((sheet) => [getFormName(sheet), sheet.results?.outcome?.label].join(': '));
  return descriptions.join('; ');
}

function getWorstAccuracyM(feature) {
  const measuredVertices = listVertices(feature).filter((vertex) => vertex.accuracyM !== null);
  return maxBy(measuredVertices, (vertex) => vertex.accuracyM)?.accuracyM;
}

function describeDatums(feature) {
  const counts = countDatums(listVertices(feature));
  return counts.map(({ datum }) => datum).join(', ');
}

/** Of a point from joinExportRecords. The results are those of its first sheet. */
export const SAMPLE_POINT_ATTRIBUTES = [
  defineTextColumn('LABEL', (point) => point.label),
  defineTextColumn('RESOURCE', (point) => point.resourceNames.join('; ')),
  defineTextColumn('FORM', ({ sheets }) => getFormName(sheets[0])),
  defineTextColumn('STATUS', ({ sheets }) => DATASHEET_STATUS_LABELS[sheets[0]?.status]),
  defineTextColumn('SAMPLED', ({ sheets }) => sheets[0]?.answers.samplingDate),
  defineTextColumn('RESULT', ({ sheets }) => sheets[0]?.results?.outcome?.label),
  defineTextColumn('HYDRO_VEG', ({ sheets }) => getVerdict(sheets[0], 'vegetation')),
  defineTextColumn('HYDRICSOIL', ({ sheets }) => getVerdict(sheets[0], 'soil')),
  defineTextColumn('HYDROLOGY', ({ sheets }) => getVerdict(sheets[0], 'hydrology')),
  defineNumberColumn('DOM_PCT', 1, ({ sheets }) => sheets[0]?.results?.vegetation?.dominancePercent),
  defineNumberColumn('PREV_INDEX', PREVALENCE_INDEX_DECIMALS, ({ sheets }) => getPrevalenceIndex(sheets[0])),
  defineTextColumn('SOIL_IND', ({ sheets }) => getCheckedCodes(sheets[0], 'soilIndicators')),
  defineTextColumn('HYD_PRIM', ({ sheets }) => getCheckedCodes(sheets[0], 'primaryIndicators')),
  defineTextColumn('HYD_SEC', ({ sheets }) => getCheckedCodes(sheets[0], 'secondaryIndicators')),
  defineTextColumn('MORE_FORMS', describeOtherSheets),
  defineTextColumn('OBS_TYPE', (point) => OBSERVATION_TYPE_LABELS[point.observationType]),
  defineTextColumn('NOTE', (point) => point.note),
  ...POSITION_ATTRIBUTES,
  defineNumberColumn('AVG_FIXES', 0, (point) => point.averagedFixCount),
];

/** Of a flag from listFlags, with its `feature`. */
export const FLAG_ATTRIBUTES = [
  defineTextColumn('LABEL', (flag) => flag.label),
  ...POSITION_ATTRIBUTES,
  defineTextColumn('FEATURE', (flag) => flag.feature.name),
  defineTextColumn('TYPE', (flag) => FEATURE_KIND_LABELS[flag.feature.kind]),
  defineNumberColumn('INCLUSION', 0, (flag) => (flag.inclusionIndex === null ? null : flag.inclusionIndex + 1)),
  // A flag that was inserted later is out of sequence, so the order along the line is given separately.
  defineNumberColumn('VERTEX', 0, (flag) => flag.vertexIndex + 1),
];

function createFeatureAttributes(measurementAttributes) {
  return [
    defineTextColumn('LABEL', ({ feature }) => feature.name),
    defineTextColumn('TYPE', ({ feature }) => FEATURE_KIND_LABELS[feature.kind]),
    defineTextColumn('RESOURCE', ({ feature }) => feature.resourceName),
    defineTextColumn('COWARDIN', ({ feature }) => feature.cowardinClass),
    defineTextColumn('HGM', ({ feature }) => feature.hgmClass),
    defineTextColumn('WATERSTYPE', ({ feature }) => feature.watersType),
    defineTextColumn('WATERWAY', ({ feature }) => feature.localWaterway),
    ...measurementAttributes,
    defineTextColumn('IN_TOTALS', (row) => row.exclusionReason === null),
    defineTextColumn('OFF_SITE', ({ feature }) => feature.continuesOffSite),
    defineTextColumn('POINT', ({ feature }) => feature.linkedPoint?.label),
    defineNumberColumn('FLAGS', 0, ({ feature }) => listFlags(feature).length),
    defineTextColumn('SOURCE', ({ feature }) => uniq(listVertices(feature).map(getSourceLabel)).join(', ')),
    defineNumberColumn('MAX_ACC_FT', FOOT_DECIMALS, ({ feature }) => getFeet(getWorstAccuracyM(feature))),
    defineTextColumn('DATUM', ({ feature }) => describeDatums(feature)),
  ];
}

/** Of a row from createAcreageRow. */
export const LINE_ATTRIBUTES = createFeatureAttributes([
  defineNumberColumn('LENGTH_FT', FOOT_DECIMALS, (row) => getFeet(row.total.lengthM)),
  defineNumberColumn('STUDY_FT', FOOT_DECIMALS, (row) => getFeet(row.inside.lengthM)),
]);

/** Of a row from createAcreageRow. */
export const POLYGON_ATTRIBUTES = createFeatureAttributes([
  defineNumberColumn('ACRES', ACRE_DECIMALS, (row) => getAcres(row.total.areaM2)),
  defineNumberColumn('STUDY_AC', ACRE_DECIMALS, (row) => getAcres(row.inside.areaM2)),
  defineNumberColumn('PERIM_FT', FOOT_DECIMALS, ({ feature }) => getFeet(measureFeature(feature).lengthM)),
  defineNumberColumn('INCLUSIONS', 0, ({ feature }) => feature.inclusions.length),
]);
