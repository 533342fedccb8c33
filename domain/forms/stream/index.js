import { round, sum } from 'es-toolkit';
import { calculateChannelSize, calculateStreamCondition, MAX_SCORE, NOT_APPLICABLE } from '../../calc/stream.js';
import { formatAcres, SQUARE_METERS_PER_ACRE } from '../../calc/units.js';
import { defineTemplate, listMessages } from '../defineTemplate.js';
import { findChosenOption, readValidNumber, validateFields } from '../fields.js';
import { formatWithUnit, NO_VALUE } from '../formatValues.js';
import { UNDETERMINED_OUTCOME } from '../outcomes.js';
import { CONDITION_CLASSES, SCORE_FIELDS } from './metrics.js';
import {
  BASIS,
  BEDFORM_FIELDS,
  DEPTH_FIELDS,
  LENGTH_FIELD,
  SECTIONS,
  SUBSTRATE_FIELDS,
  WIDTH_FIELDS,
} from './sections.js';

const readScore = (field, answers) => findChosenOption(field, answers)?.value ?? null;
const readNumbers = (fields, answers) => fields.flatMap((field) => readValidNumber(field, answers) ?? []);
const formatIndex = (conditionIndex) => conditionIndex?.toFixed(2) ?? NO_VALUE;

function calculateResults(answers) {
  const scores = SCORE_FIELDS.map((field) => ({ weight: field.weight, score: readScore(field, answers) }));
  const condition = calculateStreamCondition(scores, CONDITION_CLASSES);
  const channelSize = calculateChannelSize({
    widthsFt: readNumbers(WIDTH_FIELDS, answers),
    depthsFt: readNumbers(DEPTH_FIELDS, answers),
    lengthFt: readValidNumber(LENGTH_FIELD, answers),
  });

  // The tone says that the point is an assessed aquatic resource. A stream in poor condition is still one.
  const outcome = condition.conditionClass
    ? { label: `${condition.conditionClass} ${formatIndex(condition.conditionIndex)}`, tone: 'positive' }
    : UNDETERMINED_OUTCOME;
  return { outcome, ...condition, ...channelSize };
}

function listResultTiles(results, sectionId) {
  if (sectionId === 'channel') return listSizeRows(results).map(([label, value]) => ({ label, value }));

  const { blankCount, conditionIndex, conditionClass } = results;
  return [
    { label: 'Scored', value: `${SCORE_FIELDS.length - blankCount}/${SCORE_FIELDS.length}` },
    { label: 'Index', value: formatIndex(conditionIndex) },
    { label: 'Condition', value: conditionClass ?? NO_VALUE, isEmphasized: conditionClass !== null },
  ];
}

function listSizeRows({ meanWidthFt, meanDepthFt, areaAcres }) {
  return [
    ['Mean width', formatWithUnit(meanWidthFt, 'ft')],
    ['Mean depth', formatWithUnit(meanDepthFt, 'ft')],
    ['Area', areaAcres === null ? NO_VALUE : formatAcres(areaAcres * SQUARE_METERS_PER_ACRE)],
  ];
}

function createIndexWorksheet({ points, possiblePoints, conditionIndex, conditionClass }) {
  const classLimits = CONDITION_CLASSES.map(({ label, minIndex }) => `${label} from ${formatIndex(minIndex)}`);
  return {
    id: 'conditionIndex',
    sectionId: 'metrics',
    title: 'Condition index',
    helpTopic: 'stream#scoring',
    rows: [
      ['Weighted points (A)', String(points)],
      ['Possible points (B)', String(possiblePoints)],
      ['Index (A/B)', formatIndex(conditionIndex)],
      ['Condition class', conditionClass ?? NO_VALUE],
    ],
    note: `${classLimits.join(', ')}.`,
  };
}

function createScoreWorksheet(answers) {
  const scores = SCORE_FIELDS.map((field) => readScore(field, answers));
  const formatScore = (score) => (score === NOT_APPLICABLE ? 'N/A' : String(score ?? NO_VALUE));
  return {
    id: 'metricScores',
    sectionId: 'metrics',
    title: 'Metric scores',
    columns: ['Metric', 'Weight', 'Score'],
    rows: SCORE_FIELDS.map(({ label, weight }, index) => [label, String(weight), formatScore(scores[index])]),
    barFractions: scores.map((score) => (Number.isFinite(score) ? score / MAX_SCORE : null)),
    note: null,
  };
}

function listWorksheets(answers) {
  const results = calculateResults(answers);
  const sizeWorksheet = {
    id: 'channelSize',
    sectionId: 'channel',
    title: 'Size at the OHWM',
    rows: listSizeRows(results),
    note: 'The area is the length in the study area times the mean width.',
  };
  return [createScoreWorksheet(answers), createIndexWorksheet(results), sizeWorksheet];
}

function listTotalWarnings(subject, percentFields, answers) {
  const percents = readNumbers(percentFields, answers);
  const total = round(sum(percents), 1);
  const isInvalid = percents.length > 0 && total !== 100;
  return listMessages({ [percentFields.at(-1).id]: isInvalid && `${subject} total ${total}%, not 100%.` });
}

function findWarnings(answers) {
  const skippedFields = SCORE_FIELDS.filter((field) => readScore(field, answers) === NOT_APPLICABLE);
  const skippedWarnings = skippedFields.map(({ id, label }) => ({
    fieldId: id,
    message: `${label} is marked not applicable, but the stream is not ephemeral.`,
  }));
  const lacksWidth = readNumbers(WIDTH_FIELDS, answers).length === 0;
  return [
    ...listMessages({ [WIDTH_FIELDS[0].id]: lacksWidth && 'The OHWM width is blank.' }),
    ...listTotalWarnings('The substrate percents', SUBSTRATE_FIELDS, answers),
    ...listTotalWarnings('Riffle, run and pool', BEDFORM_FIELDS, answers),
    ...(answers.flowRegime === 'ephemeral' ? [] : skippedWarnings),
  ];
}

export const STREAM_TEMPLATE = defineTemplate({
  formType: 'stream',
  templateVersion: 'stream/1',
  title: 'Sedgeline Stream Assessment',
  shortTitle: 'Stream screening index',
  basis: BASIS,
  sections: SECTIONS,
  calculateResults,
  listResultTiles,
  listWorksheets,
  findErrors: (answers) => validateFields([{ fields: SCORE_FIELDS }], answers),
  findWarnings,
});
