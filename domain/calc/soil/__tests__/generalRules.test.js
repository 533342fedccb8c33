import { evaluateSoilIndicators } from '../index.js';
import {
  buildConcentration,
  buildLayer,
  buildLoam,
  buildMaskedSand,
  buildMuck,
  buildSand,
  evaluateIndicator,
} from './buildProfile.js';

const buildDepletedLoam = (depths) => buildLoam(depths, '10YR 5/2', [buildConcentration(10)]);

describe('depths', () => {
  const muckOverDepletedLoam = [
    buildMuck([0, 3], '10YR 2/1'),
    buildLoam([3, 13], '10YR 3/2'),
    buildDepletedLoam([13, 20]),
  ];

  it('measures from the mineral surface in LRR R, and says so', () => {
    expect(evaluateIndicator('F3', { lrr: 'R', layers: muckOverDepletedLoam })).toEqual({
      code: 'F3',
      status: 'met',
      reason: 'Depleted from 13 to 20 in. Needs 6 in, starting within 10 in of the mineral surface (3 in).',
    });
  });

  it('measures from the top of the muck in LRR K', () => {
    expect(evaluateIndicator('F3', { lrr: 'K', layers: muckOverDepletedLoam }).status).toBe('not_met');
  });

  it('asks for the LRR when it decides where depths start', () => {
    const result = evaluateIndicator('F3', { lrr: null, state: 'NY', layers: muckOverDepletedLoam });

    expect(result).toMatchObject({ status: 'undetermined', reason: expect.stringContaining('Enter the LRR') });
  });

  it('skips surface peat', () => {
    const layers = [buildLayer('peat', [0, 3], '10YR 2/1'), ...muckOverDepletedLoam.slice(1)];

    expect(evaluateIndicator('F3', { layers }).status).toBe('met');
  });

  it.each([
    [25, 'met'],
    [25.4, 'not_met'],
  ])('compares a start of %d cm with the printed 25 cm, not with 10 in', (depth, expected) => {
    const layers = [buildLoam([0, depth], '10YR 3/2'), buildDepletedLoam([depth, 50])];

    expect(evaluateIndicator('F3', { depthUnit: 'cm', layers }).status).toBe(expected);
  });

  it('takes 0.1 to 4.1 in as 4 in despite floating-point error', () => {
    const layers = [
      buildLoam([0, 0.1], '10YR 3/1'),
      buildLoam([0.1, 4.1], '10YR 3/1', [buildConcentration(2)]),
      buildLoam([4.1, 20], '10YR 5/4'),
    ];

    expect(evaluateIndicator('F6', { layers }).status).toBe('met');
  });

  it.each([
    [5.5, 'met'],
    [6, 'not_met'],
  ])('rates a depleted matrix under %d in of chroma 3 as %s', (thickness, expected) => {
    const layers = [buildLoam([0, thickness], '10YR 4/3'), buildDepletedLoam([thickness, 20])];

    expect(evaluateIndicator('F3', { layers }).status).toBe(expected);
  });
});

describe('colors and features', () => {
  it.each([
    ['does not round chroma', '10YR 5/2+', [buildConcentration(10)], 'not_met'],
    ['rounds value to the nearest chip', '10YR 3.7/2', [buildConcentration(10)], 'met'],
    [
      'sums the concentrations of a layer',
      '10YR 4/2',
      [buildConcentration(1), buildConcentration(1, '5YR 4/6')],
      'met',
    ],
    ['ignores faint concentrations', '10YR 4/2', [buildConcentration(10, '10YR 4/3')], 'not_met'],
    ['ignores a reduced matrix', '10YR 4/2', [{ ...buildConcentration(10), type: 'reduced_matrix' }], 'not_met'],
    ['subtracts features from a blank matrix percent', '10YR 4/2', [buildConcentration(45)], 'not_met'],
    [
      'sums the depleted matrix colors',
      { '10YR 4/2': 30, '10YR 5/1': 30, '10YR 5/3': 35 },
      [buildConcentration(5)],
      'met',
    ],
  ])('%s', (_description, matrix, features, expected) => {
    expect(evaluateIndicator('F3', { layers: [buildLoam([0, 20], matrix, features)] }).status).toBe(expected);
  });

  it.each([
    ['Btg', 'met'],
    ['Eg', 'not_met'],
    ['2Bk', 'not_met'],
    ['BK', 'not_met'],
    ['Calcic', 'undetermined'],
    [null, 'undetermined'],
  ])('rates 10YR 6/1 without concentrations in horizon %s as %s', (horizon, expected) => {
    expect(evaluateIndicator('F3', { layers: [buildLoam([0, 20], '10YR 6/1', [], { horizon })] }).status).toBe(
      expected,
    );
  });

  it('classifies sandy loam as loamy', () => {
    const layers = [{ ...buildDepletedLoam([0, 20]), textureClass: null, textureText: 'Sandy loam' }];

    expect(evaluateIndicator('S5', { layers }).status).toBe('not_met');
  });
});

describe('variants', () => {
  it.each([
    ['F3', '2 in that start within 4 in', { layers: [buildLoam([0, 4], '10YR 3/2'), buildDepletedLoam([4, 6])] }],
    [
      'A11',
      '2 in of fragmental material',
      { layers: [buildLoam([0, 9], '10YR 3/2'), { ...buildDepletedLoam([9, 11]), isFragmental: true }] },
    ],
    [
      'A11',
      'masked sand that starts at exactly 6 in',
      { layers: [buildSand([0, 6], '10YR 4/2'), buildMaskedSand([6, 9]), buildDepletedLoam([9, 20])] },
    ],
    [
      'A17',
      'spodic material as dark as the surface',
      {
        lrr: 'R',
        mlra: '145',
        layers: [buildSand([0, 3], '10YR 2/1'), buildSand([3, 20], '5YR 3/2', [], { isSpodic: true })],
      },
    ],
    [
      'S7',
      'dark sand that is its own layer below',
      { layers: [buildMaskedSand([0, 5]), buildSand([5, 20], '10YR 5/4')] },
    ],
    [
      'S9',
      'a spodic horizon above 12 in',
      {
        lrr: 'T',
        layers: [
          buildMaskedSand([0, 2]),
          buildSand([2, 7], '10YR 4/1'),
          buildSand([7, 20], '5YR 3/3', [], { horizon: 'Bh' }),
        ],
      },
    ],
    [
      'F12',
      'a thin mineral surface layer',
      {
        lrr: 'O',
        layers: [buildLoam([0, 1], '10YR 5/2', [buildConcentration(2, '10YR 2/1')]), buildLoam([1, 20], '10YR 5/4')],
        observations: { isFloodPlain: true, hasDiffuseMasses: true },
      },
    ],
    [
      'F22',
      'bedrock at 10 in',
      {
        lrr: 'U',
        mlra: '154',
        layers: [buildLoam([0, 6], '10YR 2/1'), buildLoam([6, 10], '10YR 4/2')],
        observations: { bedrockDepth: 10, isFrequentlyInundated: true },
      },
    ],
  ])('meets %s with %s', (code, _description, input) => {
    expect(evaluateIndicator(code, input)).toMatchObject({ status: 'met' });
  });

  it.each([
    [
      'A11',
      'dark loam that starts at exactly 6 in',
      { layers: [buildLoam([0, 6], '10YR 4/2'), buildLoam([6, 9], '10YR 3/1'), buildDepletedLoam([9, 20])] },
    ],
    ['A11', 'a depleted matrix at the surface', { layers: [buildDepletedLoam([0, 20])] }],
    [
      'A2',
      'organic soil thicker than 24 in',
      { layers: [buildMuck([0, 4], '10YR 2/1'), buildMuck([4, 26], '10YR 2/1'), buildDepletedLoam([26, 40])] },
    ],
    [
      'A4',
      'an odor under 6 in of chroma 3',
      { layers: [buildLoam([0, 20], '10YR 4/3')], observations: { hydrogenSulfideOdorDepth: 8 } },
    ],
  ])('does not meet %s with %s', (code, _description, input) => {
    expect(evaluateIndicator(code, input)).toMatchObject({ status: 'not_met' });
  });
});

describe('areas', () => {
  const blackMuck = [buildMuck([0, 2], '10YR 2/1'), buildLoam([2, 20], '10YR 4/3')];
  const muckyLoam = [buildLayer('mucky_loamy_clayey', [0, 20], '10YR 2/1')];

  it('does not apply an indicator that is only for testing', () => {
    expect(evaluateIndicator('A10', { lrr: 'K', layers: blackMuck })).toEqual({
      code: 'A10',
      status: 'not_applicable',
      reason: 'Approved in LRR M, N. Only for testing in LRR K.',
    });
  });

  it('evaluates such an indicator when it is in additionalCodes', () => {
    const results = evaluateSoilIndicators({ lrr: 'K', layers: blackMuck }, { additionalCodes: ['A10'] });

    expect(results).toContainEqual(expect.objectContaining({ code: 'A10', status: 'met' }));
  });

  it.each([
    ['F1', 'A', '1', 'not_applicable'],
    ['F1', 'B', '10', 'met'],
    ['F1', 'W1', null, 'not_applicable'],
    ['F1', null, null, 'undetermined'],
    ['A7', 'lrr p', 'MLRA 136', 'not_applicable'],
    ['A7', 'P', '133a', 'met'],
  ])('rates %s in LRR %s and MLRA %s as %s', (code, lrr, mlra, expected) => {
    expect(evaluateIndicator(code, { lrr, mlra, layers: muckyLoam }).status).toBe(expected);
  });

  it('asks for the MLRA when the profile fits an indicator of one MLRA', () => {
    const result = evaluateIndicator('F11', { lrr: 'T', layers: [buildLoam([0, 20], '10YR 4/1')] });

    expect(result).toMatchObject({ status: 'undetermined', reason: expect.stringContaining('Enter the MLRA') });
  });
});
