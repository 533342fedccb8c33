import { calculateMassachusettsVegetation, isDefaultIndicatorPlant } from '../../../calc/massachusetts.js';
import { readText } from '../../answerTypes.js';
import { formatPercent, formatPrevalenceIndex, formatYesNo } from '../../formatValues.js';
import { readRowFlag } from '../../plants/plantRatings.js';
import { readSparseStrataOptions } from '../../plants/plantRows.js';
import { createPlantTableField } from '../../plants/plantTableField.js';
import { createDominanceWorksheet } from '../../plants/vegetationWorksheets.js';
import { FOUR_STRATA } from '../../regional/strata.js';
import { UNRATED_DOMINANTS_REASON } from '../../regional/vegetationFinding.js';
import { readStatePlants } from '../findings.js';

export const STRATA = FOUR_STRATA.map((stratum) =>
  stratum.id === 'sapling_shrub' ? { ...stratum, label: 'Shrub/Sapling', shortLabel: 'Shrub/Sap' } : stratum,
);

const INDICATOR_FLAG = {
  key: 'isWetlandIndicator',
  remarkKey: 'indicatorRemark',
  label: 'Wetland indicator',
  hint: 'Yes for FAC or wetter, Sphagnum, a plant named in the Wetlands Protection Act, or one with adaptations to saturation.',
  getDefault: (row) => isDefaultIndicatorPlant({ ...row, species: readText(row.species) }),
};

export const PLANT_TABLE = createPlantTableField({
  region: 'NCNE',
  strata: STRATA,
  rowFlag: INDICATOR_FLAG,
  helpTopic: 'state-methods#MA',
});

/**
 * @param {object} answers
 * @returns {object} the result of calculateMassachusettsVegetation
 */
export function calculateSheetVegetation(answers) {
  const plants = readStatePlants(answers, STRATA).map((plant) => ({
    ...plant,
    isWetlandIndicator: readRowFlag(INDICATOR_FLAG, plant).value,
  }));
  return calculateMassachusettsVegetation(plants, readSparseStrataOptions(answers, STRATA));
}

/**
 * @param {object} vegetation - from calculateSheetVegetation
 * @returns {{value: ?boolean, reason: string}}
 */
export function assessVegetation(vegetation) {
  if (vegetation.dominantCount === 0) return { value: null, reason: 'Add the dominant plants and their cover.' };

  const share = `${formatPercent(vegetation.dominancePercent)} of the dominants are wetland indicator plants`;
  if (vegetation.passesDominanceTest) return { value: true, reason: `${share}, which is 50% or more.` };
  if (vegetation.passesPrevalenceTest) {
    const index = formatPrevalenceIndex(vegetation.prevalenceIndex);
    return { value: true, reason: `The prevalence index of ${index} is 3.0 or less.` };
  }
  if (vegetation.mayPassDominanceTest) return { value: null, reason: UNRATED_DOMINANTS_REASON };
  return { value: false, reason: `${share}, which is under 50%.` };
}

/**
 * @param {object} vegetation - from calculateSheetVegetation
 * @returns {object} a worksheet
 */
export function createIndicatorPlantWorksheet(vegetation) {
  const formatTest = (passes) => formatYesNo(vegetation.dominantCount > 0 ? passes : null);
  return {
    ...createDominanceWorksheet(vegetation),
    helpTopic: 'state-methods#MA',
    rows: [
      ['Rapid test: all dominants OBL or FACW', formatTest(vegetation.passesRapidTest)],
      ['Dominants that are wetland indicator plants (A)', String(vegetation.hydrophyteCount)],
      ['Dominants across all strata (B)', String(vegetation.dominantCount)],
      ['Percent of dominants (A/B)', formatPercent(vegetation.dominancePercent)],
      ['50% or more', formatTest(vegetation.passesDominanceTest)],
    ],
  };
}
