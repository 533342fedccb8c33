import { EXPLANATIONS_FIELD } from '../../explanations.js';
import { createNoticeField, createRemarksField, groupFields } from '../../fieldBuilders.js';
import { createHeaderFields } from '../../headerFields.js';
import { WATER_OBSERVATION_FIELDS } from '../../regional/hydrologySection.js';
import { createSoilBoxes, createSoilSection } from '../../regional/soilSection.js';
import { createVerdictField } from '../../verdictField.js';
import { createFindingFields } from '../findings.js';
import { HYDROLOGY_COLUMNS } from './hydrology.js';
import { PLANT_TABLE } from './vegetation.js';

const helpTopic = 'state-methods#MA';

export const BASIS = 'Based on the MassDEP Bordering Vegetated Wetland Determination Form (310 CMR 10.55).';

export const VERDICT_LABELS = {
  vegetation: 'Wetland vegetation criterion met?',
  soil: 'Hydric soils criterion met?',
  hydrology: 'Wetlands hydrology present?',
  wetland: 'Is the sampled area within a wetland?',
};

export const SOIL_BOXES = createSoilBoxes({
  hydricSoil: [
    'A1',
    'A2',
    'A3',
    'A4',
    'A5',
    'A11',
    'A12',
    'S1',
    'S4',
    'S5',
    'S6',
    'S7',
    'S8',
    'S9',
    'F2',
    'F3',
    'F6',
    'F7',
    'F8',
  ],
  problematicSoil: ['A10', 'S3', 'F12', 'A17', 'F21', 'F22'],
});

export const VEGETATION_ALONE_FIELD = {
  id: 'vegetationAloneBasis',
  type: 'choice',
  label: 'Reason to rely on vegetation alone',
  hint: 'Leave this blank to decide from soil and hydrology too.',
  options: [
    {
      value: 'abrupt_boundary',
      label: 'Abrupt boundary',
      description: 'The slope breaks abruptly, and every dominant is FACW or OBL.',
    },
    { value: 'buffer_zone', label: 'Buffer zone only', description: 'The work stays in the buffer zone.' },
    {
      value: 'authority_agrees',
      label: 'By agreement',
      description: 'The issuing authority accepts vegetation alone.',
    },
  ],
};

const LOCATION_ENTRIES = [
  'position',
  { id: 'town', type: 'text', label: 'City/Town', required: true, offersRecentValues: true },
  'soilMapUnit',
  { id: 'nwiClassification', label: 'NWI or DEP classification' },
  { id: 'lrr', hint: 'Decides which hydric soil indicators apply.' },
  'mlra',
];

export const SECTIONS = [
  {
    id: 'site',
    title: 'Site',
    helpTopic,
    fields: [
      createNoticeField('basis', BASIS),
      ...createHeaderFields('Site conditions', ['climateTypical', 'disturbed', 'problematic']),
      ...createHeaderFields('Location', LOCATION_ENTRIES, PLANT_TABLE.region),
      ...createHeaderFields('Project', ['projectSite', 'applicantOwner', 'investigators', 'samplingDate']),
      EXPLANATIONS_FIELD,
    ],
  },
  {
    id: 'hydrology',
    title: 'Hydrology',
    helpTopic: 'state-methods#MA-hydrology',
    fields: [
      // No pit is dug when vegetation alone decides. Otherwise the hydrology verdict asks for these.
      ...WATER_OBSERVATION_FIELDS.map((field) => ({ ...field, required: false })),
      ...HYDROLOGY_COLUMNS,
      ...createFindingFields('hydrology', VERDICT_LABELS.hydrology, 'Hydrology remarks'),
    ],
  },
  {
    id: 'vegetation',
    title: 'Vegetation',
    helpTopic,
    fields: [PLANT_TABLE, ...createFindingFields('vegetation', VERDICT_LABELS.vegetation, 'Vegetation remarks')],
  },
  createSoilSection({ region: PLANT_TABLE.region, soilBoxes: SOIL_BOXES }),
  {
    id: 'conclusion',
    title: 'Conclusion',
    helpTopic,
    isCopyable: false,
    fields: groupFields('Determination', [
      createVerdictField('wetland', VERDICT_LABELS.wetland),
      VEGETATION_ALONE_FIELD,
      createRemarksField('siteRemarks', 'Remarks, photo details, flagging'),
    ]),
  },
];
