/**
 * Florida's wetland tests (Chapter 62-340, F.A.C.). One stratum is tested, without the plants of
 * EXCLUDED_STATUSES.
 *
 * - Test A: OBL cover > Upland cover, with support.
 * - Test B: (OBL + FACW) / (OBL + FACW + Upland) ≥ 80%, with support.
 * - Test C: certain soils alone.
 * - Test D: hydric soil and a hydrologic indicator.
 */
import { sumBy } from 'es-toolkit';
import { convertCoverToPercent, convertPercentToCover } from './cover.js';
import { combineAlternatives, combineVerdicts } from './determination.js';

/** From the top down. */
const FLORIDA_STRATUM_IDS = ['canopy', 'subcanopy', 'ground_cover'];
export const MIN_STRATUM_COVER_PERCENT = 10;
const MIN_TEST_B_PERCENT = 80;

/** Hydric soil indicators that are also evidence of wetland hydrology. */
export const STAND_ALONE_SOIL_CODES = ['A1', 'A2', 'A3', 'A4', 'A5', 'A7', 'A8', 'A9', 'S4', 'F2'];

const EXCLUDED_STATUSES = ['FAC', 'Vine', 'Aquatic', 'Introduced'];

function isCounted({ stratum, indicatorStatus, coverPercent }) {
  return coverPercent > 0 && stratum !== 'woody_vine' && !EXCLUDED_STATUSES.includes(indicatorStatus);
}

// In thousandths of a percent.
function sumCountedCover(plants) {
  return sumBy(plants.filter(isCounted), (plant) => convertPercentToCover(plant.coverPercent));
}

/**
 * Runs the vegetation half of tests A and B.
 *
 * @param {Array<{stratum: string, species: string, indicatorStatus: ?string, coverPercent: number}>} plants - of the
 *   chosen stratum, with Florida statuses. A plant that Florida's index does not list is Upland.
 * @returns {{obligateCover: number, facultativeWetCover: number, uplandCover: number, wetlandPlantPercent: ?number,
 *   passesTestA: boolean, passesTestB: boolean}} covers are in percent; `wetlandPlantPercent` is null without any
 */
export function calculateFloridaVegetation(plants) {
  const sumStatusCover = (status) => sumCountedCover(plants.filter((plant) => plant.indicatorStatus === status));
  const totalCover = sumCountedCover(plants);
  const obligateCover = sumStatusCover('OBL');
  const facultativeWetCover = sumStatusCover('FACW');
  const wetlandCover = obligateCover + facultativeWetCover;
  const uplandCover = totalCover - wetlandCover;

  return {
    obligateCover: convertCoverToPercent(obligateCover),
    facultativeWetCover: convertCoverToPercent(facultativeWetCover),
    uplandCover: convertCoverToPercent(uplandCover),
    wetlandPlantPercent: totalCover > 0 ? (100 * wetlandCover) / totalCover : null,
    passesTestA: obligateCover > uplandCover,
    passesTestB: totalCover > 0 && 100 * wetlandCover >= MIN_TEST_B_PERCENT * totalCover,
  };
}

/**
 * @param {object[]} plants - of all strata, shaped as for calculateFloridaVegetation
 * @returns {string} the highest stratum whose counted cover is at least 10%, otherwise the ground cover
 */
export function suggestFloridaStratum(plants) {
  function hasMinCover(stratumId) {
    const stratumPlants = plants.filter((plant) => plant.stratum === stratumId);
    return sumCountedCover(stratumPlants) >= convertPercentToCover(MIN_STRATUM_COVER_PERCENT);
  }

  return FLORIDA_STRATUM_IDS.find(hasMinCover) ?? FLORIDA_STRATUM_IDS.at(-1);
}

/**
 * Combines the findings into tests A to D. Every input and output is true, false, or null while it is unanswered.
 *
 * @param {object} findings
 * @param {?boolean} findings.passesTestA - the vegetation half, as is `passesTestB`
 * @param {?boolean} findings.hasHydricSoil
 * @param {?boolean} findings.hasHydrologicIndicator
 * @param {?boolean} findings.hasOtherSupport - riverwash, nonsoil, rock outcrop or an artificially created wetland
 * @param {?boolean} findings.hasTestCSoil - outside pine flatwoods, improved pasture and drained soils
 * @returns {{tests: {A: ?boolean, B: ?boolean, C: ?boolean, D: ?boolean}, isWetland: ?boolean}} one test is enough
 */
export function runFloridaTests(findings) {
  const { passesTestA, passesTestB, hasHydricSoil, hasHydrologicIndicator, hasOtherSupport, hasTestCSoil } = findings;
  const hasSupport = combineAlternatives([hasHydricSoil, hasHydrologicIndicator, hasOtherSupport]);
  const tests = {
    A: combineVerdicts([passesTestA, hasSupport]),
    B: combineVerdicts([passesTestB, hasSupport]),
    C: hasTestCSoil,
    D: combineVerdicts([hasHydricSoil, hasHydrologicIndicator]),
  };
  return { tests, isWetland: combineAlternatives(Object.values(tests)) };
}
