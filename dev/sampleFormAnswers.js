/** Complete, valid answers of the state, OHWM and stream forms, for tests and demo data. The sites are invented. */
import { mapValues, pick, pickBy } from 'es-toolkit';
import { createPlantAnswers, createWetlandAnswers } from './sampleAnswers.js';

const CORPS_ANSWERS = createWetlandAnswers('NCNE');
const HEADER = pick(CORPS_ANSWERS, ['projectSite', 'investigators', 'samplingDate']);

const pickRows = (rowPrefix) => pickBy(CORPS_ANSWERS, (value, fieldId) => fieldId.startsWith(`${rowPrefix}:`));

/** @returns {object} answers of `wetland_state/MA/1` whose outcome is Wetland */
function createMassachusettsAnswers() {
  return {
    ...HEADER,
    ...pick(CORPS_ANSWERS, ['applicantOwner', 'treePlotSize', 'saplingShrubPlotSize', 'herbPlotSize']),
    town: 'Amherst',
    lrr: 'R',
    mlra: '145',
    soilMapUnit: 'Scitico silt loam',
    nwiClassification: 'PFO1E',
    climateTypical: true,
    surfaceWaterPresent: false,
    waterTablePresent: true,
    waterTableDepth: 8,
    saturationPresent: true,
    saturationDepth: 4,
    waterStainedLeaves: true,
    freeWaterInTestHole: true,
    saturatedSoil: true,
    drainagePatterns: true,
    ...createPlantAnswers([
      ['tree', 'Tsuga canadensis', 'Eastern Hemlock', 'FACU', 38],
      ['tree', 'Acer rubrum', 'Red Maple', 'FAC', 20.5],
      ['sapling_shrub', 'Hamamelis virginiana', 'American Witch-Hazel', 'FACU', 10.5],
      ['herb', 'Onoclea sensibilis', 'Sensitive Fern', 'FACW', 38],
    ]),
    ...pickRows('layer'),
    soilA11: true,
    soilF3: true,
    siteRemarks: 'Ten feet downgradient of flag A-12.',
  };
}

/**
 * @param {Array<Array>} plants - each is [stratum, species, commonName, Florida status, coverPercent]
 * @returns {object} answers with the rows `plant:1`, `plant:2` and so on
 */
export function createFloridaPlantAnswers(plants) {
  return mapValues(createPlantAnswers(plants), (row) => ({ ...row, listEdition: 'Florida 62-340.450' }));
}

/** @returns {object} answers of `wetland_state/FL/1` that meet tests A, B and D */
export function createFloridaAnswers() {
  const layers = pickRows('layer');
  return {
    ...HEADER,
    workType: 'delineation',
    legalCondition: 'authorized',
    county: 'Alachua',
    lrr: 'U',
    mlra: '154',
    ...createFloridaPlantAnswers([
      ['canopy', 'Taxodium ascendens', 'Pond-Cypress', 'OBL', 40],
      ['canopy', 'Acer rubrum', 'Red Maple', 'FACW', 20],
      ['canopy', 'Pinus elliottii', 'Slash Pine', 'UPL', 10],
      ['subcanopy', 'Morella cerifera', 'Southern Bayberry', 'FAC', 15],
      ['ground_cover', 'Saururus cernuus', "Lizard's-Tail", 'OBL', 25],
      ['ground_cover', 'Smilax laurifolia', 'Laurel-Leaf Greenbrier', 'Vine', 5],
    ]),
    canEvaluateSoil: true,
    ...layers,
    'layer:1': { ...layers['layer:1'], organicCoatingPercent: 80 },
    soilA11: true,
    soilA11TopDepth: 5,
    soilA11BottomDepth: 20,
    soilF3: true,
    soilF3TopDepth: 5,
    soilF3BottomDepth: 20,
    lichenLines: true,
    lichenLinesOccurrence: 'present',
    lichenLinesHeight: 14,
    lichenLinesDescription: 'Level on five cypress trunks',
    waterTableDepth: 6,
    determinationMethod: 'tests',
    connection: 'isolated',
  };
}

/** @returns {object} answers of any `wetland_state/NJ-<region>/1` whose outcome is Wetland */
export function createNewJerseyAnswers() {
  return {
    ...HEADER,
    applicantOwner: CORPS_ANSWERS.applicantOwner,
    state: 'NJ',
    county: 'Morris',
    plantCommunity: 'Red maple swamp',
    normalCircumstances: true,
    treePlotSize: '30 ft radius',
    shrubPlotSize: '30 ft radius',
    herbPlotSize: '5 ft radius',
    ...pickRows('plant'),
    'plant:4': { ...CORPS_ANSWERS['plant:4'], stratum: 'shrub' },
    ...pickRows('layer'),
    aHorizonBottomDepth: 5,
    isHistosol: false,
    hasHisticEpipedon: false,
    isGleyed: false,
    soilMapUnit: 'Parsippany silt loam',
    hydricSoilsListing: 'yes',
    surfaceWaterPresent: false,
    saturationPresent: true,
    waterTableDepth: 8,
    isWetForAWeek: true,
    siteRemarks: 'All three criteria are met.',
  };
}

/** @returns {object} answers of `ohwm/1`, with four indicators */
function createOhwmAnswers() {
  return {
    ...HEADER,
    projectNumber: 'CR-2026-014',
    samplingTime: '10:40',
    usedLidar: true,
    usedAerialPhotos: true,
    landUseAndFlowNotes: 'Hayfield and second-growth forest. No flood or drought in the last year.',
    siteConditions: 'A single gravel-bed channel at low flow, with a culvert 200 ft downstream.',
    breakInSlope: true,
    bankSlopeBreak: true,
    bankSlopeBreakPosition: 'at',
    particleSizeChange: true,
    particleTransition: true,
    particleTransitionPosition: 'below',
    particleTransitionFrom: 'gravel',
    particleTransitionTo: 'silt',
    vegetationChange: true,
    changeFromBare: true,
    changeFromBarePosition: 'at',
    changeFromBareTo: 'graminoids',
    wracking: true,
    wrackingPosition: 'above',
    needsAdditionalInformation: false,
    rationale: 'The break in slope and the edge of the sedges lie at one height on both banks.',
    ohwmWidth: 8.5,
    ohwmDepth: 1.2,
  };
}

/** @returns {object} answers of `stream/1` whose index is 0.73, Good */
function createStreamAnswers() {
  return {
    ...HEADER,
    streamName: 'Unnamed tributary to Cedar Run',
    streamFeatureId: 'Stream 2',
    receivingWater: 'Cedar Run',
    cowardinClass: 'R3UB',
    flowRegime: 'perennial',
    waterToday: 'flowing',
    flowDirection: 'SE',
    hasRecentRain: false,
    ohwmWidth1: 8,
    ohwmWidth2: 9,
    ohwmDepth1: 1.2,
    reachLength: 640,
    cobblePercent: 30,
    gravelPercent: 50,
    sandPercent: 20,
    channelOrigin: 'natural',
    channelStabilityScore: 7,
    bankStabilityLeftScore: 8,
    bankStabilityRightScore: 6,
    bankVegetationLeftScore: 9,
    bankVegetationRightScore: 7,
    riparianWidthLeftScore: 10,
    riparianWidthRightScore: 4,
    riparianQualityLeftScore: 8,
    riparianQualityRightScore: 4,
    channelAlterationScore: 9,
    instreamCoverScore: 6,
    bedformDiversityScore: 7,
    sedimentDepositionScore: 7,
  };
}

/** The fields of one finished datasheet of each of the five forms. */
export const SAMPLE_SHEETS = {
  massachusetts: {
    formType: 'wetland_state',
    templateVersion: 'wetland_state/MA/1',
    answers: createMassachusettsAnswers(),
  },
  florida: { formType: 'wetland_state', templateVersion: 'wetland_state/FL/1', answers: createFloridaAnswers() },
  newJersey: {
    formType: 'wetland_state',
    templateVersion: 'wetland_state/NJ-NCNE/1',
    answers: createNewJerseyAnswers(),
  },
  ohwm: { formType: 'ohwm', templateVersion: 'ohwm/1', answers: createOhwmAnswers() },
  stream: { formType: 'stream', templateVersion: 'stream/1', answers: createStreamAnswers() },
};
