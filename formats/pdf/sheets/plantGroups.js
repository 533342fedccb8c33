import { isAnswered, readText, stringifyValue } from '@sedgeline/domain/forms/answerTypes.js';
import { formatYesNo } from '@sedgeline/domain/forms/formatValues.js';
import { readRowFlag } from '@sedgeline/domain/forms/plants/plantRatings.js';
import { isDominantPlant, readPlants, sumCoverPercent } from '@sedgeline/domain/forms/plants/plantRows.js';

// Holds the plants of a stratum that the sheet lacks, as happens after a change of region.
const UNASSIGNED_STRATUM = { id: null, label: 'Unassigned' };

function formatPlant({ answers, results }, { rowFlag }, plant) {
  // A draft's cover can be text that is not a number, which is printed as typed.
  const { coverPercent } = answers[plant.fieldId];
  const isRanked = plant.stratum !== null && results.vegetation?.dominants;
  return {
    species: plant.species,
    commonName: readText(plant.commonName),
    cover: isAnswered(coverPercent) ? stringifyValue(coverPercent) : '',
    dominance: isRanked ? formatYesNo(isDominantPlant(results.vegetation, plant)) : '',
    status: plant.indicatorStatus ?? '',
    flag: rowFlag ? formatYesNo(readRowFlag(rowFlag, plant).value) : '',
  };
}

/**
 * @param {object} sheet - from createSheet
 * @param {object} field - a plant table
 * @returns {Array<{stratum: object, plotSize: string, totalCover: number, plants: object[]}>} a group for each stratum
 *   in use, and one for any other plants. A plant is the texts `{ species, commonName, cover, dominance, status, flag }`.
 */
export function listPlantGroups(sheet, field) {
  const strata = field.listStrata(sheet.answers);
  const allPlants = readPlants(sheet.answers, strata);
  const hasUnassignedPlants = allPlants.some((plant) => plant.stratum === null);

  return (hasUnassignedPlants ? [...strata, UNASSIGNED_STRATUM] : strata).map((stratum) => {
    const plants = allPlants.filter((plant) => plant.stratum === stratum.id);
    return {
      stratum,
      plotSize: sheet.formatAnswer(stratum.plotSizeFieldId),
      totalCover: sumCoverPercent(plants),
      plants: plants.map((plant) => formatPlant(sheet, field, plant)),
    };
  });
}
