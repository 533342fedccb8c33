import { COWARDIN_CLASSES } from '../../features/classifications.js';
import { EXPLANATIONS_FIELD } from '../explanations.js';
import { createNoticeField, createOptions, createRemarksField, groupFields } from '../fieldBuilders.js';
import { createHeaderFields } from '../headerFields.js';
import { METRIC_FIELDS } from './metrics.js';

export const BASIS =
  'This is Sedgeline’s own screening index. It has had no field calibration and does not replace an agency’s mitigation method.';

const READING_NUMBERS = [1, 2, 3];

const createLengthField = (id, label) => ({ id, type: 'number', label, unit: 'ft' });

function createPercentFields(labelsById) {
  return Object.entries(labelsById).map(([id, label]) => ({ id, type: 'number', label, unit: '%', max: 100 }));
}

export const WIDTH_FIELDS = READING_NUMBERS.map((number) =>
  createLengthField(`ohwmWidth${number}`, `OHWM width ${number}`),
);
export const DEPTH_FIELDS = READING_NUMBERS.map((number) =>
  createLengthField(`ohwmDepth${number}`, `OHWM depth ${number}`),
);
export const LENGTH_FIELD = createLengthField('reachLength', 'Length in the study area');

export const SUBSTRATE_FIELDS = createPercentFields({
  bedrockPercent: 'Bedrock',
  boulderPercent: 'Boulder, over 256 mm',
  cobblePercent: 'Cobble, 64–256 mm',
  gravelPercent: 'Gravel, 2–64 mm',
  sandPercent: 'Sand, 0.06–2 mm',
  siltPercent: 'Silt',
  clayPercent: 'Clay',
  organicPercent: 'Organic',
  artificialPercent: 'Artificial',
});

export const BEDFORM_FIELDS = createPercentFields({ rifflePercent: 'Riffle', runPercent: 'Run', poolPercent: 'Pool' });

const IDENTITY_FIELDS = [
  {
    id: 'streamName',
    type: 'text',
    label: 'Stream name',
    hint: 'Or “Unnamed tributary to …”.',
    required: true,
    offersRecentValues: true,
  },
  { id: 'streamFeatureId', type: 'text', label: 'Feature ID', offersRecentValues: true },
  { id: 'receivingWater', type: 'text', label: 'Receiving water', offersRecentValues: true },
  {
    id: 'hydrologicUnitCode',
    type: 'text',
    label: 'Hydrologic unit code (HUC)',
    offersRecentValues: true,
    normalize: (text) => text.replace(/[\s-]/g, ''),
    pattern: /^(\d\d){1,8}$/,
    patternMessage: 'Enter an even number of digits, such as 02020006.',
  },
  {
    id: 'cowardinClass',
    type: 'text',
    label: 'Cowardin class',
    helpTopic: 'cowardin#codes',
    normalize: (text) => text.toUpperCase().replace(/\s/g, ''),
    presets: COWARDIN_CLASSES.map(({ code }) => code).filter((code) => code.startsWith('R')),
  },
];

const FLOW_FIELDS = [
  {
    id: 'flowRegime',
    type: 'choice',
    label: 'Flow regime',
    required: true,
    options: createOptions({
      perennial: 'Perennial',
      intermittent: 'Intermittent',
      ephemeral: 'Ephemeral',
      undetermined: 'Undetermined',
    }),
  },
  { id: 'flowRegimeBasis', type: 'text', label: 'How the regime was decided', offersRecentValues: true },
  {
    id: 'waterToday',
    type: 'choice',
    label: 'Water today',
    required: true,
    options: createOptions({ flowing: 'Flowing', pools: 'Pools', dry: 'Dry' }),
  },
  { id: 'flowDirection', type: 'text', label: 'Flows toward', presets: ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] },
  { id: 'hasRecentRain', type: 'yesNo', label: 'Rain in the last 48 hours?' },
];

const SITE_FIELDS = [
  createNoticeField('basis', BASIS),
  ...groupFields('Stream', IDENTITY_FIELDS),
  ...groupFields('Flow', FLOW_FIELDS),
  ...createHeaderFields('Project', ['projectSite', 'investigators', 'samplingDate', 'position']),
  ...groupFields('Observations', [
    createRemarksField('riparianPlants', 'Riparian plants'),
    createRemarksField('aquaticLife', 'Aquatic life'),
    { id: 'adjoiningWetlands', type: 'text', label: 'Adjoining wetland IDs' },
    createRemarksField('siteRemarks', 'Remarks', { isPointSpecific: true }),
  ]),
  EXPLANATIONS_FIELD,
];

const CHANNEL_FIELDS = [
  ...groupFields('At the OHWM · up to three readings', [...WIDTH_FIELDS, ...DEPTH_FIELDS]),
  ...groupFields('Other dimensions', [
    LENGTH_FIELD,
    createLengthField('topOfBankWidth', 'Top-of-bank width'),
    createLengthField('leftBankHeight', 'Left bank height'),
    createLengthField('rightBankHeight', 'Right bank height'),
    createLengthField('wettedWidth', 'Wetted width'),
    createLengthField('wettedDepth', 'Wetted depth'),
  ]),
  ...groupFields('Substrate', SUBSTRATE_FIELDS),
  ...groupFields('Channel form', [
    {
      id: 'channelOrigin',
      type: 'choice',
      label: 'Channel',
      options: createOptions({ natural: 'Natural', altered: 'Altered', artificial: 'Artificial' }),
    },
    {
      id: 'sinuosity',
      type: 'choice',
      label: 'Sinuosity',
      options: createOptions({ straight: 'Straight', sinuous: 'Sinuous', meandering: 'Meandering' }),
    },
    { id: 'gradientPercent', type: 'number', label: 'Gradient', unit: '%' },
    ...BEDFORM_FIELDS,
    { id: 'culverts', type: 'text', label: 'Culverts and crossings' },
    createRemarksField('ohwmIndicators', 'OHWM indicators'),
  ]),
];

const SCORING_NOTICE = createNoticeField(
  'scoringNotice',
  'Find the description that fits the reach, then tap a score beside it. Left and right are as seen facing downstream.',
);

export const SECTIONS = [
  { id: 'site', title: 'Site', helpTopic: 'stream#description', fields: SITE_FIELDS },
  { id: 'channel', title: 'Channel', helpTopic: 'stream#description', fields: CHANNEL_FIELDS },
  { id: 'metrics', title: 'Metrics', helpTopic: 'stream#scoring', fields: [SCORING_NOTICE, ...METRIC_FIELDS] },
];
