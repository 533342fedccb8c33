import { escapeRegExp } from 'es-toolkit';

const SNIPPET_LENGTH = 150;
const LEADING_LENGTH = 50;

function createExcerpt(text, matchIndex) {
  const start = matchIndex <= 2 * LEADING_LENGTH ? 0 : text.lastIndexOf(' ', matchIndex - LEADING_LENGTH) + 1;
  const end = text.indexOf(' ', start + SNIPPET_LENGTH);
  const excerpt = end === -1 ? text.slice(start) : `${text.slice(start, end)}…`;
  return start === 0 ? excerpt : `…${excerpt}`;
}

/**
 * @param {string} text - a passage
 * @param {string[]} terms - the whole words that matched; at least one
 * @returns {Array<{text: string, isMatch: boolean}>} about 150 characters around the first match, or the beginning
 */
export function createSnippet(text, terms) {
  const pattern = new RegExp(`\\b(${terms.map(escapeRegExp).join('|')})\\b`, 'i');
  // Splitting on a capturing group puts the matches at the odd indexes.
  return createExcerpt(text, text.search(pattern))
    .split(pattern)
    .map((part, index) => ({ text: part, isMatch: index % 2 === 1 }))
    .filter((part) => part.text !== '');
}
