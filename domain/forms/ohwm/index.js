import { capitalize, sortBy } from 'es-toolkit';
import { INDICATOR_POSITIONS, summarizeOhwmEvidence } from '../../calc/ohwm.js';
import { formatCount } from '../../text.js';
import { readText } from '../answerTypes.js';
import { defineTemplate, listMessages } from '../defineTemplate.js';
import { listCheckedItems, readValidNumber } from '../fields.js';
import { formatWithUnit, NO_VALUE } from '../formatValues.js';
import { UNDETERMINED_OUTCOME } from '../outcomes.js';
import { INDICATOR_GROUPS } from './indicators.js';
import { BASIS, DEPTH_FIELD, INDICATORS_NOTICE, PHOTO_LOG_FIELD, SECTIONS, WIDTH_FIELD } from './sections.js';

const ITEMS = INDICATOR_GROUPS.flatMap((group) => group.items);

// A checked sub-item names its parent, so the parent is listed too only when it has a position of its own.
function readSelections(answers) {
  const checkedItems = listCheckedItems(ITEMS, answers);
  const selections = checkedItems
    .map(({ id, parentId = null, label }) => {
      const position = INDICATOR_POSITIONS.find((value) => value === answers[`${id}Position`]) ?? null;
      return { id, parentId, label, position };
    })
    .filter(({ id, position }) => position !== null || !checkedItems.some((item) => item.parentId === id));

  const otherText = readText(answers.otherIndicators);
  const otherSelection = { id: 'otherIndicators', parentId: null, label: `Other: ${otherText}`, position: null };
  return otherText ? [...selections, otherSelection] : selections;
}

function calculateResults(answers) {
  const indicators = readSelections(answers);
  const evidence = summarizeOhwmEvidence(indicators);
  const rationale = readText(answers.rationale);
  const isLocated = evidence.indicatorCount > 0 && rationale !== '';
  return {
    outcome: isLocated
      ? { label: `OHWM, ${formatCount(evidence.indicatorCount, 'indicator')}`, tone: 'positive' }
      : UNDETERMINED_OUTCOME,
    indicators,
    ...evidence,
    rationale,
    widthFt: readValidNumber(WIDTH_FIELD, answers),
    depthFt: readValidNumber(DEPTH_FIELD, answers),
  };
}

function listResultTiles({ indicatorCount, widthFt, depthFt }) {
  return [
    { label: 'Indicators', value: String(indicatorCount), isEmphasized: indicatorCount > 0 },
    { label: 'Width', value: formatWithUnit(widthFt, 'ft') },
    { label: 'Depth', value: formatWithUnit(depthFt, 'ft') },
  ];
}

function listWorksheets(answers) {
  const { indicators, rationale } = calculateResults(answers);
  const positionOrder = [...INDICATOR_POSITIONS, null];
  const rows = sortBy(indicators, [({ position }) => positionOrder.indexOf(position)]).map(({ label, position }) => [
    label,
    position ? capitalize(position) : NO_VALUE,
  ]);
  return [
    {
      id: 'indicatorsPresent',
      sectionId: 'rationale',
      title: 'Indicators present',
      columns: ['Indicator', 'Position'],
      rows: rows.length > 0 ? rows : [['None is checked', NO_VALUE]],
      note: rationale ? `Rationale: ${rationale}` : null,
    },
  ];
}

function findErrors(answers, { indicatorCount }) {
  const hasNoIndicator = indicatorCount === 0;
  return listMessages({ [INDICATORS_NOTICE.id]: hasNoIndicator && 'Check at least one indicator.' });
}

function describePhotoProblem(answers, photos) {
  if (photos.length === 0) return !readText(answers.missingPhotoReason) && 'The photo log is empty.';

  const uncaptionedCount = photos.filter((photo) => !photo.caption).length;
  return uncaptionedCount > 0 && `The photo log has ${formatCount(uncaptionedCount, 'photo')} without a caption.`;
}

function findWarnings(answers, { photos }) {
  const { indicatorCount, hasIndicatorAtMark } = calculateResults(answers);
  const indicatorMessages = [
    indicatorCount === 1 && 'The mark rests on one indicator. Look for others that agree with it.',
    indicatorCount > 0 && !hasIndicatorAtMark && 'No indicator is noted as lying at the mark.',
  ];
  return [
    ...indicatorMessages.filter(Boolean).map((message) => ({ fieldId: INDICATORS_NOTICE.id, message })),
    ...listMessages({ [PHOTO_LOG_FIELD.id]: photos && describePhotoProblem(answers, photos) }),
  ];
}

export const OHWM_TEMPLATE = defineTemplate({
  formType: 'ohwm',
  templateVersion: 'ohwm/1',
  title: 'Rapid Ordinary High Water Mark (OHWM) Field Identification Data Sheet',
  shortTitle: 'Rapid OHWM sheet',
  basis: BASIS,
  sections: SECTIONS,
  calculateResults,
  listResultTiles,
  listWorksheets,
  findErrors,
  findWarnings,
});
