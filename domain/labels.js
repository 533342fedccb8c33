import { escapeRegExp } from 'es-toolkit';

export const DEFAULT_LABEL_PREFIX = 'SP';

const SORT_DIGIT_COUNT = 10;

/**
 * Builds a key whose plain string order is the natural order of labels: SP-2 before SP-10, ignoring case. On Hermes,
 * Intl.Collator crosses into native code for every comparison, which is too slow for thousands of points.
 *
 * @param {string} label
 * @returns {string}
 */
export function getLabelSortKey(label) {
  return label.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(SORT_DIGIT_COUNT, '0'));
}

function compareStrings(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/**
 * @param {object[]} items - not mutated
 * @param {(item: object) => string} getLabel
 * @returns {object[]} the items in the natural order of their labels
 */
export function sortByLabel(items, getLabel) {
  return items
    .map((item) => ({ item, sortKey: getLabelSortKey(getLabel(item)) }))
    .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
    .map(({ item }) => item);
}

/**
 * @param {string} label - a point's label or a resource's name
 * @returns {string} the same for labels that a reader takes as one: "SP-8" and " sp-8"
 */
export function normalizeLabel(label) {
  return label.trim().replace(/\s+/g, ' ').toLowerCase();
}

/**
 * @param {string} prefix - such as "SP"
 * @param {string[]} labels - the project's labels; a suffix, as in "SP-7U", does not hide the number
 * @returns {string} the label after the highest one with `prefix`, such as "SP-8"
 */
export function getNextLabel(prefix, labels) {
  const pattern = new RegExp(`^${escapeRegExp(prefix)}[- ]?(\\d{1,9})`, 'i');
  let highestNumber = 0;
  for (const label of labels) highestNumber = Math.max(highestNumber, Number(pattern.exec(label)?.[1] ?? 0));
  return `${prefix}-${highestNumber + 1}`;
}

function getInitials(displayName) {
  const words = displayName.match(/\p{L}+/gu) ?? [DEFAULT_LABEL_PREFIX];
  const initials = words.length > 1 ? words[0][0] + words.at(-1)[0] : words[0].slice(0, 2);
  return initials.toUpperCase();
}

/**
 * Gives each member a label prefix that no other member has, so that offline crews do not all create SP-8. The lead
 * has "SP" and the others their initials, numbered in join order where those repeat.
 *
 * @param {{ownerId: string, members: Array<{id: string, displayName: string}>}} project
 * @returns {Map<string, string>} prefix by user id
 */
export function assignLabelPrefixes({ ownerId, members }) {
  const prefixes = new Map([[ownerId, DEFAULT_LABEL_PREFIX]]);
  const useCounts = new Map([[DEFAULT_LABEL_PREFIX, 1]]);

  for (const member of members.filter(({ id }) => id !== ownerId)) {
    const initials = getInitials(member.displayName);
    const useCount = (useCounts.get(initials) ?? 0) + 1;
    useCounts.set(initials, useCount);
    prefixes.set(member.id, useCount === 1 ? initials : `${initials}${useCount}`);
  }
  return prefixes;
}
