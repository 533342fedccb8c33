import { MAX_HYDROPHYTIC_INDEX } from '../../calc/vegetation.js';
import { isAnswered } from '../answerTypes.js';
import { formatPrevalenceIndex } from '../formatValues.js';
import {
  findDuplicatePlants,
  hasStatusOverride,
  isDominantPlant,
  isIdentifiedToSpecies,
  readPlants,
} from './plantRows.js';
import { describeSubregionalRating, GREAT_LAKES_LRRS } from './ratingNotes.js';
import { describeInvalidIndex } from './vegetationWorksheets.js';

/** A failing index below this value passes when a reviewer rounds it to one decimal. */
const INDEX_ROUNDING_LIMIT = 3.05;

function describePlantProblem(plant, vegetation, listedPlants) {
  const { species, indicatorStatus, listedStatus } = plant;
  if (!isIdentifiedToSpecies(plant)) {
    return isDominantPlant(vegetation, plant) ? `${species} is dominant. Identify dominants to species.` : null;
  }
  if (indicatorStatus === null) return `${species} has no indicator status. Check its name and synonyms, or set one.`;

  const currentStatus = listedPlants?.get(species)?.indicatorStatus;
  if (currentStatus && currentStatus !== listedStatus && currentStatus !== indicatorStatus) {
    return `${species} is recorded as ${indicatorStatus}, but the current plant list rates it ${currentStatus}.`;
  }
  return plant.coverPercent === 0 ? `${species} has 0% cover, so no test counts it.` : null;
}

function describeIndexProblem(vegetation) {
  const index = vegetation.prevalenceIndex;
  if (vegetation.passesDominanceTest) return null;
  if (index > MAX_HYDROPHYTIC_INDEX && index < INDEX_ROUNDING_LIMIT) {
    return `The prevalence index of ${formatPrevalenceIndex(index)} fails, but a reviewer who rounds it to 3.0 would pass it.`;
  }
  return describeInvalidIndex(vegetation);
}

/**
 * Lists what a reviewer would question in a plant table's rows and plot sizes.
 *
 * @param {object} field - from createPlantTableField
 * @param {object} answers
 * @param {object} vegetation - the result of calculateVegetation
 * @param {{listedPlants?: Map<string, object|null>}} context - each species as the current plant list has it
 * @returns {Array<{fieldId: string, message: string}>}
 */
export function listPlantRowWarnings(field, answers, vegetation, { listedPlants }) {
  const strata = field.listStrata(answers);
  const plants = readPlants(answers, strata);

  const rowWarnings = plants.map((plant) => ({
    fieldId: plant.fieldId,
    message: describePlantProblem(plant, vegetation, listedPlants),
  }));
  const duplicateWarnings = findDuplicatePlants(plants).map(({ plant }) => ({
    fieldId: plant.fieldId,
    message: `${plant.species} is in one stratum twice. Its covers are added together.`,
  }));
  const subregionWarnings = plants
    .filter((plant) => GREAT_LAKES_LRRS.includes(answers.lrr) && !hasStatusOverride(plant))
    .map(({ fieldId, species }) => ({ fieldId, message: describeSubregionalRating(species, field.region) }));
  const plotSizeWarnings = strata
    .filter((stratum) => plants.some((plant) => plant.stratum === stratum.id))
    .filter((stratum) => !isAnswered(answers[stratum.plotSizeFieldId]))
    .map((stratum) => ({ fieldId: stratum.plotSizeFieldId, message: `${stratum.label} plot size is blank.` }));

  return [...rowWarnings, ...duplicateWarnings, ...subregionWarnings, ...plotSizeWarnings].filter(
    ({ message }) => message,
  );
}

/**
 * Lists the warnings of listPlantRowWarnings, and any on the prevalence index.
 *
 * @param {object} field - from createPlantTableField
 * @param {object} answers
 * @param {object} vegetation - the result of calculateVegetation
 * @param {object} context - as for listPlantRowWarnings
 * @returns {Array<{fieldId: string, message: string}>}
 */
export function listPlantWarnings(field, answers, vegetation, context) {
  const rowWarnings = listPlantRowWarnings(field, answers, vegetation, context);
  const message = describeIndexProblem(vegetation);
  return message ? [...rowWarnings, { fieldId: field.id, message }] : rowWarnings;
}
