import summary from '../assets/generated/plants/summary.json' with { type: 'json' };

/** `{ edition, listedCount, isComplete }` of the bundled list. Reading it does not load the list. */
export const PLANT_LIST_SUMMARY = summary;

/** User-facing; null when the whole list is bundled. */
export const PARTIAL_LIST_NOTICE = summary.isComplete
  ? null
  : 'This is part of the list. A plant that is missing here may still be rated.';

async function loadCatalog() {
  const { plantCatalog } = await import('./bundledPlants.js');
  return plantCatalog;
}

/**
 * Searches by scientific name, common name, synonym, USDA symbol or shorthand ("ace rub", "acru"), allowing one typo.
 *
 * @param {string} query - an empty query lists the recent plants
 * @param {{region?: string, recentNames?: string[], limit?: number}} [options] - `recentNames` are scientific names
 * @returns {Promise<import('./plantCatalog.js').PlantResult[]>} best first
 */
export async function searchPlants(query, options) {
  const catalog = await loadCatalog();
  return catalog.searchPlants(query, options);
}

/**
 * @param {string} scientificName - the plant's own name in any case or spacing, not a synonym
 * @param {{region?: string}} [options]
 * @returns {Promise<import('./plantCatalog.js').PlantResult|null>} with `synonyms`, its other species names, and
 *   `listedRelatives`, the listed plants that may include an unlisted one
 */
export async function findPlant(scientificName, options) {
  const catalog = await loadCatalog();
  return catalog.findPlant(scientificName, options);
}

/**
 * @param {string[]} speciesNames - scientific names
 * @param {string} region - region code
 * @returns {Promise<Map<string, object|null>>} the result of findPlant for each name
 */
export async function findPlants(speciesNames, region) {
  const entries = speciesNames.map(async (name) => [name, await findPlant(name, { region })]);
  return new Map(await Promise.all(entries));
}

/**
 * @param {string} region - region code
 * @returns {Promise<import('./plantCatalog.js').PlantResult[]>} every plant rated in the region, alphabetically
 */
export async function listRegionPlants(region) {
  const catalog = await loadCatalog();
  return catalog.listRegionPlants(region);
}
