import { DATASHEET_STATUS_LABELS, OBSERVATION_TYPE_LABELS } from '@sedgeline/domain/records/displayNames.js';
import {
  getCheckedCodes,
  getFormName,
  getPrevalenceIndex,
  getVerdict,
  PREVALENCE_INDEX_DECIMALS,
} from './cellValues.js';
import { POSITION_COLUMNS } from './positionColumns.js';
import { createTable, defineNumberColumn, defineTextColumn } from './table.js';

const defineAnswerColumn = (name, fieldId) => defineTextColumn(name, ({ sheet }) => sheet?.answers[fieldId]);

const COLUMNS = [
  defineTextColumn('Sample point', (point) => point.label),
  defineTextColumn('Resource', (point) => point.resourceNames.join('; ')),
  defineTextColumn('Form', ({ sheet }) => getFormName(sheet)),
  defineTextColumn('Status', ({ sheet }) => DATASHEET_STATUS_LABELS[sheet?.status]),
  defineAnswerColumn('Sampling date', 'samplingDate'),
  defineAnswerColumn('Investigators', 'investigators'),
  defineTextColumn('Result', ({ sheet }) => sheet?.results?.outcome?.label),
  defineTextColumn('Hydrophytic vegetation', ({ sheet }) => getVerdict(sheet, 'vegetation')),
  defineTextColumn('Hydric soil', ({ sheet }) => getVerdict(sheet, 'soil')),
  defineTextColumn('Wetland hydrology', ({ sheet }) => getVerdict(sheet, 'hydrology')),
  defineNumberColumn('Dominance test (%)', 1, ({ sheet }) => sheet?.results?.vegetation?.dominancePercent),
  defineNumberColumn('Prevalence index', PREVALENCE_INDEX_DECIMALS, ({ sheet }) => getPrevalenceIndex(sheet)),
  defineTextColumn('Hydric soil indicators', ({ sheet }) => getCheckedCodes(sheet, 'soilIndicators')),
  defineTextColumn('Primary hydrology indicators', ({ sheet }) => getCheckedCodes(sheet, 'primaryIndicators')),
  defineTextColumn('Secondary hydrology indicators', ({ sheet }) => getCheckedCodes(sheet, 'secondaryIndicators')),
  defineAnswerColumn('Landform', 'landform'),
  defineAnswerColumn('Soil map unit', 'soilMapUnit'),
  defineAnswerColumn('NWI classification', 'nwiClassification'),
  ...POSITION_COLUMNS,
  defineTextColumn('Observation', (point) => OBSERVATION_TYPE_LABELS[point.observationType]),
  defineTextColumn('Note', (point) => point.note),
];

/**
 * @param {object[]} points - from joinExportRecords
 * @returns {object} a table with a row for each sheet, and for each point that has none
 */
export function createSamplePointTable(points) {
  const items = points.flatMap((point) => {
    const sheets = point.sheets.length > 0 ? point.sheets : [null];
    return sheets.map((sheet) => ({ ...point, sheet }));
  });
  return createTable('Sample points', COLUMNS, items);
}
