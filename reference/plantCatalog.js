import { memoize, uniq } from 'es-toolkit';
import { matchPlants } from './plantMatching.js';
import { isBinomial, joinWords, NAME_KINDS, splitWords } from './plantNames.js';
import { decodePlant } from './plantRecord.js';
import { decodeWordIndex, findByRarestPrefix } from './wordIndex.js';

const DEFAULT_RESULT_LIMIT = 30;
// Longer than any plant name; the rest of a pasted text is ignored.
const MAX_QUERY_LENGTH = 100;

/**
 * @typedef {object} PlantResult
 * @property {string} scientificName - as the National Wetland Plant List spells it
 * @property {string} commonName - may be empty
 * @property {string} symbol - USDA PLANTS symbol; may be empty
 * @property {?string} indicatorStatus - the rating in the region; null, never UPL, when the list gives none
 * @property {Object<string, string>} ratings - by region code
 * @property {'rated'|'notRatedInRegion'|'unlisted'|'unknown'} listing - `unknown` when the build lacks the region's list
 * @property {string} listEdition - such as "2022"
 * @property {?string} matchedSynonym - the other name that the query matched
 * @property {boolean} requiresConfirmation - `matchedSynonym` may mean another plant
 * @property {boolean} isApproximate - found only after correcting the query
 */

function getListing(plantList, plant, region) {
  if (plant.ratings[region]) return 'rated';
  if (!plantList.regions.includes(region)) return 'unknown';
  return plant.isListed ? 'notRatedInRegion' : 'unlisted';
}

function createResult(plantList, { plant, name, isApproximate = false }, region) {
  return {
    scientificName: plant.scientificName,
    commonName: plant.commonName,
    symbol: plant.symbol,
    indicatorStatus: plant.ratings[region] ?? null,
    ratings: plant.ratings,
    listing: getListing(plantList, plant, region),
    listEdition: plantList.edition,
    matchedSynonym: name?.label ?? null,
    requiresConfirmation: [NAME_KINDS.ambiguous, NAME_KINDS.relative].includes(name?.kind),
    isApproximate,
  };
}

function findByScientificName({ wordIndex, getPlant }, scientificName) {
  const words = splitWords(scientificName);
  if (words.length === 0) return null;

  const text = joinWords(words);
  const plantIndex = findByRarestPrefix(wordIndex, words).find((index) => getPlant(index).names[0].text === text);
  return plantIndex === undefined ? null : getPlant(plantIndex);
}

/** Lists the listed plants that have the name of `unlistedPlant` among their other names. */
function findListedRelatives({ wordIndex, getPlant }, unlistedPlant) {
  const [{ text }] = unlistedPlant.names;
  const plantIndexes = [...findByRarestPrefix(wordIndex, splitWords(unlistedPlant.scientificName))];
  return uniq(plantIndexes)
    .map((plantIndex) => getPlant(plantIndex))
    .filter((plant) => plant.isListed && plant.names.some((name) => name.text === text));
}

/**
 * Wraps a plant list in the synchronous form of the functions that plantSearch.js documents.
 *
 * @param {object} asset - from tools/assets/plants/createPlantList.js
 * @returns {{searchPlants: Function, findPlant: Function, listRegionPlants: Function}}
 */
export function createPlantCatalog(asset) {
  const plantList = {
    ...asset,
    wordIndex: decodeWordIndex(asset.wordIndex),
    getPlant: memoize((plantIndex) => decodePlant(asset.records[plantIndex])),
  };
  const findRecentPlant = memoize((scientificName) => findByScientificName(plantList, scientificName));

  function searchPlants(query, { region, recentNames = [], limit = DEFAULT_RESULT_LIMIT } = {}) {
    const words = splitWords(query.slice(0, MAX_QUERY_LENGTH));
    const recentPlants = new Set(recentNames.map((name) => findRecentPlant(name)).filter(Boolean));
    const matches =
      words.length === 0
        ? [...recentPlants].map((plant) => ({ plant }))
        : matchPlants(plantList, words, { region, recentPlants, limit });
    return matches.slice(0, limit).map((match) => createResult(plantList, match, region));
  }

  function findPlant(scientificName, { region } = {}) {
    const plant = findByScientificName(plantList, scientificName);
    if (!plant) return null;
    const labels = plant.names
      .filter((name) => name.label && name.kind !== NAME_KINDS.relative)
      .map(({ label }) => label);
    const synonyms = labels.filter((label) => isBinomial(label)).sort();
    const relatives = plant.isListed ? [] : findListedRelatives(plantList, plant);
    const listedRelatives = relatives.map((relative) => createResult(plantList, { plant: relative }, region));
    return { ...createResult(plantList, { plant }, region), synonyms, listedRelatives };
  }

  function listRegionPlants(region) {
    return plantList.listedIndexes
      .map(plantList.getPlant)
      .filter((plant) => plant.ratings[region])
      .map((plant) => createResult(plantList, { plant }, region));
  }

  return { searchPlants, findPlant, listRegionPlants };
}
