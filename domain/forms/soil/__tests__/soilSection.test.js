import { buildConcentration, buildDepletion, buildLoam, buildMuck } from '../../../calc/soil/__tests__/buildProfile.js';
import { describeSoilLayer, evaluateSoilBoxes, listSoilWarnings, validateSoilAnswers } from '../index.js';

const BOXES = [
  { id: 'soilF3', code: 'F3', label: 'Depleted Matrix (F3)', appliesTo: null },
  { id: 'soilA4', code: 'A4', label: 'Hydrogen Sulfide (A4)', appliesTo: null },
  { id: 'soilA10', code: 'A10', label: '2 cm Muck (A10)', appliesTo: null },
  { id: 'problematicA10', code: 'A10', label: '2 cm Muck (A10)', appliesTo: { lrr: ['K', 'L'] }, isProblematic: true },
  { id: 'problematicOther', code: null, label: 'Other', appliesTo: null, isProblematic: true },
];

const topsoil = buildLoam([0, 5], '10YR 3/2');
const brownSubsoil = buildLoam([5, 20], '10YR 5/4');
const depletedSubsoil = buildLoam([5, 20], '10YR 5/2', [buildConcentration(10)]);

function buildAnswers(layers, otherAnswers = {}) {
  const rows = layers.map((layer, sortIndex) => [`layer:${sortIndex}`, { ...layer, sortIndex }]);
  return { lrr: 'K', ...Object.fromEntries(rows), ...otherAnswers };
}

describe('validateSoilAnswers', () => {
  it('accepts a complete profile', () => {
    expect(validateSoilAnswers(buildAnswers([topsoil, depletedSubsoil]))).toEqual([]);
  });

  it.each([
    [{ topDepth: 4 }, 'Depths must increase down the profile. The layer above ends at 5 in.'],
    [{ bottomDepth: 5 }, 'Depths must increase down the profile. Enter a bottom deeper than 5 in.'],
    [{ bottomDepth: null }, 'Enter the bottom depth.'],
    [{ bottomDepth: '12-14' }, 'Bottom depth: Enter one number, not a range.'],
    [{ topDepth: -2 }, 'Top depth: Enter a depth from 0 to 120 in, measured from the actual surface.'],
    [{ matrixColors: [] }, 'Choose the matrix color.'],
    [{ matrixColors: [{ color: '10YR 5' }] }, 'Matrix: Enter one hue, value and chroma, such as 10YR 3/2 or N 2.5/.'],
    [{ redoxFeatures: [buildConcentration(101)] }, 'Redox feature: Enter a percent from 0 to 100.'],
  ])('reports %j at its layer', (change, message) => {
    const answers = buildAnswers([topsoil, { ...brownSubsoil, ...change }]);

    expect(validateSoilAnswers(answers)).toEqual([{ fieldId: 'layer:1', message }]);
  });

  it('reports an observed depth that is not a number', () => {
    expect(validateSoilAnswers({ bedrockDepth: 'deep' })).toEqual([
      { fieldId: 'soilIndicators', message: 'Bedrock: Enter a number, such as 12.5.' },
    ]);
  });
});

describe('listSoilWarnings', () => {
  it('has none for a supported, checked indicator', () => {
    expect(listSoilWarnings(buildAnswers([topsoil, depletedSubsoil], { soilF3: true }), BOXES)).toEqual([]);
  });

  it.each([
    ['layer:1', 'No layer describes 5 to 7 in.', { topDepth: 7 }],
    [
      'layer:1',
      'Matrix and redox percents total 90%, not 100%.',
      { matrixColors: [{ color: '10YR 5/4', percent: 90 }] },
    ],
    ['layer:1', 'A redox feature has no type or location.', { redoxFeatures: [{ color: '5YR 4/6', percent: 5 }] }],
    [
      'layer:1',
      '5YR 5/8 is brighter than the matrix but is recorded as a depletion.',
      { redoxFeatures: [buildDepletion(5, '5YR 5/8')] },
    ],
    ['layer:1', 'This layer has no texture.', { textureClass: null }],
    [
      'soilProfile',
      'The pit ends at 14 in with no indicator met. Dig to 20 in, or record the restrictive layer.',
      { bottomDepth: 14 },
    ],
    ['soilF3', 'The profile supports Depleted Matrix (F3), which is not checked.', depletedSubsoil],
  ])('warns at %s: %s', (fieldId, message, change) => {
    const answers = buildAnswers([topsoil, { ...brownSubsoil, ...change }]);

    expect(listSoilWarnings(answers, BOXES)).toEqual([{ fieldId, message }]);
  });

  it.each([
    ['soilF3', 'The profile does not support Depleted Matrix (F3).'],
    ['soilA4', 'The profile does not yet show Hydrogen Sulfide (A4).'],
    ['soilA10', '2 cm Muck (A10) does not apply here.'],
  ])('warns when %s is checked on an upland profile', (fieldId, expected) => {
    const answers = buildAnswers([topsoil, brownSubsoil], { [fieldId]: true });

    expect(listSoilWarnings(answers, BOXES)).toEqual([{ fieldId, message: expect.stringContaining(expected) }]);
  });

  it('warns of an unchecked indicator that one answer would decide', () => {
    const answers = buildAnswers([topsoil, buildLoam([5, 20], '10YR 6/1')]);

    expect(listSoilWarnings(answers, BOXES)).toEqual([
      {
        fieldId: 'soilF3',
        message: 'Depleted Matrix (F3) is not ruled out. 5–20 in is 10YR 6/1. Is it an A, E or calcic horizon?',
      },
    ]);
  });

  it('warns when a 20 in pit ends in black soil that could meet A12', () => {
    const boxes = [{ id: 'soilA12', code: 'A12', label: 'Thick Dark Surface (A12)', appliesTo: null }];

    expect(listSoilWarnings(buildAnswers([buildLoam([0, 20], '10YR 2/1')]), boxes)).toEqual([
      { fieldId: 'soilA12', message: expect.stringContaining('Dig deeper') },
    ]);
  });

  it('accepts a shallow pit that ends at a restrictive layer', () => {
    expect(listSoilWarnings(buildAnswers([topsoil], { restrictiveLayerDepth: 5 }), BOXES)).toEqual([]);
  });
});

describe('evaluateSoilBoxes', () => {
  const muckLayers = [buildMuck([0, 5], '10YR 2/1'), brownSubsoil];

  it.each([
    ['K', 'problematicA10', 'met'],
    ['K', 'soilA10', 'not_applicable'],
    ['M', 'problematicA10', 'not_applicable'],
    ['M', 'soilA10', 'met'],
    ['M', 'problematicOther', null],
  ])('in LRR %s gives box %s the status %s', (lrr, boxId, expected) => {
    const boxes = evaluateSoilBoxes(buildAnswers(muckLayers, { lrr }), BOXES);

    expect(boxes.find((box) => box.id === boxId).status).toBe(expected);
  });

  it('does not ask for a deeper pit when the restrictive layer is bedrock', () => {
    const answers = buildAnswers([topsoil], { restrictiveLayerType: 'Bedrock', restrictiveLayerDepth: 5 });

    expect(evaluateSoilBoxes(answers, BOXES)[0]).toMatchObject({ id: 'soilF3', status: 'not_met' });
  });
});

describe('describeSoilLayer', () => {
  it('gives clean notation and the remaining matrix percent', () => {
    const row = buildLoam([5, 18], '10yr5/2', [buildConcentration(10)], { textureText: 'clay loam' });

    expect(describeSoilLayer(row)).toBe('5–18 in; 10YR 5/2 90%; redox 7.5YR 5/8 · 10% · C, M; clay loam');
  });

  it('describes an empty row', () => {
    expect(describeSoilLayer({})).toBe('?–? in');
  });
});
