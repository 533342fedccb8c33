/**
 * The criteria of the 1989 Federal Manual that differ from the Corps supplements.
 *
 * - Vegetation: dominance over 50%, or a prevalence index under 3.0. Cover cannot give that index, which needs
 *   point-intercept frequencies.
 * - Soil color just below the A horizon: chroma 2 or less with mottles, or 1 or less without.
 */
import { calculateVegetation, MAX_HYDROPHYTIC_INDEX } from './vegetation.js';

export const MAX_MOTTLED_CHROMA = 2;
export const MAX_UNMOTTLED_CHROMA = 1;

/**
 * @param {object[]} plants - as for calculateVegetation
 * @param {object} [options] - as for calculateVegetation, and `frequencyIndex` from a point-intercept transect
 * @returns {object} the result of calculateVegetation with that index in place of the cover's, and
 *   `hasOnlyObligateDominants`
 */
export function calculateNewJerseyVegetation(plants, { frequencyIndex = null, ...options } = {}) {
  const vegetation = calculateVegetation(plants, options);
  const otherSpecies = new Set(plants.filter((plant) => plant.indicatorStatus !== 'OBL').map((plant) => plant.species));

  return {
    ...vegetation,
    prevalenceIndex: frequencyIndex,
    passesPrevalenceTest: frequencyIndex !== null && frequencyIndex < MAX_HYDROPHYTIC_INDEX,
    hasOnlyObligateDominants:
      vegetation.dominantCount > 0 && vegetation.dominants.every(({ species }) => !otherSpecies.has(species)),
  };
}

/**
 * @param {{chroma: number, isMottled: boolean}} layer - the mineral layer just below the A horizon
 * @returns {boolean}
 */
export function hasHydricColor({ chroma, isMottled }) {
  return chroma <= (isMottled ? MAX_MOTTLED_CHROMA : MAX_UNMOTTLED_CHROMA);
}
