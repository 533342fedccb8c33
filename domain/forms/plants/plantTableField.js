import { camelCase } from 'es-toolkit';
import { INDICATOR_STATUSES } from '../../calc/vegetation.js';
import { ANSWER_TYPES, isAnswered, readText } from '../answerTypes.js';
import { validateValue } from '../fields.js';
import { listTableRows } from '../tableRows.js';
import { describeRowFlag, validateRowFlag } from './plantRatings.js';
import {
  COVER_FIELD,
  findDuplicatePlants,
  findStratum,
  hasStatusOverride,
  INCLUDE_SPARSE_STRATUM,
  PLANT_ROW_PREFIX,
  readPlants,
  sumCoverPercent,
} from './plantRows.js';

const MAX_STRATUM_COVER_PERCENT = 200;
const PLOT_SIZE_PRESETS = ['5 ft radius', '15 ft radius', '30 ft radius', '1 m²'];

function createStratumSubfields(stratum, allStrata) {
  const mergeOptions = allStrata
    .filter((other) => other.id !== stratum.id)
    .map((other) => ({ value: other.id, label: `Merge into ${other.label}` }));
  return [
    {
      id: stratum.plotSizeFieldId,
      type: 'text',
      label: `${stratum.label} plot size`,
      presets: PLOT_SIZE_PRESETS,
      defaultValue: stratum.plotRadiusFt ? `${stratum.plotRadiusFt} ft radius` : null,
      carriesOver: true,
    },
    {
      id: stratum.sparseRuleFieldId,
      type: 'choice',
      label: `${stratum.label} stratum under 5% cover`,
      options: [{ value: INCLUDE_SPARSE_STRATUM, label: 'Select dominants anyway' }, ...mergeOptions],
    },
  ];
}

function describePlantRow(row, { rowFlag }) {
  const parts = [
    readText(row.species),
    isAnswered(row.coverPercent) && ANSWER_TYPES.number.describe(row.coverPercent, COVER_FIELD),
    readText(row.indicatorStatus),
    row.hasAdaptations === true && 'morphological adaptations',
    hasStatusOverride(row) && readText(row.statusRemark),
    rowFlag && describeRowFlag(rowFlag, row),
  ];
  return parts.filter(Boolean).join(', ');
}

function validatePlantRow(row, strata, { statuses, statusList, rowFlag }) {
  if (!readText(row.species)) return 'Choose a species.';
  if (!findStratum(strata, row.stratum)) return 'Move this plant to a stratum of this sheet.';
  if (!isAnswered(row.coverPercent)) return 'Enter its percent cover.';
  if (statusList && !statuses.includes(row.indicatorStatus)) return `Choose its ${statusList.label}.`;
  if (isAnswered(row.indicatorStatus) && !statuses.includes(row.indicatorStatus)) return 'Choose a status.';
  if (hasStatusOverride(row) && !readText(row.statusRemark)) {
    return 'Explain why its status differs from the plant list.';
  }
  return validateValue(COVER_FIELD, row.coverPercent) ?? (rowFlag && validateRowFlag(rowFlag, row));
}

// Rows of one species are summed, which is only meaningful when they agree on its status.
function findStatusConflicts(plants) {
  return findDuplicatePlants(plants)
    .filter(({ plant, firstPlant }) => plant.indicatorStatus !== firstPlant.indicatorStatus)
    .map(({ plant }) => ({
      fieldId: plant.fieldId,
      message: 'This species is in the stratum twice, with different statuses. Remove or correct one.',
    }));
}

/**
 * @param {{label: string}} stratum
 * @param {number} totalCover - in percent
 * @returns {string|null} a user-facing message when `totalCover` is over the limit
 */
export function validateStratumTotal(stratum, totalCover) {
  if (totalCover <= MAX_STRATUM_COVER_PERCENT) return null;
  return `${stratum.label} cover totals ${totalCover}%. A stratum can total at most ${MAX_STRATUM_COVER_PERCENT}%.`;
}

function validatePlantTable(answers, strata, rating) {
  const plants = readPlants(answers, strata);
  const rowErrors = listTableRows(answers, PLANT_ROW_PREFIX).map((row) => ({
    fieldId: row.fieldId,
    message: validatePlantRow(row, strata, rating),
  }));
  const totalErrors = strata.map((stratum) => ({
    fieldId: stratum.plotSizeFieldId,
    message: validateStratumTotal(stratum, sumCoverPercent(plants.filter((plant) => plant.stratum === stratum.id))),
  }));
  return [...rowErrors, ...totalErrors, ...findStatusConflicts(plants)].filter((error) => error.message);
}

/**
 * Creates a table of plants by stratum. Its editor marks the dominants in `results.vegetation`, when the template
 * calculates any. A message about a whole stratum has the stratum's `plotSizeFieldId` as its field id.
 *
 * @param {object} options - other keys, such as `offersAdaptations`, `canMergeSparseStrata` and `helpTopic`, are copied
 *   to the field
 * @param {string} options.region - the Corps region whose ratings the species search gives
 * @param {object[]} options.strata - every stratum that the table can use, from defineStratum
 * @param {function(object): object[]} [options.listStrata] - the strata in use for the given answers
 * @param {object} [options.statusList] - see plantRatings.js, as for `rowFlag`
 * @returns {object} the field
 */
export function createPlantTableField({ strata, listStrata = () => strata, statusList, rowFlag, ...options }) {
  const statuses = statusList?.options.map((option) => option.value) ?? INDICATOR_STATUSES;
  const rating = { statuses, statusList, rowFlag };
  return {
    id: 'plants',
    type: 'plantTable',
    label: 'Plants',
    rowPrefix: PLANT_ROW_PREFIX,
    ...rating,
    listStrata,
    subfields: strata.flatMap((stratum) => createStratumSubfields(stratum, strata)),
    describeRow: (row) => describePlantRow(row, rating),
    getRowLabel(row) {
      const stratum = strata.find(({ id }) => id === row.stratum);
      return stratum ? `${stratum.label} stratum` : null;
    },
    validateRows: (answers) => validatePlantTable(answers, listStrata(answers), rating),
    ...options,
  };
}

/**
 * @param {{id: string, label: string, definition: string, plotRadiusFt?: number, combinedIds?: string[]}} stratum -
 *   `combinedIds` are the strata of other sheets whose plants belong in this one
 * @returns {object} `stratum` with the ids of its two answers
 */
export function defineStratum(stratum) {
  const prefix = camelCase(stratum.id);
  return { ...stratum, plotSizeFieldId: `${prefix}PlotSize`, sparseRuleFieldId: `${prefix}SparseRule` };
}
