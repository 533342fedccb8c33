import {
  buildConcentration,
  buildDepletion,
  buildLayer,
  buildLoam,
  buildMaskedSand,
  buildMuck,
  buildSand,
} from './buildProfile.js';

/** A synthetic, model-labelled profile for each indicator, with one variable on its limit (`met`) or just past it. */
export const LIMIT_CASES = [
  {
    code: 'A1',
    variable: 'isHistosol',
    met: true,
    missed: false,
    buildInput: (isHistosol) => ({
      layers: [buildMuck([0, 16], '10YR 2/1'), buildLoam([16, 32], '10YR 5/1')],
      observations: { isHistosol },
    }),
  },
  {
    code: 'A2',
    variable: 'organic thickness',
    met: 8,
    missed: 7.5,
    buildInput: (thickness) => ({
      layers: [buildMuck([0, thickness], '5YR 3/2'), buildLoam([thickness, 20], '10YR 5/1')],
      observations: { hasAquicConditions: true },
    }),
  },
  {
    code: 'A3',
    variable: 'muck color',
    met: '10YR 3/1',
    missed: '7.5YR 3/1',
    buildInput: (color) => ({ layers: [buildMuck([0, 8], color), buildLoam([8, 20], '10YR 5/1')] }),
  },
  {
    code: 'A4',
    variable: 'odor depth',
    met: 12,
    missed: 12.5,
    buildInput: (depth) => ({
      layers: [buildLoam([0, 20], '10YR 3/2')],
      observations: { hydrogenSulfideOdorDepth: depth },
    }),
  },
  {
    code: 'A5',
    variable: 'strata depth',
    met: 6,
    missed: 6.5,
    buildInput: (depth) => ({
      layers: [buildLoam([0, 20], '10YR 3/2')],
      observations: { stratifiedLayersDepth: depth },
    }),
  },
  {
    code: 'A6',
    variable: 'organic bodies depth',
    met: 6,
    missed: 6.5,
    buildInput: (depth) => ({
      lrr: 'T',
      layers: [buildLoam([0, 20], '10YR 3/2')],
      observations: { organicBodiesDepth: depth },
    }),
  },
  {
    code: 'A7',
    variable: 'mucky thickness',
    met: 2,
    missed: 1.5,
    buildInput: (thickness) => ({
      lrr: 'T',
      layers: [buildLayer('mucky_sandy', [0, thickness], '10YR 2/1'), buildSand([thickness, 20], '10YR 5/1')],
    }),
  },
  {
    code: 'A8',
    variable: 'muck depth',
    met: 6,
    missed: 6.25,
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
    met: 0.5,
    missed: 0.4,
    buildInput: (thickness) => ({
      lrr: 'T',
      layers: [buildMuck([0, thickness], '10YR 3/1'), buildLoam([thickness, 20], '10YR 5/1')],
    }),
  },
  {
    code: 'A10',
    variable: 'muck thickness',
    met: 0.75,
    missed: 0.7,
    buildInput: (thickness) => ({
      lrr: 'M',
      layers: [buildMuck([0, thickness], '10YR 3/1'), buildLoam([thickness, 20], '10YR 5/1')],
    }),
  },
  {
    code: 'A11',
    variable: 'depleted layer depth',
    met: 12,
    missed: 12.5,
    buildInput: (depth) => ({
      layers: [buildLoam([0, depth], '10YR 3/2'), buildLoam([depth, 20], '10YR 5/1', [buildConcentration(2)])],
    }),
  },
  {
    code: 'A12',
    variable: 'surface color',
    met: '2.5Y 2.5/1',
    missed: '2.5Y 3/1',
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
    met: 51,
    missed: 50,
    buildInput: (percent) => ({
      lrr: 'W',
      layers: [buildLoam([0, 20], { 'N 5/': percent, '2.5Y 4/2': 100 - percent })],
      observations: { hasRedderSubstratum: true },
    }),
  },
  {
    code: 'A14',
    variable: 'pore lining percent',
    met: 10,
    missed: 9,
    buildInput: (percent) => ({
      lrr: 'W',
      layers: [buildLoam([0, 20], '5Y 4/3', [buildConcentration(percent, '7.5YR 4/4', 'pore_lining')])],
    }),
  },
  {
    code: 'A15',
    variable: 'gleyed pore percent',
    met: 10,
    missed: 9,
    buildInput: (percent) => ({
      lrr: 'W',
      layers: [buildLoam([0, 20], '5Y 4/2', [buildDepletion(percent, '5GY 5/1', 'pore_lining')])],
    }),
  },
  {
    code: 'A16',
    variable: 'matrix color',
    met: '10YR 4/3',
    missed: '10YR 4/3+',
    buildInput: (color) => ({
      lrr: 'T',
      mlra: '150A',
      layers: [buildLoam([0, 4], color, [buildConcentration(2)]), buildLoam([4, 20], '10YR 5/4')],
    }),
  },
  {
    code: 'A17',
    variable: 'spodic bottom depth',
    met: 7,
    missed: 6.5,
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
    met: 10,
    missed: 10.5,
    buildInput: (depth) => ({
      layers: [buildLoam([0, 20], '10YR 5/4')],
      observations: { ironMonosulfideDepth: depth },
    }),
  },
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
  {
    code: 'F1',
    variable: 'mucky thickness',
    met: 4,
    missed: 3.5,
    buildInput: (thickness) => ({
      layers: [buildLayer('mucky_loamy_clayey', [0, thickness], '10YR 2/1'), buildLoam([thickness, 20], '10YR 4/3')],
    }),
  },
  {
    code: 'F2',
    variable: 'gleyed percent',
    met: 60,
    missed: 59,
    buildInput: (percent) => ({
      layers: [buildLoam([0, 12], '10YR 3/2'), buildLoam([12, 20], { '5G 4/2': percent, '5Y 5/3': 100 - percent })],
    }),
  },
  {
    code: 'F3',
    variable: 'depleted layer depth',
    met: 10,
    missed: 10.5,
    buildInput: (depth) => ({
      layers: [buildLoam([0, depth], '10YR 3/2'), buildLoam([depth, 20], '10YR 4/2', [buildConcentration(2)])],
    }),
  },
  {
    code: 'F6',
    variable: 'concentration percent',
    met: 5,
    missed: 4,
    buildInput: (percent) => ({
      layers: [
        buildLoam([0, 8], '10YR 3/2'),
        buildLoam([8, 12], '10YR 3/2', [buildConcentration(percent)]),
        buildLoam([12, 20], '10YR 5/4'),
      ],
    }),
  },
  {
    code: 'F7',
    variable: 'depletion percent',
    met: 10,
    missed: 9,
    buildInput: (percent) => ({
      layers: [buildLoam([0, 4], '10YR 3/1', [buildDepletion(percent, '10YR 5/2')]), buildLoam([4, 20], '10YR 5/4')],
    }),
  },
  {
    code: 'F8',
    variable: 'concentration percent',
    met: 5,
    missed: 4,
    buildInput: (percent) => ({
      layers: [
        buildLoam([0, 4], '10YR 4/4'),
        buildLoam([4, 6], '10YR 4/4', [buildConcentration(percent)]),
        buildLoam([6, 20], '10YR 5/4'),
      ],
      observations: { isPondedDepression: true },
    }),
  },
  {
    code: 'F10',
    variable: 'marl depth',
    met: 4,
    missed: 4.5,
    buildInput: (depth) => ({
      lrr: 'U',
      layers: [buildLoam([0, depth], '10YR 3/2'), buildLayer('marl', [depth, 20], '10YR 5/2')],
    }),
  },
  {
    code: 'F11',
    variable: 'matrix color',
    met: '10YR 4/1',
    missed: '10YR 4/2',
    buildInput: (color) => ({
      lrr: 'T',
      mlra: '151',
      layers: [buildLoam([0, 4], color), buildLoam([4, 20], '10YR 5/4')],
    }),
  },
  {
    code: 'F12',
    variable: 'chroma 2 percent',
    met: 40,
    missed: 39,
    buildInput: (percent) => ({
      lrr: 'O',
      layers: [
        buildLoam([0, 20], { '10YR 5/2': percent, '10YR 5/3': 98 - percent }, [buildConcentration(2, '10YR 2/1')]),
      ],
      observations: { isFloodPlain: true, hasDiffuseMasses: true },
    }),
  },
  {
    code: 'F13',
    variable: 'chroma 2 bottom depth',
    met: 10,
    missed: 9.5,
    buildInput: (bottom) => ({
      lrr: 'T',
      layers: [buildLoam([0, 6], '10YR 3/1'), buildLoam([6, bottom], '10YR 4/2'), buildLoam([bottom, 20], '10YR 5/4')],
    }),
  },
  {
    code: 'F16',
    variable: 'chroma 1 bottom depth',
    met: 13.5,
    missed: 13,
    buildInput: (bottom) => ({
      lrr: 'H',
      mlra: '72',
      layers: [buildLoam([0, bottom], '10YR 3/1'), buildLoam([bottom, 20], '10YR 4/2')],
      observations: { isPondedDepression: true, noduleLayerDepth: 10 },
    }),
  },
  {
    code: 'F17',
    variable: 'gray layer depth',
    met: 8,
    missed: 8.5,
    buildInput: (depth) => ({
      lrr: 'T',
      mlra: '151',
      layers: [buildLoam([0, depth], '10YR 3/2'), buildLoam([depth, 20], '10YR 4/2')],
    }),
  },
  {
    code: 'F18',
    variable: 'reaction bottom depth',
    met: 16,
    missed: 15,
    buildInput: (bottom) => ({
      lrr: 'T',
      mlra: '150A',
      layers: [buildLoam([0, 20], '10YR 3/2')],
      observations: {
        isVertic: true,
        dipyridylTopDepth: 12,
        dipyridylBottomDepth: bottom,
        hasProlongedReduction: true,
      },
    }),
  },
  {
    code: 'F19',
    variable: 'matrix color',
    met: '10YR 4/3+',
    missed: '10YR 4/4',
    buildInput: (color) => ({
      lrr: 'S',
      mlra: '148',
      layers: [buildLoam([0, 10], '10YR 4/4'), buildLoam([10, 16], color, [buildConcentration(20)])],
      observations: { isFloodPlain: true },
    }),
  },
  {
    code: 'F20',
    variable: 'depletion percent',
    met: 5,
    missed: 4,
    buildInput: (percent) => ({
      lrr: 'T',
      mlra: '153C',
      layers: [buildLoam([0, 20], '10YR 5/4', [buildConcentration(5), buildDepletion(percent)])],
      observations: { isNearEstuary: true },
    }),
  },
  {
    code: 'F21',
    variable: 'depletion color',
    met: '5YR 5/3',
    missed: '5YR 4/3',
    buildInput: (color) => ({
      lrr: 'R',
      mlra: '145',
      layers: [buildLoam([0, 20], '5YR 4/4', [buildDepletion(10, color)])],
      observations: { isRedParentMaterial: true },
    }),
  },
  {
    code: 'F22',
    variable: 'black thickness',
    met: 3.5,
    missed: 3,
    buildInput: (thickness) => ({
      lrr: 'U',
      mlra: '154',
      layers: [buildLoam([0, thickness], '10YR 2/1'), buildLoam([thickness, 6], '10YR 4/2')],
      observations: { bedrockDepth: 6, isFrequentlyInundated: true },
    }),
  },
];
