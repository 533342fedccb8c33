// An inverted index that is built with the assets: `words` is sorted, and the plants that use `words[i]` are
// `plantIndexes[offsets[i]]` up to `plantIndexes[offsets[i + 1]]`. Words with one prefix are therefore one range.
import { minBy } from 'es-toolkit';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
// Appended to a prefix, these sort before and after every longer word with that prefix.
const LOWEST_CHARACTER = ' ';
const HIGHEST_CHARACTER = '~';
const MIN_SPLIT_WORD_LENGTH = 3;

/**
 * Stores the number arrays as text. Hermes compiles a long array literal to several instructions per element.
 *
 * @param {{words: string[], offsets: number[], plantIndexes: number[]}} wordIndex
 * @returns {object} the index as the asset holds it
 */
export function encodeWordIndex({ words, offsets, plantIndexes }) {
  return { words, offsets: JSON.stringify(offsets), plantIndexes: JSON.stringify(plantIndexes) };
}

/**
 * @param {object} encodedIndex - from `encodeWordIndex`
 * @returns {{words: string[], offsets: number[], plantIndexes: number[]}}
 */
export function decodeWordIndex({ words, offsets, plantIndexes }) {
  return { words, offsets: JSON.parse(offsets), plantIndexes: JSON.parse(plantIndexes) };
}

function findLowerBound(words, target) {
  let low = 0;
  let high = words.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (words[middle] < target) low = middle + 1;
    else high = middle;
  }
  return low;
}

function findRange({ words, offsets }, firstWord, endWord) {
  return { start: offsets[findLowerBound(words, firstWord)], end: offsets[findLowerBound(words, endWord)] };
}

function hasPrefix({ words }, prefix) {
  return words[findLowerBound(words, prefix)]?.startsWith(prefix) ?? false;
}

/**
 * @param {object} wordIndex
 * @param {string} word
 * @returns {number[]} ascending indexes of the plants that use exactly this word
 */
export function findByWord(wordIndex, word) {
  const { start, end } = findRange(wordIndex, word, word + LOWEST_CHARACTER);
  return wordIndex.plantIndexes.slice(start, end);
}

/**
 * @param {object} wordIndex
 * @param {string[]} prefixes - at least one
 * @returns {Uint32Array} ascending indexes, with repeats, of the plants that match the least frequent prefix
 */
export function findByRarestPrefix(wordIndex, prefixes) {
  const ranges = prefixes.map((prefix) => findRange(wordIndex, prefix, prefix + HIGHEST_CHARACTER));
  const { start, end } = minBy(ranges, (range) => range.end - range.start);
  return new Uint32Array(wordIndex.plantIndexes.slice(start, end)).sort();
}

function listEditsAt(word, index) {
  const head = word.slice(0, index);
  const tail = word.slice(index);
  const deletion = head + tail.slice(1);
  const transposition = head + tail.charAt(1) + tail.charAt(0) + tail.slice(2);
  const substitutions = ALPHABET.map((letter) => head + letter + tail.slice(1));
  const insertions = ALPHABET.map((letter) => head + letter + tail);
  return [deletion, transposition, ...substitutions, ...insertions];
}

/**
 * @param {object} wordIndex
 * @param {string} word
 * @returns {string[]} the strings one edit away from `word` that begin an indexed word
 */
export function listCorrections(wordIndex, word) {
  const corrections = new Set();
  // An edit cannot help once the characters before it begin no word.
  for (let index = 0; index < word.length && hasPrefix(wordIndex, word.slice(0, index)); index += 1) {
    for (const edit of listEditsAt(word, index)) {
      if (edit !== word && hasPrefix(wordIndex, edit)) corrections.add(edit);
    }
  }
  return [...corrections];
}

/**
 * @param {object} wordIndex
 * @param {string} word
 * @returns {string[][]} the pairs of words that `word` could be if its space was omitted or mistyped as a letter
 */
export function listSplits(wordIndex, word) {
  const splits = [];
  for (let index = MIN_SPLIT_WORD_LENGTH; index < word.length; index += 1) {
    const head = word.slice(0, index);
    if (wordIndex.words[findLowerBound(wordIndex.words, head)] !== head) continue;

    const tails = [word.slice(index), word.slice(index + 1)].filter((tail) => tail && hasPrefix(wordIndex, tail));
    splits.push(...tails.map((tail) => [head, tail]));
  }
  return splits;
}
