import { union } from 'es-toolkit';
import { ALL_LRRS } from '../../calc/soil/areas.js';
import { listRegionLrrs } from '../../regions.js';
import { STATE_NAMES } from '../../states.js';
import { EXPLANATIONS_FIELD } from '../explanations.js';
import { createOptions, createRemarksField, groupFields } from '../fieldBuilders.js';

const FACTOR_LABELS = { vegetation: 'Vegetation', soil: 'Soil', hydrology: 'Hydrology' };

const PROJECT_FIELDS = [
  { id: 'projectSite', type: 'text', label: 'Project/Site', required: true, carriesOver: true },
  { id: 'applicantOwner', type: 'text', label: 'Applicant/Owner', carriesOver: true },
  { id: 'investigators', type: 'text', label: 'Investigator(s)', required: true, carriesOver: true },
  { id: 'samplingDate', type: 'date', label: 'Sampling date', required: true, isPointSpecific: true },
];

const SAMPLING_TIME_FIELD = { id: 'samplingTime', type: 'text', label: 'Time', isPointSpecific: true };

const LANDSCAPE_FIELDS = [
  {
    id: 'landform',
    type: 'text',
    label: 'Landform',
    required: true,
    offersRecentValues: true,
    presets: ['Depression', 'Floodplain', 'Hillslope', 'Terrace', 'Toe of slope', 'Drainageway', 'Flat'],
  },
  {
    id: 'localRelief',
    type: 'choice',
    label: 'Local relief',
    required: true,
    options: createOptions({ concave: 'Concave', convex: 'Convex', none: 'None' }),
  },
  {
    id: 'slopePercent',
    type: 'number',
    label: 'Slope',
    unit: '%',
    offersRecentValues: true,
    presets: [0, 1, 2, 5, 10],
  },
  { id: 'soilMapUnit', type: 'text', label: 'Soil map unit name', offersRecentValues: true },
  {
    id: 'nwiClassification',
    type: 'text',
    label: 'NWI classification',
    helpTopic: 'cowardin#codes',
    offersRecentValues: true,
    presets: ['None', 'PEM', 'PSS', 'PFO', 'PUB'],
  },
];

function createFactorChecklist(id, label, answerSuffix, adjective) {
  const items = Object.entries(FACTOR_LABELS).map(([factor, shortLabel]) => ({
    id: `${factor}${answerSuffix}`,
    label: `${shortLabel} ${adjective}`,
    shortLabel,
  }));
  return { id, type: 'chipList', label, items };
}

export const DISTURBED_FIELD = createFactorChecklist(
  'disturbed',
  'Significantly disturbed?',
  'Disturbed',
  'significantly disturbed',
);
export const PROBLEMATIC_FIELD = createFactorChecklist(
  'problematic',
  'Naturally problematic?',
  'Problematic',
  'naturally problematic',
);

const CONDITION_FIELDS = [
  {
    id: 'climateTypical',
    type: 'yesNo',
    label: 'Climatic and hydrologic conditions typical for this time of year?',
    required: true,
  },
  { id: 'normalCircumstances', type: 'yesNo', label: 'Normal circumstances present?', required: true },
  DISTURBED_FIELD,
  PROBLEMATIC_FIELD,
];

const SUMMARY_FIELDS = [
  { id: 'wetlandSiteId', type: 'text', label: 'Wetland site ID', offersRecentValues: true, isPointSpecific: true },
  createRemarksField('siteRemarks', 'Site remarks', { isPointSpecific: true }),
];

// "MLRA 072-a" becomes "72A".
function normalizeMlra(text) {
  const symbol = text.toUpperCase().replace(/MLRA|[\s-]/g, '');
  return symbol.replace(/^0+(?=\d)/, '');
}

function createLocationFields({
  region,
  countyLabel = 'City/County',
  localityFields = [{ id: 'sectionTownshipRange', label: 'Section, Township, Range' }],
}) {
  const lrrs = listRegionLrrs(region);
  // Near a boundary the supplement is chosen by site conditions, so every LRR is offered, the region's own first.
  const lrrCodes = union(lrrs, ALL_LRRS);
  return [
    { id: 'position', type: 'position', label: 'Coordinates' },
    { id: 'county', type: 'text', label: countyLabel, required: true, offersRecentValues: true },
    {
      id: 'state',
      type: 'choice',
      label: 'State',
      required: true,
      options: createOptions(STATE_NAMES),
    },
    ...localityFields.map((field) => ({ ...field, type: 'text', offersRecentValues: true })),
    {
      id: 'lrr',
      type: 'choice',
      label: 'Land resource region (LRR)',
      required: true,
      options: lrrCodes.map((value) => ({ value, label: `LRR ${value}` })),
      presets: lrrs,
    },
    {
      id: 'mlra',
      type: 'text',
      label: 'Major land resource area (MLRA)',
      offersRecentValues: true,
      normalize: normalizeMlra,
      pattern: /^\d{1,3}[A-Z]?$/,
      patternMessage: 'Enter one MLRA symbol, such as 144A.',
    },
  ];
}

/**
 * @param {object} answers
 * @param {string} factor - `vegetation`, `soil` or `hydrology`
 * @returns {boolean} whether `factor` is marked significantly disturbed or naturally problematic
 */
export function isFactorAtypical(answers, factor) {
  return answers[`${factor}Disturbed`] === true || answers[`${factor}Problematic`] === true;
}

/**
 * @param {object} sheet - an entry of REGIONAL_SHEETS
 * @returns {object} the header section; what is observed at the pit comes first, and what is prefilled follows
 */
export function createSiteSection(sheet) {
  return {
    id: 'site',
    title: 'Site',
    helpTopic: `supplement-${sheet.region}#site`,
    fields: [
      ...groupFields('Landscape', LANDSCAPE_FIELDS),
      ...groupFields('Site conditions', CONDITION_FIELDS),
      ...groupFields('Project', sheet.hasSamplingTime ? [...PROJECT_FIELDS, SAMPLING_TIME_FIELD] : PROJECT_FIELDS),
      ...groupFields('Location', createLocationFields(sheet)),
      ...groupFields('Summary', SUMMARY_FIELDS),
      EXPLANATIONS_FIELD,
    ],
  };
}
