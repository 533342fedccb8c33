/**
 * The Massachusetts Bordering Vegetated Wetland criteria (310 CMR 10.55).
 *
 * - Dominance test: 50% or more of the dominants are wetland indicator plants. The Corps test needs more than 50%.
 * - Wetland: the vegetation criterion, with hydric soil or wetland hydrology.
 */
import { combineAlternatives, combineVerdicts } from './determination.js';
import { calculateVegetation, HYDROPHYTE_STATUSES } from './vegetation.js';

/** Sphagnum mosses and eastern hemlock count whatever their national status. */
const NAMED_INDICATOR_PLANTS = /^(sphagnum|tsuga canadensis)\b/i;

/**
 * @param {{species: string, indicatorStatus: ?string}} plant
 * @returns {boolean} whether `plant` is a wetland indicator plant by its status or its name
 */
export function isDefaultIndicatorPlant({ species, indicatorStatus }) {
  return HYDROPHYTE_STATUSES.includes(indicatorStatus) || NAMED_INDICATOR_PLANTS.test(species);
}

/**
 * @param {object[]} plants - as for calculateVegetation; a boolean `isWetlandIndicator` overrides the default
 * @param {object} [options] - as for calculateVegetation
 * @returns {object} the result of calculateVegetation, with the state's dominance test in place of the Corps'
 */
export function calculateMassachusettsVegetation(plants, options) {
  const vegetation = calculateVegetation(plants, options);
  const { dominants, dominantCount } = vegetation;

  const getKey = ({ stratum, species }) => `${stratum} ${species}`;
  function countDominants(isCounted) {
    const countedKeys = new Set(plants.filter(isCounted).map(getKey));
    return dominants.filter((dominant) => countedKeys.has(getKey(dominant))).length;
  }
  const isIndicator = (plant) => plant.isWetlandIndicator ?? isDefaultIndicatorPlant(plant);
  const hydrophyteCount = countDominants(isIndicator);
  const possibleCount = countDominants((plant) => isIndicator(plant) || !plant.indicatorStatus);

  return {
    ...vegetation,
    hydrophyteCount,
    dominancePercent: dominantCount > 0 ? (100 * hydrophyteCount) / dominantCount : null,
    passesDominanceTest: dominantCount > 0 && 2 * hydrophyteCount >= dominantCount,
    mayPassDominanceTest: dominantCount > 0 && 2 * possibleCount >= dominantCount,
  };
}

/**
 * @param {{vegetation: ?boolean, soil: ?boolean, hydrology: ?boolean}} criteria - null while unanswered
 * @param {{isVegetationSufficient: boolean}} options - vegetation alone then decides, unless soil and hydrology were
 *   both examined and both fail
 * @returns {boolean|null}
 */
export function determineMassachusettsWetland({ vegetation, soil, hydrology }, { isVegetationSufficient }) {
  const hasWetConditions = combineAlternatives([soil, hydrology]);
  if (hasWetConditions === null && isVegetationSufficient) return vegetation;
  return combineVerdicts([vegetation, hasWetConditions]);
}
