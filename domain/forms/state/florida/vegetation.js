import { calculateFloridaVegetation, suggestFloridaStratum } from '../../../calc/florida.js';
import { createRemarksField, groupFields } from '../../fieldBuilders.js';
import { findChosenOption } from '../../fields.js';
import { formatNumber, formatPercent, formatYesNo, NO_VALUE } from '../../formatValues.js';
import { findStratum, readPlants } from '../../plants/plantRows.js';
import { createPlantTableField, defineStratum } from '../../plants/plantTableField.js';

const helpTopic = 'state-methods#FL-vegetation';

export const STRATA = [
  { id: 'canopy', label: 'Canopy', definition: 'Woody plants and palms of 4 in DBH or more.' },
  {
    id: 'subcanopy',
    label: 'Subcanopy',
    definition: 'Over 4.5 ft tall, with a DBH over 1 in and under 4 in.',
  },
  {
    id: 'ground_cover',
    label: 'Ground cover',
    definition: 'Under 4.5 ft tall, or with a DBH under 1 in.',
  },
].map(defineStratum);

export const STATUS_LIST = {
  id: 'FL',
  label: 'Florida status',
  hint: 'Look it up in the vegetative index, 62-340.450. National ratings do not apply. Your choice is remembered for this species.',
  edition: 'Florida 62-340.450',
  options: [
    { value: 'OBL', description: 'Obligate' },
    { value: 'FACW', description: 'Facultative wet' },
    { value: 'FAC', description: 'Facultative. Left out of the tests.' },
    { value: 'UPL', description: 'Upland: any plant that the index does not list' },
    { value: 'Vine', description: 'Left out of the tests. Rubus is not a vine.' },
    { value: 'Aquatic', description: 'Left out of the tests' },
    { value: 'Introduced', description: 'New to Florida since July 1, 1994. Left out of the tests.' },
  ],
};

const PLANT_TABLE = createPlantTableField({
  region: 'AGCP',
  strata: STRATA,
  statusList: STATUS_LIST,
  helpTopic,
});

const STRATUM_FIELD = {
  id: 'testedStratum',
  type: 'choice',
  label: 'Stratum to test',
  hint: 'Left blank, it is the highest stratum with 10% cover or more, without FAC plants.',
  options: [
    ...STRATA.map(({ id, label }) => ({ value: id, label })),
    { value: 'absent', label: 'Vegetation absent' },
    { value: 'impossible', label: 'Evaluation impossible' },
  ],
};

function chooseStratum(answers, plants) {
  const suggestedId = plants.length > 0 ? suggestFloridaStratum(plants) : null;
  return findChosenOption(STRATUM_FIELD, answers) ?? STRATUM_FIELD.options.find(({ value }) => value === suggestedId);
}

// The rule tests the top stratum. Any other choice must be justified.
function needsStratumReason(answers) {
  const plants = readPlants(answers, STRATA);
  const topStratum = STRATA.find(({ id }) => plants.some((plant) => plant.stratum === id));
  return chooseStratum(answers, plants)?.value !== topStratum?.id;
}

export const VEGETATION_SECTION = {
  id: 'vegetation',
  title: 'Vegetation',
  helpTopic,
  fields: [
    PLANT_TABLE,
    ...groupFields('Tested stratum', [
      STRATUM_FIELD,
      createRemarksField('stratumReason', 'Why is the top stratum not tested?', {
        required: true,
        presets: ['Under 10% cover without FAC plants'],
        isVisible: needsStratumReason,
      }),
      createRemarksField('vegetationRemarks', 'Vegetation remarks'),
    ]),
  ],
};

// An unfinished row in any stratum can change which stratum is tested.
function isFinished({ stratum, indicatorStatus, coverPercent }) {
  return stratum !== null && coverPercent !== null && PLANT_TABLE.statuses.includes(indicatorStatus);
}

/**
 * @param {object} answers
 * @returns {object} the result of calculateFloridaVegetation, and `stratumLabel`. Both tests are null without a
 *   stratum, when evaluation is impossible, or while a plant lacks its stratum, cover or Florida status.
 */
export function calculateSheetVegetation(answers) {
  const plants = readPlants(answers, STRATA);
  const stratum = chooseStratum(answers, plants);
  const testedPlants = plants.filter((plant) => plant.stratum === stratum?.value && isFinished(plant));
  const vegetation = { ...calculateFloridaVegetation(testedPlants), stratumLabel: stratum?.label ?? null };

  const canBeTested = stratum !== undefined && stratum.value !== 'impossible' && plants.every(isFinished);
  return canBeTested ? vegetation : { ...vegetation, wetlandPlantPercent: null, passesTestA: null, passesTestB: null };
}

/**
 * @param {object} answers
 * @returns {string|null} a user-facing message when there is no stratum to test, or it has no plants
 */
export function validateTestedStratum(answers) {
  const plants = readPlants(answers, STRATA);
  const stratum = chooseStratum(answers, plants);
  if (!stratum) return 'Add the plants, or choose why there are none to test.';

  const isEmpty = findStratum(STRATA, stratum.value) && plants.every((plant) => plant.stratum !== stratum.value);
  return isEmpty ? `The ${stratum.label.toLowerCase()} has no plants. Add them, or choose another stratum.` : null;
}

/**
 * @param {object} vegetation - from calculateSheetVegetation
 * @returns {string} test B's percent, rounded down so that a failing one never reads 80%
 */
export function formatWetlandPlantPercent({ wetlandPlantPercent }) {
  return wetlandPlantPercent === null ? NO_VALUE : formatPercent(Math.floor(wetlandPlantPercent * 10) / 10);
}

/**
 * @param {object} vegetation - from calculateSheetVegetation
 * @returns {object} a worksheet
 */
export function createCoverWorksheet(vegetation) {
  const { obligateCover, facultativeWetCover, uplandCover } = vegetation;
  return {
    id: 'cover',
    sectionId: 'vegetation',
    title: 'Cover in the tested stratum',
    helpTopic,
    rows: [
      ['Stratum', vegetation.stratumLabel ?? NO_VALUE],
      ['OBL cover', formatNumber(obligateCover)],
      ['FACW cover', formatNumber(facultativeWetCover)],
      ['Upland cover', formatNumber(uplandCover)],
      ['For test A: OBL is greater than Upland', formatYesNo(vegetation.passesTestA)],
      ['OBL + FACW', formatNumber(obligateCover + facultativeWetCover)],
      ['OBL + FACW + Upland', formatNumber(obligateCover + facultativeWetCover + uplandCover)],
      ['Share of OBL + FACW', formatWetlandPlantPercent(vegetation)],
      ['For test B: the share is 80% or more', formatYesNo(vegetation.passesTestB)],
    ],
    note: 'FAC plants, vines, aquatic plants and recently introduced species are left out.',
  };
}
