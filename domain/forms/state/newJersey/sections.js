import { REGION_NAMES } from '../../../regions.js';
import { isAnswered } from '../../answerTypes.js';
import { EXPLANATIONS_FIELD } from '../../explanations.js';
import { createNoticeField, createOptions, createRemarksField, groupFields } from '../../fieldBuilders.js';
import { createHeaderFields } from '../../headerFields.js';
import { defineStratum } from '../../plants/plantTableField.js';
import { createSoilFields } from '../../soil/index.js';
import { createFindingFields } from '../findings.js';

export const HELP_TOPIC = 'state-methods#NJ';

export const VERDICT_LABELS = {
  vegetation: 'Hydrophytic vegetation criterion met?',
  soil: 'Hydric soil criterion met?',
  hydrology: 'Wetland hydrology criterion met?',
};

export const STRATA = [
  { id: 'tree', label: 'Tree', definition: 'Woody plants of 5 in DBH or more and 20 ft or taller.' },
  { id: 'sapling', label: 'Sapling', definition: 'Woody plants under 5 in DBH and 20 ft or taller.' },
  { id: 'shrub', label: 'Shrub', definition: 'Woody plants 3 to 20 ft tall.' },
  { id: 'woody_vine', label: 'Woody vine', shortLabel: 'Vine', definition: 'Woody vines of any height.' },
  { id: 'herb', label: 'Herb', definition: 'Non-woody plants, and tree seedlings.', plotRadiusFt: 5 },
  {
    id: 'bryophyte',
    label: 'Bryophyte',
    shortLabel: 'Moss',
    definition: 'Mosses and liverworts, where they are an important part of the community.',
    plotRadiusFt: 5,
  },
].map((stratum) => defineStratum({ plotRadiusFt: 30, ...stratum }));

export const FREQUENCY_INDEX_FIELD = {
  id: 'frequencyIndex',
  type: 'number',
  label: 'Prevalence index',
  hint: 'Optional. From frequencies, not cover.',
  group: 'Point-intercept sampling',
  min: 1,
  max: 5,
};

export const COLOR_DEPTH_FIELD = {
  id: 'aHorizonBottomDepth',
  type: 'number',
  label: 'Bottom of the A horizon',
  hint: 'The color and mottles of the layer just below it decide.',
  unit: 'in',
};

/** Each makes the soil hydric, whatever its color. */
export const HYDRIC_SOIL_FIELDS = [
  { id: 'isHistosol', type: 'yesNo', label: 'Histosol?' },
  { id: 'hasHisticEpipedon', type: 'yesNo', label: 'Histic epipedon?' },
  { id: 'isGleyed', type: 'yesNo', label: 'Gleyed?' },
  { id: 'hasSulfidicOdor', type: 'yesNo', label: 'Sulfidic odor?' },
];

/**
 * @param {object} answers
 * @returns {boolean} whether any water, or evidence of it, is recorded
 */
export function hasWaterEvidence({ surfaceWaterPresent, saturationPresent, waterTableDepth, otherWaterEvidence }) {
  return (
    surfaceWaterPresent === true || saturationPresent === true || [waterTableDepth, otherWaterEvidence].some(isAnswered)
  );
}

const SOIL_FIELDS = [
  ...createSoilFields(),
  ...groupFields('Hydric soil indicators', [
    COLOR_DEPTH_FIELD,
    ...HYDRIC_SOIL_FIELDS,
    createRemarksField('otherSoilIndicators', 'Other hydric soil indicators', {
      hint: 'NRCS field indicators may support a finding.',
    }),
  ]),
  ...groupFields('Soil survey', [
    { id: 'soilMapUnit', type: 'text', label: 'Series/phase', offersRecentValues: true },
    { id: 'soilSubgroup', type: 'text', label: 'Subgroup', offersRecentValues: true },
    {
      id: 'hydricSoilsListing',
      type: 'choice',
      label: 'On the hydric soils list?',
      options: createOptions({ yes: 'Yes', no: 'No', undetermined: 'Undetermined' }),
    },
  ]),
  ...createFindingFields('soil', VERDICT_LABELS.soil, 'Soil rationale'),
];

const HYDROLOGY_FIELDS = [
  ...groupFields('Field observations', [
    { id: 'surfaceWaterPresent', type: 'yesNo', label: 'Is the ground surface inundated?', required: true },
    {
      id: 'surfaceWaterDepth',
      type: 'number',
      label: 'Surface water depth',
      unit: 'in',
      isVisible: (answers) => answers.surfaceWaterPresent === true,
    },
    { id: 'saturationPresent', type: 'yesNo', label: 'Is the soil saturated?', required: true },
    { id: 'waterTableDepth', type: 'number', label: 'Depth to free water in the pit', unit: 'in' },
    createRemarksField('otherWaterEvidence', 'Other evidence of inundation or saturation'),
    {
      id: 'isWetForAWeek',
      type: 'yesNo',
      label: 'Inundated or saturated for a week or more in the growing season?',
      required: true,
      isVisible: hasWaterEvidence,
    },
    {
      id: 'isDrainedForFarming',
      type: 'checkbox',
      label: 'Drained for farming',
      description: 'New Jersey presumes that a hydric soil that was drained for farming has wetland hydrology.',
    },
  ]),
  ...createFindingFields('hydrology', VERDICT_LABELS.hydrology, 'Hydrology rationale'),
];

const COMMUNITY_ENTRIES = [
  { id: 'plantCommunity', type: 'text', label: 'Plant community number or name', offersRecentValues: true },
  { id: 'normalCircumstances', label: 'Do normal environmental conditions exist?' },
  'disturbed',
];

const ABRUPT_BOUNDARY_FIELD = {
  id: 'hasAbruptBoundary',
  type: 'checkbox',
  label: 'The wetland boundary is abrupt',
  description: 'If all dominants are also OBL or FACW, the soil may be assumed hydric without a pit.',
  group: 'Boundary',
};

/**
 * @param {string} region - a Corps region code
 * @returns {string} the template's `basis`
 */
export function describeBasis(region) {
  return `Based on the routine onsite form of the 1989 Federal Manual, with ${REGION_NAMES[region]} plant ratings.`;
}

/**
 * @param {object} plantTable - the form's plant table field
 * @returns {object[]} sections
 */
export function createSections(plantTable) {
  const siteFields = [
    createNoticeField('basis', describeBasis(plantTable.region)),
    ...createHeaderFields('Plant community', COMMUNITY_ENTRIES),
    ...createHeaderFields('Project', ['projectSite', 'applicantOwner', 'investigators', 'samplingDate']),
    ...createHeaderFields('Location', ['position', { id: 'county', label: 'County' }, 'state']),
    ...createHeaderFields('Determination', [{ id: 'siteRemarks', label: 'Rationale for the determination' }]),
    EXPLANATIONS_FIELD,
  ];
  const vegetationFields = [
    plantTable,
    ABRUPT_BOUNDARY_FIELD,
    FREQUENCY_INDEX_FIELD,
    ...createFindingFields('vegetation', VERDICT_LABELS.vegetation, 'Vegetation rationale'),
  ];
  return [
    { id: 'site', title: 'Site', helpTopic: HELP_TOPIC, fields: siteFields },
    { id: 'vegetation', title: 'Vegetation', helpTopic: HELP_TOPIC, fields: vegetationFields },
    { id: 'soil', title: 'Soil', helpTopic: HELP_TOPIC, fields: SOIL_FIELDS },
    { id: 'hydrology', title: 'Hydrology', helpTopic: HELP_TOPIC, fields: HYDROLOGY_FIELDS },
  ];
}
