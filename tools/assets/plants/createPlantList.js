import { range, sortBy, uniq, uniqBy } from 'es-toolkit';
import { isBinomial, joinWords, NAME_KINDS, splitWords } from '../../../reference/plantNames.js';
import { encodePlant } from '../../../reference/plantRecord.js';
import { encodeWordIndex } from '../../../reference/wordIndex.js';

// Field shorthand takes this many letters from the genus and from the epithet: "acru", "acerub".
const SHORTHAND_LENGTHS = [2, 3];

function createScientificName(kind, { name, symbol }, { hasShorthands }) {
  const words = splitWords(name);
  const [genus, epithet = ''] = words;
  const shorthands = SHORTHAND_LENGTHS.map((length) => genus.slice(0, length) + epithet.slice(0, length));
  const aliases = uniq([...splitWords(symbol), ...(hasShorthands ? shorthands : [])]);
  return { kind, text: joinWords(words), aliases: joinWords(aliases) };
}

function createCommonName(commonName) {
  const words = splitWords(commonName);
  // The list writes "Cat-Tail" and "Canary Grass" where users type "cattail" and "canarygrass".
  const compounds = words.slice(1).map((word, index) => words[index] + word);
  return { kind: NAME_KINDS.common, text: joinWords(words), aliases: joinWords(compounds) };
}

function getSynonymKind({ isAmbiguous, isRelative }) {
  if (isRelative) return NAME_KINDS.relative;
  return isAmbiguous ? NAME_KINDS.ambiguous : NAME_KINDS.synonym;
}

function createSynonymName(synonym, options) {
  return { ...createScientificName(getSynonymKind(synonym), synonym, options), label: synonym.name };
}

function createPlant({ scientificName, commonNames, symbol, ratings, synonyms, isCommon }) {
  const isListed = Object.keys(ratings).length > 0;
  // Shorthands of rarely used names would displace likelier plants from the results.
  const names = [
    createScientificName(
      NAME_KINDS.scientific,
      { name: scientificName, symbol },
      { hasShorthands: isListed || isCommon },
    ),
    ...commonNames.map(createCommonName),
    ...synonyms.map((synonym) => createSynonymName(synonym, { hasShorthands: isCommon && isBinomial(synonym.name) })),
  ];
  const commonName = commonNames[0] ?? '';
  return { scientificName, commonName, symbol, ratings, isCommon, isListed, names: uniqBy(names, (name) => name.text) };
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
 * @property {Array<{name: string, symbol: string, isAmbiguous: boolean, isRelative?: boolean}>} synonyms
 * @property {boolean} isCommon - in the project's table of commonly recorded species
 */

/**
 * Builds the asset that reference/plantCatalog.js searches, so that the phone does no indexing.
 *
 * @param {{edition: string, regions: string[], taxa: Taxon[]}} source
 * @returns {{edition: string, regions: string[], records: string[], listedIndexes: number[], wordIndex: object}}
 */
export function createPlantList({ edition, regions, taxa }) {
  const plants = sortBy(taxa.map(createPlant), [
    (plant) => Number(!plant.isCommon),
    (plant) => Number(!plant.isListed),
    'scientificName',
  ]);
  const alphabeticalIndexes = sortBy(range(plants.length), [(index) => plants[index].names[0].text]);
  return {
    edition,
    regions,
    records: plants.map(encodePlant),
    listedIndexes: alphabeticalIndexes.filter((index) => plants[index].isListed),
    wordIndex: encodeWordIndex(createWordIndex(plants)),
  };
}
