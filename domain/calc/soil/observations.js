/** Observations that some indicators need beyond the columns of the Corps profile table. */

/** The answer to a depth observation when the feature was looked for and is absent. */
export const NOT_FOUND = 'none';

const defineYesNo = (label, question) => ({ type: 'yesNo', label, question });
const defineDepth = (label, question) => ({ type: 'depth', label, question });

/** By key of `observations`. A `yesNo` is a boolean. A `depth` is a depth on the sheet or NOT_FOUND. */
export const SITE_OBSERVATIONS = {
  isHistosol: defineYesNo(
    'Histosol or Histel',
    'Does the soil classify as a Histosol or Histel, other than a Folist or Folistel?',
  ),
  hasAquicConditions: defineYesNo('Aquic conditions', 'Does the soil have aquic conditions or artificial drainage?'),
  hydrogenSulfideOdorDepth: defineDepth('Rotten-egg odor', 'At what depth does a rotten-egg odor start, if any?'),
  stratifiedLayersDepth: defineDepth(
    'Stratified layers',
    'At what depth do several thin strata start, one of them organic, mucky, or 3/1 or darker (70% masked if sandy)?',
  ),
  organicBodiesDepth: defineDepth(
    'Organic bodies',
    'At what depth do 2% or more muck or mucky mineral bodies start, if any?',
  ),
  hasRedderSubstratum: defineYesNo(
    'Hue 5Y or redder below the gleyed layer',
    'Does the same parent material below it, within 60 in (150 cm), have hue 5Y or redder?',
  ),
  ironMonosulfideDepth: defineDepth(
    'Iron monosulfide',
    'At what depth does iron monosulfide (4/2 or darker; confirmed by air, peroxide or HCl) start, if any?',
  ),
  strippedMatrixDepth: defineDepth(
    'Stripped zones',
    'At what depth do faint, rounded, diffuse stripped zones reach 10%, if anywhere?',
  ),
  isGreatLakesShore: defineYesNo(
    'Great Lakes shore',
    'Is the point in a Great Lakes coastal zone or dune-and-swale complex?',
  ),
  isBarrierIslandSwale: defineYesNo(
    'Barrier island swale',
    'Is the point in a swale between the dunes of a barrier island?',
  ),
  isPondedDepression: defineYesNo(
    'Closed depression that ponds',
    'Is the point in a closed depression that ponds, larger than a lone hollow?',
  ),
  isFloodPlain: defineYesNo('Active flood plain', 'Is the point on an active flood plain?'),
  hasDiffuseMasses: defineYesNo(
    'Soft, diffuse iron-manganese masses',
    'Are they soft iron-manganese masses with diffuse edges?',
  ),
  noduleLayerDepth: defineDepth(
    'Nodules or concretions',
    'At what depth does a 4 in (10 cm) layer start that has 1% nodules or concretions, or any with a distinct halo?',
  ),
  isVertic: defineYesNo('Vertisol or Vertic intergrade', 'Is the soil a Vertisol or Vertic intergrade?'),
  dipyridylTopDepth: defineDepth(
    'Dipyridyl reaction',
    'From what depth does 60% or more of the soil react to alpha-alpha-dipyridyl?',
  ),
  dipyridylBottomDepth: defineDepth('Bottom of the dipyridyl reaction', 'Down to what depth does the soil react?'),
  hasProlongedReduction: defineYesNo(
    'Reduced for 7 continuous and 28 total days',
    'Did it react on 28 days, 7 of them in a row, in a season and month no wetter than normal?',
  ),
  isNearEstuary: defineYesNo(
    'Near an estuary',
    'Is the point within 656 ft (200 m) of estuarine marsh or water, and 3.28 ft (1 m) of mean high water?',
  ),
  isRedParentMaterial: defineYesNo('Red parent material', 'Did the layer form in red parent material (CCPI under 30)?'),
  bedrockDepth: defineDepth('Bedrock', 'At what depth is bedrock, if you reached it?'),
  isFrequentlyInundated: defineYesNo(
    'Frequently ponded or flooded',
    'Is the point in a depression or on a flood plain, and often under water?',
  ),
};

/** By key of a layer row. `isAEOrCalcic` and `isSpodic` default to what the horizon designation implies. */
export const LAYER_OBSERVATIONS = {
  isAEOrCalcic: defineYesNo('A, E or calcic horizon', 'Is it an A, E or calcic horizon?'),
  isMasked: defineYesNo(
    '70% of grains masked',
    'Under a hand lens, are 70% or more of its grains masked with organic matter?',
  ),
  isSpodic: defineYesNo('Spodic material', 'Is it spodic material (Bh, Bs or Bhs)?'),
  isFragmental: defineYesNo('Fragmental', 'Is it 90% or more rock fragments?'),
};
