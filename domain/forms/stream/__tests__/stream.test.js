import { calculateStreamCondition, NOT_APPLICABLE } from '../../../calc/stream.js';
import { STREAM_TEMPLATE } from '../index.js';
import { CONDITION_CLASSES, SCORE_FIELDS } from '../metrics.js';

const { calculateResults, listWarnings, listWorksheets, validateAnswers } = STREAM_TEMPLATE;

function createScores(score, exceptions) {
  return { ...Object.fromEntries(SCORE_FIELDS.map(({ id }) => [id, score])), ...exceptions };
}

describe('condition index', () => {
  it.each([
    [7, {}, 700, 1000, 0.7, 'Good'],
    [8, { channelStabilityScore: 2, channelAlterationScore: 1 }, 540, 1000, 0.54, 'Fair'],
    [7, { instreamCoverScore: NOT_APPLICABLE, bedformDiversityScore: NOT_APPLICABLE }, 595, 850, 0.7, 'Good'],
    [7, { sedimentDepositionScore: 6 }, 695, 1000, 0.7, 'Good'],
    [7, { instreamCoverScore: 6 }, 690, 1000, 0.69, 'Fair'],
    [4, {}, 400, 1000, 0.4, 'Fair'],
    [4, { sedimentDepositionScore: 3 }, 395, 1000, 0.4, 'Fair'],
    [4, { instreamCoverScore: 3 }, 390, 1000, 0.39, 'Poor'],
    [0, {}, 0, 1000, 0, 'Poor'],
    [10, {}, 1000, 1000, 1, 'Good'],
  ])(
    'with all scores %d except %j has %d of %d points, the index %d and the class %s',
    (score, exceptions, points, possiblePoints, conditionIndex, conditionClass) => {
      const results = calculateResults(createScores(score, exceptions));

      expect(results).toMatchObject({ points, possiblePoints, conditionIndex, conditionClass });
    },
  );

  it('is absent while a bank is not scored', () => {
    expect(calculateResults(createScores(7, { bankStabilityRightScore: null })).conditionIndex).toBeNull();
  });

  it('is absent when no metric applies', () => {
    const { conditionIndex } = calculateStreamCondition([{ weight: 5, score: NOT_APPLICABLE }], CONDITION_CLASSES);

    expect(conditionIndex).toBeNull();
  });
});

it.each([null, 11, 6.5, NOT_APPLICABLE])('refuses a channel stability score of %s', (channelStabilityScore) => {
  const errors = validateAnswers(createScores(7, { channelStabilityScore }));

  expect(errors.map((error) => error.fieldId)).toContain('channelStabilityScore');
});

it('gives each scored metric a bar', () => {
  const worksheets = listWorksheets({ channelStabilityScore: 7, bankStabilityLeftScore: 0 });

  expect(worksheets.find(({ id }) => id === 'metricScores').barFractions.slice(0, 3)).toEqual([0.7, 0, null]);
});

it('calculates the area from the length and the mean OHWM width', () => {
  expect(calculateResults({ ohwmWidth1: 8, ohwmWidth3: 12, reachLength: 4356 }).areaAcres).toBe(1);
});

it.each([
  [{ gravelPercent: 60, sandPercent: 30 }, 'The substrate percents total 90%, not 100%.'],
  [
    { flowRegime: 'perennial', instreamCoverScore: NOT_APPLICABLE },
    'Instream cover is marked not applicable, but the stream is not ephemeral.',
  ],
])('warns of %j', (answers, expectedMessage) => {
  expect(listWarnings({ ohwmWidth1: 8, ...answers })).toMatchObject([{ message: expectedMessage }]);
});
