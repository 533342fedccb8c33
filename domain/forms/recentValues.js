/** What a project's earlier sheets offer as one-tap choices. `sheets` are always newest first. */
import { uniq } from 'es-toolkit';
import { isAnswered, readText } from './answerTypes.js';
import { validateValue } from './fields.js';
import { isIdentifiedToSpecies, PLANT_ROW_PREFIX } from './plants/plantRows.js';
import { listTableRows } from './tableRows.js';

const MAX_RECENT_VALUE_COUNT = 3;

/**
 * @param {object} field
 * @param {Array<{answers: object}>} sheets
 * @returns {Array<string|number>} the distinct valid answers to `field`
 */
export function listRecentValues(field, sheets) {
  if (!field.offersRecentValues) return [];
  const values = sheets.map((sheet) => sheet.answers[field.id]);
  const validValues = values.filter((value) => isAnswered(value) && validateValue(field, value) === null);
  return uniq(validValues).slice(0, MAX_RECENT_VALUE_COUNT);
}

/**
 * @param {Array<{answers: object}>} sheets
 * @param {string} stratumId - plants that were recorded in this stratum come first
 * @returns {string[]} the scientific names of the identified plants
 */
export function listRecentSpecies(sheets, stratumId) {
  const rows = sheets
    .flatMap((sheet) => listTableRows(sheet.answers, PLANT_ROW_PREFIX))
    .filter((row) => readText(row.species) && isIdentifiedToSpecies(row));
  const stratumRows = rows.filter((row) => row.stratum === stratumId);
  return uniq([...stratumRows, ...rows].map((row) => row.species));
}
