/** The 46 indicators of Field Indicators of Hydric Soils in the United States, version 9.3 (NRCS, February 2026). */
import { difference, keyBy } from 'es-toolkit';
import { ALASKA_LRRS, ALL_LRRS } from './areas.js';

export const FIELD_INDICATORS_VERSION = '9.3';

const listLrrsExcept = (excludedLrrs) => difference(ALL_LRRS, excludedLrrs);

const EVERYWHERE = {};
const ALASKA = { lrr: ALASKA_LRRS };
const OUTSIDE_ALASKA = { lrr: listLrrsExcept(ALASKA_LRRS) };

/**
 * `criteria` is a summary for users, in which thicknesses and percents are minimums; criteria/ holds the logic.
 * `approvedIn` and `testedIn` are areas (areas.js). `observationKeys` are the site observations that it can ask for.
 */
export const SOIL_INDICATORS = [
  {
    code: 'A1',
    name: 'Histosol or Histel',
    criteria:
      'The soil is a Histosol or Histel, but not a Folist or Folistel. That usually takes 16 in (40 cm) of organic material in the upper 32 in (80 cm); less will do over rock.',
    approvedIn: EVERYWHERE,
    observationKeys: ['isHistosol'],
  },
  {
    code: 'A2',
    name: 'Histic Epipedon',
    criteria:
      'An organic horizon 8 to 24 in (20 to 60 cm) thick at or near the surface, resting on mineral soil of chroma ≤ 2. The soil is aquic or artificially drained.',
    approvedIn: EVERYWHERE,
    observationKeys: ['hasAquicConditions'],
  },
  {
    code: 'A3',
    name: 'Black Histic',
    criteria:
      '8 in (20 cm) of muck, mucky peat or peat that starts within 6 in (15 cm), has hue 10YR or yellower, value ≤ 3 and chroma ≤ 1, and lies over mineral soil of chroma ≤ 2.',
    approvedIn: EVERYWHERE,
  },
  {
    code: 'A4',
    name: 'Hydrogen Sulfide',
    criteria: 'A rotten-egg odor within 12 in (30 cm).',
    approvedIn: EVERYWHERE,
    observationKeys: ['hydrogenSulfideOdorDepth'],
  },
  {
    code: 'A5',
    name: 'Stratified Layers',
    criteria:
      'Several thin deposited strata that start within 6 in (15 cm). One is organic, mucky mineral, or of value ≤ 3 and chroma ≤ 1 (70% masked if sandy). The rest of the upper 6 in (15 cm) has chroma ≤ 2.',
    approvedIn: { lrr: ['C', 'F', 'K', 'L', 'M', 'N', 'O', 'P', 'R', 'S', 'T', 'U'] },
    testedIn: { lrr: ['Q', 'V', 'Z'] },
    observationKeys: ['stratifiedLayersDepth'],
  },
  {
    code: 'A6',
    name: 'Organic Bodies',
    criteria: '2% or more bodies of muck or mucky mineral, starting within 6 in (15 cm).',
    approvedIn: { lrr: ['P', 'T', 'U', 'Z'], excludedMlra: ['136'] },
    observationKeys: ['organicBodiesDepth'],
  },
  {
    code: 'A7',
    name: '5 cm Mucky Mineral',
    criteria: '2 in (5 cm) of mucky mineral soil of any texture, starting within 6 in (15 cm).',
    approvedIn: { lrr: ['P', 'T', 'U', 'Z'], excludedMlra: ['136'] },
  },
  {
    code: 'A8',
    name: 'Muck Presence',
    criteria: 'Any thickness of muck of value ≤ 3 and chroma ≤ 1, starting within 6 in (15 cm).',
    approvedIn: { lrr: ['Q', 'U', 'V', 'Z'] },
  },
  {
    code: 'A9',
    name: '1 cm Muck',
    criteria: '0.5 in (1 cm) of muck of value ≤ 3 and chroma ≤ 1, starting within 6 in (15 cm).',
    approvedIn: { lrr: ['D', 'F', 'G', 'H', 'P', 'T'], excludedMlra: ['136'] },
    testedIn: { lrr: ['C', 'I', 'J', 'O'] },
  },
  {
    code: 'A10',
    name: '2 cm Muck',
    criteria: '0.75 in (2 cm) of muck of value ≤ 3 and chroma ≤ 1, starting within 6 in (15 cm).',
    approvedIn: { lrr: ['M', 'N'] },
    testedIn: { lrr: ['A', 'B', 'E', 'K', 'L', 'S'], excludedMlra: ['148'] },
  },
  {
    code: 'A11',
    name: 'Depleted Below Dark Surface',
    criteria:
      '6 in (15 cm) of 60% depleted or gleyed matrix, or 2 in (5 cm) if fragmental, starting within 12 in (30 cm). Dark soil starts above 6 in (15 cm) and runs down to it: value ≤ 3 and chroma ≤ 2, or in sand value ≤ 3, chroma ≤ 1 and 70% masked. Dark sand may start at exactly 6 in (15 cm).',
    approvedIn: OUTSIDE_ALASKA,
    testedIn: ALASKA,
  },
  {
    code: 'A12',
    name: 'Thick Dark Surface',
    criteria:
      '6 in (15 cm) of 60% depleted or gleyed matrix that starts deeper than 12 in (30 cm). From above 6 in (15 cm) down to 12 in (30 cm) the soil has value ≤ 2.5 and chroma ≤ 1, and from there to the gray layer value ≤ 3 and chroma ≤ 1. Dark sand is 70% masked.',
    approvedIn: EVERYWHERE,
  },
  {
    code: 'A13',
    name: 'Alaska Gleyed',
    criteria:
      'A mineral layer that is more than half gleyed and starts within 12 in (30 cm). Below it, within 60 in (150 cm), the same parent material has hue 5Y or redder.',
    approvedIn: ALASKA,
    observationKeys: ['hasRedderSubstratum'],
  },
  {
    code: 'A14',
    name: 'Alaska Redox',
    criteria:
      'A mineral layer within 12 in (30 cm) that is gleyed, or of hue 5Y and chroma ≤ 3, with 10% distinct or prominent pore linings of value ≥ 4 and chroma ≥ 4.',
    approvedIn: ALASKA,
  },
  {
    code: 'A15',
    name: 'Alaska Gleyed Pores',
    criteria:
      'A mineral layer of hue 5Y or redder, starting within 12 in (30 cm), with 10% gley colors along pores or root channels.',
    approvedIn: ALASKA,
  },
  {
    code: 'A16',
    name: 'Coast Prairie Redox',
    criteria: '4 in (10 cm) of chroma ≤ 3 with 2% distinct or prominent concentrations, starting within 6 in (15 cm).',
    approvedIn: { mlra: ['150A'] },
    testedIn: { lrr: ['S'], excludedMlra: ['149B'] },
  },
  {
    code: 'A17',
    name: 'Mesic Spodic',
    criteria:
      '2 in (5 cm) of value ≤ 3 and chroma ≤ 2, starting within 6 in (15 cm). Directly below, and starting within 12 in (30 cm), is either 3 in (8 cm) of spodic material of value and chroma ≤ 3, or 2 in (5 cm) of value ≥ 4 and chroma ≤ 2 that rests on such spodic material.',
    approvedIn: { mlra: ['144A', '145', '149B'] },
  },
  {
    code: 'A18',
    name: 'Iron Monosulfide',
    criteria:
      'Confirmed iron monosulfide concentrations of value ≤ 4 and chroma ≤ 2, starting within 10 in (25 cm). They lighten in air or peroxide, or give off sulfide with dilute HCl.',
    approvedIn: EVERYWHERE,
    observationKeys: ['ironMonosulfideDepth'],
  },
  {
    code: 'S1',
    name: 'Sandy Mucky Mineral',
    criteria: '2 in (5 cm) of mucky sand, starting within 6 in (15 cm).',
    approvedIn: { lrr: listLrrsExcept(['P', 'T', 'U', 'W', 'X', 'Y', 'Z']), mlra: ['136'] },
  },
  {
    code: 'S2',
    name: '2.5 cm Mucky Peat or Peat',
    criteria:
      '1 in (2.5 cm) of peat or mucky peat of value ≤ 4 and chroma ≤ 3, starting within 6 in (15 cm), over sand.',
    approvedIn: { lrr: ['G', 'H'] },
  },
  {
    code: 'S3',
    name: '5 cm Mucky Peat or Peat',
    criteria: '2 in (5 cm) of peat or mucky peat of value ≤ 3 and chroma ≤ 2, starting within 6 in (15 cm), over sand.',
    approvedIn: { lrr: ['F', 'M'] },
    testedIn: { lrr: ['K', 'L', 'R'] },
  },
  {
    code: 'S4',
    name: 'Sandy Gleyed Matrix',
    criteria: 'Any thickness of sand that is 60% gleyed, starting within 6 in (15 cm).',
    approvedIn: OUTSIDE_ALASKA,
  },
  {
    code: 'S5',
    name: 'Sandy Redox',
    criteria:
      '4 in (10 cm) of sand with 60% chroma ≤ 2 and 2% distinct or prominent concentrations, starting within 6 in (15 cm).',
    approvedIn: { lrr: listLrrsExcept(['Q', 'V', 'W', 'X', 'Y']) },
  },
  {
    code: 'S6',
    name: 'Stripped Matrix',
    criteria:
      'Sand starting within 6 in (15 cm) in which rounded, stripped zones make up 10% or more. At least two colors grade into each other with only faint contrast.',
    approvedIn: { lrr: listLrrsExcept(['V', 'W', 'X', 'Y']) },
    observationKeys: ['strippedMatrixDepth'],
  },
  {
    code: 'S7',
    name: 'Dark Surface',
    criteria:
      '4 in (10 cm) of sand of value ≤ 3 and chroma ≤ 1, 70% masked, starting within 6 in (15 cm), directly over soil of chroma ≤ 2.',
    approvedIn: { lrr: ['K', 'L', 'M', 'N', 'P', 'Q', 'R', 'S', 'T', 'U', 'V', 'Z'] },
  },
  {
    code: 'S8',
    name: 'Polyvalue Below Surface',
    criteria:
      'Sand of value ≤ 3 and chroma ≤ 1, 70% masked, starting within 6 in (15 cm). Below it, down to 12 in (30 cm) or a shallower spodic horizon, 5% or more is as dark and the rest has value ≥ 4 and chroma ≤ 1.',
    approvedIn: { lrr: ['R', 'S', 'T', 'U'] },
    testedIn: { lrr: ['K', 'L'] },
  },
  {
    code: 'S9',
    name: 'Thin Dark Surface',
    criteria:
      '2 in (5 cm) of sand of value ≤ 3 and chroma ≤ 1, 70% masked, starting within 6 in (15 cm). Below it, down to 12 in (30 cm) or a shallower spodic horizon, the soil has value ≤ 4 and chroma ≤ 1.',
    approvedIn: { lrr: ['R', 'S', 'T', 'U'] },
    testedIn: { lrr: ['K', 'L'] },
  },
  {
    code: 'S11',
    name: 'High Chroma Sands',
    criteria:
      'On Great Lakes shores and their dune-and-swale complexes, 2 in (5 cm) of sand of chroma ≤ 4 with 2% distinct or prominent concentrations, starting within 4 in (10 cm).',
    approvedIn: { lrr: ['K', 'L'] },
    observationKeys: ['isGreatLakesShore'],
  },
  {
    code: 'S12',
    name: 'Barrier Islands 1 cm Muck',
    criteria:
      'In swales between barrier island dunes, 0.5 in (1 cm) of muck of value ≤ 3 and chroma ≤ 2, starting within 6 in (15 cm).',
    approvedIn: { mlra: ['153B', '153D'] },
    observationKeys: ['isBarrierIslandSwale'],
  },
  {
    code: 'F1',
    name: 'Loamy Mucky Mineral',
    criteria: '4 in (10 cm) of mucky loam or clay, starting within 6 in (15 cm).',
    approvedIn: { lrr: ['A', 'B', 'C', 'D', 'E', 'F', 'G', 'H', 'I', 'J', 'K', 'L', 'M', 'O'], excludedMlra: ['1'] },
  },
  {
    code: 'F2',
    name: 'Loamy Gleyed Matrix',
    criteria: 'Any thickness of loam or clay that is 60% gleyed, starting within 12 in (30 cm).',
    approvedIn: OUTSIDE_ALASKA,
  },
  {
    code: 'F3',
    name: 'Depleted Matrix',
    criteria:
      'Loam or clay with 60% depleted matrix: 2 in (5 cm) starting within 4 in (10 cm), or 6 in (15 cm) starting within 10 in (25 cm).',
    approvedIn: OUTSIDE_ALASKA,
    testedIn: ALASKA,
  },
  {
    code: 'F6',
    name: 'Redox Dark Surface',
    criteria:
      '4 in (10 cm) of value ≤ 3, starting within 8 in (20 cm) of the mineral surface, with distinct or prominent concentrations: 2% at chroma ≤ 1, or 5% at chroma ≤ 2.',
    approvedIn: OUTSIDE_ALASKA,
    testedIn: ALASKA,
  },
  {
    code: 'F7',
    name: 'Depleted Dark Surface',
    criteria:
      '4 in (10 cm) of value ≤ 3, starting within 8 in (20 cm) of the mineral surface, with depletions of value ≥ 5 and chroma ≤ 2: 10% at matrix chroma ≤ 1, or 20% at chroma ≤ 2.',
    approvedIn: OUTSIDE_ALASKA,
    testedIn: ALASKA,
  },
  {
    code: 'F8',
    name: 'Redox Depressions',
    criteria:
      'In a closed depression that ponds, 2 in (5 cm) of any color with 5% distinct or prominent concentrations, starting within 4 in (10 cm).',
    approvedIn: OUTSIDE_ALASKA,
    testedIn: ALASKA,
    observationKeys: ['isPondedDepression'],
  },
  {
    code: 'F10',
    name: 'Marl',
    criteria: 'Any thickness of marl of value ≥ 5 and chroma ≤ 2, starting within 4 in (10 cm).',
    approvedIn: { lrr: ['K', 'L', 'U'] },
  },
  {
    code: 'F11',
    name: 'Depleted Ochric',
    criteria: '4 in (10 cm) with 60% value ≥ 4 and chroma ≤ 1, starting within 6 in (15 cm).',
    approvedIn: { mlra: ['151'] },
  },
  {
    code: 'F12',
    name: 'Iron-Manganese Masses',
    criteria:
      'On a flood plain, 4 in (10 cm) starting within 8 in (20 cm) with 40% chroma ≤ 2 and 2% distinct or prominent soft iron-manganese masses that have diffuse edges and value and chroma ≤ 3. The mineral surface layer may be thinner.',
    approvedIn: { lrr: ['N', 'O', 'P', 'T'] },
    testedIn: { lrr: ['D', 'K', 'L', 'M', 'R'] },
    observationKeys: ['hasDiffuseMasses', 'isFloodPlain'],
  },
  {
    code: 'F13',
    name: 'Umbric Surface',
    criteria:
      '10 in (25 cm) starting within 6 in (15 cm): the upper 6 in (15 cm) of value ≤ 3 and chroma ≤ 1, the lower 4 in (10 cm) of chroma ≤ 2.',
    approvedIn: { lrr: ['P', 'T', 'U'], mlra: ['122'] },
  },
  {
    code: 'F16',
    name: 'High Plains Depressions',
    criteria:
      'In a closed depression that ponds, mineral soil of chroma ≤ 1 down to 13.5 in (35 cm). A 4 in (10 cm) layer starting within 10 in (25 cm) of the mineral surface holds nodules or concretions: 1%, or any amount if their halo is distinct or prominent.',
    approvedIn: { mlra: ['72', '73'] },
    testedIn: { lrr: ['H'] },
    observationKeys: ['isPondedDepression', 'noduleLayerDepth'],
  },
  {
    code: 'F17',
    name: 'Delta Ochric',
    criteria: '4 in (10 cm) with 60% value ≥ 4 and chroma ≤ 2 and no concentrations, starting within 8 in (20 cm).',
    approvedIn: { mlra: ['151'] },
  },
  {
    code: 'F18',
    name: 'Reduced Vertic',
    criteria:
      'In a Vertisol or Vertic intergrade, 60% of a layer reacts to alpha-alpha-dipyridyl: 4 in (10 cm) starting within 12 in (30 cm), or 2 in (5 cm) starting within 6 in (15 cm). It reacts on 28 days, 7 of them in a row, when the season and month are no wetter than normal.',
    approvedIn: { mlra: ['150'] },
    testedIn: EVERYWHERE,
    observationKeys: ['isVertic', 'dipyridylTopDepth', 'dipyridylBottomDepth', 'hasProlongedReduction'],
  },
  {
    code: 'F19',
    name: 'Piedmont Flood Plain Soils',
    criteria:
      'On an active flood plain, 6 in (15 cm) with 60% chroma < 4 and 20% distinct or prominent concentrations, starting within 10 in (25 cm).',
    approvedIn: { mlra: ['148', '149A'] },
    testedIn: { lrr: ['P', 'S', 'T'] },
    observationKeys: ['isFloodPlain'],
  },
  {
    code: 'F20',
    name: 'Anomalous Bright Loamy Soils',
    criteria:
      'Within 656 ft (200 m) of estuarine marsh or water and 3.28 ft (1 m) of mean high water, 4 in (10 cm) with 60% chroma < 5 and 10% distinct or prominent concentrations or depletions, starting within 8 in (20 cm).',
    approvedIn: { mlra: ['149A', '153C', '153D'] },
    testedIn: { mlra: ['153B'] },
    observationKeys: ['isNearEstuary'],
  },
  {
    code: 'F21',
    name: 'Red Parent Material',
    criteria:
      '4 in (10 cm) formed in red parent material, starting within 10 in (25 cm), of hue 7.5YR or redder with value and chroma above 2 and at most 4. Depletions and distinct or prominent concentrations total 10%. A depletion has value ≥ 4 and chroma ≤ 2, or is both lighter and grayer than the matrix by at least one unit.',
    approvedIn: { mlra: ['127', '145', '147', '148'] },
    testedIn: EVERYWHERE,
    observationKeys: ['isRedParentMaterial'],
  },
  {
    code: 'F22',
    name: 'Very Shallow Dark Surface',
    criteria:
      'In an often inundated depression or flood plain, soil of chroma ≤ 2 over bedrock within 10 in (25 cm). It has value ≤ 2.5 and chroma ≤ 1 for 6 in (15 cm) starting within 4 in (10 cm), or for more than half its depth where bedrock is within 6 in (15 cm). In MLRA 152A it is approved only in west Florida.',
    approvedIn: { mlra: ['138', '152A', '154'], stateByMlra: { '152A': 'FL' } },
    testedIn: EVERYWHERE,
    observationKeys: ['bedrockDepth', 'isFrequentlyInundated'],
  },
];

export const SOIL_INDICATORS_BY_CODE = keyBy(SOIL_INDICATORS, (indicator) => indicator.code);
