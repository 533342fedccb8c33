import { buildConcentration, buildDepletion, buildLayer, buildLoam, buildMuck, buildSand } from '../buildProfile.js';

/** A synthetic, model-labelled profile for each A indicator, with one variable at its limit and just past it. */
export const ALL_SOIL_CASES = [
  {
    code: 'A1',
    variable: 'isHistosol',
    metValue: true,
    notMetValue: false,
    buildInput: (isHistosol) => ({
      layers: [buildMuck([0, 16], '10YR 2/1'), buildLoam([16, 32], '10YR 5/1')],
      observations: { isHistosol },
    }),
  },
  {
    code: 'A2',
    variable: 'organic thickness',
    metValue: 8,
    notMetValue: 7.5,
    buildInput: (thickness) => ({
      layers: [buildMuck([0, thickness], '5YR 3/2'), buildLoam([thickness, 20], '10YR 5/1')],
      observations: { hasAquicConditions: true },
    }),
  },
  {
    code: 'A3',
    variable: 'muck color',
    metValue: '10YR 3/1',
    notMetValue: '7.5YR 3/1',
    buildInput: (color) => ({ layers: [buildMuck([0, 8], color), buildLoam([8, 20], '10YR 5/1')] }),
  },
  {
    code: 'A4',
    variable: 'odor depth',
    metValue: 12,
    notMetValue: 12.5,
    buildInput: (depth) => ({
      layers: [buildLoam([0, 20], '10YR 3/2')],
      observations: { hydrogenSulfideOdorDepth: depth },
    }),
  },
  {
    code: 'A5',
    variable: 'strata depth',
    metValue: 6,
    notMetValue: 6.5,
    buildInput: (depth) => ({
      layers: [buildLoam([0, 20], '10YR 3/2')],
      observations: { stratifiedLayersDepth: depth },
    }),
  },
  {
    code: 'A6',
    variable: 'organic bodies depth',
    metValue: 6,
    notMetValue: 6.5,
    buildInput: (depth) => ({
      lrr: 'T',
      layers: [buildLoam([0, 20], '10YR 3/2')],
      observations: { organicBodiesDepth: depth },
    }),
  },
  {
    code: 'A7',
    variable: 'mucky thickness',
    metValue: 2,
    notMetValue: 1.5,
    buildInput: (thickness) => ({
      lrr: 'T',
      layers: [buildLayer('mucky_sandy', [0, thickness], '10YR 2/1'), buildSand([thickness, 20], '10YR 5/1')],
    }),
  },
  {
    code: 'A8',
    variable: 'muck depth',
    metValue: 6,
    notMetValue: 6.25,
    buildInput: (depth) => ({
      lrr: 'U',
      layers: [
        buildSand([0, depth], '10YR 5/1'),
        buildMuck([depth, 6.5], '10YR 3/1'),
        buildSand([6.5, 20], '10YR 5/1'),
      ],
    }),
  },
  {
    code: 'A9',
    variable: 'muck thickness',
    metValue: 0.5,
    notMetValue: 0.4,
    buildInput: (thickness) => ({
      lrr: 'T',
      layers: [buildMuck([0, thickness], '10YR 3/1'), buildLoam([thickness, 20], '10YR 5/1')],
    }),
  },
  {
    code: 'A10',
    variable: 'muck thickness',
    metValue: 0.75,
    notMetValue: 0.7,
    buildInput: (thickness) => ({
      lrr: 'M',
      layers: [buildMuck([0, thickness], '10YR 3/1'), buildLoam([thickness, 20], '10YR 5/1')],
    }),
  },
  {
    code: 'A11',
    variable: 'depleted layer depth',
    metValue: 12,
    notMetValue: 12.5,
    buildInput: (depth) => ({
      layers: [buildLoam([0, depth], '10YR 3/2'), buildLoam([depth, 20], '10YR 5/1', [buildConcentration(2)])],
    }),
  },
  {
    code: 'A12',
    variable: 'surface color',
    metValue: '2.5Y 2.5/1',
    notMetValue: '2.5Y 3/1',
    buildInput: (color) => ({
      layers: [
        buildLoam([0, 12], color),
        buildLoam([12, 18], '10YR 3/1'),
        buildLoam([18, 24], '10YR 5/1', [buildConcentration(2)]),
      ],
    }),
  },
  {
    code: 'A13',
    variable: 'gleyed percent',
    metValue: 51,
    notMetValue: 50,
    buildInput: (percent) => ({
      lrr: 'W',
      layers: [buildLoam([0, 20], { 'N 5/': percent, '2.5Y 4/2': 100 - percent })],
      observations: { hasRedderSubstratum: true },
    }),
  },
  {
    code: 'A14',
    variable: 'pore lining percent',
    metValue: 10,
    notMetValue: 9,
    buildInput: (percent) => ({
      lrr: 'W',
      layers: [buildLoam([0, 20], '5Y 4/3', [buildConcentration(percent, '7.5YR 4/4', 'pore_lining')])],
    }),
  },
  {
    code: 'A15',
    variable: 'gleyed pore percent',
    metValue: 10,
    notMetValue: 9,
    buildInput: (percent) => ({
      lrr: 'W',
      layers: [buildLoam([0, 20], '5Y 4/2', [buildDepletion(percent, '5GY 5/1', 'pore_lining')])],
    }),
  },
  {
    code: 'A16',
    variable: 'matrix color',
    metValue: '10YR 4/3',
    notMetValue: '10YR 4/3+',
    buildInput: (color) => ({
      lrr: 'T',
      mlra: '150A',
      layers: [buildLoam([0, 4], color, [buildConcentration(2)]), buildLoam([4, 20], '10YR 5/4')],
    }),
  },
  {
    code: 'A17',
    variable: 'spodic bottom depth',
    metValue: 7,
    notMetValue: 6.5,
    buildInput: (bottom) => ({
      lrr: 'R',
      mlra: '144A',
      layers: [
        buildSand([0, 2], '10YR 3/2', [], { horizon: 'A' }),
        buildSand([2, 4], '10YR 4/2'),
        buildSand([4, bottom], '7.5YR 3/3', [], { horizon: 'Bhs' }),
        buildSand([bottom, 20], '10YR 5/4'),
      ],
    }),
  },
  {
    code: 'A18',
    variable: 'iron monosulfide depth',
    metValue: 10,
    notMetValue: 10.5,
    buildInput: (depth) => ({
      layers: [buildLoam([0, 20], '10YR 5/4')],
      observations: { ironMonosulfideDepth: depth },
    }),
  },
];
