// Finds and ranks the plants that match a query. plantRecord.js describes a plant and its names.
import { uniqBy } from 'es-toolkit';
import { joinWords, NAME_KINDS } from './plantNames.js';
import { findByRarestPrefix, findByWord, listCorrections, listSplits } from './wordIndex.js';

const MATCH_SCORES = {
  wholeName: 200,
  wholeAlias: 50,
  nameEnd: 44,
  nameStart: 40,
  firstWord: 35,
  wholeWords: 35,
  anyWords: 20,
};
const BONUS_SCORES = { recent: 100, ratedInRegion: 30, commonlyRecorded: 22, listed: 4 };
const KIND_PENALTIES = {
  [NAME_KINDS.scientific]: 0,
  [NAME_KINDS.common]: 2,
  [NAME_KINDS.synonym]: 24,
  [NAME_KINDS.ambiguous]: 28,
  [NAME_KINDS.relative]: 60,
};
// A name typed in full outranks the plants for which it is only a synonym, whatever their bonuses.
const WHOLE_SCIENTIFIC_NAME_SCORE = 400;

// Plants are stored with the commonly recorded ones first, so a broad query can stop early: at this many matches, or
// matches rated in the region, for each result that is asked for.
const MATCHES_PER_RESULT = 10;
const RATED_MATCHES_PER_RESULT = 2;
// Enough for every plant that shares one symbol or shorthand.
const MAX_WHOLE_WORD_CANDIDATE_COUNT = 20;
const MIN_CORRECTED_WORD_LENGTH = 3;
const MIN_CORRECTED_QUERY_LENGTH = 4;
const BINOMIAL_WORD_COUNT = 2;

function createQuery(words) {
  return { prefixes: words.map((word) => joinWords([word])), text: joinWords(words) };
}

function includesWholeWords(text, words) {
  return text.endsWith(words) || text.includes(`${words} `);
}

function scoreMatch({ kind, text, aliases }, query) {
  if (text === query.text) return kind === NAME_KINDS.scientific ? WHOLE_SCIENTIFIC_NAME_SCORE : MATCH_SCORES.wholeName;
  // The last word of a common name says what the plant is: a "cattail" is not a "Cat-Tail Sedge".
  const isCommonName = kind === NAME_KINDS.common;
  if (isCommonName && (text.endsWith(query.text) || aliases.endsWith(query.text))) return MATCH_SCORES.nameEnd;
  if (!isCommonName && includesWholeWords(aliases, query.text)) return MATCH_SCORES.wholeAlias;
  if (text.startsWith(query.text)) return MATCH_SCORES.nameStart;
  if (includesWholeWords(text, query.text)) return MATCH_SCORES.wholeWords;

  const isInOrder = text.startsWith(query.prefixes[0]) && text.includes(query.prefixes[1], 1);
  return isInOrder ? MATCH_SCORES.firstWord : MATCH_SCORES.anyWords;
}

function hasEveryPrefix(name, prefixes) {
  return prefixes.every((prefix) => name.text.includes(prefix) || name.aliases.includes(prefix));
}

function matchPlant(plant, query) {
  let bestMatch = null;
  for (const name of plant.names) {
    if (!hasEveryPrefix(name, query.prefixes)) continue;
    const score = scoreMatch(name, query) - KIND_PENALTIES[name.kind];
    if (!bestMatch || score > bestMatch.score) bestMatch = { plant, name, score };
  }
  return bestMatch;
}

function findMatches({ records, wordIndex, getPlant }, words, { region, recentPlants, limit }) {
  const query = createQuery(words);
  const wholeWordIndexes = findByWord(wordIndex, words.join('')).slice(0, MAX_WHOLE_WORD_CANDIDATE_COUNT);
  const priorityPlants = new Set([...recentPlants, ...wholeWordIndexes.map(getPlant)]);
  const matches = [...priorityPlants].map((plant) => matchPlant(plant, query)).filter(Boolean);

  let ratedMatchCount = 0;
  let previousIndex = -1;
  for (const plantIndex of findByRarestPrefix(wordIndex, words)) {
    if (plantIndex === previousIndex) continue;
    previousIndex = plantIndex;
    // Testing the encoded record avoids decoding most plants that do not match.
    if (!query.prefixes.every((prefix) => records[plantIndex].includes(prefix))) continue;

    const plant = getPlant(plantIndex);
    if (priorityPlants.has(plant)) continue;

    const match = matchPlant(plant, query);
    if (!match) continue;
    matches.push(match);
    if (plant.ratings[region]) ratedMatchCount += 1;
    if (ratedMatchCount >= RATED_MATCHES_PER_RESULT * limit || matches.length >= MATCHES_PER_RESULT * limit) break;
  }
  return matches;
}

/** Lists the queries that differ from `words` by one typo, or by an authority or variety after the species. */
function listApproximateQueries(wordIndex, words) {
  if (words.join('').length < MIN_CORRECTED_QUERY_LENGTH) return [];

  const correctedQueries = words.flatMap((word, index) => {
    if (word.length < MIN_CORRECTED_WORD_LENGTH) return [];
    const replacements = [
      ...listCorrections(wordIndex, word).map((correction) => [correction]),
      ...listSplits(wordIndex, word),
    ];
    return replacements.map((replacement) => [...words.slice(0, index), ...replacement, ...words.slice(index + 1)]);
  });
  if (words.length <= BINOMIAL_WORD_COUNT) return correctedQueries;
  return [...correctedQueries, words.slice(0, BINOMIAL_WORD_COUNT)];
}

function calculateBonus(plant, { region, recentPlants }) {
  let bonus = 0;
  if (recentPlants.has(plant)) bonus += BONUS_SCORES.recent;
  if (plant.ratings[region]) bonus += BONUS_SCORES.ratedInRegion;
  if (plant.isCommon) bonus += BONUS_SCORES.commonlyRecorded;
  if (plant.isListed) bonus += BONUS_SCORES.listed;
  return bonus;
}

function rankMatches(matches, context, { isApproximate }) {
  return matches
    .map(({ plant, name, score }) => ({ plant, name, isApproximate, score: score + calculateBonus(plant, context) }))
    .sort((first, second) => second.score - first.score);
}

/**
 * @param {{records: string[], wordIndex: object, getPlant: function(number): object}} plantList
 * @param {string[]} words - the query, from `splitWords`; at least one
 * @param {{region?: string, recentPlants: Set<object>, limit: number}} context
 * @returns {Array<{plant: object, name: object, isApproximate: boolean}>} one match per plant, best first
 */
export function matchPlants(plantList, words, context) {
  const matches = rankMatches(findMatches(plantList, words, context), context, { isApproximate: false });
  if (matches.some(({ plant }) => plant.isListed || plant.isCommon)) return matches;

  const queries = listApproximateQueries(plantList.wordIndex, words);
  const approximateMatches = queries.flatMap((queryWords) => findMatches(plantList, queryWords, context));
  const allMatches = [...matches, ...rankMatches(approximateMatches, context, { isApproximate: true })];
  return uniqBy(allMatches, (match) => match.plant);
}
