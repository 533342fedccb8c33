import { createOptions, createRemarksField, groupFields } from '../../fieldBuilders.js';
import { listCheckedItems } from '../../fields.js';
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

// In the order of 62-340.500.
const INDICATORS = [
  { id: 'algalMats', label: 'Algal mats', description: 'Algae, or its dried remains, left after the water recedes.' },
  {
    id: 'aquaticMosses',
    label: 'Aquatic mosses or liverworts',
    description: 'Growing on trees or other surfaces where water stands.',
  },
  {
    id: 'aquaticPlants',
    label: 'Aquatic plants',
    description: 'Plants that float, or that need water to hold them up.',
  },
  {
    id: 'aufwuchs',
    label: 'Aufwuchs',
    description: 'The film of small organisms, or its remains, on surfaces that have been under water.',
  },
  {
    id: 'driftLines',
    label: 'Drift lines and rafted debris',
    description: 'Litter that water has left in lines or caught on plants.',
  },
  {
    id: 'lichenLines',
    label: 'Elevated lichen lines',
    description: 'A level lower edge of the lichens on trunks, set by standing water.',
  },
  {
    id: 'aquaticFauna',
    label: 'Evidence of aquatic fauna',
    description: 'Animals that need water, or their shells, skins, eggs or burrows.',
  },
  {
    id: 'hydrologicData',
    label: 'Hydrologic data',
    description: 'Reports, measurements or direct observation of inundation or saturation.',
  },
  {
    id: 'plantAdaptations',
    label: 'Morphological plant adaptations',
    description: 'Buttresses, adventitious roots or enlarged lenticels.',
  },
  {
    id: 'flowChannels',
    label: 'Secondary flow channels',
    description: 'Natural paths of flow landward of the main bank.',
  },
  {
    id: 'sedimentDeposition',
    label: 'Sediment deposition',
    description: 'Mineral or organic matter that water has moved and left.',
  },
  {
    id: 'tussocks',
    label: 'Tussocks or hummocks',
    description: 'Plants raised above the grade on mounds of roots, debris and soil.',
  },
  {
    id: 'waterMarks',
    label: 'Water marks',
    description: 'A line or stain that standing water has left on fixed objects.',
  },
];

export const INDICATORS_FIELD = createIndicatorListField({
  id: 'hydrologicIndicators',
  label: 'Hydrologic indicators',
  items: INDICATORS.map((indicator) => ({ ...indicator, details: INDICATOR_DETAILS })),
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
