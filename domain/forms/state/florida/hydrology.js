import { createOptions, createRemarksField } from '../../fieldBuilders.js';
import { groupFields, listCheckedItems } from '../../fields.js';
import { createIndicatorListField } from '../../indicatorList.js';
import { formatBoxCodes } from '../../regional/indicatorBoxes.js';
import { listStandAloneBoxes } from './soil.js';

/** An indicator that lies only waterward is recorded, but says nothing about the point itself. */
const COUNTED_OCCURRENCES = ['present', 'predicted'];

const INDICATOR_DETAILS = [
  {
    key: 'Occurrence',
    type: 'choice',
    label: 'Where',
    required: true,
    options: createOptions({
      present: 'At the point',
      predicted: 'Predicted in the wet season',
      waterward: 'Within 100 ft waterward',
    }),
  },
  { key: 'Height', type: 'number', label: 'Height', unit: 'in' },
  { key: 'Description', type: 'text', label: 'Type or description' },
];

// Each is [id, label, description], in the order of 62-340.500.
const INDICATORS = [
  ['algalMats', 'Algal mats', 'Algae, or its dried remains, left after the water recedes.'],
  ['aquaticMosses', 'Aquatic mosses or liverworts', 'Growing on trees or other surfaces where water stands.'],
  ['aquaticPlants', 'Aquatic plants', 'Plants that float, or that need water to hold them up.'],
  ['aufwuchs', 'Aufwuchs', 'The film of small organisms, or its remains, on surfaces that have been under water.'],
  ['driftLines', 'Drift lines and rafted debris', 'Litter that water has left in lines or caught on plants.'],
  ['lichenLines', 'Elevated lichen lines', 'A level lower edge of the lichens on trunks, set by standing water.'],
  ['aquaticFauna', 'Evidence of aquatic fauna', 'Animals that need water, or their shells, skins, eggs or burrows.'],
  ['hydrologicData', 'Hydrologic data', 'Reports, measurements or direct observation of inundation or saturation.'],
  ['plantAdaptations', 'Morphological plant adaptations', 'Buttresses, adventitious roots or enlarged lenticels.'],
  ['flowChannels', 'Secondary flow channels', 'Natural paths of flow landward of the main bank.'],
  ['sedimentDeposition', 'Sediment deposition', 'Mineral or organic matter that water has moved and left.'],
  ['tussocks', 'Tussocks or hummocks', 'Plants raised above the grade on mounds of roots, debris and soil.'],
  ['waterMarks', 'Water marks', 'A line or stain that standing water has left on fixed objects.'],
];

export const INDICATORS_FIELD = createIndicatorListField({
  id: 'hydrologicIndicators',
  label: 'Hydrologic indicators',
  items: INDICATORS.map(([id, label, description]) => ({ id, label, description, details: INDICATOR_DETAILS })),
});

export const NONE_FOUND_FIELD = {
  id: 'hasNoHydrologicIndicator',
  type: 'checkbox',
  label: 'None of these indicators was found',
  isVisible: (answers) => listCheckedItems(INDICATORS_FIELD.items, answers).length === 0,
};

export const HYDROLOGY_SECTION = {
  id: 'hydrology',
  title: 'Hydrology',
  helpTopic: 'state-methods#FL-hydrology',
  fields: [
    INDICATORS_FIELD,
    ...groupFields('Finding', [
      NONE_FOUND_FIELD,
      { id: 'surfaceWaterDepth', type: 'number', label: 'Water above the surface', unit: 'in' },
      { id: 'waterTableDepth', type: 'number', label: 'Water below the surface', unit: 'in' },
      createRemarksField('hydrologyRemarks', 'Hydrology remarks'),
    ]),
  ],
};

/**
 * @param {object} answers
 * @param {boolean|null} hasHydricSoil - a soil indicator counts only while the soil verdict stands
 * @returns {{value: ?boolean, reason: string}} whether the point has a hydrologic indicator
 */
export function assessHydrology(answers, hasHydricSoil) {
  const occurrences = listCheckedItems(INDICATORS_FIELD.items, answers).map(({ id }) => answers[`${id}Occurrence`]);
  if (occurrences.some((occurrence) => COUNTED_OCCURRENCES.includes(occurrence))) {
    return { value: true, reason: 'A hydrologic indicator is present or predicted at the point.' };
  }

  const standAloneBoxes = hasHydricSoil ? listStandAloneBoxes(answers) : [];
  if (standAloneBoxes.length > 0) {
    return { value: true, reason: `The soil (${formatBoxCodes(standAloneBoxes)}) is itself a hydrologic indicator.` };
  }

  const isAbsent =
    occurrences.length > 0
      ? occurrences.every((occurrence) => occurrence === 'waterward')
      : answers[NONE_FOUND_FIELD.id] === true;
  return isAbsent
    ? { value: false, reason: 'No hydrologic indicator is present or predicted at the point.' }
    : { value: null, reason: 'The hydrologic indicators are not recorded yet.' };
}
