import { createPlantAnswers } from '../../../../dev/sampleAnswers.js';
import { createNewJerseyAnswers } from '../../../../dev/sampleFormAnswers.js';
import { getTemplate } from '../../registry.js';

const { calculateResults } = getTemplate('wetland_state/NJ-AGCP/1');
const getVerdict = (factor, answers) => calculateResults(answers).verdicts[factor].value;

function createHerbs(...statuses) {
  return createPlantAnswers(statuses.map((status, index) => ['herb', `Plant ${index}`, '', status, 40]));
}

describe('vegetation', () => {
  it('fails at exactly 50%, even when cover would give a passing prevalence index', () => {
    expect(getVerdict('vegetation', createHerbs('OBL', 'FACU'))).toBe(false);
  });

  it('is undecided when an unrated dominant could pass the dominance test', () => {
    expect(getVerdict('vegetation', createHerbs('OBL', null))).toBeNull();
  });

  it.each([
    [2.99, true],
    [3, false],
  ])('with a point-intercept index of %d is %s', (frequencyIndex, expectedValue) => {
    expect(getVerdict('vegetation', { ...createHerbs('OBL', 'FACU'), frequencyIndex })).toBe(expectedValue);
  });
});

describe('soil', () => {
  const MOTTLES = [{ color: '7.5YR 4/6', percent: 5, type: 'concentration' }];

  function createProfile(color, subsoilFields) {
    const layer = { textureClass: 'loamy_clayey', matrixColors: [{ color: '10YR 2/1' }] };
    return {
      aHorizonBottomDepth: 6,
      'layer:1': { ...layer, sortIndex: 0, topDepth: 0, bottomDepth: 6 },
      'layer:2': { ...layer, sortIndex: 1, topDepth: 6, bottomDepth: 18, matrixColors: [{ color }], ...subsoilFields },
    };
  }

  it.each([
    ['chroma 2 with mottles', true, createProfile('10YR 5/2', { redoxFeatures: MOTTLES })],
    ['chroma 2 without mottles', false, createProfile('10YR 5/2')],
    ['chroma 1 without mottles', true, createProfile('10YR 5/1')],
    ['chroma 3 with mottles', false, createProfile('10YR 5/3', { redoxFeatures: MOTTLES })],
    ['gray sand', null, createProfile('10YR 6/1', { textureClass: 'sandy' })],
  ])('with %s below the A horizon is %s', (_description, expectedValue, answers) => {
    expect(getVerdict('soil', answers)).toBe(expectedValue);
  });

  it('is hydric as a Histosol, whatever its color', () => {
    expect(getVerdict('soil', { ...createProfile('10YR 5/4'), isHistosol: true })).toBe(true);
  });

  it.each([
    ['only OBL dominants', true, createHerbs('OBL', 'OBL')],
    ['OBL and FACW dominants', null, createHerbs('OBL', 'FACW')],
    ['those and an abrupt boundary', true, { ...createHerbs('OBL', 'FACW'), hasAbruptBoundary: true }],
  ])('with no pit and %s is %s', (_description, expectedValue, answers) => {
    expect(getVerdict('soil', answers)).toBe(expectedValue);
  });
});

describe('hydrology', () => {
  it.each([
    [{}, false],
    [{ saturationPresent: true }, null],
    [{ saturationPresent: true, isWetForAWeek: true }, true],
    [{ isDrainedForFarming: true, isHistosol: true }, true],
    [{ isDrainedForFarming: true, soilOverride: false }, false],
  ])('of a dry surface with %j is %s', (answers, expectedValue) => {
    expect(getVerdict('hydrology', { surfaceWaterPresent: false, saturationPresent: false, ...answers })).toBe(
      expectedValue,
    );
  });
});

it('needs all three criteria for a wetland', () => {
  expect(calculateResults({ ...createNewJerseyAnswers(), isWetForAWeek: false }).outcome.label).toBe('Upland');
});
