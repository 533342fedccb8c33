/**
 * A plant row is `{ sortIndex, stratum, species, commonName, identification, indicatorStatus, listedStatus,
 * listEdition, statusRemark, hasAdaptations, coverPercent }`. It keeps the status that it was entered with, so a later
 * plant list never changes a stored result.
 */
import { sumBy, uniq } from 'es-toolkit';
import { convertCoverToPercent, convertPercentToCover } from '../../calc/cover.js';
import { copyObject } from '../../copyObject.js';
import { readText } from '../answerTypes.js';
import { validateValue } from '../fields.js';
import { readNumber } from '../parseNumber.js';
import { listTableRows } from '../tableRows.js';

export const PLANT_ROW_PREFIX = 'plant';

/** How far a plant was identified. */
export const IDENTIFICATION = { species: 'species', genus: 'genus', unknown: 'unknown' };

export const COVER_FIELD = { type: 'number', label: 'Absolute cover', unit: '%', min: 0, max: 100 };

/** The value of a stratum's sparse rule that gives it dominants of its own. Any other value is a stratum id. */
export const INCLUDE_SPARSE_STRATUM = 'include';

/**
 * @param {object[]} strata
 * @param {*} stratumId - as stored in a row
 * @returns {object|null} the stratum that holds such rows; a four-strata sheet holds saplings and shrubs together
 */
export function findStratum(strata, stratumId) {
  return strata.find((stratum) => stratum.id === stratumId || stratum.combinedIds?.includes(stratumId)) ?? null;
}

/**
 * Reads the plant rows for calculation.
 *
 * @param {object} answers
 * @param {object[]} strata - the strata in use
 * @returns {object[]} rows with their `fieldId`; an invalid `coverPercent`, or a `stratum` outside `strata`, is null
 */
export function readPlants(answers, strata) {
  return listTableRows(answers, PLANT_ROW_PREFIX).map((row) =>
    copyObject(row, {
      species: readText(row.species),
      indicatorStatus: readText(row.indicatorStatus) || null,
      stratum: findStratum(strata, row.stratum)?.id ?? null,
      coverPercent: validateValue(COVER_FIELD, row.coverPercent) ? null : readNumber(row.coverPercent),
    }),
  );
}

/**
 * @param {object[]} plants - from readPlants
 * @returns {number} total absolute cover in percent, without floating-point error
 */
export function sumCoverPercent(plants) {
  const cover = sumBy(plants, (plant) => convertPercentToCover(plant.coverPercent ?? 0));
  return convertCoverToPercent(cover);
}

/**
 * @param {object} answers
 * @param {object[]} strata - the strata in use
 * @returns {{includedStrata: string[], mergedStrata: object}} the options of calculateVegetation
 */
export function readSparseStrataOptions(answers, strata) {
  const options = { includedStrata: [], mergedStrata: {} };
  for (const stratum of strata) {
    const rule = readText(answers[stratum.sparseRuleFieldId]);
    if (rule === INCLUDE_SPARSE_STRATUM) options.includedStrata.push(stratum.id);
    else if (rule) options.mergedStrata[stratum.id] = rule;
  }
  return options;
}

/**
 * @param {object} row
 * @returns {boolean} whether the row's status differs from the plant list's
 */
export function hasStatusOverride(row) {
  return (row.indicatorStatus ?? null) !== (row.listedStatus ?? null);
}

/**
 * @param {object} row
 * @returns {boolean} false for an unknown or genus-only plant
 */
export function isIdentifiedToSpecies(row) {
  return row.identification !== IDENTIFICATION.genus && row.identification !== IDENTIFICATION.unknown;
}

/**
 * Finds species that are in one stratum more than once, as happens when two people add the same plant.
 *
 * @param {object[]} plants - from readPlants
 * @returns {Array<{plant: object, firstPlant: object}>} each repeat, with the row that it repeats
 */
export function findDuplicatePlants(plants) {
  const firstPlants = new Map();
  const duplicates = [];
  for (const plant of plants) {
    const key = `${plant.stratum} ${plant.species}`;
    if (firstPlants.has(key)) duplicates.push({ plant, firstPlant: firstPlants.get(key) });
    else firstPlants.set(key, plant);
  }
  return duplicates;
}

/**
 * @param {object} vegetation - of a sheet's results; Florida's has no dominants
 * @param {{stratum: string, species: string}} plant
 * @returns {boolean} whether `plant` is dominant in its stratum, or in the one that its stratum was merged into
 */
export function isDominantPlant({ dominants = [], mergedStrata }, { stratum, species }) {
  const rankedStratum = mergedStrata?.[stratum] ?? stratum;
  return dominants.some((dominant) => dominant.stratum === rankedStratum && dominant.species === species);
}

/**
 * @param {object} answers
 * @returns {string[]} the distinct names in the plant rows
 */
export function listSpeciesNames(answers) {
  return uniq(listTableRows(answers, PLANT_ROW_PREFIX).map((row) => readText(row.species)));
}
