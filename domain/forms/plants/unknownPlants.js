/** Plants that were recorded under a working name, such as "Carex sp. 1", and are identified later. */
import { uniq, upperFirst } from 'es-toolkit';
import { sortByLabel } from '../../labels.js';
import { readText } from '../answerTypes.js';
import { listTableRows } from '../tableRows.js';
import { isIdentifiedToSpecies, PLANT_ROW_PREFIX } from './plantRows.js';

const FACTORS = ['vegetation', 'soil', 'hydrology'];
const VERDICT_TEXTS = { true: 'Yes', false: 'No', null: 'Undetermined' };

function listUnknownRows(answers) {
  return listTableRows(answers, PLANT_ROW_PREFIX).filter((row) => !isIdentifiedToSpecies(row) && readText(row.species));
}

/**
 * @param {Array<{answers: object}>} sheets
 * @returns {Array<{name: string, sheets: object[]}>} each working name with the sheets that use it, sorted by name
 */
export function listUnknownPlants(sheets) {
  const sheetsByName = new Map();
  for (const sheet of sheets) {
    for (const name of uniq(listUnknownRows(sheet.answers).map((row) => row.species))) {
      if (!sheetsByName.has(name)) sheetsByName.set(name, []);
      sheetsByName.get(name).push(sheet);
    }
  }
  const unknownPlants = [...sheetsByName].map(([name, namedSheets]) => ({ name, sheets: namedSheets }));
  return sortByLabel(unknownPlants, ({ name }) => name);
}

function describeVerdicts({ outcome, verdicts }) {
  return {
    ...Object.fromEntries(FACTORS.map((factor) => [upperFirst(factor), VERDICT_TEXTS[verdicts[factor].value]])),
    Result: outcome.label,
  };
}

/**
 * Calculates what identifying a plant changes on one sheet. Its rows keep their stratum and cover.
 *
 * @param {{template: object, answers: object}} sheet
 * @param {string} unknownName
 * @param {object} identity - row fields, rated for this sheet
 * @returns {{answerChanges: object, verdictChanges: Array<{label: string, oldText: string, newText: string}>}}
 */
export function planPlantReplacement({ template, answers }, unknownName, identity) {
  const rows = listUnknownRows(answers).filter((row) => row.species === unknownName);
  const answerChanges = Object.fromEntries(rows.map(({ fieldId, ...row }) => [fieldId, { ...row, ...identity }]));

  const oldTexts = describeVerdicts(template.calculateResults(answers));
  const newTexts = describeVerdicts(template.calculateResults({ ...answers, ...answerChanges }));
  const verdictChanges = Object.keys(oldTexts)
    .filter((label) => oldTexts[label] !== newTexts[label])
    .map((label) => ({ label, oldText: oldTexts[label], newText: newTexts[label] }));
  return { answerChanges, verdictChanges };
}
