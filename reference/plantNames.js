// Shared by the search and by the tool that builds its index, so that both split a name into the same words.
import { deburr } from 'es-toolkit';

/**
 * How a searchable name relates to its plant. An `ambiguous` synonym may mean another plant. A `relative` is an
 * unlisted species that some authors include in this one.
 */
export const NAME_KINDS = { scientific: 'n', common: 'c', synonym: 's', ambiguous: 'a', relative: 'r' };

const RANK_AND_HYBRID_MARKERS = new Set(['x', 'sp', 'spp', 'ssp', 'subsp', 'var']);

/**
 * @param {string} text - a name or a query
 * @returns {string[]} lower-case words without accents, apostrophes or punctuation
 */
export function splitWords(text) {
  const words = deburr(text)
    .toLowerCase()
    .replace(/['‘’ʻ`]/g, '')
    .match(/[a-z0-9]+/g);
  // The last word may be incomplete: in "Eleocharis var" it is the prefix of an epithet, not a rank marker.
  return (words ?? []).filter((word, index) => index === words.length - 1 || !RANK_AND_HYBRID_MARKERS.has(word));
}

/**
 * @param {string[]} words
 * @returns {string} each word after a space, so that `includes(' rub')` matches only the start of a word
 */
export function joinWords(words) {
  return words.map((word) => ` ${word}`).join('');
}

/**
 * @param {string} scientificName
 * @returns {boolean} whether it is a genus and an epithet, with no subspecies or variety
 */
export function isBinomial(scientificName) {
  return scientificName.split(' ').length === 2;
}
