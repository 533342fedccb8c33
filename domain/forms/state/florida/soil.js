import { STAND_ALONE_SOIL_CODES } from '../../../calc/florida.js';
import { SOIL_INDICATORS_BY_CODE } from '../../../calc/soil/catalog.js';
import { createOptions, createRemarksField, groupFields } from '../../fieldBuilders.js';
import { findChosenOption, listCheckedItems, readValidNumber } from '../../fields.js';
import { createIndicatorBoxes } from '../../regional/indicatorBoxes.js';
import { createSoilFields } from '../../soil/index.js';
import { createVerdictField } from '../../verdictField.js';

const INDICATOR_CODES = [
  'A1',
  'A2',
  'A3',
  'A4',
  'A5',
  'A6',
  'A7',
  'A8',
  'A9',
  'A11',
  'A12',
  'A18',
  'S4',
  'S5',
  'S6',
  'S7',
  'S8',
  'S9',
  'S12',
  'F2',
  'F3',
  'F6',
  'F7',
  'F8',
  'F10',
  'F12',
  'F13',
  'F22',
];

export const SOIL_BOXES = createIndicatorBoxes('soil', INDICATOR_CODES, SOIL_INDICATORS_BY_CODE).map((box) => ({
  ...box,
  isProblematic: false,
}));

function createDepthFields(box) {
  const depthField = { type: 'number', unit: 'in', required: true, isVisible: (answers) => answers[box.id] === true };
  return [
    { ...depthField, id: `${box.id}TopDepth`, label: `${box.code} begins at` },
    { ...depthField, id: `${box.id}BottomDepth`, label: `${box.code} ends at` },
  ];
}

export const OTHER_SUPPORT_FIELD = {
  id: 'otherSubstrate',
  type: 'choice',
  label: 'Other substrate',
  hint: 'Each supports tests A and B in place of hydric soil.',
  options: createOptions({
    riverwash: 'Riverwash',
    nonsoil: 'Nonsoil within 12 in',
    rock_outcrop: 'Rock outcrop-soil complex',
    artificial: 'Artificially created wetland',
  }),
};

export const TEST_C_SOIL_FIELD = {
  id: 'testCSoil',
  type: 'choice',
  label: 'Soil that is a wetland by itself (test C)',
  hint: 'Leave this blank if none applies.',
  options: [
    {
      value: 'taxon',
      label: 'Field-verified wet soil',
      description:
        'Argiaquolls, Hydraquents, Humaquepts, Sulfaquents, Umbraqualfs, Umbraquults, or Histosols other than Folists',
    },
    { value: 'saline_sand', label: 'Saline sands', description: 'Salt flats and tidal flats' },
    {
      value: 'map_unit',
      label: 'Hydric soil in a wet map unit',
      description: 'The map unit is frequently flooded, depressional or water, and the hydric soil is verified here',
    },
  ],
};

export const SOIL_SECTION = {
  id: 'soil',
  title: 'Soil',
  helpTopic: 'state-methods#FL-soil',
  fields: [
    ...groupFields('Pit', [
      { id: 'canEvaluateSoil', type: 'yesNo', label: 'Can the soil be evaluated?', required: true },
      createRemarksField('soilObstacle', 'Why can it not be evaluated?', {
        required: true,
        isVisible: (answers) => answers.canEvaluateSoil === false,
      }),
    ]),
    ...createSoilFields({ boxes: SOIL_BOXES, asksOrganicCoating: true }),
    ...groupFields('Indicator depths · from the muck or mineral surface', SOIL_BOXES.flatMap(createDepthFields)),
    ...groupFields('Substrate', [
      OTHER_SUPPORT_FIELD,
      TEST_C_SOIL_FIELD,
      {
        id: 'isExcludedFromTestC',
        type: 'yesNo',
        label: 'Pine flatwoods, improved pasture or drained soil?',
        required: true,
        isVisible: (answers) => findChosenOption(TEST_C_SOIL_FIELD, answers) !== null,
      },
    ]),
    ...groupFields('Finding', [
      createVerdictField('soil', 'Hydric soil present?'),
      createRemarksField('soilRemarks', 'Soil remarks'),
    ]),
  ],
};

/**
 * @param {object} answers
 * @returns {object[]} the checked boxes that also show hydrology: certain codes, and any that begins at the surface
 */
export function listStandAloneBoxes(answers) {
  return listCheckedItems(SOIL_BOXES, answers).filter((box) => {
    const [topDepthField] = createDepthFields(box);
    return STAND_ALONE_SOIL_CODES.includes(box.code) || answers[topDepthField.id] === 0;
  });
}

/**
 * @param {object} answers
 * @param {boolean|null} hasHydricSoil
 * @returns {boolean|null} whether test C is met
 */
export function assessTestC(answers, hasHydricSoil) {
  const soil = findChosenOption(TEST_C_SOIL_FIELD, answers);
  if (soil === null || answers.isExcludedFromTestC === true) return false;
  if (answers.isExcludedFromTestC !== false) return null;
  return soil.value === 'map_unit' ? hasHydricSoil : true;
}

/**
 * @param {object} answers
 * @returns {Array<{fieldId: string, message: string}>} an error for each indicator that ends no deeper than it begins
 */
export function validateIndicatorDepths(answers) {
  return listCheckedItems(SOIL_BOXES, answers).flatMap((box) => {
    const depthFields = createDepthFields(box);
    const [topDepth, bottomDepth] = depthFields.map((field) => readValidNumber(field, answers));
    if (topDepth === null || bottomDepth === null || bottomDepth > topDepth) return [];
    return [{ fieldId: depthFields[1].id, message: `Enter a depth greater than ${topDepth} in.` }];
  });
}
