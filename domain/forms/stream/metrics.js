/** The weights, scoring descriptions and condition classes of Sedgeline's stream index. The weights total 100. */
import { range } from 'es-toolkit';
import { MAX_SCORE, NOT_APPLICABLE } from '../../calc/stream.js';

export const CONDITION_CLASSES = [
  { label: 'Good', minIndex: 0.7 },
  { label: 'Fair', minIndex: 0.4 },
  { label: 'Poor', minIndex: 0 },
];

/** The scores that each of a metric's four descriptions covers, the best first. */
const BAND_SCORES = [
  [10, 9],
  [8, 7, 6],
  [5, 4, 3],
  [2, 1, 0],
];

const BANKS = [
  { idSuffix: 'Left', label: 'Left bank' },
  { idSuffix: 'Right', label: 'Right bank' },
];

// A metric that `isPerBank` has its weight once for each bank.
const METRICS = [
  {
    id: 'channelStability',
    label: 'Channel stability',
    weight: 20,
    descriptions: [
      'Not incised; floods reach the floodplain',
      'Slightly incised',
      'Incised or widening',
      'Deeply incised; active headcuts',
    ],
  },
  {
    id: 'bankStability',
    label: 'Bank stability',
    weight: 5,
    isPerBank: true,
    descriptions: ['Under 5% eroding', '5% to under 30% eroding', '30% to under 60% eroding', '60% or more eroding'],
  },
  {
    id: 'bankVegetation',
    label: 'Bank vegetation',
    weight: 5,
    isPerBank: true,
    descriptions: ['Over 90% covered', 'Over 70% to 90% covered', '50% to 70% covered', 'Under 50% covered'],
  },
  {
    id: 'riparianWidth',
    label: 'Riparian width',
    weight: 5,
    isPerBank: true,
    descriptions: ['Over 60 ft', 'Over 40 ft to 60 ft', '20 ft to 40 ft', 'Under 20 ft'],
  },
  {
    id: 'riparianQuality',
    label: 'Riparian quality',
    weight: 5,
    isPerBank: true,
    descriptions: [
      'Native, with all expected layers',
      'Mostly native, with some gaps',
      'Mown, grazed or invasive',
      'Bare, cropped or paved',
    ],
  },
  {
    id: 'channelAlteration',
    label: 'Channel alteration',
    weight: 20,
    descriptions: ['None', 'Under 40% of the reach', '40% to 80% of the reach', 'Over 80% of the reach'],
  },
  {
    id: 'instreamCover',
    label: 'Instream cover',
    weight: 10,
    canBeNotApplicable: true,
    descriptions: ['Over 70% stable cover', 'Over 40% to 70%', '20% to 40%', 'Under 20%'],
  },
  {
    id: 'bedformDiversity',
    label: 'Bedform diversity',
    weight: 5,
    canBeNotApplicable: true,
    descriptions: ['All expected forms', 'Most expected forms', 'Few expected forms', 'Uniform bed'],
  },
  {
    id: 'sedimentDeposition',
    label: 'Sediment deposition',
    weight: 5,
    descriptions: ['Under 5% of the bed', '5% to under 30%', '30% to 50%', 'Over 50%'],
  },
];

function createScoreFields({ id, label, weight, isPerBank, canBeNotApplicable }) {
  const scoreOptions = range(MAX_SCORE + 1).map((value) => ({ value, label: String(value) }));
  const options = canBeNotApplicable
    ? [...scoreOptions, { value: NOT_APPLICABLE, label: 'Not applicable' }]
    : scoreOptions;
  const scoreField = { type: 'choice', options, weight, required: true };

  if (!isPerBank) return [{ ...scoreField, id: `${id}Score`, label, requiredMessage: 'Choose a score.' }];
  return BANKS.map((bank) => ({
    ...scoreField,
    id: `${id}${bank.idSuffix}Score`,
    label: `${label}, ${bank.label.toLowerCase()}`,
    requiredMessage: `Score the ${bank.label.toLowerCase()}.`,
  }));
}

/** One `scoredMetric` field for each metric. Its `subfields` hold the scores: one, or one for each bank. */
export const METRIC_FIELDS = METRICS.map((metric) => ({
  id: metric.id,
  type: 'scoredMetric',
  label: metric.label,
  helpTopic: `stream#${metric.id}`,
  canBeNotApplicable: metric.canBeNotApplicable ?? false,
  bands: metric.descriptions.map((description, index) => ({ description, scores: BAND_SCORES[index] })),
  subfields: createScoreFields(metric),
}));

export const SCORE_FIELDS = METRIC_FIELDS.flatMap((field) => field.subfields);
