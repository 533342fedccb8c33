import { buildConcentration, buildLayer, buildMaskedSand, buildMuck, buildSand } from '../buildProfile.js';

/** A synthetic, model-labelled profile for each S indicator, with one variable at its limit and just past it. */
export const SANDY_SOIL_CASES = [
  {
    code: 'S1',
    variable: 'mucky thickness',
    metValue: 2,
    notMetValue: 1.5,
    buildInput: (thickness) => ({
      layers: [buildLayer('mucky_sandy', [0, thickness], '10YR 2/1'), buildSand([thickness, 20], '10YR 5/1')],
    }),
  },
  {
    code: 'S2',
    variable: 'peat thickness',
    metValue: 1,
    notMetValue: 0.75,
    buildInput: (thickness) => ({
      lrr: 'G',
      layers: [buildLayer('peat', [0, thickness], '10YR 4/3'), buildSand([thickness, 20], '10YR 5/1')],
    }),
  },
  {
    code: 'S3',
    variable: 'peat color',
    metValue: '10YR 3/2',
    notMetValue: '10YR 3/3',
    buildInput: (color) => ({
      lrr: 'M',
      layers: [buildLayer('mucky_peat', [0, 2], color), buildSand([2, 20], '10YR 5/1')],
    }),
  },
  {
    code: 'S4',
    variable: 'gleyed layer depth',
    metValue: 6,
    notMetValue: 6.5,
    buildInput: (depth) => ({ layers: [buildSand([0, depth], '10YR 3/2'), buildSand([depth, 20], '10Y 4/1')] }),
  },
  {
    code: 'S5',
    variable: 'concentration percent',
    metValue: 2,
    notMetValue: 1.5,
    buildInput: (percent) => ({
      layers: [
        buildSand([0, 6], '10YR 3/2'),
        buildSand([6, 10], '10YR 5/2', [buildConcentration(percent)]),
        buildSand([10, 20], '10YR 5/4'),
      ],
    }),
  },
  {
    code: 'S6',
    variable: 'stripped zone depth',
    metValue: 6,
    notMetValue: 6.5,
    buildInput: (depth) => ({ layers: [buildSand([0, 20], '10YR 5/3')], observations: { strippedMatrixDepth: depth } }),
  },
  {
    code: 'S7',
    variable: 'color below',
    metValue: '10YR 5/2',
    notMetValue: '10YR 5/3',
    buildInput: (color) => ({ layers: [buildMaskedSand([0, 4]), buildSand([4, 20], color)] }),
  },
  {
    code: 'S8',
    variable: 'dark percent below',
    metValue: 5,
    notMetValue: 4,
    buildInput: (percent) => ({
      lrr: 'T',
      layers: [
        buildMaskedSand([0, 2]),
        buildSand([2, 20], { '10YR 6/1': 100 - percent, '10YR 3/1': percent }, [], { horizon: 'E' }),
      ],
    }),
  },
  {
    code: 'S9',
    variable: 'dark gray bottom depth',
    metValue: 12,
    notMetValue: 11,
    buildInput: (bottom) => ({
      lrr: 'T',
      layers: [
        buildMaskedSand([0, 2]),
        buildSand([2, bottom], '10YR 4/1', [], { horizon: 'E' }),
        buildSand([bottom, 20], '10YR 6/2', [], { horizon: 'C' }),
      ],
    }),
  },
  {
    code: 'S11',
    variable: 'redox depth',
    metValue: 4,
    notMetValue: 4.5,
    buildInput: (depth) => ({
      layers: [buildSand([0, depth], '10YR 5/4'), buildSand([depth, 20], '10YR 5/4', [buildConcentration(2)])],
      observations: { isGreatLakesShore: true },
    }),
  },
  {
    code: 'S12',
    variable: 'muck color',
    metValue: '10YR 3/2',
    notMetValue: '10YR 3/3',
    buildInput: (color) => ({
      lrr: 'T',
      mlra: '153B',
      layers: [buildMuck([0, 0.5], color), buildSand([0.5, 20], '10YR 5/1')],
      observations: { isBarrierIslandSwale: true },
    }),
  },
];
