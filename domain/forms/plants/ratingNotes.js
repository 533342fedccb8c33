/** User-facing cautions about what the bundled plant list does not determine. */

// The Corps' workbook has no subregional ratings. These two are from the 2016 Wisconsin list.
const GREAT_LAKES_FAC_SPECIES = ['Populus tremuloides', 'Rubus idaeus'];

/** The subregion's boundary is not bundled. These are the land resource regions of NCNE around the Great Lakes. */
export const GREAT_LAKES_LRRS = ['K', 'L'];

/**
 * @param {string} species - scientific name
 * @param {string} region - region code
 * @returns {string|null} null when no subregional rating is known
 */
export function describeSubregionalRating(species, region) {
  if (region !== 'NCNE' || !GREAT_LAKES_FAC_SPECIES.includes(species)) return null;
  return `${species} has been rated FAC in the Northcentral Great Lakes subregion. Check which rating applies here.`;
}

/**
 * @param {{listedRelatives: Array<{scientificName: string, indicatorStatus: ?string}>}} unlistedPlant
 * @returns {string} what to check before the plant is taken as UPL
 */
export function describeUnlistedPlant({ listedRelatives }) {
  const relativeLabels = listedRelatives.map(({ scientificName, indicatorStatus }) =>
    indicatorStatus ? `${scientificName} (${indicatorStatus})` : scientificName,
  );
  const candidates = relativeLabels.join(' or ') || 'another species';
  return `The plant list does not have this name, but may include the plant in ${candidates}. It is UPL only if the Corps lists it under no other name.`;
}
