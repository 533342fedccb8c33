/** Sentences for the answers that a paper form has no blank for. `sheet` is from createSheet. */
import { formatYesNo } from '@sedgeline/domain/forms/formatValues.js';
import { readText } from '@sedgeline/domain/forms/answerTypes.js';
import { NOT_FOUND } from '@sedgeline/domain/calc/soil/observations.js';
import { SPARSE_STRATUM_PERCENT } from '@sedgeline/domain/calc/vegetationDominants.js';
import { describeRowFlag, readRowFlag } from '@sedgeline/domain/forms/plants/plantRatings.js';
import { hasStatusOverride, INCLUDE_SPARSE_STRATUM } from '@sedgeline/domain/forms/plants/plantRows.js';
import { listTableRows } from '@sedgeline/domain/forms/tableRows.js';

/** Returns the override and its reason for the verdict `field` of `sheet`, or null when it is calculated. */
export function describeOverride(sheet, field) {
  if (typeof sheet.answers[field.id] !== 'boolean') return null;

  const { value, calculatedValue } = sheet.results.verdicts[field.factor];
  const calculatedText = calculatedValue === null ? 'undetermined' : formatYesNo(calculatedValue);
  const reason = sheet.formatAnswer(field.subfields[0].id);
  return `${field.label} Set to ${formatYesNo(value)} by the investigator (calculated: ${calculatedText}). ${reason}`;
}

/** Returns the text of each row of `field`, such as an explained warning. */
export function describeRows({ answers }, field) {
  return listTableRows(answers, field.rowPrefix).map(field.describeRow);
}

/** Returns the site observations that were answered for the soil indicators `field`, or null without any. */
export function describeSoilObservations(sheet, field) {
  const observations = field.subfields
    .filter(({ id }) => sheet.formatAnswer(id))
    .map(({ id, label }) => `${label}: ${sheet.answers[id] === NOT_FOUND ? 'none found' : sheet.formatAnswer(id)}`);
  return observations.length > 0 ? `${observations.join('. ')}.` : null;
}

function describeStatusOverride(row) {
  const listedText = readText(row.listedStatus)
    ? `listed as ${readText(row.listedStatus)}`
    : 'assigned by the delineator';
  const status = readText(row.indicatorStatus) || 'unrated';
  return `${readText(row.species)} is treated as ${status} (${listedText}). ${readText(row.statusRemark)}`;
}

/** Returns the changed statuses and flags, and the morphological adaptations in the plant table `field`. */
export function listPlantRemarks({ answers }, field) {
  const rows = listTableRows(answers, field.rowPrefix);
  const adaptedRows = field.offersAdaptations ? rows.filter((row) => row.hasAdaptations === true) : [];
  const { rowFlag } = field;
  const flaggedRows = rowFlag ? rows.filter((row) => readRowFlag(rowFlag, row).isOverridden) : [];
  return [
    ...flaggedRows.map((row) => `${readText(row.species)}. ${describeRowFlag(rowFlag, row)}`),
    ...rows.filter(hasStatusOverride).map(describeStatusOverride),
    ...adaptedRows.map((row) => `${readText(row.species)} has morphological adaptations.`),
  ];
}

/** Returns how each stratum with little cover was ranked. `groups` are from listPlantGroups. */
export function listSparseStratumRemarks({ answers, results }, groups) {
  const { excludedStrata = [], mergedStrata = {} } = results.vegetation ?? {};

  function describeRule({ stratum }) {
    const target = groups.find((group) => group.stratum.id === mergedStrata[stratum.id]);
    if (target) return `is combined with the ${target.stratum.label} stratum to select dominants`;
    if (excludedStrata.includes(stratum.id)) return 'has no dominants';
    return answers[stratum.sparseRuleFieldId] === INCLUDE_SPARSE_STRATUM && 'was given dominants by the investigator';
  }

  return groups
    .filter((group) => group.totalCover > 0 && group.totalCover < SPARSE_STRATUM_PERCENT && describeRule(group))
    .map(
      (group) =>
        `The ${group.stratum.label} stratum has under ${SPARSE_STRATUM_PERCENT}% cover and ${describeRule(group)}.`,
    );
}
