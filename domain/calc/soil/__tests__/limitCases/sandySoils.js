import { buildConcentration, buildLayer, buildMaskedSand, buildMuck, buildSand } from '../buildProfile.js';

/** A synthetic, model-labelled profile for each S indicator, with one variable on its limit (`met`) or just past it. */
export const SANDY_SOIL_CASES = [
  {
    code: 'S1',
    variable: 'mucky thickness',
    met: 2,
    missed: 1.5,
    buildInput: (thickness) => ({
      layers: [buildLayer('mucky_sandy', [0, thickness], '10YR 2/1'), buildSand([thickness, 20], '10YR 5/1')],
    }),
  },
  {
    code: 'S2',
    variable: 'peat thickness',
    met: 1,
    missed: 0.75,
    buildInput: (thickness) => ({
      lrr: 'G',
      layers: [buildLayer('peat', [0, thickness], '10YR 4/3'), buildSand([thickness, 20], '10YR 5/1')],
    }),
  },
  {
    code: 'S3',
    variable: 'peat color',
    met: '10YR 3/2',
    missed: '10YR 3/3',
    buildInput: (color) => ({
      lrr: 'M',
      layers: [buildLayer('mucky_peat', [0, 2], color), buildSand([2, 20], '10YR 5/1')],
    }),
  },
  {
    code: 'S4',
    variable: 'gleyed layer depth',
    met: 6,
    missed: 6.5,
    buildInput: (depth) => ({ layers: [buildSand([0, depth], '10YR 3/2'), buildSand([depth, 20], '10Y 4/1')] }),
  },
  {
    code: 'S5',
    variable: 'concentration percent',
    met: 2,
    missed: 1.5,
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
    met: 6,
    missed: 6.5,
    buildInput: (depth) => ({ layers: [buildSand([0, 20], '10YR 5/3')], observations: { strippedMatrixDepth: depth } }),
  },
  {
    code: 'S7',
    variable: 'color below',
    met: '10YR 5/2',
    missed: '10YR 5/3',
    buildInput: (color) => ({ layers: [buildMaskedSand([0, 4]), buildSand([4, 20], color)] }),
  },
  {
    code: 'S8',
    variable: 'dark percent below',
    met: 5,
    missed: 4,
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
    met: 12,
    missed: 11,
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
    met: 4,
    missed: 4.5,
    buildInput: (depth) => ({
      layers: [buildSand([0, depth], '10YR 5/4'), buildSand([depth, 20], '10YR 5/4', [buildConcentration(2)])],
      observations: { isGreatLakesShore: true },
    }),
  },
  {
    code: 'S12',
    variable: 'muck color',
    met: '10YR 3/2',
    missed: '10YR 3/3',
    buildInput: (color) => ({
      lrr: 'T',
      mlra: '153B',
      layers: [buildMuck([0, 0.5], color), buildSand([0.5, 20], '10YR 5/1')],
      observations: { isBarrierIslandSwale: true },
    }),
  },
];
