import { buildConcentration, buildDepletion, buildLayer, buildLoam } from '../buildProfile.js';

/** A synthetic, model-labelled profile for each F indicator, with one variable at its limit and just past it. */
export const LOAMY_SOIL_CASES = [
  {
    code: 'F1',
    variable: 'mucky thickness',
    metValue: 4,
    notMetValue: 3.5,
    buildInput: (thickness) => ({
      layers: [buildLayer('mucky_loamy_clayey', [0, thickness], '10YR 2/1'), buildLoam([thickness, 20], '10YR 4/3')],
    }),
  },
  {
    code: 'F2',
    variable: 'gleyed percent',
    metValue: 60,
    notMetValue: 59,
    buildInput: (percent) => ({
      layers: [buildLoam([0, 12], '10YR 3/2'), buildLoam([12, 20], { '5G 4/2': percent, '5Y 5/3': 100 - percent })],
    }),
  },
  {
    code: 'F3',
    variable: 'depleted layer depth',
    metValue: 10,
    notMetValue: 10.5,
    buildInput: (depth) => ({
      layers: [buildLoam([0, depth], '10YR 3/2'), buildLoam([depth, 20], '10YR 4/2', [buildConcentration(2)])],
    }),
  },
  {
    code: 'F6',
    variable: 'concentration percent',
    metValue: 5,
    notMetValue: 4,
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
    metValue: 10,
    notMetValue: 9,
    buildInput: (percent) => ({
      layers: [buildLoam([0, 4], '10YR 3/1', [buildDepletion(percent, '10YR 5/2')]), buildLoam([4, 20], '10YR 5/4')],
    }),
  },
  {
    code: 'F8',
    variable: 'concentration percent',
    metValue: 5,
    notMetValue: 4,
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
    metValue: 4,
    notMetValue: 4.5,
    buildInput: (depth) => ({
      lrr: 'U',
      layers: [buildLoam([0, depth], '10YR 3/2'), buildLayer('marl', [depth, 20], '10YR 5/2')],
    }),
  },
  {
    code: 'F11',
    variable: 'matrix color',
    metValue: '10YR 4/1',
    notMetValue: '10YR 4/2',
    buildInput: (color) => ({
      lrr: 'T',
      mlra: '151',
      layers: [buildLoam([0, 4], color), buildLoam([4, 20], '10YR 5/4')],
    }),
  },
  {
    code: 'F12',
    variable: 'chroma 2 percent',
    metValue: 40,
    notMetValue: 39,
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
    metValue: 10,
    notMetValue: 9.5,
    buildInput: (bottom) => ({
      lrr: 'T',
      layers: [buildLoam([0, 6], '10YR 3/1'), buildLoam([6, bottom], '10YR 4/2'), buildLoam([bottom, 20], '10YR 5/4')],
    }),
  },
  {
    code: 'F16',
    variable: 'chroma 1 bottom depth',
    metValue: 13.5,
    notMetValue: 13,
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
    metValue: 8,
    notMetValue: 8.5,
    buildInput: (depth) => ({
      lrr: 'T',
      mlra: '151',
      layers: [buildLoam([0, depth], '10YR 3/2'), buildLoam([depth, 20], '10YR 4/2')],
    }),
  },
  {
    code: 'F18',
    variable: 'reaction bottom depth',
    metValue: 16,
    notMetValue: 15,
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
    metValue: '10YR 4/3+',
    notMetValue: '10YR 4/4',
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
    metValue: 5,
    notMetValue: 4,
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
    metValue: '5YR 5/3',
    notMetValue: '5YR 4/3',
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
    metValue: 3.5,
    notMetValue: 3,
    buildInput: (thickness) => ({
      lrr: 'U',
      mlra: '154',
      layers: [buildLoam([0, thickness], '10YR 2/1'), buildLoam([thickness, 6], '10YR 4/2')],
      observations: { bedrockDepth: 6, isFrequentlyInundated: true },
    }),
  },
];
