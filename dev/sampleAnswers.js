/** Complete, valid answers of a regional wetland sheet, for tests and demo data. The sites are invented. */

/** Each plant is [stratum, species, commonName, status, coverPercent]. Its status holds in every region that uses it. */
const EASTERN_PLANTS = {
  wetland: [
    ['tree', 'Acer rubrum', 'Red Maple', 'FAC', 45],
    ['tree', 'Fraxinus pennsylvanica', 'Green Ash', 'FACW', 20],
    ['tree', 'Quercus rubra', 'Northern Red Oak', 'FACU', 5],
    ['sapling_shrub', 'Ilex verticillata', 'Common Winterberry', 'FACW', 25],
    ['herb', 'Onoclea sensibilis', 'Sensitive Fern', 'FACW', 35],
    ['herb', 'Carex stricta', 'Uptight Sedge', 'OBL', 25],
    ['herb', 'Impatiens capensis', 'Spotted Touch-Me-Not', 'FACW', 10],
  ],
  upland: [
    ['tree', 'Quercus rubra', 'Northern Red Oak', 'FACU', 50],
    ['tree', 'Prunus serotina', 'Black Cherry', 'FACU', 20],
    ['tree', 'Acer rubrum', 'Red Maple', 'FAC', 10],
    ['sapling_shrub', 'Hamamelis virginiana', 'American Witch-Hazel', 'FACU', 20],
    ['herb', 'Podophyllum peltatum', 'May-Apple', 'FACU', 15],
  ],
};

const WESTERN_PLANTS = {
  wetland: [
    ['sapling_shrub', 'Salix exigua', 'Narrow-Leaf Willow', 'FACW', 25],
    ['herb', 'Carex nebrascensis', 'Nebraska Sedge', 'OBL', 45],
    ['herb', 'Juncus balticus', 'Baltic Rush', 'FACW', 30],
  ],
  upland: [
    ['sapling_shrub', 'Rosa woodsii', "Woods' Rose", 'FACU', 30],
    ['herb', 'Achillea millefolium', 'Common Yarrow', 'FACU', 25],
    ['herb', 'Taraxacum officinale', 'Common Dandelion', 'FACU', 10],
  ],
};

const ALASKAN_PLANTS = {
  wetland: [
    ['tree', 'Picea mariana', 'Black Spruce', 'FACW', 20],
    ['sapling_shrub', 'Betula nana', 'Swamp Birch', 'FAC', 30],
    ['herb', 'Carex aquatilis', 'Leafy Tussock Sedge', 'OBL', 40],
  ],
  upland: [
    ['tree', 'Picea glauca', 'White Spruce', 'FACU', 45],
    ['sapling_shrub', 'Rosa acicularis', 'Prickly Rose', 'FACU', 25],
  ],
};

const MANGROVE_PLANTS = [
  ['tree', 'Rhizophora mangle', 'Red Mangrove', 'OBL', 70],
  ['herb', 'Bacopa monnieri', 'Herb-of-Grace', 'OBL', 15],
];
const CARIBBEAN_PLANTS = {
  wetland: MANGROVE_PLANTS,
  upland: [['sapling_shrub', 'Lantana camara', 'Hedgeflower', 'FACU', 60]],
};
const HAWAIIAN_PLANTS = { wetland: MANGROVE_PLANTS, upland: [['tree', 'Psidium guajava', 'Guava', 'FACU', 60]] };

const SITES = {
  AGCP: { state: 'VA', county: 'Suffolk', lrr: 'T', mlra: '153A', plants: EASTERN_PLANTS },
  AK: { state: 'AK', county: 'Matanuska-Susitna', lrr: 'W', mlra: '224', plants: ALASKAN_PLANTS },
  AW: { state: 'NV', county: 'Elko', lrr: 'D', mlra: '25', plants: WESTERN_PLANTS },
  CB: { state: 'PR', county: 'Loíza', lrr: 'Z', mlra: '272', plants: CARIBBEAN_PLANTS },
  EMP: { state: 'PA', county: 'Centre', lrr: 'S', mlra: '147', plants: EASTERN_PLANTS },
  GP: { state: 'NE', county: 'Cherry', lrr: 'G', mlra: '65', plants: WESTERN_PLANTS },
  HI: { state: 'HI', county: 'Kaneohe', lrr: 'V', mlra: '163', plants: HAWAIIAN_PLANTS },
  MW: { state: 'IA', county: 'Story', lrr: 'M', mlra: '103', plants: EASTERN_PLANTS },
  NCNE: { state: 'NY', county: 'Tompkins', lrr: 'R', mlra: '140', plants: EASTERN_PLANTS },
  WMVC: { state: 'CO', county: 'Grand', lrr: 'E', mlra: '48A', plants: WESTERN_PLANTS },
};

const COMMON_ANSWERS = {
  projectSite: 'Cedar Run Solar',
  applicantOwner: 'Northfield Energy',
  investigators: 'Project Lead',
  samplingDate: '2026-05-04',
  climateTypical: true,
  normalCircumstances: true,
  surfaceWaterPresent: false,
  treePlotSize: '30 ft radius',
  saplingShrubPlotSize: '15 ft radius',
  herbPlotSize: '5 ft radius',
};

/**
 * @param {Array<Array>} plants - each is [stratum, species, commonName, status, coverPercent]
 * @returns {object} answers with the rows `plant:1`, `plant:2` and so on
 */
export function createPlantAnswers(plants) {
  const entries = plants.map(([stratum, species, commonName, status, coverPercent], sortIndex) => [
    `plant:${sortIndex + 1}`,
    {
      sortIndex,
      stratum,
      species,
      commonName,
      identification: 'species',
      indicatorStatus: status,
      listedStatus: status,
      listEdition: '2022',
      coverPercent,
    },
  ]);
  return Object.fromEntries(entries);
}

function createLayer(sortIndex, [topDepth, bottomDepth], matrixColor, redoxFeature) {
  return {
    sortIndex,
    topDepth,
    bottomDepth,
    matrixColors: [{ color: matrixColor, percent: 100 - (redoxFeature?.percent ?? 0) }],
    redoxFeatures: redoxFeature ? [redoxFeature] : [],
    textureClass: 'loamy_clayey',
    textureText: 'silt loam',
  };
}

/**
 * @param {string} [region] - a Corps region code; the template is `wetland_regional/<region>/1`
 * @returns {object} answers whose outcome is Wetland, with no errors and no warnings
 */
export function createWetlandAnswers(region = 'NCNE') {
  const { plants, ...location } = SITES[region];
  return {
    ...COMMON_ANSWERS,
    ...location,
    landform: 'Depression',
    localRelief: 'concave',
    slopePercent: 1,
    soilMapUnit: 'Fluvaquents, frequently flooded',
    nwiClassification: 'PFO1E',
    waterTablePresent: true,
    waterTableDepth: 8,
    saturationPresent: true,
    saturationDepth: 4,
    primaryA2: true,
    primaryA3: true,
    secondaryD5: true,
    ...createPlantAnswers(plants.wetland),
    'layer:1': createLayer(0, [0, 5], '10YR 2/1'),
    'layer:2': createLayer(1, [5, 20], '10YR 5/2', {
      color: '7.5YR 4/6',
      percent: 10,
      type: 'concentration',
      location: 'matrix',
    }),
    // Alaska accepts a depleted matrix only as a problematic soil.
    ...(region === 'AK' ? { problematicA11: true, problematicF3: true } : { soilA11: true, soilF3: true }),
  };
}

/**
 * @param {string} [region] - a Corps region code; the template is `wetland_regional/<region>/1`
 * @returns {object} answers whose outcome is Upland, with no errors and no warnings
 */
export function createUplandAnswers(region = 'NCNE') {
  const { plants, ...location } = SITES[region];
  return {
    ...COMMON_ANSWERS,
    ...location,
    landform: 'Hillslope',
    localRelief: 'convex',
    slopePercent: 8,
    soilMapUnit: 'Gravelly silt loam, 3 to 8 percent slopes',
    nwiClassification: 'None',
    waterTablePresent: false,
    saturationPresent: false,
    ...createPlantAnswers(plants.upland),
    'layer:1': createLayer(0, [0, 6], '10YR 3/3'),
    'layer:2': createLayer(1, [6, 20], '10YR 5/6'),
  };
}
