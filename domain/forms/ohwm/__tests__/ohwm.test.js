import { describeAnswer } from '../../describeAnswer.js';
import { createCheckChanges } from '../../indicatorList.js';
import { OHWM_TEMPLATE } from '../index.js';
import { INDICATOR_GROUPS } from '../indicators.js';

const { calculateResults, listWarnings, listWorksheets, validateAnswers } = OHWM_TEMPLATE;
const HEADER = { projectSite: 'Cedar Run', investigators: 'Project Lead', samplingDate: '2026-05-04' };
const listErrorFieldIds = (answers) => validateAnswers({ ...HEADER, ...answers }).map((error) => error.fieldId);

describe('indicators', () => {
  const [geomorphicGroup] = INDICATOR_GROUPS;
  const [breakInSlope, bankSlopeBreak] = geomorphicGroup.items;

  it('number 17, in four groups', () => {
    const counts = INDICATOR_GROUPS.map(({ items }) => items.filter((item) => !item.parentId).length);

    expect(counts).toEqual([5, 4, 3, 5]);
  });

  it('count once with their sub-items', () => {
    expect(calculateResults({ breakInSlope: true, bankSlopeBreak: true, undercutBank: true }).indicatorCount).toBe(1);
  });

  it('are checked with a sub-item', () => {
    expect(createCheckChanges(geomorphicGroup, bankSlopeBreak, true)).toEqual({
      breakInSlope: true,
      bankSlopeBreak: true,
    });
  });

  it('clear their sub-items when they are cleared', () => {
    expect(createCheckChanges(geomorphicGroup, breakInSlope, false)).toMatchObject({ bankSlopeBreak: null });
  });

  it('name their position in the conflict review', () => {
    expect(describeAnswer(OHWM_TEMPLATE, 'bankSlopeBreakPosition', 'at')).toEqual({
      label: 'Break in slope: on the bank, position',
      text: 'At',
    });
  });
});

it('lists the indicators by position, then the rationale', () => {
  const [worksheet] = listWorksheets({
    shelving: true,
    mudcracks: true,
    mudcracksPosition: 'at',
    wracking: true,
    wrackingPosition: 'below',
    largeWoodPosition: 'above',
    rationale: 'They agree.',
  });

  expect(worksheet).toMatchObject({
    rows: [
      ['Wracking or presence of organic litter', 'Below'],
      ['Mudcracks', 'At'],
      ['Shelving', '–'],
    ],
    note: 'Rationale: They agree.',
  });
});

describe('completion', () => {
  it('needs an indicator and the rationale', () => {
    expect(listErrorFieldIds({})).toEqual(['indicators', 'rationale']);
  });

  it('does not need a position', () => {
    expect(listErrorFieldIds({ shelving: true, rationale: 'A level shelf.' })).toEqual([]);
  });

  it('accepts a described other indicator', () => {
    expect(listErrorFieldIds({ otherIndicators: 'Salt crust', rationale: 'A level line.' })).toEqual([]);
  });

  it('warns of a single indicator that is not at the mark', () => {
    expect(listWarnings({ shelving: true }).map((warning) => warning.message)).toEqual([
      'The mark rests on one indicator. Look for others that agree with it.',
      'No indicator is noted as lying at the mark.',
    ]);
  });
});

describe('photo log', () => {
  it.each([
    ['is empty', {}, [], ['The photo log is empty.']],
    ['is empty for a stated reason', { missingPhotoReason: 'No cameras on site.' }, [], []],
    [
      'lacks a caption',
      {},
      [{ caption: 'Upstream' }, { caption: '' }],
      ['The photo log has 1 photo without a caption.'],
    ],
  ])('is reviewed when it %s', (_description, answers, photos, expectedMessages) => {
    expect(listWarnings(answers, { photos }).map((warning) => warning.message)).toEqual(expectedMessages);
  });
});
