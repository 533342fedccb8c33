import { buildConcentration, buildLoam, buildMuck, buildSand, evaluateIndicator } from './buildProfile.js';

describe('6 in of chroma 4 above an exempt indicator', () => {
  it.each([
    ['A16', '150A', buildLoam([6, 20], '10YR 5/3', [buildConcentration(2)]), {}],
    ['A18', '150A', buildLoam([6, 20], '10YR 5/3'), { ironMonosulfideDepth: 8 }],
    ['S6', '150A', buildSand([6, 20], '10YR 5/3'), { strippedMatrixDepth: 6 }],
    [
      'F12',
      '150A',
      buildLoam([6, 20], '10YR 5/2', [buildConcentration(2, '10YR 2/1')]),
      { isFloodPlain: true, hasDiffuseMasses: true },
    ],
    ['F19', '148', buildLoam([6, 20], '10YR 5/3', [buildConcentration(20)]), { isFloodPlain: true }],
    ['F20', '149A', buildLoam([6, 20], '10YR 5/4', [buildConcentration(10)]), { isNearEstuary: true }],
    ['F21', '148', buildLoam([6, 20], '5YR 4/4', [buildConcentration(10)]), { isRedParentMaterial: true }],
  ])('does not rule out %s', (code, mlra, layer, observations) => {
    const layers = [buildLoam([0, 6], '10YR 4/4'), layer];

    expect(evaluateIndicator(code, { lrr: null, mlra, layers, observations }).status).toBe('met');
  });
});

describe('A1, when the user classifies the soil as a Histosol', () => {
  const buildMuckOverLoam = (muckBottom, pitDepth) => [
    buildMuck([0, muckBottom], '10YR 2/1'),
    buildLoam([muckBottom, pitDepth], '10YR 4/1'),
  ];

  it.each([
    ['met with 16 in of muck', buildMuckOverLoam(16, 32), null, 'met'],
    ['met with thin muck and 2 in of loam on rock', buildMuckOverLoam(8, 10), 10, 'met'],
    ['met when the soil below the pit can complete 16 in', buildMuckOverLoam(12, 20), null, 'met'],
    ['not met with 18 in of loam in the upper 32 in', buildMuckOverLoam(2, 20), null, 'not_met'],
    ['not met with 12 in of loam between the muck and the rock', buildMuckOverLoam(2, 14), 14, 'not_met'],
    [
      'not met with muck under 20 in of loam',
      [buildLoam([0, 20], '10YR 4/1'), buildMuck([20, 30], '10YR 2/1')],
      null,
      'not_met',
    ],
  ])('is %s', (_description, layers, bedrockDepth, expected) => {
    expect(evaluateIndicator('A1', { layers, observations: { isHistosol: true, bedrockDepth } }).status).toBe(expected);
  });
});

describe('F22 in MLRA 152A', () => {
  const input = {
    lrr: 'T',
    mlra: '152A',
    layers: [buildLoam([0, 8], '10YR 2/1')],
    observations: { bedrockDepth: 8, isFrequentlyInundated: true },
  };

  it.each([
    ['FL', 'met'],
    ['MS', 'not_applicable'],
  ])('in %s is %s', (state, expected) => {
    expect(evaluateIndicator('F22', { ...input, state }).status).toBe(expected);
  });

  it('asks for a missing state', () => {
    expect(evaluateIndicator('F22', input).request).toContain('Enter the state');
  });
});
