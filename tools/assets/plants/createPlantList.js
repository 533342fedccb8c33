import { sortBy, uniq, uniqBy } from 'es-toolkit';
import { NAME_KINDS, splitWords } from '../../../reference/plantNames.js';

// Field shorthand takes this many letters from the genus and from the epithet: "acru", "acerub".
const SHORTHAND_LENGTHS = [2, 3];

function joinWords(words) {
  return words.map((word) => ` ${word}`).join('');
}

function createScientificName(kind, scientificName, symbol) {
  const words = splitWords(scientificName);
  const isBinomial = words.length === 2 || kind === NAME_KINDS.scientific;
  const shorthands = SHORTHAND_LENGTHS.map((length) => words[0].slice(0, length) + (words[1] ?? '').slice(0, length));
  const aliases = uniq([...splitWords(symbol), ...(isBinomial ? shorthands : [])]);
  return { kind, text: joinWords(words), aliases: joinWords(aliases) };
}

function createCommonName(commonName) {
  const words = splitWords(commonName);
  // The list writes "Cat-Tail" and "Canary Grass" where users type "cattail" and "canarygrass".
  const compounds = words.slice(1).map((word, index) => words[index] + word);
  return { kind: NAME_KINDS.common, text: joinWords(words), aliases: joinWords(compounds) };
}

function createSynonymName({ name, symbol, isAmbiguous }) {
  return {
    ...createScientificName(isAmbiguous ? NAME_KINDS.ambiguous : NAME_KINDS.synonym, name, symbol),
    label: name,
  };
}

function createPlant({ scientificName, commonNames, symbol, ratings, synonyms, isCommon }) {
  const names = [
    createScientificName(NAME_KINDS.scientific, scientificName, symbol),
    ...commonNames.map(createCommonName),
    ...synonyms.map(createSynonymName),
  ];
  return {
    scientificName,
    commonName: commonNames[0] ?? '',
    symbol,
    ratings,
    isCommon,
    isListed: Object.keys(ratings).length > 0,
    names: uniqBy(names, (name) => name.text),
  };
}

function createWordIndex(plants) {
  const plantIndexesByWord = new Map();
  plants.forEach((plant, plantIndex) => {
    const plantWords = plant.names.flatMap((name) => (name.text + name.aliases).split(' ').filter(Boolean));
    for (const word of new Set(plantWords)) {
      if (!plantIndexesByWord.has(word)) plantIndexesByWord.set(word, []);
      plantIndexesByWord.get(word).push(plantIndex);
    }
  });

  const words = [...plantIndexesByWord.keys()].sort();
  const offsets = [0];
  for (const word of words) offsets.push(offsets.at(-1) + plantIndexesByWord.get(word).length);
  return { words, offsets, plantIndexes: words.flatMap((word) => plantIndexesByWord.get(word)) };
}

/**
 * @typedef {object} Taxon
 * @property {string} scientificName
 * @property {string[]} commonNames - the first is displayed
 * @property {string} symbol - USDA PLANTS symbol; may be empty
 * @property {Object<string, string>} ratings - by region code; empty for an unlisted species
 * @property {Array<{name: string, symbol: string, isAmbiguous: boolean}>} synonyms
 * @property {boolean} isCommon - in the project's table of commonly recorded species
 */

/**
 * Builds the asset that reference/plantCatalog.js searches, so that the phone does no indexing.
 *
 * @param {{edition: string, regions: string[], taxa: Taxon[]}} source
 * @returns {{edition: string, regions: string[], plants: object[], wordIndex: object}}
 */
export function createPlantList({ edition, regions, taxa }) {
  const plants = sortBy(taxa.map(createPlant), [
    (plant) => Number(!plant.isCommon),
    (plant) => Number(!plant.isListed),
    'scientificName',
  ]);
  return { edition, regions, plants, wordIndex: createWordIndex(plants) };
}
